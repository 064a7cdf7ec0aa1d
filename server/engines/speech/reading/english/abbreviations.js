import { anyOf, pattern, rule } from '../rules.js';
import { cardinal, ordinal } from './numerals.js';

const TITLES = {
  Mr: 'Mister',
  Mrs: 'Missus',
  Ms: 'Miz',
  Dr: 'Doctor',
  Prof: 'Professor',
  Rev: 'Reverend',
  Capt: 'Captain',
  Sgt: 'Sergeant',
  Mt: 'Mount',
  St: 'Saint',
};
const STREETS = { St: 'Street', Dr: 'Drive', Rd: 'Road', Ave: 'Avenue' };
const BEFORE_FIGURES = {
  No: 'number',
  no: 'number',
  Rm: 'room',
  Fig: 'figure',
  Vol: 'volume',
  ext: 'extension',
  p: 'page',
  pp: 'pages',
};
const OTHERS = {
  'e.g': 'for example',
  'i.e': 'that is',
  etc: 'et cetera',
  vs: 'versus',
  approx: 'approximately',
  Jr: 'Junior',
  Sr: 'Senior',
  Ltd: 'Limited',
  Inc: 'Incorporated',
  Corp: 'Corporation',
  Dept: 'Department',
  Tel: 'Telephone',
  'Ph.D': 'P H D',
  'w/o': 'without',
  'and/or': 'and or',
  'b/c': 'because',
  pls: 'please',
  Pls: 'Please',
  plz: 'please',
  thx: 'thanks',
  Thx: 'Thanks',
  btw: 'by the way',
};

const ROMAN = 'I II III IV V VI VII VIII IX X XI XII'.split(' ');
const RULERS =
  /(?:Henry|Elizabeth|Charles|George|Edward|William|Richard|James|Louis|Paul) $/;

const keys = table => anyOf(Object.keys(table));

export const TITLE_RULE = rule(
  pattern`\b(${keys(TITLES)})(?:(?:\. ?| )(?=[A-Z\p{Script=Han}])|(?<=Mrs?)\b\.?)`,
  ([, title]) => `${TITLES[title]} `,
);

export const SHORT_FORM_RULE = rule(
  pattern`\b(${keys(OTHERS)})\b\.?`,
  ([, short]) => OTHERS[short],
);

export const ABBREVIATION_RULES = [
  rule(
    pattern`(?<=\b[A-Z][a-z']+ |\d(?:st|nd|rd|th) )(${keys(STREETS)})\b\.?(?! ?[A-Z])`,
    ([, street]) => STREETS[street],
  ),
  TITLE_RULE,
  rule(
    pattern`\b(${keys(BEFORE_FIGURES)})\. ?(?=\d)`,
    ([, short]) => `${BEFORE_FIGURES[short]} `,
  ),
  SHORT_FORM_RULE,
  rule(/\bw\/ /, () => 'with '),
  rule(
    /(?<=\b[A-Z][a-z]+ )(?:I{2,3}|IV|VI{1,3}|IX|XI{1,2})\b/,
    ([numeral], { before }) => {
      const value = ROMAN.indexOf(numeral) + 1;
      return RULERS.test(before) ? `the ${ordinal(value)}` : cardinal(value);
    },
  ),
  rule(/\bCo\./, () => 'Company'),
  rule(/\b(?:[A-Z]\.){2,}/, ([dotted]) => dotted.replaceAll('.', ' ')),
  rule(/\b([A-Z])\.(?= [A-Z])/, ([, initial]) => initial),
];
