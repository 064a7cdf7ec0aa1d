// The names and terms that a video's own page holds, for the recogniser to prefer.
import { MAX_VOCABULARY_TERM_CHARACTERS } from '../../../core/limits.js';
import { normalised } from '../../../core/normalised.js';
import { toHongKong } from '../script/index.js';

const MOST_TERMS = 60;
const LONGEST_TEXT = 5000;

const ADDRESS =
  /(?:https?:|www\.|@)[!-~]*|[\w-]{1,63}\.(?:com|hk|net|org)\b[!-~]*/gi;
const HAN = /\p{Script=Han}/u;
const HAN_RUN = /\p{Script=Han}+/gu;
const isShortRun = run => /^.{2,8}$/u.test(run);
// What a description sets apart: a quotation, a hashtag, or a list after a label.
const SET_APART = /[《「『【〈#:][^《》「」『』【】〈〉#:。!?,\n]{2,80}/g;
const CAPITALISED = /\b[a-z]?[A-Z][A-Za-z\d]*(?: [A-Z\d][A-Za-z\d]*){0,2}\b/g;
const SURNAME =
  /^[陳李張黃何林梁劉吳楊鄭王周郭曾謝蔡羅馮鄧許蘇葉胡朱盧譚黎潘袁余莫麥鍾廖伍蕭趙姚岑呂彭杜孫徐薛容古]/;

const segmenter = new Intl.Segmenter('zh-HK', { granularity: 'word' });

// A surname that starts a word, with two more characters that end one.
function personalNames(run) {
  const words = [...segmenter.segment(run)].map(({ segment }) => segment);
  return words.flatMap((word, at) =>
    [1, 2, 3]
      .map(count => words.slice(at, at + count).join(''))
      .filter(name => name.length === 3 && SURNAME.test(word)),
  );
}

// A term keeps its capitals in the transcript, so ordinary words must stay out:
// those of a headline, of a sentence's start, and of shouting.
function latinNames(line, isTag) {
  const isProse = (line.match(/\b[a-z]{2}/g) ?? []).length >= 2;
  return (line.match(CAPITALISED) ?? []).filter(
    name =>
      /[a-z]/.test(name) &&
      (isTag ||
        HAN.test(line) ||
        /[a-z][A-Z]/.test(name) ||
        (isProse && name.includes(' '))),
  );
}

const runsOf = text => text.match(HAN_RUN) ?? [];

// A heading's short phrases are all terms. A description's are mostly sentences.
function termsIn(text, { isHeading, isTag }) {
  const plain = normalised(text.slice(0, LONGEST_TEXT), 'NFKC');
  const clean = toHongKong(plain.replace(ADDRESS, ' '));
  const phrases = isHeading ? [clean] : (clean.match(SET_APART) ?? []);
  return [
    ...runsOf(clean).flatMap(personalNames),
    ...clean.split('\n').flatMap(line => latinNames(line, isTag)),
    ...phrases.flatMap(runsOf).filter(isShortRun),
  ];
}

export function videoTerms({ title, channel, description, chapters, tags }) {
  const headings = [
    title,
    channel,
    ...(chapters ?? []).map(part => part.title),
  ];
  const terms = [
    ...termsIn(headings.join('\n'), { isHeading: true }),
    ...termsIn(description ?? '', {}),
    ...termsIn(tags?.join('\n') ?? '', { isHeading: true, isTag: true }),
  ];
  return [...new Set(terms)]
    .filter(term => term.length <= MAX_VOCABULARY_TERM_CHARACTERS)
    .slice(0, MOST_TERMS);
}
