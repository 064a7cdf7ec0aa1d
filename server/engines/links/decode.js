import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { execa } from 'execa';
import { flags, saysCutShort } from '../../../core/ffmpeg.js';
import { MAX_AUDIO_SEC } from '../../../core/limits.js';
import { hasSound, speechOutput } from '../../../core/sound.js';
import { BYTES_PER_SAMPLE, SPEECH_RATE } from '../../../core/wav.js';
import { linkFault } from './faults.js';
import {
  FIRST_TRACK,
  LOCAL_ONLY,
  SAFE_FORMATS,
  planOfChunks,
  planOfFile,
} from './tracks.js';

export const PCM_BYTES_PER_SEC = SPEECH_RATE * BYTES_PER_SAMPLE;

const URGENT_BYTES = 61 * PCM_BYTES_PER_SEC;
const LONGEST_PREAMBLE = 1 << 20;

/** ffmpeg, decoding the sound of `input` to raw speech samples on its output. */
export const startDecoder = (
  ffmpeg,
  { input, inputArgs, plan = FIRST_TRACK, otherOutput = [], ...options },
) =>
  execa(
    ffmpeg,
    [
      ...['-v', 'error', '-threads', '1'],
      ...SAFE_FORMATS,
      ...inputArgs,
      ...['-i', input, ...speechOutput(plan), 'pipe:1'],
      ...otherOutput,
    ],
    { reject: false, killSignal: 'SIGKILL', ...options },
  );

export const decodingFailed = ({ failed, stderr }) =>
  failed || saysCutShort(stderr);

export function decoderFault({ stderr, code, signal }) {
  const text = String(stderr || (code ?? signal));
  if (/matches no streams/.test(text)) {
    return linkFault('silent');
  }
  return linkFault('cut', text.slice(-1000));
}

/** Whether an MP4's index follows its data; undefined until `head` shows. */
function indexComesLast(head) {
  for (let at = 0; at + 8 <= head.length; at += head.readUInt32BE(at)) {
    const box = head.toString('latin1', at + 4, at + 8);
    if (box === 'moov' || (at === 0 && box !== 'ftyp')) {
      return false;
    }
    const size = head.readUInt32BE(at);
    if (box === 'mdat' || size < 8 || at + size > LONGEST_PREAMBLE) {
      return true;
    }
  }
}

async function sniff(chunks) {
  let head = Buffer.alloc(0);
  while (indexComesLast(head) === undefined) {
    const { done, value } = await chunks.next();
    if (done) {
      break;
    }
    head = Buffer.concat([head, value]);
  }
  async function* whole() {
    yield head;
    yield* chunks;
  }
  return { needsSeeking: indexComesLast(head), media: whole() };
}

function giveWay(pid) {
  try {
    setPriority(pid, constants.priority.PRIORITY_LOW);
  } catch (error) {
    if (error.info?.code !== 'ESRCH') {
      throw error;
    }
  }
}

const packetList = folder => join(folder, 'packets');

/** Where the last packet of picture or sound lay, after decoding with `listPackets`. */
export async function lastPacketSec(folder) {
  const list = (await readFile(packetList(folder), 'latin1')).trimEnd();
  const [stream, time, , length] = list
    .slice(list.lastIndexOf('\n'))
    .split(',')
    .map(Number);
  const [, ticks, perSecond] =
    new RegExp(`#tb ${stream}: (\\d+)/(\\d+)`).exec(list) ?? [];
  return ((time + length) * ticks) / perSecond || 0;
}

async function openMedia(chunks, tools) {
  const { needsSeeking, media } = await sniff(chunks);
  if (!needsSeeking) {
    const { plan, media: whole } = await planOfChunks(media, tools);
    return { plan, input: 'pipe:0', stdin: [whole] };
  }
  // From a pipe, ffmpeg would decode none of such a file, and still exit 0.
  const input = join(tools.folder, 'media');
  await pipeline(media, createWriteStream(input), { signal: tools.signal });
  return { plan: await planOfFile(input, tools), input, stdin: 'ignore' };
}

async function* decode(chunks, tools) {
  const { ffmpeg, folder, listPackets, signal } = tools;
  const decoder = startDecoder(ffmpeg, {
    ...(await openMedia(chunks, tools)),
    inputArgs: LOCAL_ONLY,
    otherOutput: listPackets
      ? [
          ...flags('-map 0:v:0? -map 0:a:0 -c copy -f framecrc'),
          packetList(folder),
        ]
      : [],
    buffer: { stdout: false },
    cancelSignal: signal,
  });
  let bytes = 0;
  let spare = Buffer.alloc(0);
  for await (const chunk of decoder.readable()) {
    // The rest of a long video must not slow the recognition of its start.
    if (bytes < URGENT_BYTES && bytes + chunk.length >= URGENT_BYTES) {
      giveWay(decoder.pid);
    }
    bytes += chunk.length;
    const pcm = spare.length ? Buffer.concat([spare, chunk]) : chunk;
    const whole = pcm.length - (pcm.length % BYTES_PER_SAMPLE);
    spare = pcm.subarray(whole);
    yield pcm.subarray(0, whole);
  }
  const result = await decoder;
  if (decodingFailed(result)) {
    throw decoderFault(result);
  }
}

/**
 * Decodes a media file to PCM as its `chunks` arrive, in whole samples. Nothing
 * comes before the first sound does, so that a silent video costs nothing.
 */
export async function* decodeMedia(chunks, tools) {
  let silentBytes = 0;
  let isHeard = false;
  for await (const pcm of decode(chunks, tools)) {
    isHeard ||= hasSound(pcm);
    if (!isHeard) {
      silentBytes += pcm.length;
      if (silentBytes > MAX_AUDIO_SEC * PCM_BYTES_PER_SEC) {
        break;
      }
      continue;
    }
    for (; silentBytes > 0; silentBytes -= PCM_BYTES_PER_SEC) {
      yield Buffer.alloc(Math.min(silentBytes, PCM_BYTES_PER_SEC));
    }
    yield pcm;
  }
  if (!isHeard && silentBytes > 0) {
    throw linkFault('silent');
  }
}
