// Small frames from across the video, for Style design, the scenes' pace and the poster.
import { roundMs } from '../captions/lines.js';
import { QUIET, flags } from '../ffmpeg.js';
import { durationOf, sourceTimeAt } from './timeline.js';

export const FRAME_SIDE = 48;
const FRAME_BYTES = FRAME_SIDE * FRAME_SIDE * 3;
const BURSTS = 6;
const BURST_SEC = 2;
const BURST_FPS = 4;
const BURST_FRAMES = BURST_SEC * BURST_FPS;

/** Writes up to six bursts of eight frames, as raw RGB. */
export function sampleArgs(project, input, output) {
  const duration = durationOf(project);
  const count = Math.max(1, Math.min(BURSTS, Math.floor(duration / BURST_SEC)));
  const starts = Array.from({ length: count }, (_, i) =>
    Math.max(0, ((i + 0.5) * duration) / count - BURST_SEC / 2),
  ).map(time => roundMs(sourceTimeAt(project, time)));
  const bursts = starts.map(
    (_, i) =>
      `[${i}:V:0]fps=${BURST_FPS}:eof_action=pass,scale=${FRAME_SIDE}:${FRAME_SIDE}:flags=area,setsar=1,` +
      `tpad=stop_mode=clone:stop=${BURST_FRAMES},trim=end_frame=${BURST_FRAMES}[v${i}];`,
  );
  const labels = starts.map((_, i) => `[v${i}]`).join('');
  return [
    ...QUIET,
    ...starts.flatMap(start => [
      ...flags(`-ss ${start} -t ${BURST_SEC} -i`),
      input,
    ]),
    '-filter_complex',
    `${bursts.join('')}${labels}concat=n=${count},settb=1/${BURST_FPS},setpts=N`,
    ...flags(`-an -r ${BURST_FPS} -pix_fmt rgb24 -f rawvideo`),
    output,
  ];
}

const POSTER_SIDE = 240;

/** Writes a square JPEG from a little way in, since many videos open on black. */
export const posterArgs = (durationSec, input, output) => [
  ...QUIET,
  ...flags(`-ss ${roundMs(Math.min(1, durationSec / 4))} -i`),
  input,
  '-vf',
  `scale=${POSTER_SIDE}:${POSTER_SIDE}:force_original_aspect_ratio=increase,crop=${POSTER_SIDE}:${POSTER_SIDE}`,
  ...flags('-an -frames:v 1 -q:v 4 -f mjpeg'),
  output,
];

export const splitFrames = bytes =>
  Array.from({ length: Math.floor(bytes.length / FRAME_BYTES) }, (_, i) =>
    bytes.subarray(i * FRAME_BYTES, (i + 1) * FRAME_BYTES),
  );

export const mean = values =>
  values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

/** How much the picture changes in a quarter of a second, from 0 to 1. */
export const meanChange = frames =>
  mean(
    frames.flatMap((frame, i) =>
      i % BURST_FRAMES === 0
        ? []
        : mean(frame.map((value, at) => Math.abs(value - frames[i - 1][at]))),
    ),
  ) / 255;
