#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';
import manifest from '../package.json' with { type: 'json' };
import * as operator from './commands/operator.js';
import { say } from './commands/statusLines.js';
import { updateYtDlp } from './engines/links/install.js';
import { readSettings } from './settings.js';

// These load the engines and the database, which the other commands never need.
const loadServe = () => import('./commands/serve.js');
const loadInstallation = () => import('./commands/installation.js');

function positiveInteger(text) {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new InvalidArgumentError('It must be a whole number above 0.');
  }
  return Number(text);
}

const program = new Command(manifest.name)
  .description(
    'The Cantonese Transcription server. Settings come from the environment: see docs/server.md.',
  )
  .version(manifest.version);

program
  .command('serve')
  .description('serve the API and the browser app, and transcribe')
  .option('--no-worker', 'leave transcription to workers (needs DATABASE_URL)')
  .action(async ({ worker }) =>
    (await loadServe()).serve(readSettings(), { api: true, worker }),
  );

program
  .command('worker')
  .description('fetch links and transcribe, with no API (needs DATABASE_URL)')
  .action(async () =>
    (await loadServe()).serve(readSettings(), { api: false, worker: true }),
  );

program
  .command('check')
  .description('check the folders, database, programs and models')
  .action(async () =>
    (await loadInstallation()).checkInstallation(readSettings()),
  );

program
  .command('fetch-models [engines...]')
  .description('download and check the models of these engines, or of all')
  .action(async names =>
    (await loadInstallation()).fetchModels(readSettings(), names),
  );

program
  .command('update-yt-dlp')
  .description('update yt-dlp; a running server needs no restart')
  .action(async () =>
    say(`yt-dlp is at ${await updateYtDlp(readSettings())}.`),
  );

const operatorCommand = (usage, description) =>
  program
    .command(usage)
    .description(description)
    .helpGroup('Commands for a running server:')
    .option('--server <url>', 'its address (default: from HOST and PORT)');

operatorCommand('grant <email>', 'add credits to an account')
  .argument('<credits>', 'how many', positiveInteger)
  .option('--key <refKey>', 'grant only once, however often this is run')
  .action((...args) => operator.grant(readSettings(), ...args));

operatorCommand('purchases', 'list pending purchases')
  .option('--all', 'list settled ones too')
  .action(options => operator.listPurchases(readSettings(), options));

for (const [name, status, description] of [
  ['confirm', 'paid', 'mark a purchase paid, and add its credits'],
  ['decline', 'failed', 'mark a pending purchase failed'],
  [
    'refund',
    'refunded',
    'mark a paid purchase refunded, and take its credits back',
  ],
]) {
  operatorCommand(`${name} <number>`, description).action((number, options) =>
    operator.settlePurchase(readSettings(), number, status, options),
  );
}

operatorCommand(
  'reset-code <email>',
  'make a one-time code with which a person chooses a new password',
).action((...args) => operator.resetCode(readSettings(), ...args));

operatorCommand(
  'reset-password <email>',
  'give an account a new password',
).action((...args) => operator.resetPassword(readSettings(), ...args));

operatorCommand('audit', "check the ledger's invariants").action(options =>
  operator.audit(readSettings(), options),
);

await program.parseAsync().catch(error => program.error(error.message));
