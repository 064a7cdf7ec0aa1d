// Each account has a database and a folder of its own; so does the signed-out guest.
import { openDatabase } from './database';
import { refreshTables } from './queryClient';

export const GUEST = 'guest';

let current = null;
const leavingTasks = [];

/**
 * The open `{id, db, path(relative), signal}`. Take it once at the start of a
 * task: when the account changes, `signal` aborts and `db` closes.
 */
export const workspace = () => current;

export async function openWorkspace(id) {
  const lifetime = new AbortController();
  const name = id.replace(/[^\w-]/g, '');
  const db = await openDatabase(`${name}.db`, refreshTables);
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

export function setWorkspace(next) {
  current = next;
}

export const beforeWorkspaceChange = task => leavingTasks.push(task);

/** They finish in order before another account's data is opened, as to save a recording. */
export const setLeavingTasks = tasks => leavingTasks.push(...tasks);

export async function leaveWorkspace() {
  if (current) {
    for (const task of leavingTasks) {
      await Promise.allSettled([task()]);
    }
    await current.close();
  }
}
