import { Converter } from 'opencc-js/t2cn';
import { toHongKong } from '../../script/index.js';
import { remembered } from './remembered.js';

// Taiwan's table also tells the particle 著 (着) from the 著 of 著名.
export const toSimplified = Converter({ from: 'tw', to: 'cn' });
// This one leaves Simplified text as it is: the other makes 显著 显着.
export const withoutTraditional = Converter({ from: 't', to: 'cn' });

// In Traditional company, a character of both scripts (吓, 晒, 里) is left alone.
const isSimplifiedForm = remembered(
  character => toHongKong(`這個${character}`) !== `這個${character}`,
);

export const hasSimplified = text =>
  (text.match(/[一-鿿]/g) ?? []).some(isSimplifiedForm);

/** Text that could be either is taken to be in the script of the voice's readers. */
export const isSimplified = (text, language) =>
  withoutTraditional(text) === text &&
  (language === 'cmn' || hasSimplified(text));

/** A list of words parted by spaces, with the Simplified form of each. */
export const inBothScripts = words =>
  `${words} ${toSimplified(words)}`.trim().split(/\s+/);
