// The same speech as other people, and in other rooms.
import { execa } from 'execa';
import { SPEECH_RATE } from '../../core/wav.js';

let seed = 1;

/** The same numbers on every run. */
export function between(low, high) {
  seed = (seed * 48271) % 2147483647;
  return low + ((high - low) * seed) / 2147483647;
}

async function filtered(samples, filters) {
  const raw = ['-f', 'f32le', '-ar', SPEECH_RATE, '-ac', 1];
  const { stdout } = await execa({
    encoding: 'buffer',
    input: new Uint8Array(samples.slice().buffer),
  })`ffmpeg -v error ${raw} -i - -af ${filters.join(',')} ${raw} -`;
  return new Float32Array(Uint8Array.from(stdout).buffer);
}

export const atSpeed = (samples, speed) =>
  filtered(samples, [`asetrate=${Math.round(SPEECH_RATE * speed)}`]);

/** With echo, a microphone's colour and noise. */
export async function inSomeRoom(samples) {
  const [strength, lastingMs] = [between(0.03, 0.3), between(80, 400)];
  const delays = Array.from({ length: 24 }, () => between(3, lastingMs));
  const decays = delays.map(ms => strength * Math.exp((-3 * ms) / lastingMs));
  const colour = () =>
    `equalizer=f=${200 * 2 ** between(0, 4.5)}:t=o:w=1.5:g=${between(-8, 8)}`;
  const heard = await filtered(samples, [
    `aecho=1:0.3:${delays.join('|')}:${decays.join('|')}`,
    `highpass=${between(50, 250)}`,
    `lowpass=${between(3000, 7800)}`,
    colour(),
    colour(),
  ]);
  const power =
    heard.reduce((sum, value) => sum + value ** 2, 0) / heard.length;
  const noise = Math.sqrt(3 * power) * 10 ** (-between(10, 35) / 20);
  return heard.map(value => value + between(-noise, noise));
}
