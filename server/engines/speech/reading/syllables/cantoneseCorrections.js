import { corrections, where, wordList } from './corrections.js';

// What a word list cannot know: readings that follow from grammar, and words it lacks.

const FIGURE = '[一二兩三四五六七八九十廿百千萬幾]';
const PRONOUN = '[我你佢]';
const COUNTER = '[個件隻條張本間架部把幅份啲盒餅碟班堆句首套對杯]';
// Verbs that commonly take 下 as an ending.
const VERB =
  '[睇聽見搵揾買賣食飲做攞收搭趕追捉記諗估聞試問講傾玩學用考影贏賺慳借幫等行坐瞓寫讀查搞計教換整揀唞睞望摸著着]';
const END = '(?![一-鿿㐀])';
const TITLE = '(?:先生|小姐|太太|女士|醫生|老師|教授|經理|律師|校長|主任|同學)';

const GRAMMAR = [
  // Verb endings.
  where('(?<![往遣折重])返(?![回還航程璞])', 'faan1'),
  where(
    '(?<=[睇聽見搵揾買攞收搭追捉估聞考贏賺慳幫查]|感覺)到(?![咁成底最而])',
    'dou2',
  ),
  where(`(?<=[做食諗影借用學])到(?![好咁成晒底最而嘔癲]|${FIGURE})`, 'dou2'),
  where('(?<=[^等直][唔得])到(?![底])', 'dou2'),
  where(`(?<=${VERB})下(?![晝午面邊便次一個星禮年月班載半集場跌降])`, 'haa5'),
  where('(?<=\\1([^上下]))下(?![晝午個次星禮面])', 'haa5'),
  where('(?<=[一-鿿A-Za-z] ?)吓', 'haa5'),
  where('(?<=咁上)下', 'haa2'),
  where('上(?=[來嚟去落咗緊唔到])(?<![早晚身手面枱網線以樓]上)', 'soeng5'),

  // Words that are spelt alike.
  where(`哩(?=${COUNTER}|[度邊啲排次])(?<!咖哩|${FIGURE}哩)`, 'ni1'),
  where(
    `(?<=[噉咁就我你佢哋啲呢])咪(?![住走再亂玩郁嘈理話咁搞]|${END})`,
    'mai6',
  ),
  where('咪(?=[得係啱好].{0,12}[囉囖咯])', 'mai6'),
  where('(?<=[支枝開閂熄])咪(?!住)', 'mai1'),
  where(
    '(?<![好太幾咁最超唔份負體輕沉嚴尊保注看着著慎隆貴穩比加])重(?=[有未係要會冇好衰喺話想可使唔差爭講以])',
    'zung6',
  ),
  where('(?<=[裏裡上下前後出入外左右])邊(?![個度啲位間])', 'bin6'),
  where(
    `成(?=${COUNTER}|[日晚朝世身疊拃排])(?<![完達變組形構造做收建合贊促當睇整搞換]成)`,
    'seng4',
  ),
  where('(?<=[係唔])咁(?=[上多好大細靚耐快慢貴平難易早遲少遠近])', 'gam3'),
  where('(?<=[十百千萬個點])零(?=[蚊歲個日月年鐘度人呎])', 'leng4'),
  where('(?<=[噉咁樣])嘅(?=[一-鿿])', 'ge3'),
  where(
    `(?<=[唔都又就先可將一定也不])會(?![議員所場計展面費籍長見合晤談考])`,
    'wui5',
  ),
  where(
    `(?<![開散約機社工學教晚議大協舞宴聚個場次])會(?=[話同幫打去有見將令變繼俾畀])`,
    'wui5',
  ),
  where('(?<![乘打靜陪連])坐(?![落標擁視立鎮])', 'co5'),
  where('儲(?![存備蓄值物藏君])(?<![存倉王聯]儲)', 'cou5'),
  where('轉(?=[車左右彎工頭身圈]|下個)', 'zyun3'),
  where(`(?<=[個冇有咩乜])樣(?![本品板式子嘢樣])`, 'joeng2'),
  where(`(?<=[有冇個嗰呢哩留霸訂泊讓爭]|${FIGURE})位(?![置於元數])`, 'wai2'),
  where(`(?<=[仲重就只])爭(?![取論議奪吵])|爭(?=少少|啲|好遠)`, 'zaang1'),
  where('使(?=[晒錢剩咗緊唔乜鬼])|(?<=[唔夠])使', 'sai2'),
  where('(?<=[好幾最勁鬼真超])正(?![常確式在面直經路規統宗義當])', 'zeng3'),
  where('(?<=[把出收大細冇好]|出過)聲(?![音明稱調響譽])', 'seng1'),
  where('(?<=[好幾咁太])近(?![年期來日代視])', 'kan5'),
  where(`(?<=${PRONOUN}|好似)當(?=${PRONOUN}|自己)`, 'dong3'),
  where('(?<=傾.{0,2})偈', 'gai2'),
  where('(?<=放[咗緊完個幾日一二兩三四五]{1,3})假(?![如設的嘅])', 'gaa3'),
  where('(?<=[啲張幅疊影])相(?![信關同反當對比似處識遇愛差機])', 'soeng2'),
  where('(?<=\\1([^我你佢人]))[哋地](?![方點區址鐵下圖產球])', 'dei2'),
  where(
    `[着著](?=[衫褲鞋襪裙]|住件|${COUNTER}[衫褲裙])|(?<=[衫褲裙鞋])[着著]`,
    'zoek3',
  ),
  where(`(?<=[做入轉本][呢哩嗰邊]?)行(?![為動程政李人山街路])`, 'hong4'),
  where('(?<=[啲隻張版影光])碟', 'dip2'),
  where('(?<=[隻啲冇有麻])雀(?![躍斑巢])', 'zoek2'),
  where('(?<=條)橋(?![樑])(?=[好幾係唔])', 'kiu2'),
  where('(?<=個)妹(?!妹)', 'mui2'),
  where('(?<=[個啲])女(?![人士性子朋仔生孩兒主同])', 'neoi2'),
  where('(?<![輕草坦直表統])率(?![先領直性團隊])(?<=[一-鿿]{2}率)', 'leot2'),
  // 既 typed for 嘅.
  where('(?<=[一-鿿A-Za-z])既(?![然定有得往是非不]|.{0,10}[又且也亦])', 'ge3'),

  // After figures.
  where(`(?<=${FIGURE})分(?=之)`, 'fan6'),
  where(`(?<=${FIGURE}|[呢嗰哩每邊])間(?![斷隔諜接])`, 'gaan1'),
  where(`(?<=${FIGURE})重(?![要點新複覆視])`, 'cung4'),
  where(`(?<=${FIGURE})成`, 'sing4'),
  where(`(?<![一二三四五六七八九十幾半斤銀])兩`, 'loeng5'),
  where(`(?<=${FIGURE})幾`, 'gei2'),

  // Surnames.
  ...Object.entries({
    曾: 'zang1',
    單: 'sin6',
    區: 'au1',
    仇: 'kau4',
    任: 'jam4',
    華: 'waa6',
    查: 'zaa1',
    解: 'haai6',
    樂: 'ngok6',
    繆: 'miu6',
    沈: 'sam2',
  }).map(([name, reading]) =>
    where(
      `(?<=姓)${name}|(?<![地社小校分主擔責信調檢了理見快音中菜訂名簡未]|${FIGURE})${name}(?=${TITLE})`,
      reading,
    ),
  ),
];

const WORDS = wordList(`
  因為:_,wai6 樓下:lau4,_ 無名:_,ming4 好奇怪:hou2,_,_
  不嬲:_,lau1 銀行行長:_,hong4,hong4,zoeng2 數一數:sou2,_,sou2 干部:gon3,_ 干嘛:gon3,_ 能干:_,gon3
  同樣:_,joeng6 重蹈:cung4,_ 重審:cung4,_ 重溫:cung4,_ 重播:cung4,_ 重睇:cung4,_ 蝕晒:sit6,_ 蝕本:sit6,_
  勞工處:_,_,cyu3 之處:_,cyu3 鋪頭:pou3,_ 商鋪:_,pou3 訂枱:deng6,_ 訂位:deng6,wai2 沈迷:cam4,_
  度身:dok6,_ 度橋:dok6,kiu2 度吓:dok6,_ 嗰排:_,paai4 聽聞:ting3,_ 雙人房:_,_,fong2 單人房:_,_,fong2`);

export const correctCantonese = corrections([...GRAMMAR, ...WORDS]);
