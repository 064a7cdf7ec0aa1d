/**
 * A sound is one of Kokoro's symbols with how it is to be said:
 * `{symbol, ms, energy, voiced, blend?, tone?}`. With a `blend` it is said halfway
 * to that other symbol. The sounds that carry one syllable's
 * pitch share one `tone`, `{points}`: semitones from the voice's base pitch at
 * each of TONE_POSITIONS.
 */
export const TONE_POSITIONS = [0.1, 0.55, 1];

export const PAUSE_MS = { short: 125, comma: 225, long: 350 };

// On the scale of Kokoro's energy input.
export const ENERGY = {
  vowel: 8.5,
  coda: 7.5,
  voiced: 7,
  voiceless: 3,
  closure: -1,
  // Low enough to leave a final stop unreleased.
  unreleased: -6,
  silence: -9.5,
};

/** A sound for each of `symbols`, sharing `ms` equally. */
export const sounds = (symbols, ms, manner) =>
  Array.from(symbols, symbol => ({
    symbol,
    ms: ms / symbols.length,
    ...manner,
  }));

export const silence = (symbols, ms) =>
  sounds(symbols, ms, { energy: ENERGY.silence, voiced: false });

const VOICED_INITIAL = /^[mnŋljwɥɻɹ]?$/;
const STARTS_CLOSED = /^[ptkʦʧʨꭧ]/;

/** The space before a Chinese syllable, and its first consonant. */
export function onset(initial, ms) {
  const voiced = VOICED_INITIAL.test(initial);
  const energy = voiced ? ENERGY.voiced : ENERGY.voiceless;
  const closed = STARTS_CLOSED.test(initial);
  const unaspirated = /^[ptk]$/.test(initial);
  return sounds(` ${initial}`, ms, { energy, voiced }).map((sound, index) =>
    closed && (index === 0 || unaspirated)
      ? { ...sound, energy: ENERGY.closure }
      : sound,
  );
}
