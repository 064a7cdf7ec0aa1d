// Music beds that FFmpeg's own synthesiser plays, so nobody holds rights in them.
import { QUIET, flags } from '../ffmpeg.js';
import { meanChange } from './frames.js';

const RATE = 24000;
const BEATS_A_BAR = 4;
// Each bed is for scenes that change by at most `change`. Chords are MIDI
// notes, one a bar, and `notes` is how many are plucked each beat.
export const BEDS = {
  calm: {
    change: 0.012,
    bpm: 72,
    notes: 1,
    drums: 0,
    chords: [
      [53, 57, 60],
      [48, 55, 64],
      [50, 57, 65],
      [46, 53, 62],
    ],
  },
  steady: {
    change: 0.04,
    bpm: 96,
    notes: 2,
    drums: 0.5,
    chords: [
      [48, 55, 64],
      [55, 59, 62],
      [57, 60, 64],
      [53, 57, 60],
    ],
  },
  lively: {
    change: Infinity,
    bpm: 125,
    notes: 4,
    drums: 1,
    chords: [
      [57, 60, 64],
      [53, 57, 60],
      [48, 55, 64],
      [55, 59, 62],
    ],
  },
};
export const MUSIC_GAIN_DB = -6;

export function bedFor(frames) {
  const change = meanChange(frames);
  return Object.keys(BEDS).find(name => change <= BEDS[name].change);
}

const radiansPerSec = note =>
  (2 * Math.PI * 440 * 2 ** ((note - 69) / 12)).toFixed(2);

const choose = (index, options) =>
  options.map((option, i) => `eq(${index},${i})*${option}`).join('+');

function bedExpression({ bpm, notes, drums, chords }) {
  const beat = 60 / bpm;
  const [bar, step] = [beat * BEATS_A_BAR, beat / notes];
  const voices = [0, 1, 2];
  const tone = voice =>
    choose(
      `floor(t/${bar})`,
      chords.map(chord => radiansPerSec(chord[voice])),
    );
  // Every note fades in and out, so that no change of pitch clicks.
  const gate = (length, edge) =>
    `clip(min(mod(t,${length}),${length}-mod(t,${length}))/${edge},0,1)`;
  const plucked = choose(
    `mod(floor(t/${step}),4)`,
    [0, 1, 2, 1].map(voice => `ld(${voice})`),
  );
  const pad = voices.map(voice => `sin(ld(${voice})*t)`).join('+');
  return [
    ...voices.map(voice => `st(${voice},${tone(voice)})`),
    `st(3,2*(${plucked}))`,
    `st(4,mod(t,${beat}))`,
    [
      `0.07*${gate(bar, 0.25)}*(${pad}+1.5*sin(ld(0)*t/2))`,
      `0.2*${gate(step, 0.008)}*exp(-5*mod(t,${step}))*(sin(ld(3)*t)+0.25*sin(2*ld(3)*t))`,
      `${0.3 * drums}*exp(-18*ld(4))*sin(310*ld(4)+18*(1-exp(-35*ld(4))))`,
      `${0.08 * drums}*exp(-70*mod(t+${beat / 2},${beat}))*(random(5)-0.5)`,
    ].join('+'),
  ].join(';');
}

/** Synthesises the bed's four bars once, and repeats them for `seconds`. */
export function bedArgs(name, seconds, output) {
  const bed = BEDS[name];
  const loopSec = (60 / bed.bpm) * BEATS_A_BAR * bed.chords.length;
  return [
    ...QUIET,
    '-filter_complex',
    `aevalsrc='${bedExpression(bed)}':s=${RATE}:d=${loopSec + 1},` +
      `aloop=loop=-1:size=${Math.round(loopSec * RATE)},asetpts=N/SR/TB`,
    ...flags(`-t ${seconds} -c:a aac -b:a 64k`),
    output,
  ];
}
