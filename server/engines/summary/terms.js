// Chinese has no spaces, so its terms are pairs of characters between function words.
const FUNCTION_WORDS =
  /其實|即係|因為|所以|但係|如果|可以|可能|應該|已經|而家|依家|跟住|然後|同埋|或者|不過|譬如|覺得|知道|時候|真係|自己|大家|比較|點解|點樣|一定|一啲|一個|今日|好似|好多|根本|仲有|成日|之後|之前|甚麼|什麼|[我你佢他她哋們嘅的咗了喺在係是唔不冇有就都又也呢哩這嗰那個啲嘢咁噉呀啊啦喇囉囖嚹喎嘛㗎𡃉𠸏吖咩乜嗎吧嗯哦喀誒呃吓嘞啩𠻺噃嚟去到要好會話講同和畀俾埋晒返翻住過得仲先啱咪]/gu;
const STOP_WORDS = new Set(
  `a about after all also am an and any are as at be because been before but by can could did do does
  for from get go going got had has have he her here him his how i if in into is it its just know let like
  ll me more my no not now of ok okay on one only or our out re really right s say she should so some t than
  that the their them then there these they think this to too uh um up us ve very was we well were what
  when where which who why will with would yeah yes you your`.split(/\s+/),
);
const RUN = /\p{sc=Han}+|[^\P{L}\p{sc=Han}]+/gu;

function termsOfRun(run) {
  if (/\p{sc=Han}/u.test(run)) {
    const characters = [...run];
    return characters
      .slice(1)
      .map((character, at) => characters[at] + character);
  }
  return run.length < 2 || STOP_WORDS.has(run)
    ? []
    : [run.replace(/(?<=\w{3})s$/, '')];
}

/** The distinct terms of `text` that can say what it is about. */
export function termsOf(text) {
  const runs = text.toLowerCase().replace(FUNCTION_WORDS, ' ').match(RUN) ?? [];
  return [...new Set(runs.flatMap(termsOfRun))];
}
