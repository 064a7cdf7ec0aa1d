import { packed } from '../cantonese/data.js';
import { listedForm } from '../cantonese/lexicon.js';
import { remembered } from '../remembered.js';
import { hasSimplified, toSimplified } from '../script.js';
import { toHongKong } from '../../../script/index.js';

const examples = packed(
  new URL('examples.json.br', import.meta.url),
  JSON.parse,
);

const simplified = remembered(toSimplified);
const traditional = remembered(character =>
  listedForm(hasSimplified(character) ? toHongKong(character) : character),
);

/** What an example is filed under. */
export const exampleKey = (character, reading, language) =>
  (language === 'yue' ? traditional : simplified)(character) + reading;

/** A common word in which a character has this reading: `{word, at}`, or null. */
export function exampleOf(
  character,
  reading,
  language,
  inSimplified = language === 'cmn',
) {
  const [word, at] =
    examples()[language]?.[exampleKey(character, reading, language)] ?? [];
  return word ? { word: inSimplified ? simplified(word) : word, at } : null;
}
