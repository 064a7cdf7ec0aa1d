// An account pays for a video once: its jobs for one video share their minutes,
// their audio and their results.
import { sql } from 'kysely';
import { minuteOfSegment } from '../../../core/prices.js';

export const jobsOfVideo = (db, { userId, videoKey }) =>
  db
    .selectFrom('jobs')
    .where('userId', '=', userId)
    .where('videoKey', '=', videoKey);

export const segmentsOfVideo = (db, job) =>
  jobsOfVideo(db, job).innerJoin('segments', 'jobKey', 'key');

// Links are accepted in order, so every minute before this one is settled.
export async function minutesReached(db, job) {
  const { index, inherited } = await jobsOfVideo(db, job)
    .leftJoin('segments', join =>
      join.onRef('jobKey', '=', 'key').on('status', '<>', 'pending'),
    )
    .select(eb => [
      eb.fn.max('index').as('index'),
      eb.fn.max('minutesInherited').as('inherited'),
    ])
    .executeTakeFirst();
  return Math.max(inherited, index === null ? 0 : minuteOfSegment(index) + 1);
}

// What a job that is being deleted has paid for stays paid for the others.
export function bequeathMinutes({ trx, job }, minutes) {
  const left = Math.max(minutes, job.minutesInherited);
  return trx
    .updateTable('jobs')
    .set({ minutesInherited: sql`greatest(minutes_inherited, ${left})` })
    .where(eb => eb.and({ userId: job.userId, videoKey: job.videoKey }))
    .execute();
}

// The audio that other jobs have of the video, from a segment on.
export const audioElsewhere = (db, job, fromIndex) =>
  segmentsOfVideo(db, job)
    .distinctOn('index')
    .select(['key', 'index', 'endSec', 'last', 'file', 'segments.fingerprint'])
    .where('key', '<>', job.key)
    .where('index', '>=', fromIndex)
    .orderBy('index')
    .execute();

// Gives the job's pending segments the results that other jobs have for them.
export async function adoptResults(change) {
  const { key, userId, videoKey, voiceModel } = change.job;
  const { rows } = await sql`
    update segments s
    set status = 'transcribing', result = twin.result, phrases = twin.phrases
    from jobs j join segments twin on twin.job_key = j.key
    where j.user_id = ${userId} and j.video_key = ${videoKey} and j.key <> ${key}
      and twin.status = 'done' and twin.index = s.index and twin.last = s.last
      and s.job_key = ${key} and s.status = 'pending'
    returning j.voice_model
  `.execute(change.trx);
  if (rows.length > 0) {
    change.set({ voiceModel: voiceModel ?? rows[0].voiceModel });
  }
}
