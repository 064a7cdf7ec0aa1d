import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, test } from 'node:test';
import {
  scriptedSegment,
  videoOfLength,
  videoUrl,
} from '../../testing/standIn/index.js';
import { ownedKey } from '../../plumbing/storage/files.js';
import { until } from '../../testing/client.js';
import {
  QUICK_RETRIES,
  range,
  refusal,
  segmentsOf,
  spending,
  useStandIn,
} from '../../testing/standInSuite.js';

const server = useStandIn({
  on: 'PostgreSQL',
  segmentMs: 0,
  limits: {
    ...QUICK_RETRIES,
    activeLinksPerUser: 3,
  },
});
const heardIndexes = () => server.heard.map(({ index }) => index);

describe('a link', () => {
  test('of 12 minutes streams in order, and is done for 12 of 20 credits', async () => {
    const user = await server.account(20);
    server.faults.link('k3Vx9LmQw7A', { terms: ['粟米', '阿明'] });
    const pasted = '睇吓呢條片 https://youtu.be/k3Vx9LmQw7A?si=x';
    const { job } = await user.link(pasted, 'job', {
      language: 'yue',
      vocabulary: ['阿明'],
    });
    assert.deepEqual(
      [job.source, job.title, job.durationSec, job.segmentCount, job.price],
      ['link', '煲湯入門 EP2 🍲', 720, 24, 12],
    );

    const events = await Array.fromAsync(user.stream('job'));
    assert.deepEqual(
      segmentsOf(events).map(({ index, startSec, endSec, status, text }) => [
        index,
        startSec,
        endSec,
        status,
        text,
      ]),
      range(24).map(i => [
        i,
        Math.max(0, 30 * i - 0.5),
        30 * i + 30,
        'done',
        scriptedSegment(i).text,
      ]),
    );
    const stored = events.filter(({ event }) => event !== 'draft');
    assert.ok(
      stored.every(({ cursor }, i) => i === 0 || cursor > stored[i - 1].cursor),
    );
    assert.equal(events.at(-1).data.status, 'done');
    assert.deepEqual(
      await spending(user),
      range(12).map(minute => [`job:${2 * minute}`, -1]),
    );

    const { channel, charged } = events.at(-1).data;
    assert.deepEqual([channel, charged], ['阿明廚房', 12]);
    assert.deepEqual(server.heard[1].heardLanguages, {
      yue: [...scriptedSegment(0).text].length,
    });
    const { language, vocabulary, previous, last, voiceModel } =
      server.heard[23];
    assert.deepEqual(
      [language, vocabulary, previous.startSec, last, voiceModel],
      ['yue', ['阿明', '粟米'], 659.5, true, 'scripted'],
    );
  });

  test('sent again is the same job, and its id serves no other video', async () => {
    const user = await server.account(5);
    const replies = await Promise.all(
      range(3).map(() => user.link(videoOfLength(65), 'job')),
    );
    assert.deepEqual(
      replies.map(({ status }) => status),
      [200, 200, 200],
    );
    await user.reach('job');
    assert.deepEqual(heardIndexes(), [0, 1, 2]);
    assert.equal(await user.balance(), 3);
    assert.deepEqual(refusal(await user.link(videoOfLength(66), 'job')), [
      422,
      'key_conflict',
    ]);
    assert.deepEqual(refusal(await user.segment('job', 3)), [
      422,
      'key_conflict',
    ]);
  });

  test('that is refused makes no job and costs nothing', async () => {
    const user = await server.account(5);
    for (const [url, ...expected] of [
      ['https://vimeo.com/1', 400, 'unsupported_link'],
      [videoUrl('privateVid0'), 403, 'video_inaccessible'],
      [videoUrl('removedVid0'), 404, 'video_inaccessible'],
      [videoUrl('liveStream0'), 422, 'video_live'],
      [videoUrl('botCheck000'), 503, 'platform_blocked'],
    ]) {
      assert.deepEqual(refusal(await user.link(url, 'job')), expected);
    }
    const busy = await user.link(videoUrl('rateLimited'), 'job');
    assert.equal(busy.headers.get('retry-after'), '3600');
    server.faults.recognitionDown();
    assert.deepEqual(refusal(await user.link(videoOfLength(5), 'job')), [
      503,
      'engine_unavailable',
    ]);
    assert.deepEqual(refusal(await user.poll('job')), [404, 'job_not_found']);
    assert.equal(await user.balance(), 5);
  });

  test('cut short is partial, never done, and a retry finishes it', async () => {
    const user = await server.account(5);
    await user.link(videoUrl('cutShort000'), 'job');
    const { job } = await user.reach('job');
    assert.deepEqual(
      [job.status, job.doneCount, job.error.code],
      ['partial', 2, 'download_cut'],
    );
    assert.equal(await user.balance(), 4);

    server.faults.link('cutShort000', { durationSec: 120 });
    await user.post('/jobs/job/retry');
    const mended = await user.reach('job');
    assert.deepEqual([mended.job.status, mended.job.error], ['done', null]);
    assert.deepEqual(heardIndexes(), [0, 1, 2, 3]);
    assert.equal(await user.balance(), 3);
  });

  test('cut before its first segment has failed, free', async () => {
    const user = await server.account(5);
    server.faults.link('cutShort000', { cutAtSec: 20 });
    await user.link(videoUrl('cutShort000'), 'job');
    assert.equal((await user.reach('job')).job.status, 'failed');
    assert.equal(await user.balance(), 5);
  });

  test('that runs out of credit keeps the rest pending, until a retry', async () => {
    const user = await server.account(2);
    await user.link(videoOfLength(240), 'job');
    const { job, segments } = await user.reach('job');
    assert.deepEqual([job.status, job.needsCredit], ['partial', true]);
    assert.deepEqual(
      segments.map(({ status }) => status),
      range(8).map(i => (i < 4 ? 'done' : 'pending')),
    );
    assert.equal((await user.post('/jobs/job/retry')).job.needsCredit, true);

    await user.topUp(3);
    server.faults.link('length00240', {
      error: [403, 'video_inaccessible', 'Gone'],
    });
    await user.post('/jobs/job/retry');
    assert.equal((await user.reach('job')).job.status, 'done');
    assert.equal(await user.balance(), 1);
  });

  test('is fetched only a little further than it can be paid for', async () => {
    const user = await server.account(0);
    const files = () =>
      readdir(server.context.storage.audio(ownedKey(user.userId, 'job'))).catch(
        () => [],
      );
    const { job } = await user.link(videoOfLength(10_800), 'job');
    assert.deepEqual(
      [job.needsCredit, job.active, await files()],
      [true, false, []],
    );

    for (const doneCount of [2, 4]) {
      await user.topUp(1);
      await user.post('/jobs/job/retry');
      const state = await user.reach('job');
      assert.deepEqual(
        [state.job.doneCount, state.job.needsCredit, state.segments.length],
        [doneCount, true, 12],
      );
    }
    await until(async () => (await files()).length === 12);
  });

  test('whose download paused for credit carries on if credit comes in time', async () => {
    const user = await server.account(1);
    server.faults.holdSegments(1);
    await user.link(videoOfLength(420), 'job');
    await until(
      async () =>
        (await user.request('HEAD', '/jobs/job/segments/11/audio')).ok,
    );
    await user.topUp(6);
    server.faults.releaseSegments();
    assert.equal((await user.reach('job')).job.status, 'done');
  });

  test('that is stopped finishes its segment, and costs no more until resumed', async () => {
    const user = await server.account(10);
    server.faults.holdSegments(2);
    await user.link(videoOfLength(300), 'job');
    await until(() => server.heard.length === 3);
    assert.equal((await user.post('/jobs/job/stop')).job.stopped, true);
    server.faults.releaseSegments();
    assert.equal((await user.reach('job')).job.doneCount, 3);
    assert.equal(await user.balance(), 8);

    await user.post('/jobs/job/retry');
    const { job } = await user.reach('job');
    assert.deepEqual(
      [job.status, job.stopped, await user.balance()],
      ['done', false, 5],
    );
  });

  test('beyond the limit of active ones is refused', async () => {
    const user = await server.account(5);
    server.faults.holdSegments();
    await Promise.all(
      range(3).map(i => user.link(videoOfLength(5 + i), `job${i}`)),
    );
    assert.deepEqual(refusal(await user.link(videoOfLength(5))), [
      429,
      'too_many_links',
    ]);
    await Promise.all(range(3).map(i => user.remove(`job${i}`)));
  });
});

describe('a failing segment', () => {
  test('is retried in its place, and keeps its charge', async () => {
    const user = await server.account(5);
    server.faults.failSegment(0, 3);
    await user.link(videoOfLength(60), 'job');
    const { job, segments } = await user.reach('job');
    assert.deepEqual(
      [job.status, segments[0].attempts, segments[0].error],
      ['done', 3, null],
    );
    assert.deepEqual(heardIndexes(), [0, 0, 0, 0, 1]);
    assert.deepEqual(await spending(user), [['job:0', -1]]);
  });

  test('is refunded after four failures; Retry reuses its audio and runs it alone, free', async () => {
    const user = await server.account(5);
    server.faults.failSegment(2, 4);
    await user.link(videoOfLength(120), 'job');
    const { job, segments, cursor } = await user.reach('job');
    assert.deepEqual(
      [job.status, segments[2].status, segments[2].attempts],
      ['partial', 'failed', 4],
    );

    const { audioPath } = server.heard[2];
    server.faults.reset();
    await user.post('/jobs/job/retry', { indexes: [2] });
    assert.equal((await user.reach('job')).job.status, 'done');
    assert.deepEqual(
      server.heard.map(heard => heard.audioPath),
      [audioPath],
    );
    assert.deepEqual(await spending(user), [
      ['job:0', -1],
      ['job:2', -1],
      ['job:2:refund', 1],
    ]);
    const since = await user.poll('job', cursor);
    assert.deepEqual(
      since.segments.map(({ index, status }) => [index, status]),
      [[2, 'done']],
    );
  });
});

describe('a video that the account has', () => {
  const REEL = 'https://www.instagram.com/reel/length00150/';
  const POST = 'instagram.com/p/length00150?igsh=x';
  const textsOf = ({ segments }) => segments.map(({ text }) => text);

  test('is given again free, by any link, without the platform, and outlives the first job', async () => {
    const [user, other] = [await server.account(3), await server.account(3)];
    await user.link(REEL, 'first');
    const first = await user.reach('first');
    server.faults.link('length00150', {
      error: [404, 'video_inaccessible', 'Gone'],
    });
    const { job } = await user.link(POST, 'second');
    assert.deepEqual(
      [job.status, job.charged, heardIndexes()],
      ['done', 0, range(5)],
    );
    assert.equal((await user.link(REEL, 'second')).status, 200);
    const found = account =>
      account.get(`/jobs?url=${encodeURIComponent(POST)}`);
    assert.deepEqual(
      (await found(user)).jobs.map(({ id }) => id),
      ['second', 'first'],
    );
    assert.deepEqual((await found(other)).jobs, []);
    assert.equal((await other.link(POST)).status, 404);

    await user.remove('first');
    assert.deepEqual(textsOf(await user.poll('second')), textsOf(first));
    assert.ok((await user.request('HEAD', '/jobs/second/segments/4/audio')).ok);
    server.faults.reset();
    await user.remove('second');
    assert.equal((await user.link(REEL)).job.needsCredit, true);
  });

  test('in part costs only the minutes that were never reached', async () => {
    const user = await server.account(1);
    await user.link(REEL, 'first');
    await user.reach('first');
    await user.topUp(2);
    await user.link(POST, 'second');
    await user.reach('second');
    await user.post('/jobs/first/retry');
    assert.equal((await user.reach('first')).job.status, 'done');
    assert.deepEqual(heardIndexes(), range(5));
    assert.deepEqual(await spending(user), [
      ['first:0', -1],
      ['second:2', -1],
      ['second:4', -1],
    ]);
  });

  test('stays paid for a job that lags, when the one ahead is deleted', async () => {
    const user = await server.account(0);
    await user.link(REEL, 'behind');
    await user.topUp(3);
    await user.link(POST, 'ahead');
    await user.reach('ahead');
    await user.remove('ahead');
    await user.post('/jobs/behind/retry');
    const { job } = await user.reach('behind');
    assert.deepEqual([job.status, job.charged], ['done', 0]);
  });

  test('is paid for once by jobs that race, also if the payer is deleted midway', async () => {
    const user = await server.account(3);
    server.faults.holdSegments(2);
    await Promise.all([user.link(REEL, 'a'), user.link(POST, 'b')]);
    await until(() => heardIndexes().filter(index => index === 2).length === 2);
    const [payer] = (await spending(user))[1][0].split(':');
    const rider = payer === 'a' ? 'b' : 'a';
    await user.remove(payer);
    server.faults.releaseSegments();
    assert.equal((await user.reach(rider)).job.status, 'done');
    assert.deepEqual((await spending(user)).slice(1), [
      [`${payer}:2`, -1],
      [`${payer}:2:refund`, 1],
      [`${rider}:2`, -1],
      [`${rider}:4`, -1],
    ]);
  });
});

test('the list of jobs comes newest first, in pages that a deletion does not shift', async () => {
  const user = await server.account(0);
  await server.context.db
    .insertInto('jobs')
    .values(
      range(102).map(i => ({
        key: ownedKey(user.userId, i),
        userId: user.userId,
        id: `${i}`,
        source: 'upload',
      })),
    )
    .execute();
  const first = await user.get('/jobs');
  await user.remove('2');
  const second = await user.get(`/jobs?before=${first.next}`);
  assert.deepEqual(
    [...first.jobs, ...second.jobs].map(({ id }) => Number(id)),
    range(102).reverse(),
  );
  assert.equal(second.next, null);
});
