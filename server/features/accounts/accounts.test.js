import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { ownedKey, remove } from '../../plumbing/storage/files.js';
import {
  createClient,
  PASSWORD,
  until,
  untilFinal,
} from '../../testing/client.js';
import {
  EMAIL,
  newDataDir,
  OPERATOR_TOKEN,
  serveFolder,
  unpack,
} from '../../testing/releases/archive.js';
import { videoOfLength } from '../../testing/standIn/index.js';
import { refusal, useStandIn } from '../../testing/standInSuite.js';
import { finishErasures } from './erasing.js';

const NEW_PASSWORD = 'another horse';

// The last test has the embedded database.
const server = useStandIn({ on: 'PostgreSQL' });
const anyone = () => createClient(server.url);
const signIn = (email, password = PASSWORD) =>
  anyone().post('/auth/signin', { email, password });
const signUp = email =>
  anyone().post('/auth/signup', { email, password: PASSWORD });
const secondDevice = async ({ email }) =>
  createClient(server.url, (await signIn(email)).token);
const erase = (user, password = PASSWORD) =>
  user.post('/account/erase', { password });

test('changing the password needs the old one, and signs out only the other devices', async () => {
  const user = await server.account();
  const other = await secondDevice(user);
  const change = (password, newPassword = NEW_PASSWORD) =>
    user.post('/auth/password', { password, newPassword });
  assert.deepEqual(refusal(await change('wrong')), [403, 'wrong_password']);
  assert.equal((await change(PASSWORD, 'short')).status, 400);
  assert.equal(await other.balance(), 0);

  assert.equal((await change(PASSWORD)).status, 204);
  assert.equal(await user.balance(), 0);
  assert.equal((await other.get('/credits')).status, 401);
  assert.equal((await signIn(user.email)).status, 401);
  assert.equal((await signIn(user.email, NEW_PASSWORD)).status, 200);
});

test('a token does not allow unlimited tries at the password', async () => {
  const user = await server.account();
  for (let tries = 0; tries < 10; tries++) {
    assert.equal((await erase(user, 'wrong')).status, 403);
  }
  assert.deepEqual(refusal(await erase(user)), [429, 'rate_limited']);
});

test("the operator's newest code sets a password once, for its own account, until it expires", async () => {
  const [user, stranger] = [await server.account(), await server.account()];
  const { email } = user;
  const operator = createClient(server.url, server.operatorToken);
  const newCode = async () =>
    (await operator.post('/operator/reset-code', { email })).code;
  const reset = (code, who = email) =>
    anyone().post('/auth/reset', {
      email: who,
      code,
      newPassword: NEW_PASSWORD,
    });
  const replaced = await newCode();
  const code = await newCode();
  for (const reply of [
    await reset(replaced),
    await reset(code, stranger.email),
    await reset('', stranger.email),
  ]) {
    assert.deepEqual(refusal(reply), [401, 'wrong_code']);
  }
  assert.equal(await user.balance(), 0);

  const { token } = await reset(` ${code.replaceAll('-', '　')}`);
  assert.equal(await createClient(server.url, token).balance(), 0);
  assert.equal((await user.get('/credits')).status, 401);
  assert.equal((await reset(code)).status, 401);

  const late = await newCode();
  await server.context.db
    .updateTable('users')
    .set({ resetCodeExpiresAt: new Date(0) })
    .execute();
  assert.equal((await reset(late)).status, 401);
});

test('the operator can give starter credits, and close sign-up', async t => {
  const { settings } = server.context;
  const before = { ...settings };
  t.after(() => Object.assign(settings, before));
  settings.starterCredits = 15;
  assert.equal((await anyone().get('/auth/signup')).credits, 15);
  assert.equal((await signUp('new@example.com')).user.creditBalance, 15);

  settings.isSignUpOpen = false;
  assert.equal((await anyone().get('/auth/signup')).open, false);
  assert.deepEqual(refusal(await signUp('late@example.com')), [
    403,
    'sign_up_closed',
  ]);
  assert.equal((await signIn('new@example.com')).status, 200);
});

test('erasing refunds running work, tells every device, and frees the email', async () => {
  const user = await server.account(5);
  const other = await secondDevice(user);
  const { db } = server.context;
  server.faults.holdSegments();
  await user.link(videoOfLength(120), 'running');
  await until(async () => (await user.balance()) < 5);
  await user.post('/purchases', { purchaseId: 'order', packId: 'hour' });
  assert.equal((await erase(user)).status, 204);

  const { status, erased } = await other.get('/jobs');
  assert.deepEqual([status, erased], [401, true]);
  assert.equal((await signIn(user.email)).status, 401);
  const rows = (table, column) =>
    db.selectFrom(table).select(column).where('userId', '=', user.userId);
  assert.deepEqual(
    (await rows('ledger', 'delta').orderBy('position').execute()).map(
      ({ delta }) => delta,
    ),
    [5, -1, 1],
  );
  assert.deepEqual(await rows('purchases', 'status').execute(), [
    { status: 'failed' },
  ]);

  // As a request that was already past the door would.
  const { userId } = user;
  await db
    .insertInto('jobs')
    .values({
      key: ownedKey(userId, 'late'),
      id: 'late',
      userId,
      source: 'upload',
    })
    .execute();
  await finishErasures(server.context);
  assert.deepEqual(await rows('jobs', 'id').execute(), []);

  const again = await signUp(user.email);
  assert.notEqual(again.user.id, userId);
  assert.equal(again.user.creditBalance, 0);
});

async function filesHolding(folder, texts) {
  const found = [];
  const entries = await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  });
  for (const { parentPath, name } of entries.filter(entry => entry.isFile())) {
    const bytes = await readFile(path.join(parentPath, name));
    for (const text of texts.filter(wanted => bytes.includes(wanted))) {
      found.push({ text, file: path.join(parentPath, name) });
    }
  }
  return found;
}

test("no file of the data folder holds an erased account's text or email, from release 0.1.0 or since", async t => {
  const dataDir = await newDataDir();
  await unpack(
    path.join(import.meta.dirname, '../../testing/releases/0.1.0.tar.br'),
    dataDir,
  );
  const { url, context, close } = await serveFolder(dataDir);
  t.after(() => close().then(() => remove(dataDir)));
  const operator = createClient(url, OPERATOR_TOKEN);
  const credentials = { email: EMAIL, password: PASSWORD };
  const { token } = await createClient(url).post('/auth/signin', credentials);
  const user = createClient(url, token);
  const grant = { email: EMAIL, credits: 9, refKey: 'more' };
  await operator.post('/operator/credits', grant);
  await user.link(videoOfLength(60), 'new', { vocabulary: ['陳大文'] });
  await user.reach('new');
  await untilFinal(() =>
    user.post('/summaries', {
      refKey: 'minutes',
      jobId: 'new',
      format: 'paragraph',
      transcript: '下星期要交租畀業主。',
    }),
  );
  await user.post('/backup', {
    records: [
      { jobId: 'done', key: 'line', changedAt: 1, value: '改咗嘅一句' },
      { key: 'term', changedAt: 1, value: '我嘅詞彙' },
    ],
  });
  // Statistics keep samples of each column.
  await sql`analyze`.execute(context.db);
  const texts = [EMAIL, '煲湯', '陳大文', '交租', '改咗嘅一句', '我嘅詞彙'];
  const before = await filesHolding(dataDir, texts);
  assert.deepEqual(new Set(before.map(({ text }) => text)), new Set(texts));

  assert.equal((await erase(user)).status, 204);
  assert.deepEqual(await filesHolding(dataDir, texts), []);
  for (const folder of ['audio', 'results']) {
    assert.deepEqual(await readdir(path.join(dataDir, folder)), []);
  }
  assert.deepEqual((await operator.get('/operator/audit')).faults, []);
  const again = await createClient(url).post('/auth/signup', credentials);
  assert.equal(again.user.creditBalance, 0);
});
