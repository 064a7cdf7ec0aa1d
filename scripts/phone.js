// Runs React Native's command line, for a person who has a phone SDK.
import { ensureNode, handOver } from './setUp/node.js';
import { applyPatches, ensurePackages } from './setUp/packages.js';
import { packageCommand } from './setUp/shell.js';

await ensureNode();
ensurePackages({ forServer: false });
applyPatches();
await handOver(packageCommand('react-native'), process.argv.slice(2));
