// Words that mark what a sentence does, in Cantonese, written Chinese and English.

const anyOf = (...patterns) =>
  new RegExp(patterns.map(pattern => pattern.source).join('|'), 'iu');

const N = '[\\d零一二兩三四五六七八九十廿卅]+';

export const DECISION = anyOf(
  /(?<!未|冇|未有|點|點樣|先|再|先至|個|嘅|你|好難|[來嚟去到])(?:決定|通過(?=咗|了|[。，]|.{0,8}(?:方案|議案|預算))|批准|落實|敲定|拍板|議決)/u,
  /一致同意|(?:大家|我哋|我們)都?同意|一言為定|就[咁噉](?:定|話)|結論[係是]|(?<![^，就哋們間期])定[咗喺在]|改為|改到(?=[下聽星禮]|.{1,3}[月號點])|押後|唔[^，。]{1,6}住(?=[，。啦先]|$)|就(?:揀|選)/u,
  /\b(?:decided|agreed|approved|settled on|decision is|go(?:ing)? (?:ahead )?with|postponed?)\b/,
);

export const EMPHASIS = anyOf(
  /最重要|最緊要|重點|關鍵|主要|總之|總括|總結|簡單[嚟來]講|原因|因為|所以|結果|問題[係是]|首先|第[一二三]|千祈|一定要|必須|建議|秘訣|目標/u,
  /\b(?:important|key|main(?:ly)?|in short|to sum up|because|therefore|the (?:problem|point|result|goal)|first(?:ly)?|must|recommend)\b/,
);

export const FIGURE = anyOf(
  /\d|百分之/u,
  /[二兩三四五六七八九十廿][十百千萬億蚊元成倍年]/u,
  /\b(?:hundred|thousand|million|percent)\b/,
);

export const MONEY = anyOf(
  /\$|預算|價錢|價格|報價|加價|減價|成本|費用|收費|租金|錢|蚊|[\d十百千萬][萬元]/u,
  /\b(?:budget|costs?|prices?|money|dollars?|fees?|spend\w*)\b/,
);

const DAY = [
  `(?:[今呢這本下]+個?)?(?:星期|禮拜|[週周])[一二三四五六日天末]`,
  `(?:今|下+|呢|這)個?(?:星期|禮拜|[週周]|月|季)(?:${N}[號日]|[初頭中底尾])?`,
  `${N}月(?:${N}[號日]|[初頭中底尾])?|${N}號`,
  `[月年][底尾]|今[日天晚]|聽[日朝晚]|明[天日早晚]|後[日天]|下次(?:開會|會議)|(?:放工|收工|下班|開會)(?=之?前)`,
  `${N}個?(?:日|天|星期|禮拜|月)(?=之?內)`,
].join('|');
const HOUR = `(?:朝早|上晝|下晝|晏晝|夜晚|上午|下午|中午|晚上)(?:${N}點半?)?|${N}點半?`;
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december)';

export const DEADLINE = new RegExp(
  [
    `(?:${DAY})(?:${HOUR})?(?:之?[前內]|以前)?|(?:${HOUR})之?前`,
    `\\b(?:(?:by|before|on|until) )?(?:(?:next |this )?${WEEKDAY}|tomorrow|tonight|today|(?:next|this) (?:week|month)|(?:the )?end of (?:the )?(?:day|week|month|year|${MONTH})|${MONTH} \\d{1,2}|\\d{1,2} ${MONTH})\\b`,
  ].join('|'),
  'iu',
);

const VERB =
  '(?:跟|準備|安排|聯絡|通知|確認|預約|更新|整理|處理|完成|報告|申請|檢查|搞(?!笑)|[交寫訂約改搵問買整做出覆傳發寄打帶查試影印攞簽貼收借]| ?(?:send|book|check|confirm|update|email|call|follow|draft|test|fix|review))';

const TASK = anyOf(
  /負責(?![任人囖囉])|跟進|交[畀俾給]我/u,
  new RegExp(
    `(?:麻煩|唔該|請(?!問)|記得|幫[手我]|等我|由|[我你][會嚟來去])[^，。,]{0,12}?${VERB}`,
    'u',
  ),
  new RegExp(`(?:${DEADLINE.source})[^，。,]{0,8}?${VERB}`, 'u'),
  /\b(?:action item|in charge of|responsible for|follow up|please|c(?:an|ould) you|remember to|make sure|will|needs? to|must|is due)\b|['’]ll\b/,
);
export const REFUSAL = anyOf(
  /(?<!可)[唔不](?:可以|能|行|得|負責)|[唔不][到切]/u,
  /\b(?:won['’]t|will not|can['’]t|cannot)\b/,
);
const NO_TASK = anyOf(
  REFUSAL,
  /[唔不][使用會]|已經|上次|上個|尋日|琴日|昨天|舊年|如果|假如|可能|通常|成日/u,
  /\b(?:already|yesterday|last (?:week|month|year)|no need|if|maybe|might|usually)\b/,
);

/** Whether the wording may give, take, refuse or move a task. */
export const touchesTask = text => TASK.test(text) || DEADLINE.test(text);

export const givesTask = text => TASK.test(text) && !NO_TASK.test(text);

export const QUESTION = anyOf(
  /[？?]\P{L}{0,4}$/u,
  /^.{0,10}(?:點解|為甚麼|為什麼|請問|有冇|可唔可以)[^，。]*$/u,
  /(?:(?<![吖㗎𡃉𠸏])嗎|點算|未呀|幾多|幾時|邊個)[呢呀啊]?。?$/u,
);

// Checks that the listener follows, which ask nothing.
export const TAG_QUESTION =
  /(?:係咪|係唔係|係嘛|係呀|係啊|得唔得|好唔好|明唔明|right|okay|ok)[先呀啊]?\P{L}{0,4}$/iu;

export const BARE_ASSENT =
  /^(?:係|好|得|冇問題|可以|啱|唔係|冇|有|yes|yeah|no|sure|ok(?:ay)?)[呀啊啦嘅㗎]*\P{L}{0,4}$/iu;

// Sounds that open a sentence and say nothing.
export const OPENING_FILLER =
  /^(?:(?:[嗯唔呃誒哦喔啊呀吓嗱喀喂哎唉]+|(?:[咁噉]樣?|即係|係|好|其實|跟住|然後|同埋|但係|所以)[呢呀啊啦喇囉]?|um+|uh+|so|well|ok(?:ay)?|yeah|right)[，,]\s*)+/iu;

// A sentence that leans on the one before, or that stumbles, reads badly alone.
export const DEPENDENT =
  /^[咁噉]?(?:佢|又|而且|仲有|重有|即係|唔知|嗰|[呢哩][個啲])|即係.*即係|(\p{sc=Han}{2,3})\1|\p{sc=Han}-|^(?:he|she|it|they|that|and)\b/iu;

export const COURTESY =
  /大家好|早晨|多謝|唔該晒|拜拜|歡迎|散會|訂閱|\b(?:hello|thanks?|welcome|bye|subscribe)\b/iu;
