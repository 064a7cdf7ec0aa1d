// Decides, after each change to a job, what it puts on the queue.
//
// A job always has one turn, for its lowest accepted segment. While all of its
// turns are running it also has one spare task, below every job's turn. A
// worker that reaches the spare is idle, so the job then takes a further turn.
// A link's segment is accepted, and so charged, only as it gets a turn.
import { TRANSCRIBE } from '../../plumbing/database/queue.js';
import { segmentsAffordable } from './charges.js';
import { SPARE_PRIORITY } from './fairness.js';
import { countSegments } from './lookups.js';
import { adoptResults } from './sameVideo.js';

// Five minutes, so that a resumed link has work while its download catches up.
const UNPAID_SEGMENTS_KEPT = 10;

const isPaused = job => job.stopped || job.needsCredit;
const awaitsTurn = ({ task, heard }) => task === null && !heard;

const nextPending = change =>
  !isPaused(change.job) &&
  change.segments().where('status', '=', 'pending').limit(1).executeTakeFirst();

// The segment that an idle worker could start now, if any.
async function segmentToShare(change, accepted) {
  const turns = accepted.filter(({ task }) => task !== null);
  const held = accepted.filter(({ heard }) => heard);
  if (
    turns.length === 0 ||
    turns.length >= change.context.limits.turnsPerJob ||
    // One that waits, for a worker or to be tried again, goes first.
    turns.some(({ lease }) => lease === null) ||
    // Behind a slow segment, little is charged that cannot be shown yet.
    held.length > turns.length
  ) {
    return undefined;
  }
  const next = accepted.find(awaitsTurn) ?? (await nextPending(change));
  const isUnpaid =
    next?.status === 'pending' &&
    next.index >= (await segmentsAffordable(change));
  return isUnpaid ? undefined : next;
}

export async function useSpare(change) {
  const accepted = await change.segmentsThatAre('transcribing');
  const next = await segmentToShare(change, accepted);
  if (next?.status === 'pending') {
    await change.offer(next);
  }
  const waiting =
    next && (await change.segmentsThatAre('transcribing')).find(awaitsTurn);
  if (waiting) {
    await change.queueTurn(waiting.index);
  }
  change.set({ spareTask: null });
}

async function keepOneTurn(change) {
  for (;;) {
    const accepted = await change.segmentsThatAre('transcribing');
    if (accepted.some(({ task }) => task !== null)) {
      return accepted;
    }
    const next = accepted.find(awaitsTurn) ?? (await nextPending(change));
    if (!next) {
      return accepted;
    }
    await (next.status === 'pending'
      ? change.offer(next)
      : change.queueTurn(next.index));
  }
}

// A link is fetched only a little further than it can be paid for.
async function paceDownload(change, isIdle) {
  const { trx, job } = change;
  const fetched = await countSegments(trx, job.key);
  const affordable = await segmentsAffordable(change);
  if (job.downloadTask !== null) {
    if (affordable === 0 || fetched >= affordable + UNPAID_SEGMENTS_KEPT) {
      change.endDownload();
    }
  }
  if (job.downloadTask !== null || job.downloadError || isPaused(job)) {
    return;
  }
  if (fetched < affordable) {
    await change.queueDownload();
  } else if (isIdle) {
    change.set({ needsCredit: true });
  }
}

// Resolves to the accepted segments, lowest first.
export async function scheduleWork(change) {
  const { job } = change;
  if (job.videoKey && !isPaused(job)) {
    await adoptResults(change);
  }
  const accepted = await keepOneTurn(change);
  if (job.spareTask === null && (await segmentToShare(change, accepted))) {
    const options = { priority: SPARE_PRIORITY };
    change.set({ spareTask: await change.queueTask(TRANSCRIBE, options) });
  }
  if (job.source === 'link' && !job.endKnown) {
    await paceDownload(
      change,
      accepted.every(({ heard }) => heard),
    );
  }
  return accepted;
}
