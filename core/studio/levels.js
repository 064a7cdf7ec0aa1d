// How loud each clip is at each moment, for the preview and for FFmpeg.
import { clamp } from './project.js';
import {
  clipEnd,
  durationOf,
  indexAt,
  mergeSpans,
  placeSpans,
} from './timeline.js';

export const GAIN_DB = { muted: -30, max: 12 };
const LOWERED = 0.25;
const RAMP_SEC = 0.4;
const FADE_OUT_SEC = 1;
// Music stays down through a shorter pause than this. More than two ramps.
export const SPEECH_GAP_SEC = 1.5;

export const gainOf = ({ gainDb }) =>
  gainDb <= GAIN_DB.muted ? 0 : Number((10 ** (gainDb / 20)).toFixed(4));

/**
 * When somebody speaks in the finished video. Until Auto-caption has said
 * when, all of the video's sound counts.
 */
export function speechSpans(project) {
  const { video, speech, tracks } = project;
  const unknown = video.hasSound ? [{ start: 0, end: video.durationSec }] : [];
  const isHeard = clip => gainOf(clip) > 0;
  const inVideo = speech.length > 0 ? speech : unknown;
  return mergeSpans(
    [
      ...tracks.video
        .filter(isHeard)
        .flatMap(clip => placeSpans({ tracks: { video: [clip] } }, inVideo)),
      ...tracks.voice
        .filter(isHeard)
        .map(clip => ({ start: clip.at, end: clipEnd(clip) })),
    ],
    SPEECH_GAP_SEC,
  );
}

// A split changes nothing, so music fades only where no clip plays it on.
function fadeEnd(project, clip) {
  const next = project.tracks.music.find(
    other =>
      other.src === clip.src &&
      other.in === clip.out &&
      Math.abs(other.at - clipEnd(clip)) < 0.005,
  );
  return next
    ? fadeEnd(project, next)
    : Math.min(clipEnd(clip), durationOf(project));
}

/** The share of its gain that a music clip has at `time`. */
export function musicLevelAt(project, spans, clip, time) {
  const span = spans[indexAt(spans, time + RAMP_SEC)];
  const away = span ? Math.max(span.start - time, time - span.end) : Infinity;
  return (
    (LOWERED + (1 - LOWERED) * clamp(away / RAMP_SEC, 0, 1)) *
    clamp((fadeEnd(project, clip) - time) / FADE_OUT_SEC, 0, 1)
  );
}

// A search tree, so that hours of speech cost each frame a few comparisons.
function awayExpression(spans) {
  if (spans.length === 1) {
    return `max(${spans[0].start}-t,t-${spans[0].end})`;
  }
  const half = spans.length >> 1;
  const [before, after] = [spans.slice(0, half), spans.slice(half)];
  return `if(lt(t+${RAMP_SEC},${after[0].start}),${awayExpression(before)},${awayExpression(after)})`;
}

/** `musicLevelAt` as an FFmpeg expression of t. */
export function musicLevelExpression(project, spans, clip) {
  const away = spans.length > 0 ? awayExpression(spans) : RAMP_SEC;
  return (
    `(${LOWERED}+${1 - LOWERED}*clip(${away}/${RAMP_SEC},0,1))` +
    `*clip((${fadeEnd(project, clip)}-t)/${FADE_OUT_SEC},0,1)`
  );
}

/** A player cannot go above full volume, so the preview lowers all by this. */
export const loudestGain = ({ tracks }) =>
  Math.max(1, ...Object.values(tracks).flat().map(gainOf));
