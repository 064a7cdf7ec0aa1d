const HESITATION =
  '誒|欸|呃|嗯|唔|啊|呀|哦|噢|嗱|吓|喀|噉|咁|即係|即係呢|噉呢|咁呢|就|噉就|噉呢就|咁就|[Uu]m+|[Uu]h+|[Ee]rm?';
const PAUSE = '(?:[，、,]|…+|⋯+|\\.{3})';
const LONE_FILLER = new RegExp(
  `(^|[，、,。！？!?…⋯：「] ?)(?:(?:${HESITATION})${PAUSE} ?)+(?=[\\p{L}\\p{N}《「])`,
  'gu',
);
const LAST_FILLER = /[，,] ?(?:誒|欸|呃|嗯|呀|啊|吓|喀+|嗱)(?=[。！？!?…⋯]|$)/g;
const INNER_FILLER =
  /(\p{Script=Han})[誒欸]+(?=\p{Script=Han})|^[誒欸]+(?=\p{Script=Han})/gu;

// Only words that nobody doubles on purpose: 慢慢 and 日日 are words.
const SMALL_WORD =
  '我哋|你哋|佢哋|因為|所以|但係|其實|如果|即係|呢個|嗰個|嗰啲|呢啲|跟住|然後|我|你|佢|喺|嘅|咁|噉|就|都|嗰';
const DOUBLED = new RegExp(`(${SMALL_WORD})(?:[，、…⋯]{0,2}\\1)+(?!哋)`, 'g');
const RESTARTED = /(\p{Script=Han}{1,8})-(?=\1)/gu;
const BROKEN_OFF = /(\p{Script=Han})-(?=\p{Script=Han})/gu;
const REPEATED_CLAUSE = /(?<!\p{L})(\p{Script=Han}{2,10})(?:，\1)+(?!\p{L})/gu;
const HAS_FIGURE = /[零一二三四五六七八九十百千萬兩]/;

// 我話你，你唔聽 is two clauses, so across a pause only a whole clause is a stutter.
function undoubled(run, word, at, text) {
  const crossesPause = run.length > word.length && !run.startsWith(word + word);
  const isPronoun = /^[我你佢]/.test(word);
  const startsClause = !/\p{L}/u.test(text[at - 1] ?? '');
  return (crossesPause || isPronoun) && !startsClause ? run : word;
}

/** The text without hesitations and stutters, in the words that were spoken. */
export const withoutFillers = text =>
  text
    .replace(RESTARTED, (run, word) => (HAS_FIGURE.test(word) ? run : ''))
    .replace(BROKEN_OFF, (run, last) =>
      HAS_FIGURE.test(last) ? run : `${last}，`,
    )
    .replace(LONE_FILLER, '$1')
    .replace(LAST_FILLER, '')
    .replace(INNER_FILLER, '$1')
    .replace(REPEATED_CLAUSE, (run, clause) =>
      HAS_FIGURE.test(clause) ? run : clause,
    )
    .replace(DOUBLED, undoubled);
