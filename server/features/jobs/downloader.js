import { encodeWav } from '../../../core/wav.js';
import { publicError } from '../../plumbing/errors.js';
import { attemptHandler, nextRetry } from './attempts.js';
import { cutSegments } from './cutSegments.js';
import { countSegments, selectJob, watchJob } from './lookups.js';
import { audioElsewhere } from './sameVideo.js';
import { shareSegmentAudio, storeSegmentAudio } from './segmentFiles.js';

const FIRST_TEXT_WAIT_SEC = 15;

const finish = (change, { index, endSec }) =>
  change.endDownload({
    endKnown: true,
    durationSec: endSec,
    segmentCount: index + 1,
  });

async function addSegments(change, segments) {
  const { key: jobKey, language } = change.job;
  const rows = segments.map(({ index, endSec, last, file, fingerprint }) => ({
    jobKey,
    index,
    endSec,
    last,
    file,
    fingerprint,
    language,
  }));
  await change.trx.insertInto('segments').values(rows).execute();
  change.set({ downloadError: null, downloadRetryAt: null });
  if (segments.at(-1).last) {
    finish(change, segments.at(-1));
  }
}

// Decoding hours of audio would take the processor from the first segment, which
// somebody is waiting for. Until then, only enough is cut to keep workers busy.
async function letFirstTextThrough(context, key, patience, signal) {
  const waiting = AbortSignal.any([signal, patience]);
  for await (const job of watchJob(context, key, waiting)) {
    if (job?.frontIndex !== 0) {
      return true;
    }
    if (!job.tally.pending || patience.aborted) {
      break;
    }
  }
  return patience.aborted;
}

async function download(context, { job, signal, write }) {
  const { db, links } = context;
  const { key } = job;
  const shared = await shareSegmentAudio(
    context,
    key,
    await audioElsewhere(db, job, await countSegments(db, key)),
    segments => write(change => addSegments(change, segments)),
  );
  if (shared.at(-1)?.last) {
    return;
  }

  const alreadyCut = await countSegments(db, key);
  let patience;
  let isThrough = false;
  const audio = links.audio(job.video, { signal });
  for await (const { pcm, ...segment } of cutSegments(audio)) {
    signal.throwIfAborted();
    // A download starts over, but what an earlier one cut is never replaced.
    if (segment.index < alreadyCut) {
      if (segment.last) {
        await write(change => finish(change, segment));
      }
      continue;
    }
    await storeSegmentAudio(
      context,
      { key, index: segment.index, wav: encodeWav(pcm) },
      file => write(change => addSegments(change, [{ ...segment, ...file }])),
    );
    if (!isThrough && !segment.last) {
      patience ??= AbortSignal.timeout(FIRST_TEXT_WAIT_SEC * 1000);
      isThrough = await letFirstTextThrough(context, key, patience, signal);
    }
  }
}

async function recordFailure(change, cause) {
  const error = publicError(cause, 'platform_fault', 'The download failed.');
  const attempts = change.job.downloadAttempts + 1;
  const mayPass = error.status >= 500 && !error.retryAfterSec;
  const retry = mayPass ? nextRetry(change.context.limits, attempts) : null;
  change.endDownload({
    downloadAttempts: attempts,
    downloadError: error.toJSON(),
    downloadRetryAt: retry?.at ?? null,
  });
  if (retry) {
    await change.queueDownload(retry.delaySec);
  }
}

function claimDownload(change, taskId, lease) {
  const isWanted = change.job.downloadTask === taskId;
  if (isWanted) {
    change.set({ downloadLease: lease });
  }
  return isWanted;
}

export const downloader = context =>
  attemptHandler(context, {
    claim: claimDownload,
    holder: selectJob,
    leaseColumn: 'downloadLease',
    run: attempt => download(context, attempt),
    onFailure: recordFailure,
  });
