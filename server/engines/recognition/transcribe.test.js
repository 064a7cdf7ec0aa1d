// The whole pipeline over coded audio, in which each character is a level that
// a scripted recogniser reads back. Its times drift, and it mishears a cut word.
import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import {
  segmentCountOf,
  segmentSamples,
  segmentStartSec,
} from '../../../core/segmentGrid.js';
import { encodeWav, floatToPcm, SPEECH_RATE } from '../../../core/wav.js';
import { sampleAt, secondsOf } from '../audio/samples.js';
import { transcribeSegment } from './transcribe.js';
import { speechSpans } from '../audio/voiceActivity.js';

const SYLLABLE_SEC = 0.2;
const folder = await mkdtemp(join(tmpdir(), 'transcribe-'));
after(() => rm(folder, { recursive: true }));

/** `lines` are `[startSec, text]`. Odd samples hold the peak, so levelling changes nothing, and dip between syllables. */
function record(durationSec, lines) {
  const samples = new Float32Array(sampleAt(durationSec));
  const characters = [''];
  for (const [startSec, text] of lines) {
    [...text].forEach((character, i) => {
      const level = (characters.push(character) - 1) / 32768;
      const from = 2 * sampleAt((startSec + i * SYLLABLE_SEC) / 2);
      for (let at = from; at < from + sampleAt(SYLLABLE_SEC); at += 2) {
        const edge = Math.min(at - from, from + sampleAt(SYLLABLE_SEC) - at);
        samples.set([level, edge < sampleAt(0.02) ? -0.1 : -0.5], at);
      }
    });
  }
  return { samples, characters };
}

function runsOf(samples) {
  const runs = [];
  samples.forEach((value, at) => {
    const code = Math.round(value * 32768);
    if (code > 0 && code !== runs.at(-1)?.code) {
      runs.push({ code, start: at / SPEECH_RATE });
    }
    if (code > 0) {
      runs.at(-1).end = at / SPEECH_RATE;
    }
  });
  return runs;
}

function findSpeech(samples) {
  const chances = Array.from(
    { length: Math.ceil(samples.length / 512) },
    (_, frame) =>
      Number(samples.subarray(frame * 512, (frame + 1) * 512).some(Boolean)),
  );
  return speechSpans(chances, secondsOf(samples));
}

const speakers = {
  label: ({ words }) => ({
    voices: words.map(() => 0),
    voiceprints: [],
    phrases: [],
  }),
};

async function transcribe(
  { samples, characters },
  { drifts = [0], hears = pieces => pieces, alone = false, drafting } = {},
) {
  const windows = [];
  const drafts = [];
  const segments = [];
  const count = segmentCountOf(secondsOf(samples));
  let previous = null;
  for (let index = 0; index < count; index++) {
    const drift = drifts[index % drifts.length];
    async function recognise(window) {
      windows.push(secondsOf(window.samples));
      const pieces = runsOf(window.samples).map(({ code, start, end }) => ({
        text: end - start > 0.9 * SYLLABLE_SEC ? characters[code] : '錯',
        start: Math.max(0, start + drift),
        end: Math.max(0, end + drift),
      }));
      return {
        turns: [{ language: 'yue', pieces: hears(pieces, windows.length) }],
      };
    }
    const last = index === count - 1;
    const { start, end } = segmentSamples(index);
    const own = {
      audioPath: join(folder, `${index}.wav`),
      startSec: segmentStartSec(index),
    };
    await writeFile(
      own.audioPath,
      encodeWav(floatToPcm(samples.subarray(start, last ? undefined : end))),
    );
    const parts = { recogniser: { recognise }, findSpeech, speakers };
    const segment = await transcribeSegment(
      parts,
      {
        ...own,
        last,
        previous,
        nextBeganAlone: alone,
      },
      { update: drafting && (({ text }) => drafts.push(text)) },
    );
    assert.equal(segment.words.map(word => word.w).join(''), segment.text);
    previous = alone ? null : own;
    segments.push(segment);
  }
  const text = segments.map(segment => segment.text).join('');
  const words = segments.flatMap(segment => segment.words);
  assert.ok(
    words.every(
      (word, i) => word.start < word.end && !(word.start < words[i - 1]?.start),
    ),
  );
  return { text, words, windows, drafts };
}

const bare = text => text.replace(/\p{P}/gu, '');

test('慢慢 across a join keeps both syllables, wherever it falls and however times drift', async () => {
  for (let start = 28.7; start < 30; start += 0.13) {
    for (const drifts of [
      [0.08, -0.08],
      [-0.08, 0.08],
    ]) {
      const { text } = await transcribe(record(33, [[start, '我哋慢慢行']]), {
        drifts,
      });
      assert.equal(text, '我哋慢慢行。', `from ${start} s, drifting ${drifts}`);
    }
  }
});

test('unbroken speech loses and doubles nothing at a join, even if the later segment came first', async () => {
  const line = '聽日朝早喺尖沙咀碼頭等你一齊慢慢行過去飲茶';
  for (const start of [26.76, 27.13]) {
    for (const alone of [false, true]) {
      const { text } = await transcribe(record(33, [[start, line]]), { alone });
      assert.equal(text, `${line}。`);
    }
  }
});

test('five minutes of numbered sentences with a long pause come once each, in order', async () => {
  const lines = Array.from({ length: 100 }, (_, i) => [
    i * 2.6 + (i > 45 ? 40 : 0),
    `第${i}句我哋講嘢`,
  ]);
  const { text, words } = await transcribe(record(300, lines), {
    drifts: [0.05, -0.05],
  });
  assert.equal(text, lines.map(([, line]) => `${line}。`).join(''));
  const starts = words.filter(word => word.w === '第').map(word => word.start);
  assert.ok(starts.every((start, i) => Math.abs(start - lines[i][0]) < 0.1));
});

test('speech without a pause is parted into windows that Whisper can hold', async () => {
  const line = Array.from({ length: 300 }, (_, i) =>
    String.fromCodePoint(0x3041 + (i % 80)),
  ).join('');
  const { text, windows } = await transcribe(record(60.4, [[0.2, line]]));
  assert.ok(Math.max(...windows) <= 28);
  assert.equal(bare(text), line);
  assert.equal(text.match(/\p{P}/gu).length, 1);
});

test('silence is never sent to the recogniser, and a long pause costs nothing', async () => {
  assert.deepEqual(await transcribe(record(45, [])), {
    text: '',
    words: [],
    windows: [],
    drafts: [],
  });
  const { windows } = await transcribe(
    record(29, [
      [1, '早晨'],
      [25, '再見'],
    ]),
  );
  assert.ok(windows.length === 1 && windows[0] < 2);
});

test('a sentence that the recogniser passes over is heard again', async () => {
  const hears = (pieces, call) =>
    call === 1 ? pieces.toSpliced(2, 8) : pieces;
  const lines = [
    [1, '早晨'],
    [3, '今日天氣真係幾好'],
    [6, '再見'],
  ];
  assert.equal(
    (await transcribe(record(8, lines), { hears })).text,
    '早晨。今日天氣真係幾好。再見。',
  );
});

test("a job's first draft comes from a short window, and drafts only grow", async () => {
  const lines = [1, 5, 9, 13, 17, 21].map(at => [
    at,
    '今日天氣真係幾好所以我哋去行山',
  ]);
  const { text, windows, drafts } = await transcribe(record(26, lines), {
    drafting: true,
  });
  assert.ok(windows[0] < 3.5);
  assert.equal(drafts.length, 3);
  assert.ok(
    drafts.every(
      (draft, i) =>
        text.startsWith(draft.slice(0, -1)) &&
        !(draft.length <= drafts[i - 1]?.length),
    ),
  );
  assert.equal(text, lines.map(([, line]) => `${line}。`).join(''));
});

test('the riskiest words are doubted, but never more than a fifth', async () => {
  const hears = pieces =>
    pieces.map((piece, i) => ({ ...piece, risk: 0.5 + i / 100 }));
  const { words } = await transcribe(record(4, [[1, '聽日朝早喺碼頭等你哋']]), {
    hears,
  });
  assert.deepEqual(
    words.filter(word => word.doubt).map(word => word.w),
    ['等', '你'],
  );
});

test('Simplified Cantonese is written as in Hong Kong', async () => {
  const lines = [
    [1, '你唔好郁'],
    [2.4, '呢只猫唔系我嘅'],
  ];
  assert.equal(
    (await transcribe(record(5, lines))).text,
    '你唔好郁，呢隻貓唔係我嘅。',
  );
});
