// Separate API and worker processes on PostgreSQL.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { connectPostgres } from './plumbing/database/index.js';
import { openQueue } from './plumbing/database/queue.js';
import { failOverdueJobs } from './features/jobs/transcriber.js';
import { LIMITS } from './limits.js';
import { createLog } from './plumbing/log.js';
import { videoOfLength } from './testing/standIn/index.js';
import { createClient, newAccount, until } from './testing/client.js';
import { API, startCluster, WORKER } from './testing/cluster.js';
import { descendantsOf, signalProcess } from './testing/processes.js';
import { query, startPostgres } from './testing/postgres.js';
import { PATIENT, refusal, spending } from './testing/standInSuite.js';

const AT_ONCE = { options: { headers: { prefer: 'respond-async' } } };

let postgres;
let cluster;
let worker;

before(async () => {
  postgres = await startPostgres();
  cluster = await startCluster({
    roles: [API],
    env: { DATABASE_URL: postgres.url },
    limits: PATIENT,
  });
  await newAccount(cluster);
});
after(async () => {
  await cluster.close();
  await postgres.close();
});

const isReady = async () =>
  (await createClient(cluster.url).get('/health')).ready;
const untilClaimed = () =>
  until(
    async () =>
      (
        await query(
          postgres.url,
          'select from segments where lease is not null',
        )
      ).rowCount,
  );

// Its next segment stays unfinished, however long the test takes.
async function freezeEngine(t) {
  const [{ pid }] = await descendantsOf([worker.child.pid]);
  signalProcess(pid, 'SIGSTOP');
  t.after(() => signalProcess(pid, 'SIGCONT'));
  return pid;
}

async function passDeadline() {
  const log = createLog('silent');
  await query(
    postgres.url,
    'update segments set deadline = now() where task is not null',
  );
  const database = await connectPostgres(postgres.url, log);
  const { queue, signals } = await openQueue(database, log);
  await failOverdueJobs({ ...database, queue, signals, limits: LIMITS });
  await queue.close();
  await database.close();
}

test('an API process takes work only once a worker is ready', async () => {
  const user = await newAccount(cluster, 1);
  assert.deepEqual(refusal(await user.segment('job', 0)), [
    503,
    'engine_unavailable',
  ]);
  worker = await cluster.add(WORKER);
  await until(isReady);
  await user.link(videoOfLength(5), 'job');
  assert.equal(
    (await Array.fromAsync(user.stream('job'))).at(-1).data.status,
    'done',
  );
});

test('a stalled worker that wakes after the refund writes nothing', async t => {
  const user = await newAccount(cluster, 2);
  const engine = await freezeEngine(t);
  await user.segment('job', 0, AT_ONCE);
  await untilClaimed();
  worker.child.kill('SIGSTOP');
  await passDeadline();
  assert.deepEqual(await spending(user), [
    ['job:0', -1],
    ['job:0:refund', 1],
  ]);

  signalProcess(engine, 'SIGCONT');
  worker.child.kill('SIGCONT');
  await until(isReady);
  // The worker has one slot, so it is through with the first before this ends.
  await user.segment('next', 0);
  const [{ status, error }] = (await user.poll('job')).segments;
  assert.deepEqual([status, error.code], ['failed', 'timed_out']);
  assert.equal((await user.segment('job', 0)).segment.status, 'done');
  assert.equal(await user.balance(), 1);
});

test('a worker stops cleanly, and its segment goes on without losing an attempt', async t => {
  const user = await newAccount(cluster, 1);
  const engine = await freezeEngine(t);
  await user.segment('job', 0, AT_ONCE);
  await untilClaimed();
  assert.equal(await worker.stop('SIGTERM'), 0);
  assert.equal(signalProcess(engine, 0), false);

  await worker.start();
  const [{ status, attempts }] = (await user.reach('job')).segments;
  assert.deepEqual([status, attempts, await user.balance()], ['done', 0, 0]);
});

test("a worker's drafts reach a stream in another process", async () => {
  await worker.stop();
  await cluster.add({ ...WORKER, segmentMs: 600_000 });
  await until(isReady);
  const user = await newAccount(cluster, 1);
  await user.segment('job', 0, AT_ONCE);
  for await (const { event, data } of user.stream('job')) {
    if (event === 'draft') {
      assert.match(data.text, /^大家好/);
      break;
    }
  }
});
