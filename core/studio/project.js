// A project is plain data that edits replace and never change in place:
//
//   {id, title, videoPath, video, speech, layers, tracks: {video, voice, music}}
//   video   {width, height, fps, durationSec, hasSound}, as it is displayed
//   layer   {id, templateId, font, color, animation, x, y, scale, rotation, lines}
//   line    {id, start, end, text, words, isTyped}
//   clip    {id, src, title, length, in, out, at, gainDb}
//
// Lines, and the spans in `speech`, are timed in the source video, so they
// follow every cut. Speech loses the words that are cut; typed text stays whole.
// Only a clip's `at` is a time in the finished video. Later
// layers are drawn on top; x and y are a layer's centre, as shares of the frame.
import { Failure } from '../failures.js';
import { templateStyle } from './templates.js';

export const LAYER_PLACES = { bottom: 0.8, top: 0.18, middle: 0.5 };
const FPS = { usual: 30, lowest: 15, highest: 60 };

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const newLayer = (id, y) => ({
  id,
  ...templateStyle('classic'),
  x: 0.5,
  y,
  scale: 1,
  rotation: 0,
  lines: [],
});

export const newClip = ({ id, src, title = '', length, ...placement }) => ({
  id,
  src,
  title,
  length,
  in: 0,
  out: length,
  at: 0,
  gainDb: 0,
  ...placement,
});

export const newProject = ({ id, title, videoPath, video }, newId) => ({
  id,
  title,
  videoPath,
  video,
  speech: [],
  layers: [newLayer(newId(), LAYER_PLACES.bottom)],
  tracks: {
    video: [
      newClip({ id: newId(), src: videoPath, length: video.durationSec }),
    ],
    voice: [],
    music: [],
  },
});

/** The layer with the most lines: the captions, where others are titles. */
export const mainLayer = ({ layers }) =>
  layers.reduce((most, layer) =>
    layer.lines.length > most.lines.length ? layer : most,
  );

function ratio(text = '') {
  const [above, below] = text.split(/[:/]/).map(Number);
  return above > 0 && below > 0 ? above / below : null;
}

// A screen recording's average is far under the rate at which it moves, and a
// variable-rate file may name its clock's rate instead.
function frameRateOf(picture) {
  const named = ratio(picture.r_frame_rate) ?? Infinity;
  const average = ratio(picture.avg_frame_rate) ?? FPS.usual;
  const fps = named <= FPS.highest ? named : average;
  return Number(clamp(fps, FPS.lowest, FPS.highest).toFixed(3));
}

const hasSound = ({ streams }) =>
  streams.some(stream => stream.codec_type === 'audio');

const pictureOf = ({ streams }) =>
  streams.find(
    stream => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );

/** Whether a video is HLG or PQ, as phones now record. */
export const isHdr = probe =>
  ['arib-std-b67', 'smpte2084'].includes(pictureOf(probe).color_transfer);

/** A project's `video`, from FFprobe's report. */
export function describeVideo(probe) {
  const picture = pictureOf(probe);
  const durationSec = Number(probe.format.duration);
  if (!picture?.width || !(durationSec > 0)) {
    throw new Failure('studio_not_a_video');
  }
  const turn = picture.side_data_list?.find(data => 'rotation' in data);
  const sides = [
    picture.width * (ratio(picture.sample_aspect_ratio) ?? 1),
    picture.height,
  ].map(side => 2 * Math.round(side / 2));
  const [width, height] =
    Math.abs(turn?.rotation) % 180 === 90 ? sides.reverse() : sides;
  return {
    width,
    height,
    fps: frameRateOf(picture),
    durationSec,
    hasSound: hasSound(probe),
  };
}
