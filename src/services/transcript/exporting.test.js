import { exportText } from '../exportText';
import { workspace } from '../workspace';
import { splitLine } from './edits';
import { exportTranscript, withDefaults } from './exporting';
import { quoteOf } from './quotes';
import { hear, newDevice, storedLines } from './testing/talk';

jest.mock('../exportText');

async function exported(choices) {
  await exportTranscript('job', withDefaults(choices));
  return exportText.mock.lastCall[0].content;
}
const cuesOf = srt =>
  srt
    .trim()
    .split('\n\n')
    .map(cue => cue.split('\n').slice(2).join('\n'));

beforeEach(() => newDevice());

test('TXT marks a part without text, and joins nothing across it', async () => {
  await workspace().db.update(
    'jobs',
    { id: 'job' },
    { segmentCount: 5, durationSec: 140 },
  );
  await hear(0, ['A', 25, 29, '第一段。']);
  await hear(3, ['A', 91, 95, '第二段。']);
  expect(await exported()).toBe(
    '片\n\n[0:25] Speaker 1: 第一段。\n\n[0:30 to 1:30 not transcribed]\n\n[1:31] Speaker 1: 第二段。\n\n[2:00 to 2:20 not transcribed]\n',
  );
});

test('one speaker’s long talk comes in paragraphs, each with its time', async () => {
  for (let index = 0; index < 10; index++) {
    await hear(index, [
      'A',
      index * 30,
      index * 30 + 29,
      '今日我哋繼續講呢個故事。'.repeat(8),
    ]);
  }
  const paragraphs = (await exported()).trim().split('\n\n').slice(1);
  expect(paragraphs.length).toBeGreaterThan(4);
  expect(
    paragraphs.every(text => /^\[\d:\d\d\] Speaker 1: .{1,200}$/.test(text)),
  ).toBe(true);
  expect(await exported({ times: false, textNames: false })).toMatch(
    /^片\n\n今日/,
  );
});

test('subtitles follow each choice', async () => {
  await hear(
    0,
    ['A', 0, 4, '嗯，我哋加3.5蚊，好唔好？'],
    ['B', 5, 9, '聽日朝早喺尖沙咀碼頭等你哋。'],
  );
  const cues = async choices =>
    cuesOf(await exported({ format: 'srt', ...choices }));
  expect(await cues()).toEqual([
    '嗯，我哋加3.5蚊，好唔好？',
    '聽日朝早喺尖沙咀碼頭等你哋。',
  ]);
  expect(
    await cues({
      punctuation: false,
      fillers: false,
      captionNames: true,
      rowWidth: 26,
    }),
  ).toEqual([
    'Speaker 1: 我哋加3.5蚊 好唔好？',
    'Speaker 2: 聽日朝早喺尖沙咀碼頭等你哋',
  ]);
  expect((await cues({ rowWidth: 12 }))[1]).toContain('\n');
});

test('a split that the person made is a split in the subtitles', async () => {
  await hear(0, ['A', 0, 3, '我哋聽日去街市。']);
  await splitLine((await storedLines())[0], 4, false);
  expect(cuesOf(await exported({ format: 'srt' }))).toEqual([
    '我哋聽日',
    '去街市。',
  ]);
});

test('a quote has speakers, times and a link to its moment, and hides no cut', async () => {
  await hear(
    2,
    ['A', 61, 64, '第一。第二。第三。第四。'],
    ['B', 70, 73, '好。'],
  );
  const ids = (await storedLines())
    .map(line => line.id)
    .filter((_, at) => at !== 2);
  expect(await quoteOf('job', ids)).toBe(
    '[1:01] Speaker 1: 第一。第二。\n[1:03] Speaker 1: 第四。\n[1:10] Speaker 2: 好。\n— 片\nhttps://www.youtube.com/watch?v=abcdefghijk&t=61s',
  );
});
