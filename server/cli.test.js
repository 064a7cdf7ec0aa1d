// The real command, with no model: a fresh machine that cannot reach the hub.
import assert from 'node:assert/strict';
import { mkdtemp, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { remove } from './plumbing/storage/files.js';
import { createClient, newAccount, PASSWORD, until } from './testing/client.js';
import { reservePort } from './testing/ports.js';
import { runCommand, startRealServer } from './testing/realServer.js';
import { refusal } from './testing/standInSuite.js';

const PAGE = '<title>The app</title>';

let folder;
let env;
let server;

const run = (args, extra) => runCommand(args, { ...env, ...extra });

before(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'cantonese-cli-'));
  await writeFile(path.join(folder, 'index.html'), PAGE);
  env = {
    PORT: String(await reservePort()),
    DATA_DIR: path.join(folder, '資料 folder'),
    MODELS_DIR: path.join(folder, 'models'),
    WEB_DIR: folder,
    HF_HUB_OFFLINE: '1',
    YT_DLP: path.join(folder, 'no-yt-dlp'),
  };
  server = await startRealServer(env);
});
after(async () => {
  await server.stop();
  await remove(folder);
});

test('serve gives the app and the API, names what is missing, and charges nothing', async () => {
  const guest = createClient(server.url);
  assert.equal(await (await guest.request('GET', '/')).text(), PAGE);
  const { ready, engines } = await until(async () => {
    const health = await guest.get('/health');
    return health.engines.links.problem && health;
  });
  assert.deepEqual([ready, engines.recognition.ready], [false, false]);
  await until(() => /links: yt-dlp is not usable/.test(server.printed));
  assert.equal(
    (await stat(path.join(env.DATA_DIR, 'operator-token'))).mode & 0o77,
    0,
  );

  const owner = await newAccount(server);
  assert.deepEqual(refusal(await owner.segment('job', 0)), [
    503,
    'engine_unavailable',
  ]);
  assert.deepEqual(
    [await owner.balance(), await (await newAccount(server)).balance()],
    [600, 0],
  );
});

test('the operator grants credits, confirms a purchase, resets a password and audits', async () => {
  const user = await newAccount(server);
  assert.match((await run(['grant', user.email, '5'])).stdout, /has 5 credits/);

  const { purchase } = await user.post('/purchases', {
    purchaseId: 'p1',
    packId: 'hour',
  });
  const [number] = (await run(['purchases'])).stdout.split(' ');
  assert.equal(number, String(purchase.number));
  assert.match((await run(['confirm', number])).stdout, /60 credits is paid/);
  assert.equal(await user.balance(), 65);

  const password = (await run(['reset-password', user.email])).stdout
    .split(' ')
    .at(-1);
  const signIn = attempt =>
    createClient(server.url).post('/auth/signin', {
      email: user.email,
      password: attempt,
    });
  assert.deepEqual(
    [(await signIn(password)).status, (await signIn(PASSWORD)).status],
    [200, 401],
  );
  const reset = await createClient(server.url).post('/auth/reset', {
    email: user.email,
    code: (await run(['reset-code', user.email])).stdout.split(' ').at(-1),
    newPassword: PASSWORD,
  });
  assert.equal(reset.status, 200);
  assert.equal((await run(['audit'])).stdout, 'The ledger is sound.');
});

test('a command that cannot work says why in a line, and fails', async () => {
  const cases = [
    [
      ['grant', 'nobody@example.com', '5'],
      {},
      /^No account uses nobody@example.com\.$/,
    ],
    [['grant', 'a@example.com', 'many'], {}, /whole number/],
    [['audit'], { PORT: String(await reservePort()) }, /^No server answers/],
    [['serve'], {}, /^Another server is using/],
    [['worker'], {}, /Set DATABASE_URL\.$/],
    [['fetch-models', 'music'], {}, /no engine music/],
    [['check'], {}, /of the checks failed/],
  ];
  for (const [args, extra, cause] of cases) {
    const { exitCode, stderr } = await run(args, extra);
    assert.match(stderr.split('\n').at(-1), cause);
    assert.equal(exitCode, 1);
  }
});

test('serve ends cleanly on Ctrl-C', async () => {
  assert.equal(await server.stop(), 0);
});
