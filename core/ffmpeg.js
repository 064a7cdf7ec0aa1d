// What the phone's FFmpeg and the browser's have in common.
import { Failure } from './failures.js';

/** Words of a command line. Paths and filter graphs go beside it, never in it. */
export const flags = text => text.split(' ');

export const QUIET = flags('-hide_banner -nostdin -v warning -y');

export const probeArgs = path => [
  ...flags('-v quiet -of json -show_format -show_streams -i'),
  path,
];

// FFmpeg exits 0 on input that stops short, and only says so in words.
export const saysCutShort = log =>
  /end(ed|s) prematurely|partial file/i.test(log);

export const ffmpegCancelled = () => new Failure('cancelled');

export function ffmpegFailed(log) {
  const lines = (log ?? '').split('\n').filter(line => line.trim());
  const reason =
    lines.find(line => /error|invalid|no space|unknown encoder/i.test(line)) ??
    lines.at(-1);
  return new Failure('ffmpeg_failed', reason ?? 'unreadable file');
}
