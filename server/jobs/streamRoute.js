import { ApiError } from '../errors.js';
import { CLIENT_ID, fields, matching } from '../http/schemas.js';
import { ownedKey } from '../storage/files.js';
import { requireJob } from './lookups.js';
import { readChanges, showJob, showSegment } from './views.js';

const PAGE_SEGMENTS = 20;
const RECHECK_SEC = 30;

// Yields the events after `cursor`, and returns the job and the new cursor.
async function* catchUp(db, key, cursor) {
  const { job, segments } = await readChanges(db, key, cursor, PAGE_SEGMENTS);
  for (const segment of segments) {
    yield { id: segment.cursor, event: 'segment', data: showSegment(segment) };
  }
  if (segments.length === PAGE_SEGMENTS) {
    return yield* catchUp(db, key, segments.at(-1).cursor);
  }
  if (job.cursor !== cursor) {
    yield { id: job.cursor, event: 'job', data: showJob(job) };
  }
  return job;
}

async function* jobEvents({ db, signals }, { key, id }, after, signal) {
  let cursor = after;
  try {
    for await (const _ of signals.watch(key, {
      signal,
      recheckSec: RECHECK_SEC,
    })) {
      const job = yield* catchUp(db, key, cursor);
      if (showJob(job).status === 'done') {
        return;
      }
      cursor = job.cursor;
    }
  } catch (error) {
    if (error.code !== 'job_deleted') {
      throw error;
    }
    yield { event: 'deleted', data: { id } };
  }
}

// `open(userId)` counts a stream in, or refuses it, and returns its undoing.
function streamCounter({ streamsPerUser, streamsPerProcess }) {
  const perUser = new Map();
  let total = 0;
  const add = (userId, step) => {
    total += step;
    perUser.set(userId, (perUser.get(userId) ?? 0) + step);
    if (perUser.get(userId) === 0) {
      perUser.delete(userId);
    }
  };
  return userId => {
    if (perUser.get(userId) >= streamsPerUser || total >= streamsPerProcess) {
      throw new ApiError(
        429,
        'too_many_streams',
        `Too many open streams: an account may have ${streamsPerUser}, and the server ${streamsPerProcess}. Poll instead.`,
      );
    }
    add(userId, 1);
    return () => add(userId, -1);
  };
}

export async function streamRoute(app, { context }) {
  const open = streamCounter(context.limits);

  app.get(
    '/jobs/:id/stream',
    {
      sse: 'manual',
      schema: {
        summary: 'Server-sent `segment` and `job` events',
        params: fields({ id: CLIENT_ID }),
        headers: fields(
          {},
          { 'last-event-id': matching('^\\d{0,9}$', 'a cursor') },
        ),
      },
    },
    async ({ userId, params, log }, reply) => {
      const job = await requireJob(context.db, ownedKey(userId, params.id));
      // A client that left during the queries above will never be seen to close.
      if (reply.raw.destroyed) {
        return;
      }
      const closed = new AbortController();
      const countOut = open(userId);
      reply.raw.once('close', () => {
        countOut();
        closed.abort();
      });
      reply.hijack();
      reply.sse.sendHeaders();
      reply.raw.flushHeaders();
      const signal = AbortSignal.any([closed.signal, context.stopping]);
      await reply.sse
        .send(jobEvents(context, job, Number(reply.sse.lastEventId), signal))
        .catch(err => log.warn({ err }, 'A stream broke off'));
    },
  );
}
