// `npm test` runs every stage; `npm test -- lint app` runs those named.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { ensureBrowserApp } from './setUp/browserApp.js';
import { ensureHost } from './setUp/host.js';
import { ensureNode } from './setUp/node.js';
import { applyPatches, ensurePackages } from './setUp/packages.js';
import { ensurePrograms } from './setUp/programs.js';
import { giveUp, ROOT, say, scriptOf } from './setUp/shell.js';

const nodeTests = (concurrency, pattern) => [
  `--import=${import.meta.resolve('./seedProperties.js')}`,
  '--test',
  '--test-reporter=spec',
  '--test-timeout=900000',
  `--test-concurrency=${concurrency}`,
  pattern,
];

// Longest first, since stages run side by side.
const STAGES = {
  browser: {
    programs: ['ffmpeg', 'python', 'chromium'],
    args: () => nodeTests(3, 'e2e/*.test.js'),
  },
  server: {
    programs: ['ffmpeg', 'python', 'postgresql', 'procps'],
    args: () =>
      nodeTests(2, '{core,server,scripts,bench}/**/!(*.model).test.js'),
  },
  models: {
    programs: ['ffmpeg', 'python'],
    args: () => nodeTests(1, 'server/**/*.model.test.js'),
  },
  app: {
    programs: ['ffmpeg', 'postgresql'],
    args: () => [scriptOf('jest'), '--maxWorkers=2'],
  },
  bundles: { args: () => ['scripts/phoneBundles.js'] },
  lint: { args: () => [scriptOf('eslint'), '.', '--max-warnings=0'] },
};
const NEED_NO_SERVER = ['lint', 'bundles'];
const STAGES_AT_ONCE = Math.max(2, Math.floor(availableParallelism() / 2));

const named = process.argv.slice(2);
if (!named.every(name => name in STAGES)) {
  giveUp(`The stages are: ${Object.keys(STAGES).join(', ')}.`);
}
const names = Object.keys(STAGES).filter(
  name => named.length === 0 || named.includes(name),
);
const needsServer = names.some(name => !NEED_NO_SERVER.includes(name));

if (needsServer) {
  ensureHost();
}
await ensureNode();
ensurePackages('app', ...(needsServer ? ['server'] : []));
applyPatches();
ensurePrograms(...new Set(names.flatMap(name => STAGES[name].programs ?? [])));
if (names.includes('browser')) {
  ensureBrowserApp();
}

// Each stage's output is printed whole when it ends, so that two never mingle.
async function passes(name) {
  say(`Started: ${name}`);
  const began = Date.now();
  const stdio = [
    'ignore',
    ...Array(2).fill(names.length > 1 ? 'pipe' : 'inherit'),
  ];
  const child = spawn(process.execPath, STAGES[name].args(), {
    cwd: ROOT,
    stdio,
  });
  const output = [];
  [child.stdout, child.stderr].forEach(stream =>
    stream?.on('data', chunk => output.push(chunk)),
  );
  const [code] = await once(child, 'close');
  process.stdout.write(Buffer.concat(output));
  say(
    `${code === 0 ? 'Passed' : 'Failed'}: ${name}, in ${Math.round((Date.now() - began) / 1000)} s`,
  );
  return code === 0;
}

const waiting = [...names];
const failed = [];
await Promise.all(
  Array.from({ length: STAGES_AT_ONCE }, async () => {
    for (let name; (name = waiting.shift());) {
      if (!(await passes(name))) {
        failed.push(name);
      }
    }
  }),
);
say(failed.length > 0 ? `Failed: ${failed.join(', ')}` : 'All stages passed');
process.exitCode = failed.length > 0 ? 1 : 0;
