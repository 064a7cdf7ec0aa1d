// Sends what the person changed on this device.
import { MAX_RECORDS_PER_REQUEST } from '../../../core/backup';
import { postRecords } from '../../api/backup';
import { readChanges } from '../transcript/records';
import { markFactsSent, noteFacts, readUnsentFacts } from './facts';

// A character takes up to three bytes, and a body may hold 1 MiB.
const BATCH_CHARACTERS = 250_000;

const CHANGED_JOBS = `SELECT id, sentRevision FROM jobs JOIN jobBackups ON jobId = id
  WHERE revision > sentRevision`;

function* batchesOf(records) {
  let batch = [];
  let characters = 0;
  for (const record of records) {
    const { length } = JSON.stringify(record);
    const isFull =
      batch.length === MAX_RECORDS_PER_REQUEST ||
      characters + length > BATCH_CHARACTERS;
    if (isFull && batch.length > 0) {
      yield batch;
      [batch, characters] = [[], 0];
    }
    batch.push(record);
    characters += length;
  }
  if (batch.length > 0) {
    yield batch;
  }
}

export async function noteChanges(tx) {
  await tx.run(
    'INSERT OR IGNORE INTO jobBackups (jobId) SELECT id FROM jobs WHERE accepted OR cursor > 0',
  );
  await noteFacts(tx);
}

/** Resolves to whether anything may be waiting to be sent. */
export const hasUnsent = db =>
  db.transaction(async tx => {
    await noteChanges(tx);
    return Boolean(
      (await tx.get(`${CHANGED_JOBS} LIMIT 1`)) ??
      (await tx.get('SELECT 1 FROM facts WHERE NOT isSent LIMIT 1')),
    );
  });

async function sendFacts({ db, signal }) {
  for (const batch of batchesOf(await readUnsentFacts(db))) {
    await postRecords(batch, signal);
    await markFactsSent(db, batch);
  }
}

async function sendCorrections({ db, signal }, { id: jobId, sentRevision }) {
  const { revision, records } = await readChanges(db, jobId, sentRevision);
  for (const batch of batchesOf(
    records.map(({ changedAt, ...value }) => ({
      jobId,
      key: `${value.kind}:${value.id}`,
      changedAt,
      value,
    })),
  )) {
    await postRecords(batch, signal);
  }
  await db.update('jobBackups', { jobId }, { sentRevision: revision });
}

export const backupKind = {
  name: 'backup',
  neverGivesUp: true,
  async run(task) {
    const jobs = await task.db.all(CHANGED_JOBS);
    let refusal = null;
    for (const send of [
      () => sendFacts(task),
      ...jobs.map(job => () => sendCorrections(task, job)),
    ]) {
      try {
        await send();
      } catch (error) {
        // What is too large must not hold up the rest.
        if (error.status !== 413) {
          throw error;
        }
        refusal = error;
      }
    }
    if (refusal) {
      throw refusal;
    }
  },
};
