import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createClient } from '../../testing/client.js';
import {
  QUICK_RETRIES,
  range,
  refusal,
  useStandIn,
} from '../../testing/standInSuite.js';
import { charge, grant, refund, withAccount } from './ledger.js';

const server = useStandIn({
  on: 'PostgreSQL',
  limits: { ...QUICK_RETRIES, pendingPurchasesPerUser: 2 },
});
const operator = () => createClient(server.url, server.operatorToken);

describe('credits', () => {
  test('are granted once per key, and listed newest first in pages', async () => {
    const user = await server.account();
    await withAccount(server.context, user.userId, async trx => {
      for (const i of range(101)) {
        await grant(trx, {
          userId: user.userId,
          refKey: `gift:${i}`,
          credits: 1,
        });
      }
    });
    await user.topUp(1, 'gift:0');
    assert.deepEqual(refusal(await user.topUp(2, 'gift:0')), [
      422,
      'key_conflict',
    ]);
    const { balance, entries, next } = await user.get('/credits');
    assert.deepEqual(
      [balance, entries.length, entries[0].refKey, entries[0].reason],
      [101, 100, 'gift:100', 'purchase'],
    );
    const rest = await user.get(`/credits?before=${next}`);
    assert.deepEqual(
      [rest.entries.map(({ refKey }) => refKey), rest.next],
      [['gift:0'], null],
    );
  });

  test('make whole receipts, however long and whatever came between', async () => {
    const { userId, ...user } = await server.account(200);
    await withAccount(server.context, userId, async trx => {
      const spend = (reason, refKey, jobId) =>
        charge(trx, { userId, reason, refKey, jobId, credits: 1 });
      for (const i of range(110)) {
        await spend('transcribe', `job:${2 * i}`, 'job');
        if (i % 2 === 0) {
          await grant(trx, { userId, refKey: `gift:${i}`, credits: 1 });
        }
      }
      await spend('summary', 'summary', 'job');
      await refund(trx, { userId, reason: 'summary', refKey: 'summary' });
    });
    await user.remove('job');

    const { receipts, next } = await user.get('/credits/receipts');
    const [{ group, jobId, reason, delta, parts }] = receipts;
    assert.deepEqual(
      [group, jobId, reason, delta],
      ['job', 'job', 'transcribe', -110],
    );
    assert.deepEqual(parts.map(Object.values), [
      ['transcribe', -110, 110],
      ['summary', -1, 1],
      ['refund', 1, 1],
    ]);
    const rest = await user.get(`/credits/receipts?before=${next}`);
    assert.deepEqual(
      [receipts.length, rest.receipts.length, rest.next],
      [50, 7, null],
    );
    const { entries } = await user.get('/credits?group=job');
    assert.deepEqual([...new Set(entries.map(entry => entry.group))], ['job']);
  });

  test('refuse a malformed grant', async () => {
    const user = await server.account();
    for (const credits of [null, 0, -1, 1.5, '5', 2 ** 31]) {
      assert.deepEqual(refusal(await user.topUp(credits)), [
        400,
        'bad_request',
      ]);
    }
    assert.deepEqual(refusal(await user.topUp(1, 'job:0:refund')), [
      400,
      'bad_request',
    ]);
  });
});

describe('a purchase', () => {
  const buy = (user, purchaseId, packId = 'hour') =>
    user.post('/purchases', { purchaseId, packId });
  async function settle({ email }, status) {
    const { purchases } = await operator().get('/operator/purchases');
    const { serial } = purchases.findLast(purchase => purchase.email === email);
    return operator().post(`/operator/purchases/${serial}`, { status });
  }

  test('is pending until confirmed, pays once, and can be refunded', async () => {
    const user = await server.account();
    const [pack] = (await user.get('/packs')).packs;
    const { purchase } = await buy(user, 'p1', pack.id);
    assert.deepEqual((await buy(user, 'p1', pack.id)).purchase, purchase);
    assert.deepEqual([purchase.status, await user.balance()], ['pending', 0]);

    await Promise.all([settle(user, 'paid'), settle(user, 'paid')]);
    assert.equal(await user.balance(), pack.credits);
    assert.deepEqual(refusal(await settle(user, 'failed')), [
      409,
      'purchase_settled',
    ]);
    await settle(user, 'refunded');
    assert.equal(await user.balance(), 0);
    assert.deepEqual((await user.get('/purchases')).purchases, [
      { ...purchase, status: 'refunded' },
    ]);
  });

  test('that failed gives nothing, and one that is spent is not refunded', async () => {
    const user = await server.account();
    await buy(user, 'p1');
    await settle(user, 'failed');
    assert.deepEqual(refusal(await settle(user, 'paid')), [
      409,
      'purchase_settled',
    ]);
    await buy(user, 'p2');
    await settle(user, 'paid');
    await user.segment('job', 0);
    assert.deepEqual(refusal(await settle(user, 'refunded')), [
      409,
      'credits_spent',
    ]);
    assert.equal(await user.balance(), 59);
  });

  test("is settled by the buyer's number, or cancelled by the buyer while it is pending", async () => {
    const [user, stranger] = [await server.account(), await server.account()];
    const confirm = ({ purchase }) =>
      operator().post(`/operator/purchases/${purchase.number}`, {
        status: 'paid',
      });
    const cancel = (who, id) => who.call('DELETE', `/purchases/${id}`);
    const [kept, dropped] = [
      await buy(user, 'kept'),
      await buy(user, 'dropped'),
    ];
    assert.equal((await cancel(stranger, 'dropped')).status, 404);
    for (const reply of [
      await cancel(user, 'dropped'),
      await cancel(user, 'dropped'),
    ]) {
      assert.deepEqual(reply.purchase, {
        ...dropped.purchase,
        status: 'failed',
        cancelled: true,
      });
    }
    assert.deepEqual(refusal(await confirm(dropped)), [
      409,
      'purchase_settled',
    ]);
    await confirm(kept);
    assert.deepEqual(refusal(await cancel(user, 'kept')), [
      409,
      'purchase_settled',
    ]);
    assert.equal(await user.balance(), 60);
  });

  test('needs a known pack, its own id and room', async () => {
    const user = await server.account();
    assert.deepEqual(refusal(await buy(user, 'p1', 'owner')), [
      422,
      'unknown_pack',
    ]);
    await buy(user, 'p1');
    assert.deepEqual(refusal(await buy(user, 'p1', 'five-hours')), [
      422,
      'key_conflict',
    ]);
    await buy(user, 'p2');
    assert.deepEqual(refusal(await buy(user, 'p3')), [
      429,
      'too_many_purchases',
    ]);
  });
});
