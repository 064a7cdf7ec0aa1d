import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timeWords } from '../../../core/captions/words.js';
import { scriptedWriter } from '../languageModel/testing/scriptedWriter.js';
import { createTranslationEngine } from './index.js';
import { assertOffered, offerOf } from './offers.js';
import { ownSentences } from './sentences.js';
import { translateText } from './text.js';

const said = (...parts) =>
  parts.flatMap(([text, start, end]) =>
    timeWords(text, { start, end }).map((word, at) =>
      at ? word : { ...word, w: ` ${word.w}` },
    ),
  );
const originals = ({ sentences }) => sentences.map(({ original }) => original);

test('a window finishes its last sentence, and the next begins after it', () => {
  const heard = ownSentences(
    said(
      ['Ask Dr. Wong.', 1, 3],
      ['It runs over the edge.', 8, 12],
      ['Not mine.', 12.4, 15],
    ),
  );
  assert.deepEqual(originals(heard), [
    'Ask Dr. Wong.',
    'It runs over the edge.',
  ]);
  assert.equal(heard.nextSkipSec, 2.2);
  assert.deepEqual(ownSentences([]), { sentences: [], nextSkipSec: 0 });
});

test('a sentence that outlasts the audio is cut at a clause, or else between words', () => {
  const atClause = ownSentences(
    said(['This one is long,', 9, 13], ['and it goes on and o.', 13, 16]),
  );
  assert.deepEqual(
    [originals(atClause), atClause.nextSkipSec],
    [['This one is long,'], 3],
  );
  const atWord = ownSentences(said(['a b c d e f g.', 9, 16]));
  assert.deepEqual(
    [originals(atWord), atWord.nextSkipSec],
    [['a b c d e f'], 5],
  );
});

test('Chinese comes in the script asked for, and a copy of the source is written again', async () => {
  const writer = scriptedWriter(' 頭髪が長い', ' 他说“头发很长”,对吗?');
  const text = await translateText(writer, {
    text: '髪が\n長い',
    from: 'ja',
    target: 'zh-Hant',
  });
  assert.equal(text.replace(',', '，'), '他說「頭髮很長」，對嗎？');
  assert.match(writer.asked[0].turns[1], /Japanese: 髪が 長い\nChinese:$/);
});

test('Cantonese reaches written Chinese with no model', async () => {
  assert.equal(
    await translateText(null, {
      text: '佢哋唔喺學校。',
      from: 'yue',
      target: 'zh-Hans',
    }),
    '他们不在学校。',
  );
});

test("a sentence's context is its own watch's window before", async () => {
  const writer = scriptedWriter(' 一。', ' 二。', ' 三。');
  const engine = createTranslationEngine(null, {
    choose: async () => ({ writer }),
  });
  for (const [watch, window, text] of [
    ['ann', 0, 'One.'],
    ['bob', 1, 'Two.'],
    ['ann', 1, 'Three.'],
  ]) {
    await engine.translate(
      { texts: [text], from: 'en', target: 'zh-Hant', watch, window },
      {},
    );
  }
  assert.deepEqual(
    writer.asked.map(({ turns }) => turns[1].includes('One.\nChinese: 一。')),
    [false, false, true],
  );
});

test('only the pairs that passed the trial are offered', () => {
  const offer = offerOf({
    intoChinese: 'en ja',
    intoEnglish: 'yue en',
    fromEnglish: 'en fr',
  });
  assert.deepEqual(
    offer.targets.map(({ id, from }) => `${id}: ${from}`),
    [
      'zh-Hant: yue,cmn,en,ja',
      'zh-Hans: yue,cmn,en,ja',
      'en: yue,en',
      'fr: yue,en',
    ],
  );
  assert.throws(() => assertOffered(offer, 'en', 'ja'), {
    code: 'pair_unsupported',
  });
  assert.throws(
    () => assertOffered(offerOf(), 'zh-Hant', 'en'),
    /needs the model/,
  );
});
