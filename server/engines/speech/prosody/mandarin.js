// Mandarin as Kokoro spells it, with its tones drawn, in two accents.
import { ENERGY, onset, sounds } from './sounds.js';

// Pinyin: [symbols, milliseconds]
// prettier-ignore
const INITIALS = {
  '': ['', 30], b: ['p', 60], d: ['t', 55], g: ['k', 65], p: ['pʰ', 110],
  t: ['tʰ', 105], k: ['kʰ', 110], z: ['ʦ', 80], c: ['ʦʰ', 125], s: ['s', 115],
  zh: ['ꭧ', 75], ch: ['ꭧʰ', 120], sh: ['ʂ', 110], r: ['ɻ', 65], j: ['ʨ', 85],
  q: ['ʨʰ', 125], x: ['ɕ', 115], f: ['f', 90], h: ['x', 90], m: ['m', 70],
  n: ['n', 60], l: ['l', 55],
};
// Glide, vowel and coda. `ih` is the buzzed vowel of zi and shi.
// prettier-ignore
const FINALS = {
  a: 'a', ai: 'ai', an: 'an', ang: 'aŋ', ao: 'au', e: 'ɤ', ei: 'ei', en: 'ən',
  eng: 'əŋ', er: 'ɚ', o: 'o', ong: 'ʊŋ', ou: 'ou', ih: 'ɨ',
  i: 'i', ia: 'ja', iai: 'jai', ian: 'jɛn', iang: 'jaŋ', iao: 'jau', ie: 'je', in: 'in',
  ing: 'iŋ', io: 'jo', iong: 'jʊŋ', iou: 'jou', iu: 'jou',
  u: 'u', ua: 'wa', uai: 'wai', uan: 'wan', uang: 'waŋ', uei: 'wei', ui: 'wei',
  uen: 'wən', un: 'wən', ueng: 'wəŋ', uo: 'wo',
  v: 'y', van: 'ɥɛn', ve: 'ɥe', vn: 'yn', m: 'm', n: 'n', ng: 'ŋ', r: 'ɚ',
};
// Pinyin's spelling rules, undone.
const SPELLINGS = [
  [/^yu/, 'v'],
  [/^yi?/, 'i'],
  [/^wu?/, 'u'],
  [/^([jqx])u/, '$1v'],
  [/^([nl])ue/, '$1ve'],
  [/^([bpmf])o$/, '$1uo'],
  [/^([zcs]h?|r)i$/, '$1ih'],
];
const PINYIN = /^([zcs]h|[bpfdtlgkhjqxzcs]|[mnr](?=[aeiouv]))?(.+)$/;
const ARROWS = { 1: '→', 2: '↗', 3: '↓', 4: '↘', 5: '' };
const GLIDE_MS = 40;
const NEUTRAL_LENGTH = 0.65;
const ERHUA_MS = 60;

const toneOf = token => Number(token?.reading?.at(-1));

/**
 * A third tone rises before another. In a longer run words come first, so
 * 小|老虎 is 3 2 3 but 展覽|館 is 2 2 3.
 */
function risesBySandhi(following) {
  const [token, next, afterNext] = following;
  if (toneOf(token) !== 3 || toneOf(next) !== 3) {
    return false;
  }
  return !(next.wordStart && toneOf(afterNext) === 3 && !afterNext.wordStart);
}

function createSyllable({ tones, initials, spellings }) {
  return function syllable(token, { previous, following, stretch }) {
    const spelt = spellings.reduce(
      (text, rule) => text.replace(...rule),
      token.reading.slice(0, -1),
    );
    const [, initial = '', final] = spelt.match(PINYIN);
    const number = risesBySandhi([token, ...following]) ? 2 : toneOf(token);
    const points =
      (number === 5 && tones.neutralAfter[toneOf(previous)]) ||
      (number === 3 && following.length === 0 && tones.lastThird) ||
      tones[number];
    const vowel = { energy: ENERGY.vowel, voiced: true, tone: { points } };
    if (spelt === 'r' && previous) {
      return sounds(FINALS.r, ERHUA_MS * stretch, vowel);
    }

    const [consonant, consonantMs] = initials[initial];
    const [, glide, nucleus, coda] = FINALS[final].match(/^([jwɥ]?)(.)(.?)$/);
    const length = stretch * (number === 5 ? NEUTRAL_LENGTH : 1);
    const vowelMs = (coda ? 95 : 145) - (glide ? GLIDE_MS / 2 : 0);
    const arrow = ARROWS[number];
    const diphthong = /[iu]/.test(coda);
    return [
      ...onset(consonant, consonantMs),
      ...sounds(glide, GLIDE_MS, vowel),
      ...sounds(diphthong ? nucleus : nucleus + arrow, vowelMs * length, vowel),
      ...sounds(diphthong ? coda + arrow : coda, 65 * length, {
        ...vowel,
        energy: ENERGY.coda,
      }),
    ];
  };
}

function accent(features) {
  const { tones } = features;
  return {
    syllable: createSyllable(features),
    borrowedTones: { before: tones[5], stressed: tones[1], after: tones[3] },
    asksByItself:
      /[嗎吗呢吧啊呀]$|[誰谁哪幾几啥]|[什甚怎][麼么]|多少|如何|[為为]何|是否|[還还]是|(.)[不沒没]\1/u,
    rise: 3.5,
    fall: 3.2,
  };
}

export const MANDARIN = accent({
  initials: INITIALS,
  spellings: SPELLINGS,
  tones: {
    1: [3, 3.3, 3.2],
    2: [-1.7, -1.5, 2.6],
    3: [-2, -4.6, -5],
    4: [4.2, 1.6, -2.6],
    5: [0, -1, -2],
    lastThird: [-2.5, -6, -2.5],
    neutralAfter: {
      1: [2.5, 0, -2],
      2: [3, 1.5, -1],
      3: [-2, 0.5, 1.5],
      4: [-3, -4, -4.5],
    },
  },
});

// No curled tongue, a soft h, 風 as fong, a narrower range, a late shallow rise
// and a third tone that stays low.
export const TAIWANESE_MANDARIN = accent({
  initials: {
    ...INITIALS,
    zh: ['ʧ', 75],
    ch: ['ʧʰ', 120],
    sh: ['ʃ', 110],
    r: ['ɹ', 60],
    h: ['h', 85],
  },
  spellings: [...SPELLINGS, [/^([bpmf])eng$/, '$1ong']],
  tones: {
    1: [2.2, 2.3, 2.3],
    2: [-0.8, -1.3, 1.2],
    3: [-0.8, -3.2, -4],
    4: [3.4, 1.6, -1.5],
    5: [-0.5, -1.3, -1.8],
    neutralAfter: {},
  },
});
