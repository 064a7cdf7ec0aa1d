import { ApiError } from '../../plumbing/errors.js';
import { CLIENT_ID, fields, matching } from '../../plumbing/http/schemas.js';
import { ownedKey } from '../../plumbing/storage/files.js';
import { collectDrafts, draftTopic, mayHaveDrafts } from './drafts.js';
import { findJob, requireJob } from './lookups.js';
import { changedSegments, showJob, showSegment } from './views.js';

const PAGE_SEGMENTS = 20;

// Yields the events after `cursor` and up to the job's own.
async function* catchUp(db, job, cursor) {
  const segments = await changedSegments(db, job, cursor)
    .limit(PAGE_SEGMENTS)
    .execute();
  for (const segment of segments) {
    yield { id: segment.cursor, event: 'segment', data: showSegment(segment) };
  }
  if (segments.length === PAGE_SEGMENTS) {
    yield* catchUp(db, job, segments.at(-1).cursor);
  } else {
    yield { id: job.cursor, event: 'job', data: showJob(job) };
  }
}

async function* jobEvents(context, { key, id }, { after, withDrafts }, signal) {
  const { db, signals } = context;
  const drafts = collectDrafts(context, key);
  const topics = withDrafts ? [key, draftTopic(key)] : key;
  const read = () => findJob(db, key);
  let cursor = after;
  try {
    for await (const job of signals.watch(topics, read, { signal })) {
      if (!job) {
        yield { event: 'deleted', data: { id } };
        return;
      }
      if (job.cursor !== cursor) {
        yield* catchUp(db, job, cursor);
        cursor = job.cursor;
      }
      if (showJob(job).status === 'done') {
        return;
      }
      // Only the first unfinished segment's, so that drafts too come in order.
      const draft = withDrafts && drafts.take(job.frontIndex);
      if (draft) {
        yield { event: 'draft', data: draft };
      }
    }
  } finally {
    drafts.stop();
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

export async function streamRoute(app, context) {
  const open = streamCounter(context.limits);

  app.get(
    '/jobs/:id/stream',
    {
      sse: 'manual',
      schema: {
        summary: 'Server-sent `segment`, `job` and `draft` events',
        params: fields({ id: CLIENT_ID }),
        headers: fields(
          {},
          { 'last-event-id': matching('^\\d{0,9}$', 'a cursor') },
        ),
      },
    },
    async ({ userId, params, log }, reply) => {
      const job = await requireJob(context.db, ownedKey(userId, params.id));
      const withDrafts = await mayHaveDrafts(context, userId);
      // A client that left during the queries above will never be seen to close.
      if (reply.raw.destroyed) {
        return;
      }
      const countOut = open(userId);
      const closed = new AbortController();
      const signal = AbortSignal.any([closed.signal, context.stopping]);
      const after = Number(reply.sse.lastEventId);
      const events = jobEvents(context, job, { after, withDrafts }, signal);
      reply.raw.once('close', () => {
        countOut();
        closed.abort();
        // The plugin waits for ever on a write that a closed socket never drains.
        events.return();
      });
      reply.hijack();
      reply.sse.sendHeaders();
      reply.raw.flushHeaders();
      await reply.sse
        .send(events)
        .catch(err => log.warn({ err }, 'A stream broke off'));
    },
  );
}
