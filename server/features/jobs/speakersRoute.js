import { MAX_SPEAKERS } from '../../../core/limits.js';
import { assertEngineReady, storedError } from '../../plumbing/errors.js';
import { perMinute } from '../../plumbing/http/rateLimit.js';
import {
  CLIENT_ID,
  fields,
  OPTIONAL_BODY,
} from '../../plumbing/http/schemas.js';
import { ownedKey } from '../../plumbing/storage/files.js';
import { findGrouping, queueGrouping, UNAIDED } from './groupings.js';
import { changeJob } from './jobChange.js';
import { requireJob } from './lookups.js';
import { showJob } from './views.js';

const schema = {
  summary: 'Who spoke when, over the whole job, free; 202 while it runs',
  params: fields({ id: CLIENT_ID }),
  body: fields(
    {},
    { count: { type: ['integer', 'null'], minimum: 1, maximum: MAX_SPEAKERS } },
  ),
};

export async function speakersRoute(app, context) {
  const { db, limits, signals, stopping } = context;
  const ration = perMinute(app, limits.groupingsPerMinute, 'regroupings');

  app.post(
    '/jobs/:id/speakers',
    { schema, ...OPTIONAL_BODY },
    async (request, reply) => {
      const key = ownedKey(request.userId, request.params.id);
      const people = request.body.count ?? UNAIDED;
      const patience = AbortSignal.timeout(limits.groupingWaitSec * 1000);
      const signal = AbortSignal.any([stopping, patience]);
      const read = () => requireJob(db, key);
      let asked = false;
      for await (const job of signals.watch(key, read, { signal })) {
        if (signal.aborted) {
          break;
        }
        if (showJob(job).active) {
          continue;
        }
        if (!job.tally.done) {
          return { count: 0, turns: [] };
        }
        const grouping = await findGrouping(db, job, people);
        if (grouping?.result) {
          return grouping.result;
        }
        if (grouping?.error && asked) {
          throw storedError(grouping.error);
        }
        if (!grouping || grouping.error) {
          assertEngineReady('recognition', context.recognitionStatus());
          await ration(request);
          await changeJob(
            context,
            job,
            change => change.job && queueGrouping(change, people),
          );
        }
        asked = true;
      }
      return reply.code(202).send({});
    },
  );
}
