// A job's sound as one run of samples, though it is stored as overlapping segments.
import { Failure } from '../../../core/failures';
import {
  segmentCountOf,
  segmentIndexAt,
  segmentSamples,
} from '../../../core/segmentGrid';
import {
  BYTES_PER_SAMPLE,
  parseWav,
  pcmToFloat,
  SPEECH_RATE,
} from '../../../core/wav';
import { endpoints } from '../../api/endpoints';
import { fileExists, fileSize, readBytes, removeFile } from '../device/files';
import { downloadFile } from '../downloads';
import { jobFolder, readJob } from '../jobs/jobStore';
import { workspace } from '../workspace';

const HEADER_BYTES = 4096;

const downloads = new Map();

/** How long the job's audio is: so far, while it is being recorded. */
export async function readDuration(jobId, db = workspace().db) {
  const row = await db.get(
    `SELECT max(coalesce(durationSec, 0), coalesce((SELECT max(endSec) FROM segments WHERE jobId = ?1), 0))
     AS seconds FROM jobs WHERE id = ?1`,
    [jobId],
  );
  return row?.seconds ?? 0;
}

/** A segment's file. One that the device lacks is fetched once, and then plays offline. */
export async function segmentFile(jobId, index, { db, path } = workspace()) {
  const segment = await db.get(
    'SELECT audioPath FROM segments WHERE jobId = ? AND "index" = ?',
    [jobId, index],
  );
  const file = path(segment?.audioPath ?? `${jobFolder(jobId)}/${index}.wav`);
  if (!(await fileExists(file))) {
    if (!downloads.has(file)) {
      const download = downloadFile(endpoints.segmentAudio(jobId, index), file);
      downloads.set(
        file,
        download.finally(() => downloads.delete(file)),
      );
    }
    await downloads.get(file).catch(error => {
      const code = {
        offline: 'audio_not_on_device',
        segment_not_found: 'audio_not_fetched',
      }[error.code];
      throw code ? new Failure(code) : error;
    });
    if (!(await readJob(jobId, db))) {
      // It was deleted while the audio was on its way.
      await removeFile(path(jobFolder(jobId)));
      throw new Failure('cancelled');
    }
  }
  return file;
}

/** Fetches whatever of the job's audio the device lacks. */
export async function keepAudio(jobId) {
  const account = workspace();
  const count = segmentCountOf(await readDuration(jobId));
  for (let index = 0; index < count; index += 1) {
    await segmentFile(jobId, index, account);
  }
}

/** Up to `most` samples from sample `from` of the job: fewer at a join, and none at its end. */
export async function readSamples(jobId, from, most) {
  const durationSec = await readDuration(jobId);
  const total = Math.floor(durationSec * SPEECH_RATE);
  if (from >= total) {
    return new Float32Array(0);
  }
  const last = segmentCountOf(durationSec) - 1;
  const index = Math.min(segmentIndexAt(from / SPEECH_RATE), last);
  const span = segmentSamples(index);
  const samples = new Float32Array(
    Math.min(most, (index === last ? total : span.end) - from),
  );
  const file = await segmentFile(jobId, index);
  const { dataOffset, dataBytes } = parseWav(
    await readBytes(file, 0, HEADER_BYTES),
    await fileSize(file),
  );
  const skipped = (from - span.start) * BYTES_PER_SAMPLE;
  const length = Math.min(
    samples.length * BYTES_PER_SAMPLE,
    dataBytes - skipped,
  );
  // A file that ends early is filled with silence, so that later words keep their times.
  if (length > 0) {
    samples.set(
      pcmToFloat(await readBytes(file, dataOffset + skipped, length)),
    );
  }
  return samples;
}

/** The loudness from `start` to `end` seconds, as `count` levels from 0 to 1. */
export async function readLevels(jobId, start, end, count) {
  const [from, to] = [start, end].map(seconds =>
    Math.round(seconds * SPEECH_RATE),
  );
  const levels = new Array(count).fill(0);
  for (
    let at = from, samples = [0];
    at < to && samples.length > 0;
    at += samples.length
  ) {
    samples = await readSamples(jobId, at, to - at);
    for (let i = 0; i < samples.length; i++) {
      const bar = Math.floor(((at + i - from) * count) / (to - from));
      levels[bar] = Math.max(levels[bar], Math.abs(samples[i]));
    }
  }
  const loudest = Math.max(...levels, 0.01);
  return levels.map(level => level / loudest);
}
