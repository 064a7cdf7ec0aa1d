// Each edit takes a project and returns the next one.
import {
  MAX_LINE_SEC,
  MIN_LINE_SEC,
  captionLines,
  reflowLine,
  roundMs,
} from '../captions/lines.js';
import { rowWidthOf } from './layout.js';
import { SPEECH_GAP_SEC } from './levels.js';
import { LAYER_PLACES, clamp, newLayer } from './project.js';
import { mergeSpans, videoClipAt } from './timeline.js';

export const LAYER_RANGES = {
  x: [0, 1],
  y: [0, 1],
  scale: [0.4, 3],
  rotation: [-180, 180],
};
const NEW_LINE_SEC = { usual: 3, shortest: 0.5 };

const withLayer = (project, layerId, change) => ({
  ...project,
  layers: project.layers.map(layer =>
    layer.id === layerId ? { ...layer, ...change(layer) } : layer,
  ),
});

export function addLayer(project, id) {
  const places = Object.values(LAYER_PLACES);
  const y = places[project.layers.length % places.length];
  return { ...project, layers: [...project.layers, newLayer(id, y)] };
}

export const removeLayer = (project, layerId) => ({
  ...project,
  layers: project.layers.filter(layer => layer.id !== layerId),
});

export function raiseLayer(project, layerId) {
  const from = project.layers.findIndex(layer => layer.id === layerId);
  const { layers } = removeLayer(project, layerId);
  layers.splice(from + 1, 0, project.layers[from]);
  return { ...project, layers };
}

/** Sets any of a layer's style, position, scale and rotation. */
export const changeLayer = (project, layerId, changes) =>
  withLayer(project, layerId, layer => {
    const next = { ...layer, ...changes };
    if (Math.abs(next.rotation) > 180) {
      next.rotation -= 360 * Math.round(next.rotation / 360);
    }
    for (const [name, [min, max]] of Object.entries(LAYER_RANGES)) {
      next[name] = Number(clamp(next[name], min, max).toFixed(3));
    }
    return next;
  });

/** Keeps each word inside its line, squeezing them all if they overhang. */
export function fitWords({ start, end, words }) {
  const from = Math.min(start, words[0]?.start ?? start);
  const to = Math.max(end, words.at(-1)?.end ?? end);
  const fit = time =>
    roundMs(start + ((time - from) * (end - start)) / (to - from));
  return words.map(word => ({
    w: word.w,
    start: fit(word.start),
    end: fit(word.end),
  }));
}

const stored = (line, newId) => ({
  ...line,
  id: newId(),
  words: fitWords(line),
});

/** Replaces a layer's lines with a transcript's words. */
export function captionLayer(project, layerId, words, newId) {
  const lines = captionLines(words, rowWidthOf(project.video));
  return withLayer(
    { ...project, speech: mergeSpans(words, SPEECH_GAP_SEC) },
    layerId,
    () => ({ lines: lines.map(line => stored(line, newId)) }),
  );
}

/**
 * Adds `line`, or replaces the one with its id. No words removes it, and more
 * than two rows of them become several lines.
 */
export const saveLine = (project, layerId, line, newId) =>
  withLayer(project, layerId, ({ lines }) => {
    const words = fitWords(line);
    const parts =
      words.length > 0
        ? reflowLine({ ...line, words }, rowWidthOf(project.video))
        : [];
    return {
      lines: [
        ...lines.filter(other => other.id !== line.id),
        ...parts.map(part => stored(part, newId)),
      ].sort((a, b) => a.start - b.start),
    };
  });

/** An empty line in the first gap from `time` on, or null if its clip has none. */
export function blankLine(project, layer, time) {
  const clip = videoClipAt(project, time);
  const shift = clip.at - clip.in;
  let start = clamp(time - shift, clip.in, clip.out - NEW_LINE_SEC.shortest);
  for (const next of [...layer.lines, { start: clip.out, end: Infinity }]) {
    const end = Math.min(next.start, clip.out, start + NEW_LINE_SEC.usual);
    if (roundMs(end - start) >= NEW_LINE_SEC.shortest) {
      const span = { start: roundMs(start), end: roundMs(end) };
      return { line: { ...span, text: '', words: [] }, shift };
    }
    start = Math.max(start, next.end);
  }
  return null;
}

/** How far `original`, now timed as `draft`, may move each of its ends. */
export function lineLimits(project, layer, original, draft) {
  const others = layer.lines.filter(line => line.id !== original.id);
  const before = others.filter(line => line.start < original.start).at(-1);
  const after = others.find(line => line.start >= original.start);
  const last =
    after?.start ?? Math.max(project.video.durationSec, original.end);
  return {
    start: [
      Math.max(before?.end ?? 0, draft.end - MAX_LINE_SEC),
      draft.end - MIN_LINE_SEC,
    ],
    end: [
      draft.start + MIN_LINE_SEC,
      Math.min(last, draft.start + MAX_LINE_SEC),
    ],
  };
}

/** How far a word may move each of its ends, keeping the words in order. */
export const wordLimits = ({ start, end, words }, index) => ({
  start: [words[index - 1]?.start ?? start, words[index].end],
  end: [words[index].start, words[index + 1]?.end ?? end],
});

/** Moves a word's `start` or `end`; a neighbour gives way. */
export const retimeWord = (words, index, times) => {
  const moved = { ...words[index], ...times };
  return words.map((word, i) => {
    if (i === index - 1) {
      return { ...word, end: Math.min(word.end, moved.start) };
    }
    if (i === index + 1) {
      return { ...word, start: Math.max(word.start, moved.end) };
    }
    return i === index ? moved : word;
  });
};
