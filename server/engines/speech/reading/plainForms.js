import { normalised } from '../../../../core/normalised.js';
import { BREAK, SILENT } from './markup.js';

// Simplified radicals that text copied from a PDF holds in place of characters.
// NFKC already covers the Kangxi ones.
const RADICALS = '⺠⻄⻅⻆⻉⻋⻑⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻨⻩⻬⻮⻰';
const CHARACTERS = '民西见角贝车長长门青韦页风飞食马骨鬼鱼鸟麦黄齐齿龙';

const BREAKS = new RegExp(`(?: ?${BREAK})+ ?`, 'g');
const HAS_OTHER_FORMS = /[^，。！？；：、…一-鿿]/;

const romanValue = numeral => (numeral.codePointAt(0) % 16) + 1;

const respell = masked =>
  masked
    .replaceAll(SILENT, '')
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ')
    .replace(/[①-⒛❶-❿]/g, mark =>
      mark < '❶'
        ? `(${mark.normalize('NFKC').match(/\d+/)[0]})`
        : `(${mark.codePointAt(0) - 0x2775})`,
    )
    .replace(/[Ⅰ-Ⅻⅰ-ⅻ]/g, romanValue)
    .replace(/(?<=\d)[º˚]/g, '°')
    .replace(/(?<=\d)[⁰¹²³⁴-⁹]+/g, power => `^${power}`)
    .replace(/[⺀-⻿]/g, found => CHARACTERS[RADICALS.indexOf(found)] ?? found)
    .replace(/[’´]/g, "'")
    .replace(/[^ -~，。！？；：、…一-鿿]+/g, run => normalised(run, 'NFKC'))
    .replace(/[A-Za-z\u00c0-\u024f\u1e00-\u1eff]\p{M}*/gu, letter =>
      normalised(letter, 'NFD').replace(/\p{M}/gu, ''),
    )
    .replace(/(?<=\d)[：∶](?=\d)/g, ':')
    .replace(/[−‐‑‒–]|(?<=\d)—(?=\d)/g, '-')
    .replace(/[⁄∕]/g, '/')
    .replace(/[〜∼]/g, '~')
    .replace(/≧/g, '≥')
    .replace(/≦/g, '≤')
    .replace(/(\p{Script=Han})々/gu, '$1$1')
    .replace(/(?<=[○零〇一二三四五六七八九])○/g, '〇')
    .replace(/ {2,}/g, ' ')
    .replace(BREAKS, BREAK);

/** One spelling for each of the many ways to type a digit, letter or sign. */
export const toPlainForms = masked =>
  HAS_OTHER_FORMS.test(masked) ? respell(masked) : masked;
