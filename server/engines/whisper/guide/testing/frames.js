import { GROUPS, placesOf } from '../syllables.js';

function frameOf(name) {
  const frame = new Float32Array(GROUPS.flat().length).fill(1e-3);
  const kind = GROUPS[0].indexOf(name);
  const places = kind < 0 ? [1, ...placesOf(name)] : [kind];
  places.forEach(place => (frame[place] = 0.99));
  return frame;
}

/** What a sure syllable head gives for Jyutping syllables, `mandarin` and `foreign`, parted by spaces. */
export const framesOf = said =>
  said.split(' ').flatMap(name => ['nothing', name, 'nothing'].map(frameOf));
