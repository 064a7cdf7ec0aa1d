import { DASH, NUMBER, anyOf, pattern, rule } from './rules.js';

// Signs, English names (one, many, a hundredth, hundredths), Hong Kong name, Mandarin name.
// `#` marks the figure's place if it is not first. `$` and `¥` depend on the voice.
const dollar = name => [`${name}dollar`, `${name}dollars`, 'cent', 'cents'];
const TABLE = [
  ['$', dollar(''), '元'],
  ['¥', ['yen', 'yen'], '元'],
  ['HK$ HKD$ HKD hk$', dollar('Hong Kong '), '港元'],
  ['US$ USD$ USD us$', dollar('US '), '美元'],
  ['NT$ NTD$ NTD NT TWD', dollar('New Taiwan '), '新台幣#元'],
  ['RMB¥ CN¥ RMB CNY', ['yuan', 'yuan'], '人民幣#元'],
  ['JP¥ JPY', ['yen', 'yen'], '日圓', '日元'],
  ['MOP$ MOP', ['pataca', 'patacas'], '澳門元'],
  ['€ EUR', ['euro', 'euros', 'cent', 'cents'], '歐元'],
  ['£ GBP', ['pound', 'pounds', 'penny', 'pence'], '英鎊'],
  ['S$ SG$ SGD', dollar('Singapore '), '新加坡元'],
  ['A$ AU$ AUD', dollar('Australian '), '澳元'],
  ['C$ CA$ CAD', dollar('Canadian '), '加元'],
  ['₩ KRW', ['won', 'won'], '韓圜', '韓元'],
  ['฿ THB', ['baht', 'baht'], '泰銖'],
  ['₹ INR', ['rupee', 'rupees'], '盧比'],
];

const CURRENCIES = new Map(
  TABLE.flatMap(([signs, en, yue, cmn = yue]) =>
    signs.split(' ').map(sign => [sign, { en, yue, cmn, 'cmn-TW': cmn }]),
  ),
);

export const currencyName = (sign, language) => CURRENCIES.get(sign)[language];

const SIGN = `(?:(?<![A-Za-z])|(?![A-Za-z]))${anyOf(CURRENCIES.keys())}`;

/**
 * Rules for amounts and their ranges. `say({sign, amounts: [{figure, scale}]}, context)`
 * words one; `scale` matches what multiplies a figure, and `name` a currency word
 * typed after the amount, which is passed on.
 */
export function moneyRules({ scale, name }, say) {
  const amount = `(${NUMBER})(${scale})?`;
  const amounts = (from, fromScale, to, toScale) =>
    [
      { figure: from, scale: fromScale?.trim() },
      { figure: to, scale: toScale?.trim() },
    ].filter(({ figure }) => figure);
  return [
    rule(
      pattern`(${SIGN}) ?${amount}(?:${DASH}(?:${SIGN})?${amount}(?![\d%折]))?(${name})?(?: ?([A-Z]{3})(?<=${SIGN})(?![A-Za-z]| ?\d))?`,
      ([, sign, from, fromScale, to, toScale, typed, code], context) =>
        say(
          {
            sign: code ?? sign,
            amounts: amounts(from, fromScale, to, toScale),
            typed,
          },
          context,
        ),
    ),
    rule(
      pattern`(?:${amount}${DASH})?${amount} ?(${SIGN})(?![A-Za-z])`,
      ([, from, fromScale, to, toScale, sign], context) =>
        say({ sign, amounts: amounts(from, fromScale, to, toScale) }, context),
    ),
    rule(/[$¥€£₩฿₹]+/, ([[sign]], context) =>
      say({ sign, amounts: [] }, context),
    ),
  ];
}
