// The embedded database admits one process, so operator commands come by HTTP.
import { PURCHASE_STATUSES } from '../../../core/statuses.js';
import { userIdOf } from '../accounts/accounts.js';
import { issueResetCode, resetPassword } from '../accounts/passwordChanges.js';
import { audit } from '../credits/audit.js';
import { grant, readBalance, withAccount } from '../credits/ledger.js';
import { listAllPurchases, settlePurchase } from '../credits/purchases.js';
import {
  EMAIL,
  fields,
  matching,
  NEW_PASSWORD,
  REF_KEY,
  UUID,
} from '../../plumbing/http/schemas.js';

const STATUS = { type: 'string', enum: PURCHASE_STATUSES };
const PURCHASE_NAME = matching(
  `^\\d{1,9}$|${UUID.pattern}`,
  "an order's number, or a UUID",
);
const CREDITS = { type: 'integer', minimum: 1, maximum: 1_000_000 };

const operatorOnly = (summary, schema) => ({
  schema: { ...schema, summary, security: [{ operator: [] }] },
});

export async function grantCredits(context, { email, credits, refKey }) {
  const userId = await userIdOf(context.db, email);
  return withAccount(context, userId, async trx => {
    await grant(trx, { userId, refKey, credits });
    return { balance: await readBalance(trx, userId) };
  });
}

export async function operatorRoutes(app, context) {
  app.post(
    '/operator/credits',
    operatorOnly('Grant credits, once per refKey', {
      body: fields({ email: EMAIL, credits: CREDITS, refKey: REF_KEY }),
    }),
    request => grantCredits(context, request.body),
  );

  app.get(
    '/operator/purchases',
    operatorOnly("Everyone's purchases", {
      querystring: fields({}, { status: STATUS }),
    }),
    async request => ({
      purchases: await listAllPurchases(context.db, request.query.status),
    }),
  );

  app.post(
    '/operator/purchases/:serial',
    operatorOnly('Mark a purchase paid, failed or refunded', {
      params: fields({ serial: PURCHASE_NAME }),
      body: fields({ status: STATUS }),
    }),
    async ({ params, body }) => ({
      purchase: await settlePurchase(context, params.serial, body.status),
    }),
  );

  app.post(
    '/operator/password',
    operatorOnly("Set an account's password, and sign it out everywhere", {
      body: fields({ email: EMAIL, password: NEW_PASSWORD }),
    }),
    async (request, reply) => {
      await resetPassword(context, request.body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/operator/reset-code',
    operatorOnly('Make a one-time code for choosing a new password', {
      body: fields({ email: EMAIL }),
    }),
    request => issueResetCode(context, request.body.email),
  );

  app.get(
    '/operator/audit',
    operatorOnly("Check the ledger's invariants"),
    async () => ({ faults: await audit(context) }),
  );
}
