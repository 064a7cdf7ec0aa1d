import { LINK_PROBLEMS, parseLink, videoKey } from '../../../core/links.js';
import { segmentCountOf } from '../../../core/segmentGrid.js';
import { keyConflict, readBalance } from '../credits/ledger.js';
import { json, rowCount } from '../../plumbing/database/index.js';
import { ApiError, assertEngineReady } from '../../plumbing/errors.js';
import { ownedKey, sha256 } from '../../plumbing/storage/files.js';
import { changeJob } from './jobChange.js';
import { assertNotDeleted, findJob, requireJob } from './lookups.js';
import { jobsOfVideo } from './sameVideo.js';
import { showJob } from './views.js';

const STORED_TEXT_WAIT_SEC = 10;

export function supportedLink(text) {
  const link = parseLink(text);
  if (link.problem) {
    throw new ApiError(400, 'unsupported_link', LINK_PROBLEMS[link.problem], {
      problem: link.problem,
    });
  }
  return link;
}

async function assertRoomForLink(db, { activeLinksPerUser }, userId) {
  const { count } = await db
    .selectFrom('jobs')
    .select(rowCount)
    .where('userId', '=', userId)
    .where('source', '=', 'link')
    .where(eb =>
      eb('frontIndex', 'is not', null).or('downloadTask', 'is not', null),
    )
    .executeTakeFirst();
  if (count >= activeLinksPerUser) {
    throw new ApiError(
      429,
      'too_many_links',
      `${count} of your links are being transcribed. Wait for one, or stop it.`,
    );
  }
}

const earlierJobs = (db, userId, link) =>
  jobsOfVideo(db, { userId, videoKey: videoKey(link) })
    .selectAll()
    .execute();

// A video that the account has in full needs neither the platform nor an engine.
async function describeLink(context, userId, link) {
  const { db, links, stopping } = context;
  const earlier = await earlierJobs(db, userId, link);
  const whole = earlier.find(job => showJob(job).status === 'done');
  if (whole) {
    return whole.video;
  }
  assertEngineReady('recognition', context.recognitionStatus());
  const unpaid = (await readBalance(db, userId)) === 0;
  return links.probe(link, { signal: stopping, unpaid });
}

// So that the answer shows the text, and deleting the earlier job cannot lose it.
async function awaitStoredText({ db, signals, stopping }, key, doneCount) {
  const patience = AbortSignal.timeout(STORED_TEXT_WAIT_SEC * 1000);
  const signal = AbortSignal.any([stopping, patience]);
  let job;
  for await (job of signals.watch(key, () => requireJob(db, key), { signal })) {
    if (job.tally.done >= doneCount || !showJob(job).active) {
      break;
    }
  }
  return job;
}

// Resolves to the job's row. `ration` may refuse; a replay never reaches it.
export async function createLinkJob(context, userId, request, ration) {
  const { db, limits } = context;
  const { jobId, url, language, vocabulary = [] } = request;
  const key = ownedKey(userId, jobId);
  const link = supportedLink(url);
  const fingerprint = sha256(link.url);
  const admit = async (connection, earlier) => {
    if (!earlier) {
      await assertNotDeleted(connection, key);
      await assertRoomForLink(connection, limits, userId);
    } else if (
      earlier.fingerprint !== fingerprint &&
      !(link.id && earlier.videoKey === videoKey(link))
    ) {
      throw keyConflict(jobId);
    }
    return earlier;
  };

  const replayed = await admit(db, await findJob(db, key));
  if (replayed) {
    return replayed;
  }
  await ration();
  const video = await describeLink(context, userId, link);
  const durationSec = video.durationSec ?? null;

  let earlier = [];
  const job = await changeJob(context, { userId, key }, async change => {
    if (await admit(change.trx, change.job)) {
      return change.job;
    }
    earlier = await earlierJobs(change.trx, userId, video);
    // Each copy is free, and takes room.
    if (earlier.length >= limits.jobsPerVideo) {
      throw new ApiError(
        429,
        'too_many_links',
        `You have ${earlier.length} transcripts of this video. Delete one first.`,
      );
    }
    await change.create({
      key,
      userId,
      id: jobId,
      source: 'link',
      language,
      vocabulary: json(vocabulary),
      fingerprint,
      video: json(video),
      videoKey: videoKey(video),
      durationSec,
      segmentCount: durationSec === null ? null : segmentCountOf(durationSec),
    });
    return change.job;
  });
  const stored = Math.max(0, ...earlier.map(({ tally }) => tally.done ?? 0));
  return stored > 0 ? awaitStoredText(context, key, stored) : job;
}
