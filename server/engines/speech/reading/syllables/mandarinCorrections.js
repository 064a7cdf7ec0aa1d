import { corrections, where, wordList } from './corrections.js';

// Patterns are in Simplified, which is what the dictionary is given.

const FIGURE = '[一二两三四五六七八九十百千万几]';
const PRONOUN = '[我你您他她它们咱]';
const DEBT = '(?:钱|款|债|书|给|清|贷|回)';

const GRAMMAR = [
  // 得: "must" before a verb phrase, a particle after a verb or adjective.
  where(
    '(?<=[跑走说讲写做吃睡玩唱跳看听长过学来去起飞笑哭忙累热冷好快高兴弄搞打画变显穿干想活吓气急痛疼美])得(?![到了奖罪知分])',
    'de5',
  ),
  where(
    `(?<=${PRONOUN}|[还就都总也可必]|非)得(?=[去走先再把给跟和要在看想做说等花用赶早快好回多还买学])`,
    'dei3',
  ),
  // 地 after an adverb.
  where('(?<=\\1([^土大天地]))地(?![方区点球图址铁面上下])(?=[一-鿿])', 'de5'),
  where(
    '(?<=认真|仔细|努力|开心|高兴|安静|快速|迅速|大声|小心|不断|不停|顺利|成功|积极|热情|耐心|充分|更好|有效|清楚|飞快|愉快|自由|彻底|默默|激动|兴奋|轻松)地(?![方区点球图址铁面])(?=[一-鿿])',
    'de5',
  ),
  where(
    `还(?=${PRONOUN}?${DEBT})(?!给${PRONOUN}[买做带送])|(?<=[借偿归退没])还|(?<=[把将].{1,4})还(?=给|回|了)`,
    'huan2',
  ),
  where('(?<![船那这一两几])只(?=[想要有是能好会需剩差留给用不为])', 'zhi3'),
  where(`(?<=${FIGURE}|[这那每哪])只(?![是有要能好会])`, 'zhi1'),
  where(`(?<=${FIGURE}|[这那每哪])行(?![为动程政李人走驶星不])`, 'hang2'),
  where(`(?<=${FIGURE})重(?![要点新复视])`, 'chong2'),
  where(
    '重(?=[做写来读试启装播拍修考发置设])(?<![严尊体沉隆注看着很太]重)',
    'chong2',
  ),
  where('(?<=[称视成作改变选评列分誉贬名定])为(?![了什何此啥])', 'wei2'),
  where(
    '(?<=[旅处局科团营排厅部省市县镇村校院班组队家船厂站])长(?![期度时久途远])',
    'zhang3',
  ),
  where('长(?=[得高胖出满]|了)(?<![很太更最不延加变拉]长)', 'zhang3'),
  where('(?<=[很太更最多真挺])长(?![大辈])', 'chang2'),
  where('种(?=[树花菜田地]|了)(?<![这那各一两三几品某每多哪]种)', 'zhong4'),
  where('教(?=[我你他她书]|孩子)(?<![请宗任管]教)', 'jiao1'),
  where('(?<=[看听受吃忘走做去少]不)了', 'liao3'),
  where('(?<=睡.{0,2})觉(?!得)', 'jiao4'),
  where('(?<=[睡找猜]不?)着(?=[了觉，。]|$)', 'zhao2'),
  where(
    '(?<=[请放休][了个几天一两三四五]{0,3}|[年天婚产病事])假(?![如设装的话])',
    'jia4',
  ),
  where('(?<=[有没抽])空(?![间气调中军位格白])', 'kong4'),
  where('(?<![摔跌打推晕])倒(?=[点杯]?[水茶酒]|垃圾|入|进)', 'dao4'),
  where('(?<![关联体])系(?=[好上]?(?:鞋带|领带|安全带))', 'ji4'),
  where('(?<![一亲密迫确急])切(?=[菜成片丝块开碎好])', 'qie1'),
  where('(?<![等期对招接有])待(?=[在着了]|一?会)', 'dai1'),
  where(
    `(?<=[价格额率数期别约均则共度量金费]|时间)为(?=${FIGURE}|[上下]午)`,
    'wei2',
  ),
  where('干(?=[什嘛吗啥活完])', 'gan4'),
  where('(?<=[资计累数用总产销流重])量(?![一体身血])', 'liang4'),
  where('量(?=一[下量]|体温|血压|身高)', 'liang2'),
  where('(?<=[青川西驻入进])藏|藏(?=[族语文区人军])', 'zang4'),
  where('塞(?=[尔浦纳班维])', 'sai4'),
  where('率(?=[领部军队兵众])', 'shuai4'),
  where('咳(?![声])', 'ke2'),
  where('蛤(?!蟆)', 'ge2'),
  where('(?<!名)媛', 'yuan2'),
  // The suffix of 点儿 and 玩儿, as against the child of 女儿.
  where('(?<=[点会这那哪玩事块孩味空活门劲花鸟])儿(?![子童女科歌时])', 'er5'),
];

const WORDS = wordList(`
  朝鲜:chao2,xian3 挨打:ai2,_ 挨饿:ai2,_ 挣脱:zheng4,_ 畜牧:xu4,_ 高句丽:_,gou1,li2 东莞:_,guan3
  葵涌:_,chong1 东涌:_,chong1 喀什:_,shi2 薄膜:bo2,_ 相差:_,cha1 阆中:lang4,_ 范蠡:_,li3 冷轧:_,zha2
  热轧:_,zha2 对不起:_,bu5,_ 数一数:shu3,_,shu3 贴吧:_,ba1 幺:yao1
  数数:shu3,shu4 盛饭:cheng2,_ 盛汤:cheng2,_ 卡住:qia3,_`);

export const correctMandarin = corrections([...GRAMMAR, ...WORDS]);
