// Each edit takes a project and returns the next one. Video clips play back to
// back, so they move by changing places; voice and music clips move freely.
import { roundMs } from '../captions/lines.js';
import { MUSIC_GAIN_DB } from './music.js';
import { clipEnd, durationOf } from './timeline.js';

export const MIN_CLIP_SEC = 0.2;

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

/** Sets any of a clip's `at`, `in`, `out` and `gainDb`. */
export const changeClip = (project, kind, clipId, changes) =>
  withTrack(project, kind, clips =>
    clips.map(clip => (clip.id === clipId ? { ...clip, ...changes } : clip)),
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

/** A passage of the source as `{in, out, gainDb}` parts, with the gains that `clips` gave it. */
function partsByGain({ start, end }, clips) {
  const inside = clips
    .flatMap(clip => [clip.in, clip.out])
    .filter(edge => edge > start && edge < end);
  const edges = [...new Set([start, ...inside, end])].sort((a, b) => a - b);
  const parts = [];
  edges.slice(1).forEach((out, at) => {
    const gainDb =
      clips.find(clip => clip.in <= edges[at] && edges[at] < clip.out)
        ?.gainDb ?? 0;
    if (parts.at(-1)?.gainDb === gainDb) {
      parts.at(-1).out = out;
    } else {
      parts.push({ in: edges[at], out, gainDb });
    }
  });
  return parts;
}

/** Makes the video track these `{start, end}` passages of the source. */
export const keepPassages = (project, passages, newId) =>
  withTrack(project, 'video', clips =>
    passages
      .flatMap(passage => partsByGain(passage, clips))
      .map(part => ({ ...clips[0], id: newId(), ...part })),
  );

/** Whether replacing the music would lose more than one choice of it. */
export const hasEditedMusic = ({ tracks: { music } }) =>
  music.some(
    clip =>
      clip.at > 0 ||
      clip.in > 0 ||
      clip.out < clip.length ||
      clip.gainDb !== MUSIC_GAIN_DB,
  );

/** Voice clips that the end of the video cuts short. */
export const cutOffVoices = project =>
  project.tracks.voice.filter(
    clip =>
      clip.at < durationOf(project) && clipEnd(clip) > durationOf(project),
  );

/** `{kind, clip}` for each that starts after the video's end, where the timeline cannot show it. */
export const strandedClips = project =>
  ['voice', 'music'].flatMap(kind =>
    project.tracks[kind]
      .filter(clip => clip.at >= durationOf(project))
      .map(clip => ({ kind, clip })),
  );
