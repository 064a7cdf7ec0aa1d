import { corrections, where } from '../syllables/corrections.js';

// What neither the word list nor the conversations teach: the grammar of notices
// and messages, and characters typed for their sound. Patterns use listed forms.

const FIGURE = '[一二兩三四五六七八九十廿卅百千萬幾半]';
const PRONOUN = '[我你妳佢他她]';
const COUNTER = '[個件隻條張本間架部把幅份啲盒餅碟班堆句首套對杯層棟座碗支枝]';
// Verbs that commonly take an ending.
const VERB =
  '[睇聽見搵買賣食飲做攞收搭趕追捉記諗估聞試問講傾玩學用考影贏賺慳借幫等行坐瞓寫讀查搞計教換整揀唞睞望摸著抹洗執沖煮約拎撳填改搶抽訂釣撞遇感打]';
const END = '(?![一-鿿㐀])';
const VEHICLE =
  '(?:[小大九城新嶼]巴|巴士|[港地輕西東高]鐵|的士|電車|火車|渡輪|纜車|[車船機線]|.{2,3}線)';
const PLACE =
  '(?:屋企|公司|學校|樓[上下]|門口|出面|入面|外面|附近|街|邊度|[呢嗰哩依果]度|度|.{1,4}(?:[上下入出裏前後][面邊便]|[呢嗰]度|門口|樓下|附近|隔離|對面))';
const DONE_THERE =
  '(?:[等見食飲做住返讀買賣睇玩瞓坐企搵落上行搭轉影傾打煮溫沖洗]|開(?![放幕始])|工作|集合|出世|長大)';
const LANDMARK =
  '(?:.{0,3}[站場館院廳店鋪舖房園校街道]|超市|香港|九龍|新界|旺角|中環|灣仔|沙田|荃灣|屯門|元朗|大埔|觀塘|金鐘|北角|東涌|深圳|澳門|日本|台灣|英國|美國|尖沙咀|銅鑼灣|深水埗|將軍澳|油麻地|[A-Za-z ]{2,12})';

// These hold for a character that is a word by itself.
const ALONE = [
  where(
    `(?<=${VERB})(?<![行搞講傾等玩坐瞓打]|冇.)到(?![咁成底最而好晒嘔癲依今聽]|${FIGURE}+[點時月號])`,
    'dou2',
  ),
  where('(?<=[等講]|直至|去|返|嚟|由.{1,6})到(?<!唔到)', 'dou3'),
  where(`(?<=${VERB}|\\1([^上下]))下(?![晝午面邊便次一個星禮年月班])`, 'haa5'),
  where(
    `上(?=[來嚟去落咗左緊唔到返過]|${COUNTER}?(?:[堂車船機樓山網台庭]|巴士|深圳|大陸|廣州|${FIGURE}+樓))(?<![早晚身手面枱網線以樓]上)`,
    'soeng5',
  ),
  where('(?<=[支枝開閂熄])咪', 'mai1'),
  where('(?<![好太幾咁最超唔])重(?=[做設寫試讀考印選置新啟填發])', 'cung4'),
  where('(?<=[好太幾咁最超唔幾淨])重', 'cung5'),
  where(
    `(?<![多少]|${FIGURE}|[做整搞變換當睇切分砌寫譯縮剪煮磨摺講改拆串湊排打]咗?)成(?=${COUNTER}|[日晚朝世身疊拃排年]|${FIGURE})`,
    'seng4',
  ),
  where(`(?<=${FIGURE}|[整變換當切分砌寫譯縮剪磨摺改拆湊]咗?)成`, 'sing4'),
  where('咁(?=[多好大細靚耐快慢貴平難易早遲少遠近夜熱凍高長])', 'gam3'),
  where(
    '(?<=[零一二三四五六七八九])零|零(?=[一二三四五六七八九下度分])',
    'ling4',
  ),
  where('(?<=[十百千萬個點])零(?=[蚊歲個日月年鐘人呎]|分鐘)', 'leng4'),
  where('(?<=[唔都又就先可將定也不亦仍還才只均並或能])會', 'wui5'),
  where(
    `(?<=(?:董|友|教|生|主|民|工|事|員|師|誼|鄉|親|善|育|究|進|作|流|者|覽|討|介|佈|布|會|聯|總|個|場|次|該|本|貴|開[完緊咗]))會(?=將|[於的嘅已昨今正主副會成代秘年周章]|通過|表示|認為|指出|決定|${END})(?<!(?:學生|同事|朋友|老師|醫生|職員|市民|居民|[呢嗰今下]次|[呢嗰邊]個)會(?=[於今正成代]|通過|表示|認為|指出|決定))`,
    'wui2',
  ),
  where(`轉(?=[左右彎工頭身圈乘搭入去]|${VEHICLE}|下個|${FIGURE}+號)`, 'zyun3'),
  where('(?<=[個冇咩乜])樣', 'joeng2'),
  where('(?<=[仲重就只])爭|爭(?=少少|啲|好遠|[我你佢].{0,6}[錢蚊])', 'zaang1'),
  where('使(?=[晒錢剩咗緊唔乜鬼]|[多少大][咗啲])|(?<=[唔夠洗])使', 'sai2'),
  where(`(?<=[好幾最勁鬼真超咁係])正(?=${END}|[呀啊喎㗎嘅啦到])`, 'zeng3'),
  where('(?<=[把出收大細冇好]|出過|[講叫問])聲', 'seng1'),
  where('(?<=[好幾咁太])近|近(?=[啲唔])', 'kan5'),
  where(
    `當(?=${PRONOUN}|自己|[係冇])(?<=(?:${PRONOUN}|好似|唔好|就|咪)當)|當(?=${PRONOUN}(?:[冇係唔]|朋友|傻))`,
    'dong3',
  ),
  where(
    '請(?=[問稍勿按於在即先將各到向用以把]|[你您]?[注留]意|聯絡|致電|輸入|參閱|小心|大家)',
    'cing2',
  ),
  where('(?<=[我你佢哋地都又就仲有])無(?![法需須意權力])', 'mou5'),
  where(
    `(?<=個字|[耐錢蚊點]|幾時|${FIGURE}[個張日年人])度(?=${END}|[呀啊喇啦囉㗎咋喎])`,
    'dou2',
  ),
  where(
    `(?<=[司科組股局部處署院廠店站隊班廳場館園所區社])長(?![期度時久達約]|${FIGURE})`,
    'zoeng2',
  ),
  where('位(?=[於列居處])', 'wai6'),
  where('(?<=唔[使好會]|點解)咁(?![樣講做諗話嘅啦呀啊㗎])(?=[一-鿿])', 'gam3'),
  where('度(?=[來嚟]度|一度)|(?<=度[來嚟一])度', 'dok6'),
  where('(?<=轉.)為', 'wai4'),
  where('(?<=傾.{0,3})偈', 'gai2'),
  where(
    `(?<=[放請攞][咗左緊完個幾日一二兩三四五半]{1,3}|${FIGURE}[日天]|[有冇啲](?=假(?:[放請呀啊喇]|${END})))假`,
    'gaa3',
  ),
  where('(?<=[啲張幅疊影靚舊合].?)相', 'soeng2'),
  where('(?<=\\1([^我你佢人]))[哋地]', 'dei2'),
  where(
    `著(?=[衫褲鞋襪裙多少返好]|住?${COUNTER}|.{0,2}[衫褲裙鞋襪服裝褸])|(?<=[衫褲裙鞋好試])著`,
    'zoek3',
  ),
  where(
    `(?<=[做入轉本該我][呢哩嗰邊]?|${FIGURE}|[每呢嗰])行(?![去入出返過到落上路街山])`,
    'hong4',
  ),
  where('(?<=條)橋(?=[好幾係唔])', 'kiu2'),
  // A noun that stands alone after its counter changes tone.
  ...`盒hap2 糖tong2 被pei5 鵝ngo2 盤pun2 籃laam2 鉗kim2 鈴ling1 鹿luk2 梨lei2 桃tou2 牌paai2 片pin2 夾gep2 架gaa2 碟dip2
    雀zoek2 妹mui2 繩sing2 鏈lin2 賊caak2 袋doi2 魚jyu2 蛋daan2 樓lau2 畫waa2 簿bou2 料liu2 院jyun2 鋪pou3 名meng2`
    .split(/\s+/)
    .map(entry =>
      where(`(?<=[個件隻條張本間把幅份啲粒塊層棟])${entry[0]}`, entry.slice(1)),
    ),
  where('(?<=[個啲])女(?![同學朋主歌演醫老職警])', 'neoi2'),
  where(`(?<=[間個套張號]|${FIGURE}|[訂入出返執租開])房`, 'fong2'),
  where('(?<=[一-鿿]{2})率(?![領團隊眾])', 'leot2'),
  where('率(?=[領團隊眾])', 'seot1'),
  where(
    `為(?=${FIGURE}|[上下中]午|每|港幣|零)(?!.{0,8}(?:提供|服務|舉辦|安排|籌款|而))`,
    'wai4',
  ),
  where(
    '(?<=[改列定評選視稱譽轉調升降現分均約則即皆多較最極甚頗更尤者期間點價額率數費址別題象因])為(?![咗了你您我])',
    'wai4',
  ),
  where('(?<=以.{1,10})為', 'wai4'),
  where('(?<![找埋計條盤人分次多少])數(?=[錢吓下到]|唔[晒清])', 'sou2'),
  where('(?<=[估抽射擊揀猜撞買打講])中|中(?=[咗左晒]|頭獎|六合彩)', 'zung3'),
  where(`(?:(?<=[一-鿿]{2})(?<![正身地共所相])|(?<=${FIGURE}))處`, 'cyu3'),
  where('請(?=[咗緊人食飲]|[我你佢]哋?[食飲睇]|.{1,3}假)', 'ceng2'),
  where('訂(?=[咗定]?.{0,2}(?:[飛房貨枱位場]|機票|酒店|蛋糕))', 'deng6'),
  where('(?<=[瞓訓].{0,3}|[午晏])覺', 'gaau3'),
  where('(?<=[好太咁味])淡|淡(?=啲)', 'taam5'),
  where(
    `(?<=${FIGURE}|[呢嗰哩每邊成])間|間(?=[房屋鋪舖]|公司|餐廳|學校)`,
    'gaan1',
  ),
  where(`(?<=${FIGURE})重`, 'cung4'),
  where(`(?<=${FIGURE})分(?=一)`, 'fan6'),
  where(
    `(?<=[四五六七八九斤半])兩(?![個三次人]|${COUNTER})|(?<=每)兩(?=${FIGURE}{2})`,
    'loeng2',
  ),
  where(
    '(?<=[一-鿿A-Za-z])既(?![然定有得往是非不要]|.{0,10}[又且也亦])',
    'ge3',
  ),
];

// These hold even where the word list sees a word.
const ANYWHERE = [
  where(
    '(?<=[^等直來嚟去返][唔得])到(?![底達期])(?<![取獲贏難懂值記覺顯使免]得到|(?:[以能會可已有未都係想望]|[^一-鿿])得到)',
    'dou2',
  ),
  where(`(?<=${FIGURE})分(?=之)`, 'fan6'),
  where('(?<=[零一二三四五六七八九十]) ?樓(?![梯宇房盤市價層面花])', 'lau2'),
  where(`(?<=[改繞直])行(?=.{0,5}(?:[道路街橋線]|隧道))`, 'hang4'),
  where('(?<=[一-鿿A-Za-z] ?)吓', 'haa5'),
  where('咪(?=[^住].{0,12}[囉囖咯])(?<!係咪)', 'mai6'),
  where(
    '(?<=[唔都又就先可定也不亦仍還才只均或能我])會(?=見)|(?<=[我你佢哋])會(?=見[到你我佢番返面])',
    'wui5',
  ),

  // 係 typed for 喺, 岩 for 啱 and 果 for 嗰.
  where(
    `(?<![關維體聯即真]|[今聽]日|跟住|問題)係(?=(?:${PLACE}|${LANDMARK})${DONE_THERE}|度|[呢嗰邊]度[^係]?${DONE_THERE})`,
    'hai2',
  ),
  where(
    `(?<=[放擺住坐企留漏泊掛貼寫瞓收匿等][咗左返晒住]?)(?<![跟諗形記接對睇顧為]住)係(?![咪唔])|(?<=${PRONOUN}[哋地]?(?:而家|依家|宜家|仲|唔|已經)?)係(?=(?:${PLACE}|.{0,3}[站場館院廳])(?:${END}|[呀啊喇啦嗎]))|係(?=[枱床櫃袋][面上下底入])`,
    'hai2',
  ),
  where(
    '岩(?=唔岩|[好晒呀啊喎啦喇嘅既我你佢]|[用著傾聽食玩數])|(?<=[唔好都幾最就先真得係])岩(?![石洞漿層壁])',
    'ngaam1',
  ),
  where(
    '(?<![如結水成效後蘋生糖因芒奇堅])果(?=[個度啲陣時日次邊間件隻])',
    'go2',
  ),
];

const correctAlone = corrections(ALONE);
const correctAnywhere = corrections(ANYWHERE);

/** Corrects in place the `readings` of the characters of `words`. */
export function applyGrammar(words, readings) {
  const spelt = words.map(word => Array.from(word));
  const characters = Array.from(words.join(''));
  const ifAlone = [...readings];
  correctAlone(characters, ifAlone);
  let at = 0;
  for (const { length } of spelt) {
    if (length === 1) {
      readings[at] = ifAlone[at];
    }
    at += length;
  }
  correctAnywhere(characters, readings);
}
