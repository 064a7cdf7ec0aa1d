import { LinkifyIt } from 'linkify-it';

// Every step here keeps the text's length, so offsets still index what was typed.

/** Stands where something is not spoken. */
export const SILENT = '\u0000';
/** Stands where something is not spoken but still parts its neighbours. */
export const BREAK = '\u0001';

const silence = found => SILENT.repeat(found.length);
const part = found => BREAK + SILENT.repeat(found.length - 1);

const linkify = new LinkifyIt({ fuzzyLink: true }).tlds(
  ['app', 'dev', 'xyz'],
  true,
);

function keepHostsOnly(run) {
  let masked = run;
  for (const { index, lastIndex, raw, schema } of linkify.match(run) ?? []) {
    if (schema === 'mailto:') {
      continue;
    }
    const [, lead, host, rest] = raw.match(
      /^((?:[a-z]+:)?(?:\/\/)?(?:www\.)?)([^/?#:]*)(.*)$/i,
    );
    masked =
      masked.slice(0, index) +
      silence(lead) +
      host.toLowerCase() +
      silence(rest) +
      masked.slice(lastIndex);
  }
  return masked;
}

const narrow = wide => String.fromCharCode(wide.charCodeAt(0) - 0xfee0);
const keepInside = (_, open, inside, close) =>
  silence(open) + inside + silence(close);

// (≧▽≦) is a face, but (°C) and (a_b) are not.
const withoutFace = bracketed =>
  /[\^▽∀Дд□◕╥•・･ﾟ´￣ツ‿﹏]|[^(（]ω/.test(bracketed) &&
  !/[A-Za-z].*[A-Za-z]|[ぁ-ヺ]{2}/.test(bracketed)
    ? part(bracketed)
    : bracketed;

const STEPS = [
  [/[\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f]/g, silence],
  [/[\v\f\x85\u2028\u2029]/g, '\n'],
  [/(?<=\d)[\u2009\u202f](?=\d{3}(?!\d))/g, ','],
  [/[\t\p{Zs}]/gu, ' '],
  [/ (?=000(?!\d))(?<=(?<![\d+] ?)[1-9]\d?(?: 000){0,3} )/g, ','],
  // Chinese commas, colons and brackets keep their width: 100，200 is a list.
  [/(?<=[０-９])，(?=[０-９]{3}(?![０-９]))/g, ','],
  [/[＃-＇＊＋－-９＜-＞＠-～]/g, narrow],

  [/^ *(?:`{3,}|~{3,})[\w+-]* *$/gm, silence],
  [/^[ |:=*_-]{3,}$/gm, silence],
  [/^ *(?:> ?)*(?:#{1,6} |[-*+] (?:\[[ xX]\] )?|[•·‧●○▪■◆] ?)?/gm, silence],
  [/(?<=^\0*)-(?=\p{Script=Han})/gmu, silence],
  [/(!?\[)([^[\]\n]*)(\]\([^()\n]*(?:\([^()\n]*\)[^()\n]*)?\))/g, keepInside],
  [/\[\^\w{1,20}\]:?/g, silence],
  [/&(?:nbsp|[lg]t|quot|#39);|(?<=&)amp;/g, silence],
  [/<br ?\/?>/gi, part],
  [
    /<\/?(?:[abipu]|em|strong|span|div|su[bp]|h\d|[uo]l|li)(?: \w+="[^"<>]*")*>/g,
    silence,
  ],
  // Chinese belongs to a link only if more of the link follows it.
  [
    /[!-~]{4,}(?:(?<=[=/])\p{Script=Han}+[&?/#][!-~]+)*/gu,
    run => (run.includes('.') ? keepHostsOnly(run) : run),
  ],
  [
    /[ヽヾ٩]?[(（][^()（）\p{Script=Han}\d\n]{1,12}[)）][ノﾉっو۶]?/gu,
    withoutFace,
  ],
  [
    /@[._]@|=[._ ]=|>[._]<|\^[oO]\^|(?<![A-Za-z])(?:[Oo]rz|QAQ|T_+T)(?![A-Za-z])/g,
    part,
  ],
  [/(?<![\d*])(\*{1,2})([^*\n]{0,200}5)(\1)/g, keepInside],
  // One asterisk between figures is a times sign, and 5** is a grade.
  [
    /(?<!(?<![\d.])5\*?)(?:\*{2,}|(?<!\d ?)\*|\*(?! ?\d))|~~+|`+|\\(?=[!-/:-@[-`{-~])/g,
    silence,
  ],
  [/(?<![A-Za-z\d_])_+|(?<!_)_+(?![A-Za-z\d_])/g, silence],
  [/\|/g, part],

  [
    /(?<=^|[\s\p{Script=Han}])(?:[:;=]-?[()DP]+|[xX]D+|<3)(?![A-Za-z\d])/gu,
    part,
  ],
  [/[©®™℠]/g, silence],
  [
    /[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]|\u20e3(?!\d)/gu,
    part,
  ],
  [/[\p{Default_Ignorable_Code_Point}\u20e3\ufffc]/gu, silence],
];

/** Blanks Markdown, emoji, invisible characters and all of a link but its host. */
export const maskMarkup = text =>
  STEPS.reduce((masked, [pattern, by]) => masked.replace(pattern, by), text);
