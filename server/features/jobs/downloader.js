import { encodeWav } from '../../../core/wav.js';
import { publicError } from '../../plumbing/errors.js';
import { attemptHandler, nextRetry } from './attempts.js';
import { cutSegments } from './cutSegments.js';
import { findSegment, watchJob } from './lookups.js';
import { storeSegmentAudio } from './segmentFiles.js';

const FIRST_TEXT_WAIT_SEC = 15;

// Decoding hours of audio would take the processor from the first segment,
// which is the one that somebody is waiting for.
async function letFirstTextThrough(context, key, signal) {
  const patience = AbortSignal.timeout(FIRST_TEXT_WAIT_SEC * 1000);
  const waiting = AbortSignal.any([signal, patience]);
  for await (const job of watchJob(context, key, waiting)) {
    if (job?.turnIndex !== 0 || patience.aborted) {
      break;
    }
  }
  signal.throwIfAborted();
}

async function download(context, { job, signal, write }) {
  const { key, language } = job;
  const audio = context.links.audio(job.video, { signal });
  for await (const { index, pcm, endSec, last } of cutSegments(audio)) {
    signal.throwIfAborted();
    const finish = change =>
      change.endDownload({
        endKnown: true,
        durationSec: endSec,
        segmentCount: index + 1,
      });
    // A download starts over, but what an earlier one cut is never replaced.
    if (await findSegment(context.db, key, index)) {
      if (last) {
        await write(finish);
      }
      continue;
    }
    await storeSegmentAudio(
      context,
      { key, index, wav: encodeWav(pcm) },
      file =>
        write(async change => {
          await change.addSegment({ ...file, index, endSec, last, language });
          change.set({ downloadError: null, downloadRetryAt: null });
          if (last) {
            finish(change);
          }
        }),
    );
    if (index === 1 && !last) {
      await letFirstTextThrough(context, key, signal);
    }
  }
}

async function recordFailure({ limits }, change, cause) {
  const error = publicError(cause, 'platform_fault', 'The download failed.');
  const attempts = change.job.downloadAttempts + 1;
  const mayPass = error.status >= 500 && !error.retryAfterSec;
  const retry = mayPass ? nextRetry(limits, attempts) : null;
  change.endDownload({
    downloadAttempts: attempts,
    downloadError: error.toJSON(),
    downloadRetryAt: retry?.at ?? null,
  });
  if (retry) {
    await change.queueDownload(retry.delaySec);
  }
}

export const downloader = context =>
  attemptHandler(context, {
    kind: 'download',
    run: attempt => download(context, attempt),
    onFailure: (change, error) => recordFailure(context, change, error),
  });
