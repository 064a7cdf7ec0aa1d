import { toHongKong } from '../../../script/index.js';
import { lexicon } from '../cantonese/data.js';
import { words } from '../chinese/numerals.js';
import { pattern } from '../rules.js';
import { toSimplified } from '../script.js';

/** Rows of a character, its Jyutping and its pinyin, under both scripts. */
const table = rows =>
  new Map(
    rows.split(/\s+/).flatMap(row => {
      const [, character, yue, cmn] = row.match(/^(.)([a-z]+\d)([a-z]+\d)$/);
      return [character, toSimplified(character)].map(c => [c, { yue, cmn }]);
    }),
  );

const AS_SURNAME = table(
  `曾zang1zeng1 單sin6shan4 區au1ou1 仇kau4qiu2 任jam4ren2 華waa6hua4 查zaa1zha1 解haai6xie4 樂ngok6yue4 繆miu6miao4
  沈sam2shen3 蓋gap3ge3 朴pok3piao2 肖ciu3xiao1 翟zaak6zhai2 覃cam4qin2 盛sing6sheng4 甄jan1zhen1 冼sin2xian3 易jik6yi4
  費fai3fei4 賈gaa2jia3 車ce1che1 應jing1ying1 寧ning4ning4 燕jin1yan1 紀gei2ji3 葛got3ge3 召siu6shao4 種cung4chong2
  過gwo1guo1 哈haa1ha3 鄭zeng6zheng4 葉jip6ye4 黃wong4huang2 王wong4wang2 梁loeng4liang2 錢cin4qian2 唐tong4tang2
  樓lau4lou2 房fong4fang2 文man4wen2 田tin4tian2 樊faan4fan2 屈wat1qu1 夏haa6xia4 程cing4cheng2 石sek6shi2 成sing4cheng2
  麥mak6mai4 霍fok3huo4 陸luk6lu4 余jyu4yu2 游jau4you2 尹wan5yin3 阮jyun2ruan3 鄺kwong3kuang4 韋wai5wei2 卜buk1bu3`,
);
const IN_GIVEN_NAME = table(
  `樂lok6le4 華waa4hua2 強koeng4qiang2 生sang1sheng1 行hang4xing2 正zing3zheng4 成sing4cheng2 平ping4ping2 青cing1qing1
  文man4wen2 興hing1xing1 長coeng4chang2 少siu3shao4 中zung1zhong1 玲ling4ling2 盛sing6sheng4 靜zing6jing4 德dak1de2`,
);

const withSimplified = text => text + toSimplified(text);
const SURNAME = `[${[...AS_SURNAME.keys()].join('')}${withSimplified('陳李張何林吳劉楊周蔡許郭謝羅馮鄧蘇盧潘譚蕭袁胡朱徐孫趙鍾廖彭莫杜江呂姚韓')}]`;
const GIVEN = `[${withSimplified(
  '志明家嘉偉國文俊傑健強華榮輝德永建子浩宇軒豪賢榮光耀錦成志美麗玉淑慧敏婷欣怡詠芷曉雅思詩佩珊儀雯琪琳玲芳芬蘭英秀珍鳳娟霞燕雪潔穎晴彤恩樂天志振啟兆漢少仲伯世立正宏鴻達良忠義仁信智勇毅剛峰鋒龍鵬飛海波濤東南平安康寧福祥瑞廣金寶瑩君惠碧翠婉靜梓卓柏朗謙諾熙希凱倫麟基培森松林榕棠鈺銘鈞景駿澤沛潤泰業宗紹繼學書民生興盛雄威武軍紅小春秋冬梅菊蓮萍薇蓉茵芝妍姿媚嫻儒霖昌邦權堅彬斌廷庭翔瑜璇瑤琦蔚靖韻頌善孝慶富貴珠青中行長芊俞蔭憲祖',
)}]`;
const TITLE = words(
  '先生 小姐 太太 女士 夫人 醫生 醫師 老師 教授 博士 經理 律師 校長 主任 同學 師傅 老闆 議員 局長 司長 主席 總監 姑娘 教練 社工 神父 牧師 警長 督察 伯伯 婆婆 叔叔 阿姨 姨姨 師奶 爺爺 奶奶 大哥 老太 同志 書記 院長 會長 總裁 董事 某 氏 府 宅 生 太 伯 叔 姨 嬸 婆 哥 姐 嫂 總',
);

const NAME = new RegExp(
  pattern`${SURNAME}(?:(${GIVEN}{2})|(${TITLE}|(?= ?(?:[Ss]ir|[Mm]iss|[Mm]adam)\b))|(?<=姓.|(?:^|[\P{Script=Han}同和畀給问問叫找搵])[老阿].))`,
  'gu',
);
// 張單, 本區經理, 曾任教授 and 東區主任 are no names.
const NO_NAME_AFTER =
  /[一二兩两三四五六七八九十幾几張张呢嗰這这該该本各每全分]$|(?:[曾現现出升獲获接新前歷历連连上兼]任|[東东南西北中]區)$/u;
// 太 is "too" in 單太貴, and 總 "always".
const ADVERB =
  /^[太總总][多少大細小貴贵平快慢遠远近高低長长短難难好耐遲早舊過过係是會会共有要]/;
const OF_A_DISTRICT =
  /^[區区](?:[議议]員|议员|主任|主席|[經经]理|[總总]|[會会][長长]|[書书][記记]|府|宅)/;
const COMMON_WORD = 4000;

function isName({ 0: name, 1: given, index, input }, edges) {
  const before = input.slice(Math.max(0, index - 1), index);
  const isCommon = word => lexicon().counts.get(toHongKong(word)) > COMMON_WORD;
  return (
    (edges.has(index) || /[姓老阿]/.test(before)) &&
    edges.has(index + name.length) &&
    !NO_NAME_AFTER.test(before) &&
    !NO_NAME_AFTER.test(before + name[0]) &&
    !OF_A_DISTRICT.test(name) &&
    !ADVERB.test(input.slice(index + 1, index + 3)) &&
    !(given && (isCommon(given) || isCommon(name.slice(0, 2)))) &&
    !(name.length === 2 && isCommon(name) && !/[生太]$/.test(name))
  );
}

/**
 * Finds people's names among a sentence's words and corrects their `readings` in place.
 * Returns the words' lengths, with each name as one word.
 */
export function readNames(sentence, readings, language) {
  // One unit for each character, so that a match's index is a character's.
  const narrow = sentence.map(word => word.replace(/[^\0-\uffff]/gu, '㐀'));
  let end = 0;
  const edges = new Set([0, ...narrow.map(({ length }) => (end += length))]);
  const text = narrow.join('');
  NAME.lastIndex = 0;
  for (let found; (found = NAME.exec(text));) {
    const { 0: name, 1: given, index } = found;
    if (!isName(found, edges)) {
      NAME.lastIndex = index + 1;
      continue;
    }
    Array.from(name).forEach((character, at) => {
      const known = at ? given && IN_GIVEN_NAME : AS_SURNAME;
      readings[index + at] =
        known?.get(character)?.[language] ?? readings[index + at];
      if (at) {
        edges.delete(index + at);
      }
    });
  }
  const kept = [...edges];
  return kept.slice(1).map((edge, i) => edge - kept[i]);
}
