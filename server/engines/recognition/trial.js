import { fileURLToPath } from 'node:url';
import { distance } from 'fastest-levenshtein';
import { middleOf, textOf } from '../words.js';

const RECORDING = new URL('../trialClips/trial.wav', import.meta.url);
const RECORDING_SEC = 10.6;
// One person, another, and the first again.
export const TURNS = [
  { start: 0.45, end: 3.04, text: '有關事情我哋會繼續跟進番' },
  { start: 3.98, end: 5.74, text: '細路仔都畫得靚過你呀' },
  { start: 6.88, end: 9.79, text: '傾生意拍拖都周時上茶樓' },
];
const MARGIN_SEC = 0.45;
const MOST_ERRORS = 0.2;
const MOST_DRIFT_SEC = 0.4;

/** The figures for the words heard in the trial's recording. Throws if they are too poor to sell. */
export function judge(words) {
  const said = TURNS.map(({ text }) => text).join('');
  const heard = textOf(words).replace(/[\p{P}\s]/gu, '');
  const errors = distance(heard, said) / said.length;
  if (errors > MOST_ERRORS) {
    throw new Error(`it heard "${heard}" for "${said}"`);
  }
  const turns = TURNS.map(({ start, end }) =>
    words.filter(
      word =>
        middleOf(word) > start - MARGIN_SEC &&
        middleOf(word) < end + MARGIN_SEC,
    ),
  );
  const drifts = TURNS.flatMap(({ start, end }, i) => [
    Math.abs(turns[i][0]?.start - start),
    Math.abs(turns[i].at(-1)?.end - end),
  ]);
  const drift = drifts.reduce((a, b) => a + b) / drifts.length;
  if (!(drift <= MOST_DRIFT_SEC)) {
    throw new Error('its words are not timed where they were said');
  }
  const voices = turns.map(turn =>
    [...new Set(turn.map(({ voice }) => 'ABCDEFGHIJ'[voice]))].join('+'),
  );
  return {
    'character errors': `${Math.round(100 * errors)}%`,
    'word times off by': `${drift.toFixed(2)} s`,
    'voices A, B, A heard as': voices.join(', '),
  };
}

/** Gives a recogniser one segment of shipped clips, as a job would. */
export async function tryRecogniser(call) {
  const began = performance.now();
  const { words } = await call('transcribe', {
    audioPath: fileURLToPath(RECORDING),
    startSec: 0,
    last: true,
  });
  const share = (performance.now() - began) / 1000 / RECORDING_SEC;
  return {
    ...judge(words),
    'time for a minute of speech': `${Math.round(60 * share)} s`,
  };
}
