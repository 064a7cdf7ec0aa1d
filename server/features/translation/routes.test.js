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

describe('translation', () => {
  const server = useStandIn();
  const send = (
    user,
    window,
    { target = 'en', audio = wavOf(10, window * 1000), ...more } = {},
  ) =>
    user.post(
      '/translate',
      segmentForm({ refKey: `w:${window}`, target, ...more }, audio),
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

  test('a window fetched ahead is charged with the one that is playing, and is timed from its start', async () => {
    const user = await server.account(1);
    await send(user, 5);
    const { sentences, nextSkipSec } = await send(user, 6, {
      audio: wavOf(16, 6000),
      skipSec: '4.5',
      ahead: '1',
    });
    assert.deepEqual(
      [sentences.map(({ start, end }) => [start, end]), nextSkipSec],
      [[[4.5, 11.5]], 1.8],
    );
    assert.equal((await send(user, 8, { ahead: '2' })).status, 402);
    assert.equal((await send(user, 8, { ahead: '3' })).status, 400);
  });

  test('windows that are heard and refused are rationed', async () => {
    const user = await server.account(1);
    server.faults.speakIn('ko');
    for (const window of range(12)) {
      await send(user, window);
    }
    assert.deepEqual(refusal(await send(user, 12)), [429, 'rate_limited']);
  });

  test('a pair that is not offered is refused free', async () => {
    const user = await server.account(1);
    server.faults.speakIn('ko');
    for (const target of ['zh-Hant', 'yue', 'ja']) {
      const answer = await send(user, 0, { target });
      assert.deepEqual(refusal(answer), [422, 'pair_unsupported']);
    }
    assert.deepEqual(refusal(await send(user, 0, { target: 'xx' })), [
      422,
      'unknown_target',
    ]);
    assert.deepEqual(await spending(user), []);
    const { targets } = await user.get('/translate/languages');
    assert.deepEqual(
      targets.map(({ id }) => id),
      ['zh-Hant', 'zh-Hans', 'en'],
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

    const open = () => user.post('/watch', { url: videoUrl('k3Vx9LmQw7A') });
    const download = async ({ mediaPath }) => {
      const response = await fetch(server.url + mediaPath);
      await response.arrayBuffer();
      return response.status;
    };
    const used = await open();
    for (const time of range(9)) {
      assert.equal(
        await download(used),
        time < 8 ? 200 : 403,
        'a ticket is used up',
      );
    }
    const fresh = await open();
    assert.equal(await download(fresh), 200);
    await user.post('/auth/signout');
    assert.equal(await download(fresh), 403, 'signing out ends it');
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
