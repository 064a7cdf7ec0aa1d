// Each fixture was made through the screens of that release, and never changes.
import fs from 'node:fs';
import { Dirs } from 'react-native-file-access';
import { readReceipts } from '../account/credits';
import { openSqlite } from '../device/sqlite';
import { readJob, transcriptText } from '../jobs';
import { readLibrary } from '../library';
import { readProject } from '../studio/projectStore';
import { readSummaries } from '../summaries/summaryStore';
import { readVocabulary } from '../vocabulary';
import { readClip } from '../voice/clipStore';
import { openWorkspace, setWorkspace, workspace } from '../workspace';

const SHAPE = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

beforeAll(async () => {
  fs.copyFileSync(
    `${__dirname}/fixtures/0.1.0.db`,
    `${Dirs.DocumentDir}/old.db`,
  );
  setWorkspace(await openWorkspace('old'));
});

test('what version 0.1.0 stored opens whole', async () => {
  const items = await readLibrary({});
  expect(items.map(item => item.kind)).toEqual([
    'project',
    'upload',
    'clip',
    'summary',
    'link',
  ]);
  const [project, upload, clip, , link] = items;
  expect(await transcriptText(link.id)).toMatch(
    /^Host: 大家好！今日我哋傾下點樣煲湯。\nSpeaker 2: 好呀/,
  );
  expect(await readJob(upload.id)).toMatchObject({
    status: 'done',
    segmentCount: 1,
  });
  expect(await readSummaries(link.id)).toMatchObject([
    { format: 'highlights', text: expect.stringContaining('紅蘿蔔') },
  ]);
  expect(await readClip(clip.id)).toMatchObject({
    text: '搭𨋢去十樓。',
    speed: 1,
  });
  expect((await readProject(project.id)).layers[0].lines).toHaveLength(2);
  expect(await readVocabulary()).toEqual(['阿明']);
  expect(await readLibrary({ query: '粟米' })).toHaveLength(2);
  const { rows } = await readReceipts(null);
  expect(rows.map(receipt => receipt.delta)).toEqual([-1, -1, -2, 20]);
});

test('what 0.1.0 had been refused, or had still to delete, is not bought or forgotten', async () => {
  const file = `${Dirs.DocumentDir}/waiting.db`;
  fs.copyFileSync(`${__dirname}/fixtures/0.1.0.db`, file);
  const old = await openSqlite('waiting.db');
  for (const sql of [
    "UPDATE jobs SET status = 'partial', needsCredit = 1 WHERE source = 'upload'",
    `UPDATE summaries SET text = NULL, error = '{"status":402}'`,
    `UPDATE clips SET filePath = NULL, error = '{"status":500}'`,
    "INSERT INTO deletedJobs VALUES ('gone')",
  ]) {
    await old.execute(sql, []);
  }
  await old.close();
  const { db } = await openWorkspace('waiting');
  expect(await db.all('SELECT kind, state FROM work ORDER BY kind')).toEqual([
    { kind: 'deletion', state: 'running' },
    { kind: 'job', state: 'needsCredit' },
    { kind: 'speech', state: 'failed' },
    { kind: 'summary', state: 'needsCredit' },
  ]);
});

test('a migrated database has the same tables as a new one', async () => {
  const fresh = await openWorkspace('new');
  expect(await workspace().db.all(SHAPE)).toEqual(await fresh.db.all(SHAPE));
});

test('what version 0.2.0 stored opens whole', async () => {
  fs.copyFileSync(
    `${__dirname}/fixtures/0.2.0.db`,
    `${Dirs.DocumentDir}/second.db`,
  );
  setWorkspace(await openWorkspace('second'));
  const items = await readLibrary({});
  const item = kind => items.find(one => one.kind === kind);
  expect(items).toHaveLength(5);
  expect(await transcriptText(item('link').id)).toMatch(
    /^主持: 食完早餐.*報紙煙/s,
  );
  expect(await readSummaries(item('link').id)).toMatchObject([
    { text: expect.stringContaining('奶茶') },
  ]);
  expect((await readClip(item('clip').id)).text).toMatch(/^陳太：/);
  const [captions, title] = (await readProject(item('project').id)).layers;
  expect(captions.lines.map(line => line.isTyped)).toEqual(
    Array(4).fill(false),
  );
  expect(title.lines).toMatchObject([{ start: 0, end: 12, isTyped: true }]);
});

test('a database from a newer version is refused', async () => {
  const newer = await openWorkspace('newer');
  await newer.db.run('PRAGMA user_version = 1000');
  await newer.close();
  await expect(openWorkspace('newer')).rejects.toThrow('data_from_newer_app');
});
