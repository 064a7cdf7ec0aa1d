import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scriptedWriter } from '../../languageModel/testing/scriptedWriter.js';
import { writeSummary } from './index.js';

const MEETING = `鍾生: 外牆維修報價八十萬。管理費暫時唔加。
陳太: 通告本來係Mandy負責，而家改由阿強負責，星期五之前貼。
鍾生: 李生話佢唔可以負責收錢。`;

async function summarise(writer, input) {
  const drafts = [];
  const summary = await writeSummary(
    writer,
    { transcript: MEETING, format: 'bullets', ...input },
    { onProgress: ({ text }) => drafts.push(text) },
  );
  return { ...summary, drafts };
}

test('each point is shown as it comes, in Traditional characters, with the sentence that it rests on', async () => {
  const { text, points, drafts } = await summarise(
    scriptedWriter(' 钟生说外墙维修报价**80万**。\n', ' 管理费不加,维持原价。'),
  );
  assert.equal(text, '• 鍾生說外牆維修報價80萬。\n• 管理費不加，維持原價。');
  assert.deepEqual(
    points.map(({ quote }) => quote),
    ['外牆維修報價八十萬。', '管理費暫時唔加。'],
  );
  assert.ok(drafts.includes('• 鍾生說外牆維修報價80萬。'));
});

test('a line that invents is written again, and then dropped', async () => {
  const writer = scriptedWriter(
    ' 维修报价九十万。\n',
    ' 维修报价八十万。\n',
    ' 阿明贴通告。\n',
    ' 阿芳贴通告。',
  );
  assert.equal((await summarise(writer)).text, '• 維修報價八十萬。');
});

test('a line that reaches its token limit is carried on', async () => {
  const writer = scriptedWriter(
    { text: ' 外墙维修', end: 'limit' },
    '报价八十万。',
  );
  assert.equal((await summarise(writer)).text, '• 外牆維修報價八十萬。');
  assert.match(writer.asked[1].turns[1], /外墙维修$/);
});

test('where nothing sound is written, it fails rather than give an empty summary', () =>
  assert.rejects(
    summarise(scriptedWriter(' 天气很好。', ' 天气很好。')),
    /nothing/,
  ));

test('the last word on a task wins, and whoever refuses it does not get it', async () => {
  const transcript = `${MEETING}\n阿強: 星期五太急，我下星期一先貼通告。\n陳太: 阿強你去訂房。\n阿強: 我訂唔到房。`;
  const writer = scriptedWriter(
    ' 贴通告 | 阿强 | 星期五之前',
    ' 收钱 | 李生 | 无',
    ' 通告 | 无 | 下星期一',
    ' 订房 | 阿强 | 无',
    ' 订房 | 阿强 | 无',
  );
  assert.equal(
    (await summarise(writer, { transcript, format: 'actions' })).text,
    '• 阿強：貼通告（期限：下星期一）\n• 未指定負責人：訂房',
  );
});

test('an owner or a deadline that was not said is left out', async () => {
  const writer = scriptedWriter(' 贴通告 | 阿明 | 星期三');
  const { text } = await summarise(writer, {
    transcript: '陳太: 記得貼通告。',
    format: 'actions',
  });
  assert.equal(text, '• 未指定負責人：貼通告');
});

test('what is to be left out is never shown to the model, and what is to be kept is there', async () => {
  const writer = scriptedWriter(' 外墙维修报价八十万。');
  await summarise(writer, { request: '唔好提管理費' });
  assert.doesNotMatch(writer.asked[0].turns[0], /管理费/);
  const { text } = await summarise(scriptedWriter(' 外墙维修报价八十万。'), {
    request: '唔好漏咗管理費',
  });
  assert.match(text, /管理費暫時不加/);
});

test('another language is a translation of the checked lines, and another variation samples', async () => {
  const writer = scriptedWriter(
    ' 维修报价八十万。',
    ' Repairs will cost 800,000.',
  );
  assert.equal(
    (await summarise(writer, { request: '用英文', variation: 1 })).text,
    '• Repairs will cost 800,000.',
  );
  assert.ok(writer.asked[0].temperature > 0);
});

test('three hours are read in parts that fit, and a task at the very end is among them', async () => {
  const talk = Array.from(
    { length: 2400 },
    (_, n) => `阿欣: 第${n}個客人話送貨太慢，包裝又唔夠靚。`,
  );
  const writer = scriptedWriter();
  const transcript = [...talk, '陳太: 阿欣負責聯絡搬運公司。'].join('\n');
  await summarise(writer, { transcript, format: 'minutes' });
  const questions = writer.asked.map(({ turns }) => turns[0]);
  assert.ok(questions.every(question => question.length < 1200));
  assert.match(writer.asked.at(-1).turns[1], /联络搬运公司/);
});
