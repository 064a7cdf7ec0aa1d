import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { ensurePackages, isCheckout } from './packages.js';
import { giveUp, ROOT, runPackage, say } from './shell.js';

const SOURCES = ['App.js', 'package-lock.json', 'core', 'src', 'web'];
const OUTPUT = path.join(ROOT, 'web', 'dist');

function lastChange(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) {
    return stats?.mtimeMs ?? 0;
  }
  const children = readdirSync(file).map(name => path.join(file, name));
  return Math.max(
    0,
    ...children.filter(child => child !== OUTPUT).map(lastChange),
  );
}

export function needsBuilding() {
  const built = lastChange(path.join(OUTPUT, 'index.html'));
  return (
    isCheckout &&
    SOURCES.some(name => lastChange(path.join(ROOT, name)) > built)
  );
}

export function ensureBrowserApp() {
  if (needsBuilding()) {
    ensurePackages('app');
    say('Building the browser app');
    const args = [
      'build',
      '--config',
      'web/vite.config.mjs',
      '--logLevel',
      'warn',
    ];
    if (!runPackage('vite', args)) {
      giveUp('The browser app did not build.');
    }
  }
}
