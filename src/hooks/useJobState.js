import { useEffect, useState } from 'react';
import { Failure } from '../../core/failures';
import { useLostContact } from '../stores/lostContact';
import { useOnline, useSignedIn } from '../stores/session';

const PACE_SAMPLES = 20;

/** Seconds left, from the pace at which segments have arrived while on screen. */
function useSecondsLeft(done, total, running) {
  const [samples, setSamples] = useState([]);
  useEffect(() => {
    setSamples(earlier =>
      running
        ? [...earlier.slice(-PACE_SAMPLES), { done, at: Date.now() }]
        : [],
    );
  }, [done, running]);
  // The first sample was taken part of the way through a segment.
  const first = samples[samples.length > 2 ? 1 : 0];
  const last = samples[samples.length - 1];
  if (!total || !first || last.done <= first.done) {
    return null;
  }
  return (
    ((total - done) * (last.at - first.at)) / (last.done - first.done) / 1000
  );
}

/** What an unfinished job is doing, or what it waits for. */
export function useJobState(job) {
  const signedIn = useSignedIn();
  const online = useOnline();
  const lostContact = useLostContact(jobs => jobs[job.id]);
  const { counts, status, source } = job;
  const isLink = source === 'link';
  const unsent =
    counts.pending + counts.uploading > 0 || job.segmentCount === null;
  const working = isLink
    ? Boolean(job.active) || (!job.accepted && !job.error)
    : counts.transcribing > 0 || (unsent && !job.stopped && !job.needsCredit);
  const unfinished = status !== 'done';
  const blocker =
    (!signedIn && new Failure('sign_in_needed')) ||
    (!online && new Failure('offline')) ||
    null;
  const running = unfinished && working && !blocker;
  return {
    running,
    blocker: unfinished && working ? blocker : null,
    lostContact,
    canStop: running && !job.stopped && (!isLink || Boolean(job.accepted)),
    retryAt:
      job.retryAt ?? job.troubled.find(segment => segment.retryAt)?.retryAt,
    secondsLeft: useSecondsLeft(counts.done, job.segmentCount, running),
  };
}
