import { useEffect, useState } from 'react';
import { Failure } from '../../core/failures';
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

/** How a running job is getting on: its `blocker`, or the work that is in `trouble`. */
export function useJobState(job) {
  const signedIn = useSignedIn();
  const online = useOnline();
  const blocker =
    (!signedIn && new Failure('sign_in_needed')) ||
    (!online && new Failure('offline')) ||
    null;
  const trouble = [job.command, job.work].find(work => work?.retryAt);
  return {
    blocker,
    trouble,
    retryAt:
      (trouble?.state === 'retrying' && trouble.retryAt) ||
      job.retryAt ||
      job.troubled.find(segment => segment.retryAt)?.retryAt,
    secondsLeft: useSecondsLeft(job.counts.done, job.segmentCount, !blocker),
  };
}
