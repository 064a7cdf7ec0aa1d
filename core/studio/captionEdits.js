// Each edit takes a project and returns the next one.
import {
  MAX_LINE_SEC,
  captionLines,
  reflowLine,
  roundMs,
} from '../captions/lines.js';
import { rowWidthOf } from './layout.js';
import { SPEECH_GAP_SEC } from './levels.js';
import { LAYER_PLACES, clamp, newLayer } from './project.js';
import { fitWords, mergeSpans, placeLines, videoClipAt } from './timeline.js';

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

const stored = (line, newId, isTyped = false) => ({
  ...line,
  id: newId(),
  isTyped,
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

// Only speech is split for its length, so typed words are laid out as if brief.
function reflowed(line, rowWidth) {
  if (!line.isTyped || line.end - line.start <= MAX_LINE_SEC) {
    return reflowLine(line, rowWidth);
  }
  const pace = (line.end - line.start) / (MAX_LINE_SEC - 1);
  const brief = { ...line, end: line.start + MAX_LINE_SEC - 1 };
  const slowed = ({ start, end, ...rest }) => ({
    ...rest,
    start: roundMs(line.start + (start - line.start) * pace),
    end: roundMs(line.start + (end - line.start) * pace),
  });
  return reflowLine({ ...brief, words: fitWords(brief) }, rowWidth).map(
    part => ({
      ...slowed(part),
      words: part.words.map(slowed),
    }),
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
        ? reflowed({ ...line, words }, rowWidthOf(project.video))
        : [];
    return {
      lines: [
        ...lines.filter(other => other.id !== line.id),
        ...parts.map(part => stored(part, newId, line.isTyped)),
      ].sort((a, b) => a.start - b.start),
    };
  });

/** An empty `line` in the first gap from `time` on, and where it is `placed`; or null if its clip has none. */
export function blankLine(project, layer, time) {
  const clip = videoClipAt(project, time);
  const shift = clip.at - clip.in;
  let start = clamp(time - shift, clip.in, clip.out - NEW_LINE_SEC.shortest);
  // Typed lines that a cut has moved here take room too.
  const shown = placeLines(project, layer).map(line => ({
    start: line.start - shift,
    end: line.end - shift,
  }));
  const taken = [...layer.lines, ...shown].sort((a, b) => a.start - b.start);
  for (const next of [...taken, { start: clip.out, end: Infinity }]) {
    const end = Math.min(next.start, clip.out, start + NEW_LINE_SEC.usual);
    if (roundMs(end - start) >= NEW_LINE_SEC.shortest) {
      const span = { start: roundMs(start), end: roundMs(end) };
      return {
        line: { ...span, text: '', words: [], isTyped: true },
        placed: {
          start: roundMs(start + shift),
          end: roundMs(end + shift),
          shift,
        },
      };
    }
    start = Math.max(start, next.end);
  }
  return null;
}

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
