import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { sql } from 'kysely';
import { connectPostgres } from '../plumbing/database/index.js';
import { createLog } from '../plumbing/log.js';
import { startStandIn } from './standIn/index.js';
import { newAccount, until } from './client.js';
import { startPostgres } from './postgres.js';

export const DATABASES = ['PGlite', 'PostgreSQL'];
export const QUICK_RETRIES = { retryDelaysSec: [0.01, 0.01, 0.01] };
// A slow machine must not turn a result into a 202, nor let a lease lapse.
export const PATIENT = { segmentWaitSec: 180, requestLeaseSec: 600 };

/**
 * Ends every fault, then waits for the work that they held. An attempt left
 * running would use up the next failure scripted, and show in `heard`.
 */
export async function calmDown({ faults, context: { db } }) {
  const tasks = db
    .selectFrom('pgboss.job')
    .select('id')
    .where('state', '<', 'completed')
    .where('startAfter', '<=', sql`now()`);
  const requests = db
    .selectFrom('paidRequests')
    .select('lease as id')
    .where('status', '=', 'running');
  faults.reset();
  await until(
    async () => !(await tasks.unionAll(requests).executeTakeFirst()),
    'the work under way to end',
  );
  faults.reset();
}

/**
 * Gives the enclosing suite a stand-in, whose ledger is audited and whose
 * faults are reset after each test. The object returned is filled in before the
 * first test, with the stand-in's fields, `account(credits)` and `logged`.
 */
export function useStandIn({ on = 'PGlite', limits, ...options } = {}) {
  const server = { logged: [] };
  const log = createLog('debug', { write: line => server.logged.push(line) });
  let postgres;

  before(async () => {
    postgres = on === 'PostgreSQL' ? await startPostgres() : undefined;
    const database = postgres && (await connectPostgres(postgres.url, log));
    const standIn = await startStandIn({
      database,
      log,
      limits: { ...PATIENT, ...limits },
      ...options,
    });
    Object.assign(server, standIn, {
      account: credits => newAccount(server, credits),
    });
  });
  afterEach(async () => {
    await calmDown(server);
    assert.deepEqual(await server.audit(), []);
  });
  after(async () => {
    await server.close();
    await postgres?.close();
  });
  return server;
}

// An account's entries for its spending, as `[refKey, delta]`, oldest first.
export const spending = async account =>
  (await account.entries())
    .filter(({ reason }) => reason !== 'purchase')
    .map(({ refKey, delta }) => [refKey, delta]);

export const refusal = ({ status, code }) => [status, code];

export const range = count => Array.from({ length: count }, (_, i) => i);

export const segmentsOf = events =>
  events.filter(({ event }) => event === 'segment').map(({ data }) => data);
