// One table of files through the link decoder, the phone's arguments and the browser.
import assert from 'node:assert/strict';
import { createReadStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { execa } from 'execa';
import { probeArgs, QUIET } from '../core/ffmpeg.js';
import { planSound, speechOutput } from '../core/sound.js';
import { pcmToFloat, SPEECH_RATE } from '../core/wav.js';
import { decodeMedia } from '../server/engines/links/decode.js';
import { openTab, productUnderTest, shown } from './testing/index.js';
import {
  heardSegments,
  loudness,
  mediaFolder,
  upload,
  withoutOverlaps,
} from './testing/media.js';

const product = productUnderTest();
const media = mediaFolder();

const PICTURE = '-f lavfi -i color=s=16x16:r=2:d=6';
const beep = (from, to, sign = '') =>
  `${sign}between(t\\,${from}\\,${to})*0.4*sin(880*PI*t)`;
// What 16 kHz cannot hold must be filtered out, not folded into the speech.
const WHISTLE = '0.2*sin(20000*PI*t)';
const BOTH = `${beep(1, 2)}+${beep(4, 5)}`;
const sound = (channels, seconds = 6) =>
  `-f lavfi -i aevalsrc=${channels}:s=48000:d=${seconds}`;
const twoTracks = (first, second) =>
  `${PICTURE} ${sound(first)} ${sound(second)} -map 0 -map 1 -map 2 -c:v mpeg4`;

async function joinedMp3(name) {
  const bare = '-write_xing 0 -id3v2_version 0';
  const parts = [
    await media.make('a.mp3', `${sound(beep(1, 2), 2.95)} ${bare} -q:a 9`),
    await media.make(
      'b.mp3',
      `${sound(beep(1, 2), 2.95)} ${bare} -ac 2 -b:a 256k`,
    ),
  ];
  await writeFile(
    media.at(name),
    await Promise.all(parts.map(part => readFile(part))),
  );
  return media.at(name);
}

async function damaged(name) {
  const file = await media.make(
    name,
    `${sound(BOTH)} -movflags faststart -aac_pns 0`,
  );
  const bytes = await readFile(file);
  await writeFile(
    file,
    bytes.fill(0xff, bytes.length >> 2, (bytes.length >> 2) + 300),
  );
  return file;
}

// Each is heard from 1 to 2 s and from 4 to 5 s, unless it says otherwise.
const FILES = {
  '開會 紀錄.MOV': `${PICTURE} ${sound(`${BOTH}+${WHISTLE}`)} -c:v mpeg4 -ar 44100`,
  'opposite polarity.flac': sound(`${BOTH}|-(${BOTH})`),
  'one side.opus': `${sound(`0|${BOTH}`)} -c:a libopus`,
  'late.webm': `${PICTURE} -itsoffset 1 ${sound(`${beep(0, 1)}+${beep(3, 4)}`, 5)} -c:v libvpx`,
  'hole.mkv': `${PICTURE} ${sound(BOTH)} -af aselect=not(between(t\\,2.2\\,3.7)) -c:v mpeg4 -c:a pcm_s16le`,
  'default is second.mp4': `${twoTracks(beep(2, 4), BOTH)} -metadata:s:a:0 language=eng -metadata:s:a:1 language=zho -disposition:a:0 0 -disposition:a:1 default`,
  'a track each.mp4': twoTracks(beep(1, 2), beep(4, 5)),
  'adpcm.wav': `${sound(BOTH)} -c:a adpcm_ima_wav`,
  'joined, no header.mp3': joinedMp3,
  'damaged spot.m4a': damaged,
  'long.m4a': {
    args: `${sound(`${beep(1, 2)}+${beep(64, 67)}`, 70)} -ar 16000`,
    seconds: 70,
    loud: [1, 64, 65, 66],
  },
};

const byLink = async file =>
  pcmToFloat(
    await buffer(
      decodeMedia(createReadStream(file)[Symbol.asyncIterator](), {
        ffmpeg: 'ffmpeg',
        folder: media.at(''),
        signal: new AbortController().signal,
      }),
    ),
  );

async function byPhone(file) {
  const plan = planSound(
    JSON.parse((await execa('ffprobe', probeArgs(file))).stdout),
  );
  const args = [...QUIET, '-i', file, ...speechOutput(plan), '-'];
  const options = { encoding: 'buffer', stripFinalNewline: false };
  return pcmToFloat((await execa('ffmpeg', args, options)).stdout);
}

async function byBrowser(user, file, name) {
  await openTab(user.page, 'Home');
  await upload(user.page, file);
  await shown(user.page, name.replace(/\.\w+$/, ''))
    .first()
    .waitFor();
  await shown(user.page, /大家好，今日/).waitFor();
  const samples = withoutOverlaps(await heardSegments(product.standIn, user));
  assert.equal(await shown(user.page, /breaks off/).count(), 0);
  return samples;
}

// The edges of a second are left out, for the codecs' delays.
const loudSeconds = samples =>
  Array.from(
    { length: Math.round(samples.length / SPEECH_RATE) },
    (_, second) => second,
  ).filter(
    second =>
      loudness(
        samples.subarray(
          (second + 0.15) * SPEECH_RATE,
          (second + 0.85) * SPEECH_RATE,
        ),
      ) > 0.03,
  );

test('links, phones and browsers hear a file alike', async t => {
  const user = await product.newUser(t);
  for (const [name, recipe] of Object.entries(FILES)) {
    await t.test(name, async () => {
      const { args = recipe, seconds = 6, loud = [1, 4] } = recipe;
      const file = await (typeof args === 'string'
        ? media.make(name, args)
        : args(name));
      for (const samples of await Promise.all([
        byLink(file),
        byPhone(file),
        byBrowser(user, file, name),
      ])) {
        assert.ok(
          Math.abs(samples.length / SPEECH_RATE - seconds) < 0.1,
          `${samples.length} samples`,
        );
        assert.deepEqual(loudSeconds(samples), loud);
      }
    });
  }
});

test('a link with no sound at all gives no samples to charge for', async () => {
  const file = await media.make('silent.m4a', sound('0'));
  await assert.rejects(byLink(file), { code: 'no_audio' });
});
