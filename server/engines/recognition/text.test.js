import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { writeNumbers } from './numbers.js';
import { punctuate } from './punctuation.js';
import { withoutLoops } from '../whisper/repeats.js';
import { preferring } from './vocabulary.js';
import { textOf, wordsOfPieces } from '../words.js';

const said = (text, start = 0, end = start + 1) =>
  wordsOfPieces([{ text, start, end }]);
const spellings = words => words.map(word => word.w);

describe('words', () => {
  test('a Chinese character is a word, and a word carries its marks', () => {
    assert.deepEqual(spellings(said("Hi, it's 3.5% 「搭𨋢」去unbox。")), [
      'Hi,',
      " it's",
      ' 3.5%',
      ' 「搭',
      '𨋢」',
      '去',
      'unbox。',
    ]);
  });

  test('characters share the time of their piece, and a word spans its pieces', () => {
    const pieces = [
      { text: '𨋢口', start: 1, end: 2 },
      { text: 'un', start: 2, end: 3 },
      { text: 'box，', start: 3, end: 6 },
    ];
    assert.deepEqual(wordsOfPieces(pieces), [
      { w: '𨋢', start: 1, end: 1.5 },
      { w: '口', start: 1.5, end: 2 },
      { w: 'unbox，', start: 2, end: 6 },
    ]);
  });

  test('a broken or control character never reaches a word', () => {
    assert.equal(textOf(said('你\uFFFD好\0\uD863')), '你好');
  });

  test('no letter or digit of any text is lost on the way to a transcript', () => {
    const letters = text => text.match(/[\p{L}\p{N}]/gu) ?? [];
    const unit = fc.oneof(
      fc.constantFrom(...'我𨋢あーa1 ,."-「」%'),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        const words = preferring(['香港大學'])(punctuate(said(text), []));
        assert.deepEqual(letters(textOf(words)), letters(text));
      }),
    );
  });
});

describe('punctuation', () => {
  const spans = [
    { start: 0, end: 1 },
    { start: 2, end: 3 },
  ];

  test('a pause of a second ends a sentence', () => {
    const words = [...said('你食咗飯未'), ...said('我未食', 2)];
    assert.equal(textOf(punctuate(words, spans)), '你食咗飯未？我未食。');
  });

  test('a short pause is a comma, and speech that goes on gets no stop', () => {
    const words = [...said('落雨'), ...said('就唔去', 1.5, 3)];
    assert.equal(
      textOf(punctuate(words, [spans[0], { start: 1.5, end: Infinity }])),
      '落雨，就唔去',
    );
  });

  test('marks and spaces follow the script beside them', () => {
    const words = said(' Hello everyone, 今日同大家 unbox 部新機, 好唔好?');
    assert.equal(
      textOf(punctuate(words, [])),
      'Hello everyone, 今日同大家unbox部新機，好唔好？',
    );
  });
});

describe('numbers', () => {
  const written = text => textOf(writeNumbers(said(text)));

  for (const text of [
    '十幾個人，十分鐘，千祈唔好遲',
    '一齊去',
    '三四百蚊',
    '三百五十蚊',
    '二百五十幾個',
    '一百二十三幾',
    '萬一',
    '千萬唔好',
    '七七八八',
    '一二三四五',
    '三點二十五分',
    '百分之百',
    '五六七八年',
    '11定12',
  ]) {
    test(`${text} stays`, () => assert.equal(written(text), text));
  }

  for (const [heard, wanted] of [
    ['一九九八年', '1998年'],
    ['多達五百二十一位', '多達521位'],
    ['三萬兩千五百蚊。', '32,500蚊。'],
    ['一千零二十四', '1024'],
    ['升咗百分之三點五，', '升咗3.5%，'],
    ['打二八八八零零一二', '打28880012'],
    ['10幾個人1齊去，1000祈唔好遲', '十幾個人一齊去，千祈唔好遲'],
    ['幾100蚊', '幾百蚊'],
  ]) {
    test(`${heard} is written ${wanted}`, () =>
      assert.equal(written(heard), wanted));
  }

  test('a number lasts as long as its syllables', () => {
    assert.deepEqual(writeNumbers(said('一九九八年', 0, 5))[0], {
      w: '1998',
      start: 0,
      end: 4,
    });
  });
});

describe('vocabulary', () => {
  const preferred = (text, ...terms) => textOf(preferring(terms)(said(text)));

  for (const [heard, term, wanted] of [
    ['去如景灣，好嗎', '愉景灣', '去愉景灣，好嗎'],
    ['搵黎家欣。', '賴嘉欣', '搵賴嘉欣。'],
    ['海情湖泊路', '海澄湖畔路', '海澄湖畔路'],
    ['帶power bank去', 'Powerbank', '帶Powerbank去'],
    ['It is a Kubernetis job.', 'Kubernetes', 'It is a Kubernetes job.'],
  ]) {
    test(`${term} is written for what sounds like it`, () =>
      assert.equal(preferred(heard, term), wanted));
  }

  for (const [heard, term] of [
    ['大家明白', '嘉明'],
    ['唔可以', '吳可兒'],
    ['香港中學', '香港大學'],
    ['第十次會議', '第四次會議'],
    ['比如，景灣', '愉景灣'],
    ['我係', '喺'],
    ['tell us', 'US'],
    ['two transcripts', 'Transcript'],
    ['你好', '.*(!'],
  ]) {
    test(`${term} leaves ${heard} alone`, () =>
      assert.equal(preferred(heard, term), heard));
  }

  test('of two listed spellings, the one heard stays', () => {
    assert.equal(preferred('陳家明', '陳嘉明', '陳家明'), '陳家明');
  });
});

describe('loops', () => {
  test('a runaway is cut to two rounds and what follows is kept', () => {
    assert.equal(
      textOf(withoutLoops(said(`佢話${'唔該，'.repeat(40)}再見`))),
      '佢話唔該，唔該，再見',
    );
  });

  test('what people repeat is kept', () => {
    const text = '係係係係，慢慢行，一二三，一二三，一二三';
    assert.equal(textOf(withoutLoops(said(text))), text);
  });
});
