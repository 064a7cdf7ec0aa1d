import { CLIENT_ID, fields, UUID } from '../../plumbing/http/schemas.js';
import { readCredits } from './ledger.js';
import { buyPack, listOwnPurchases, PACKS } from './purchases.js';

export async function creditRoutes(app, context) {
  app.get(
    '/credits',
    {
      schema: {
        summary: 'The balance, and entries newest first',
        querystring: fields({}, { before: UUID }),
      },
    },
    request => readCredits(context, request.userId, request.query.before),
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

  app.get(
    '/purchases',
    { schema: { summary: 'Purchases, newest first' } },
    async request => ({
      purchases: await listOwnPurchases(context.db, request.userId),
    }),
  );
}
