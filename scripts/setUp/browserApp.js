import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { isCheckout } from './packages.js';
import { attempt, giveUp, packageCommand, ROOT, say } from './shell.js';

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

export function ensureBrowserApp() {
  const built = lastChange(path.join(OUTPUT, 'index.html'));
  if (
    isCheckout &&
    SOURCES.some(name => lastChange(path.join(ROOT, name)) > built)
  ) {
    say('Building the browser app');
    const args = [
      'build',
      '--config',
      'web/vite.config.mjs',
      '--logLevel',
      'warn',
    ];
    if (!attempt(packageCommand('vite'), args)) {
      giveUp('The browser app did not build.');
    }
  }
}
