#!/usr/bin/env node
// `npm start`, and the package's command: sets up, then runs the server's command line.
import { ensureBrowserApp } from './setUp/browserApp.js';
import { ensureNode } from './setUp/node.js';
import { ensurePackages } from './setUp/packages.js';
import { ensurePrograms } from './setUp/programs.js';

const NEED_PROGRAMS = [
  'serve',
  'worker',
  'check',
  'fetch-models',
  'update-yt-dlp',
];

await ensureNode();
ensurePackages();
if (process.argv.length === 2) {
  process.argv.push('serve');
}
const command = process.argv[2];
if (NEED_PROGRAMS.includes(command)) {
  ensurePrograms('ffmpeg', 'python');
}
if (command === 'serve') {
  ensureBrowserApp();
}
await import('../server/cli.js');
