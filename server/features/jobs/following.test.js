import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, test } from 'node:test';
import { videoOfLength } from '../../testing/standIn/index.js';
import { ownedKey } from '../../plumbing/storage/files.js';
import { until, untilFinal } from '../../testing/client.js';
import {
  QUICK_RETRIES,
  range,
  refusal,
  segmentsOf,
  spending,
  useStandIn,
} from '../../testing/standInSuite.js';
import { mayHaveDrafts } from './drafts.js';

const server = useStandIn({
  on: 'PostgreSQL',
  segmentMs: 0,
  limits: {
    ...QUICK_RETRIES,
    heartbeatSec: 0.05,
    streamsPerUser: 2,
    groupingWaitSec: 0.2,
  },
});

describe('the stream', () => {
  test('left after segment 3 and resumed later gives the rest once, in order', async () => {
    const user = await server.account(12);
    server.faults.holdSegments(4);
    await user.link(videoOfLength(720), 'job');
    let cursor;
    for await (const event of user.stream('job')) {
      ({ cursor } = event);
      if (event.event === 'segment' && event.data.index === 3) {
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

describe('drafts', () => {
  const eventsUntil = async (events, isLast) => {
    const seen = [];
    do {
      seen.push((await events.next()).value);
    } while (!isLast(seen.at(-1)));
    return seen;
  };

  test('have no id, fit in a signal however long, and precede their segment', async t => {
    const user = await server.account(1);
    const { recognition } = server.engines;
    const { transcribe } = recognition;
    t.mock.method(recognition, 'transcribe', (request, { signal, onUpdate }) =>
      transcribe(request, {
        signal,
        onUpdate: ({ text }) =>
          onUpdate({ text: text + '\x01𨋢'.repeat(9000) }),
      }),
    );
    server.faults.holdSegments();
    await user.link(videoOfLength(20), 'job');
    const events = user.stream('job');
    const { cursor, data } = (
      await eventsUntil(events, ({ event }) => event === 'draft')
    ).at(-1);
    assert.deepEqual([cursor, data.index], [NaN, 0]);
    assert.match(data.text, /^大家好/);
    server.faults.releaseSegments();
    const rest = await Array.fromAsync(events);
    assert.deepEqual(
      rest.map(({ event }) => event),
      ['segment', 'job'],
    );
    assert.equal(rest[0].data.phrases, undefined);
  });

  test('end for an account that keeps deleting for the refund', async () => {
    const { userId, ...user } = await server.account(1);
    const context = {
      ...server.context,
      limits: { refundsWithDraftsPerDay: 1 },
    };
    assert.equal(await mayHaveDrafts(context, userId), true);
    server.faults.holdSegments();
    await user.segment('job', 0, {
      options: { headers: { prefer: 'respond-async' } },
    });
    await user.remove('job');
    assert.equal(await mayHaveDrafts(context, userId), false);
  });
});

describe('speakers', () => {
  const group = (user, body) =>
    untilFinal(() => user.post('/jobs/job/speakers', body));

  test('are grouped once as the job ends, and again, free, for a stated number', async t => {
    const { mock } = t.mock.method(server.engines.recognition, 'regroup');
    const user = await server.account(1);
    server.faults.holdSegments(1);
    await user.link(videoOfLength(60), 'job');
    assert.equal((await user.post('/jobs/job/speakers')).status, 202);
    server.faults.releaseSegments();
    await until(() => mock.callCount() === 1);
    const speakersOf = ({ count, turns }) => [
      count,
      turns.map(({ speaker }) => speaker).join(''),
    ];
    assert.deepEqual(speakersOf(await group(user)), [2, '010101']);
    assert.deepEqual(speakersOf(await group(user, { count: 3 })), [
      3,
      '012012',
    ]);
    await group(user, { count: 3 });
    assert.equal(mock.callCount(), 2);
    const { phrases, voiceModel } = mock.calls[0].arguments[0].segments[1];
    assert.deepEqual([phrases, voiceModel], [[{ index: 1 }], 'scripted']);
    assert.equal((await group(user, { count: 0 })).status, 400);
    assert.equal((await group(await server.account())).status, 404);
  });

  test('follow a job that grows, and a failure can be tried again', async t => {
    const user = await server.account(1);
    await user.segment('job', 0);
    const { mock } = t.mock.method(server.engines.recognition, 'regroup');
    mock.mockImplementationOnce(async () => assert.fail());
    assert.deepEqual(refusal(await group(user)), [500, 'engine_failed']);
    assert.equal((await group(user)).turns.length, 1);
    await user.segment('job', 1);
    assert.equal((await group(user)).turns.length, 2);
  });
});

describe('deleting a job', () => {
  test('erases it, refunds unfinished work, ends its stream and is final', async () => {
    const user = await server.account(5);
    server.faults.holdSegments(2);
    await user.link(videoOfLength(240), 'job');
    await until(() => server.heard.some(({ index }) => index === 2));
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
