import { videoKey } from '../../../core/links.js';
import {
  audioFormRoute,
  checkAgainst,
  readAudioForm,
} from '../../plumbing/http/audioForm.js';
import { badRequest } from '../../plumbing/http/errorReplies.js';
import { perMinute } from '../../plumbing/http/rateLimit.js';
import {
  CLIENT_ID,
  CLIENT_ID_PATTERN,
  fields,
  LANGUAGE,
  matching,
  OPTIONAL_BODY,
  POSITION,
  VOCABULARY,
  WHOLE_NUMBER,
} from '../../plumbing/http/schemas.js';
import { ownedKey } from '../../plumbing/storage/files.js';
import { deleteJob, retryJob, stopJob } from './commands.js';
import { createLinkJob, supportedLink } from './linkJobs.js';
import { listJobs, requireJob, requireSegment } from './lookups.js';
import { speakersRoute } from './speakersRoute.js';
import { submitSegment } from './uploads.js';
import { changedSegments, showJob, showSegment } from './views.js';

const params = fields({ id: CLIENT_ID });
const PASTED_TEXT = { type: 'string', maxLength: 10_000 };
const SEGMENT_FORM = fields(
  {
    idempotencyKey: matching(
      `^${CLIENT_ID_PATTERN}:(0|[1-9]\\d{0,8})$`,
      'jobId:index',
    ),
  },
  {
    language: LANGUAGE,
    last: { type: 'string', enum: ['true', 'false'] },
    vocabulary: { type: 'string', description: 'A JSON array of terms' },
  },
);

function parseVocabulary(request, text) {
  let terms;
  try {
    terms = JSON.parse(text);
  } catch (error) {
    throw badRequest(`vocabulary must be a JSON array: ${error.message}`);
  }
  return checkAgainst(request, VOCABULARY, terms, 'vocabulary');
}

async function readSegmentForm(request) {
  const { fields: form, ...audio } = await readAudioForm(request, SEGMENT_FORM);
  const [jobId, index] = form.idempotencyKey.split(':');
  return {
    ...audio,
    userId: request.userId,
    jobId,
    index: Number(index),
    language: form.language ?? 'auto',
    last: form.last === 'true',
    vocabulary: form.vocabulary
      ? parseVocabulary(request, form.vocabulary)
      : [],
  };
}

export async function jobRoutes(app, context) {
  const { db, limits, storage } = context;
  const keyOf = request => ownedKey(request.userId, request.params.id);
  const rationLinks = perMinute(app, limits.linksPerMinute, 'links');
  await speakersRoute(app, context);

  app.get(
    '/jobs',
    {
      onRequest: perMinute(app, limits.listsPerMinute, 'lists'),
      schema: {
        summary: 'Jobs without their text, newest first; or those of one video',
        querystring: fields({}, { before: POSITION, url: PASTED_TEXT }),
      },
    },
    async ({ userId, query: { before, url } }) => {
      const video = url === undefined ? url : videoKey(supportedLink(url));
      const { rows, next } = await listJobs(db, userId, { before, video });
      return { jobs: rows.map(showJob), next };
    },
  );

  app.post(
    '/jobs/link',
    {
      schema: {
        summary: 'Transcribe a YouTube or Instagram video',
        body: fields(
          { jobId: CLIENT_ID, url: PASTED_TEXT },
          { language: LANGUAGE, vocabulary: VOCABULARY },
        ),
      },
    },
    async request => ({
      job: showJob(
        await createLinkJob(context, request.userId, request.body, () =>
          rationLinks(request),
        ),
      ),
    }),
  );

  app.post(
    '/segments',
    audioFormRoute('Transcribe one segment of audio', SEGMENT_FORM),
    async (request, reply) => {
      const atOnce = request.headers.prefer?.includes('respond-async');
      const segment = await submitSegment(
        context,
        await readSegmentForm(request),
        atOnce ? 0 : limits.segmentWaitSec,
      );
      reply.code(segment.status === 'transcribing' ? 202 : 200);
      return { segment: showSegment(segment) };
    },
  );

  app.get(
    '/jobs/:id/segments',
    {
      schema: {
        summary: 'The job, and the segments changed after a cursor',
        params,
        querystring: fields({}, { after: WHOLE_NUMBER }),
      },
    },
    async request => {
      const after = Number(request.query.after ?? 0);
      const job = await requireJob(db, keyOf(request));
      const segments = await changedSegments(db, job, after).execute();
      return {
        job: showJob(job),
        segments: segments.sort((a, b) => a.index - b.index).map(showSegment),
        cursor: job.cursor,
      };
    },
  );

  app.get(
    '/jobs/:id/segments/:index/audio',
    {
      schema: {
        summary: "A segment's WAV file",
        params: fields({ id: CLIENT_ID, index: WHOLE_NUMBER }),
      },
    },
    async (request, reply) => {
      const key = keyOf(request);
      const { file } = await requireSegment(
        db,
        key,
        Number(request.params.index),
      );
      return reply.sendFile(file, storage.audio(key), { cacheControl: false });
    },
  );

  app.post(
    '/jobs/:id/retry',
    {
      schema: {
        summary: 'Run what failed, was stopped or waited for credit',
        params,
        body: fields(
          {},
          {
            indexes: {
              type: 'array',
              maxItems: 1000,
              items: { type: 'integer' },
            },
          },
        ),
      },
      ...OPTIONAL_BODY,
    },
    async ({ userId, params: { id }, body }) => ({
      job: showJob(await retryJob(context, userId, id, body.indexes)),
    }),
  );

  app.post(
    '/jobs/:id/stop',
    { schema: { summary: 'Fetch and charge no more of a link', params } },
    async ({ userId, params: { id } }) => ({
      job: showJob(await stopJob(context, userId, id)),
    }),
  );

  app.delete(
    '/jobs/:id',
    { schema: { summary: 'Erase a job for good', params } },
    async ({ userId, params: { id } }, reply) => {
      await deleteJob(context, userId, id);
      return reply.code(204).send();
    },
  );
}
