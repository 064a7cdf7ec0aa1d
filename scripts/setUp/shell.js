// Set-up runs before any package is installed, and on an old Node.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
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

/** The script behind a package's command. Node runs it, since Windows cannot run those in .bin. */
export function scriptOf(name) {
  const folder = path.join(ROOT, 'node_modules', name);
  const { bin } = JSON.parse(
    readFileSync(path.join(folder, 'package.json'), 'utf8'),
  );
  return path.join(folder, bin[name] ?? bin);
}

export const runPackage = (name, args) =>
  attempt(process.execPath, [scriptOf(name), ...args]);

/** npm, without the settings of an outer `npm install -g` or `npm pack`. */
export function npm(args, cwd = ROOT) {
  const inherited =
    /^npm_config_(global|location|prefix|local_prefix|omit|dry_run|workspaces?)$/i;
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !inherited.test(name)),
  );
  return attempt(
    'npm',
    [...args, '--no-audit', '--no-fund', '--loglevel=error'],
    // On Windows, npm is a batch file.
    { cwd, env, shell: process.platform === 'win32' },
  );
}
