// What a person can ask of a job. Each resolves to the job's row.
import { LINK_PROBLEMS, parseLink } from '../../../core/links.js';
import { segmentCountOf } from '../../../core/segmentGrid.js';
import { keyConflict } from '../credits/ledger.js';
import { json, rowCount } from '../../plumbing/database/index.js';
import { ApiError, assertEngineReady } from '../../plumbing/errors.js';
import { eraseJobRequests } from '../paidRequests/records.js';
import { ownedKey, remove, sha256 } from '../../plumbing/storage/files.js';
import { changeJob } from './jobChange.js';
import { assertNotDeleted, findJob, requireJob } from './lookups.js';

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
      eb('turnTask', 'is not', null).or('downloadTask', 'is not', null),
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

// `beforeProbe` may refuse the request; a replay never reaches it.
export async function createLinkJob(context, userId, request, beforeProbe) {
  const { db, limits, links, stopping } = context;
  const { jobId, url, language, vocabulary = [] } = request;
  const key = ownedKey(userId, jobId);
  const link = supportedLink(url);
  const fingerprint = sha256(link.url);
  const admit = async (connection, earlier) => {
    if (!earlier) {
      await assertNotDeleted(connection, key);
      await assertRoomForLink(connection, limits, userId);
    } else if (earlier.fingerprint !== fingerprint) {
      throw keyConflict(jobId);
    }
    return earlier;
  };

  const replayed = await admit(db, await findJob(db, key));
  if (replayed) {
    return replayed;
  }
  assertEngineReady('recognition', context.recognitionStatus());
  await beforeProbe();
  const video = await links.probe(link, { signal: stopping });
  const durationSec = video.durationSec ?? null;

  return changeJob(context, { userId, key }, async change => {
    if (!(await admit(change.trx, change.job))) {
      await change.create({
        key,
        userId,
        id: jobId,
        source: 'link',
        language,
        vocabulary: json(vocabulary),
        fingerprint,
        video: json(video),
        durationSec,
        segmentCount: durationSec === null ? null : segmentCountOf(durationSec),
      });
      await change.queueDownload();
    }
    return change.job;
  });
}

function changeKnownJob(context, userId, jobId, apply) {
  const key = ownedKey(userId, jobId);
  return changeJob(context, { userId, key }, async change => {
    if (!change.job) {
      await requireJob(change.trx, key);
    }
    await apply(change);
    return change.job;
  });
}

// Naming segments leaves a stopped job stopped, so that the rest costs nothing.
export const retryJob = (context, userId, jobId, indexes) =>
  changeKnownJob(context, userId, jobId, async change => {
    assertEngineReady('recognition', context.recognitionStatus());
    change.set({ needsCredit: false });
    const failed = await change
      .segments()
      .where('status', '=', 'failed')
      .execute();
    for (const segment of failed) {
      if (!indexes || indexes.includes(segment.index)) {
        await change.offer(segment);
      }
    }
    if (indexes) {
      return;
    }
    const { source, endKnown, downloadTask, downloadRetryAt } = change.job;
    change.set({ stopped: false });
    const downloading = downloadTask !== null && downloadRetryAt === null;
    if (source === 'link' && !endKnown && !downloading) {
      change.endDownload({ downloadAttempts: 0 });
      await change.queueDownload();
    }
  });

// Accepted segments finish: to refund them would make their retry free.
export const stopJob = (context, userId, jobId) =>
  changeKnownJob(context, userId, jobId, async change => {
    const { source, endKnown, tally } = change.job;
    if (source === 'link' && (!endKnown || tally.pending)) {
      change.endDownload({ stopped: true, needsCredit: false });
    }
  });

export async function deleteJob(context, userId, jobId) {
  const { signals, storage } = context;
  const key = ownedKey(userId, jobId);
  const requestKeys = await changeJob(
    context,
    { userId, key },
    async change => {
      const { trx } = change;
      if (change.job) {
        const unfinished = await change
          .segments()
          .where('status', '=', 'transcribing')
          .execute();
        for (const { index } of unfinished) {
          await change.refund(index);
        }
        await trx.deleteFrom('jobs').where('key', '=', key).execute();
        await signals.send(trx, key);
        change.job = undefined;
      }
      await trx
        .insertInto('deletedJobs')
        .values({ key })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      return eraseJobRequests(context, trx, userId, jobId);
    },
  );
  await remove(storage.audio(key));
  for (const requestKey of requestKeys) {
    await remove(storage.results(requestKey));
  }
}
