// npm runs this after an install in the checkout, as when it installs from a git URL.
import { ensureBrowserApp } from './setUp/browserApp.js';
import { ensureNode } from './setUp/node.js';
import { applyPatches, ensurePackages } from './setUp/packages.js';

await ensureNode();
ensurePackages('app');
applyPatches();
ensureBrowserApp();
