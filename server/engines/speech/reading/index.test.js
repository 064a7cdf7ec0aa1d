import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { cleanSpeechText } from '../../../../core/speechText.js';
import { VOICE_LANGUAGES } from '../../../../core/voices.js';
import { describeReading, readText } from './index.js';

const sentencesOf = (text, language = 'yue') =>
  readText(text, { language }).sentences;
const typedOf = (text, language) =>
  sentencesOf(text, language).map(({ start, end }) =>
    cleanSpeechText(text).slice(start, end),
  );
const readingsOf = (text, choices, language = 'yue') =>
  describeReading(text, { language, choices })
    .tokens.map(({ reading }) => reading)
    .join(' ');

test('offsets index the typed text, through Markdown, emoji and 𨋢', () => {
  assert.deepEqual(typedOf('  ## 搭𨋢\r\n- **好**😂。佢話「得！」跟住走 '), [
    '## 搭𨋢',
    '- **好**😂。',
    '佢話「得！」',
    '跟住走',
  ]);
});

test('a full stop in a title, figure, list number or address ends no sentence', () => {
  assert.deepEqual(
    typedOf(
      '1. Dr. Chan paid $3.50 at a.com/x?y. It was 5 p.m. Then no. 5 left.',
      'en',
    ),
    [
      '1. Dr. Chan paid $3.50 at a.com/x?y.',
      'It was 5 p.m.',
      'Then no. 5 left.',
    ],
  );
});

test('questions, exclamations and paragraphs are marked', () => {
  assert.deepEqual(
    sentencesOf('去邊？好嘢！係。\n你好嗎').map(s => [
      s.ending,
      s.paragraphEnd,
    ]),
    [
      ['question', false],
      ['exclamation', false],
      ['statement', true],
      ['question', true],
    ],
  );
});

test('a 600-character paragraph with only commas is cut at them and ends with its last words', () => {
  const text = `${'今日天氣好好呀，'.repeat(74)}大家好，多謝收聽`;
  const sentences = sentencesOf(text);
  assert.equal(text.length, 600);
  assert.ok(sentences.every(({ tokens }) => tokens.length <= 40));
  assert.ok(sentences.slice(0, -1).every(s => s.ending === 'continuing'));
  assert.equal(sentences.map(s => s.spoken).join('，'), text);
});

test('English words are kept whole, and initials are spelt', () => {
  const english = sentencesOf(
    '搭MTR去IKEA，check吓schedule，ok？',
  )[0].tokens.filter(({ kind }) => kind === 'english');
  assert.deepEqual(
    english.map(({ text, spell }) => (spell ? [...text].join('-') : text)),
    ['M-T-R', 'IKEA', 'check', 'schedule', 'o-k'],
  );
});

test('words are marked, Cantonese ones too', () => {
  const [{ tokens }] = sentencesOf('我哋聽日去銀行');
  assert.deepEqual(
    tokens.filter(({ wordStart }) => wordStart).map(({ word }) => word),
    ['我哋', '聽日', '去', '銀行'],
  );
});

test('what a voice cannot say is named', () => {
  const unsayable = (text, language) => readText(text, { language }).unsayable;
  assert.deepEqual(unsayable('多謝 안녕 の ∫', 'yue'), ['안', '녕', 'の', '∫']);
  assert.deepEqual(unsayable('Meet at 旺角', 'en'), ['旺', '角']);
  assert.deepEqual(unsayable('搭𨋢', 'cmn'), ['𨋢']);
});

test('a choice holds for its word only', () => {
  const inBank = [{ word: '銀行', at: 1, reading: 'hong2' }];
  assert.equal(
    readingsOf('行去銀行家', inBank),
    'haang4 heoi3 ngan4 hong2 gaa1',
  );
  const alone = [{ word: '行', at: 0, reading: 'hong2' }];
  assert.equal(readingsOf('行，銀行', alone), 'hong2 ngan4 hong4');
  assert.equal(
    readingsOf('垃圾', [{ word: '垃圾', at: 0, reading: 'la1' }], 'cmn-TW'),
    'la1 se4',
  );
});

test('a choice that is no reading of its character is ignored', () => {
  const wrong = [
    { word: '銀行', at: 1, reading: 'ma1' },
    { word: '銀行', at: 5, reading: 'hong2' },
    { word: '', at: 0, reading: 'hong2' },
  ];
  assert.equal(readingsOf('銀行', wrong), 'ngan4 hong4');
  assert.equal(readingsOf('Hi', wrong, 'en'), '');
});

const chosenIn = (text, choices, language = 'yue') => {
  const { spoken, tokens, applied } = describeReading(text, {
    language,
    choices,
  });
  const said = character =>
    tokens.filter(one => one.text === character).map(one => one.reading);
  return { spoken, tokens, applied, said };
};

test('a name is one word, so correcting 單 in it leaves 埋單 and 張單', () => {
  const text = '單志明埋單，張單好貴';
  const { word, at, options } = chosenIn(text).tokens[0];
  assert.equal(word, '單志明');
  assert.match(options.find(one => one.reading === 'daan1').example.word, /單/);
  assert.deepEqual(chosenIn(text, [{ word, at, reading: 'sin4' }]).said('單'), [
    'sin4',
    'daan1',
    'daan1',
  ]);
});

test('"only here" holds for one place, and survives edits to other sentences', () => {
  const { word, at, here } = chosenIn('好重，好重。').tokens[3];
  const choices = [{ word, at, here, reading: 'zung6' }];
  assert.deepEqual(chosenIn('好重。好重，好重。', choices).said('重'), [
    'cung5',
    'cung5',
    'zung6',
  ]);
});

test('a figure can be a date, fraction, quantity or digits', () => {
  const as = (figure, kind, text = figure, language) =>
    chosenIn(text, [{ figure, as: kind }], language).spoken;
  assert.equal(as('8/10', 'date'), '十月八號。');
  assert.equal(as('8/10', 'fraction', '8/10 停水'), '十分之八停水。');
  assert.equal(as('101', 'quantity', '搭101'), '搭一百零一。');
  assert.equal(as('2000-3000', 'digits'), '二零零零、三零零零。');
  assert.equal(as('101', 'digits', '101人，$101'), '一零一人，一百零一蚊。');
  assert.equal(as('3/4', 'date', 'Add 3/4', 'en'), 'Add the third of April.');

  const { figure } = chosenIn('有101人，101人').tokens.at(-2);
  assert.deepEqual([figure.text, figure.as], ['101', 'quantity']);
  const choices = [{ figure: '101', as: 'digits', here: figure.here }];
  assert.equal(
    chosenIn('有101人，101人', choices).spoken,
    '有一百零一人，一零一人。',
  );
});

test('only the choices that change a text are applied', () => {
  const changing = { word: '銀行', at: 1, reading: 'hong2' };
  const { here } = chosenIn('銀行30間銀行').tokens[1];
  const holdingBack = { ...changing, reading: 'hong4', here };
  const choices = [
    { word: '音樂', at: 1, reading: 'lok6' },
    { word: '銀行', at: 0, reading: 'ngan4' },
    { figure: '30', as: 'quantity' },
    holdingBack,
    changing,
  ];
  assert.deepEqual(chosenIn('銀行30間銀行', choices).applied, [
    holdingBack,
    changing,
  ]);
  assert.deepEqual(chosenIn('你好', choices).applied, []);
});

test('every reading on offer can be chosen', () => {
  const text = '我哋平平哋講下，一點兒也不好，慢慢地睡着了，和東西嘅垃圾吓';
  for (const language of ['yue', 'cmn', 'cmn-TW']) {
    describeReading(text, { language }).tokens.forEach((token, index) => {
      for (const reading of token.alternatives) {
        const choices = [{ word: token.word, at: token.at, reading }];
        const { tokens } = describeReading(text, { language, choices });
        assert.equal(tokens[index].reading, reading);
      }
    });
  }
});

const FRAGMENTS =
  `0 1 2 05 12 25 100 2026 23456789 99999999999999999999 . , : / - ~ + % $ ¥ HK$ ° °C km m
  am st F 年 月 日 點 折 個 萬 蚊 第 好 𨋢 Jan Dr a I * # _ [ ] ( ) 😂 。 ， ？ x = ^ ½ ' < >`
    .split(/\s+/)
    .concat(' ', '\n');

test('in any mix of figures and signs, no figure or character is lost', () => {
  const texts = fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 10 })
    .map(fragments => fragments.join(''));
  fc.assert(
    fc.property(
      texts,
      fc.constantFrom('yue', 'cmn', 'en'),
      (text, language) => {
        const { spoken, unsayable } = describeReading(text, { language });
        assert.doesNotMatch(unsayable.join(''), /[ -~¥°]/);
        assert.doesNotMatch(spoken, /undefined|null|NaN|\d/);
        assert.equal(text.includes('好'), (spoken + unsayable).includes('好'));
      },
    ),
    { numRuns: 3000, seed: 1 },
  );
});

test('any string gives well-formed sentences', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...VOICE_LANGUAGES),
      (text, language) => {
        let reached = 0;
        for (const { start, end, tokens } of sentencesOf(text, language)) {
          assert.ok(start >= reached && end > start);
          reached = end;
          for (const { kind, reading } of tokens) {
            assert.ok(kind !== 'syllable' || /^[a-z]+[1-6]$/.test(reading));
          }
        }
      },
    ),
    { numRuns: 1000, seed: 1 },
  );
});
