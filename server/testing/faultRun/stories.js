// What people do during a fault run. Each story has a new account, and returns
// a check that must hold when it ends, and still when the whole run has ended.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { scriptedSegment } from '../standIn/index.js';
import { ownedKey } from '../../plumbing/storage/files.js';
import { PASSWORD, segmentForm, wavOf } from '../client.js';
import { range } from '../standInSuite.js';

export const LINK_SECONDS = 125;

const AT_ONCE = { prefer: 'respond-async' };
const isAccepted = ({ status }) => status === 202;

async function newPerson({ network, cluster, tally }, credits) {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  };
  await network.insist(null, ['POST', '/auth/signup', credentials]);
  const { token, user } = await network.insist(null, [
    'POST',
    '/auth/signin',
    credentials,
  ]);
  const gift = { email: credentials.email, credits, refKey: 'gift' };
  await network.send(cluster.operatorToken, [
    'POST',
    '/operator/credits',
    gift,
  ]);
  const get = route => network.insist(token, ['GET', route]);
  const send = (request, accepts) => network.send(token, request, accepts);

  return {
    id: user.id,
    get,
    send,
    follow: jobId => network.follow(token, jobId),
    upload(jobId, index, last, wait = true) {
      const form = segmentForm(
        { idempotencyKey: `${jobId}:${index}`, last },
        wavOf(2, index),
      );
      return send(
        ['POST', '/segments', form, wait ? {} : AT_ONCE],
        wait ? undefined : isAccepted,
      );
    },
    // The keys charged, once the balance is seen to add up.
    async charges() {
      const { balance, entries } = await get('/credits');
      const keys = sign =>
        entries
          .filter(
            ({ delta, reason }) =>
              reason !== 'purchase' && Math.sign(delta) === sign,
          )
          .map(({ refKey }) => refKey)
          .sort();
      const [charged, refunded] = [keys(-1), keys(1)];
      assert.equal(balance, credits - charged.length + refunded.length);
      refunded.forEach(key => tally.refunds.add(user.id + key));
      return { charged, refunded };
    },
  };
}

async function finishJob(person, count) {
  const streamed = await person.follow('job');
  assert.equal(streamed.doneEvents, count);
  return async () => {
    const { job, segments } = await person.get('/jobs/job/segments');
    assert.deepEqual([job, segments], [streamed.job, streamed.segments]);
    assert.deepEqual(
      segments.map(({ text }) => text),
      range(count).map(
        index => scriptedSegment(index, segments[index].endSec).text,
      ),
    );
    const { charged } = await person.charges();
    assert.deepEqual(
      charged.map(key => Math.floor(key.split(':')[1] / 2)),
      range(Math.ceil(count / 2)),
    );
  };
}

export async function link(run) {
  const person = await newPerson(run, 3);
  const created = await person.send([
    'POST',
    '/jobs/link',
    { jobId: 'job', url: run.link },
  ]);
  assert.equal(created.status, 200);
  return finishJob(person, Math.ceil(LINK_SECONDS / 30));
}

// Two jobs race for one video, and the first is deleted at any moment.
export async function sameVideoTwice(run) {
  const person = await newPerson(run, 4);
  await Promise.all(
    ['first', 'job'].map(jobId =>
      person.send(['POST', '/jobs/link', { jobId, url: run.link }]),
    ),
  );
  const doneCount = run.dice.below(4);
  await run.patiently(async () => {
    const { job } = await person.get('/jobs/job/segments');
    return job.doneCount >= doneCount || !job.active;
  }, 'some text');
  await person.send(['DELETE', '/jobs/first']);
  await person.follow('job');
  return async () => {
    const { segments } = await person.get('/jobs/job/segments');
    assert.deepEqual(
      segments.map(({ text }) => text),
      range(5).map(
        index => scriptedSegment(index, segments[index].endSec).text,
      ),
    );
    const { charged, refunded } = await person.charges();
    const kept = charged.filter(key => !refunded.includes(`${key}:refund`));
    const minutes = keys => keys.map(key => Math.floor(key.split(':')[1] / 2));
    assert.deepEqual([...new Set(minutes(charged))].sort(), range(3));
    assert.equal(new Set(minutes(kept)).size, kept.length, String(charged));
  };
}

async function recording(run) {
  const count = 2 + run.dice.below(7);
  const person = await newPerson(run, Math.ceil(count / 2));
  const replies = await Promise.all(
    range(count).map(index =>
      person.upload('job', index, index === count - 1, run.dice.below(2)),
    ),
  );
  assert.ok(replies.every(({ status }) => status < 300));
  const check = await finishJob(person, count);
  return async () => {
    await check();
    const index = run.dice.below(count);
    const { bytes } = await person.get(`/jobs/job/segments/${index}/audio`);
    assert.deepEqual(bytes, wavOf(2, index));
  };
}

async function raceForTheLastCredit(run) {
  const person = await newPerson(run, 1);
  const replies = await Promise.all(
    ['a', 'b'].map(job => person.upload(job, 0, true)),
  );
  return async () => {
    const { charged, refunded } = await person.charges();
    // Only a refund, after four failures, gives the loser a credit to spend.
    if (refunded.length === 0) {
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 402]);
      assert.deepEqual(charged, [replies[0].status === 200 ? 'a:0' : 'b:0']);
    }
  };
}

async function replyLostAtBalanceZero(run) {
  const person = await newPerson(run, 1);
  await person.upload('job', 0, true, false);
  assert.equal((await person.upload('job', 0, true)).status, 200);
  return finishJob(person, 1);
}

async function deleteRacingTheFinish(run) {
  const person = await newPerson(run, 1);
  await person.upload('job', 0, true, false);
  await sleep(run.dice.below(100));
  assert.equal((await person.send(['DELETE', '/jobs/job'])).status, 204);
  const audio = path.join(
    run.cluster.dataDir,
    'audio',
    ownedKey(person.id, 'job'),
  );
  await run.patiently(() => !existsSync(audio), 'the audio to be erased');
  return async () => {
    assert.equal((await person.upload('job', 0, true)).status, 410);
    assert.deepEqual((await person.charges()).charged, ['job:0']);
  };
}

async function speech(run) {
  const person = await newPerson(run, 2);
  const text = { text: '你好。', voiceId: 'yue-female' };
  const { status, bytes } = await person.send([
    'POST',
    '/tts',
    { ...text, refKey: 'heard' },
  ]);
  assert.deepEqual([status, bytes.length > 1000], [200, true]);
  // Nobody comes back for this one, so the server alone must settle it.
  await person.send(
    ['POST', '/tts/speeches', { ...text, refKey: 'left' }],
    isAccepted,
  );
  return async () =>
    assert.deepEqual((await person.charges()).charged, ['heard', 'left']);
}

export const QUICK_STORIES = [
  recording,
  raceForTheLastCredit,
  replyLostAtBalanceZero,
  deleteRacingTheFinish,
  speech,
];
