import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { attempt, giveUp, npm, packageCommand, ROOT, say } from './shell.js';

const readJson = file =>
  JSON.parse(readFileSync(path.join(ROOT, file), 'utf8'));

/** False in an installed package, which comes with the browser app already built. */
export const isCheckout = existsSync(path.join(ROOT, 'App.js'));

function matchesLockFile() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(path.join(ROOT, record))) {
    return false;
  }
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([name, { version, optional, devOptional }]) =>
      name === '' ||
      optional ||
      devOptional ||
      installed[name]?.version === version,
  );
}

const hasPackage = name =>
  createRequire(import.meta.url)
    .resolve.paths(name)
    .some(folder => existsSync(path.join(folder, name, 'package.json')));

/**
 * Install scripts are skipped: no package needs its own, and onnxruntime-node's
 * fetches CUDA. Where that fetch failed, npm has left the package out.
 */
export function ensurePackages({ forServer = true } = {}) {
  const lacksRuntime = forServer && !hasPackage('onnxruntime-node');
  if (lacksRuntime || (isCheckout && !matchesLockFile())) {
    say('Installing packages');
    const args = isCheckout
      ? ['ci', '--include=dev', '--ignore-scripts']
      : ['install', '--omit=dev', '--no-save', '--ignore-scripts'];
    if (!npm(args)) {
      giveUp(
        `The packages could not be installed. In ${ROOT}, run: npm ${args.join(' ')}`,
      );
    }
  }
}

/** The patches change native code alone, so only phone builds and their tests need them. */
export function applyPatches() {
  if (!attempt(packageCommand('patch-package'), ['--error-on-fail'])) {
    giveUp(
      'A patch in patches/ no longer applies. Run: npm ci --ignore-scripts',
    );
  }
}
