// The package is the server with the built browser app, so while npm packs it,
// its manifest lists the server's dependencies in place of the app's.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ensureBrowserApp } from './setUp/browserApp.js';
import { ensureNode } from './setUp/node.js';
import { readJson } from './setUp/packages.js';
import { ROOT } from './setUp/shell.js';

const MANIFEST = path.join(ROOT, 'package.json');
const SET_ASIDE = path.join(ROOT, '.build', 'manifest.json');

if (process.argv[2] === 'after') {
  renameSync(SET_ASIDE, MANIFEST);
} else {
  await ensureNode();
  ensureBrowserApp();
  const { workspaces, devDependencies, scripts, ...app } =
    readJson('package.json');
  const { dependencies, optionalDependencies } = readJson(
    'server/package.json',
  );
  const { start, postpack } = scripts;
  const packed = {
    ...app,
    scripts: { start, postpack },
    dependencies,
    optionalDependencies,
  };
  mkdirSync(path.dirname(SET_ASIDE), { recursive: true });
  renameSync(MANIFEST, SET_ASIDE);
  writeFileSync(MANIFEST, JSON.stringify(packed, null, 2));
}
