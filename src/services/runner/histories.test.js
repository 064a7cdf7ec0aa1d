// Random histories of the app's services against the stand-in. HISTORY_RUNS and HISTORY_SEED explore further.
import { useDialogs } from '../../stores/dialogs';
import { getPreference } from '../../stores/preferences';
import { listFolder } from '../device/files';
import { newId } from '../device/ids';
import { writeSetting } from '../device/settings';
import { readJobProgress, readSegments } from '../jobs';
import { readLibrary } from '../library';
import { queryClient } from '../queryClient';
import { readProject } from '../studio/projectStore';
import { workspace } from '../workspace';
import { readWork, waitsForPerson } from '.';
import { network } from './testing/network';
import {
  endRecording,
  grant,
  kept,
  resume,
  signInAgain,
  STEPS,
} from './testing/person';
import { breathe, phone } from './testing/phone';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({}));

// Loaded by Node itself, since the server is not the app's to transform.
const requireOutside = process
  .getBuiltinModule('node:module')
  .createRequire(__filename);
const { startStandIn } = requireOutside(
  '../../../server/testing/standIn/index.js',
);
const { createClient, PASSWORD } = requireOutside(
  '../../../server/testing/client.js',
);

const { startPostgres } = requireOutside('../../../server/testing/postgres.js');
const { connectPostgres } = requireOutside(
  '../../../server/plumbing/database/index.js',
);
const fc = requireOutside('fast-check');

const RUNS = Number(process.env.HISTORY_RUNS ?? 12);
const SEED = Number(process.env.HISTORY_SEED ?? 1);
const SETTLING_TURNS = 1000;
const WORK_OF = { summary: 'summary', clip: 'speech' };
const STARTS = ['link', 'upload', 'record', 'speak'];
const COMMON = [
  'link',
  'upload',
  'record',
  'summarise',
  'stop',
  'resumeJob',
  'topUp',
  'loseReplies',
  'wait',
  'wait',
  'wait',
];

const stepOf = names =>
  fc.tuple(fc.noBias(fc.constantFrom(...names)), fc.noBias(fc.nat(11)));
const histories = fc.record({
  credits: fc.nat(4),
  first: stepOf([...STARTS, 'loseReplies']),
  rest: fc.array(stepOf([...Object.keys(STEPS), ...COMMON]), {
    minLength: 5,
    maxLength: 14,
    size: 'max',
  }),
});

let postgres;
let standIn;
const toasts = [];

beforeAll(async () => {
  const log = requireOutside('pino')({ level: 'silent' });
  postgres = await startPostgres();
  standIn = await startStandIn({
    database: await connectPostgres(postgres.url, log),
    segmentMs: 0,
    limits: {
      retryDelaysSec: [0, 0, 0],
      pendingPurchasesPerUser: 99,
      runningRequestsPerUser: 99,
      activeLinksPerUser: 99,
    },
    log,
  });
  await writeSetting('serverUrl', standIn.url);
  await phone.launch();
  useDialogs.subscribe(({ notes }) =>
    toasts.push(...notes.map(note => note.message)),
  );
});

afterAll(async () => {
  await phone.kill();
  queryClient.clear();
  network.close();
  await standIn.close();
  await postgres.close();
});

async function openWorld(credits) {
  const email = `${newId()}@example.com`;
  standIn.faults.reset();
  network.mend();
  phone.setOnline(true);
  await phone.signIn(email, true);
  toasts.length = 0;
  async function newClient() {
    const body = { email, password: PASSWORD };
    const { token } = await createClient(standIn.url).post(
      '/auth/signin',
      body,
    );
    return createClient(standIn.url, token);
  }
  const server = await newClient();
  const world = {
    standIn,
    email,
    server,
    newClient,
    items: [],
    granted: 0,
    orders: 0,
  };
  if (credits > 0) {
    await grant(world, credits);
  }
  return world;
}

/** `costOf(item)` is `{charged, refunded}`; `strays` are charges that belong to no item. */
async function readLedger({ server, items }) {
  const { balance, entries } = await server.get('/credits');
  const ownerOf = ({ refKey }) => items.find(({ id }) => refKey.startsWith(id));
  const sum = (item, sign) =>
    entries
      .filter(
        entry => ownerOf(entry) === item && Math.sign(entry.delta) === sign,
      )
      .reduce((total, { delta }) => total + Math.abs(delta), 0);
  const costOf = item => ({ charged: sum(item, -1), refunded: sum(item, 1) });
  return { balance, costOf, strays: sum(undefined, -1) };
}

/** Whether the app says that nothing more is being charged for it. */
async function isCalledHalted(world, item) {
  if (item.sort === 'job') {
    const { state } = await readJobProgress(item.id);
    return state !== 'running' && item !== world.recording;
  }
  return (await readWork(WORK_OF[item.sort], item.id))?.state === 'needsCredit';
}

/** Once the app calls something halted, nothing is charged for it until the person asks. */
async function checkNothingIsBoughtUnasked(world) {
  const watched = [];
  for (const item of kept(world)) {
    if (item.heldAt || (await isCalledHalted(world, item))) {
      watched.push(item);
    }
  }
  const ledger = watched.length > 0 && (await readLedger(world));
  for (const item of watched) {
    const { charged } = ledger.costOf(item);
    item.heldAt ??= { credits: charged };
    expect(charged).toBeLessThanOrEqual(item.heldAt.credits);
  }
}

/** Lets time pass until all that is left waits for a person. Resolves to that work. */
async function settle() {
  for (let turn = 0; ; turn += 1) {
    await network.drained();
    const work = await workspace().db.all(
      "SELECT * FROM work WHERE kind != 'payment'",
    );
    if (work.every(waitsForPerson)) {
      return work;
    }
    if (turn === SETTLING_TURNS) {
      throw new Error(`Never settled: ${JSON.stringify(work)}`);
    }
    if (work.some(({ retryAt }) => retryAt) || turn % 10 === 9) {
      phone.skip(2 + 8 * work.some(({ retryAt }) => retryAt));
    }
    await breathe(10);
  }
}

async function reconnect(world) {
  phone.setOnline(false);
  phone.setOnline(true);
  // The app learns of an expired sign-in only from an answer.
  await breathe(0);
  await workspace().db.get('SELECT 1');
  await network.drained();
  await breathe(0);
  await signInAgain(world);
  const held = await settle();
  await checkNothingIsBoughtUnasked(world);
  return held;
}

/** The faults end, and later credit comes. The person then resumes all but what they stopped. */
async function finish(world) {
  network.mend();
  standIn.faults.failSummary(0);
  [0, 1, 2].forEach(index => standIn.faults.failSegment(index, 0));
  await endRecording(world);
  await reconnect(world);
  await grant(world, 50);
  let held = await reconnect(world);
  for (let round = 0; round < 3; round += 1) {
    for (const work of held) {
      await resume(world, work);
    }
    await settle();
    for (const item of kept(world).filter(({ sort }) => sort === 'job')) {
      const { state } = await readJobProgress(item.id);
      if (state !== 'done' && !(state === 'stopped' && item.wasStopped)) {
        await resume(world, { kind: 'job', id: item.id });
      }
    }
    held = await settle();
  }
  expect(held).toEqual([]);
}

const byIndex = segments =>
  segments.filter(({ status }) => status === 'done').map(({ index }) => index);

async function checkJob(world, item, { charged, refunded }) {
  const job = await readJobProgress(item.id);
  const { job: theirs, segments = [] } = await world.server.poll(item.id);
  const done = byIndex(await readSegments(item.id));
  expect(done).toEqual(byIndex(segments));
  expect(job.charged ?? 0).toBe(charged - refunded);
  if (job.state === 'stopped') {
    const minutes = new Set(done.map(index => Math.floor(index / 2))).size;
    expect(theirs?.active ?? false).toBe(false);
    expect(charged).toBeGreaterThanOrEqual(minutes);
    expect(charged - refunded).toBeLessThanOrEqual(minutes);
  } else {
    expect([job.state, theirs.status, charged]).toEqual([
      'done',
      'done',
      item.price,
    ]);
  }
}

async function checkErased({ server }, item, stored) {
  expect(stored).not.toContain(item.id);
  if (item.sort === 'job') {
    expect((await server.poll(item.id)).code).toBe('job_deleted');
  } else if (item.sort !== 'project') {
    const { state } = await server.get(`/requests?refKey=${item.id}`);
    expect(['erased', 'unknown']).toContain(state);
  }
}

async function everythingStored() {
  const { db, path } = workspace();
  const tables = await db.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return JSON.stringify([
    await Promise.all(
      tables.map(({ name }) => db.all(`SELECT * FROM ${name}`)),
    ),
    await Promise.all(
      ['jobs', 'clips'].map(folder => listFolder(path(folder))),
    ),
  ]);
}

async function checkOutcome(world) {
  await network.drained();
  const { balance, costOf, strays } = await readLedger(world);
  const stored = await everythingStored();
  let spent = 0;
  for (const item of world.items) {
    const cost = costOf(item);
    spent += cost.charged - cost.refunded;
    expect(cost.charged).toBeLessThanOrEqual(item.price);
    if (item.isDeleted) {
      await checkErased(world, item, stored);
    } else if (item.sort === 'job') {
      await checkJob(world, item, cost);
    } else {
      expect(cost.charged).toBe(item.price);
    }
    const source = !item.isDeleted && item.captionedFrom;
    if (
      source &&
      !source.isDeleted &&
      (await readJobProgress(source.id)).state === 'done'
    ) {
      expect((await readProject(item.id)).layers[0].lines).not.toEqual([]);
    }
  }
  const idsOf = items => items.map(({ id }) => id).sort();
  expect(idsOf(await readLibrary({}))).toEqual(idsOf(kept(world)));
  expect({ strays, balance }).toEqual({
    strays: 0,
    balance: world.granted - spent,
  });
  expect(getPreference('balance')).toBe(balance);
  expect((await world.server.get('/purchases')).purchases).toHaveLength(
    world.orders,
  );
  expect(toasts).toEqual([]);
}

test(
  'whatever is lost on the way, a person pays for what they asked, and nothing deleted remains',
  async () => {
    await fc.assert(
      fc.asyncProperty(histories, async ({ credits, first, rest }) => {
        const world = await openWorld(credits);
        for (const [name, n] of [first, ...rest]) {
          await STEPS[name](world, n);
          await breathe(n);
          await checkNothingIsBoughtUnasked(world);
        }
        await finish(world);
        await checkOutcome(world);
      }),
      {
        seed: SEED,
        numRuns: RUNS,
        endOnFailure: true,
        includeErrorInReport: true,
      },
    );
    expect(await standIn.audit()).toEqual([]);
  },
  RUNS * 60000,
);
