// What became of a paid request, and erasing its result. Both are free.
import { refundKey } from '../../../core/prices.js';
import { perMinute } from '../../plumbing/http/rateLimit.js';
import { fields, REF_KEY } from '../../plumbing/http/schemas.js';
import { ownedKey } from '../../plumbing/storage/files.js';
import { findEntry, readBalance, withAccount } from '../credits/ledger.js';
import { findSegment, isDeleted } from '../jobs/lookups.js';
import { eraseRequest, findRequest } from './records.js';

const querystring = fields({ refKey: REF_KEY });
const STATES = {
  running: 'running',
  transcribing: 'running',
  done: 'done',
  expired: 'done',
  failed: 'refunded',
  erased: 'erased',
};

async function segmentStatus(trx, userId, refKey) {
  const [, jobId, index] = /^([\w-]+):(\d{1,9})$/.exec(refKey) ?? [];
  if (!jobId) {
    return undefined;
  }
  const key = ownedKey(userId, jobId);
  return (await isDeleted(trx, key))
    ? 'erased'
    : (await findSegment(trx, key, Number(index)))?.status;
}

const describeRequest = (context, userId, refKey) =>
  withAccount(context, userId, async trx => {
    const status =
      (await findRequest(trx, ownedKey(userId, refKey)))?.status ??
      (await segmentStatus(trx, userId, refKey));
    const entry = await findEntry(trx, userId, 'refKey', refKey);
    const refund = await findEntry(trx, userId, 'refKey', refundKey(refKey));
    return {
      state: STATES[status] ?? 'unknown',
      charged: entry?.delta < 0 && !refund ? -entry.delta : 0,
      refunded: Boolean(refund),
      balance: await readBalance(trx, userId),
    };
  });

export async function requestRoutes(app, context) {
  const onRequest = perMinute(app, context.limits.listsPerMinute, 'requests');

  app.get(
    '/requests',
    {
      onRequest,
      schema: { summary: 'What became of a paid request', querystring },
    },
    ({ userId, query }) => describeRequest(context, userId, query.refKey),
  );

  app.delete(
    '/requests',
    {
      onRequest,
      schema: { summary: 'Erase a summary or speech for good', querystring },
    },
    async ({ userId, query }, reply) => {
      await eraseRequest(context, userId, query.refKey);
      return reply.code(204).send();
    },
  );
}
