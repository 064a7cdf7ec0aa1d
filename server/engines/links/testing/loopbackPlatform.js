/**
 * Stands in for YouTube and Instagram, so that the real yt-dlp, ffmpeg and server
 * can run on a link without leaving this machine.
 *
 *   const platform = await startLoopbackPlatform();
 *   const link = await platform.add('k3Vx9LmQw7A', {file: 'talk.webm', title: '煲湯入門'});
 *   // Start the server with YT_DLP=platform.ytDlp, and paste `link`.
 *   await platform.close();
 *
 * add(id, video) serves a video under that id on both platforms, replacing any
 * earlier one. `video` is `{error}`, the text that extraction fails with, or
 * fields of yt-dlp's info object with `file`, or `formats: [{file, …}]`, or
 * `entries: [video, …]`. The length and codecs are read from the file unless given.
 * Beside a `file`, `serve(request, response, serveWhole)` replaces how it is sent.
 * An unknown id is a removed video. `extractions` lists the ids asked for.
 */
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { execa } from 'execa';
import { join as shellWords } from 'shlex';
import { readSettings } from '../../../settings.js';
import { installYtDlp, ytDlpCommand } from '../install.js';

const REMOVED = {
  error: 'Video unavailable. This video has been removed by the uploader',
};

async function inspectFile(file, ffmpeg) {
  const { stderr } = await execa(ffmpeg, ['-i', file], { reject: false });
  const [, hours, minutes, seconds] =
    /Duration: (\d+):(\d+):([\d.]+)/.exec(stderr) ?? [];
  const codec = kind =>
    new RegExp(`${kind}: (\\w+)`).exec(stderr)?.[1] ?? 'none';
  return {
    duration: Math.round(hours * 3600 + minutes * 60 + Number(seconds)),
    acodec: codec('Audio'),
    vcodec: codec('Video'),
  };
}

async function serveFile(file, request, response) {
  const { size } = await stat(file);
  const [ranged, from, to] =
    /bytes=(\d+)-(\d*)/.exec(request.headers.range) ?? [];
  const start = Number(from ?? 0);
  const end = Math.min(Number(to || Infinity), size - 1);
  if (start > end) {
    response.writeHead(416, { 'content-range': `bytes */${size}` }).end();
    return;
  }
  response.writeHead(ranged ? 206 : 200, {
    'accept-ranges': 'bytes',
    'content-length': end - start + 1,
    ...(ranged && { 'content-range': `bytes ${start}-${end}/${size}` }),
  });
  const body = createReadStream(file, { start, end });
  response.on('close', () => body.destroy());
  body.pipe(response);
}

// The proxy is this server too, and it refuses every other host: should the
// plugin ever fail to load, the real extractors still reach no platform.
const wrapperScript = (origin, command) => `#!/bin/sh
export LOOPBACK_PLATFORM=${origin} PYTHONDONTWRITEBYTECODE=1
export all_proxy=${origin} http_proxy=${origin} https_proxy=${origin} no_proxy=127.0.0.1
exec ${shellWords([...command, '--no-cache-dir', '--plugin-dirs', join(import.meta.dirname, '..')])} "$@"
`;

export async function startLoopbackPlatform() {
  const settings = readSettings();
  await installYtDlp(settings);
  const videos = new Map();
  const files = [];
  const extractions = [];

  const server = createServer((request, response) => {
    const [, kind, name] = request.url.split('/');
    if (kind === 'info') {
      extractions.push(name);
      response.end(JSON.stringify(videos.get(name) ?? REMOVED));
    } else if (kind === 'media') {
      const { file, serve } = files[parseInt(name, 10)];
      const serveWhole = () => serveFile(file, request, response);
      serve ? serve(request, response, serveWhole) : serveWhole();
    } else {
      response.writeHead(403).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const folder = await mkdtemp(join(tmpdir(), 'loopback-platform-'));
  const ytDlp = join(folder, 'yt-dlp');
  await writeFile(ytDlp, wrapperScript(origin, ytDlpCommand(settings)), {
    mode: 0o755,
  });

  async function formatOf({ file, serve, ...fields }) {
    const url = `${origin}/media/${files.push({ file, serve }) - 1}${extname(file)}`;
    return { url, ...(await inspectFile(file, settings.ffmpeg)), ...fields };
  }

  async function infoOf(
    id,
    {
      file,
      serve,
      entries,
      formats = file ? [{ file, serve }] : [],
      ...fields
    },
  ) {
    const base = { id, title: `Video ${id}` };
    if (entries) {
      const items = entries.map((entry, index) =>
        infoOf(`${id}${index}`, entry),
      );
      return {
        ...base,
        _type: 'playlist',
        entries: await Promise.all(items),
        ...fields,
      };
    }
    const served = await Promise.all(formats.map(formatOf));
    return {
      ...base,
      duration: served[0]?.duration,
      formats: served.map(({ duration, ...format }) => format),
      ...fields,
    };
  }

  async function add(id, video) {
    videos.set(id, await infoOf(id, video));
    return `https://youtu.be/${id}`;
  }

  async function close() {
    server.close();
    server.closeAllConnections();
    await rm(folder, { recursive: true });
  }

  return { ytDlp, origin, extractions, add, close };
}
