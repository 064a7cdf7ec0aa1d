import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { parseLink } from '../../../core/links.js';
import { pcmToFloat } from '../../../core/wav.js';
import { watchDownload } from './audio.js';
import { PCM_BYTES_PER_SEC } from './decode.js';
import { startLinkHarness } from './testing/harness.js';

const { folder, platform, makeMedia, newSource } = await startLinkHarness();
const source = newSource();
const TWO_MINUTES = ['sine=f=440:d=120:r=16000'];
const webm = await makeMedia('whole.webm', TWO_MINUTES, [
  '-compression_level',
  '0',
]);
const webmBytes = await readFile(webm);
const firstHalf = webmBytes.subarray(0, webmBytes.length >> 1);
const ID = 'k3Vx9LmQw7A';

const probe = async video =>
  source.probe(parseLink(await platform.add(ID, video)));

async function listen(probed) {
  const chunks = [];
  let fault;
  try {
    for await (const chunk of source.audio(probed)) {
      chunks.push(chunk);
    }
  } catch (error) {
    fault = error;
  }
  const pcm = Buffer.concat(chunks);
  return {
    pcm,
    seconds: Math.round(pcm.length / PCM_BYTES_PER_SEC),
    code: fault?.code ?? fault,
  };
}

async function assertHeard(video, expectedSeconds, expectedCode) {
  const { seconds, code } = await listen(await probe(video));
  assert.equal(code, expectedCode);
  assert.ok(
    Math.abs(seconds - expectedSeconds) <= (code ? 6 : 0),
    `${seconds} s`,
  );
}

/** The pitch of a tone, to the nearest 10 Hz. */
function pitchOf(pcm) {
  const samples = pcmToFloat(pcm);
  const rises = samples.filter(
    (sample, at) => sample > 0 && samples[at - 1] <= 0,
  ).length;
  return Math.round(rises / (pcm.length / PCM_BYTES_PER_SEC) / 10) * 10;
}

function sendHalf(response, then) {
  response.writeHead(200, { 'content-length': webmBytes.length });
  response.write(firstHalf, then);
}

for (const [name, outputArgs] of [
  ['index-last.m4a', []],
  ['index-first.m4a', ['-movflags', 'faststart']],
  ['fragmented.m4a', ['-movflags', 'dash', '-frag_duration', '5000000']],
]) {
  test(`all 120 s of ${name} are decoded`, async () => {
    const file = await makeMedia(name, TWO_MINUTES, [
      '-aac_coder',
      'fast',
      ...outputArgs,
    ]);
    await assertHeard({ file }, 120);
  });
}

test('audio flows while the download is still arriving, and stopping ends it', async () => {
  let connection;
  const serve = (_, response) => sendHalf((connection = response));
  const audio = source.audio(await probe({ file: webm, serve }));
  assert.ok((await audio.next()).value.length > 0);
  await Promise.all([once(connection, 'close'), audio.return()]);
  assert.deepEqual(await readdir(join(folder, 'link-scratch')), []);
});

test('an abort ends a download that is waiting', async () => {
  const controller = new AbortController();
  const probed = await probe({ file: webm, serve: () => controller.abort() });
  await assert.rejects(source.audio(probed, controller).next(), {
    name: 'AbortError',
  });
});

test('a WebM cut off at half gives its first half and then fails', async () => {
  const file = join(folder, 'half.webm');
  await writeFile(file, firstHalf);
  await assertHeard({ file }, 60, 'download_cut');
  await assertHeard({ file, duration: null }, 60, 'download_cut');
});

test('a clean file that is shorter than the video fails', () =>
  assertHeard({ file: webm, duration: 180 }, 120, 'download_cut'));

test('sound that ends before its picture is whole only if the picture is', async () => {
  const file = await makeMedia('quiet-end.mp4', [
    'sine=d=5',
    'color=s=32x32:d=20',
  ]);
  await assertHeard({ file }, 5);
  await assertHeard({ file, duration: 40 }, 5, 'download_cut');
});

test('a dropped connection is resumed', () => {
  const serve = (request, response, serveWhole) =>
    request.headers.range
      ? serveWhole()
      : sendHalf(response, () => response.socket.end());
  return assertHeard({ file: webm, serve }, 120);
});

test('a server that cannot resume never makes audio repeat', async () => {
  const serve = (request, response) =>
    request.headers.range
      ? response.end(webmBytes)
      : sendHalf(response, () => response.socket.end());
  const { seconds, code } = await listen(await probe({ file: webm, serve }));
  assert.equal(code, 'download_cut');
  assert.ok(seconds <= 62, `${seconds} s`);
});

test('the notice of a restart holds back repeated bytes that are read ahead of it', async t => {
  const pipe = createServer().listen(join(folder, 'stderr'));
  await once(pipe, 'listening');
  const writer = connect(pipe.address());
  const [stderr] = await once(pipe, 'connection');
  t.after(() => [writer.end(), pipe.close()]);
  async function* stdout() {
    writer.write('Retrying. ');
    // Resumes inside a poll of the pipes, which is too late to see the notice.
    await once(stderr, 'data');
    writer.write('Unable to resume');
    yield 'the start again';
  }
  const { chunks, fault } = watchDownload({
    stdout: stdout(),
    stderr,
    kill() {},
  });
  assert.deepEqual(await Array.fromAsync(chunks), []);
  assert.equal(fault().code, 'download_cut');
});

test('the probe is reused once, and a retry extracts again', async () => {
  const serve = (_, response) => response.writeHead(403).end();
  const probed = await probe({ file: webm, serve });
  const extractions = platform.extractions.length;
  assert.equal((await listen(probed)).code, 'platform_fault');
  assert.equal(platform.extractions.length, extractions);
  await platform.add(ID, { file: webm });
  assert.equal((await listen(probed)).seconds, 120);
});

test('the original track is taken over a default dub of higher quality', async () => {
  const original = await makeMedia('original.mp4', [
    'sine=f=300:d=4',
    'color=s=32x32:d=4',
  ]);
  const dub = await makeMedia('dub.webm', ['sine=f=900:d=4']);
  const formats = [
    { file: original, language: 'yue', language_preference: 10, abr: 48 },
    { file: dub, language: 'en', language_preference: 5, abr: 160 },
  ];
  assert.equal(pitchOf((await listen(await probe({ formats }))).pcm), 300);
});

test('a video that only claims to have sound says so', async () => {
  const file = await makeMedia('mute.mp4', ['color=s=32x32:d=2']);
  await assertHeard({ formats: [{ file, acodec: null }] }, 0, 'no_audio');
});

test('a playable link relays ranges, and gives the sound of any window', async () => {
  const rising = "aevalsrc='sin(2*PI*t*if(lt(t,10),300,600))':d=25:s=16000";
  const file = await makeMedia('film.mp4', [rising, 'color=s=32x32:d=25']);
  const media = await source.media(parseLink(await platform.add(ID, { file })));
  const { status, body } = await media.read({ range: 'bytes=10-99' });
  assert.equal(status, 206);
  assert.deepEqual(
    await buffer(body),
    (await readFile(file)).subarray(10, 100),
  );
  const pcm = await media.samples({ startSec: 10, durationSec: 10 });
  assert.equal(pcm.length, 10 * PCM_BYTES_PER_SEC);
  assert.equal(pitchOf(pcm), 600);
  await assert.rejects(
    source.media(parseLink(await platform.add(ID, { file: webm }))),
    {
      code: 'video_not_playable',
    },
  );
});

test('a window whose download breaks off fails', async () => {
  const file = await makeMedia(
    'broken.mp4',
    ['sine=d=20', 'color=s=32x32:d=20'],
    ['-movflags', 'faststart'],
  );
  const bytes = await readFile(file);
  const serve = (_, response) =>
    response
      .writeHead(200, { 'content-length': bytes.length })
      .write(bytes.subarray(0, bytes.length >> 2), () => response.socket.end());
  const media = await source.media(
    parseLink(await platform.add(ID, { file, serve })),
  );
  await assert.rejects(media.samples({ startSec: 0, durationSec: 10 }), {
    status: 503,
  });
});
