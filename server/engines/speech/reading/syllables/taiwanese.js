import { pinyin } from 'pinyin-pro';
import { remembered } from '../remembered.js';
import { corrections, wordList } from './corrections.js';
import { mandarin, numbered, readMandarin, simplifyEach } from './mandarin.js';

// Where Taiwan's standard differs from the mainland's: character, mainland reading, Taiwan's.
const CHANGES = `
  垃la1le4 圾ji1se4 企qi3qi4 期qi1qi2 危wei1wei2 微wei1wei2 薇wei1wei2 巍wei1wei2 质zhi4zhi2
  究jiu1jiu4 突tu1tu2 凸tu1tu2 息xi1xi2 惜xi1xi2 熄xi1xi2 昔xi1xi2 锡xi1xi2 夕xi1xi4 汐xi1xi4
  矽xi1xi4 击ji1ji2 迹ji4ji1 绩ji4ji1 寂ji4ji2 识shi2shi4 暂zan4zhan4 拥yong1yong3 播bo1bo4
  亚ya4ya3 俄e2e4 档dang4dang3 储chu3chu2 叔shu1shu2 淑shu1shu2 跌die1die2 蹈dao3dao4 帆fan1fan2
  藩fan1fan2 伐fa2fa1 伪wei3wei4 萎wei3wei1 削xue1xue4 穴xue2xue4 剖pou1pou3 劲jin4jing4 堤di1ti2
  崖ya2yai2 厦sha4xia4 括kuo4gua1 框kuang4kuang1 眶kuang4kuang1 椰ye1ye2 液ye4yi4 腋ye4yi4
  曳ye4yi4 涛tao1tao2 淆xiao2yao2 溃hui4kui4 综zong1zong4 缚fu4fu2 筑zhu4zhu2 菌jun1jun4
  蜗wo1gua1 讽feng3feng4 赐ci4si4 辱ru3ru4 酵jiao4xiao4 酪lao4luo4 颇po1po3 颤chan4zhan4
  驯xun4xun2 骤zhou4zou4 发fa4fa3 携xie2xi1 曝bao4pu4 艘sou1sao1 拙zhuo1zhuo2 掷zhi4zhi2
  敛lian3lian4 曙shu3shu4 朴pu3pu2 槟bing1bin1 泊po1bo2 柏bai3bo2 夹jia1jia2 妮ni1ni2 姊zi3jie3
  嵌qian4qian1 怯qie4que4 惋wan3wan4 哮xiao4xiao1 吨dun1dun4 坊fang2fang1 帧zhen1zheng4
  挟xie2xia2 拎lin1ling1 紊wen3wen4 缉ji1qi4 肋lei4le4 蠕ru2ruan3 褐he4he2 褪tui4tun4 贮zhu4zhu3
  踱duo2duo4 雌ci2ci1 鞠ju1ju2 癣xuan3xian3 蹬deng1deng4 血xue4xie3 熟shu2shou2
  悄qiao1qiao3 绥sui2sui1 铀you2you4 聘pin4ping4 圳zhen4zun4 炸zha2zha4 谊yi4yi2 署shu3shu4 谁shui2shei2`
  .trim()
  .split(/\s+/)
  .map(entry => entry.match(/^(.)([a-z]+\d)([a-z]+\d)$/u).slice(1));

const TAIWAN_READING = new Map(
  CHANGES.map(([character, mainland, taiwan]) => [
    character + mainland,
    taiwan,
  ]),
);

const WORDS = [
  ...wordList(`
    法國:fa4,_ 法語:fa4,_ 法文:fa4,_ 法式:fa4,_ 法郎:fa4,_ 法子:fa2,_ 說服:shui4,_ 從容:cong1,_
    朝鮮:_,xian1 諸葛:_,ge2 逮捕:dai3,_ 提防:ti2,_ 強制:qiang3,_ 轉載:_,zai4 刊載:_,zai4
    記載:_,zai4 相親:xiang4,_ 著急:zhao1,_ 著涼:zhao1,_ 便秘:_,bi4 口吃:_,ji2 骨頭:gu2,tou5
    餛飩:_,dun5 高麗:_,li4 挖角:_,jiao3 角色:jiao3,_ 主角:_,jiao3 配角:_,jiao3 帆布:fan1,_
    蛤蜊:ge3,li4 肉燥:_,sao4 蚵仔:e2,zai3 星期:_,qi2 休息:_,xi2 消息:_,xi2 認識:_,shi4
    知識:_,shi4 意識:_,shi4 頭髮:_,fa3 部分:_,fen4 叔叔:shu2,shu5 姊姊:jie3,jie5 一會:_,hui3
    待會:_,hui3 等會:_,hui3 品行:_,xing4 德行:_,xing4 勝任:sheng1,_ 儘管:jin3,_ 包括:_,gua1
    人質:_,zhi4 差不多:cha1,_,_ 辦法:_,fa3 合法:_,fa3 方法:_,fa3 說法:_,fa3 司法:_,fa3`),
  [
    /(?<![溫暖緩總飽平柔隨調附共祥講求議謀違昭永中大維])和(?=.)(?![平諧氣睦尚解藹善好約談緩牛服風室弦聲局，。、])/,
    'han4',
  ],
];
const correctWords = corrections(WORDS, { simplified: true });

// Taiwan keeps the neutral tone for particles, suffixes and doubled kinship words.
const STAYS_NEUTRAL = /[的地得了着吗呢吧啊呀啦嘛哇呗么们子头个]/;

const fullTone = remembered(character => numbered(pinyin(character)));

function inTaiwan(reading, character, previous) {
  if (character === '儿') {
    return 'er2';
  }
  let said = reading;
  if (
    reading?.endsWith('5') &&
    !STAYS_NEUTRAL.test(character) &&
    character !== previous
  ) {
    const full = fullTone(character);
    said = full?.startsWith(reading.slice(0, -1)) ? full : reading;
  }
  return TAIWAN_READING.get(character + said) ?? said;
}

const WORD_READINGS = WORDS.flatMap(([{ source }, said]) =>
  source.startsWith('(')
    ? [['和', said]]
    : said
        .split(' ')
        .map((reading, i) => [simplifyEach([...source])[i], reading]),
);

export const taiwanese = {
  alternatives(character) {
    const [simplified] = simplifyEach([character]);
    const local = [
      ...CHANGES.map(([changed, , taiwan]) => [changed, taiwan]),
      ...WORD_READINGS,
    ].filter(([changed, reading]) => changed === simplified && reading !== '_');
    return [
      ...new Set([
        ...local.map(([, reading]) => reading),
        ...mandarin.alternatives(character),
      ]),
    ].filter(reading => reading !== 'r5');
  },

  read: characters =>
    readMandarin(characters, (mainland, simplified) => {
      const readings = mainland.map((reading, i) =>
        inTaiwan(reading, simplified[i], simplified[i - 1]),
      );
      correctWords(simplified, readings);
      return readings;
    }),
};
