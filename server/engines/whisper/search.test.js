import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGuides } from './guide/index.js';
import { framesOf } from './guide/testing/frames.js';
import { createWordList } from './guide/wordList.js';
import { timePieces } from './alignment.js';
import { heardSpans, withoutGuesses } from './heardSpans.js';
import { detectLanguage, turnsOf } from './languages.js';
import { search, searchShort } from './search.js';
import { SYLLABLE_FRAME_SEC } from './syllableGraph.js';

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
async function run(next, options, searching = search) {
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
  };
  return searching(tree, { ...defaults, ...options });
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

test('a short Cantonese phrase is not spelt in Latin letters, but an English one is', async () => {
  const latinFirst = ({ length, 0: first }) =>
    length < 3
      ? { [ENGLISH + length]: 0, [length]: first === 0 ? 0 : -12 }
      : { [END]: 0 };
  const heard = async (said, searching) =>
    textOf(
      await run(latinFirst, { guide: guideFor(framesOf(said)) }, searching),
    );
  assert.equal(await heard('gaap3 jyut3 bing2'), ' a b c');
  assert.equal(await heard('gaap3 jyut3 bing2', searchShort), '甲乙丙');
  assert.equal(await heard('foreign foreign foreign', searchShort), ' a b c');
});

const LANGUAGES = ['zh', 'en', 'vi', 'ko'];
const config = {
  lang_to_id: Object.fromEntries(LANGUAGES.map((id, i) => [`<|${id}|>`, i])),
};
const detect = (likeliest, said, seconds, heardLanguages) =>
  detectLanguage(
    config,
    {
      scores: LANGUAGES.map(code => (code === likeliest ? 0 : -9)),
      frames: framesOf(said),
      spans: [{ start: 0, end: seconds }],
    },
    { language: 'auto', heardLanguages },
  );

test('a Cantonese turn makes an English window Chinese, but no other', () => {
  const turn = 'foreign gei2 dim2 hoi1 wui2';
  assert.equal(detect('en', 'si1 dou1 foreign hou2 laa1', 9).code, 'en');
  assert.equal(detect('en', turn, 9).code, 'zh');
  assert.equal(detect('vi', turn, 9).code, 'vi');
});

test("one short window changes neither the job's language nor its script", () => {
  assert.equal(detect('vi', 'ngo5 dei6', 1).code, 'zh');
  assert.equal(detect('vi', 'ngo5 dei6', 2, { yue: 90 }).code, 'zh');
  assert.equal(detect('vi', 'ngo5 dei6', 9, { yue: 90 }).code, 'vi');
  assert.equal(detect('zh', 'foreign', 0.5, { ko: 90 }).code, 'ko');
  assert.match('네', detect('ko', 'nei5', 0.4).forbidden);
});

test('a loop ends, even of punctuation', async () => {
  assert.equal(textOf(await run(() => ({ [STOP]: 0 }))), '。。');
});

test('a step is as sure as it leads its rivals', async () => {
  const script = [{ 0: 0 }, { 1: -0.7, 2: -0.7 }, { [END]: 0 }];
  const steps = await run(written => script[written.length]);
  assert.deepEqual(
    steps.map(step => step.sureness.toFixed(2)),
    ['1.00', '0.45'],
  );
});

test('the syllable head finds speech in a loud pause, but not in a stray mark or a tone', () => {
  const frames = framesOf('ngo5 dei6 heoi3 sik6 faan6');
  const end = frames.length * SYLLABLE_FRAME_SEC;
  assert.equal(heardSpans([{ start: 0, end, unsure: true }], frames).length, 1);
  assert.deepEqual(
    heardSpans([{ start: 0, end, unsure: true }], framesOf('aa3')),
    [],
  );
  assert.deepEqual(heardSpans([{ start: 5, end: 6 }], frames), []);
});

test('where only the head heard speech, guesses are dropped and clear words kept', () => {
  const found = [0, 3, 6].map(start => ({
    start,
    end: start + 2,
    unsure: start > 0,
  }));
  const pieces = [
    ['呀', 0, 0.9],
    [' do', 3, 0.1],
    [' do', 4, 0.1],
    ['讀書', 6, 0.1],
    ['喇', 7, 0.9],
  ].map(([text, start, risk]) => ({ text, start, end: start + 1, risk }));
  assert.equal(textOf(withoutGuesses(pieces, found)), '呀讀書喇');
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
  const pieces = timePieces(steps, apart).map(({ risk, ...piece }) => piece);
  assert.deepEqual(pieces, [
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
