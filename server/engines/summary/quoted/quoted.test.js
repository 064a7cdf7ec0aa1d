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
  quoteSummary({ transcript, format, request });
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

test('actions have their owners and deadlines, and leave out what is done or only possible', () => {
  const found = points(summarise('actions')).map(line =>
    /^• (.+?)：.*?(?:（期限：(.+)）)?$/.exec(line).slice(1),
  );
  assert.deepEqual(found, [
    ['阿明', '星期五之前'],
    ['Mandy', '下星期三之前'],
    ['阿欣', undefined],
    ['阿欣', '月底之前'],
    ['未指定負責人', '下個月初'],
    ['阿強', undefined],
  ]);
});

test('an owner is found in the usual ways of giving and taking a task', () => {
  for (const [sentence, owner] of [
    ['阿珍你聽日打畀供應商。', '阿珍'],
    ['陳小姐要喺十五號之前提交報告。', '陳小姐'],
    ['咁小美負責訂場。', '小美'],
    ['份合約交畀 Peter 跟進。', 'Peter'],
    ['我聽日去街市買齊啲材料。', 'Host'],
  ]) {
    assert.match(
      summarise('actions', '', `Host: ${sentence}`),
      new RegExp(`^• ${owner}：`),
    );
  }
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
  for (const request of ['owners only', '只列出有负责人的事项']) {
    assert.equal(points(summarise('actions', request)).length, 5, request);
  }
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
    /• Tom: .* \(due: by Friday\)\n• Priya: I'll email Dr\. Wong tomorrow\. \(due: tomorrow\)\n\n/,
  );
});

test('a talk with no tasks or questions says so, and gives its key points', () => {
  const talk =
    '煲湯最緊要係火候，細火慢慢煲兩個鐘先至夠味。紅蘿蔔同粟米令啲湯清甜好多。';
  assert.match(summarise('actions', '', talk), /沒有明確的待辦事項[^]*火候/);
  assert.match(summarise('qa', '', talk), /沒有一問一答[^]*火候/);
});

test('line endings and full-width colons change nothing', () => {
  const pasted = meeting.replaceAll('\n', '\r\n\r\n').replaceAll(': ', '：');
  assert.equal(summarise('minutes', '', pasted), summarise('minutes'));
});

test('one word, or speech without punctuation, gives short points', () => {
  for (const format of SUMMARY_FORMATS) {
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
    /決定搬去觀塘[^]*阿欣：阿欣負責聯絡搬運公司/,
  );
});
