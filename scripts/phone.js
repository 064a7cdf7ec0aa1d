// Runs React Native's command line, for a person who has a phone SDK.
import { ensureNode, handOver } from './setUp/node.js';
import { applyPatches, ensurePackages } from './setUp/packages.js';
import { scriptOf } from './setUp/shell.js';

await ensureNode();
ensurePackages('app');
applyPatches();
await handOver(process.execPath, [
  scriptOf('react-native'),
  ...process.argv.slice(2),
]);
