import { corrections } from './corrections.js';

export const correctCantonese = corrections([
  [/(?<=[一二三四五六七八九十百千萬])分(?=之)/, 'fan6'],
]);
