// Writes core/words/list.js. Its README says where the three sources come from.
//   node scripts/makeWordList.js RIME_FOLDER HKCANCOR_FOLDER JIEBA_DICTIONARY
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Converter } from 'opencc-js';
import { rimeRows, typed } from './rime.js';

const [rime, corpus, jieba] = process.argv.slice(2);
const MOST_WORDS = 45_000;
const SPOKEN_COUNT = 2000;
const HAN_WORD = /^\p{Script=Han}{1,4}$/u;
const KINDS = { v: 'V', vn: 'V', a: 'A', ad: 'A', an: 'A', n: 'N', ns: 'N' };

const add = (counts, key, count) =>
  counts.set(key, (counts.get(key) ?? 0) + count);
const rowsOf = name => rimeRows(rime, name);

// The counted text has runs that are no words (咗個), so dictionaries vet it.
const listed = new Set(
  ['chars', 'words', 'phrase'].flatMap(name =>
    rowsOf(`jyut6ping3.${name}.dict.yaml`).map(([word]) => word),
  ),
);
const counts = new Map();
for (const [word, count] of rowsOf('essay-cantonese.txt')) {
  if (listed.has(word)) {
    add(counts, word, Number(count));
  }
}

const tagCounts = new Map();
for (const file of globSync(path.join(corpus, '*.cha')).sort()) {
  const talk = readFileSync(file, 'utf8').replaceAll('\n\t', ' ');
  for (const [, said, tags] of talk.matchAll(/\*\w+:\t(.*)\n%mor:\t(.*)/g)) {
    const tagged = tags.split(' ');
    typed(said)
      .split(' ')
      .forEach((word, at) => {
        if (HAN_WORD.test(word) && tagged[at]) {
          tagCounts.set(word, tagCounts.get(word) ?? new Map());
          add(tagCounts.get(word), tagged[at].split('|')[0], 1);
        }
      });
  }
}
const simplify = Converter({ from: 'hk', to: 'cn' });
const writtenTags = new Map(
  readFileSync(jieba, 'utf8')
    .split('\n')
    .map(line => line.split(' '))
    .map(([word, , tag]) => [word, tag]),
);
const byCount = map => [...map].sort((a, b) => b[1] - a[1]);
const kindOf = word =>
  KINDS[
    byCount(tagCounts.get(word) ?? [])[0]?.[0] ??
      writtenTags.get(simplify(word))
  ] ?? '';
for (const word of tagCounts.keys()) {
  if (!tagCounts.get(word).has('nr') && !(counts.get(word) > SPOKEN_COUNT)) {
    counts.set(word, SPOKEN_COUNT);
  }
}

const dictionary = createRequire(import.meta.url)(
  '@pinyin-pro/data/modern.json',
);
const isStandard = word => Object.hasOwn(dictionary, simplify(word));

const groups = Map.groupBy(
  byCount(counts).slice(0, MOST_WORDS),
  ([word, count]) =>
    `${Math.round(Math.log2(count))}, '${kindOf(word)}', ${isStandard(word)}`,
);
const rows = [...groups].map(
  ([key, words]) => `  [${key}, '${words.map(([word]) => word).join(' ')}'],\n`,
);
writeFileSync(
  new URL('../core/words/list.js', import.meta.url),
  `// Written by scripts/makeWordList.js. A row is [log2 of the count, kind, is standard, words].
// prettier-ignore
export const LIST = [\n${rows.join('')}];\n`,
);
