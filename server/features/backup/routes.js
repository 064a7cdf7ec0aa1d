import {
  MAX_RECORD_KEY_CHARACTERS,
  MAX_RECORDS_PER_REQUEST,
} from '../../../core/backup.js';
import { perMinute } from '../../plumbing/http/rateLimit.js';
import { CLIENT_ID, fields, POSITION } from '../../plumbing/http/schemas.js';
import { readNews } from './news.js';
import { readJobRecords, saveRecords } from './records.js';

const RECORD = fields(
  {
    key: { type: 'string', minLength: 1, maxLength: MAX_RECORD_KEY_CHARACTERS },
    changedAt: {
      type: 'integer',
      minimum: 0,
      maximum: Number.MAX_SAFE_INTEGER,
    },
    value: {},
  },
  { jobId: CLIENT_ID },
);
const querystring = fields({}, { after: POSITION });
const cursorOf = request => Number(request.query.after ?? 0);

export async function backupRoutes(app, context) {
  const onRequest = perMinute(app, context.limits.listsPerMinute, 'backups');

  app.get(
    '/backup',
    {
      onRequest,
      schema: {
        summary: 'Jobs, deletions and account records changed after a cursor',
        querystring,
      },
    },
    request => readNews(context, request.userId, cursorOf(request)),
  );

  app.post(
    '/backup',
    {
      onRequest,
      schema: {
        summary: 'Keep records; for one key, the later changedAt wins',
        body: fields({
          records: {
            type: 'array',
            maxItems: MAX_RECORDS_PER_REQUEST,
            items: RECORD,
          },
        }),
      },
    },
    async ({ userId, body }, reply) => {
      await saveRecords(context, userId, body.records);
      return reply.code(204).send();
    },
  );

  app.get(
    '/jobs/:id/backup',
    {
      onRequest,
      schema: {
        summary: "A job's records changed after a cursor",
        params: fields({ id: CLIENT_ID }),
        querystring,
      },
    },
    request =>
      readJobRecords(
        context.db,
        request.userId,
        request.params.id,
        cursorOf(request),
      ),
  );
}
