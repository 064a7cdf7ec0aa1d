// Measures made speech, for tests and benchmarks.
import { execa } from 'execa';
import { PitchDetector } from 'pitchy';
import { joinSamples } from '../../audio/samples.js';
import { SAMPLE_RATE } from '../kokoro/timing.js';

const PITCH_WINDOW = 1024;
const PITCH_HOP_SEC = 0.01;
const CLEAR = 0.8;
const [LOWEST_HZ, HIGHEST_HZ] = [55, 600];

const detector = PitchDetector.forFloat32Array(PITCH_WINDOW);
detector.minVolumeAbsolute = 0.005;

export const median = values =>
  values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];

/** The samples of an audio file's bytes. */
export async function decodeAudio(input, rate = SAMPLE_RATE) {
  const { stdout } = await execa(
    'ffmpeg',
    [
      '-v',
      'error',
      '-i',
      'pipe:0',
      '-ac',
      '1',
      '-ar',
      String(rate),
      '-f',
      'f32le',
      'pipe:1',
    ],
    {
      input,
      encoding: 'buffer',
      stripFinalNewline: false,
      maxBuffer: Infinity,
    },
  );
  return new Float32Array(Uint8Array.from(stdout).buffer);
}

/** Hertz at every 10 ms between two times at which there is a clear pitch. */
export function pitchTrack(
  samples,
  from = 0,
  to = samples.length / SAMPLE_RATE,
) {
  const track = [];
  for (let time = from; time < to; time += PITCH_HOP_SEC) {
    const first = Math.round(time * SAMPLE_RATE - PITCH_WINDOW / 2);
    if (first >= 0 && first + PITCH_WINDOW <= samples.length) {
      const window = samples.subarray(first, first + PITCH_WINDOW);
      const [hertz, clarity] = detector.findPitch(window, SAMPLE_RATE);
      if (clarity > CLEAR && hertz > LOWEST_HZ && hertz < HIGHEST_HZ) {
        track.push(hertz);
      }
    }
  }
  return track;
}

export const medianPitch = (...span) => median(pitchTrack(...span));

export const semitones = (hertz, baseHz) => 12 * Math.log2(hertz / baseHz);

/** Collects an engine's parts into `{samples, words}`, timed from the start. */
export async function wholeSpeech(made) {
  const parts = [];
  const words = [];
  let elapsed = 0;
  for await (const part of made) {
    for (const { text, start, end } of part.words) {
      words.push({ text, start: elapsed + start, end: elapsed + end });
    }
    parts.push(part.samples);
    elapsed += part.samples.length / SAMPLE_RATE;
  }
  return { samples: joinSamples(parts), words };
}

const ffmpegOn = (samples, ...args) =>
  execa(
    'ffmpeg',
    [
      '-nostats',
      '-y',
      '-f',
      'f32le',
      '-ar',
      String(SAMPLE_RATE),
      '-i',
      'pipe:0',
      ...args,
    ],
    { input: new Uint8Array(samples.buffer) },
  );

/** Integrated loudness (EBU R 128). */
export async function lufsOf(samples) {
  const { stderr } = await ffmpegOn(
    samples,
    '-af',
    'ebur128=framelog=verbose',
    '-f',
    'null',
    '-',
  );
  return Number(stderr.match(/I: +(\S+) LUFS/)[1]);
}
