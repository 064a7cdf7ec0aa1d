import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { SPEECH_RATE, isSpeechWav, parseWav } from '../core/wav.js';
import {
  button,
  openDevice,
  openTab,
  productUnderTest,
  shown,
  signIn,
} from './testing/index.js';
import {
  heardSegments,
  mediaFolder,
  upload,
  withoutOverlaps,
} from './testing/media.js';

const product = productUnderTest();
const media = mediaFolder();

const FIRST_LINE = /大家好，今日/;
const PICTURE = '-f lavfi -i testsrc=s=160x120:r=10';
const TONE = '-f lavfi -i sine=r=48000';

const latestAudio = async user =>
  withoutOverlaps(await heardSegments(product.standIn, user));

test('a file that cannot be transcribed is refused with its cause', async t => {
  const { page, ledger } = await product.newUser(t);
  await upload(
    page,
    await media.make('mute.mp4', `${PICTURE} -t 2 -c:v mpeg4`),
  );
  await shown(page, /no audio track/).waitFor();
  await button(page, 'Close').click();
  await openTab(page, 'Library');
  await shown(page, 'Nothing yet. Paste a link or record.').waitFor();
  assert.equal((await ledger()).balance, 20);
});

test('only mono 16 kHz audio leaves the device', async t => {
  const sent = [];
  const tap = http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = Buffer.concat(await Array.fromAsync(request));
    sent.push({ url, type: headers['content-type'], body });
    http
      .request(product.standIn.url + url, { method, headers }, answer =>
        answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
      )
      .on('error', () => response.destroy())
      .end(body);
  });
  await once(tap.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${tap.address().port}`;
  const { email, ledger } = await product.newAccount(5);
  const device = await openDevice(origin);
  t.after(async () => {
    await device.close();
    tap.close().closeAllConnections();
  });
  const origins = new Set();
  device.context.on('request', request =>
    origins.add(new URL(request.url()).origin),
  );

  await signIn(device.page, email);
  sent.length = 0;
  const args = `${PICTURE} ${TONE} -t 65 -c:v mpeg4 -ac 2`;
  await upload(device.page, await media.make('私人影片.mp4', args));
  await shown(device.page, /阿明負責/).waitFor();

  assert.deepEqual([...origins], [origin]);
  const seconds = [];
  for (const { url, type, body } of sent) {
    if (url !== '/segments') {
      // The title and the like, for the account's other devices, are the most that may go.
      assert.ok(body.length < (url === '/backup' ? 1000 : 3), String(body));
      continue;
    }
    const form = await new Response(body, {
      headers: { 'content-type': type },
    }).formData();
    const wav = parseWav(await form.get('audio').bytes());
    assert.ok(isSpeechWav(wav));
    assert.ok(body.length - wav.dataBytes < 1000, 'nothing rides along');
    assert.ok(!body.includes('私人影片'));
    seconds.push(Math.round(wav.durationSec * 2) / 2);
  }
  assert.deepEqual(seconds, [30, 30.5, 5.5]);
  assert.equal((await ledger()).balance, 3);
});

test('check 10: with no credits an upload waits, and nothing is lost', async t => {
  const user = await product.newUser(t, {
    credits: 0,
  });
  const { page, device, email, ledger } = user;
  await upload(page, await media.make('waiting.m4a', `${TONE} -t 65`));
  await button(page, 'Top up').waitFor();
  assert.equal(await shown(page, FIRST_LINE).count(), 0);
  assert.deepEqual((await ledger()).entries, []);

  await product.standIn.grant(email, 5);
  const reopened = await device.relaunch();
  await button(reopened, 'Resume all · 2 credits').click();
  await shown(reopened, 'Ready to resume').waitFor({ state: 'detached' });
  await shown(reopened, 'waiting').click();
  await shown(reopened, /阿明負責/).waitFor();
  assert.equal((await ledger()).balance, 3);
  assert.equal(Math.round((await latestAudio(user)).length / SPEECH_RATE), 65);
});
