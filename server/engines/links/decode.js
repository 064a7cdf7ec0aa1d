import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { constants, setPriority } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { execa } from 'execa';
import { BYTES_PER_SAMPLE, SPEECH_RATE } from '../../../core/wav.js';
import { linkFault } from './faults.js';

export const PCM_BYTES_PER_SEC = SPEECH_RATE * BYTES_PER_SAMPLE;

const URGENT_BYTES = 61 * PCM_BYTES_PER_SEC;
const LONGEST_PREAMBLE = 1 << 20;

/** ffmpeg, decoding the sound of `input` to raw speech samples on its output. */
export const startDecoder = (
  ffmpeg,
  { input, inputArgs, otherOutput = [], ...options },
) =>
  execa(
    ffmpeg,
    [
      ...['-v', 'error', '-threads', '1'],
      // No playlist format, which could make it open other files or addresses.
      ...['-format_whitelist', 'mov,matroska,mpegts,ogg,mp3,aac,flac,wav'],
      ...inputArgs,
      ...['-i', input, '-map', '0:a:0', '-ac', '1', '-ar', SPEECH_RATE],
      ...['-f', 's16le', 'pipe:1'],
      ...otherOutput,
    ],
    { reject: false, killSignal: 'SIGKILL', ...options },
  );

// ffmpeg exits 0 on input that stops short, and only says so in words.
export const decodingFailed = ({ failed, stderr }) =>
  failed || /end(ed|s) prematurely|partial file/i.test(stderr);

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

/** Decodes a media file to PCM as its `chunks` arrive, in whole samples. */
export async function* decodeMedia(
  chunks,
  { ffmpeg, folder, listPackets, signal },
) {
  const { needsSeeking, media } = await sniff(chunks);
  // From a pipe, ffmpeg would decode none of such a file, and still exit 0.
  const input = needsSeeking ? join(folder, 'media') : 'pipe:0';
  if (needsSeeking) {
    await pipeline(media, createWriteStream(input), { signal });
  }
  const decoder = startDecoder(ffmpeg, {
    input,
    inputArgs: ['-protocol_whitelist', 'file,pipe'],
    otherOutput: listPackets
      ? [
          '-map',
          '0:v:0?',
          '-map',
          '0:a:0',
          '-c',
          'copy',
          '-f',
          'framecrc',
          packetList(folder),
        ]
      : [],
    stdin: needsSeeking ? 'ignore' : [media],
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
