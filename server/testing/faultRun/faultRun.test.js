// Real processes, databases, yt-dlp and ffmpeg, under random faults. FAULT_KILLS
// and FAULT_REQUESTS set the least that each database must go through. Without
// them, the two share one fault of each kind.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startLinkHarness } from '../../engines/links/testing/harness.js';
import { createClient, newAccount, until } from '../client.js';
import { API, BOTH, startCluster, WORKER } from '../cluster.js';
import { startPostgres } from '../postgres.js';
import { videoOfLength } from '../standIn/index.js';
import { createBadNetwork } from './badNetwork.js';
import { createDice } from './dice.js';
import { createSabotage } from './sabotage.js';
import {
  link,
  LINK_SECONDS,
  QUICK_STORIES,
  sameVideoTwice,
} from './stories.js';

const IS_LONG = Boolean(process.env.FAULT_KILLS);
const KILLS = Number(process.env.FAULT_KILLS ?? 1);
const REQUESTS = Number(process.env.FAULT_REQUESTS ?? 8 * KILLS);
const SEED = process.env.FAULT_SEED ?? '1';
const REQUESTS_BETWEEN_FAULTS = REQUESTS / KILLS;
const LULL_AFTER_MS = 45_000;
const PATIENCE_MS = 180_000;
const LIMITS = {
  retryDelaysSec: [0.05, 0.1, 0.2],
  requestLeaseSec: 3,
  abandonedRequestSec: 1,
  sweepSec: 0.5,
  segmentWaitSec: 2,
  linksPerMinute: 10_000,
};

async function servedLink() {
  const { platform, makeMedia } = await startLinkHarness();
  const file = await makeMedia('talk.wav', [`sine=d=${LINK_SECONDS}:r=16000`]);
  const url = await platform.add('k3Vx9LmQw7A', { file });
  return { url, ytDlp: platform.ytDlp };
}

const REAL_LINK = await servedLink();
const SCRIPTED_LINK = { url: videoOfLength(LINK_SECONDS), ytDlp: '' };

async function causeFaults(run, share) {
  const { tally } = run;
  const { kills, others } = createSabotage(run);
  const chosen = faults =>
    Object.entries(faults).filter(([name]) => IS_LONG || share.includes(name));
  const requests = () => tally.duplicated + tally.dropped;
  const isEnough = () => tally.kills >= KILLS && requests() >= REQUESTS;
  const once = async ([name, fault]) => {
    // Each fault meets work in flight, and not the last one's recovery. A story
    // that the faults keep restarting gets a lull, so only a true stall fails.
    const due = requests() + REQUESTS_BETWEEN_FAULTS;
    const isYoung = ({ began }) => Date.now() - began < LULL_AFTER_MS;
    await run.patiently(
      () => requests() >= due && [...run.telling].every(isYoung),
      'traffic',
    );
    await sleep(run.dice.below(500));
    const dead = run.cluster.members.find(({ isAlive }) => !isAlive());
    assert.equal(dead, undefined, `A server ended by itself:\n${dead?.log}`);
    await fault();
    tally.faults[name] = (tally.faults[name] ?? 0) + 1;
  };
  for (let round = 0; !isEnough(); round++) {
    for (const kill of chosen(kills)) {
      await once(kill);
      tally.kills += 1;
    }
    for (const other of round % 3 === 0 ? chosen(others) : []) {
      await once(other);
    }
  }
}

async function faultRun(t, { roles, env, share }) {
  const video = IS_LONG || share.includes('yt-dlp') ? REAL_LINK : SCRIPTED_LINK;
  const cluster = await startCluster({
    roles,
    env: { ...env, YT_DLP: video.ytDlp },
    segmentMs: 150,
    slots: 2,
    limits: LIMITS,
  });
  t.after(cluster.close);
  await newAccount(cluster);
  const tally = {
    kills: 0,
    duplicated: 0,
    dropped: 0,
    cutStreams: 0,
    diskFullReplies: 0,
    mostOfOneJobAtOnce: 0,
    faults: {},
    refunds: new Set(),
  };
  const failed = new AbortController();
  const patiently = (check, what) =>
    until(() => failed.signal.throwIfAborted() ?? check(), what, PATIENCE_MS);
  const run = {
    cluster,
    tally,
    patiently,
    dice: createDice(SEED),
    link: video.url,
    telling: new Set(),
  };
  run.network = createBadNetwork(run);

  const checks = [];
  let isCalm = false;
  async function keepTelling(stories) {
    do {
      for (const story of stories) {
        const telling = { began: Date.now() };
        run.telling.add(telling);
        const check = await story(run);
        await check();
        run.telling.delete(telling);
        checks.push(check);
      }
    } while (!isCalm);
  }
  const operator = createClient(cluster.url, cluster.operatorToken);
  async function countSideBySide() {
    while (!failed.signal.aborted && (!isCalm || run.telling.size > 0)) {
      const { work = [] } = await operator.get('/unsettled').catch(() => ({}));
      const running = work.filter(({ lease }) => lease);
      const jobs = Object.values(Object.groupBy(running, row => row.jobKey));
      tally.mostOfOneJobAtOnce = Math.max(
        tally.mostOfOneJobAtOnce,
        ...jobs.map(segments => segments.length),
      );
      await sleep(250);
    }
  }
  const parts = [
    causeFaults(run, share).then(() => (isCalm = true)),
    countSideBySide(),
    ...[...(IS_LONG ? [[link]] : []), [sameVideoTwice], QUICK_STORIES].map(
      keepTelling,
    ),
  ];
  await Promise.all(
    parts.map(part => part.catch(error => failed.abort(error))),
  );
  failed.signal.throwIfAborted();

  await until(async () => (await operator.get('/unsettled')).work.length === 0);
  const summary = { ...tally, stories: checks.length };
  for (const check of checks) {
    await check();
  }
  assert.deepEqual((await operator.get('/operator/audit')).faults, []);
  t.diagnostic(JSON.stringify({ ...summary, refunds: tally.refunds.size }));
}

describe(
  'nothing is charged twice, charged for nothing or lost',
  { concurrency: true },
  () => {
    test('by one process on the embedded database', t =>
      faultRun(t, { roles: [BOTH], share: ['server', 'fillDisk'] }));

    test('by several on PostgreSQL', async t => {
      const postgres = await startPostgres();
      try {
        await faultRun(t, {
          roles: IS_LONG ? [API, BOTH, WORKER] : [BOTH, WORKER],
          env: { DATABASE_URL: postgres.url },
          share: ['worker', 'engine', 'yt-dlp', 'freeze'],
        });
      } finally {
        t.after(postgres.close);
      }
    });
  },
);
