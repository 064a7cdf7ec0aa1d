// A recogniser without a model: two people take turns through a fixed script.
import { EventEmitter, once } from 'node:events';
import { stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { SEGMENT_SEC } from '../../../core/segmentGrid.js';
import {
  BYTES_PER_SAMPLE,
  SPEECH_RATE,
  WAV_HEADER_BYTES,
} from '../../../core/wav.js';

const SCRIPT = [
  '大家好，今日我哋傾下點樣煲湯。',
  '好呀，我一直都想學，但係成日都煲到冇味。',
  '首先啲瘦肉要出水，跟住先至落紅蘿蔔同粟米。',
  '咁要煲幾耐先夠火候呀？',
  '細火慢慢煲兩個鐘，千祈唔好中途加水。',
  '明白，我聽日去街市買齊啲材料。',
  '阿明負責寫份 shopping list，星期五之前交。',
  '冇問題，我 send 埋個 link 畀你。',
  '我哋決定下星期三再開會，到時試味。',
  '如果間舖冇𨋢，記得早十分鐘到。',
];
const TURNS_PER_SEGMENT = 3;
const TURN_SEC = SEGMENT_SEC / TURNS_PER_SEGMENT;
const SPOKEN_SHARE = 0.6;
const VOICEPRINTS = [
  [1, 0, 0, 0],
  [0, 1, 0, 0],
];
const WORD = / ?(?:[a-z]+|\p{Script=Han})\p{P}*/giu;
const DOUBTED = /[火候粟米𨋢]/u;
const REDRAFT_MS = 200;

const rounded = seconds => Math.round(seconds * 100) / 100;

/**
 * What the stand-in hears in a segment: three turns, or fewer in a short one.
 * Speakers alternate through the whole job, so odd segments open with the
 * second of them.
 */
export function scriptedSegment(index, endSec = (index + 1) * SEGMENT_SEC) {
  const fromSec = index * SEGMENT_SEC;
  const spanSec = Math.max(0, endSec - fromSec);
  const turns = Math.min(TURNS_PER_SEGMENT, Math.ceil(spanSec / TURN_SEC));
  const firstTurn = index * TURNS_PER_SEGMENT;
  const words = Array.from({ length: turns }, (_, turn) => {
    const spoken = SCRIPT[(firstTurn + turn) % SCRIPT.length].match(WORD);
    const turnSec = spanSec / turns;
    const at = position =>
      rounded(
        fromSec + turnSec * (turn + (SPOKEN_SHARE * position) / spoken.length),
      );
    return spoken.map((w, i) => ({
      w,
      start: at(i),
      end: at(i + 1),
      voice: turn % 2,
      ...(DOUBTED.test(w) && { doubt: true }),
    }));
  }).flat();
  return {
    text: words.map(({ w }) => w).join(''),
    words,
    voiceprints: [0, 1]
      .slice(0, turns)
      .map(voice => VOICEPRINTS[(firstTurn + voice) % 2]),
  };
}

export function createScriptedRecognition({ segmentMs, slots = 1 }) {
  const changes = new EventEmitter().setMaxListeners(0);
  const failures = new Map();
  const heard = [];
  let isHeld = () => false;
  let down = false;
  let peopleFound = 2;

  async function transcribe(request, { signal, onUpdate }) {
    const index = Math.ceil(request.startSec / SEGMENT_SEC);
    heard.push({ index, ...request });
    const draft = () =>
      onUpdate?.({ text: SCRIPT[(index * TURNS_PER_SEGMENT) % SCRIPT.length] });
    draft();
    // A stream that opens meanwhile gets the draft too.
    const redraft = setInterval(draft, REDRAFT_MS);
    try {
      while (isHeld(index)) {
        await once(changes, 'hold', { signal });
      }
      await sleep(segmentMs, undefined, { signal });
    } finally {
      clearInterval(redraft);
    }
    if (failures.get(index) > 0) {
      failures.set(index, failures.get(index) - 1);
      throw new Error(`Segment ${index} was scripted to fail`);
    }
    const { size } = await stat(request.audioPath);
    const seconds = (size - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE / SPEECH_RATE;
    return {
      ...scriptedSegment(index, request.startSec + seconds),
      language: 'yue',
      voiceModel: 'scripted',
      phrases: [{ index }],
    };
  }

  // Each run of one voice within a segment is a turn, and they go round the people.
  async function regroup({ segments, count = peopleFound }) {
    const turns = [];
    for (const { words } of segments) {
      words.forEach(({ start, end, voice }, i) => {
        if (voice === words[i - 1]?.voice) {
          turns.at(-1).end = end;
        } else {
          turns.push({ start, end, speaker: turns.length % count });
        }
      });
    }
    return { count: Math.min(count, turns.length), turns };
  }

  function holdSegments(fromIndex = 0, toIndex = Infinity) {
    isHeld = index => index >= fromIndex && index <= toIndex;
    changes.emit('hold');
  }

  return {
    status: () => ({
      ready: !down,
      model: 'scripted',
      speakerModel: 'scripted',
      slots,
      skipped: [],
      problem: down ? 'it was scripted to be down' : undefined,
    }),
    transcribe,
    regroup,
    hear: async () => ({ text: SCRIPT[0], language: 'yue' }),
    heard,
    faults: {
      failSegment: (index, times = 1) => failures.set(index, times),
      holdSegments,
      releaseSegments: () => holdSegments(Infinity),
      peopleFound: count => (peopleFound = count),
      recognitionDown: (isDown = true) => (down = isDown),
    },
    reset() {
      failures.clear();
      heard.length = 0;
      down = false;
      peopleFound = 2;
      holdSegments(Infinity);
    },
  };
}
