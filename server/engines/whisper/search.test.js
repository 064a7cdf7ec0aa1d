import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGuides } from './guide/index.js';
import { framesOf } from './guide/testing/frames.js';
import { createWordList } from './guide/wordList.js';
import { timePieces } from './alignment.js';
import { detectLanguage, turnsOf } from './languages.js';
import { search } from './search.js';

const LIFT = Buffer.from('𨋢');
const SPELLINGS = [
  ...'甲乙丙丁戊己庚辛。',
  LIFT.subarray(0, 2),
  LIFT.subarray(2),
  '\uFFFD',
  ...[...'abcdefgh'].map(letter => ` ${letter}`),
];
const [STOP, HEAD, TAIL, BROKEN, ENGLISH, END] = [8, 9, 10, 11, 12, 20];
const tokens = {
  end: END,
  isAllowed: () => true,
  continuing: character => SPELLINGS.indexOf(character),
  bytesOf: id => Buffer.from(SPELLINGS[id]),
};

/** `next(written)` gives the scores of the tokens that may follow, and the time looked at. */
async function run(next, options) {
  const tree = {
    grow: async (nodes, wanted) =>
      wanted.map(node => {
        const written = [];
        for (let at = node; at.parent; at = at.parent) {
          written.unshift(at.token);
        }
        const { lookAt = 0.4 * written.length, ...scores } = next(written);
        node.attention = [
          Float32Array.from({ length: 200 }, (_, frame) =>
            Math.exp(-Math.abs(frame - lookAt * 50)),
          ),
        ];
        return SPELLINGS.concat('').map((_, id) => scores[id] ?? -30);
      }),
  };
  const defaults = {
    opening: [99],
    tokens,
    spans: [{ start: 0, end: 1 }],
    mostTokens: 100,
    inOrder: true,
  };
  return search(tree, { ...defaults, ...options });
}

const textOf = steps => steps.map(step => step.text).join('');
const spans = [{ start: 0, end: 3.2 }];
const guideFor = createGuides(
  createWordList([...'丁丙乙甲'].map(word => [word, 1e4])),
);

test('bytes always make whole characters', async () => {
  const script = [
    { [TAIL]: 0, [BROKEN]: 0, [HEAD]: -1 },
    { [END]: 0, 0: 0, [TAIL]: -1 },
    { [END]: 0 },
  ];
  assert.equal(textOf(await run(written => script[written.length])), '𨋢');
});

test('a second choice wins when what follows it is likelier', async () => {
  const next = ([first, second]) => {
    if (first === undefined) {
      return { 0: -0.5, 1: -1 };
    }
    return second === undefined ? { 2: first ? 0 : -3 } : { [END]: 0 };
  };
  assert.equal(textOf(await run(next)), '乙丙');
});

test('a text that starts over is ended where it went back', async () => {
  const next = ({ length }) => ({
    [length % 8]: 0,
    lookAt: 0.4 * (length % 8),
  });
  assert.equal(textOf(await run(next, { spans })), '甲乙丙丁戊己庚辛');
});

test('a text does not stop at its first sentence while speech remains', async () => {
  const next = ({ length }) =>
    length < 8
      ? { [length]: -0.9, [END]: length === 2 ? 0 : -30 }
      : { [END]: 0 };
  assert.equal(textOf(await run(next, { spans })), '甲乙丙丁戊己庚辛');
});

test('a guide mends a character that was not said, and an early end', async () => {
  const guide = guideFor(framesOf('gaap3 bing2 ding1'));
  const script = [{ 0: 0 }, { 1: 0, 2: -5 }, { [END]: 0, 3: -3 }];
  const next = ({ length }) => script[length] ?? { [END]: 0 };
  assert.equal(textOf(await run(next)), '甲乙');
  assert.equal(textOf(await run(next, { guide })), '甲丙丁');
});

test('under a guide, English neither starts over nor runs on past a stray syllable', async () => {
  const guide = guideFor(framesOf('foreign foreign aa3 aa3'));
  const again = ({ length }) => ({
    [ENGLISH + (length % 8)]: 0,
    lookAt: 0.4 * (length % 8),
  });
  assert.equal(textOf(await run(again, { spans, guide })), ' a b c d e f g h');
  const onward = ({ length }) =>
    length < 2
      ? { [ENGLISH + length]: 0 }
      : { [END]: 0, [ENGLISH + length]: -1 };
  assert.equal(textOf(await run(onward, { guide })), ' a b');
});

test('a Cantonese turn makes an English window Chinese, but no other', () => {
  const config = { lang_to_id: { '<|zh|>': 0, '<|en|>': 1, '<|vi|>': 2 } };
  const detect = (scores, said) =>
    detectLanguage(config, scores, 'auto', framesOf(said));
  const turn = 'foreign gei2 dim2 hoi1 wui2';
  assert.equal(detect([-9, 0, -9], 'si1 dou1 foreign hou2 laa1'), 'en');
  assert.equal(detect([-9, 0, -9], turn), 'zh');
  assert.equal(detect([-9, -9, 0], turn), 'vi');
});

test('a loop ends, even of punctuation or in a translation', async () => {
  assert.equal(textOf(await run(() => ({ [STOP]: 0 }))), '。。');
  assert.equal(
    textOf(
      await run(({ length }) => ({ [length % 6]: 0 }), { inOrder: false }),
    ),
    '甲乙丙丁戊己',
  );
});

test('a piece starts where the heads looked, and ends with its speech', async () => {
  const script = [
    { 0: 0, lookAt: 0.3 },
    { [STOP]: 0, lookAt: 3 },
    { 1: 0, lookAt: 2.1 },
    { [END]: 0 },
  ];
  const apart = [
    { start: 0.2, end: 0.5 },
    { start: 2, end: 2.4 },
  ];
  const steps = await run(written => script[written.length], { spans: apart });
  assert.deepEqual(timePieces(steps, apart), [
    { text: '甲', start: 0.2, end: 0.5 },
    { text: '。', start: 0.5, end: 0.5 },
    { text: '乙', start: 2, end: 2.4 },
  ]);
});

test('each sentence has the language of its wording', () => {
  const texts = [
    '佢哋嚟咗。',
    ' It is 3',
    '.',
    '5',
    '.',
    ' 他們是學生。',
    '私は',
    '学生です。',
  ];
  const turns = turnsOf(
    texts.map(text => ({ text })),
    'zh',
  );
  assert.deepEqual(
    turns.map(turn => turn.language),
    ['yue', 'en', 'cmn', 'ja'],
  );
});
