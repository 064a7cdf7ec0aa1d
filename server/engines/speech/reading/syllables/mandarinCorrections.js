import { corrections } from './corrections.js';

export const correctMandarin = corrections([[/幺/, 'yao1']]);
