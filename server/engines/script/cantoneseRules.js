// OpenCC's tables describe Mandarin. These rules settle the characters that Cantonese uses otherwise.
// Patterns are matched against Simplified text, one character each; the first that matches wins.

const COUNTS = '一二两三四五六七八九十廿百千万几半每成\\d';
const POINTS = '呢嗰𠮶边这那哪';
const ASPECTS = '咗紧住埋番返';
// 只 before these means "only".
const ONLY = '系是有要能不可会得好限需想怕剩差顾管因在喺';

const rule = (pattern, character) => ({
  pattern: new RegExp(pattern, 'gu'),
  character,
});

/** For characters that are seldom right as they stand, even among Traditional ones. */
export const ALWAYS = [
  rule('(?<=[联维])系|系(?=安全带|鞋带)', '繫'),
  rule(
    '系(?=统(?!一|计)|列(?!车)|主任|数(?![学字])|出名门)|' +
      '(?<=[体派星直嫡母父语科院菜色日韩德]|太阳|银河|学|[中英]文|工程|法律|物理|历史|音乐|建筑)系' +
      '(?![咪唔好一我你佢呢嗰𠮶点乜咩边几最个有冇要会咁噉])',
    '系',
  ),
  rule('系', '係'),
  rule(`(?<=[${COUNTS}${POINTS}${ASPECTS}])只(?![${ONLY}])`, '隻'),
  rule('只(?=[猫狗鸡鸭猪牛马雀手脚眼碟杯船蛋抽揪])', '隻'),
  rule(
    '(?<=[恐惊威阻])吓|(?<![睇试谂行问])吓(?=死|亲|到|咗|坏|怕|呆|傻|一跳|了)',
    '嚇',
  ),
  rule('(?<=[这那哪心家夜])里|里(?=[面边头])', '裏'),
  rule('(?<=千)[其奇](?=[唔咪要记])', '祈'),
];

/** For text that may be Simplified. */
export const IN_SIMPLIFIED = [
  rule('(?<=[忧抑])郁|郁(?=[闷结]|金香|郁不)', '鬱'),
  rule('郁', '郁'),
  rule('(?<=[防暴曝日])晒|晒(?=太阳|伤|黑)', '曬'),
  rule('晒', '晒'),
  rule('吓', '吓'),
  rule('里', '里'),
  rule('(?<=[葵东蚝河西]|鲗鱼|黄泥)涌', '涌'),
  rule('仆(?=[街倒低亲直去嚟])', '仆'),
  rule('挨(?=[夜饿苦打世得过唔到])', '捱'),
  rule('回(?=归)', '回'),
  rule('厘(?=米)', '厘'),
  rule('钟(?=意)', '鍾'),
  rule('(?<=[个粒够])钟', '鐘'),
  rule('咸(?=丰)', '咸'),
  rule('伙(?=[记食])', '伙'),
  rule('游(?=[紧咗吓]?[水泳])', '游'),
  rule('(?<=[吞仔丁捞炒汤蛋]|食[咗紧个碗]?|[碗包]|即食)面(?![前对子色])', '麵'),
  rule('(?<=[手钟]|[只块]|戴[咗住]?)表(?![示达演面情格现哥姐弟妹扬])', '錶'),
  rule('(?<=[好咁噉放轻])松(?![树鼠山])', '鬆'),
  rule('(?<=[好咁噉口晒吹抹饼肉])干(?![涉预扰部])', '乾'),
  rule('发(?=型)', '髮'),
];

/** Mandarin's 呢 only ends a phrase. Before a measure word it is a recogniser's slip into Cantonese. */
export const IN_MANDARIN = [rule('呢(?=[个些款种次位样里])', '這')];
