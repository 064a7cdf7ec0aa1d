import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { decoderFault, decodingFailed, startDecoder } from './decode.js';
import { linkFault } from './faults.js';
import { mainPlaylist, trackPlaylist } from './playlists.js';

const RELAYED_HEADERS = ['content-length', 'content-range', 'accept-ranges'];
export const PARTS = ['picture', 'sound', 'picture.m3u8', 'sound.m3u8'];

const TALLEST_PICTURE = 720;
const DECODE_TIMEOUT_MS = 45_000;

// yt-dlp lists formats from worst to best.
const bestPicture = formats =>
  formats.findLast(
    ({ width, height }) => !(Math.min(width, height) > TALLEST_PICTURE),
  ) ?? formats[0];

/** One file with both, or else the H.264 and AAC files that every player can take as HLS. */
function chooseFormats({ pictures, sounds }) {
  const isFile = ({ protocol }) => /^https?$/.test(protocol);
  const isSilent = ({ acodec }) => acodec === 'none';
  const files = pictures.filter(isFile);
  // Beside dubs, YouTube's single file names no track, and so is not among the original sounds.
  const whole = files.filter(
    format =>
      sounds.includes(format) ||
      !(isSilent(format) || format.language_preference > 0),
  );
  if (whole.length > 0) {
    return { sound: bestPicture(whole) };
  }
  const picture = bestPicture(
    files.filter(
      format => isSilent(format) && /^(avc1|h264)/.test(format.vcodec),
    ),
  );
  const sound = sounds.findLast(
    format =>
      isFile(format) &&
      format.vcodec === 'none' &&
      /^(mp4a|aac)/.test(format.acodec),
  );
  if (!picture || !sound) {
    throw linkFault('unplayable');
  }
  return { picture, sound };
}

/** A video at a platform, from its formats with a picture and those with its own sound. Nothing of it is stored. */
export function openMedia(formats, { fetchPlatform, ffmpeg }) {
  const tracks = chooseFormats(formats);

  async function readFile(format, { range, signal }) {
    // YouTube refuses a file until its adverts would have ended.
    const earlyMs = format.available_at * 1000 - Date.now();
    if (earlyMs > 0) {
      await sleep(earlyMs, undefined, { signal });
    }
    const response = await fetchPlatform(format.url, {
      headers: {
        ...format.http_headers,
        'accept-encoding': 'identity',
        ...(range && { range }),
      },
      signal,
    }).catch(error => {
      throw linkFault('passing', error);
    });
    const { status } = response;
    if (!response.ok && status !== 416) {
      await response.body?.cancel();
      throw linkFault(
        status === 429 ? 'busy' : 'passing',
        `The media answered ${status}.`,
      );
    }
    const headers = {
      ...Object.fromEntries(
        [...response.headers].filter(([name]) =>
          RELAYED_HEADERS.includes(name),
        ),
      ),
      'content-type': format.ext === 'webm' ? 'video/webm' : 'video/mp4',
    };
    return { status, headers, body: Readable.fromWeb(response.body) };
  }

  async function read({ part, partAddress, ...request }) {
    if (!tracks.picture) {
      return readFile(tracks.sound, request);
    }
    const [name, list] = part?.split('.') ?? [];
    if (name && !list) {
      return readFile(tracks[name], request);
    }
    const readBytes = async (from, to) =>
      buffer(
        (
          await readFile(tracks[name], {
            ...request,
            range: `bytes=${from}-${to - 1}`,
          })
        ).body,
      );
    const text = name
      ? await trackPlaylist(readBytes, partAddress(name))
      : mainPlaylist(tracks, partAddress);
    return {
      status: 200,
      headers: { 'content-type': 'application/vnd.apple.mpegurl' },
      body: Readable.from([Buffer.from(text)]),
    };
  }

  // ffmpeg seeks through this relay, and so needs no proxy or headers of its own.
  async function relay(request, response) {
    const left = new AbortController();
    response.on('close', () => left.abort());
    const { status, headers, body } = await readFile(tracks.sound, {
      range: request.headers.range,
      signal: left.signal,
    });
    body.on('error', error => response.destroy(error));
    body.pipe(response.writeHead(status, headers));
  }

  async function samples({ startSec, durationSec, signal }) {
    let fault;
    const server = createServer((request, response) =>
      relay(request, response).catch(error => {
        fault = error;
        response.destroy();
      }),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const result = await startDecoder(ffmpeg, {
      input: `http://127.0.0.1:${server.address().port}/`,
      inputArgs: [
        '-protocol_whitelist',
        'http,tcp',
        '-ss',
        startSec,
        '-t',
        durationSec,
      ],
      env: { no_proxy: '127.0.0.1' },
      stdin: 'ignore',
      encoding: 'buffer',
      timeout: DECODE_TIMEOUT_MS,
      cancelSignal: signal,
    });
    server.close();
    server.closeAllConnections();
    const outcome = { ...result, stderr: Buffer.from(result.stderr ?? '') };
    if (fault || decodingFailed(outcome)) {
      throw fault ?? decoderFault(outcome);
    }
    return result.stdout;
  }

  return { isPlaylist: Boolean(tracks.picture), read, samples };
}
