import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { execa } from 'execa';
import { parseLink } from '../../../core/links.js';
import { readSettings } from '../../settings.js';
import { PCM_BYTES_PER_SEC } from './decode.js';
import { PARTS } from './media.js';
import { startLinkHarness } from './testing/harness.js';

const { folder, platform, makeMedia, newSource } = await startLinkHarness();
const source = newSource();
const AS_YOUTUBE = [
  '-movflags',
  'dash+global_sidx+skip_trailer',
  '-frag_duration',
  '4000000',
];
const [SOUND, PICTURE] = ['sine=d=12:r=16000', 'color=s=32x32:r=5:d=12'];
const picture = await makeMedia(
  'picture.mp4',
  [PICTURE],
  ['-g', '10', ...AS_YOUTUBE],
);
const sound = await makeMedia('sound.m4a', [SOUND], AS_YOUTUBE);

const open = async formats =>
  source.media(parseLink(await platform.add('k3Vx9LmQw7A', { formats })));

test('separate picture and sound play whole as HLS', async () => {
  const media = await open([{ file: sound }, { file: picture }]);
  const partAddress = name => (name.includes('.') ? name : `${name}.mp4`);
  for (const part of [undefined, ...PARTS]) {
    const { body } = await media.read({ part, partAddress });
    await writeFile(
      join(folder, `relayed-${partAddress(part ?? 'main.m3u8')}`),
      part?.includes('.') === false
        ? await buffer(body)
        : (await text(body)).replace(/picture\.|sound\./g, 'relayed-$&'),
    );
  }
  const { stdout } = await execa(readSettings().ffmpeg, [
    '-v',
    'error',
    '-i',
    join(folder, 'relayed-main.m3u8'),
    '-f',
    'framecrc',
    '-',
  ]);
  assert.equal(stdout.match(/^0,/gm).length, 60, 'every frame of the picture');
  assert.ok(
    stdout.match(/^1,/gm).length >= (12 * 16000) / 1024,
    'all of the sound',
  );
  const pcm = await media.samples({ startSec: 10, durationSec: 16 });
  assert.equal(Math.round(pcm.length / PCM_BYTES_PER_SEC), 2);
});

test('beside dubs, the single file that names no track is played, once it is available', async () => {
  const availableAt = Math.ceil(Date.now() / 1000) + 2;
  const serve = (_, response, serveWhole) =>
    Date.now() < availableAt * 1000 - 50
      ? response.writeHead(403).end()
      : serveWhole();
  const media = await open([
    {
      file: await makeMedia('both.mp4', [SOUND, PICTURE]),
      serve,
      language_preference: -1,
      available_at: availableAt,
    },
    { file: sound, format_note: 'English dubbed-auto', language_preference: 5 },
    { file: sound, format_note: 'Cantonese original', language_preference: 10 },
  ]);
  assert.equal(media.isPlaylist, false);
  assert.equal((await media.read({ range: 'bytes=0-9' })).status, 206);
});
