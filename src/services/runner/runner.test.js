import { Failure } from '../../../core/failures';
import { fetchCredits } from '../../api/account';
import { fireDueTimers } from '../../utils/clock';
import { newId } from '../device/ids';
import { openWorkspace, setWorkspace } from '../workspace';
import {
  haltAllWork,
  readWaitingWork,
  readWork,
  resumeWork,
  setKinds,
  startWork,
  wakeWork,
} from '.';

jest.mock('../../api/account');

const answer = (status, details) =>
  new Failure('any', 'Any.', { status, details });
const LOST = new Failure('unreachable');
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);
const state = async () => (await readWork('test', 'one'))?.state;

let fault;
let tries;

async function start(error, kind) {
  fault = error;
  setKinds([
    {
      name: 'test',
      describe: async () => ({ title: 'One', credits: 2 }),
      async run({ hasArrived }) {
        tries.push(Date.now() / 1000);
        if (fault && !hasArrived) {
          throw fault;
        }
      },
      ...kind,
    },
  ]);
  await startWork('test', 'one');
  await pass(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  tries = [];
  setWorkspace(await openWorkspace(newId()));
});
afterEach(haltAllWork);

test('a 5xx is tried again after 2, 8 and 30 seconds, across a relaunch, and then waits for Retry', async () => {
  await start(answer(503));
  await pass(5);
  await haltAllWork();
  await wakeWork();
  await pass(100);
  await wakeWork();
  await pass(100);
  expect([tries, await state()]).toEqual([[0, 2, 10, 40], 'failed']);
});

test('what is never answered is not called failed, and ends when the server returns', async () => {
  await start(LOST);
  await pass(55);
  expect(await state()).toBe('lost');
  fault = null;
  await pass(10);
  expect([tries, await state()]).toEqual([[0, 2, 10, 40, 50, 60], undefined]);
});

test('a lost reply is asked after at once', async () => {
  await start(LOST, { ask: async () => true });
  expect([tries, await state()]).toEqual([[0, 0], undefined]);
});

test.each([
  [new Failure('offline'), 'blocked', undefined],
  [new Failure('sign_in_needed'), 'blocked', undefined],
  [answer(402), 'needsCredit', 'needsCredit'],
  [answer(404), 'failed', 'failed'],
  [answer(503, { retryAfterSec: 600 }), 'failed', 'failed'],
])(
  '%j uses no retry: it is %s, and after waking %s',
  async (error, first, woken) => {
    await start(error);
    await pass(100);
    expect([tries, await state()]).toEqual([[0], first]);
    fault = null;
    await wakeWork();
    await pass(0);
    expect(await state()).toBe(woken);
  },
);

test('refused work is listed with its price, and goes on when resumed', async () => {
  await start(answer(402, { needed: 2 }));
  const waiting = await readWaitingWork();
  expect(waiting).toMatchObject([{ title: 'One', credits: 2, needed: 2 }]);
  fault = null;
  await resumeWork(waiting[0]);
  await pass(0);
  expect(await state()).toBe(undefined);
});

test('only work that is still live carries on by itself after a top-up', async () => {
  let isLive = true;
  fetchCredits.mockResolvedValue({ balance: 0 });
  await start(answer(402), { isLive: () => isLive });
  await pass(12);
  fetchCredits.mockResolvedValueOnce({ balance: 1 });
  await pass(5);
  isLive = false;
  fetchCredits.mockResolvedValue({ balance: 9 });
  await pass(60);
  expect([tries, await state()]).toEqual([[0, 15], 'needsCredit']);
});

test('a retry goes out while timers are stopped, as on a locked Android phone', async () => {
  await start(LOST);
  jest.setSystemTime(2000);
  fireDueTimers();
  await pass(0);
  expect(tries).toEqual([0, 2]);
});
