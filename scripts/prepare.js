// npm runs this after an install in the checkout, and before packing it.
import { ensureBrowserApp } from './setUp/browserApp.js';
import { ensureNode } from './setUp/node.js';
import { applyPatches, ensurePackages } from './setUp/packages.js';

await ensureNode();
ensurePackages({ forServer: false });
applyPatches();
ensureBrowserApp();
