// Each edit takes a project and returns the next one. Video clips play back to
// back, so they move by changing places; voice and music clips move freely.
import { roundMs } from '../captions/lines.js';
import { GAIN_DB } from './levels.js';
import { clamp } from './project.js';
import { clipEnd, durationOf } from './timeline.js';

const MIN_CLIP_SEC = 0.2;

function backToBack(clips) {
  let at = 0;
  return clips.map(clip => {
    const placed = { ...clip, at };
    at = clipEnd(placed);
    return placed;
  });
}

function withTrack(project, kind, change) {
  const clips = change(project.tracks[kind]);
  const placed = kind === 'video' ? backToBack(clips) : clips;
  return { ...project, tracks: { ...project.tracks, [kind]: placed } };
}

/** The range of each thing that can be set on a clip. */
export const clipLimits = (project, clip) => ({
  at: [0, Math.max(0, durationOf(project) - MIN_CLIP_SEC)],
  in: [0, Math.max(0, clip.out - MIN_CLIP_SEC)],
  out: [Math.min(clip.in + MIN_CLIP_SEC, clip.length), clip.length],
  gainDb: [GAIN_DB.muted, GAIN_DB.max],
});

/** Sets a clip's `at`, `in`, `out` or `gainDb`. */
export const setClip = (project, kind, clipId, name, value) =>
  withTrack(project, kind, clips =>
    clips.map(clip =>
      clip.id === clipId
        ? {
            ...clip,
            [name]: roundMs(clamp(value, ...clipLimits(project, clip)[name])),
          }
        : clip,
    ),
  );

/** Adds a clip at its `at`, or as much earlier as lets it finish in time. */
export function addClip(project, kind, clip) {
  const latest = Math.max(0, durationOf(project) - (clip.out - clip.in));
  const at = roundMs(Math.min(clip.at, latest));
  return withTrack(project, kind, clips => [...clips, { ...clip, at }]);
}

export const replaceMusic = (project, clip) =>
  withTrack(project, 'music', () => [clip]);

export const removeClip = (project, kind, clipId) =>
  withTrack(project, kind, clips => clips.filter(clip => clip.id !== clipId));

/** Swaps a video clip with the one before it (-1) or after it (1). */
export const reorderClip = (project, clipId, step) =>
  withTrack(project, 'video', clips => {
    const from = clips.findIndex(clip => clip.id === clipId);
    const others = clips.filter(clip => clip.id !== clipId);
    others.splice(from + step, 0, clips[from]);
    return others;
  });

export const canSplit = (clip, time) =>
  time - clip.at >= MIN_CLIP_SEC && clipEnd(clip) - time >= MIN_CLIP_SEC;

export const splitClip = (project, kind, clipId, time, newId) =>
  withTrack(project, kind, clips =>
    clips.flatMap(clip => {
      const cut = roundMs(clip.in + time - clip.at);
      return clip.id === clipId
        ? [
            { ...clip, out: cut },
            { ...clip, id: newId(), in: cut, at: roundMs(time) },
          ]
        : clip;
    }),
  );

/** Makes the video track these `{start, end}` passages of the source. */
export const keepPassages = (project, passages, newId) =>
  withTrack(project, 'video', ([first]) =>
    passages.map(({ start, end }) => ({
      ...first,
      id: newId(),
      in: start,
      out: end,
    })),
  );

/** Voice clips that the end of the video cuts short. */
export const cutOffVoices = project =>
  project.tracks.voice.filter(clip => clipEnd(clip) > durationOf(project));
