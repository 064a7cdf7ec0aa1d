// Segments that a device cut itself, from a recording or a file.
import { MAX_AUDIO_SEC } from '../../../core/limits.js';
import { isFreeTail } from '../../../core/prices.js';
import {
  FREE_TAIL_SEC,
  OVERLAP_SEC,
  SEGMENT_SEC,
  segmentCountOf,
  segmentKey,
  segmentStartSec,
} from '../../../core/segmentGrid.js';
import { keyConflict } from '../credits/ledger.js';
import { json } from '../../plumbing/database/index.js';
import { ApiError, assertEngineReady } from '../../plumbing/errors.js';
import { badAudio } from '../../plumbing/http/audioForm.js';
import { ownedKey, sha256 } from '../../plumbing/storage/files.js';
import { changeJob } from './jobChange.js';
import { assertNotDeleted, findSegment, requireSegment } from './lookups.js';
import { storeSegmentAudio } from './segmentFiles.js';

const MAX_SEGMENT_SEC = OVERLAP_SEC + SEGMENT_SEC + FREE_TAIL_SEC;

const badSegment = message => new ApiError(422, 'bad_segment', message);

function assertOnGrid({ index, durationSec, endSec, last }) {
  const lastIndex = segmentCountOf(MAX_AUDIO_SEC) - 1;
  if (index > lastIndex + Number(isFreeTail({ index, endSec, last }))) {
    throw badSegment(`Segment ${index} lies past the limit of 3 hours.`);
  }
  if (durationSec > MAX_SEGMENT_SEC) {
    throw badAudio(
      `A segment holds at most ${MAX_SEGMENT_SEC} s, and this has ${durationSec.toFixed(1)} s.`,
    );
  }
}

async function placeInJob(change, { index, endSec, last }) {
  const { endKnown, segmentCount } = change.job;
  if (endKnown && index >= segmentCount) {
    throw badSegment(`The job ended with segment ${segmentCount - 1}.`);
  }
  if (!last) {
    return;
  }
  const later = await change
    .segments()
    .where('index', '>', index)
    .executeTakeFirst();
  if (later) {
    throw badSegment(
      `Segment ${index} is not the last: ${later.index} follows.`,
    );
  }
  change.set({ endKnown: true, segmentCount: index + 1, durationSec: endSec });
}

// Resolves to whether the upload was new. `audio.file` is absent for a replay.
async function receive(context, change, upload, audio) {
  const { userId, jobId, key, index, language } = upload;
  if (!change.job) {
    await assertNotDeleted(change.trx, key);
    await change.create({ key, userId, id: jobId, source: 'upload', language });
  }
  const earlier = await findSegment(change.trx, key, index);
  if (
    change.job.source !== 'upload' ||
    (earlier && earlier.fingerprint !== audio.fingerprint)
  ) {
    throw keyConflict(segmentKey(jobId, index));
  }
  await placeInJob(change, upload);
  if (earlier && earlier.status !== 'failed') {
    return false;
  }
  assertEngineReady('recognition', context.recognitionStatus());
  const { endSec, last, vocabulary } = upload;
  await change.accept(
    earlier ??
      (await change.addSegment({
        ...audio,
        index,
        endSec,
        last,
        language,
        vocabulary: json(vocabulary),
      })),
  );
  return !earlier;
}

/**
 * Stores, charges and queues a segment, once, and waits up to `waitSec` for
 * its outcome. Resolves to its row.
 */
export async function submitSegment(context, form, waitSec) {
  const { db, signals, stopping } = context;
  const { userId, jobId, index, wav, durationSec } = form;
  const key = ownedKey(userId, jobId);
  const upload = { ...form, key, endSec: segmentStartSec(index) + durationSec };
  assertOnGrid(upload);
  const record = audio =>
    changeJob(context, upload, change =>
      receive(context, change, upload, audio),
    );

  // A replay writes no file, so that it works even when the disk is full.
  if (await findSegment(db, key, index)) {
    await record({ fingerprint: sha256(wav) });
  } else {
    await assertNotDeleted(db, key);
    await storeSegmentAudio(context, upload, record);
  }

  let segment;
  const patience = AbortSignal.timeout(waitSec * 1000);
  const read = () => requireSegment(db, key, index);
  const signal = AbortSignal.any([stopping, patience]);
  for await (segment of signals.watch(key, read, { signal })) {
    if (segment.status !== 'transcribing' || patience.aborted) {
      break;
    }
  }
  return segment;
}
