import { perMinute } from '../../plumbing/http/rateLimit.js';
import {
  CLIENT_ID,
  fields,
  POSITION,
  REF_KEY,
  UUID,
} from '../../plumbing/http/schemas.js';
import { requestRoutes } from '../paidRequests/routes.js';
import { readCredits, readReceipts } from './history.js';
import {
  buyPack,
  cancelPurchase,
  listOwnPurchases,
  PACKS,
} from './purchases.js';

export async function creditRoutes(app, context) {
  await requestRoutes(app, context);

  app.get(
    '/credits',
    {
      schema: {
        summary: 'The balance, and entries newest first',
        querystring: fields({}, { before: UUID, group: REF_KEY }),
      },
    },
    request => readCredits(context, request.userId, request.query),
  );

  app.get(
    '/credits/receipts',
    {
      onRequest: perMinute(app, context.limits.listsPerMinute, 'lists'),
      schema: {
        summary: 'The balance, and whole receipts, the latest used first',
        querystring: fields({}, { before: POSITION }),
      },
    },
    request => readReceipts(context, request.userId, request.query),
  );

  app.get('/packs', { schema: { summary: 'Packs on sale' } }, async () => ({
    packs: PACKS,
    paymentNote: context.settings.paymentNote ?? null,
  }));

  app.post(
    '/purchases',
    {
      schema: {
        summary: 'Order a pack, for the operator to confirm',
        body: fields({ purchaseId: CLIENT_ID, packId: CLIENT_ID }),
      },
    },
    async request => ({
      purchase: await buyPack(context, request.userId, request.body),
    }),
  );

  app.delete(
    '/purchases/:id',
    {
      schema: {
        summary: 'Cancel a pending order',
        params: fields({ id: CLIENT_ID }),
      },
    },
    async ({ userId, params }) => ({
      purchase: await cancelPurchase(context, userId, params.id),
    }),
  );

  app.get(
    '/purchases',
    { schema: { summary: 'Purchases, newest first' } },
    async request => ({
      purchases: await listOwnPurchases(context.db, request.userId),
    }),
  );
}
