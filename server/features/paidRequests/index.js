/**
 * The one way to do paid work other than transcription.
 *
 *   const state = await paid.run(request, async ({signal, folder, report, waive}) => result);
 *
 * `request`:
 *   userId, refKey, reason, credits   the charge, made once per key
 *   content      a list of JSON values and byte arrays; the same key with other
 *                content is refused with 422
 *   assertReady  throws if the engine is down; called only when work would start
 *   jobId?       deleting that job erases the result, and refunds running work
 *   meter?       {group, minute}: only the first request in a minute is charged
 *   keepSec?     the result and its files expire this long after the last
 *                request for them; the same key then runs free
 *   waitMs?      how long to wait for the result; by default, until it ends
 *
 * The work runs in this process and outlives the HTTP request. It returns JSON.
 *   signal            aborts on deletion, shutdown or the deadline
 *   folder            an empty folder, whose files are kept with the result
 *   report(progress)  stores JSON for followers; await it, after writing any
 *                     file that it names
 *   waive()           makes the work free: it is refunded as its result is stored
 *
 * A state is `{status: 'running', progress, folder}` or `{status: 'done',
 * result, folder}`. `paid.follow(userId, refKey, signal)` yields the state now
 * and at each change, from any process, and ends with `done` or the signal.
 *
 * `paid.wouldStart(request)` writes nothing. It refuses what `run` would, and
 * is false for a key that is running or has its outcome.
 *
 * `paid.results({userId, jobId, reason})` lists the results stored for a job.
 *
 * Work that throws is refunded. Its error is thrown, with `refunded: true`, to
 * whoever waits or else to the next sender; after that the key runs again free.
 * If the process dies, sending again takes the work over; otherwise it is
 * refunded within a minute.
 */
import { sql } from 'kysely';
import {
  charge,
  entryDue,
  keyConflict,
  refund,
  withAccount,
} from '../credits/ledger.js';
import { json, secondsFromNow } from '../../plumbing/database/index.js';
import { ApiError, publicError, timedOut } from '../../plumbing/errors.js';
import { assertNotDeleted } from '../jobs/lookups.js';
import {
  makeFolder,
  ownedKey,
  remove,
  sha256,
  syncTree,
} from '../../plumbing/storage/files.js';
import {
  announceAttempt,
  assertRoom,
  erased,
  failAttempt,
  findRequest,
  interrupted,
  keepResult,
  saveAttempt,
  takeFailure,
  updateAttempt,
} from './records.js';

const fingerprintOf = ({ reason, jobId, content }) =>
  sha256(
    JSON.stringify([
      reason,
      jobId,
      ...content.map(part => (ArrayBuffer.isView(part) ? sha256(part) : part)),
    ]),
  );

const needsAttempt = row =>
  !row ||
  row.status === 'expired' ||
  (row.status === 'failed' && row.errorSeen) ||
  (row.status === 'running' && !row.alive);

export function createPaidRequests(context) {
  const { db, limits, log, signals, stopping, storage } = context;
  const running = new Set();

  // Whether the request needs a new attempt, and may have one.
  async function admit(trx, request) {
    const { userId, refKey, jobId } = request;
    if (jobId) {
      await assertNotDeleted(trx, ownedKey(userId, jobId));
    }
    const row = await findRequest(trx, ownedKey(userId, refKey));
    if (row?.status === 'erased') {
      throw erased();
    }
    if (row && row.fingerprint !== fingerprintOf(request)) {
      throw keyConflict(refKey);
    }
    if (!needsAttempt(row)) {
      return false;
    }
    request.assertReady();
    await assertRoom(trx, limits, userId);
    return true;
  }

  async function wouldStart(request) {
    const starts = await admit(db, request);
    if (starts) {
      await entryDue(db, request);
    }
    return starts;
  }

  const begin = request =>
    withAccount(context, request.userId, async trx => {
      // Or a result could expire between being found and being sent.
      if (request.keepSec !== undefined) {
        await keepResult(trx, request);
      }
      if (!(await admit(trx, request))) {
        return null;
      }
      await charge(trx, request);
      return saveAttempt(trx, limits, request, fingerprintOf(request));
    });

  // Renews the lease until `ended`, and returns once it is another's.
  async function holdLease(attempt, ended) {
    const recheckSec = limits.requestLeaseSec / 3;
    const leaseUntil = secondsFromNow(limits.requestLeaseSec);
    const renew = () => updateAttempt(db, attempt, { leaseUntil });
    const options = { signal: ended, recheckSec };
    for await (const isOurs of signals.watch(attempt.key, renew, options)) {
      if (!isOurs) {
        return;
      }
    }
  }

  async function perform(attempt, { work, keepSec, folder, signal }) {
    await makeFolder(folder);
    const report = progress =>
      announceAttempt(context, attempt, { progress: json(progress) });
    let waived = false;
    const waive = () => (waived = true);
    const result = await work({ signal, folder, report, waive });
    await syncTree(folder);
    return announceAttempt(
      context,
      attempt,
      {
        status: 'done',
        progress: null,
        result: json(result),
        expiresAt: keepSec === undefined ? null : secondsFromNow(keepSec),
      },
      trx => waived && refund(trx, attempt),
    );
  }

  async function execute(attempt, work, keepSec) {
    const folder = storage.results(attempt.key, attempt.lease);
    const ended = new AbortController();
    const deadline = AbortSignal.timeout(limits.requestDeadlineSec * 1000);
    const signal = AbortSignal.any([ended.signal, deadline, stopping]);
    const holding = holdLease(attempt, signal).finally(() => ended.abort());
    const [outcome] = await Promise.allSettled([
      perform(attempt, { work, keepSec, folder, signal }).finally(() =>
        ended.abort(),
      ),
      holding,
    ]);
    if (outcome.status === 'rejected') {
      await giveUp(attempt, deadline.aborted ? timedOut() : outcome.reason);
    }
    // Asked afresh, since a commit may land and yet report an error.
    const row = await findRequest(db, attempt.key);
    if (row.status !== 'done' || row.lease !== attempt.lease) {
      await remove(folder);
    }
  }

  async function giveUp(attempt, cause) {
    if (stopping.aborted) {
      await announceAttempt(context, attempt, { leaseUntil: sql`now()` });
      return;
    }
    const error = publicError(cause, 'engine_failed', 'The engine failed.');
    if (await failAttempt(context, attempt, error)) {
      log.warn({ err: cause, reason: attempt.reason }, 'Paid work failed');
    }
  }

  async function stateOf(row) {
    if (!row || row.status === 'expired') {
      throw new ApiError(404, 'not_found', 'No result is kept for that key.');
    }
    if (row.status === 'erased') {
      if (row.jobId) {
        await assertNotDeleted(db, ownedKey(row.userId, row.jobId));
      }
      throw erased();
    }
    if (row.status === 'failed') {
      throw await takeFailure(db, row);
    }
    const { status, progress, result } = row;
    const folder = storage.results(row.key, row.lease);
    if (status === 'done') {
      return { status, result, folder };
    }
    if (!row.alive) {
      throw interrupted();
    }
    return { status, progress, folder };
  }

  async function* follow(userId, refKey, signal) {
    const key = ownedKey(userId, refKey);
    const read = async () => stateOf(await findRequest(db, key));
    for await (const state of signals.watch(key, read, {
      signal: AbortSignal.any([stopping, ...(signal ? [signal] : [])]),
    })) {
      yield state;
      if (state.status === 'done') {
        return;
      }
    }
    if (stopping.aborted) {
      throw interrupted();
    }
  }

  async function run(request, work) {
    const { userId, refKey, keepSec, waitMs } = request;
    const attempt = await begin(request);
    if (attempt) {
      const execution = execute(attempt, work, keepSec)
        // The lease then lapses, and the sweep refunds the request.
        .catch(err => log.error({ err }, 'Paid work could not be settled'))
        .finally(() => running.delete(execution));
      running.add(execution);
    }
    const patience = waitMs === undefined ? null : AbortSignal.timeout(waitMs);
    let latest;
    for await (const state of follow(userId, refKey, patience)) {
      latest = state;
    }
    return latest;
  }

  async function results({ userId, jobId, reason }) {
    const rows = await db
      .selectFrom('paidRequests')
      .select('result')
      .where(eb => eb.and({ userId, jobId, reason, status: 'done' }))
      .execute();
    return rows.map(({ result }) => result);
  }

  return {
    run,
    follow,
    wouldStart,
    results,
    settled: () => Promise.all(running),
  };
}
