import { OVERLAP_SEC } from '../../../core/segmentGrid.js';
import {
  joinSamples,
  readSpeech,
  sampleAt,
  secondsOf,
} from '../audio/samples.js';
import { inSequence, textOf } from '../words.js';
import { doubted } from './doubt.js';
import {
  ENDING_SEC,
  isFollowed,
  joinBeforeEnd,
  joinInOverlap,
} from './join.js';
import { listen, mainLanguage } from './listen.js';
import { writeNumbers } from './numbers.js';
import { spaceAfter } from './punctuation.js';
import { preferring } from './vocabulary.js';

/**
 * @typedef {object} Request One grid segment.
 * @property {string} audioPath A mono 16 kHz 16-bit WAV.
 * @property {number} startSec The job's time at its first sample.
 * @property {boolean} last Nothing follows, so all of its end is heard.
 * @property {'auto' | 'yue' | 'mixed'} language
 * @property {string[]} vocabulary Names and terms to prefer.
 * @property {?{audioPath: string, startSec: number}} previous The segment before, if it is stored.
 * @property {boolean} [nextBeganAlone] The segment after was heard with no `previous`.
 * @property {Object<string, number>} [heardLanguages] Characters of each language in the job so far.
 * @property {string} [voiceModel] The model behind the job's earlier voiceprints.
 *
 * @typedef {object} Word One Chinese character or kana, or a run of other letters and digits.
 * @property {string} w With the space before it and the punctuation after it.
 * @property {number} start Seconds from the job's start, as is `end`.
 * @property {number} end
 * @property {number} voice Its place in the result's `voiceprints`.
 * @property {true} [doubt] The recogniser was unsure of it.
 *
 * @typedef {object} Result
 * @property {string} text The words, joined.
 * @property {Word[]} words
 * @property {number[][]} voiceprints
 * @property {{start: number, end: number}[]} phrases For regrouping the job's speakers.
 * @property {string} voiceModel
 * @property {?string} language
 */

const OVERLAP = sampleAt(OVERLAP_SEC);

/** The end of the segment before, up to where this one starts. */
async function readLeadIn({ previous, startSec }) {
  const samples = previous ? await readSpeech(previous.audioPath) : [];
  const end = sampleAt(startSec - previous?.startSec);
  return end <= samples.length
    ? samples.subarray(Math.max(0, end - sampleAt(ENDING_SEC)), end)
    : new Float32Array(0);
}

/** The segment's `samples` after a lead-in, and the part of them, `from` and `to`, that is its own. */
async function readSegment(request, findSpeech) {
  const own = await readSpeech(request.audioPath);
  const leadIn = await readLeadIn(request);
  const samples = joinSamples([leadIn, own]);
  const joinOf = (ending, isShared) =>
    isShared
      ? joinBeforeEnd(ending, findSpeech)
      : joinInOverlap(ending.subarray(-OVERLAP));

  const before = samples.subarray(0, leadIn.length + OVERLAP);
  const goesOn = isFollowed(request.last, secondsOf(own));
  return {
    samples,
    goesOn,
    origin: request.startSec - secondsOf(leadIn),
    from:
      request.startSec > 0
        ? secondsOf(before) - (await joinOf(before, leadIn.length))
        : 0,
    to:
      secondsOf(samples) -
      (goesOn ? await joinOf(samples, !request.nextBeganAlone) : 0),
  };
}

/**
 * @param {Request} request
 * @returns {Promise<Result>} Until then, `update({text})` gives the words so far.
 */
export async function transcribeSegment(
  parts,
  request,
  { signal, update } = {},
) {
  const { startSec, language = 'auto', heardLanguages } = request;
  // Until the result is made, times count from the first of `samples`.
  const { origin, ...audio } = await readSegment(request, parts.findSpeech);
  const preferTerms = preferring(request.vocabulary ?? []);

  function written(heard) {
    const words = writeNumbers(preferTerms(inSequence(heard, audio.from)));
    if (words.length && startSec > 0) {
      words[0].w = spaceAfter({ w: '' }, words[0]) + words[0].w.trimStart();
    }
    return words;
  }

  const onWords = soFar => update({ text: textOf(written(soFar)) });
  const heard = await listen(
    parts,
    { ...audio, previews: startSec === 0 },
    { language, heardLanguages, signal, onWords: update && onWords },
  );
  const words = written(heard.words);
  const doubts = doubted(words);
  const { voices, voiceprints, phrases, voiceModel } =
    await parts.speakers.label({
      samples: audio.samples,
      spans: heard.spans,
      words,
      states: heard.states,
      voiceModel: request.voiceModel,
    });

  const jobTime = seconds => Math.round((origin + seconds) * 100) / 100;
  const inJob = ({ start, end }) => ({
    start: jobTime(start),
    end: jobTime(end),
  });
  return {
    text: textOf(words),
    words: words.map((word, i) => ({
      w: word.w,
      ...inJob(word),
      voice: voices[i],
      ...(doubts.has(word) && { doubt: true }),
    })),
    voiceprints,
    phrases: phrases.map(phrase => ({ ...phrase, ...inJob(phrase) })),
    voiceModel,
    language: mainLanguage(words),
  };
}
