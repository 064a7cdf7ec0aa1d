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
const IN_ADDRESSES = Object.fromEntries(
  `Rm:Room Blk:Block Twr:Tower Flr:Floor Flt:Flat Bldg:Building Ctr:Centre Apt:Apartment Gdn:Garden Gdns:Gardens
  Hse:House Blvd:Boulevard Hwy:Highway Stn:Station Kln:Kowloon Ind:Industrial Comm:Commercial Ste:Suite`
    .split(/\s+/)
    .map(pair => pair.split(':'))
    .flatMap(([short, full]) =>
      /^(?:Rm|Blk|Twr|Flr)$/.test(short)
        ? [short, short.toUpperCase(), short.toLowerCase()].map(form => [
            form,
            full,
          ])
        : [[short, full]],
    ),
);
const BEFORE_FIGURES = {
  No: 'number',
  no: 'number',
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

export const ADDRESS_RULES = [
  rule(
    pattern`(?<=\b[A-Z][a-z']{1,20} |\d(?:st|nd|rd|th) )(${keys(STREETS)})\b\.?(?! ?[A-Z])`,
    ([, street]) => STREETS[street],
  ),
  rule(
    pattern`\b(${keys(IN_ADDRESSES)})(?![A-Za-z])\.?(?: ?(?=\d))?`,
    ([, short]) => `${IN_ADDRESSES[short]} `,
  ),
];

export const ABBREVIATION_RULES = [
  ...ADDRESS_RULES,
  TITLE_RULE,
  rule(
    pattern`\b(${keys(BEFORE_FIGURES)})\. ?(?=\d)`,
    ([, short]) => `${BEFORE_FIGURES[short]} `,
  ),
  SHORT_FORM_RULE,
  rule(/\bw\/ /, () => 'with '),
  rule(
    /(?<=\b[A-Z][a-z]{1,20} )(?:I{2,3}|IV|VI{1,3}|IX|XI{1,2})\b/,
    ([numeral], { before }) => {
      const value = ROMAN.indexOf(numeral) + 1;
      return RULERS.test(before) ? `the ${ordinal(value)}` : cardinal(value);
    },
  ),
  rule(/\bCo\./, () => 'Company'),
  rule(/\b(?:[A-Z]\.){2,}/, ([dotted]) => dotted.replaceAll('.', ' ')),
  rule(/\b([A-Z])\.(?= [A-Z])/, ([, initial]) => initial),
];
