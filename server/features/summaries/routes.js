import { randomUUID } from 'node:crypto';
import { MAX_SUMMARY_REQUEST_CHARACTERS } from '../../../core/limits.js';
import { SUMMARY_PRICE } from '../../../core/prices.js';
import { SUMMARY_FORMATS } from '../../../core/summaries.js';
import { turnsOf } from '../../engines/summary/transcript.js';
import { ApiError, assertEngineReady } from '../../plumbing/errors.js';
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
  text
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\0-\x08\x0e-\x1f\u200b\ufeff]/g, '')
    .trim();

/** Stores each new whole percent. A download reports far more often than that. */
function progressReporter(report, log) {
  let last;
  return async ({ stage, share }) => {
    const progress = { stage, share: Math.floor(share * 100) / 100 };
    if (progress.share !== last?.share || stage !== last.stage) {
      last = progress;
      await report(progress).catch(err =>
        log.warn({ err }, 'Progress was not stored'),
      );
    }
  };
}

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
        assertReady: () =>
          assertEngineReady('summary', engines.summary.status()),
        waitMs: body.waitMs ?? WAIT_MS,
      },
      async ({ signal, report }) => ({
        id: randomUUID(),
        format,
        ...(await engines.summary.summarise(
          { transcript, format, request },
          { signal, onProgress: progressReporter(report, log) },
        )),
      }),
    );
    return state.status === 'done'
      ? { summary: state.result }
      : reply.code(202).send({ progress: state.progress });
  });
}
