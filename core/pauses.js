// Marks in typed text that ask for silence: （停頓三秒）, [pause 3s].
import { normalised } from './normalised.js';

export const MAX_PAUSE_SEC = 600;
const USUAL_SEC = 1;

const BRACKETED =
  /[（(［[【〔]([^（(［[【〔）)］\]】〕\n]{2,24})[）)］\]】〕]/g;
// 暫停 alone means "suspended", as in a timetable.
const PAUSE =
  /^(?:pause(?:for)?|停[頓顿](?:一下|片刻)?|[暫暂]?停(?=.+秒))[:=]?(?:([\d.零一二兩两三四五六七八九十廿點点半]+)(ms|毫秒|s|secs?|seconds?|秒[鐘钟]?|m|mins?|minutes?|分[鐘钟]?|)(半?))?$/;
const DIGITS = '零一二三四五六七八九';

function numberOf(written) {
  const figures = written
    .replace(/[兩两]/g, '二')
    .replace('廿', '二十')
    .replace(/[零一二三四五六七八九]/g, digit => DIGITS.indexOf(digit))
    .replace(/(\d?)十(\d?)/, (_, tens, ones) => (tens || 1) + (ones || '0'))
    .replace(/[點点]/, '.')
    .replace(/^半$/, '0.5');
  return Number(figures);
}

function secondsOf([, amount, unit, half]) {
  if (!amount) {
    return USUAL_SEC;
  }
  const scale = /^(ms|毫)/.test(unit) ? 0.001 : /^[m分]/.test(unit) ? 60 : 1;
  return (numberOf(amount) + (half ? 0.5 : 0)) * scale;
}

/** `[{start, end, seconds}]`, in order. */
export const findPauses = text =>
  Array.from(text.matchAll(BRACKETED)).flatMap(found => {
    const [mark, inside] = found;
    const words = normalised(inside, 'NFKC').replace(/\s/g, '').toLowerCase();
    const pause = PAUSE.exec(words);
    const seconds = pause ? secondsOf(pause) : NaN;
    return seconds >= 0
      ? { start: found.index, end: found.index + mark.length, seconds }
      : [];
  });
