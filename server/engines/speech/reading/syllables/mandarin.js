import { createRequire } from 'node:module';
import { addDict, convert, pinyin, polyphonic } from 'pinyin-pro';
import { remembered } from '../remembered.js';
import { toSimplified } from '../script.js';
import { correctMandarin } from './mandarinCorrections.js';
import { readNames } from './names.js';

// The dictionary takes a third of a second and 80 MB, so only a process that reads Mandarin loads it.
let hasDictionary = false;
function loadDictionary() {
  if (!hasDictionary) {
    addDict(createRequire(import.meta.url)('@pinyin-pro/data/modern.json'));
    hasDictionary = true;
  }
}

// Traditional characters with one reading, whose Simplified form has several.
const UNAMBIGUOUS = {
  髮: 'fa4',
  發: 'fa1',
  隻: 'zhi1',
  鬥: 'dou4',
  幹: 'gan4',
  髒: 'zang1',
  臟: 'zang4',
  儘: 'jin3',
  彆: 'bie4',
  噁: 'e3',
  瞭: 'liao3',
  縴: 'qian4',
  麴: 'qu1',
  癥: 'zheng1',
  噹: 'dang1',
  彷: 'fang3',
  妳: 'ni3',
};

/** `lǜ` is `lv4`; what is not pinyin is null. */
export const numbered = remembered(marked => {
  const reading = convert(marked, { format: 'symbolToNum' }).replace('ü', 'v');
  if (!/^[a-zê]+[0-4]?$/.test(reading)) {
    return null;
  }
  // Hummed syllables are written with a vowel, which voices can say.
  return reading
    .replace(/0$|(?<=\D)$/, '5')
    .replace(/^(?:ng?|m)(?=\d)/, 'en')
    .replace(/^h(?:m|ng)(?=\d)/, 'heng')
    .replace('ê', 'ei');
});

/** The Simplified form of each character, since the dictionary misreads Traditional. */
export function simplifyEach(characters) {
  const converted = Array.from(toSimplified(characters.join('')));
  return converted.length === characters.length
    ? converted
    : characters.map(character => toSimplified(character));
}

/** Readings before 一 and 不 change tone. */
function citationReadings(characters, simplified) {
  loadDictionary();
  const readings = pinyin(simplified.join(''), {
    type: 'array',
    toneSandhi: false,
  }).map((reading, i) =>
    reading === simplified[i]
      ? null
      : (UNAMBIGUOUS[characters[i]] ?? numbered(reading)),
  );
  correctMandarin(simplified, readings);
  return readings;
}

const FIGURE = /[零〇一二三四五六七八九十]/;
const STAYS_FIRST_AFTER =
  /[第初期周拜统唯惟之万单专划逐不零〇二三四五六七八九十]/;
const NAMED_BY_NUMBER =
  /^(?:[零〇二三四五六七八九月号楼至到比加减乘除]|年级|点[零一二三四五六七八九](?![十刻]|.?分))/;

function toneOfYi(characters, readings, i, { word, at }) {
  const [before = '', next] = [characters[i - 1], readings[i + 1]];
  const after = characters.slice(i + 1, i + 5).join('');
  if (
    before &&
    before === characters[i + 1] &&
    !FIGURE.test(before) &&
    characters[i - 2] !== '一'
  ) {
    return 5;
  }
  const isName =
    NAMED_BY_NUMBER.test(after) ||
    after.startsWith('一') ||
    before === '一' ||
    (before === '月' && after.startsWith('日')) ||
    (/[第初零〇二三四五六七八九十]/.test(before) && !/^[百千]/.test(after)) ||
    (STAYS_FIRST_AFTER.test(before) && at > 0 && at === word.length - 1);
  if (!next || isName) {
    return 1;
  }
  return next.endsWith('4') || after.startsWith('个') ? 2 : 4;
}

function changeYiAndBu(characters, readings, places) {
  for (let i = characters.length - 1; i >= 0; i--) {
    if (characters[i] === '一') {
      readings[i] = `yi${toneOfYi(characters, readings, i, places[i])}`;
    } else if (characters[i] === '不' && readings[i] !== 'bu5') {
      const beforeFourth =
        readings[i + 1]?.endsWith('4') && characters[i + 1] !== '一';
      readings[i] = beforeFourth ? 'bu2' : 'bu4';
    }
  }
}

const OTHER_READINGS = { 一: ['yi2', 'yi4'], 不: ['bu2', 'bu5'], 儿: ['r5'] };

function alternatives(character) {
  const simplified = toSimplified(character);
  const known = [simplified, character].flatMap(
    form => polyphonic(form, { type: 'array' })[0] ?? [],
  );
  return [
    ...new Set([...known.map(numbered), ...(OTHER_READINGS[simplified] ?? [])]),
  ].filter(Boolean);
}

const segmenter = new Intl.Segmenter('zh', { granularity: 'word' });
// ICU's time grows faster than its text.
const STRETCH = /[^]{1,200}/gu;

/** `inAccent(readings, simplified)` turns the mainland's citation readings into those wanted. */
export function readMandarin(characters, inAccent) {
  const simplified = simplifyEach(characters);
  const words = characters
    .join('')
    .match(STRETCH)
    .flatMap(text => Array.from(segmenter.segment(text), one => one.segment));
  const readings = inAccent(
    citationReadings(characters, simplified),
    simplified,
  );
  const places = words.flatMap(word =>
    Array.from(word, (_, at) => ({ word, at })),
  );
  changeYiAndBu(simplified, readings, places);
  return { readings, lengths: readNames(words, readings, 'cmn') };
}

export const mandarin = {
  alternatives,
  read: characters =>
    readMandarin(characters, readings =>
      readings.map(reading => (reading === 'er5' ? 'r5' : reading)),
    ),
};
