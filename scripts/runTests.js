// `npm test` runs every stage; `npm test -- lint app` runs those named.
import { buildPhoneBundle } from './phoneBundles.js';
import { ensureBrowserApp } from './setUp/browserApp.js';
import { ensureNode } from './setUp/node.js';
import { applyPatches, ensurePackages } from './setUp/packages.js';
import { ensurePrograms } from './setUp/programs.js';
import { attempt, giveUp, packageCommand, say } from './setUp/shell.js';

const run = (program, ...args) => attempt(program, args, { stdio: 'inherit' });

const nodeTests = (concurrency, ...patterns) =>
  run(
    process.execPath,
    `--import=${import.meta.resolve('./seedProperties.js')}`,
    '--test',
    '--test-reporter=spec',
    '--test-timeout=900000',
    `--test-concurrency=${concurrency}`,
    ...patterns,
  );

const STAGES = {
  lint: () => run(packageCommand('eslint'), '.', '--max-warnings=0'),
  app: () => run(packageCommand('jest'), '--maxWorkers=2'),
  bundles: () => ['android', 'ios'].every(buildPhoneBundle),
  server: () =>
    nodeTests(2, '{core,server,scripts,bench}/**/!(*.model).test.js'),
  models: () => nodeTests(1, 'server/**/*.model.test.js'),
  browser() {
    ensureBrowserApp();
    return nodeTests(2, 'e2e/*.test.js');
  },
};

await ensureNode();
const names =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (!names.every(name => name in STAGES)) {
  giveUp(`The stages are: ${Object.keys(STAGES).join(', ')}.`);
}
ensurePackages();
applyPatches();
ensurePrograms('ffmpeg', 'python', 'chromium', 'postgresql', 'procps');

const failed = names.filter(name => {
  say(`Stage: ${name}`);
  return !STAGES[name]();
});
if (failed.length > 0) {
  giveUp(`Failed: ${failed.join(', ')}`);
}
say(`Passed: ${names.join(', ')}`);
