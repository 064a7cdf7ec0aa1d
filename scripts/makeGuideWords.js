// Writes the word list of Whisper's guide. Its README says where the source comes from.
//   node scripts/makeGuideWords.js RIME_FOLDER
import { writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';
import { Converter } from 'opencc-js';
import { typedForms } from '../server/engines/script/index.js';
import { rimeRows } from './rime.js';

const LEAST_COUNT = 80;
const DICTIONARY_COUNT = 400;

const inHongKong = Converter({ from: 't', to: 'hk' });

// The adapter writes 噉 as 咁.
const rowsOf = name =>
  rimeRows(process.argv[2], name).map(([word, count]) => [
    typedForms(inHongKong(word)).join('').replaceAll('噉', '咁'),
    Number(count),
  ]);

const counts = new Map();
for (const [word, count] of rowsOf('essay-cantonese.txt')) {
  if (count >= ([...word].length > 1 ? LEAST_COUNT : 1)) {
    counts.set(word, (counts.get(word) ?? 0) + count);
  }
}
for (const [word] of rowsOf('jyut6ping3.words.dict.yaml')) {
  counts.set(word, Math.max(counts.get(word) ?? 0, DICTIONARY_COUNT));
}

const lines = [...counts.keys()]
  .sort()
  .map(word => `${word}\t${Math.round(Math.log2(counts.get(word)))}\n`);
writeFileSync(
  new URL('../server/engines/whisper/guide/words.tsv.br', import.meta.url),
  brotliCompressSync(lines.join('')),
);
