// Server processes with scripted engines, sharing one database and data folder.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { newToken } from '../features/accounts/passwords.js';
import { LIMITS } from '../limits.js';
import { TEST_LIMITS } from './standIn/index.js';
import { remove } from '../plumbing/storage/files.js';
import { reservePort } from './ports.js';

const ENTRY = new URL('./scriptedProcess.js', import.meta.url);
const KEPT_LOG_CHARACTERS = 4000;

export const API = { api: true, worker: false };
export const WORKER = { api: false, worker: true };
export const BOTH = { api: true, worker: true };

// One process, which `start()` brings back on the same port after it has ended.
async function startMember(env, options) {
  const port = await reservePort();
  const member = { ...options, url: `http://127.0.0.1:${port}`, log: '' };
  member.start = async () => {
    const child = fork(ENTRY, [JSON.stringify(options)], {
      env: { ...env, PORT: port },
      execArgv: [],
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    child.stderr.setEncoding('utf8').on('data', text => {
      member.log = (member.log + text).slice(-KEPT_LOG_CHARACTERS);
    });
    Object.assign(member, { child, ended: once(child, 'close') });
    const [first] = await Promise.race([once(child, 'message'), member.ended]);
    if (first !== 'ready') {
      throw new Error(`A server did not start:\n${member.log}`);
    }
  };
  member.isAlive = () =>
    member.child.exitCode === null && !member.child.signalCode;
  // isAlive() is still true of a process that has begun to exit.
  member.answers = () => {
    const answer = once(member.child, 'message').then(() => true);
    member.child.send('ping', () => {});
    return Promise.race([answer, member.ended.then(() => false)]);
  };
  member.stop = async (signal = 'SIGTERM') => {
    member.child.kill(signal);
    return (await member.ended)[0];
  };
  await member.start();
  return member;
}

/**
 * Starts a process for each of `roles`. `env` adds settings: DATABASE_URL, or
 * YT_DLP for the real link source. Resolves to `{url, operatorToken, dataDir,
 * members, add(role), close()}`.
 */
export async function startCluster({
  roles,
  env,
  segmentMs = 0,
  slots,
  limits,
}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'cantonese-cluster-'));
  const operatorToken = newToken();
  const shared = {
    ...process.env,
    HOST: '127.0.0.1',
    DATA_DIR: dataDir,
    OPERATOR_TOKEN: operatorToken,
    LOG_LEVEL: 'error',
    DATABASE_URL: '',
    YT_DLP: '',
    ...env,
  };
  const members = [];
  async function add(role) {
    const member = await startMember(shared, {
      segmentMs,
      slots,
      ...role,
      limits: { ...TEST_LIMITS, turnsPerJob: LIMITS.turnsPerJob, ...limits },
    });
    members.push(member);
    return member;
  }
  async function close() {
    await Promise.all(members.map(member => member.stop('SIGKILL')));
    await remove(dataDir);
  }

  const started = await Promise.allSettled(roles.map(add));
  const failure = started.find(({ status }) => status === 'rejected');
  if (failure) {
    await close();
    throw failure.reason;
  }
  const { url } = members.find(({ api }) => api);
  return { url, operatorToken, dataDir, members, add, close };
}
