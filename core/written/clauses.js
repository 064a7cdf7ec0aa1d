import { CANTONESE_ONLY, lexicon } from './lexicon/index.js';

const HAN = '\\p{Script=Han}';
const TITLE = '《[^《》]{1,40}》';
const CLAUSE = new RegExp(
  `(?:${TITLE}|[\\p{L}\\p{N}]|[ .:'%-](?=[A-Za-z\\d])|(?<=[A-Za-z\\d]) )+`,
  'gu',
);
const PIECE = new RegExp(`${TITLE}|${HAN}+|[^${HAN}《]+`, 'gu');
const FIGURE = /^ ?[\d０-９.:%零〇一二三四五六七八九十百千萬億兩廿卅]+ ?$/u;

const SURNAME =
  /^[陳李張黃林吳劉梁鄭楊蔡謝郭曾鄧馮蕭譚蘇葉廖盧趙潘杜羅胡朱莫鍾袁彭呂伍王孫徐余宋姚湯黎韋甘崔魏蔣邱龔]$/;
const HONORIFIC =
  /^(?:先生|小姐|女士|太太|議員|醫生|老師|教授|博士|校長|經理|主任|律師|局長|司長)$/;
const GIVEN_NAME =
  /^[^係話同個都就又好唔冇嘅咗喺啲嚟佢我你哋呢嗰咁噉會要想去有先生太，]{1,2}$/u;

// How many words from `at` make a person's name. 阿平 and 陳仲明 hold words that rules change.
function nameLength(words, at) {
  const isGiven = count =>
    at + count < words.length &&
    GIVEN_NAME.test(words.slice(at + 1, at + 1 + count).join(''));
  if (words[at] === '阿') {
    return isGiven(1) && words[at + 1].length === 1 ? 2 : 0;
  }
  if (!SURNAME.test(words[at])) {
    return 0;
  }
  if (
    /^(?:生|太|伯|姨|叔|姐)$/.test(words[at + 1]) ||
    HONORIFIC.test(words[at + 1])
  ) {
    return 2;
  }
  return isGiven(2) ? 3 : isGiven(1) ? 2 : 0;
}

function wordsOfRun(run) {
  const { findWords, kinds } = lexicon();
  const found = findWords(run);
  const words = [];
  for (let at = 0; at < found.length; at++) {
    const length = nameLength(found, at);
    const text = found.slice(at, at + (length || 1)).join('');
    if (length) {
      words.push({ text, kind: 'L', isFinal: true });
      at += length - 1;
    } else if (!FIGURE.test(text)) {
      words.push({
        text,
        kind:
          kinds.get(text) ||
          (text.length > 1 && !lexicon().written.has(text) ? 'U' : ''),
      });
    } else if (words.at(-1)?.kind === 'F') {
      words.at(-1).text += text;
    } else {
      words.push({ text, kind: 'F', isFinal: true });
    }
  }
  return words;
}

const wordsOf = clause =>
  clause
    .match(PIECE)
    .flatMap(text =>
      /^\p{Script=Han}/u.test(text)
        ? wordsOfRun(text)
        : { text, kind: FIGURE.test(text) ? 'F' : 'L', isFinal: true },
    );

const endingOf = (mark = '。') =>
  /[?？]/.test(mark) ? '?' : /[。！!」]/.test(mark) ? '.' : ',';

/** Replaces each clause with `change(words, ending)`. Names, titles and figures are final words. */
export const mapClauses = (text, change) =>
  text.replace(CLAUSE, (clause, at) =>
    change(wordsOf(clause), endingOf(text[at + clause.length])),
  );

const WRITTEN_ONLY =
  /[的是了們這那不沒他她它在麼之於便及與很吧嗎也說看吃給還些]/;
const MOSTLY_CANTONESE = /^(?:畀|晒|仲|嘈|唧|嗱|誒|揀)$/;
// Legal Chinese has 係 too, before such words as 指.
const SPOKEN_PHRASE =
  /(?<![關聯維干確實])係(?![數指由為屬依根因以])|[我你][食飲做講聽行玩等返]緊|[一二三四五六七八九十百千萬幾兩\d]蚊|[未點]呀|好[重煩嘈凍熱攰驚]呀|[試睇聽等]下[。！]|呀，呀|[你我]話[^題語]|[食飲揀返]啦/;

// A word that could be cut another way shows nothing: 而家長 may be 而 and 家長.
function isSpokenWord({ text }, at, words) {
  const { written, alsoWritten, standard } = lexicon();
  const edges = [
    (words[at - 1]?.text.slice(-1) ?? '') + text[0],
    text.slice(-1) + (words[at + 1]?.text[0] ?? ''),
  ];
  return (
    text.length > 1 &&
    written.has(text) &&
    !alsoWritten.has(text) &&
    !edges.some(pair => pair.length === 2 && standard.has(pair))
  );
}

export function isCantonese(text) {
  const soundsWritten = WRITTEN_ONLY.test(text);
  const showsIt = (word, at, words) =>
    !word.isFinal &&
    ((CANTONESE_ONLY.test(word.text) &&
      (word.text.length === 1 || lexicon().written.has(word.text))) ||
      (!soundsWritten &&
        (MOSTLY_CANTONESE.test(word.text) || isSpokenWord(word, at, words))));
  return (
    (SPOKEN_PHRASE.test(text) && !soundsWritten) ||
    (text.match(CLAUSE) ?? []).some(clause => wordsOf(clause).some(showsIt))
  );
}
