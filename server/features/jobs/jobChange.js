// Every write to a job goes through changeJob, so that its segments, charges,
// queue entries and stream position commit together.
import { isFreeTail, minuteOfSegment } from '../../../core/prices.js';
import { segmentKey } from '../../../core/segmentGrid.js';
import { charge, refund, withAccount } from '../credits/ledger.js';
import {
  json,
  rowCount,
  secondsFromNow,
} from '../../plumbing/database/index.js';
import { DOWNLOAD, TRANSCRIBE } from '../../plumbing/database/queue.js';
import { ApiError } from '../../plumbing/errors.js';
import { turnPriority } from './fairness.js';
import { findJob, selectSegments } from './lookups.js';
import { showJob } from './views.js';

const JSON_COLUMNS = ['tally', 'downloadError', 'error', 'result', 'carry'];
const NO_TURN = {
  turnTask: null,
  turnLease: null,
  turnIndex: null,
  turnDeadline: null,
};

const stored = values =>
  Object.fromEntries(
    Object.entries(values).map(([column, value]) => [
      column,
      JSON_COLUMNS.includes(column) ? json(value) : value,
    ]),
  );

class JobChange {
  #context;
  #shownBefore;
  #changed = {};
  #hadTurn = false;

  constructor(context, trx, job) {
    this.#context = context;
    this.trx = trx;
    this.job = job;
    this.#shownBefore =
      job?.cursor && JSON.stringify([job.cursor, showJob(job)]);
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
      .orderBy('index');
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

  #ledgerKey(index) {
    const { userId, id } = this.job;
    return { userId, refKey: segmentKey(id, index), reason: 'transcribe' };
  }

  // Pays for the segment's minute if nobody has, and puts it in line.
  async accept(segment) {
    const { index, cursor } = segment;
    if (!isFreeTail(segment)) {
      await charge(this.trx, {
        ...this.#ledgerKey(index),
        credits: 1,
        jobId: this.job.id,
        meter: { group: this.job.id, minute: minuteOfSegment(index) },
      });
    }
    await this.updateSegment(
      index,
      { status: 'transcribing', attempts: 0, error: null },
      // A link's segment first appears when there is something to say of it.
      { announce: cursor !== null || this.job.source !== 'link' },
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

  refund(index) {
    return refund(this.trx, this.#ledgerKey(index));
  }

  async fail(index, error, values) {
    await this.updateSegment(index, {
      ...values,
      status: 'failed',
      retryAt: null,
      error,
    });
    await this.refund(index);
  }

  async queueTurn(index, delaySec = 0) {
    const { queue, limits } = this.#context;
    const { key, userId } = this.job;
    const priority = await turnPriority(this.trx, this.job, {
      delaySec,
      afterOwnTurn: this.#hadTurn,
    });
    this.set({
      turnTask: await queue.send(
        this.trx,
        TRANSCRIBE,
        { key, userId },
        { delaySec, priority, group: userId },
      ),
      turnIndex: index,
      turnDeadline: secondsFromNow(delaySec + limits.turnDeadlineSec),
    });
  }

  endTurn() {
    this.#hadTurn = true;
    this.set(NO_TURN);
  }

  async queueDownload(delaySec = 0) {
    const { key, userId } = this.job;
    this.set({
      downloadTask: await this.#context.queue.send(
        this.trx,
        DOWNLOAD,
        { key, userId },
        { delaySec, group: userId },
      ),
    });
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

  #first(status) {
    return this.segments()
      .where('status', '=', status)
      .limit(1)
      .executeTakeFirst();
  }

  // One segment at a time, lowest first: each join needs the one before it, and
  // a link is charged only as far as it has come.
  async #advance() {
    while (this.job.turnTask === null) {
      const accepted = await this.#first('transcribing');
      if (accepted) {
        return this.queueTurn(accepted.index);
      }
      const paused = this.job.stopped || this.job.needsCredit;
      const pending = !paused && (await this.#first('pending'));
      if (!pending) {
        return;
      }
      await this.offer(pending);
    }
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
    await this.#advance();
    if (this.job.needsCredit) {
      await this.#announceWaiting();
    }
    const counts = await selectSegments(this.trx, this.job.key)
      .select(['status', rowCount])
      .groupBy('status')
      .execute();
    this.set({
      tally: Object.fromEntries(counts.map(row => [row.status, row.count])),
    });
    const shown = JSON.stringify([this.job.cursor, showJob(this.job)]);
    if (shown !== this.#shownBefore) {
      // The job takes the last position, so each batch ends with a job event.
      this.set({ cursor: this.job.cursor + 1 });
      await this.#context.signals.send(this.trx, this.job.key);
    }
    await this.trx
      .updateTable('jobs')
      .set(stored(this.#changed))
      .where('key', '=', this.job.key)
      .execute();
  }
}

/**
 * Runs `apply(change)` under the account's lock, then starts whatever is next
 * and tells the job's listeners. `change.job` is undefined for an unknown or
 * deleted job. Resolves to what `apply` returned.
 */
export const changeJob = (context, { userId, key }, apply) =>
  withAccount(context, userId, async trx => {
    const change = new JobChange(context, trx, await findJob(trx, key));
    const outcome = await apply(change);
    if (change.job) {
      await change.save();
    }
    return outcome;
  });
