import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, test } from 'node:test';
import { scriptedSegment, videoOfLength, videoUrl } from '../standIn/index.js';
import { ownedKey } from '../storage/files.js';
import { until } from '../testing/client.js';
import {
  QUICK_RETRIES,
  range,
  refusal,
  spending,
  useStandIn,
} from '../testing/standInSuite.js';

const server = useStandIn({
  segmentMs: 0,
  limits: {
    ...QUICK_RETRIES,
    heartbeatSec: 0.05,
    streamsPerUser: 2,
    activeLinksPerUser: 3,
  },
});
const heardIndexes = () => server.heard.map(({ index }) => index);
const segmentsOf = events =>
  events.filter(({ event }) => event === 'segment').map(({ data }) => data);
const withDone = count => state => state.job.doneCount === count;

describe('a link', () => {
  test('of 12 minutes streams in order, and is done for 12 of 20 credits', async () => {
    const user = await server.account(20);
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
    assert.ok(
      events.every(({ cursor }, i) => i === 0 || cursor > events[i - 1].cursor),
    );
    assert.equal(events.at(-1).data.status, 'done');
    assert.deepEqual(
      await spending(user),
      range(12).map(minute => [`job:${2 * minute}`, -1]),
    );

    const { language, vocabulary, previous, last, voiceModel } =
      server.heard[23];
    assert.deepEqual(
      [language, vocabulary, previous.carry, last, voiceModel],
      ['yue', ['阿明'], { index: 22 }, true, 'scripted'],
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
      range(3).map(i => user.link(videoOfLength(5), `job${i}`)),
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

describe('the stream', () => {
  test('left after segment 3 and resumed later gives the rest once, in order', async () => {
    const user = await server.account(12);
    server.faults.holdSegments(4);
    await user.link(videoOfLength(720), 'job');
    let cursor;
    for await (const event of user.stream('job')) {
      ({ cursor } = event);
      if (event.data.index === 3) {
        break;
      }
    }
    server.faults.releaseSegments();
    await user.reach('job');
    const rest = segmentsOf(await Array.fromAsync(user.stream('job', cursor)));
    assert.deepEqual(
      rest.map(({ index }) => index),
      range(24).slice(4),
    );
    assert.equal((await spending(user)).length, 12);
  });

  test('and polling agree from every cursor, even one from the future', async () => {
    const user = await server.account(5);
    server.faults.failSegment(1, 4);
    await user.link(videoOfLength(90), 'job');
    await user.reach('job');
    await user.post('/jobs/job/retry');
    const { cursor } = await user.reach('job');
    for (const after of [...range(cursor + 1), cursor + 9]) {
      const streamed = segmentsOf(
        await Array.fromAsync(user.stream('job', after)),
      );
      const { segments } = await user.poll('job', after);
      assert.deepEqual(
        streamed.sort((a, b) => a.index - b.index),
        segments,
      );
    }
    assert.equal((await user.poll('job', cursor + 9)).segments.length, 3);
  });

  test('has a heartbeat, and a limit that a closed stream frees', async () => {
    const user = await server.account(1);
    await user.segment('job', 0);
    const open = () => user.request('GET', '/jobs/job/stream');
    const [first, second] = [await open(), await open()];
    assert.deepEqual(refusal(await user.get('/jobs/job/stream')), [
      429,
      'too_many_streams',
    ]);
    for await (const text of first.body.pipeThrough(new TextDecoderStream())) {
      if (text.includes(': heartbeat')) {
        break;
      }
    }
    const third = await until(() => open().then(reply => reply.ok && reply));
    await Promise.all([second.body.cancel(), third.body.cancel()]);
  });
});

describe('deleting a job', () => {
  test('erases it, refunds unfinished work, ends its stream and is final', async () => {
    const user = await server.account(5);
    server.faults.holdSegments(2);
    await user.link(videoOfLength(240), 'job');
    await user.reach('job', withDone(2));
    const events = user.stream('job');
    await events.next();

    assert.equal((await user.remove('job')).status, 204);
    assert.equal((await Array.fromAsync(events)).at(-1).event, 'deleted');
    assert.deepEqual(await spending(user), [
      ['job:0', -1],
      ['job:2', -1],
      ['job:2:refund', 1],
    ]);
    await until(
      () =>
        !existsSync(server.context.storage.audio(ownedKey(user.userId, 'job'))),
    );
    for (const reply of [
      await user.poll('job'),
      await user.link(videoOfLength(240), 'job'),
      await user.segment('job', 0),
      await user.post('/jobs/job/retry'),
    ]) {
      assert.deepEqual(refusal(reply), [410, 'job_deleted']);
    }
    assert.equal((await user.remove('job')).status, 204);
  });

  test('that the server never saw still stops a late segment', async () => {
    const user = await server.account(1);
    await user.remove('job');
    assert.deepEqual(refusal(await user.segment('job', 0)), [
      410,
      'job_deleted',
    ]);
  });

  test("or reading it, never reaches another person's", async () => {
    const [owner, other] = [await server.account(1), await server.account(1)];
    await owner.link(videoOfLength(5), 'job');
    await owner.reach('job');
    for (const route of ['segments', 'stream', 'segments/0/audio']) {
      assert.deepEqual(refusal(await other.get(`/jobs/job/${route}`)), [
        404,
        'job_not_found',
      ]);
    }
    await other.remove('job');
    assert.equal((await owner.poll('job')).job.status, 'done');
  });
});
