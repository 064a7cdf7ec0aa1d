// Random histories through the API, against an independent model of the prices.
// HISTORY_RUNS and HISTORY_SEED explore further than the defaults.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { speechPrice } from '../../../core/prices.js';
import { videoOfLength } from '../../testing/standIn/index.js';
import { wavOf } from '../../testing/client.js';
import { PriceModel } from '../../testing/priceModel.js';
import {
  calmDown,
  DATABASES,
  range,
  refusal,
  spending,
  useStandIn,
} from '../../testing/standInSuite.js';
import { audit } from './audit.js';

const RUNS = {
  numRuns: Number(process.env.HISTORY_RUNS ?? 8),
  seed: Number(process.env.HISTORY_SEED ?? 20270106),
};
const UPLOADS = ['recording', 'file'];
const LINK_SECONDS = { reel: 60, talk: 151, talkAgain: 151 };
const JOBS = [...UPLOADS, ...Object.keys(LINK_SECONDS)];
const SPEECH_CHARACTERS = { short: 500, long: 501 };
const TAIL_INDEX = 4;
const ATTEMPTS = 4;

const oneOf = values => fc.constantFrom(...values);
const delivery = oneOf(['once', 'duplicated', 'replyLost']);
const segment = { job: oneOf(UPLOADS), index: fc.nat(TAIL_INDEX) };
const stepOf = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const STEP = fc.oneof(
  stepOf('submit', 8, { ...segment, delivery }),
  stepOf('fail', 4, segment),
  stepOf('link', 5, {
    job: oneOf(Object.keys(LINK_SECONDS)),
    failing: fc.nat(8),
    delivery,
  }),
  stepOf('retry', 4, { job: oneOf(JOBS), delivery }),
  stepOf('topUp', 3, { credits: fc.integer({ min: 1, max: 3 }) }),
  stepOf('speak', 3, {
    key: oneOf(Object.keys(SPEECH_CHARACTERS)),
    fails: fc.boolean(),
  }),
  stepOf('remove', 1, { job: oneOf(JOBS), delivery }),
  stepOf('removeWhileRunning', 1, segment),
);

function stepsOn(server, user, model) {
  const { faults } = server;

  async function expectReply(status, send, how, route) {
    if (how === 'replyLost') {
      faults.dropResponse(route);
      await assert.rejects(send());
    }
    const replies = await Promise.all(
      range(how === 'duplicated' ? 3 : 1).map(send),
    );
    replies.forEach(reply => assert.equal(reply.status, status));
  }

  function submit({ job, index, delivery: how }, outcome, options) {
    const last = index === TAIL_INDEX;
    const form = { audio: wavOf(last ? 0.9 : 1), last, options };
    const status = model.submit(job, index, outcome, last);
    return expectReply(
      status,
      () => user.segment(job, index, form),
      how,
      'POST /segments',
    );
  }

  const remove = ({ job, delivery: how }) =>
    expectReply(
      model.remove(job),
      () => user.remove(job),
      how,
      'DELETE /jobs/:id',
    );

  return {
    submit: step => submit(step, 'done'),
    fail(step) {
      faults.failSegment(step.index, ATTEMPTS);
      return submit(step, 'failed');
    },
    link({ job, failing, delivery: how }) {
      faults.failSegment(failing, ATTEMPTS);
      const status = model.link(job, LINK_SECONDS[job], failing);
      return expectReply(
        status,
        () => user.link(videoOfLength(LINK_SECONDS[job]), job),
        how,
        'POST /jobs/link',
      );
    },
    retry: ({ job, delivery: how }) =>
      expectReply(
        model.retry(job),
        () => user.post(`/jobs/${job}/retry`),
        how,
        'POST /jobs/:id/retry',
      ),
    topUp({ credits }) {
      model.topUp(credits);
      return user.topUp(credits);
    },
    speak({ key, fails }) {
      const text = '好'.repeat(SPEECH_CHARACTERS[key]);
      const request = {
        userId: user.userId,
        refKey: key,
        reason: 'tts',
        credits: speechPrice(text),
        content: [text],
        assertReady() {},
      };
      const work = async () => assert.ok(!fails);
      return expectReply(model.speak(key, text.length, fails), () =>
        server.context.paid.run(request, work).then(
          () => ({ status: 200 }),
          error => error,
        ),
      );
    },
    remove,
    async removeWhileRunning(step) {
      faults.holdSegments();
      await submit(step, 'held', { headers: { prefer: 'respond-async' } });
      await remove(step);
    },
  };
}

async function playHistory(server, credits, history) {
  const user = await server.account(credits);
  const model = new PriceModel();
  model.topUp(credits);
  const steps = stepsOn(server, user, model);
  for (const step of history) {
    await calmDown(server);
    await steps[step.kind](step);
    if (step.job) {
      const { segments = [] } = await user.reach(
        step.job,
        ({ job }) => !job?.active,
      );
      const done = segments.filter(({ status }) => status === 'done');
      assert.deepEqual(
        done.map(({ index }) => index),
        model.doneIndexes(step.job),
      );
    }
    assert.deepEqual(await spending(user), model.entries);
  }
  assert.equal(await user.balance(), model.balance);
  assert.deepEqual(await server.audit(), []);
}

for (const on of DATABASES) {
  describe(`on ${on}`, () => {
    const server = useStandIn({
      on,
      segmentMs: 0,
      limits: { retryDelaysSec: [0, 0, 0] },
    });

    test('any history costs what the model says, and passes the audit', () =>
      fc.assert(
        fc.asyncProperty(
          fc.nat(4),
          fc.array(STEP, { minLength: 8, maxLength: 24, size: 'max' }),
          (credits, history) => playHistory(server, credits, history),
        ),
        // PGlite is slower, and its single connection shows no races.
        on === 'PGlite'
          ? { ...RUNS, numRuns: Math.ceil(RUNS.numRuns / 4) }
          : RUNS,
      ));

    test('twenty requests racing for five credits make five charges', async () => {
      const user = await server.account(5);
      const replies = await Promise.all(
        range(20).map(i => user.segment(`job${i}`, 0)),
      );
      assert.deepEqual(
        replies.filter(({ status }) => status !== 200).map(refusal),
        Array(15).fill([402, 'insufficient_credit']),
      );
      assert.equal(await user.balance(), 0);
    });

    test('both halves of a minute, racing, pay for it once', async () => {
      const user = await server.account(9);
      await Promise.all(range(12).map(index => user.segment('job', index % 6)));
      assert.equal(await user.balance(), 6);
    });

    test('the ledger cannot be rewritten, and the audit sees what was', async () => {
      const { db, transact } = server.context;
      const { userId, ...user } = await server.account(2);
      await user.segment('job', 0);
      await assert.rejects(db.deleteFrom('ledger').execute(), /append-only/);
      await assert.rejects(
        db.updateTable('ledger').set({ delta: 9 }).execute(),
        /append-only/,
      );

      const charge = { userId, delta: -1, groupKey: 'job', jobId: 'job' };
      const forge = entry => trx =>
        trx
          .insertInto('ledger')
          .values({ ...charge, ...entry })
          .execute();
      for (const [damage, rule] of [
        [
          trx => trx.updateTable('users').set({ balance: 7 }).execute(),
          /sum of the entries/,
        ],
        [
          forge({ reason: 'transcribe', refKey: 'job:1' }),
          /each started minute/,
        ],
        [
          forge({ reason: 'tts', refKey: 'unknown' }),
          /other charge has a result/,
        ],
        [
          forge({ reason: 'refund', refKey: 'job:0:refund', delta: 2 }),
          /reverses one entry/,
        ],
        [
          trx => trx.updateTable('segments').set({ result: null }).execute(),
          /segment has a result/,
        ],
        [
          trx =>
            trx
              .updateTable('segments')
              .set({ status: 'transcribing' })
              .execute(),
          /on the queue/,
        ],
        [
          trx => trx.updateTable('segments').set({ file: 'lost' }).execute(),
          /has its audio/,
        ],
      ]) {
        // Thrown, so that the damage is rolled back.
        const damaged = transact(async trx => {
          await damage(trx);
          throw new Error(
            JSON.stringify(await audit({ ...server.context, db: trx })),
          );
        });
        await assert.rejects(damaged, rule);
      }
    });
  });
}
