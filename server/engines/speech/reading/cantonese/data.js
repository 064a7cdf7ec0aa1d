import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { createLexicon } from './lexicon.js';

/** Reads a file that scripts/reading/train.js wrote, when it is first wanted. */
export function packed(url, parse) {
  let data;
  return () =>
    (data ??= parse(brotliDecompressSync(readFileSync(url)).toString()));
}

export const lexicon = packed(
  new URL('lexicon.tsv.br', import.meta.url),
  text => createLexicon(text.split('\n')),
);

export const model = packed(
  new URL('model.json.br', import.meta.url),
  JSON.parse,
);
