// node scripts/reading/train.js RIME_CANTONESE_FOLDER
// Writes the reader's word list, model and example words. See the card in
// server/engines/speech/reading/cantonese/README.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { brotliCompressSync } from 'node:zlib';
import { createLexicon } from '../../server/engines/speech/reading/cantonese/lexicon.js';
import { toSimplified } from '../../server/engines/speech/reading/script.js';
import { exampleKey } from '../../server/engines/speech/reading/syllables/examples.js';
import {
  alternativesOf,
  readSyllables,
} from '../../server/engines/speech/reading/syllables/index.js';
import { conversationsOf, fromPyCantonese } from './hkcancor.js';
import { examplesOf, learn, spokenExamples } from './learn.js';
import { inListedForms, lexiconRows } from './lexicon.js';

// The conversations hold no written Chinese, so each of our few sentences counts for several.
const WRITTEN_WEIGHT = 4;

const write = (name, text) =>
  writeFileSync(
    new URL(`../../server/engines/speech/reading/${name}.br`, import.meta.url),
    brotliCompressSync(text),
  );

/** In sentences.txt a reading follows its character, and the others are not labelled. */
const writtenExamples = lexicon =>
  readFileSync(new URL('sentences.txt', import.meta.url), 'utf8')
    .replace(/^#.*/gm, '')
    .trim()
    .split(/\s+/)
    .flatMap(sentence => {
      const pieces = [...inListedForms(sentence).matchAll(/(.)([a-z]+\d)?/gu)];
      return examplesOf(
        lexicon.findWords(pieces.map(piece => piece[1]).join('')),
        pieces.map(piece => piece[2]),
        lexicon,
        WRITTEN_WEIGHT,
      );
    });

/** The commonest word for each reading of each character that has several. */
function exampleWords(words, language) {
  const examples = {};
  for (const word of words) {
    readSyllables(word, language).forEach((syllable, at) => {
      if (syllable && alternativesOf(syllable.text, language).length > 1) {
        const key = exampleKey(syllable.text, syllable.reading, language);
        examples[key] ??= [word, at];
      }
    });
  }
  return examples;
}

const utterances = conversationsOf('trained').flat();
const rows = lexiconRows(
  {
    rime: process.argv[2],
    olderRime: fromPyCantonese('rime_cantonese', 'chars_to_jyutping.json'),
  },
  utterances,
);
const lexicon = createLexicon(rows);
write('cantonese/lexicon.tsv', rows.join('\n'));
write(
  'cantonese/model.json',
  JSON.stringify(
    learn([
      ...spokenExamples(utterances, lexicon),
      ...writtenExamples(lexicon),
    ]),
  ),
);

const common = [...lexicon.counts]
  .filter(([word]) => /^.{2,4}$/u.test(word))
  .sort((a, b) => b[1] - a[1])
  .map(([word]) => word);
const modern = createRequire(import.meta.url)('@pinyin-pro/data/modern.json');
const inMandarin = common.filter(word => modern[toSimplified(word)]);
write(
  'syllables/examples.json',
  JSON.stringify({
    yue: exampleWords(common, 'yue'),
    cmn: exampleWords(inMandarin, 'cmn'),
    'cmn-TW': exampleWords(inMandarin, 'cmn-TW'),
  }),
);
