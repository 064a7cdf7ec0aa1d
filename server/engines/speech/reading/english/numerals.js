import { toCardinal, toOrdinal } from 'n2words/en-US';
import { rule } from '../rules.js';

const LONGEST_QUANTITY = 15;

export const digits = figure =>
  [...figure.replace(/\D/g, '')].map(digit => toCardinal(digit)).join(' ');

export function cardinal(figure) {
  const [whole, decimals] = String(figure).replaceAll(',', '').split('.');
  const said =
    whole.length > LONGEST_QUANTITY || /^0\d/.test(whole)
      ? digits(whole)
      : toCardinal(whole);
  return decimals ? `${said} point ${digits(decimals)}` : said;
}

export const ordinal = figure =>
  Number(figure) === 0 ? 'zeroth' : toOrdinal(Number(figure));

/** The second half of a time or year: 5 is "oh five". */
export const pair = value =>
  value < 10 ? `oh ${cardinal(value)}` : cardinal(value);

export function year(figure) {
  const [century, rest] = [Math.floor(figure / 100), figure % 100];
  if (century % 10 === 0 && rest < 10) {
    return cardinal(figure);
  }
  return `${cardinal(century)} ${rest ? pair(rest) : 'hundred'}`;
}

export const ORDINAL_RULE = rule(
  /(?<![\d,])(\d{1,3}(?:,\d{3})?|\d{1,6})(?:st|nd|rd|th)(?![A-Za-z])/i,
  ([, figure]) => ` ${ordinal(figure.replace(',', ''))} `,
);
