import { OVERLAP_SEC } from '../../../core/segmentGrid.js';
import {
  joinSamples,
  readSpeech,
  sampleAt,
  secondsOf,
} from '../audio/samples.js';
import {
  afterTail,
  fragmentAt,
  handoverAt,
  isFollowed,
  LEAD_IN_SEC,
  listenFrom,
  openEnded,
  tailOf,
} from './join.js';
import { listen, mainLanguage } from './listen.js';
import { writeNumbers } from './numbers.js';
import { punctuate, spaceAfter } from './punctuation.js';
import { preferVocabulary } from './vocabulary.js';
import { inSequence, middleOf, textOf } from '../words.js';

const shifted = (words, seconds) =>
  words.map(word => ({
    ...word,
    start: word.start + seconds,
    end: word.end + seconds,
  }));

const rounded = seconds => Math.round(seconds * 100) / 100;

async function readLeadIn(previous, startSec) {
  if (!previous) {
    return new Float32Array(0);
  }
  const samples = await readSpeech(previous.audioPath);
  const end = sampleAt(startSec - previous.startSec);
  return end > samples.length
    ? new Float32Array(0)
    : samples.subarray(Math.max(0, end - sampleAt(LEAD_IN_SEC)), end);
}

// Where the segment before will stop, or did, judged without its carry.
function takeoverAt(spans, startSec, leadIn) {
  return startSec > 0
    ? handoverAt(leadIn.length ? spans : [], secondsOf(leadIn) + OVERLAP_SEC)
    : 0;
}

/** One grid segment's words and voices. docs/recognition.md gives the request and the result. */
export async function transcribeSegment(
  { recogniser, findSpeech, speakers },
  request,
  signal,
) {
  const { startSec, previous, language = 'auto', vocabulary = [] } = request;
  const own = await readSpeech(request.audioPath);
  const leadIn = await readLeadIn(previous, startSec);
  const samples = joinSamples([leadIn, own]);
  const spans = await findSpeech(samples);

  // Until the result is made, times count from the first of `samples`.
  const origin = startSec - secondsOf(leadIn);
  const endSec = secondsOf(samples);
  const carry = previous?.carry;
  const told = {
    tail: shifted(carry?.tail ?? [], -origin),
    resumeAt: carry
      ? carry.resumeAt - origin
      : takeoverAt(spans, startSec, leadIn),
  };
  const goesOn = isFollowed(request.last, secondsOf(own));
  const audio = {
    samples,
    spans: goesOn ? openEnded(spans, endSec) : spans,
    from: listenFrom(samples, spans, told.resumeAt),
    to: (goesOn && fragmentAt(spans, endSec)) || endSec,
  };
  const heard = await listen(recogniser, audio, {
    language,
    task: 'transcribe',
    signal,
  });

  const handover = goesOn ? handoverAt(spans, endSec) : Infinity;
  const fresh = afterTail(punctuate(heard.words, audio.spans), told);
  const kept = inSequence(
    fresh.filter(word => middleOf(word) < handover),
    told.tail.at(-1)?.end ?? 0,
  );
  const words = writeNumbers(preferVocabulary(kept, vocabulary));
  if (words.length) {
    const earlier = told.tail.at(-1) ?? (startSec > 0 ? { w: '' } : undefined);
    words[0].w = spaceAfter(earlier, words[0]) + words[0].w.trimStart();
  }

  const { voices, voiceprints, voiceModel, memory } = await speakers.label({
    samples,
    spans,
    words,
    states: heard.states,
    voiceModel: request.voiceModel,
    memory: carry?.memory,
  });
  return {
    text: textOf(words),
    words: shifted(words, origin).map(({ w, start, end }, i) => ({
      w,
      start: rounded(start),
      end: rounded(end),
      voice: voices[i],
    })),
    voiceprints,
    voiceModel,
    language: mainLanguage(words),
    carry: goesOn
      ? { ...tailOf(shifted(kept, origin), origin + endSec), memory }
      : null,
  };
}
