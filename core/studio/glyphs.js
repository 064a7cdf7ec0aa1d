// The caption font comes as two faces, and neither has every character.
import { SIMPLIFIED, TRADITIONAL } from './glyphRuns.js';
import { FONTS } from './templates.js';
import { indexAt, placeLines } from './timeline.js';

const INVISIBLE = /[\s\p{C}\p{M}]/u;

function coverageOf(runs) {
  let edges = null;
  return character => {
    let start = 0;
    edges ??= runs
      .split(' ')
      .map(length => ({ start: (start += parseInt(length, 36)) }));
    return indexAt(edges, character.codePointAt(0)) % 2 === 0;
  };
}

const inTraditional = coverageOf(TRADITIONAL);
const inSimplified = coverageOf(SIMPLIFIED);

/** The face of `font` that draws a character. */
export const faceFor = (font, character) =>
  !inTraditional(character) && inSimplified(character) ? font.simplified : font;

const charactersOf = (project, layer) =>
  new Set(
    placeLines(project, layer)
      .map(line => line.text)
      .join(''),
  );

/** The names of the faces that an export needs. */
export const facesNeeded = project => [
  ...new Set(
    project.layers.flatMap(layer =>
      [' ', ...charactersOf(project, layer)].map(
        one => faceFor(FONTS[layer.font], one).name,
      ),
    ),
  ),
];

/** The characters in the finished video that neither face draws. */
export const undrawnCharacters = project =>
  [
    ...new Set(
      project.layers.flatMap(layer => [...charactersOf(project, layer)]),
    ),
  ].filter(
    one => !INVISIBLE.test(one) && !inTraditional(one) && !inSimplified(one),
  );
