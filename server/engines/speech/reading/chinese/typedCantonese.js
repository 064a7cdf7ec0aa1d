import { HAN, anyOf, pattern, rule } from '../rules.js';

// Hong Kong stand-ins for characters that are hard to type.

const table = pairs =>
  Object.fromEntries(pairs.split(/\s+/).map(pair => pair.split(':')));

const O_FOR_MOUTH = table(
  '既:嘅 左:咗 的:啲 岩:啱 係:喺 黎:嚟 地:哋 野:嘢 個:嗰 架:㗎 甘:咁 拉:啦 羅:囉 下:吓 徙:嘥 米:咪',
);
// None is an English word that a Cantonese sentence would borrow.
const ROMANISED = table(
  `la:啦 lah:啦 laa:啦 lar:啦 lor:囉 lo:囉 loh:囉 lok:咯 lu:嚕 ga:㗎 gar:㗎 gaa:㗎 gah:㗎 ka:㗎 ge:嘅 geh:嘅 ar:呀 ah:呀
  aa:呀 wor:喎 wo:喎 woh:喎 bor:噃 ma:嘛 mah:嘛 maa:嘛 meh:咩 jek:啫 zek:啫 je:啫 jeh:啫 ze:啫 ja:咋 jar:咋 zaa:咋 ne:呢
  le:呢 leh:呢 gwa:啩 jor:咗 zor:咗 jo:咗 zo:咗 dou:都 di:啲 gam:咁 ngo:我 nei:你 hai:係 mou:冇 dak:得 mei:未`,
);
const SYLLABLE = anyOf(Object.keys(ROMANISED));
const EACH_SYLLABLE = new RegExp(`${SYLLABLE}(?=(?: ?${SYLLABLE})* ?$)`, 'g');
const NAMES_D = /(?:維他命|維生素|答案[係是]?|選項|出口|[A-C][、，或同至和])$/;
const NAMED_BY_D =
  /^(?:[座室區級組班餐類型款線閘盤調項節段棟幢倉團隊]|出口|[大小]調|字|場|同[A-Z]|[、或至和][A-Z])/;

export const TYPED_CANTONESE_RULES = [
  rule(pattern`(?<![A-Za-z])o(${HAN})`, ([, next]) => O_FOR_MOUTH[next]),
  rule(
    pattern`(?<=${HAN}) ?[Dd](?![A-Za-z\d.'-])(?: (?=${HAN}))?|(?<![A-Za-z\d&.-] ?)[Dd](?=${HAN})`,
    (_, { before, after }) =>
      NAMED_BY_D.test(after) ||
      NAMES_D.test(before) ||
      (/[揀選攞係]$/.test(before) && !/^\p{Script=Han}/u.test(after))
        ? null
        : '啲',
  ),
  rule(
    pattern`(?<=${HAN}|\b(?:ok|OK)) ?${SYLLABLE}(?: ?${SYLLABLE}){0,2}(?![ -]?[A-Za-z\d])(?: (?=${HAN}))?`,
    ([typed]) =>
      typed
        .match(EACH_SYLLABLE)
        .map(syllable => ROMANISED[syllable])
        .join(''),
  ),
];
