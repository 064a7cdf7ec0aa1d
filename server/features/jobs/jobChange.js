// Every write to a job goes through changeJob, so that its segments, charges,
// queue entries and stream position commit together.
import { sql } from 'kysely';
import { NEXT_STAMP } from '../backup/stamps.js';
import { withAccount } from '../credits/ledger.js';
import {
  json,
  rowCount,
  secondsFromNow,
} from '../../plumbing/database/index.js';
import { DOWNLOAD, TRANSCRIBE } from '../../plumbing/database/queue.js';
import { ApiError } from '../../plumbing/errors.js';
import { chargeSegment, refundSegment } from './charges.js';
import { turnPriority } from './fairness.js';
import { queueGrouping, UNAIDED } from './groupings.js';
import { findJob, selectSegments } from './lookups.js';
import { scheduleWork } from './schedule.js';
import { showJob } from './views.js';

const JSON_COLUMNS = [
  'tally',
  'heardLanguages',
  'downloadError',
  'error',
  'result',
  'phrases',
];
const NO_TURN = { task: null, lease: null, deadline: null };

const stored = values =>
  Object.fromEntries(
    Object.entries(values).map(([column, value]) => [
      column,
      JSON_COLUMNS.includes(column) ? json(value) : value,
    ]),
  );

const asShown = job => JSON.stringify([job.cursor, showJob(job)]);

class JobChange {
  #shownBefore;
  #tallyBefore;
  #changed = {};
  #hadTurn = false;

  constructor(context, trx, job) {
    this.context = context;
    this.trx = trx;
    this.job = job;
    this.#shownBefore = job?.cursor && asShown(job);
    this.#tallyBefore = job?.tally ?? {};
  }

  async create(values) {
    this.job = await this.trx
      .insertInto('jobs')
      .values(values)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  set(values) {
    Object.assign(this.job, values);
    Object.assign(this.#changed, values);
  }

  // Selects the job's segments, without their bulky results.
  segments() {
    return selectSegments(this.trx, this.job.key)
      .select(['index', 'endSec', 'last', 'status', 'attempts', 'cursor'])
      .select(['task', 'lease', 'beganAlone'])
      .select(sql`result is not null`.as('heard'))
      .orderBy('index');
  }

  segmentsThatAre(status) {
    return this.segments().where('status', '=', status).execute();
  }

  addSegment(values) {
    return this.trx
      .insertInto('segments')
      .values({ ...values, jobKey: this.job.key })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async updateSegment(index, values, { announce = true } = {}) {
    if (announce) {
      this.set({ cursor: this.job.cursor + 1 });
    }
    await this.trx
      .updateTable('segments')
      .set(stored(announce ? { ...values, cursor: this.job.cursor } : values))
      .where('jobKey', '=', this.job.key)
      .where('index', '=', index)
      .execute();
  }

  // Pays for the segment's minute if nobody has, and puts it in line.
  async accept(segment) {
    await chargeSegment(this, segment);
    await this.updateSegment(
      segment.index,
      { status: 'transcribing', attempts: 0, error: null },
      // A link's segment first appears when there is something to say of it.
      { announce: segment.cursor !== null || this.job.source !== 'link' },
    );
  }

  // As accept, where no request is there to be refused.
  async offer(segment) {
    try {
      await this.accept(segment);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (error.status === 402) {
        this.set({ needsCredit: true });
      } else {
        await this.fail(segment.index, error);
      }
    }
  }

  async fail(index, error, values) {
    await this.updateSegment(index, {
      ...values,
      ...NO_TURN,
      status: 'failed',
      retryAt: null,
      error,
    });
    await refundSegment(this, index);
  }

  // Resolves to the id of a new task for this job.
  queueTask(name, options) {
    const { key, userId } = this.job;
    return this.context.queue.send(
      this.trx,
      name,
      { key, userId },
      { ...options, group: userId },
    );
  }

  async queueTurn(index, delaySec = 0) {
    const priority = await turnPriority(this.trx, this.job, {
      delaySec,
      afterOwnTurn: this.#hadTurn || this.job.spareTask !== null,
    });
    const turn = {
      task: await this.queueTask(TRANSCRIBE, { delaySec, priority }),
      deadline: secondsFromNow(delaySec + this.context.limits.turnDeadlineSec),
    };
    await this.updateSegment(index, turn, { announce: false });
  }

  endTurn(index, values, options) {
    this.#hadTurn = true;
    return this.updateSegment(index, { ...values, ...NO_TURN }, options);
  }

  async queueDownload(delaySec = 0) {
    this.set({ downloadTask: await this.queueTask(DOWNLOAD, { delaySec }) });
  }

  endDownload(values) {
    this.set({
      downloadTask: null,
      downloadLease: null,
      downloadRetryAt: null,
      downloadError: null,
      ...values,
    });
  }

  // A result is held back while an earlier segment is still being heard.
  async #showResultsInOrder(accepted) {
    const front = accepted.find(segment => !segment.heard);
    this.set({ frontIndex: front?.index ?? null });
    if (!accepted[0]?.heard) {
      return;
    }
    const { key, cursor } = this.job;
    const { rows } = await sql`
      update segments s set status = 'done', cursor = ${cursor} + due.place
      from (
        select index, row_number() over (order by index) as place from segments
        where job_key = ${key} and status = 'transcribing'
          and index < ${front?.index ?? accepted.at(-1).index + 1}
      ) due
      where s.job_key = ${key} and s.index = due.index
      returning result ->> 'language' as language, length(result ->> 'text')
    `.execute(this.trx);
    const heardLanguages = { ...this.job.heardLanguages };
    for (const { language, length } of rows.filter(row => row.language)) {
      heardLanguages[language] = (heardLanguages[language] ?? 0) + length;
    }
    this.set({ cursor: cursor + rows.length, heardLanguages });
  }

  async #announceWaiting() {
    const unseen = await this.segments()
      .where('status', '=', 'pending')
      .where('cursor', 'is', null)
      .execute();
    for (const { index } of unseen) {
      await this.updateSegment(index, {});
    }
  }

  async save() {
    const { trx, job } = this;
    await this.#showResultsInOrder(await scheduleWork(this));
    if (job.needsCredit) {
      await this.#announceWaiting();
    }
    const counts = await selectSegments(trx, job.key)
      .select(['status', rowCount])
      .groupBy('status')
      .execute();
    this.set({
      tally: Object.fromEntries(counts.map(row => [row.status, row.count])),
    });
    const isNews = asShown(job) !== this.#shownBefore;
    if (isNews) {
      // The job takes the last position, so each batch ends with a job event.
      this.set({ cursor: job.cursor + 1 });
      if (showJob(job).status === 'done') {
        await queueGrouping(this, UNAIDED);
      }
    }
    if (isNews || job.tally.transcribing !== this.#tallyBefore.transcribing) {
      await this.context.signals.send(trx, job.key);
    }
    await trx
      .updateTable('jobs')
      .set({ ...stored(this.#changed), ...(isNews && { stamp: NEXT_STAMP }) })
      .where('key', '=', job.key)
      .execute();
  }
}

// As changeJob, in a transaction that already holds the account's lock.
export async function changeJobIn(context, trx, key, apply) {
  const change = new JobChange(context, trx, await findJob(trx, key));
  const outcome = await apply(change);
  if (change.job) {
    await change.save();
  }
  return outcome;
}

/**
 * Runs `apply(change)` under the account's lock, then starts whatever is next
 * and tells the job's listeners. `change.job` is undefined for an unknown or
 * deleted job. Resolves to what `apply` returned.
 */
export const changeJob = (context, { userId, key }, apply) =>
  withAccount(context, userId, trx => changeJobIn(context, trx, key, apply));
