// Makes the sound of one part of a plan (plan.js).
import { FRAME_SAMPLES, SAMPLE_RATE } from './kokoro/timing.js';
import { drawnScore } from './prosody/drawnScore.js';
import { drawnSounds } from './prosody/phrasing.js';
import { predictedScore } from './prosody/predictedScore.js';

// Rendered beyond a cut and thrown away, so that the cut itself sounds unbroken.
const CONTEXT_FRAMES = 6;
const FADE_SAMPLES = FRAME_SAMPLES / 2;
// Styles vary with an utterance's length. A drawn voice keeps the one for this many symbols.
const STEADY_STYLE = 80;
const LIMITER_KNEE = 0.7;

function limit(sample) {
  const excess = Math.abs(sample) - LIMITER_KNEE;
  const room = 0.95 - LIMITER_KNEE;
  return excess <= 0
    ? sample
    : Math.sign(sample) * (LIMITER_KNEE + room * Math.tanh(excess / room));
}

/** `voice` is an entry of casting.js. */
export async function createSpeaker(
  kokoro,
  { styles, accent, baseHz, gainDb },
) {
  const styleFor = await kokoro.styles(styles);
  const gain = 10 ** (gainDb / 20);
  let latest = {};

  async function scoreOf(utterance, semitones) {
    // The parts of one utterance come in turn, and share its score.
    const key = JSON.stringify([utterance, semitones]);
    if (latest.key !== key) {
      const drawn = utterance.tokens.some(({ kind }) => kind === 'syllable');
      const score = drawn
        ? drawnScore(drawnSounds(utterance, accent), baseHz)
        : await predictedScore(utterance, kokoro, styleFor);
      const text = await kokoro.encode(score.symbols, score.blends);
      const style = styleFor(drawn ? STEADY_STYLE : score.symbols.length);
      const pitch = score.pitch.map(hertz => hertz * 2 ** (semitones / 12));
      latest = { key, score: { ...score, text, style, pitch } };
    }
    return latest.score;
  }

  /**
   * → `{samples, words: [{text, start, end}], overhang}`, with times in seconds
   * of `samples`. Give each part the `overhang` of the one before, to fade from.
   */
  return async function speak(part, overhang) {
    const { utterance, first, last, restSec, voice } = part;
    const score = await scoreOf(utterance, voice?.semitones ?? 0);
    const soundsOf = index =>
      score.placed.filter(({ token }) => token === index);
    const closes = last === utterance.tokens.length;
    const from = first === 0 ? score.from : soundsOf(first)[0].from;
    const to = closes ? score.to : soundsOf(last)[0].from;
    const before = Math.min(CONTEXT_FRAMES, from - score.from);
    const after = Math.min(CONTEXT_FRAMES, score.to - to);
    const rendered = await kokoro.render(score, from - before, to + after);
    const sound = rendered
      .subarray(before * FRAME_SAMPLES)
      .map(sample => limit(sample * gain));

    const length = (to - from) * FRAME_SAMPLES;
    const samples = new Float32Array(
      length + Math.round(restSec * SAMPLE_RATE),
    );
    samples.set(sound.subarray(0, length));
    for (let index = 0; index < FADE_SAMPLES; index++) {
      const share = index / FADE_SAMPLES;
      samples[index] =
        samples[index] * share + (overhang?.[index] ?? 0) * (1 - share);
      if (closes) {
        samples[length - 1 - index] *= share;
      }
    }

    const secondsAt = frame => ((frame - from) * FRAME_SAMPLES) / SAMPLE_RATE;
    const words = utterance.tokens
      .slice(first, last)
      .flatMap(({ kind, text }, index) => {
        const said = soundsOf(first + index);
        return kind === 'pause'
          ? []
          : {
              text,
              start: secondsAt(said[0].from),
              end: secondsAt(said.at(-1).to),
            };
      });
    return {
      samples,
      words,
      overhang: sound.slice(length, length + FADE_SAMPLES),
    };
  };
}
