import { CHINESE_WORDING, writeOutChinese } from './chinese/index.js';
import { keyOf, placeOfFigure } from './choices.js';
import { ENGLISH_WORDING, writeOutEnglish } from './english/index.js';
import { findFigures, optionsOf, writeChosen } from './figures.js';
import { withoutTraditional } from './script.js';
import { readSyllables } from './syllables/index.js';
import { tokenise } from './tokens.js';

const CHINESE = {
  writeOut: writeOutChinese,
  wording: CHINESE_WORDING,
  gap: '',
};
const ENGLISH = {
  writeOut: writeOutEnglish,
  wording: ENGLISH_WORDING,
  gap: ' ',
};

// "It costs $5" is English in any voice; "5 km" alone is not.
const isEnglish = (sentence, language) =>
  language === 'en' ||
  (!/\p{Script=Han}/u.test(sentence) &&
    /\b[a-z]{3}/.test(sentence) &&
    sentence.match(/[A-Za-z]{2,}/g).length > 1);

/** Two wordings are the same if only spaces, pauses and script part them. */
export const bareWords = spoken =>
  withoutTraditional(spoken).replace(/[\s\p{P}]/gu, '');

/** What was said for each figure, by its number. */
export function wordsByFigure(tokens) {
  const words = [];
  for (const { figure, text } of tokens) {
    if (figure !== undefined) {
      words[figure] = (words[figure] ?? '') + text;
    }
  }
  return words.map(bareWords);
}

/** Reads one sentence of plain forms: `{plain, tokens, figures}`. */
export function readSentence(
  plain,
  { language, simplified, chooser, unsayable },
) {
  const inEnglish = isEnglish(plain, language);
  const { writeOut, wording, gap } = inEnglish ? ENGLISH : CHINESE;
  const style = { language, dayFirst: inEnglish || language === 'yue' };
  const inScript = text => (simplified ? withoutTraditional(text) : text);

  const found = findFigures(plain);
  const key = found.length > 0 && keyOf(plain);
  const figures = found.map((figure, number) => {
    const here = placeOfFigure(key, number);
    const options = () =>
      optionsOf(figure, plain, wording, style).map(({ as, spoken }) => ({
        as,
        spoken: inScript(spoken),
      }));
    const wordsFor = ({ as }) => options().find(one => one.as === as)?.spoken;
    const choices = chooser.forFigure(figure.text, here).filter(wordsFor);
    const chosen = choices.length ? wordsFor(choices.at(-1)) : undefined;
    return { ...figure, here, options, choices, chosen };
  });

  function tokensWith(chosen) {
    const trace = { origins: Array(plain.length) };
    figures.forEach(({ index, text }, number) =>
      trace.origins.fill(number, index, index + text.length),
    );
    const traced = { ...style, trace };
    const given = chosen ? writeChosen(plain, chosen, gap, traced) : plain;
    const said = inScript(writeOut(given, traced));
    const syllables = readSyllables(said, language, trace.origins);
    return tokenise(said, { syllables, origins: trace.origins }, unsayable);
  }

  let tokens = tokensWith(null);
  if (figures.some(({ chosen }) => chosen)) {
    const guessed = wordsByFigure(tokens);
    const changes = figures.map(({ chosen, choices }, number) => {
      const hasChanged = chosen && bareWords(chosen) !== guessed[number];
      if (chosen) {
        chooser.record(choices.at(-1), [choices], hasChanged);
      }
      return hasChanged ? chosen : undefined;
    });
    tokens = tokensWith(changes);
  }
  chooser.applyReadings(tokens, plain);
  return { plain, tokens, figures };
}
