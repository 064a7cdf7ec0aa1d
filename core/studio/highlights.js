import { endsSentence } from '../captions/breaks.js';
import { roundMs } from '../captions/lines.js';
import { oneRow } from '../captions/words.js';
import { Failure } from '../failures.js';
import { QUIET, flags } from '../ffmpeg.js';
import { mean } from './frames.js';
import { mainLayer } from './project.js';
import { mergeSpans } from './timeline.js';

export const TARGET_SEC = { min: 3, max: 180 };
const POWER_RATE = 20;
const PASSAGE_SEC = { longest: 12, pause: 0.8, margin: 0.2, uncaptioned: 4 };

/** Writes the sound's power, 20 times a second, as 32-bit floats. */
export const powerArgs = (input, output) => [
  ...QUIET,
  ...['-i', input, '-filter_complex'],
  `[0:a:0]aformat=flt:8000:mono,asplit,amultiply,aresample=${POWER_RATE}`,
  ...flags('-vn -f f32le'),
  output,
];

/** Whole sentences where they fit, with a breath of room at each end. */
function spokenPassages(lines, longest, duration) {
  const passages = [];
  lines.forEach((line, i) => {
    const [open, before] = [passages.at(-1), lines[i - 1]];
    const continues =
      before &&
      !endsSentence(before.words.at(-1)) &&
      line.start - before.end < PASSAGE_SEC.pause &&
      line.end - open.start <= longest;
    const room = gap => Math.min(PASSAGE_SEC.margin, gap);
    const end = line.end + room((lines[i + 1]?.start ?? duration) - line.end);
    if (continues) {
      Object.assign(open, { end, text: `${open.text}\n${line.text}` });
    } else {
      const start = line.start - room(line.start - (before?.end ?? 0));
      passages.push({ start, end, text: line.text });
    }
  });
  return passages;
}

function evenPassages(longest, duration) {
  const count = Math.ceil(
    duration / Math.min(PASSAGE_SEC.uncaptioned, longest),
  );
  return Array.from({ length: count }, (_, i) => ({
    start: (i * duration) / count,
    end: ((i + 1) * duration) / count,
    text: '',
  }));
}

// Pairs of characters stand in for Chinese words.
const TERM = /(?=(\p{Script=Han}{2}))|(\p{Script=Latin}{4,})/gu;
const termsOf = text => [
  ...new Set(
    [...text.toLowerCase().matchAll(TERM)].map(
      ([, pair, word]) => pair ?? word,
    ),
  ),
];

/** High for passages full of terms that recur, but not everywhere. */
function topicScores(passages) {
  const terms = passages.map(passage => termsOf(passage.text));
  const counts = new Map();
  terms.flat().forEach(term => counts.set(term, (counts.get(term) ?? 0) + 1));
  const weight = count =>
    Math.log(count) * Math.log((passages.length + 1) / count);
  return terms.map(own => mean(own.map(term => weight(counts.get(term)))));
}

function standardised(values) {
  const centre = mean(values);
  const spread = Math.sqrt(mean(values.map(value => (value - centre) ** 2)));
  return values.map(value => (spread > 1e-9 ? (value - centre) / spread : 0));
}

function ranked(passages, power) {
  const loudness = ({ start, end }) =>
    Math.sqrt(
      Math.abs(mean(power.slice(start * POWER_RATE, end * POWER_RATE))),
    );
  const signs = [
    passages.map(loudness),
    topicScores(passages),
    passages.map(
      ({ start, end, text }) => termsOf(text).length / (end - start),
    ),
    passages.map(({ text }) => Number(/[?!？！\d]/.test(text))),
  ].map(standardised);
  const WEIGHTS = [1, 1, 0.5, 0.3];
  return passages
    .map((passage, i) => ({
      ...passage,
      score: mean(signs.map((sign, which) => WEIGHTS[which] * sign[i])),
    }))
    .sort((a, b) => b.score - a.score);
}

/**
 * The best passages of the source video that fit in `targetSec`, in order:
 * [{start, end, text}]. `power` is what `powerArgs` wrote, or empty.
 */
export function proposeHighlights(project, power, targetSec) {
  const { durationSec } = project.video;
  const lines = mainLayer(project).lines.filter(
    line => line.start < durationSec,
  );
  const longest = Math.min(PASSAGE_SEC.longest, targetSec);
  // A title or two says nothing about the rest of the video.
  const isCaptioned = lines.length > 2;
  if (!isCaptioned && power.length === 0) {
    throw new Failure('studio_nothing_to_rank');
  }
  const candidates = ranked(
    isCaptioned
      ? spokenPassages(lines, longest, durationSec)
      : evenPassages(longest, durationSec),
    power,
  );
  const chosen = [];
  let left = targetSec;
  for (const passage of candidates) {
    if (passage.end - passage.start <= left + 1e-6) {
      chosen.push(passage);
      left -= passage.end - passage.start;
    }
  }
  if (chosen.length === 0) {
    chosen.push({ ...candidates[0], end: candidates[0].start + targetSec });
  }
  chosen.sort((a, b) => a.start - b.start);
  return mergeSpans(chosen, 0.001).map(({ start, end }) => ({
    start: roundMs(start),
    end: roundMs(Math.min(end, durationSec)),
    text: chosen
      .filter(passage => passage.start >= start && passage.end <= end)
      .map(passage => oneRow(passage.text))
      .join(' ')
      .trim(),
  }));
}
