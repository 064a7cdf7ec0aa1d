import { Converter } from 'opencc-js/t2cn';
import { toHongKong } from '../../recognition/script/index.js';

// Taiwan's table also tells the particle 著 (着) from the 著 of 著名.
export const toSimplified = Converter({ from: 'tw', to: 'cn' });
const withoutTraditional = Converter({ from: 't', to: 'cn' });

/** Text that could be either is taken to be in the script of the voice's readers. */
export const isSimplified = (text, language) =>
  withoutTraditional(text) === text &&
  (language === 'cmn' || toHongKong(text) !== text);

/** A list of words parted by spaces, with the Simplified form of each. */
export const inBothScripts = words =>
  `${words} ${toSimplified(words)}`.trim().split(/\s+/);
