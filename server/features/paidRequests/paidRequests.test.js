import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { ApiError } from '../../plumbing/errors.js';
import { ownedKey, writeDurably } from '../../plumbing/storage/files.js';
import { removeStrayFiles } from '../../plumbing/storage/strayFiles.js';
import { until } from '../../testing/client.js';
import { range, spending, useStandIn } from '../../testing/standInSuite.js';
import {
  expireResults,
  refundAbandoned,
  releaseAllAttempts,
} from './records.js';

const server = useStandIn({
  on: 'PostgreSQL',
  limits: { sweepSec: 0.05, runningRequestsPerUser: 2 },
});

async function payer(credits) {
  const user = await server.account(credits);
  const { paid } = server.context;
  const request = extra => ({
    userId: user.userId,
    refKey: 'key',
    reason: 'tts',
    credits: 1,
    content: ['你好'],
    assertReady() {},
    ...extra,
  });
  return {
    ...user,
    run: (work, extra) => paid.run(request(extra), work),
    wouldStart: extra => paid.wouldStart(request(extra)),
    follow: () => paid.follow(user.userId, 'key'),
  };
}

const succeed = async () => 'result';
const mustNotRun = () => assert.fail('The work ran');
const untilAborted = async ({ signal }) => {
  signal.throwIfAborted();
  await once(signal, 'abort');
  throw signal.reason;
};
const gate = () => Promise.withResolvers();
const NO_WAIT = { waitMs: 0 };
const REFUNDED = [
  ['key', -1],
  ['key:refund', 1],
];
const KEEP_SEC = 3600;

const age = ({ userId }, seconds) =>
  server.context.db
    .updateTable('paidRequests')
    .set({ expiresAt: sql`expires_at - make_interval(secs => ${seconds})` })
    .where('userId', '=', userId)
    .execute();

// Resolves to the gate on which the work waits.
async function startAndLoseLease(user) {
  const { db, limits } = server.context;
  const stalled = gate();
  await user.run(() => stalled.promise, NO_WAIT);
  // Work renews its lease as it starts, which would undo an earlier release.
  const firstLeaseEnd = sql`created_at + make_interval(secs => ${limits.requestLeaseSec})`;
  await until(() =>
    db
      .selectFrom(['paidRequests as request', 'ledger'])
      .select('key')
      .where(eb =>
        eb.and({
          'request.userId': user.userId,
          'ledger.userId': user.userId,
          'ledger.refKey': 'key',
        }),
      )
      .where('leaseUntil', '>', firstLeaseEnd)
      .executeTakeFirst(),
  );
  await releaseAllAttempts(db);
  return stalled;
}

test('racing duplicates run once and are charged once, and replay at balance 0', async () => {
  const user = await payer(2);
  let runs = 0;
  const work = async () => ++runs;
  const states = await Promise.all(
    range(8).map(() => user.run(work, { credits: 2 })),
  );
  assert.deepEqual(
    states.map(({ result }) => result),
    Array(8).fill(1),
  );
  assert.equal(
    (await user.run(mustNotRun, { credits: 2, assertReady: mustNotRun }))
      .result,
    1,
  );
  assert.deepEqual(await spending(user), [['key', -2]]);
});

test('other content, a down engine and a short balance are refused, free', async () => {
  const user = await payer(2);
  const down = () => {
    throw new ApiError(503, 'engine_unavailable', 'Down');
  };
  assert.equal(await user.wouldStart(), true);
  await user.run(succeed, { content: [Uint8Array.of(1)] });
  assert.equal(await user.wouldStart({ content: [Buffer.of(1)] }), false);
  for (const [extra, code] of [
    [{ content: [Uint8Array.of(2)] }, 'key_conflict'],
    [{ refKey: 'other', assertReady: down }, 'engine_unavailable'],
    [{ refKey: 'other', credits: 2 }, 'insufficient_credit'],
  ]) {
    await assert.rejects(user.wouldStart(extra), { code });
    await assert.rejects(user.run(mustNotRun, extra), { code });
  }
  assert.equal(await user.balance(), 1);
});

test('a follower sees progress, then the result and its files', async () => {
  const user = await payer(1);
  const finish = gate();
  const started = await user.run(async ({ folder, report }) => {
    await writeFile(path.join(folder, 'part'), '一');
    await report({ made: 1 });
    return finish.promise;
  }, NO_WAIT);
  assert.equal(started.status, 'running');
  let last;
  for await (last of user.follow()) {
    if (last.progress?.made === 1) {
      finish.resolve(['whole']);
    }
  }
  assert.deepEqual(last.result, ['whole']);
  assert.equal(await readFile(path.join(last.folder, 'part'), 'utf8'), '一');
});

test('a failure is refunded and told once; the key then runs free', async () => {
  const user = await payer(1);
  const fail = gate();
  await user.run(
    () => fail.promise.then(() => assert.fail('private detail')),
    NO_WAIT,
  );
  fail.resolve();
  await until(async () => (await user.balance()) === 1);
  await assert.rejects(user.run(mustNotRun), {
    status: 500,
    code: 'engine_failed',
    message: 'The engine failed.',
    details: { refunded: true },
  });
  await assert.rejects(user.run(() => Promise.reject(new Error('again'))));
  assert.equal((await user.run(succeed)).result, 'result');
  assert.deepEqual(await spending(user), REFUNDED);
});

test('an expired result loses its files, and is made again free', async () => {
  const user = await payer(1);
  const { folder } = await user.run(succeed, { keepSec: KEEP_SEC });
  await age(user, KEEP_SEC);
  await until(() => !existsSync(folder));
  assert.equal((await user.run(async () => 'again')).result, 'again');
  assert.deepEqual(await spending(user), [['key', -1]]);
});

test('a result that is asked for again is kept afresh, so no sweep takes it mid-reply', async () => {
  const user = await payer(1);
  const kept = await user.run(succeed, { keepSec: KEEP_SEC });
  for (const share of [0.75, 0.75]) {
    await age(user, share * KEEP_SEC);
    await expireResults(server.context);
    assert.deepEqual(await user.run(mustNotRun, { keepSec: KEEP_SEC }), kept);
  }
});

test('a meter charges the first request of each minute', async () => {
  const user = await payer(2);
  for (const window of [1, 0, 5, 7, 6]) {
    const meter = { group: 'watch', minute: Math.floor(window / 6) };
    await user.run(succeed, {
      refKey: `watch:${window}`,
      reason: 'translate',
      meter,
    });
  }
  assert.deepEqual(await spending(user), [
    ['watch:1', -1],
    ['watch:7', -1],
  ]);
});

test('deleting the job erases its results, and stops and refunds running work', async () => {
  const user = await payer(2);
  const kept = await user.run(succeed, { refKey: 'kept', jobId: 'job' });
  const running = assert.rejects(user.run(untilAborted, { jobId: 'job' }), {
    code: 'job_deleted',
  });
  await until(async () => (await user.balance()) === 0);
  await user.remove('job');
  await running;
  await server.context.paid.settled();
  assert.ok(!existsSync(kept.folder));
  await assert.rejects(user.run(mustNotRun, { refKey: 'kept', jobId: 'job' }), {
    code: 'job_deleted',
  });
  assert.deepEqual(await spending(user), [['kept', -1], ...REFUNDED]);
});

test('work whose process died is taken over, and the first attempt may not write', async () => {
  const user = await payer(1);
  const stalled = await startAndLoseLease(user);
  assert.equal((await user.run(succeed)).result, 'result');
  stalled.resolve('stale');
  await server.context.paid.settled();
  assert.equal((await user.run(mustNotRun)).result, 'result');
  assert.deepEqual(await spending(user), [['key', -1]]);
});

test('abandoned work is refunded, and stays so when it wakes', async () => {
  const user = await payer(1);
  const stalled = await startAndLoseLease(user);
  await refundAbandoned({
    ...server.context,
    limits: { abandonedRequestSec: 0 },
  });
  stalled.resolve('stale');
  await server.context.paid.settled();
  await assert.rejects(user.run(mustNotRun), { code: 'interrupted' });
  assert.deepEqual(await spending(user), REFUNDED);
});

test('one account may run only so much at once', async () => {
  const user = await payer(3);
  const finish = gate();
  const start = refKey =>
    user.run(() => finish.promise, { refKey, ...NO_WAIT });
  await Promise.all([start('a'), start('b')]);
  await assert.rejects(start('c'), { code: 'too_many_requests' });
  finish.resolve(null);
  await server.context.paid.settled();
});

test('tidying removes what a killed process left, and nothing in use', async () => {
  const user = await payer(2);
  const { storage } = server.context;
  const { folder } = await user.run(async work =>
    writeFile(path.join(work.folder, 'clip'), ''),
  );
  await user.segment('live', 0);
  await user.remove('gone');
  const strays = [
    path.join(folder, '..', 'dead-attempt', 'clip'),
    storage.audio(ownedKey(user.userId, 'gone'), '0.wav'),
  ];
  await Promise.all(strays.map(file => writeDurably(file, '')));
  await utimes(path.dirname(folder), 0, 0);
  await removeStrayFiles(server.context);
  assert.deepEqual([...strays, path.join(folder, 'clip')].map(existsSync), [
    false,
    false,
    true,
  ]);
});

const stateOf = async (user, refKey = 'key') => {
  const { state, charged, refunded } = await user.get(
    `/requests?refKey=${refKey}`,
  );
  return [state, charged, refunded];
};
const erase = (user, refKey = 'key') =>
  user.call('DELETE', `/requests?refKey=${refKey}`);

test('its sender can ask what became of a request or a segment', async () => {
  const user = await payer(3);
  assert.deepEqual(await stateOf(user), ['unknown', 0, false]);
  const work = gate();
  await user.run(() => work.promise, { credits: 2, ...NO_WAIT });
  assert.deepEqual(await stateOf(user), ['running', 2, false]);
  assert.deepEqual(await stateOf(await payer(0)), ['unknown', 0, false]);
  work.reject(new Error('broken'));
  await assert.rejects(Array.fromAsync(user.follow()));
  assert.deepEqual(await stateOf(user), ['refunded', 0, true]);
  await user.run(succeed, { credits: 2 });
  assert.deepEqual(await stateOf(user), ['done', 0, true]);

  await user.segment('job', 0);
  assert.deepEqual(await stateOf(user, 'job:0'), ['done', 1, false]);
  assert.deepEqual(await stateOf(user, 'job:1'), ['unknown', 0, false]);
  await user.remove('job');
  assert.deepEqual(await stateOf(user, 'job:0'), ['erased', 1, false]);
});

test('an erased result is gone for good, as is a key erased before it came', async () => {
  const user = await payer(2);
  const { folder } = await user.run(succeed);
  for (const refKey of ['key', 'late']) {
    assert.equal((await erase(user, refKey)).status, 204);
    await assert.rejects(user.run(mustNotRun, { refKey }), {
      status: 410,
      code: 'request_erased',
    });
  }
  assert.equal(existsSync(folder), false);
  assert.deepEqual(await stateOf(user), ['erased', 1, false]);
});

test('erasing running work refunds it, unless some of a speech could be heard', async () => {
  const user = await payer(2);
  await user.run(untilAborted, NO_WAIT);
  await erase(user);
  const reported = gate();
  await user.run(
    ({ report, signal }) =>
      report({ made: 1 })
        .then(reported.resolve)
        .then(() => untilAborted({ signal })),
    { refKey: 'heard', ...NO_WAIT },
  );
  await reported.promise;
  await erase(user, 'heard');
  assert.deepEqual(await spending(user), [...REFUNDED, ['heard', -1]]);
});

test('work that waives its price ends with its result, refunded', async () => {
  const user = await payer(1);
  await user.run(async ({ waive }) => waive() && 'same', { jobId: 'job' });
  const stored = { userId: user.userId, jobId: 'job', reason: 'tts' };
  assert.deepEqual(await server.context.paid.results(stored), ['same']);
  assert.deepEqual(await spending(user), REFUNDED);
});
