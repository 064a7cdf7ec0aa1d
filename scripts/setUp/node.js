import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { binOf, installWithConda } from './programs.js';
import { attempt, giveUp, npm, PROGRAMS_DIR, putOnPath, say } from './shell.js';

// React Native and pg-boss need 22.13.
const [OLDEST_MAJOR, OLDEST_MINOR] = [22, 13];
const INSTALLED_MAJOR = 24;
const FROM_NPM = path.join(PROGRAMS_DIR, 'node-from-npm');

function isRecentEnough(version) {
  const [major, minor] = version.split('.').map(Number);
  return (
    major > OLDEST_MAJOR || (major === OLDEST_MAJOR && minor >= OLDEST_MINOR)
  );
}

const tooOld = command =>
  `Node ${OLDEST_MAJOR}.${OLDEST_MINOR} or later is needed. Run: ${command}`;

const findInstalled = () =>
  [binOf('node'), path.join(FROM_NPM, 'node_modules', 'node', 'bin')]
    .map(folder => path.join(folder, 'node'))
    .find(node => attempt(node, ['--version'], { stdio: 'ignore' }));

function install() {
  say(
    `Node ${process.versions.node} is too old; installing Node ${INSTALLED_MAJOR} in ${PROGRAMS_DIR}`,
  );
  if (!installWithConda('node', `nodejs=${INSTALLED_MAJOR}`)) {
    mkdirSync(FROM_NPM, { recursive: true });
    npm(['install', '--prefix', FROM_NPM, `node@${INSTALLED_MAJOR}`], FROM_NPM);
  }
  return findInstalled() ?? giveUp(tooOld(`nvm install ${INSTALLED_MAJOR}`));
}

/** Runs a program in this one's place: same terminal, signals and exit code. */
export async function handOver(program, args) {
  const child = spawn(program, args, { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => child.kill(signal));
  }
  const [code, signal] = await once(child, 'exit');
  process.exit(code ?? 128 + os.constants.signals[signal]);
}

/** Returns on a recent Node. On an old one, runs this script again on a new one. */
export async function ensureNode() {
  if (!isRecentEnough(process.versions.node)) {
    if (process.platform === 'win32') {
      giveUp(tooOld('winget install OpenJS.NodeJS.LTS'));
    }
    await handOver(findInstalled() ?? install(), process.argv.slice(1));
  }
  putOnPath(path.dirname(process.execPath));
}
