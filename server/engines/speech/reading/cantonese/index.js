import { toHongKong } from '../../../script/index.js';
import { hasSimplified } from '../script.js';
import { readNames } from '../syllables/names.js';
import { lexicon, model } from './data.js';
import { applyGrammar } from './grammar.js';
import { listedForm } from './lexicon.js';
import { readWords } from './model.js';

// What we write out for a figure is never looked up: 二六 is also an opera's metre.
const IN_FIGURES = new Map(
  '零ling4 一jat1 二ji6 兩loeng5 三saam1 四sei3 五ng5 六luk6 七cat1 八baat3 九gau2 十sap6 百baak3 千cin1 萬maan6 億jik1 點dim2 半bun3 月jyut6 號hou6 年nin4 蚊man1'
    .split(' ')
    .map(entry => [entry[0], entry.slice(1)]),
);

function alternatives(character) {
  const forms = [character, toHongKong(character)].map(listedForm);
  const own = hasSimplified(character) ? forms.reverse() : forms.slice(0, 1);
  return [...new Set(own.flatMap(lexicon().readingsOf))];
}

/** A figure of several numerals is a word of its own, so none reaches into it. */
function wordsOf(characters, isNumeral) {
  if (!isNumeral.includes(true)) {
    return lexicon().findWords(characters.join(''));
  }
  const pieces = [''];
  characters.forEach((character, i) => {
    const inRun = isNumeral[i] && (isNumeral[i - 1] || isNumeral[i + 1]);
    // Odd pieces are figures.
    if (Boolean(inRun) === (pieces.length % 2 === 1)) {
      pieces.push('');
    }
    pieces[pieces.length - 1] += character;
  });
  return pieces.flatMap((piece, i) =>
    i % 2 ? piece.match(/.{1,12}/g) : lexicon().findWords(piece),
  );
}

export const cantonese = {
  alternatives,

  read(typed, inFigure) {
    // 发 is 發 or 髮, and 只 is 只 or 隻: the Traditional form settles the reading.
    const text = typed.join('');
    const characters = Array.from(
      hasSimplified(text) ? toHongKong(text) : text,
      listedForm,
    );
    const isWritten = characters.map(
      (c, i) => inFigure[i] && IN_FIGURES.has(c),
    );
    const words = wordsOf(
      characters,
      characters.map((c, i) => isWritten[i] && !'月號年蚊'.includes(c)),
    );
    const readings = readWords(words, lexicon(), model());
    applyGrammar(words, readings);
    characters.forEach((character, i) => {
      if (isWritten[i]) {
        readings[i] = IN_FIGURES.get(character);
      }
    });
    return { readings, lengths: readNames(words, readings, 'yue') };
  },
};
