import { lengthOf } from '../audio/spans.js';
import { anyCantonese, anyForeign, anyMandarin } from './guide/syllables.js';

// The adapter hears English and Mandarin well under the Cantonese token, so
// another language must lead Chinese by this much, in log-probability.
const CLEAR_LEAD = 4.5;
// Whisper calls a window English even if it holds a Chinese turn this long.
const TURN_SYLLABLES = 4;
// What the job's language gains in a window with one second of speech.
const HABIT = 12;
const PRESUMED_CHARACTERS = 10;
const SCRIPTS = {
  ja: '\\p{scx=Hiragana}\\p{scx=Katakana}',
  ko: '\\p{sc=Hangul}',
};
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

// Whisper says `zh` for Cantonese and Mandarin alike.
const whisperCode = code => (['yue', 'cmn'].includes(code) ? 'zh' : code);

/** The job's language so far, which is Chinese until enough of another has been heard. */
function usualLanguage(heardLanguages = {}) {
  const counts = { zh: PRESUMED_CHARACTERS };
  for (const [code, count] of Object.entries(heardLanguages)) {
    counts[whisperCode(code)] = (counts[whisperCode(code)] ?? 0) + count;
  }
  return Object.entries(counts).reduce((a, b) => (a[1] >= b[1] ? a : b));
}

// Under the Chinese token Whisper takes slurred Cantonese for Vietnamese, and a
// lone syllable for Korean. So other letters need some sign of their language.
function strayLetters(isPossible) {
  const allowed = Object.entries(SCRIPTS)
    .filter(([code]) => isPossible(code))
    .map(([, letters]) => letters);
  return new RegExp(`[\\p{L}--[a-zA-Zé\\p{scx=Han}${allowed.join('')}]]`, 'v');
}

/**
 * The `code` of the language to decode a window in, and the letters that are
 * `forbidden` there, from the `scores` of the first step, the syllable head's
 * `frames` and the `spans` of speech. The less speech it has, the more the job's
 * language counts. Only `auto` looks beyond Chinese and English.
 */
export function detectLanguage(
  config,
  { scores, frames, spans },
  { language, heardLanguages },
) {
  const [usual, characters] = usualLanguage(heardLanguages);
  const habit =
    (characters > PRESUMED_CHARACTERS ? HABIT : HABIT / 2) / lengthOf(spans);
  const scoreOf = code =>
    scores[languageToken(config, code)] + (code === usual ? habit : 0);
  const codes =
    language === 'auto'
      ? Object.keys(config.lang_to_id).map(name => name.slice(2, -2))
      : ['en'];
  const likeliest = codes.reduce((a, b) => (scoreOf(a) >= scoreOf(b) ? a : b));
  const leadOf = code => scoreOf(code) - scoreOf('zh');

  const leads = leadOf(likeliest) > CLEAR_LEAD;
  const isChinese =
    likeliest === 'en'
      ? longestChineseTurn(frames) >= (leads ? TURN_SYLLABLES : 1)
      : !leads || likeliest === 'yue';
  if (!isChinese) {
    return { code: likeliest };
  }
  const isPossible = code => codes.includes(code) && leadOf(code) > -CLEAR_LEAD;
  return { code: 'zh', forbidden: strayLetters(isPossible) };
}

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
