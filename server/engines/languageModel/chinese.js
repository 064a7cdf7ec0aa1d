// The model knows written Chinese far better than Cantonese, and Simplified takes it fewer tokens.
import { Converter } from 'opencc-js';
import { toWritten } from '../../../core/written/index.js';
import { toHongKong } from '../script/index.js';

const FULL_WIDTH = { ',': '，', '?': '？', '!': '！', ':': '：', ';': '；' };
const BRACKETS = { '“': '「', '”': '」' };

let simplify;

export const toSimplified = text =>
  (simplify ??= Converter({ from: 'hk', to: 'cn' }))(text);

/** Cantonese or any other Chinese, as the model reads it best. */
export const forModel = text => toSimplified(toWritten(text));

export const withChineseStops = text =>
  text.replace(/(?<=\p{sc=Han})([,?!:;]) */gu, (_, stop) => FULL_WIDTH[stop]);

export const toTraditional = text =>
  toHongKong(text, { mandarin: true })
    // OpenCC finds ginseng in 很多人参加.
    .replace(/蔘(?=[加與觀考選賽])/g, '參')
    .replace(/[“”]/g, mark => BRACKETS[mark]);
