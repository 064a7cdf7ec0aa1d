import { ASPECT, NOUN_PHRASES, ORDER, WORDS_BY_USE } from './structure.js';
import { OPENINGS, PADDING, PARTICLES, QUESTIONS } from './talk.js';

// In the notation of ../patterns.js. Particles go first, so that later rules see
// where a clause ends.
export const GRAMMAR = [
  PARTICLES,
  QUESTIONS,
  OPENINGS,
  PADDING,
  ORDER,
  ASPECT,
  NOUN_PHRASES,
  WORDS_BY_USE,
].join('');
