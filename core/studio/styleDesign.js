import { FRAME_SIDE, mean } from './frames.js';
import { LAYER_PLACES, clamp } from './project.js';
import { COLOURS, templateStyle } from './templates.js';

const BAND_HALF_HEIGHT = 0.08;
// On a scale of 0 to 255.
const BUSY_DETAIL = 12;
const BRIGHT = 170;
const TINTED = 40;

const brightness = ([red, green, blue]) =>
  0.2126 * red + 0.7152 * green + 0.0722 * blue;

/** The mean colour behind a caption at height `y`, and the detail there. */
function bandAt(frames, y) {
  const [top, bottom] = [y - BAND_HALF_HEIGHT, y + BAND_HALF_HEIGHT].map(
    share => Math.round(share * FRAME_SIDE) * FRAME_SIDE * 3,
  );
  const pixels = [];
  const steps = [];
  for (const frame of frames) {
    const pixelAt = at => frame.subarray(at, at + 3);
    for (let at = top; at < bottom; at += 3) {
      const here = brightness(pixelAt(at));
      const below = brightness(pixelAt(at + FRAME_SIDE * 3));
      const right = brightness(pixelAt(at + 3));
      pixels.push(pixelAt(at));
      steps.push(Math.max(Math.abs(here - below), Math.abs(here - right)));
    }
  }
  const colour = [0, 1, 2].map(part => mean(pixels.map(pixel => pixel[part])));
  return { colour, detail: mean(steps) };
}

function readableOn({ colour, detail }) {
  const [red, , blue] = colour;
  const isBright = brightness(colour) > BRIGHT;
  if (detail > BUSY_DETAIL) {
    return { ground: 'busy', style: templateStyle('boxed') };
  }
  if (isBright) {
    return { ground: 'bright', style: templateStyle('ink') };
  }
  // Yellow stands out from a cool picture, and white from any other.
  const color = blue - red > TINTED ? COLOURS.yellow : COLOURS.white;
  return { ground: 'dark', style: { ...templateStyle('classic'), color } };
}

/**
 * A readable style and height for a layer over these frames, clear of the other
 * layers, with the reason: `ground` is busy, bright or dark, and `place` is
 * bottom, top or kept.
 */
export function designStyle(frames, { layers }, layerId) {
  const isFree = place =>
    layers.every(
      ({ id, lines, y, scale }) =>
        id === layerId ||
        lines.length === 0 ||
        Math.abs(y - LAYER_PLACES[place]) > BAND_HALF_HEIGHT * (1 + scale),
    );
  const isTopCalmer =
    bandAt(frames, LAYER_PLACES.bottom).detail > BUSY_DETAIL &&
    bandAt(frames, LAYER_PLACES.top).detail < BUSY_DETAIL / 2;
  const place =
    (isTopCalmer ? ['top', 'bottom'] : ['bottom', 'top']).find(isFree) ??
    'kept';
  const y = LAYER_PLACES[place] ?? layers.find(({ id }) => id === layerId).y;
  const margin = BAND_HALF_HEIGHT + 2 / FRAME_SIDE;
  const { ground, style } = readableOn(
    bandAt(frames, clamp(y, margin, 1 - margin)),
  );
  return { ground, place, style: { ...style, y } };
}
