import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MAX_LINE_SEC, captionLines, reflowLine } from './lines.js';
import { oneRow, textOf, tidyText, timeWords, widthOf } from './words.js';

// Every run tries the same cases.
fc.configureGlobal({ seed: 1, numRuns: 500 });

const said = (text, end, start = 0) => timeWords(text, { start, end });
const texts = lines => lines.map(line => line.text);
const rowsOf = lines => texts(lines).flatMap(text => text.split('\n'));

test('a sentence of 8 s breaks at its comma, and names stay whole', () => {
  const words = said('我哋聽日朝早喺尖沙咀碼頭等，記得帶power bank。', 8);
  assert.deepEqual(texts(captionLines(words)), [
    '我哋聽日朝早喺尖沙咀碼頭等，',
    '記得帶power bank。',
  ]);
  assert.deepEqual(texts(captionLines(words, 12)), [
    '我哋聽日朝早喺\n尖沙咀碼頭等，',
    '記得帶power bank。',
  ]);
});

test('without punctuation, breaks still fall between words', () => {
  const cases = {
    中山紀念公園游泳池人山人海: ['紀念', '公園', '游泳池', '人山人海'],
    外交部駐香港特別行政區特派員公署副特派員: ['香港', '行政區', '公署'],
    我哋琴日喺銅鑼灣食完飯之後搭地鐵返將軍澳: ['銅鑼灣', '地鐵', '將軍澳'],
    '老闆話個deadline係下星期三所以要send份progress report畀佢': [
      '星期三',
      'progress report',
      '老闆',
    ],
    今天下午我們在國際會議中心討論了明年的發展計劃: [
      '我們',
      '會議',
      '中心',
      '討論',
      '發展',
      '計劃',
    ],
    阿May話今晚8點去旺角唱卡拉OK仲要買件T恤: [
      '阿May',
      '8點',
      '卡拉OK',
      'T恤',
      '旺角',
    ],
  };
  for (const [text, terms] of Object.entries(cases)) {
    for (const width of [12, 16]) {
      const rows = rowsOf(captionLines(said(text, 9), width));
      for (const term of terms) {
        assert.ok(
          rows.some(row => row.includes(term)),
          `${term} in ${rows}`,
        );
      }
    }
  }
});

test('a pause is a place to break, and a long one or a new speaker ends the line', () => {
  const first = said('城市大學電子工程學系', 2);
  const then = (start, extra) =>
    texts(
      captionLines([
        ...first,
        ...said('公開講座報名詳情', start + 2, start).map(word => ({
          ...word,
          ...extra,
        })),
      ]),
    );
  const parts = ['城市大學電子工程學系', '公開講座報名詳情'];
  assert.deepEqual(then(2.4), [parts.join('\n')]);
  assert.deepEqual(then(3.5), parts);
  assert.deepEqual(then(2, { speakerId: 'other' }), parts);
});

test('English breaks at spaces, and prefers a comma', () => {
  const text = 'When we got to the pier, the last ferry had already left.';
  assert.deepEqual(rowsOf(captionLines(said(text, 4), 18)), [
    'When we got to the pier,',
    'the last ferry had already left.',
  ]);
});

test('a title stays with its name', () => {
  for (const [text, term] of [
    ['Tomorrow afternoon we will visit Dr. Wong at her clinic', 'Dr. Wong'],
    ['你聽日得閒記得搵Mr. Chan傾下份合約', 'Mr. Chan'],
    ['They have just raised the No. 8 signal in the harbour', 'No. 8'],
  ]) {
    for (const width of [10, 12, 16, 20]) {
      const rows = rowsOf(captionLines(said(text, 5), width));
      assert.ok(
        rows.some(row => row.includes(term)),
        `${term} in ${rows}`,
      );
    }
  }
});

test('any speech gives ordered lines within the limits, with all of its text', () => {
  const piece = fc.constantFrom(
    ...'我哋喺嘅𨋢食飯時間',
    ...['好，', '啦。', '「唔', '該」', ' power', ' bank.', ' 3.5%'],
  );
  const seconds = max => fc.integer({ min: 0, max }).map(ms => ms / 1000);
  const spoken = fc.array(fc.tuple(piece, seconds(900), seconds(500)), {
    maxLength: 150,
    size: 'max',
  });
  fc.assert(
    fc.property(spoken, pieces => {
      let time = 0;
      const words = pieces.map(([w, length, pause]) => ({
        w,
        start: (time += pause),
        end: (time += length),
      }));
      const lines = captionLines(words, 12);
      const bare = text => text.replace(/\s/g, '');
      assert.equal(bare(texts(lines).join('')), bare(textOf(words)));
      lines.forEach(({ start, end, text }, i) => {
        assert.ok(end > start && end - start <= MAX_LINE_SEC + 1e-9);
        assert.ok(start >= (lines[i - 1]?.end ?? 0));
        assert.ok(text.split('\n').length <= 2);
      });
      for (const row of rowsOf(lines)) {
        assert.ok(widthOf(row) <= 12, row);
        assert.doesNotMatch(row, /^[\s，。」]|「$/);
      }
    }),
  );
});

test('one endless word keeps its text and loses its excess time', () => {
  const w = 'https://example.com/a/very/long/address/with/no/place/to/break';
  const [line, ...others] = captionLines([{ w, start: 1, end: 20 }]);
  assert.deepEqual([line.text, line.start, line.end, others], [w, 1, 8, []]);
});

test('three hours without a pause or a sure break stay within the limits', () => {
  const lines = captionLines(said('天地玄黃'.repeat(12000), 10800));
  assert.equal(rowsOf(lines).join('').length, 48000);
  assert.ok(lines.every(line => line.end - line.start <= MAX_LINE_SEC + 1e-9));
});

test('typed row breaks are kept, and a third row starts another line', () => {
  const typed = text =>
    reflowLine({ start: 1, end: 4, words: said(text, 4, 1) });
  assert.deepEqual(texts(typed('你好。\r\n\r\n再見')), ['你好。\n再見']);
  assert.deepEqual(texts(typed('你好。再見。')), ['你好。再見。']);
  const lines = typed('一\n二\n三');
  assert.deepEqual(rowsOf(lines), ['一', '二', '三']);
  assert.deepEqual([lines.length, lines[0].start, lines[1].end], [2, 1, 4]);
  assert.equal(oneRow('你好\n再見 good\nbye'), '你好再見 good bye');
});

test('editing text keeps the times of the words around the change', () => {
  const span = { start: 0, end: 9 };
  const before = [
    { w: '我', start: 1, end: 2 },
    { w: '去', start: 3, end: 5 },
    { w: '街。', start: 7, end: 8 },
  ];
  const starts = text => timeWords(text, span, before).map(word => word.start);
  assert.deepEqual(starts('我想出街。'), [1, 3, 4, 7]);
  assert.deepEqual(starts('我哋去街。'), [1, 1.5, 3, 7]);
  assert.deepEqual(starts('噉我去街。'), [1, 1.5, 3, 7]);
  assert.deepEqual(starts('我街。'), [1, 7]);
  assert.deepEqual(starts(' '), []);
});

test('words join back into exactly the tidied text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (rare, ascii) => {
      const text = `${rare}「${ascii}」好👨‍👩‍👧`;
      assert.equal(textOf(said(text, 1)), tidyText(text));
    }),
  );
});
