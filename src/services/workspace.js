// Each account has a database and a folder of its own; so does the signed-out guest.
import { openDatabase } from './database';
import { refreshTables } from './queryClient';

export const GUEST = 'guest';

let current = null;
let tasks = { entering: [], leaving: [], written: [] };

/**
 * The open `{id, db, path(relative), signal}`. Take it once at the start of a
 * task: when the account changes, `signal` aborts and `db` closes.
 */
export const workspace = () => current;

export async function openWorkspace(id) {
  const lifetime = new AbortController();
  const name = id.replace(/[^\w-]/g, '');
  const db = await openDatabase(`${name}.db`, tables =>
    [refreshTables, ...tasks.written].forEach(task => task(tables)),
  );
  return {
    id,
    db,
    folder: `accounts/${name}`,
    path: relative => `accounts/${name}/${relative}`,
    signal: lifetime.signal,
    close() {
      lifetime.abort();
      return db.close();
    },
  };
}

/** What is done, in order, when an account's data opens, before it closes and after each write. */
export function setWorkspaceTasks(given) {
  tasks = { ...tasks, ...given };
}

async function runInOrder(list) {
  for (const task of list) {
    await Promise.allSettled([task()]);
  }
}

export function setWorkspace(next) {
  current = next;
}

export function enterWorkspace(next) {
  setWorkspace(next);
  return runInOrder(tasks.entering);
}

export async function leaveWorkspace() {
  if (current) {
    await runInOrder(tasks.leaving);
    await current.close();
  }
}
