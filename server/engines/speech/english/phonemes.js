/**
 * English words as Kokoro's American phonemes: a stress mark stands just before
 * its vowel, and A I O W Y are the vowels of bay, buy, go, cow and boy.
 */
import { createRequire } from 'node:module';
import { dictionary } from 'cmu-pronouncing-dictionary';
import { CORRECTIONS, soundInContext } from './usage.js';

// Its ES module imports JSON in a way that Node refuses.
const { toIPA } = createRequire(import.meta.url)('phonemize');

// prettier-ignore
const ARPABET = {
  AA: 'ɑ', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔ', AW: 'W', AY: 'I', EH: 'ɛ',
  ER: 'ɜɹ', ER0: 'əɹ', EY: 'A', IH: 'ɪ', IY: 'i', OW: 'O', OY: 'Y', UH: 'ʊ',
  UW: 'u', CH: 'ʧ', DH: 'ð', G: 'ɡ', HH: 'h', JH: 'ʤ', NG: 'ŋ', R: 'ɹ',
  SH: 'ʃ', TH: 'θ', Y: 'j', ZH: 'ʒ',
};
// prettier-ignore
const IPA = {
  aɪ: 'I', aʊ: 'W', eɪ: 'A', oʊ: 'O', ɔɪ: 'Y', tʃ: 'ʧ', dʒ: 'ʤ', ɝ: 'ɜɹ',
  ɚ: 'əɹ', ɫ: 'l', g: 'ɡ', r: 'ɹ',
};
const IPA_SPELLINGS = new RegExp(Object.keys(IPA).join('|'), 'g');
const STRESS_MARKS = { 1: 'ˈ', 2: 'ˌ' };

export const VOWELS = 'ɑæʌəɐɔWIɛɜAɪiOYʊu';
const NOT_ENGLISH = new RegExp(`[^ˈˌ${VOWELS}bdfhjklmnpstvwzɡŋɹʃʒðθʤʧ]`, 'g');
const EARLY_STRESS = new RegExp(`([ˈˌ])([^${VOWELS}]*)`, 'g');
const FLAPPED_T = new RegExp(`(?<=[${VOWELS}ɹ])t(?=[əɪi])`, 'g');

// British spellings that the dictionary knows only the American way.
const RESPELLINGS = [
  [/([iy])s(e[sdr]?|ers|ing|ations?)$/, '$1z$2'],
  [/(?<=..)our/, 'or'],
  [/(?<=[bt])re(s?)$/, 'er$1'],
  [/ll(ed|ing|ers?)$/, 'l$1'],
];
const sEnding = stem =>
  (/[szʃʒʧʤ]$/.test(stem) && 'ɪz') || (/[ptkfθ]$/.test(stem) ? 's' : 'z');
const edEnding = stem =>
  (/[td]$/.test(stem) && 'ɪd') || (/[pkfθsʃʧ]$/.test(stem) ? 't' : 'd');
const AFFIXES = [
  [/^(.+?)(?:'s|s'?|es)$/, stem => stem + sEnding(stem)],
  [/^(.+?)(?:ed|'d)$/, stem => stem + edEnding(stem)],
  [/^(.+)ing$/, stem => `${stem}ɪŋ`],
  [/^(.+)'ll$/, stem => `${stem}əl`],
  [/^(.{3,})ly$/, stem => `${stem}li`],
  [/^(.{3,})ness$/, stem => `${stem}nəs`],
  [/^un(.{3,})$/, stem => `ˌʌn${stem}`],
  [/^re(.{3,})$/, stem => `ɹˌi${stem}`],
];

function fromArpabet(entry) {
  return entry
    .replace(/ #.*/, '')
    .split(' ')
    .map(phone => {
      const [, name, stress] = phone.match(/^([A-Z]+)(\d?)$/);
      const symbols = ARPABET[phone] ?? ARPABET[name] ?? name.toLowerCase();
      return (STRESS_MARKS[stress] ?? '') + symbols;
    })
    .join('');
}

function listed(word) {
  if (Object.hasOwn(CORRECTIONS, word)) {
    return CORRECTIONS[word];
  }
  const spelling = [
    word,
    ...RESPELLINGS.map(rule => word.replace(...rule)),
  ].find(candidate => Object.hasOwn(dictionary, candidate));
  return spelling && fromArpabet(dictionary[spelling]);
}

function derived(word) {
  for (const [pattern, attach] of AFFIXES) {
    const stem = word.match(pattern)?.[1];
    const sound =
      stem &&
      (listed(stem) ??
        listed(`${stem}e`) ??
        listed(stem.replace(/(.)\1$/, '$1')));
    if (sound) {
      return attach(sound);
    }
  }
  return undefined;
}

function guessed(word) {
  const sound = toIPA(word)
    .replace(IPA_SPELLINGS, spelling => IPA[spelling])
    .replace(NOT_ENGLISH, '')
    .replace(EARLY_STRESS, '$2$1');
  const vowel = new RegExp(`[${VOWELS}]`);
  if (!vowel.test(sound)) {
    return spelt(word);
  }
  return /[ˈˌ]/.test(sound) ? sound : sound.replace(vowel, 'ˈ$&');
}

/** Letter by letter, with the last one stressed most. */
function spelt(text) {
  const letters = text.toLowerCase().match(/[a-z]/g) ?? [];
  return letters
    .map(letter => (letter === 'a' ? 'ˈA' : listed(letter)))
    .map((sound, index) =>
      index < letters.length - 1 ? sound.replace('ˈ', 'ˌ') : sound,
    )
    .join('');
}

function alone(text) {
  const word = text.toLowerCase();
  const known = listed(word) ?? derived(word);
  if (known) {
    return known;
  }
  // PayMe, rock'n'roll
  const pieces = text.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+/g) ?? [];
  if (pieces.length === 1) {
    return guessed(word);
  }
  return pieces
    .map(piece =>
      /^[A-Z]{1,3}$|^.$/.test(piece) ? spelt(piece) : alone(piece),
    )
    .join('');
}

const wordOf = token =>
  token?.kind === 'english' ? token.text.toLowerCase() : undefined;

/** The phonemes of `tokens[index]`, an English word. Its neighbours choose among its sounds. */
export function phonemesOf(tokens, index) {
  const { text, spell } = tokens[index];
  // Four capitals that make a word (OPEN, VERY) are seldom initials.
  if (spell && !(/^[A-Z]{4}$/.test(text) && listed(text.toLowerCase()))) {
    const [, letters, plural] = text.match(/^(.*?)((?<=[A-Z])'?s)?$/);
    const sound = spelt(letters);
    return plural ? sound + sEnding(sound) : sound;
  }
  const [before, word, after] = [-1, 0, 1].map(offset =>
    wordOf(tokens[index + offset]),
  );
  const sound = soundInContext(word, before, after) ?? alone(text);
  return sound.replace(FLAPPED_T, 'T');
}
