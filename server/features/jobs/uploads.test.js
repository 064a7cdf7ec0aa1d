import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { encodeWav } from '../../../core/wav.js';
import { videoOfLength } from '../../testing/standIn/index.js';
import { segmentForm, until, wavOf } from '../../testing/client.js';
import {
  range,
  refusal,
  spending,
  useStandIn,
} from '../../testing/standInSuite.js';

const RETRY_SEC = 600;
const server = useStandIn({
  on: 'PostgreSQL',
  segmentMs: 0,
  slots: 1,
  limits: { retryDelaysSec: [RETRY_SEC] },
});
const AT_ONCE = { options: { headers: { prefer: 'respond-async' } } };

describe('an uploaded segment', () => {
  test('makes its job, which is done only once the last has come', async () => {
    const user = await server.account(5);
    const first = await user.segment('job', 0, {
      audio: wavOf(30),
      vocabulary: '["阿明"]',
    });
    assert.deepEqual([first.status, first.segment.status], [200, 'done']);
    assert.equal(
      first.segment.words.map(({ w }) => w).join(''),
      first.segment.text,
    );
    assert.deepEqual(server.heard[0].vocabulary, ['阿明']);
    assert.equal((await user.poll('job')).job.status, 'partial');

    await user.segment('job', 2, { audio: wavOf(5.5), last: true });
    assert.equal((await user.poll('job')).job.status, 'partial');
    await user.segment('job', 1, { audio: wavOf(30.5) });
    const { job } = await user.poll('job');
    assert.deepEqual(
      [job.status, job.durationSec, job.segmentCount, job.price],
      ['done', 65, 3, 2],
    );
    assert.deepEqual(await spending(user), [
      ['job:0', -1],
      ['job:2', -1],
    ]);
  });

  test('whose reply was lost at balance 0 gives the first result again', async () => {
    const user = await server.account(1);
    server.faults.dropResponse('POST /segments');
    await assert.rejects(user.segment('job', 4));
    server.faults.recognitionDown();
    assert.equal((await user.segment('job', 4)).segment.status, 'done');
    assert.equal(server.heard.length, 1);
    assert.deepEqual(await spending(user), [['job:4', -1]]);
  });

  test('is 202 while it runs, and 422 with other audio', async () => {
    const user = await server.account(1);
    server.faults.holdSegments();
    assert.equal((await user.segment('job', 0, AT_ONCE)).status, 202);
    assert.equal((await user.segment('job', 0, AT_ONCE)).status, 202);
    assert.deepEqual(
      refusal(await user.segment('job', 0, { audio: wavOf(2, 9) })),
      [422, 'key_conflict'],
    );
    server.faults.releaseSegments();
    assert.equal((await user.segment('job', 0)).status, 200);
  });

  test('gets 402 only in an unpaid minute, and never for a free tail', async () => {
    const user = await server.account(1);
    assert.equal((await user.segment('job', 1)).status, 200);
    assert.equal((await user.segment('job', 0)).status, 200);
    const refused = await user.segment('job', 2);
    assert.deepEqual(
      [...refusal(refused), refused.needed, refused.balance],
      [402, 'insufficient_credit', 1, 0],
    );
    assert.equal(
      (await user.segment('job', 2, { audio: wavOf(0.9), last: true })).status,
      200,
    );
    assert.equal((await user.poll('job')).job.status, 'done');
  });

  test('that is a tail pays for the minute before it, if it comes first', async () => {
    const tail = { audio: wavOf(0.99), last: true };
    const user = await server.account(0);
    assert.deepEqual(refusal(await user.segment('job', 1, tail)), [
      402,
      'insufficient_credit',
    ]);
    await user.topUp(1);
    assert.equal((await user.segment('job', 2, tail)).status, 200);
    await user.segment('job', 0);
    await user.segment('job', 1);
    const { job } = await user.poll('job');
    assert.deepEqual([job.status, job.charged], ['done', 1]);
  });

  test('lies within 3 hours, but for a free tail', async () => {
    const user = await server.account(1);
    for (const form of [
      { audio: wavOf(30), last: true },
      { audio: wavOf(0.9) },
    ]) {
      assert.deepEqual(refusal(await user.segment('job', 360, form)), [
        422,
        'bad_segment',
      ]);
    }
    await user.segment('job', 359);
    const tail = { audio: wavOf(0.9), last: true };
    assert.equal((await user.segment('job', 360, tail)).status, 200);
  });

  test('that comes before the one ahead of it is joined without a lead-in', async () => {
    const user = await server.account(2);
    for (const index of [1, 0, 2]) {
      await user.segment('job', index);
    }
    assert.deepEqual(
      server.heard.map(({ previous, nextBeganAlone }) => [
        previous?.startSec,
        nextBeganAlone,
      ]),
      [
        [undefined, false],
        [undefined, true],
        [29.5, false],
      ],
    );
  });

  test('shows when it will be retried', async () => {
    const user = await server.account(1);
    server.faults.failSegment(0);
    const sentAt = Date.now();
    await user.segment('job', 0, AT_ONCE);
    const { segments } = await user.reach(
      'job',
      state => state.segments[0]?.attempts > 0,
    );
    const [{ status, retryAt, error }] = segments;
    assert.deepEqual([status, error.code], ['transcribing', 'engine_failed']);
    assert.ok(Date.parse(retryAt) >= sentAt + RETRY_SEC * 1000);
    await user.remove('job');
  });

  test('can be heard again, in ranges', async () => {
    const user = await server.account(1);
    await user.segment('job', 0, { audio: wavOf(2, 7) });
    const reply = await user.request(
      'GET',
      '/jobs/job/segments/0/audio',
      undefined,
      {
        headers: { range: 'bytes=0-99' },
      },
    );
    assert.equal(reply.status, 206);
    assert.deepEqual(await reply.bytes(), wavOf(2, 7).slice(0, 100));
    assert.deepEqual(refusal(await user.get('/jobs/job/segments/1/audio')), [
      404,
      'segment_not_found',
    ]);
  });

  test('with a header that a killed recorder left is the same audio', async () => {
    const user = await server.account(1);
    await user.segment('job', 0);
    assert.equal(
      (await user.segment('job', 0, { audio: wavOf(2).fill(0, 40, 44) }))
        .status,
      200,
    );
  });

  test('that is unusable is refused with the cause, free', async () => {
    const user = await server.account(5);
    for (const [index, form, status, cause] of [
      [0, { audio: new Uint8Array(999) }, 422, /not a WAV/],
      [0, { audio: wavOf(0) }, 422, /empty/],
      [0, { audio: encodeWav(new Int16Array(99), 44100) }, 422, /44100 Hz/],
      [0, { audio: wavOf(32) }, 422, /at most 31 s/],
      [0, { audio: wavOf(90) }, 413, /too large/],
      [361, {}, 422, /3 hours/],
      ['01', {}, 400, /idempotencyKey must be jobId:index/],
      [0, { language: 'fr' }, 400, /yue or mixed or auto/],
      [0, { vocabulary: '阿明' }, 400, /JSON array/],
      [0, { vocabulary: '[1]' }, 400, /must be string/],
    ]) {
      const reply = await user.segment('job', index, form);
      assert.equal(reply.status, status);
      assert.match(reply.message, cause);
    }
    const noAudio = segmentForm({ idempotencyKey: 'job:0' }, wavOf(1));
    noAudio.delete('audio');
    assert.match(
      (await user.post('/segments', noAudio)).message,
      /no file named audio/,
    );
    assert.match((await user.post('/segments', {})).message, /multipart/);
    server.faults.recognitionDown();
    assert.deepEqual(refusal(await user.segment('job', 0)), [
      503,
      'engine_unavailable',
    ]);
    assert.deepEqual(refusal(await user.poll('job')), [404, 'job_not_found']);
    assert.equal(await user.balance(), 5);
  });

  test("cannot lie past the job's end, or end it early", async () => {
    const user = await server.account(5);
    await user.segment('job', 1, { last: true });
    assert.deepEqual(refusal(await user.segment('job', 2)), [
      422,
      'bad_segment',
    ]);
    assert.deepEqual(refusal(await user.segment('job', 0, { last: true })), [
      422,
      'bad_segment',
    ]);
    assert.equal(await user.balance(), 4);
  });
});

describe('one worker', () => {
  test("takes another person's reel and recording next, behind three long links", async () => {
    const [busy, viewer, recorder] = [
      await server.account(99),
      await server.account(1),
      await server.account(1),
    ];
    server.faults.holdSegments();
    for (const i of range(3)) {
      await busy.link(videoOfLength(600), `long${i}`);
      // A link that has to wait for its next segment counts as idle again.
      const second = `/jobs/long${i}/segments/1/audio`;
      await until(async () => (await busy.request('HEAD', second)).ok);
    }
    server.faults.holdSegments(1);
    await until(() => server.heard.some(({ index }) => index === 1));
    const held = server.heard.length;
    await viewer.link(videoOfLength(20), 'reel', { language: 'yue' });
    await viewer.reach('reel', ({ job }) => job.status === 'processing');
    await recorder.segment('live', 0, { ...AT_ONCE, language: 'mixed' });
    server.faults.releaseSegments();
    await Promise.all([viewer.reach('reel'), recorder.reach('live')]);

    const next = server.heard.slice(held, held + 2);
    assert.deepEqual(next.map(({ language }) => language).sort(), [
      'mixed',
      'yue',
    ]);
    await Promise.all(range(3).map(i => busy.remove(`long${i}`)));
  });
});
