import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_SUMMARY_REQUEST_CHARACTERS } from '../../../core/limits.js';
import { normalised } from '../../../core/normalised.js';
import { SUMMARY_PRICE } from '../../../core/prices.js';
import { SUMMARY_FORMATS } from '../../../core/summaries.js';
import { QUOTED } from '../../engines/summary/index.js';
import { turnsOf } from '../../engines/summary/transcript.js';
import { ApiError } from '../../plumbing/errors.js';
import { CLIENT_ID, fields, REF_KEY } from '../../plumbing/http/schemas.js';
import { readTranscript } from '../jobs/lookups.js';

const WAIT_MS = 5000;

const schema = {
  summary: 'Summarise a transcript; 202 while it is being written',
  body: fields(
    {
      refKey: REF_KEY,
      jobId: CLIENT_ID,
      format: { type: 'string', enum: SUMMARY_FORMATS },
    },
    {
      request: {
        type: ['string', 'null'],
        maxLength: MAX_SUMMARY_REQUEST_CHARACTERS,
      },
      transcript: { type: 'string' },
      waitMs: { type: 'integer', minimum: 1000, maximum: WAIT_MS },
    },
  ),
};

const clean = text =>
  normalised(text.toWellFormed())
    .replace(/[\0-\x08\x0e-\x1f\u200b\ufeff]/g, '')
    .trim();

/** Stores each new line or whole percent. A download reports far more often than that. */
function progressReporter(report, log) {
  let last;
  return async ({ stage, share, text }) => {
    const progress = { stage, share: Math.floor(share * 100) / 100, text };
    if (!isDeepStrictEqual(progress, last)) {
      last = progress;
      await report(progress).catch(err =>
        log.warn({ err }, 'Progress was not stored'),
      );
    }
  };
}

/** Quoted sentences are the same text in whatever format they are laid out. */
const saysNoMore = ({ text, points, quoted }, earlier) =>
  text === earlier.text ||
  (quoted && points.every(point => earlier.text.includes(point.text)));

export async function summaryRoutes(app, { db, paid, engines, log }) {
  app.post('/summaries', { schema }, async ({ userId, body }, reply) => {
    const { refKey, jobId, format } = body;
    const request = clean(body.request ?? '');
    const transcript = clean(
      body.transcript ?? (await readTranscript(db, userId, jobId)),
    );
    if (turnsOf(transcript).length === 0) {
      throw new ApiError(
        422,
        'empty_transcript',
        'The transcript is empty, so there is nothing to summarise.',
      );
    }
    const state = await paid.run(
      {
        userId,
        refKey,
        jobId,
        reason: 'summary',
        credits: SUMMARY_PRICE,
        // The server's own text may grow between a request and its repeat.
        content: [
          format,
          request,
          body.transcript === undefined ? null : transcript,
        ],
        // Models are fetched at first use, and something always serves.
        assertReady() {},
        waitMs: body.waitMs ?? WAIT_MS,
      },
      async ({ signal, report, waive }) => {
        const earlier = await paid.results({
          userId,
          jobId,
          reason: 'summary',
        });
        const wasForetold = engines.summary.status().model === QUOTED;
        const variation = earlier.filter(
          other => other.format === format,
        ).length;
        const { isAsAsked, ...summary } = await engines.summary.summarise(
          { transcript, format, request, variation },
          { signal, onProgress: progressReporter(report, log) },
        );
        const isFree =
          !isAsAsked ||
          (summary.quoted && !wasForetold) ||
          earlier.some(other => saysNoMore(summary, other));
        if (isFree) {
          waive();
        }
        return {
          id: randomUUID(),
          format,
          ...summary,
          ...(isFree && { free: true }),
        };
      },
    );
    return state.status === 'done'
      ? { summary: state.result }
      : reply.code(202).send({ progress: state.progress });
  });
}
