// Two phones, each with modules and storage of its own, against the stand-in.
import fs from 'node:fs';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));

// Loaded by Node itself, since the server is not the app's to transform.
const requireOutside = process
  .getBuiltinModule('node:module')
  .createRequire(__filename);
const { startStandIn, videoOfLength } = requireOutside(
  '../../../server/testing/standIn/index.js',
);
const { newAccount, until } = requireOutside(
  '../../../server/testing/client.js',
);
const { sql } = requireOutside('kysely');

function newPhone() {
  jest.resetModules();
  return {
    ...require('../runner/testing/phone').phone,
    ...require('../runner/testing/network'),
    ...require('../../../core/wav'),
    ...require('../../stores/preferences'),
    ...require('../capture/gaps'),
    ...require('../device/files'),
    ...require('../device/settings'),
    ...require('../jobs'),
    ...require('../library'),
    ...require('../record'),
    ...require('../transcript/audio'),
    ...require('../transcript/edits'),
    ...require('../transcript/regroup'),
    ...require('../transcript/speakers'),
    ...require('../vocabulary'),
    ...require('../workspace'),
    ...require('.'),
    Dirs: require('react-native-file-access').Dirs,
  };
}

const phones = [newPhone(), newPhone()];
const [first, second] = phones;
let standIn;
let account;

beforeAll(async () => {
  standIn = await startStandIn({ segmentMs: 0 });
  for (const phone of phones) {
    await phone.writeSetting('serverUrl', standIn.url);
    await phone.launch();
  }
});

beforeEach(async () => {
  standIn.faults.reset();
  account = await newAccount(standIn, 20);
});

afterAll(async () => {
  for (const phone of phones) {
    await phone.kill();
    phone.network.close();
  }
  await standIn.close();
});

const isIdle = async phone =>
  !(await phone
    .workspace()
    .db.get("SELECT 1 FROM work WHERE kind != 'payment'"));

/** Each phone in turn hears the news and sends its own. */
async function sync(...chosen) {
  for (const phone of chosen) {
    phone.askForNews();
    await until(() => isIdle(phone));
  }
}

async function signIn(phone) {
  await phone.signIn(account.email);
  await sync(phone);
}

async function open(phone, jobId) {
  await phone.restoreJob(jobId);
  await sync(phone);
}

const titlesOn = async phone =>
  (await phone.readLibrary({})).map(({ title }) => title);
const linesOn = async (phone, jobId) =>
  (await phone.readTranscript(jobId, { written: false })).lines.map(line => ({
    ...line,
    jobId,
  }));

test('corrections and names from both phones, online and off, end the same on both', async () => {
  await signIn(first);
  const id = await first.createLinkJob({ url: videoOfLength(90) });
  await sync(first);
  await first.regroupAs(id, 3);
  await sync(first);
  const { speakers } = await first.readTranscript(id);
  expect(speakers).toHaveLength(3);
  for (const [at, speaker] of speakers.entries()) {
    await first.renameSpeaker(speaker.id, ['阿明', '阿珍', '阿強'][at]);
  }
  await first.splitLine((await linesOn(first, id))[0], 2, false);
  await sync(first);

  await signIn(second);
  await open(second, id);
  expect(await second.transcriptText(id)).toBe(await first.transcriptText(id));

  second.setOnline(false);
  const [own, theirs] = [await linesOn(first, id), await linesOn(second, id)];
  await first.editLine(own[2], { text: '第一部改嘅。' });
  await first.editLine(own[3], { text: '早啲改嘅。' });
  await first.deleteLines(id, [own[5].id]);
  await sync(first);
  await second.editLine(theirs[3], { text: '遲啲改嘅。' });
  await second.editLine(theirs[4], { text: '第二部改嘅。' });
  await second.renameJob(id, '新名');
  await second.kill();
  await second.launch();
  second.setOnline(true);
  await sync(second, first);

  const text = await first.transcriptText(id);
  expect(await second.transcriptText(id)).toBe(text);
  expect((await linesOn(first, id)).slice(2, 6).map(line => line.text)).toEqual(
    ['第一部改嘅。', '遲啲改嘅。', '第二部改嘅。', own[6].text],
  );
  expect(await titlesOn(first)).toEqual(['新名']);
  expect(await account.balance()).toBe(18);
});

test('terms and reading choices are merged, and one that is removed stays removed', async () => {
  const name = 'readingChoices:yue';
  const [walk, long] = [
    { word: '行', at: 0, reading: 'haang4' },
    { word: '長', at: 0, reading: 'coeng4' },
  ];
  for (const [phone, terms, choice] of [
    [first, '阿明,舊名', walk],
    [second, '陳大文', long],
  ]) {
    await phone.signIn(account.email);
    await phone.addTerms(terms);
    await phone.setPreference(name, [choice]);
  }
  await sync(first, second, first);
  await second.removeTerm('舊名');
  await second.setPreference(name, [long, { ...walk, reading: 'hong4' }]);
  await sync(second, first, second);
  for (const phone of phones) {
    expect((await phone.readVocabulary()).sort()).toEqual(['阿明', '陳大文']);
    expect(phone.getPreference(name)).toEqual([
      long,
      { ...walk, reading: 'hong4' },
    ]);
  }
});

test("another phone's recording is followed, never recovered, and comes with its audio", async () => {
  await signIn(first);
  const id = await first.createLocalJob({ source: 'record', title: '週會' });
  async function addSegment(index, last) {
    const path = `${first.jobFolder(id)}/${index}.wav`;
    const wav = first.encodeWav(new Int16Array(32000).fill(16384));
    await first.writeFile(first.workspace().path(path), wav);
    await first.addLocalSegment(id, {
      index,
      path,
      endSec: 30 * index + 2,
      last,
    });
    await sync(first, first);
  }
  await addSegment(0, false);
  await signIn(second);
  await open(second, id);
  expect(await second.readLibrary({})).toMatchObject([
    { kind: 'record', title: '週會', state: 'partial' },
  ]);
  expect(await second.readUnstoppedRecordings()).toEqual([]);

  const gap = { atSec: 1, durationSec: 5, reason: 'paused' };
  await first.addGap(first.workspace().db, id, gap);
  await addSegment(1, true);
  await sync(second);
  expect((await second.readJobProgress(id)).state).toBe('done');
  expect(await second.transcriptText(id)).toBe(await first.transcriptText(id));
  expect(await second.readGaps(id)).toMatchObject([gap]);
  expect((await second.readSamples(id, 0, 1))[0]).toBeCloseTo(0.5);
  expect(await account.balance()).toBe(19);
});

test('what release 0.1.0 stored on a phone is backed up', async () => {
  const file = `${first.Dirs.DocumentDir}/${account.userId}.db`;
  fs.copyFileSync(`${__dirname}/../database/fixtures/0.1.0.db`, file);
  const old = await first.openWorkspace(account.userId);
  const [link, upload] = await old.db.all('SELECT * FROM jobs ORDER BY source');
  await old.close();
  await account.link(videoOfLength(link.durationSec), link.id);
  await account.reach(link.id);
  await account.segment(upload.id, 0, { last: true });

  await signIn(first);
  await signIn(second);
  await open(second, link.id);
  expect((await titlesOn(second)).sort()).toEqual(
    [link.title, upload.title].sort(),
  );
  expect(await second.transcriptText(link.id)).toMatch(
    /^Host: 大家好！今日我哋傾下點樣煲湯。\nSpeaker 2: 好呀/,
  );
  expect(await second.readVocabulary()).toEqual(['阿明']);
});

test('1,000 one-hour jobs are listed without fetching any text', async () => {
  await sql`
    insert into jobs (key, user_id, id, source, video, duration_sec, segment_count, end_known, tally, cursor)
    select 'key' || n, ${account.userId}, 'job' || n, 'link',
      json_build_object('title', 'Talk ' || n, 'url', 'https://youtu.be/' || lpad(n::text, 11, '0')),
      3600, 120, true, '{"done": 120}', 240
    from generate_series(1, 1000) n`.execute(standIn.context.db);
  await signIn(second);
  const items = await second.readLibrary({});
  expect(items.filter(({ state }) => state === 'done')).toHaveLength(1000);
  expect(standIn.requests.filter(({ url }) => url.startsWith('/jobs'))).toEqual(
    [],
  );
  expect((await account.get('/backup')).jobs[0].records).toEqual([]);
});
