#!/usr/bin/env node
// `npm start`, and the package's command: sets up, then runs the server's command line.
import { ensureBrowserApp, needsBuilding } from './setUp/browserApp.js';
import { ensureHost } from './setUp/host.js';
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

if (process.argv.length === 2) {
  process.argv.push('serve');
}
const command = process.argv[2];
const buildsApp =
  command === 'serve' && !process.env.WEB_DIR && needsBuilding();

ensureHost();
await ensureNode();
ensurePackages('server', ...(buildsApp ? ['app'] : []));
if (NEED_PROGRAMS.includes(command)) {
  ensurePrograms('ffmpeg', 'python');
}
if (buildsApp) {
  ensureBrowserApp();
}
await import('../server/cli.js');
