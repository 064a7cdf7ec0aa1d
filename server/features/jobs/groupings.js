// Who spoke when, decided over a whole job. A grouping is stored for each number
// of people that was asked for, and is good until more segments are done.
import { json } from '../../plumbing/database/index.js';
import { REGROUP } from '../../plumbing/database/queue.js';
import { publicError } from '../../plumbing/errors.js';
import { findJob, selectSegments } from './lookups.js';

export const UNAIDED = 0;

export const findGrouping = (db, job, people) =>
  db
    .selectFrom('groupings')
    .selectAll()
    .where('jobKey', '=', job.key)
    .where('people', '=', people)
    .where('doneCount', '=', job.tally.done)
    .executeTakeFirst();

export async function queueGrouping(change, people) {
  const { trx, job } = change;
  const earlier = await findGrouping(trx, job, people);
  if (earlier && !earlier.error) {
    return;
  }
  const values = {
    doneCount: job.tally.done,
    task: await change.queueTask(REGROUP),
    result: null,
    error: null,
  };
  await trx
    .insertInto('groupings')
    .values({ jobKey: job.key, people, ...values })
    .onConflict(on => on.columns(['jobKey', 'people']).doUpdateSet(values))
    .execute();
}

async function regroup({ db, engines, stopping }, key, people) {
  const { voiceModel } = (await findJob(db, key)) ?? {};
  const rows = await selectSegments(db, key)
    .select(['result', 'phrases'])
    .where('status', '=', 'done')
    .orderBy('index')
    .execute();
  const { count, turns } = await engines.recognition.regroup(
    {
      segments: rows.map(({ result: { words, voiceprints }, phrases }) => ({
        words,
        voiceprints,
        phrases: phrases ?? undefined,
        voiceModel,
      })),
      count: people === UNAIDED ? undefined : people,
    },
    { signal: stopping },
  );
  return { count, turns };
}

// A queue handler. It needs no lease: any run of a task gives the same answer.
export const regrouper =
  context =>
  async ({ key }, task) => {
    const { db, log, signals, stopping } = context;
    const ofTask = eb => eb.and({ jobKey: key, task });
    const wanted = await db
      .selectFrom('groupings')
      .select('people')
      .where(ofTask)
      .executeTakeFirst();
    if (!wanted) {
      return;
    }
    const outcome = await regroup(context, key, wanted.people).then(
      result => ({ result: json(result) }),
      err => {
        stopping.throwIfAborted();
        log.warn({ err, job: key }, "A job's speakers could not be grouped");
        const error = publicError(err, 'engine_failed', 'The engine failed.');
        return { error: json({ status: error.status, ...error.toJSON() }) };
      },
    );
    await db.updateTable('groupings').set(outcome).where(ofTask).execute();
    await signals.send(db, key);
  };
