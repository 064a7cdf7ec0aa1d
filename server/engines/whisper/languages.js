import { anyCantonese, anyForeign, anyMandarin } from './guide/syllables.js';

// The adapter hears English and Mandarin well under the Cantonese token, so
// another language must lead Chinese by this much, in log-probability.
const CLEAR_LEAD = 4.5;
// Whisper calls a window English even if it holds a Chinese turn this long.
const TURN_SYLLABLES = 4;
const CANTONESE = /[嘅咗喺唔佢哋冇啲嗰嘢咁噉乜咩㗎喇啦嚟睇畀俾]/;
const MANDARIN = /[的是了在們们這这那他她沒没嗎吗很]/;
const KANA = /[\p{sc=Hiragana}\p{sc=Katakana}]/u;
const HAN = /\p{sc=Han}/u;

export const languageToken = (config, code) => config.lang_to_id[`<|${code}|>`];

// The head takes a syllable of English for Chinese now and then, but seldom several in a row.
function longestChineseTurn(frames) {
  let [run, longest] = [0, 0];
  for (const frame of frames) {
    if (anyForeign(frame) > 0.2) {
      run = 0;
    } else if (anyCantonese(frame) + anyMandarin(frame) > 0.5) {
      longest = Math.max(longest, ++run);
    }
  }
  return longest;
}

/**
 * The language to decode in, from the `scores` of the first step and the syllable
 * head's `frames`. Whisper says `zh` for Cantonese too. Only `auto` looks beyond
 * Chinese and English.
 */
export function detectLanguage(config, scores, asked, frames) {
  const scoreOf = code => scores[languageToken(config, code)];
  const codes =
    asked === 'auto'
      ? Object.keys(config.lang_to_id).map(name => name.slice(2, -2))
      : ['en'];
  const likeliest = codes.reduce((a, b) => (scoreOf(a) >= scoreOf(b) ? a : b));

  const leads = scoreOf(likeliest) > scoreOf('zh') + CLEAR_LEAD;
  if (likeliest !== 'en') {
    return leads && likeliest !== 'yue' ? likeliest : 'zh';
  }
  return longestChineseTurn(frames) >= (leads ? TURN_SYLLABLES : 1)
    ? 'zh'
    : 'en';
}

/** Letters that Chinese text may not have: Whisper takes slurred Cantonese for Vietnamese. */
export const STRAY_LETTERS =
  /[\p{L}--[\0-\xff\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}]]/v;

function chineseOf(text) {
  if (CANTONESE.test(text)) {
    return 'yue';
  }
  return MANDARIN.test(text) ? 'cmn' : undefined;
}

function sentencesOf(pieces) {
  const sentences = [[]];
  pieces.forEach((piece, i) => {
    sentences.at(-1).push(piece);
    const next = pieces[i + 1]?.text;
    const isEnd =
      /[。？！]$/.test(piece.text) ||
      (/[.?!]$/.test(piece.text) && /^[^!-~]/.test(next));
    if (next && isEnd) {
      sentences.push([]);
    }
  });
  return sentences;
}

const textOf = pieces => pieces.map(piece => piece.text).join('');

/** `pieces` as sentences, each with the language that its wording shows. */
export function turnsOf(pieces, detected) {
  const usual = chineseOf(textOf(pieces)) ?? 'yue';
  function languageOf(text) {
    if (KANA.test(text) || (detected === 'ja' && !CANTONESE.test(text))) {
      return 'ja';
    }
    if (HAN.test(text)) {
      return chineseOf(text) ?? usual;
    }
    return detected === 'zh' ? 'en' : detected;
  }
  return sentencesOf(pieces).map(sentence => ({
    language: languageOf(textOf(sentence)),
    pieces: sentence,
  }));
}
