import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { SUMMARY_FORMATS } from '../../../../core/summaries.js';
import { quoteSummary } from './index.js';

const meeting = readFileSync(
  new URL('../fixtures/meeting.txt', import.meta.url),
  'utf8',
);
const english = `Host: We agreed to go with the university hall. Tom, can you get three quotes by Friday?
Tom: Sure. How many people are we expecting?
Priya: About 220 have registered. I'll email Dr. Wong tomorrow. I already paid the deposit.`;

const summarise = (format, request, transcript = meeting) =>
  quoteSummary({ transcript, format, request }).text;
const points = text => text.split('\n').filter(line => line.startsWith('• '));

test('each format differs, and says that it is quoted', () => {
  const texts = SUMMARY_FORMATS.map(format => summarise(format));
  assert.equal(new Set(texts).size, SUMMARY_FORMATS.length);
  texts.forEach(text => assert.match(text, /摘錄自原文/));
});

test('points are the words of their speaker, in order, without small talk', () => {
  const places = points(summarise('bullets')).map(line => {
    const [, words, speaker] = /^• (.*)（(.*)）$/.exec(line);
    assert.ok(
      meeting
        .split('\n')
        .some(turn => turn.startsWith(speaker) && turn.includes(words)),
      line,
    );
    assert.doesNotMatch(words, /早晨|散會|^明白/);
    return meeting.indexOf(words);
  });
  assert.ok(places.length >= 4);
  assert.deepEqual(
    places,
    places.toSorted((a, b) => a - b),
  );
});

test('a task is quoted with its speaker, and what is refused, done or only possible is none', () => {
  const transcript = `主席: 通告本來係Mandy負責，而家改由阿強負責。李生話佢唔可以負責收錢。
Mandy: 噉我搵過第二間公司報價啦，星期三覆你。尋日我已經訂咗房。
主席: 如果再係咁，可能聽日要換公司。唔加管理費住，外牆就揀永固做。`;
  assert.deepEqual(points(summarise('actions', '', transcript)), [
    '• 通告本來係Mandy負責，而家改由阿強負責。（主席）',
    '• 噉我搵過第二間公司報價啦，星期三覆你。（Mandy）',
  ]);
  assert.match(
    summarise('minutes', '', transcript),
    /決定\n• 唔加管理費住，外牆就揀永固做。/,
  );
});

test('minutes list the decisions that were made, and not one that was put off', () => {
  const decisions = points(
    summarise('minutes')
      .split('\n\n')
      .find(block => block.startsWith('決定')),
  );
  assert.equal(decisions.length, 2);
  assert.match(decisions.join(), /押後到三月十五號.*全部用喺網上宣傳/);
});

test('a question comes with its answer', () => {
  assert.match(
    summarise('qa'),
    /問：今個月收到幾多宗投訴？\n答：今個月有四十三宗投訴/,
  );
});

test('the request steers, in either language and script', () => {
  assert.match(summarise('highlights', '唔好漏咗物流公司'), /物流公司/);
  points(summarise('bullets', '只要投诉')).forEach(line =>
    assert.match(line, /投訴/),
  );
  points(summarise('bullets', 'only what Mandy said')).forEach(line =>
    assert.match(line, /Mandy/),
  );
  assert.doesNotMatch(summarise('bullets', 'skip the budget'), /預算/);
  assert.equal(points(summarise('bullets', '兩點就夠')).length, 2);
  assert.equal(summarise('bullets', 'only penguins'), summarise('bullets'));
});

test('an English transcript gets an English summary', () => {
  const minutes = summarise('minutes', '', english);
  assert.match(
    minutes,
    /Decisions\n• We agreed to go with the university hall\. \(Host\)/,
  );
  assert.match(
    minutes,
    /• Tom, can you .* \(Host\)\n• I'll email Dr\. Wong tomorrow\. \(Priya\)\n\n/,
  );
});

test('a talk with no tasks or questions says so', () => {
  const talk =
    '煲湯最緊要係火候，細火慢慢煲兩個鐘先至夠味。紅蘿蔔同粟米令啲湯清甜好多。';
  assert.match(summarise('actions', '', talk), /沒有找到這類待辦事項/);
  assert.match(summarise('qa', '', talk), /沒有找到一問一答/);
});

test('line endings and full-width colons change nothing', () => {
  const pasted = meeting.replaceAll('\n', '\r\n\r\n').replaceAll(': ', '：');
  assert.equal(summarise('minutes', '', pasted), summarise('minutes'));
});

test('one word, or speech without punctuation, gives short points', () => {
  for (const format of ['highlights', 'paragraph', 'bullets', 'minutes']) {
    assert.match(summarise(format, '', 'A (x*: 好'), /好/, format);
  }
  const unpunctuated = meeting.replace(/^.*?: |[，。？\n]/gm, '');
  const lines = points(summarise('bullets', '', unpunctuated));
  assert.ok(lines.length > 2 && lines.every(line => line.length < 80));
});

test('the end of a three-hour transcript is not lost', () => {
  const long = `${meeting.repeat(80)}陳經理: 我哋決定搬去觀塘新辦公室。阿欣負責聯絡搬運公司。`;
  assert.match(
    summarise('minutes', '', long),
    /決定搬去觀塘[^]*阿欣負責聯絡搬運公司/,
  );
});
