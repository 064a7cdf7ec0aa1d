// Keeps at most one run going for each piece of stored work.
import { Failure, isCancelled, isWaiting } from '../../../core/failures';
import { describeError } from '../../i18n';
import { toast } from '../../stores/dialogs';
import { after } from '../../utils/clock';
import { readBalance } from '../account/credits';
import { refreshCredits } from '../queryClient';
import { workspace } from '../workspace';
import { attempt, isBlocking } from './attempt';
import { readWork, saveAsked, UNTROUBLED, waitsForPerson } from './workStore';

const BALANCE_CHECK_MS = 5000;

const kinds = new Map();
const runs = new Set();

/**
 * A kind is `{name, run(task)}`. `task` is the workspace with `id`, `input` and a
 * `signal` of its own. `run` must be safe to repeat, and throws what goes wrong;
 * `task.advanced()` gives it three fresh retries after a step that succeeded.
 *
 *   unfinished(db)     rows `{id}` of its own tables that are still to be done
 *   describe(db, id)   paid work only: `{title, credits}` for the waiting list
 *   ask(task)          after a lost reply: learns whether the request arrived; if
 *                      so it runs again at once, with `task.hasArrived`
 *   follows            a kind whose end may leave this one something unfinished
 *   resume(id)         replaces `startWork` when the person resumes it
 *   isLive(id)         true while it should carry on by itself after a top-up
 *   neverGivesUp       no screen offers it a Retry
 */
export const setKinds = list =>
  list.forEach(kind => kinds.set(kind.name, kind));

export const kindNamed = name => kinds.get(name);

/** Starts what no screen waits for; a fault is shown as a toast. */
export async function inBackground(task) {
  try {
    await task();
  } catch (error) {
    if (!isCancelled(error) && !isWaiting(error)) {
      toast(describeError(error));
    }
  }
}

/** Ends early when the run is asked for again, or halted. */
async function rest(run, ms) {
  if (!run.again && !run.space.signal.aborted) {
    let cancel;
    await new Promise(resolve => {
      run.rouse = resolve;
      cancel = after(ms, resolve);
    });
    cancel();
  }
}

async function awaitTopUp(run) {
  const { kind, id, space } = run;
  await rest(run, BALANCE_CHECK_MS);
  const balance = await readBalance(space).catch(() => 0);
  if (balance > 0 && kind.isLive(id)) {
    await space.db.update('work', { kind: kind.name, id }, UNTROUBLED);
  }
}

/** Resolves to the error that the work now waits on, or to null when it is done. */
async function drive(run) {
  const { kind, id, space } = run;
  const { db, signal } = space;
  try {
    while (!signal.aborted) {
      Object.assign(run, { again: false, askedAgain: false });
      const work = await readWork(kind.name, id, db);
      if (signal.aborted) {
        break;
      }
      if (work?.state === 'needsCredit' && kind.isLive?.(id)) {
        await awaitTopUp(run);
      } else if (!work || waitsForPerson(work)) {
        if (!run.again) {
          return (
            work && new Failure(work.error.code, work.error.message, work.error)
          );
        }
      } else if (work.retryAt > Date.now()) {
        await rest(run, work.retryAt - Date.now());
      } else {
        const outcome = await attempt(run, work);
        if (!outcome && !run.again && !signal.aborted) {
          await db.run('DELETE FROM work WHERE kind = ? AND id = ?', [
            kind.name,
            id,
          ]);
          await startUnfinished(space, other => other.follows === kind.name);
        } else if (outcome && isBlocking(outcome) && !run.again) {
          return outcome;
        }
      }
    }
    return new Failure('cancelled');
  } finally {
    runs.delete(run);
  }
}

function halt(run) {
  run.control.abort();
  run.rouse?.();
  return run.ended.catch(() => {});
}

// Called in the same tick as the write that it follows, so that a run which is
// just ending cannot take that write for its own and delete it.
function carryOn(name, id, { isAsked = false } = {}) {
  const account = workspace();
  let run = [...runs].find(
    other =>
      other.kind.name === name &&
      other.id === id &&
      !other.space.signal.aborted,
  );
  if (run) {
    run.again = true;
    run.askedAgain ||= isAsked;
    run.hasArrived &&= !isAsked;
    run.rouse?.();
  } else {
    const control = new AbortController();
    const space = { ...account, signal: control.signal };
    run = { kind: kinds.get(name), id, space, control };
    runs.add(run);
    if (account.signal.aborted) {
      control.abort();
    }
    run.ended = drive(run);
    inBackground(() => run.ended);
  }
  return run;
}

function ask(name, id, options) {
  const saved = saveAsked(workspace().db, name, id, options);
  return { saved, run: carryOn(name, id, { isAsked: true }) };
}

/**
 * For what the person asks, or asks again: stores it, with any `input`, and runs
 * it after any `delayMs`. Resolves once it is stored.
 */
export const startWork = (name, id, options = {}) =>
  ask(name, id, options).saved;

/** As `startWork`, but resolves when it is done, and rejects when it has to wait. */
export async function runWork(name, id, options = {}) {
  const { saved, run } = ask(name, id, options);
  await saved;
  const error = await run.ended;
  if (error) {
    throw error;
  }
}

/** For what nobody has just asked for: work that waits for the person stays waiting. */
export function continueWork(name, id) {
  const row = { kind: name, id };
  const saved = workspace().db.insert('work', row, { unlessPresent: true });
  carryOn(name, id);
  return saved;
}

/** Ends and forgets the work on `id`, of every kind or one. A run must not cancel itself. */
export async function cancelWork(id, name = null) {
  const matching = [...runs].filter(
    run => run.id === id && (name ?? run.kind.name) === run.kind.name,
  );
  await Promise.all([
    ...matching.map(halt),
    workspace().db.run(
      'DELETE FROM work WHERE id = ?1 AND (?2 IS NULL OR kind = ?2)',
      [id, name],
    ),
  ]);
}

/** Ends every run and keeps what is stored, as before another account opens. */
export const haltAllWork = () => Promise.all([...runs].map(halt));

async function startUnfinished({ db, signal }, which) {
  const chosen = [...kinds.values()].filter(which);
  for (const { name, unfinished } of chosen) {
    for (const { id } of (await unfinished?.(db)) ?? []) {
      await db.insert('work', { kind: name, id }, { unlessPresent: true });
    }
  }
  for (const { kind, id } of await db.all(
    'SELECT * FROM work ORDER BY rowid',
  )) {
    if (!signal.aborted && chosen.includes(kinds.get(kind))) {
      carryOn(kind, id);
    }
  }
}

/** For launch, sign-in, reconnection and coming to the front. It buys nothing that was refused. */
export async function wakeWork() {
  const account = workspace();
  refreshCredits();
  await account.db.run("UPDATE work SET retryAt = NULL WHERE state = 'lost'");
  await startUnfinished(account, () => true);
}
