// A throwaway PostgreSQL on loopback, from the system's own installation.
import { randomUUID } from 'node:crypto';
import { existsSync, globSync } from 'node:fs';
import { chown, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import pg from 'pg';
import { remove } from '../plumbing/storage/files.js';
import { until } from './client.js';
import { reservePort } from './ports.js';

// Debian and Homebrew keep the server's programs off the PATH.
const INSTALL_FOLDERS = [
  '/usr/lib/postgresql/*/bin',
  '/opt/homebrew/opt/postgresql@*/bin',
];
const NOBODY = { uid: 65534, gid: 65534 };

function findPrograms() {
  const folder = [
    ...globSync(INSTALL_FOLDERS).sort().reverse(),
    ...process.env.PATH.split(path.delimiter),
  ].find(candidate => existsSync(path.join(candidate, 'initdb')));
  if (!folder) {
    throw new Error('PostgreSQL is missing. Run: sudo apt install postgresql');
  }
  return folder;
}

export async function query(connectionString, text) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(text).finally(() => client.end());
}

// Resolves to `{url, close}`. Commits skip the disk unless `durable`.
export async function startPostgres({ durable = false } = {}) {
  const programs = findPrograms();
  const folder = await mkdtemp(path.join(tmpdir(), 'cantonese-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid() === 0 ? NOBODY : {};
  if (user.uid) {
    await chown(folder, user.uid, user.gid);
  }
  const password = randomUUID();
  await writeFile(path.join(folder, 'password'), password, { mode: 0o644 });
  const run = (program, args, options) =>
    execa(path.join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      ...user,
      ...options,
    });
  await run('initdb', [
    ...['--username=test', '--pwfile=password', '--auth=password'],
    ...['--encoding=UTF8', '--no-locale', '--no-sync'],
  ]);
  const port = await reservePort();
  const server = run(
    'postgres',
    ['-h', '127.0.0.1', '-p', String(port), '-k', '', '-c', `fsync=${durable}`],
    { reject: false, stdio: 'ignore', killSignal: 'SIGINT' },
  );
  const url = `postgres://test:${password}@127.0.0.1:${port}/postgres`;
  await until(() => query(url, 'select').catch(() => false), 'PostgreSQL');

  async function close() {
    server.kill();
    await server;
    await remove(folder);
  }
  return { url, close };
}
