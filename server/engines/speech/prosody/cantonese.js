// Cantonese in sounds that Kokoro knows from other languages, with its tones drawn.
import { ENERGY, onset, sounds } from './sounds.js';

// Jyutping: [symbols, milliseconds]
// prettier-ignore
const INITIALS = {
  '': ['', 30], b: ['p', 65], d: ['t', 60], g: ['k', 65], gw: ['k', 65],
  z: ['ʦ', 85], p: ['pʰ', 105], t: ['tʰ', 105], k: ['kʰ', 110], kw: ['kʰ', 110],
  c: ['ʦʰ', 120], f: ['f', 90], s: ['s', 110], h: ['h', 80], m: ['m', 65],
  n: ['n', 60], ng: ['ŋ', 55], l: ['l', 55], j: ['j', 55], w: ['w', 55],
};
// Literal IPA (ɐ ɪ ʊ ø) comes out too close: these are nearer to the real vowels.
// prettier-ignore
const VOWELS = {
  aa: 'a', a: 'ʌ', e: 'ɛ', i: 'i', o: 'ɔ', u: 'u', oe: 'œ', eo: 'œ', yu: 'y',
};
const NASALS = { m: 'mm', ng: 'nŋ' };
// prettier-ignore
const RAISED_OR_LOWERED = {
  ei: 'e', ing: 'e', ik: 'e', ou: 'o', ung: 'o', uk: 'o',
};
// Alone, Kokoro's p t k are heard as aspirated and its œ as unrounded.
const BLENDS = {
  b: { p: 'b' },
  d: { t: 'd' },
  g: { k: 'ɡ' },
  gw: { k: 'ɡ' },
  oe: { œ: 'ɔ' },
  eo: { œ: 'ʊ' },
};
const ROUNDED = ['oe', 'eo', 'yu'];
const JYUTPING =
  /^(ng|[gk]w|[bpmfdtnlgkhwzcsj])?(aa|oe|eo|yu|[aeiou]|m|ng)(ng|[iumnptk])?([1-6])$/;

// A little further apart than people's medians, which blur as they are averaged.
const TONES = {
  1: [3, 3.1, 3],
  2: [-1.4, -1.4, 2.7],
  3: [0.4, 0, -0.2],
  4: [-1.8, -4, -5],
  5: [-1.5, -1.5, 0.3],
  6: [-0.9, -1.6, -2],
};
const GLIDE_MS = 30;
const SHARED_CLOSURE_MS = 20;
const LIGHT_WORDS = /[嘅個咗啲唔係喺哋我你佢都就的了]/;
const LIGHT_LENGTH = 0.85;
const FINAL_PARTICLES = /[呀啊吖喇啦囉咯喎㗎嘛啫呢咩嘅啩噃]/;
const PARTICLE_LENGTH = 1.2;

// [vowel, coda] in milliseconds.
function lengthsOf(nucleus, coda, short) {
  if (!coda) {
    return [nucleus in NASALS ? 148 : 167, 0];
  }
  if (/[ptk]/.test(coda)) {
    return [short ? 80 : 130, 70];
  }
  return short ? [83, 102] : [133, 70];
}

function stretchOf(text, coda, { following, stretch }) {
  if (following.length > 0) {
    return LIGHT_WORDS.test(text) ? LIGHT_LENGTH : 1;
  }
  // A checked syllable stays clipped even before a pause.
  if (/[ptk]/.test(coda)) {
    return Math.sqrt(stretch);
  }
  return stretch * (FINAL_PARTICLES.test(text) ? PARTICLE_LENGTH : 1);
}

function syllable({ text, reading }, place) {
  const [, initial = '', nucleus, coda = '', number] = reading.match(JYUTPING);
  const [consonant, consonantMs] = INITIALS[initial];
  const shifted = RAISED_OR_LOWERED[nucleus + coda];
  const short = Boolean(shifted) || nucleus === 'a' || nucleus === 'eo';
  const [vowelMs, codaMs] = lengthsOf(nucleus, coda, short);
  const stretch = stretchOf(text, coda, place);
  const sharesClosure =
    /^[ptkʦ]/.test(consonant) && /[ptk]\d$/.test(place.previous?.reading ?? '');
  const tone = { points: TONES[number] };
  const vowel = { energy: ENERGY.vowel, voiced: true, tone };
  const codaSymbol = nucleus + coda === 'eoi' ? 'y' : coda.replace('ng', 'ŋ');

  // A stress mark clears a vowel, but would put one before a lone nasal.
  const core = NASALS[nucleus] ?? `ˈ${shifted ?? VOWELS[nucleus]}`;
  // In Hong Kong, z and c are said further back before a rounded vowel.
  const placed = ROUNDED.includes(nucleus)
    ? consonant.replace('ʦ', 'ʧ')
    : consonant;
  const blended = (said, name) =>
    said.map(sound => ({ ...sound, blend: BLENDS[name]?.[sound.symbol] }));

  return [
    ...blended(
      onset(placed, consonantMs - (sharesClosure ? SHARED_CLOSURE_MS : 0)),
      initial,
    ),
    ...sounds(/^[gk]w$/.test(initial) ? 'w' : '', GLIDE_MS, vowel),
    ...blended(sounds(core, vowelMs * stretch, vowel), nucleus),
    ...sounds(
      codaSymbol,
      codaMs * stretch,
      /[ptk]/.test(coda)
        ? { energy: ENERGY.unreleased, voiced: false }
        : { ...vowel, energy: ENERGY.coda },
    ),
  ];
}

export const CANTONESE = {
  syllable,
  // Hong Kong speech gives a stressed English syllable the high level tone.
  borrowedTones: { before: TONES[3], stressed: TONES[1], after: TONES[4] },
  // A question that has one of these needs no rise to be heard as a question.
  asksByItself:
    /[嗎吗呀啊呢㗎未嘛吖啩喎啫嘅喇啦]$|[乜幾几誰谁哪]|咩.|[邊边][個个度間间位啲]|點[解樣算知]|[點邊]$|(.)[唔不]\1|有[冇無]|[係系]咪|[什甚][麼么]|[如為为]何|是否|定係/u,
  rise: 6.5,
  fall: 3.7,
};
