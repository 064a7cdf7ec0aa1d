// Where and how a line is drawn. The preview and the export both draw from
// this, in the video's own pixels.
import { textOf, widthOf } from '../captions/words.js';
import { clamp } from './project.js';
import { FONTS, TEMPLATES, backingOf, highlightOf } from './templates.js';
import { placeLines, spanAt } from './timeline.js';

const SAFE_WIDTH = 0.9;
const WIDEST_ROW = 18;
const EM = { pitch: 1.4, outline: 0.08, boxHeight: 1.34, boxPadding: 0.35 };

export const BOX_OPACITY = 0.8;
export const ANIMATION_SEC = 0.2;
export const POP_FROM = 0.6;

const emOf = ({ width, height }) => Math.min(width * 0.072, height * 0.062);

/** How many Chinese characters fit in a row of this frame. */
export const rowWidthOf = frame =>
  Math.min(WIDEST_ROW, Math.floor((frame.width * SAFE_WIDTH) / emOf(frame)));

function rowsOf(words) {
  const rows = [];
  for (const word of words) {
    if (rows.length === 0 || word.w.startsWith('\n')) {
      rows.push([{ ...word, w: word.w.trimStart() }]);
    } else {
      rows.at(-1).push(word);
    }
  }
  return rows;
}

/**
 * A line before its layer is moved, scaled or turned. Each row's `y` is from
 * the layer's centre. A word too long for the frame makes the line smaller.
 */
export function layOutLine(frame, style, line) {
  const rows = rowsOf(line.words);
  const widths = rows.map(row => widthOf(textOf(row)));
  const em = Math.min(
    emOf(frame),
    (frame.width * SAFE_WIDTH) / Math.max(...widths),
  );
  const { boxed } = TEMPLATES[style.templateId];
  return {
    em,
    font: FONTS[style.font],
    color: style.color,
    backing: backingOf(style.color),
    spoken: style.animation === 'highlight' ? highlightOf(style.color) : null,
    outline: boxed ? 0 : em * EM.outline,
    rows: rows.map((words, i) => ({
      words,
      y: (i - (rows.length - 1) / 2) * em * EM.pitch,
      box: boxed && {
        width: em * (widths[i] + 2 * EM.boxPadding),
        height: em * EM.boxHeight,
      },
    })),
  };
}

/** The size of a box round all of a line's rows. */
export function boundsOf(frame, style, line) {
  const { em, rows } = layOutLine(frame, style, line);
  const widest = Math.max(...rows.map(row => widthOf(textOf(row.words))));
  return {
    width: em * (widest + 2 * EM.boxPadding),
    height: em * EM.pitch * rows.length,
  };
}

/**
 * The layer that a touch at `point`, in shares of the frame, takes hold of: the
 * top one under it, or else the nearest that shows at `time`, if any does.
 */
export function layerTouched(project, time, point) {
  const { video } = project;
  const reaches = project.layers.flatMap(layer => {
    const line = spanAt(placeLines(project, layer), time);
    if (!line) {
      return [];
    }
    const { width, height } = boundsOf(video, layer, line);
    const [x, y] = [
      (point.x - layer.x) * video.width,
      (point.y - layer.y) * video.height,
    ];
    const turn = (layer.rotation * Math.PI) / 180;
    const outside = (along, size) =>
      Math.max(0, Math.abs(along) - (size * layer.scale) / 2);
    const distance = Math.hypot(
      outside(x * Math.cos(turn) + y * Math.sin(turn), width),
      outside(y * Math.cos(turn) - x * Math.sin(turn), height),
    );
    return { layer, distance };
  });
  return (
    reaches.reverse().sort((a, b) => a.distance - b.distance)[0]?.layer ?? null
  );
}

/** The preview's twin of the \fad and \t tags that the export uses. */
export function animationAt(animation, line, time) {
  const share = seconds => clamp(seconds / ANIMATION_SEC, 0, 1);
  const entered = share(time - line.start);
  return {
    opacity:
      animation === 'fade' ? Math.min(entered, share(line.end - time)) : 1,
    size: animation === 'pop' ? POP_FROM + (1 - POP_FROM) * entered : 1,
  };
}

/** The first moment at which a line has fully come in. */
export const settledTime = line =>
  Math.min(line.start + ANIMATION_SEC, (line.start + line.end) / 2);
