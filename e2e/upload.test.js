import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { test } from 'node:test';
import { MAX_AUDIO_SEC, MAX_UPLOAD_BYTES } from '../core/limits.js';
import { SPEECH_RATE, isSpeechWav, parseWav, wavHeader } from '../core/wav.js';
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
  loudness,
  mediaFolder,
  readSamples,
  upload,
  withoutOverlaps,
} from './testing/media.js';

const product = productUnderTest();
const media = mediaFolder();

const FIRST_LINE = /大家好，今日/;
const PICTURE = '-f lavfi -i testsrc=s=160x120:r=10';
// Silent for two seconds, then 440 Hz. A 10 kHz whistle throughout must be filtered out.
const SOUND = 'gte(t\\,2)*0.4*sin(880*PI*t)+0.2*sin(20000*PI*t)';
const sound = (channels = SOUND) => `-f lavfi -i aevalsrc=${channels}:s=48000`;

const secondsOf = (samples, from, to) =>
  samples.subarray(from * SPEECH_RATE, to * SPEECH_RATE);

const pitchOf = second =>
  second.filter((sample, i) => i > 0 && sample >= 0 && second[i - 1] < 0)
    .length;

const latestAudio = async user =>
  withoutOverlaps(await heardSegments(product.standIn, user));

test('what people bring is heard at the right pitch and time', async t => {
  const user = await product.newUser(t);
  const { page } = user;
  const files = {
    '開會 紀錄 2.mp4': `${PICTURE} ${sound()} -c:v mpeg4`,
    'IMG_0042.MOV': `${PICTURE} ${sound()} -c:v mpeg4 -ar 44100`,
    'memo.m4a': `${sound()} -ar 44100`,
    'lecture.mp3': `${sound()} -q:a 4`,
    'studio.wav': `${sound()} -c:a pcm_s24le -ar 96000 -ac 2`,
    'phone line.wav': `${sound()} -c:a pcm_mulaw -ar 8000`,
    'PTT-20260105-WA0001.opus': `${sound()} -c:a libopus`,
    'voice.ogg': `${sound()} -c:a libvorbis`,
    'right side only.m4a': sound(`0|${SOUND}`),
    'late audio.mp4': `${PICTURE} -itsoffset 2 ${sound('0.4*sin(880*PI*t)')} -c:v mpeg4`,
  };
  for (const [name, args] of Object.entries(files)) {
    await t.test(name, async () => {
      await openTab(page, 'Home');
      await upload(page, await media.make(name, `${args} -t 20`));
      await shown(page, FIRST_LINE).waitFor();
      await shown(page, name.replace(/\.\w+$/, '')).waitFor();

      const audio = await latestAudio(user);
      assert.ok(Math.abs(audio.length / SPEECH_RATE - 20) < 0.1);
      assert.ok(loudness(secondsOf(audio, 0.5, 1.9)) < 0.01);
      assert.ok(loudness(secondsOf(audio, 2.05, 2.15)) > 0.1);
      // This second spans the seam between two decoding windows.
      assert.ok(Math.abs(pitchOf(secondsOf(audio, 14.5, 15.5)) - 440) <= 1);
    });
  }
});

test('a file that cannot be transcribed is refused with its cause', async t => {
  const { page, ledger } = await product.newUser(t);
  const sparse = async (name, start, bytes) => {
    await writeFile(media.at(name), start);
    await truncate(media.at(name), bytes);
    return media.at(name);
  };
  const half = async (name, args) => {
    const bytes = await readFile(await media.make(name, `${args} -t 20`));
    return sparse(name, bytes, Math.floor(bytes.length / 2));
  };
  const longBytes = (MAX_AUDIO_SEC + 60) * 2 * 4000;
  const refusals = [
    [await sparse('huge.mp4', '', MAX_UPLOAD_BYTES + 1), /over the 2 GB/],
    [await sparse('empty.mp3', '', 0), /cannot be read/],
    [
      await sparse('long.wav', wavHeader(longBytes, 4000), longBytes + 44),
      /lasts 3:01:00, which is over the 3-hour/,
    ],
    [await sparse('text.mp4', 'not a video', 5000), /cannot be read/],
    [
      await media.make('mute.mp4', `${PICTURE} -t 2 -c:v mpeg4`),
      /no audio track/,
    ],
    [await half('no index.m4a', sound()), /cannot be read/],
    [
      await half('cut.m4a', `${sound()} -movflags faststart`),
      /end of this file is missing/,
    ],
    [
      await media.make('lossless.m4a', `${sound()} -t 2 -c:a alac`),
      /cannot decode/,
    ],
  ];
  for (const [file, cause] of refusals) {
    await upload(page, file);
    await shown(page, cause).waitFor();
  }
  await button(page, 'Close').click();
  await openTab(page, 'Library');
  await shown(page, 'Nothing yet. Paste a link or record.').waitFor();
  assert.equal((await ledger()).balance, 20);
});

test('audio that breaks off is transcribed up to a mark', async t => {
  const { page } = await product.newUser(t);
  const file = await media.make('half.mp3', `${sound()} -t 40`);
  await truncate(file, Math.floor((await readFile(file)).length * 0.51));
  await upload(page, file);
  await shown(page, FIRST_LINE).waitFor();
  await shown(page, '0:20 · The file’s audio breaks off here').waitFor();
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
  const args = `${PICTURE} ${sound()} -t 65 -c:v mpeg4 -ac 2`;
  await upload(device.page, await media.make('私人影片.mp4', args));
  await shown(device.page, /阿明負責/).waitFor();

  assert.deepEqual([...origins], [origin]);
  const seconds = [];
  for (const { url, type, body } of sent.filter(one => one.body.length > 0)) {
    assert.equal(url, '/segments');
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
  await upload(page, await media.make('waiting.m4a', `${sound()} -t 65`));
  await button(page, 'Top up').waitFor();
  assert.equal(await shown(page, FIRST_LINE).count(), 0);
  assert.deepEqual((await ledger()).entries, []);

  await product.standIn.grant(email, 5);
  const reopened = await device.relaunch();
  await shown(reopened, 'waiting').click();
  await button(reopened, 'Resume').click();
  await shown(reopened, /阿明負責/).waitFor();
  assert.equal((await ledger()).balance, 3);
  assert.equal(Math.round((await latestAudio(user)).length / SPEECH_RATE), 65);
});

test('a long file is sent while it is extracted, and carries on after a relaunch', async t => {
  const user = await product.newUser(t);
  const { page, device, ledger } = user;
  const file = await media.make(
    'long noise.wav',
    '-f lavfi -i anoisesrc=d=300:r=16000:a=0.5',
  );
  // Extraction stalls at its sixth window, a little past the second segment.
  await page.evaluate(() => {
    const { decodeAudioData } = BaseAudioContext.prototype;
    let windows = 0;
    BaseAudioContext.prototype.decodeAudioData = function (bytes) {
      return ++windows > 6
        ? new Promise(() => {})
        : decodeAudioData.call(this, bytes);
    };
  });
  await upload(page, file);
  await shown(page, FIRST_LINE).waitFor();

  await device.relaunch();
  const [heard, source] = [await latestAudio(user), await readSamples(file)];
  assert.equal(heard.length, source.length);
  assert.ok(heard.every((sample, i) => Math.abs(sample - source[i]) < 0.0002));
  assert.equal((await ledger()).balance, 15);
});
