import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { videoUrl } from '../../testing/standIn/index.js';
import { makeNumberedVideo } from '../../testing/standIn/scriptedTranslation.js';
import { segmentForm, wavOf } from '../../testing/client.js';
import {
  range,
  refusal,
  spending,
  useStandIn,
} from '../../testing/standInSuite.js';
import { createTickets } from './tickets.js';

describe('translation', () => {
  const server = useStandIn();
  const send = (
    user,
    window,
    { target = 'en', audio = wavOf(10, window * 1000) } = {},
  ) =>
    user.post(
      '/translate',
      segmentForm({ refKey: `w:${window}`, target }, audio),
    );

  test('costs 1 credit a minute in any order, and nothing for a rewatch', async () => {
    const user = await server.account(2);
    for (const window of [7, ...range(7), 3]) {
      const { original, translated } = await send(user, window);
      assert.deepEqual(
        [original, translated],
        [`你聽唔聽到第 ${window} 句？`, `Can you hear sentence ${window}?`],
      );
    }
    assert.deepEqual(await spending(user), [
      ['w:7', -1],
      ['w:0', -1],
    ]);
    assert.equal((await send(user, 12)).status, 402);
    const { listened } = server.engines.translation;
    assert.equal(
      listened.length,
      8,
      'neither a replay nor an unpaid window is heard',
    );
    assert.ok(!listened.some(existsSync), 'no audio is kept');
  });

  test('a pair that is not offered is refused free, naming the missing model', async () => {
    const user = await server.account(1);
    server.faults.speakIn('en');
    for (const target of ['zh-Hant', 'yue', 'ja']) {
      const answer = await send(user, 0, { target });
      assert.deepEqual(refusal(answer), [422, 'pair_unsupported']);
      assert.match(answer.message, /Hy-MT2/);
    }
    assert.deepEqual(refusal(await send(user, 0, { target: 'xx' })), [
      422,
      'unknown_target',
    ]);
    assert.deepEqual(await spending(user), []);
    const { targets } = await user.get('/translate/languages');
    assert.deepEqual(
      targets.map(({ id }) => id),
      ['en', 'zh-Hant', 'zh-Hans'],
    );
  });

  test('bad windows and a recogniser that is down cost nothing', async () => {
    const user = await server.account(1);
    assert.deepEqual(refusal(await send(user, 0, { audio: wavOf(11) })), [
      422,
      'bad_audio',
    ]);
    assert.deepEqual(refusal(await send(user, 1080)), [422, 'bad_segment']);
    assert.equal((await send(user, '01')).status, 400);
    server.faults.recognitionDown();
    assert.deepEqual(refusal(await send(user, 0)), [503, 'engine_unavailable']);
    assert.deepEqual(await spending(user), []);
  });

  test('a failure is refunded', async () => {
    const user = await server.account(1);
    server.faults.failTranslation();
    assert.equal((await send(user, 0)).refunded, true);
    assert.equal(await user.balance(), 1);
  });

  test('a ticket relays its video by range, and translates its windows', async t => {
    const folder = await mkdtemp(join(tmpdir(), 'watch-'));
    t.after(() => rm(folder, { recursive: true }));
    const file = await makeNumberedVideo(join(folder, 'film.mp4'), 25);
    server.faults.link('k3Vx9LmQw7A', { file, durationSec: 25 });
    const user = await server.account(1);
    const { ticket } = await user.post('/watch', {
      url: '睇下 youtu.be/k3Vx9LmQw7A',
    });

    const relay = given =>
      fetch(`${server.url}/watch/media?ticket=${given}`, {
        headers: { range: 'bytes=5-54' },
      });
    const part = await relay(ticket);
    assert.equal(part.status, 206);
    assert.deepEqual(
      Buffer.from(await part.arrayBuffer()),
      (await readFile(file)).subarray(5, 55),
    );
    assert.equal((await relay(ticket.slice(0, -4))).status, 403);
    assert.deepEqual(await spending(user), []);

    const translate = window =>
      user.post('/watch/translate', {
        refKey: `w:${window}`,
        target: 'en',
        ticket,
      });
    assert.equal((await translate(2)).translated, 'Can you hear sentence 3?');
    assert.deepEqual(refusal(await translate(3)), [422, 'bad_audio']);
    assert.deepEqual(await spending(user), [['w:2', -1]]);
  });

  test('a link that cannot be watched says why', async () => {
    const user = await server.account(0);
    assert.equal(
      (await user.post('/watch', { url: 'youtube.com/@cook' })).problem,
      'channel',
    );
    assert.equal(
      (await user.post('/watch', { url: videoUrl('privateVid0') })).code,
      'video_inaccessible',
    );
  });
});

test("a ticket expires, and is no good at another's server", () => {
  const tickets = createTickets('secret');
  assert.equal(tickets.redeem(tickets.issue('address', 60)), 'address');
  for (const ticket of [
    tickets.issue('address', -1),
    createTickets('other').issue('address', 60),
    '',
  ]) {
    assert.throws(() => tickets.redeem(ticket), { code: 'ticket_expired' });
  }
});
