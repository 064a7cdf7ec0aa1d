import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { giveUp, npm, ROOT, runPackage, say } from './shell.js';

export const readJson = file =>
  JSON.parse(readFileSync(path.join(ROOT, file), 'utf8'));

/** False in an installed package, which comes with the browser app already built. */
export const isCheckout = existsSync(path.join(ROOT, 'App.js'));

const MANIFESTS = { app: 'package.json', server: 'server/package.json' };
const INSTALL_FLAGS = {
  app: ['--workspaces=false'],
  server: ['--workspace=server'],
  'app server': [],
};

const hasPackage = name =>
  createRequire(path.join(ROOT, MANIFESTS.server))
    .resolve.paths(name)
    .some(folder => existsSync(path.join(folder, name, 'package.json')));

function hasPart(part) {
  const { dependencies, devDependencies, optionalDependencies } = readJson(
    MANIFESTS[part],
  );
  return Object.keys({
    ...dependencies,
    ...devDependencies,
    ...optionalDependencies,
  }).every(hasPackage);
}

function matchesLockFile() {
  const record = 'node_modules/.package-lock.json';
  const locked = readJson('package-lock.json').packages;
  return (
    existsSync(path.join(ROOT, record)) &&
    Object.entries(readJson(record).packages).every(
      ([name, { version }]) => locked[name]?.version === version,
    )
  );
}

// Install scripts are skipped: no package needs its own, and onnxruntime-node's
// fetches CUDA. Where that fetch failed, npm has left the package out.
function install(args, folder) {
  say('Installing packages');
  if (!npm([...args, '--ignore-scripts'], folder)) {
    giveUp(
      `The packages could not be installed. In ${folder}, run: npm ${args.join(' ')} --ignore-scripts`,
    );
  }
}

/** Installs the packages of the parts named, `app` or `server`, and keeps the other's if they are there. */
export function ensurePackages(...parts) {
  if (!isCheckout) {
    if (!hasPart('server')) {
      const folder = path.join(ROOT, 'server');
      install(['install', '--no-save', `--prefix=${folder}`], folder);
    }
  } else if (!parts.every(hasPart) || !matchesLockFile()) {
    const kept = Object.keys(MANIFESTS).filter(
      part => parts.includes(part) || hasPart(part),
    );
    install(['ci', '--include=dev', ...INSTALL_FLAGS[kept.join(' ')]], ROOT);
  }
}

/** The patches change native code alone, so only phone builds and their tests need them. */
export function applyPatches() {
  if (!runPackage('patch-package', ['--error-on-fail'])) {
    giveUp(
      'A patch in patches/ no longer applies. Run: npm ci --ignore-scripts',
    );
  }
}
