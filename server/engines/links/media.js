import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { decoderFault, decodingFailed, startDecoder } from './decode.js';
import { linkFault } from './faults.js';

const RELAYED_HEADERS = ['content-length', 'content-range', 'accept-ranges'];
const DECODE_TIMEOUT_MS = 45_000;

/** One playable file at a platform. Nothing of it is stored. */
export function openMedia(format, { fetchPlatform, ffmpeg }) {
  async function read({ range, signal }) {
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

  // ffmpeg seeks through this relay, and so needs no proxy or headers of its own.
  async function relay(request, response) {
    const left = new AbortController();
    response.on('close', () => left.abort());
    const { status, headers, body } = await read({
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

  return { read, samples };
}
