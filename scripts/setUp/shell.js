// Set-up runs before any package is installed, and on an old Node.
import { spawnSync } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const PROGRAMS_DIR = path.join(
  process.env.XDG_CACHE_HOME || path.join(os.homedir(), '.cache'),
  'cantonese-transcription',
  'programs',
);

export const say = message => console.error(`▸ ${message}`);

export function giveUp(message) {
  console.error(`\n${message}`);
  process.exit(1);
}

/** Whether it succeeded. Its output goes to stderr, which `npm pack` leaves alone. */
export const attempt = (program, args, options) =>
  spawnSync(program, args, { cwd: ROOT, stdio: ['ignore', 2, 2], ...options })
    .status === 0;

export function putOnPath(folder) {
  process.env.PATH = `${folder}${path.delimiter}${process.env.PATH}`;
}

/** A command from an installed package. */
export const packageCommand = name =>
  path.join(ROOT, 'node_modules', '.bin', name);

/** npm, without the settings of an outer `npm install -g` or `npm pack`. */
export function npm(args, cwd = ROOT) {
  const inherited =
    /^npm_config_(global|location|prefix|local_prefix|omit|dry_run)$/i;
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !inherited.test(name)),
  );
  return attempt(
    'npm',
    [...args, '--no-audit', '--no-fund', '--loglevel=error'],
    { cwd, env },
  );
}
