// Expected forms are model-labelled.
import { reads, says } from './testing.js';

says(
  'cmn',
  'money',
  `
  ¥2 → 两元 ¦ ¥12.5 → 十二块五 ¦ ¥0.5 → 五毛 ¦ ¥19.99 → 十九点九九元 ¦ ￥1.5万 → 一点五万元
  $100 → 一百美元 ¦ 人民币RMB200 → 人民币两百元`,
);

says(
  'cmn',
  '二 and 两',
  `
  200元 → 两百元 ¦ 2200 → 两千二百 ¦ 22000 → 两万两千 ¦ 2亿 → 两亿 ¦ 2楼 → 二楼 ¦ 2两 → 二两
  2辆车 → 两辆车 ¦ 2-3天 → 两到三天 ¦ 第2天買了2本書 → 第二天買了兩本書`,
);

says(
  'cmn',
  'dates, times, phone numbers and units',
  `
  2026-01-06 → 二零二六年一月六日 ¦ 12/25 → 十二月二十五日 ¦ 90后 → 九零后 ¦ 2:30 → 两点半
  14:30 → 十四点三十分 ¦ 13812345678 → 幺三八幺二三四五六七八 ¦ 拨打110 → 拨打幺幺零
  010-12345678 → 零幺零幺二三四五六七八 ¦ 302室 → 三零二室 ¦ -5℃ → 零下五摄氏度
  60km/h → 每小时六十公里 ¦ 8.5折 → 八五折`,
);

reads(
  'cmn',
  'a character takes the reading of its word',
  `
  银行行长 → 行hang2 行hang2 长zhang3 ¦ 他还得还钱 → 还hai2 得dei3 还huan2 ¦ 跑得快 → 得de5
  得到 → 得de2 ¦ 慢慢地走 → 地de5 ¦ 睡觉 → 觉jiao4 ¦ 这条路很长 → 长chang2 ¦ 他长得高 → 长zhang3
  一只猫 → 只zhi1 ¦ 他只想走 → 只zhi3 ¦ 单先生 → 单shan4 ¦ 绿色 → 绿lv4
  一点儿 → 儿r5 ¦ 女儿 → 儿er2`,
);

reads(
  'cmn',
  'Traditional input',
  `
  長大了 → 長zhang3 了le5 ¦ 銀行 → 行hang2 ¦ 頭髮 → 髮fa4 ¦ 乾淨的幹部 → 乾gan1 幹gan4
  看著著名的音樂 → 著zhe5 著zhu4 樂yue4`,
);

reads(
  'cmn',
  '一 and 不 change tone',
  `
  一起 → 一yi4 ¦ 一样 → 一yi2 ¦ 一个 → 一yi2 ¦ 100 → 一yi4 ¦ 第一天 → 一yi1 ¦ 11个 → 一yi1
  1月1日 → 一yi1 一yi1 ¦ 2021年 → 一yi1 ¦ 1.5 → 一yi1 ¦ 统一了 → 一yi1 ¦ 看一看 → 一yi5
  不是 → 不bu2 ¦ 不好 → 不bu4 ¦ 对不起 → 不bu5`,
);

says(
  'cmn-TW',
  'Taiwan’s forms',
  `
  $150 → 一百五十元 ¦ NT$2,000 → 新台幣兩千元 ¦ 新台幣NT$200 → 新台幣兩百元
  0912-345-678 → 零九一二三四五六七八 ¦ (02)2345-6789 → 零二二三四五六七八九 ¦ 撥打119 → 撥打一一九
  116/1/6 → 一百一十六年一月六日 ¦ 民國99年 → 民國九十九年 ¦ 170cm → 一百七十公分 ¦ 5m → 五公尺
  25°C → 攝氏二十五度 ¦ 79折 → 七九折 ¦ 台北101 → 台北一零一 ¦ 3F → 三樓`,
);

reads(
  'cmn-TW',
  'Taiwan’s readings',
  `
  垃圾 → 垃le4 圾se4 ¦ 星期 → 期qi2 ¦ 法國 → 法fa4 ¦ 方法 → 法fa3 ¦ 研究 → 究jiu4 ¦ 品質 → 質zhi2
  危險 → 危wei2 ¦ 頭髮 → 髮fa3 ¦ 發現 → 發fa1 ¦ 認識 → 識shi4 ¦ 暫時 → 暫zhan4 ¦ 亞洲 → 亞ya3
  攻擊 → 擊ji2 ¦ 說服 → 說shui4 ¦ 我和你 → 和han4 ¦ 和平 → 和he2 ¦ 這家企业 → 企qi4`,
);

reads(
  'cmn-TW',
  'few neutral tones and no erhua',
  `
  東西 → 西xi1 ¦ 朋友 → 友you3 ¦ 喜歡 → 歡huan1 ¦ 媽媽 → 媽ma1 媽ma5 ¦ 桌子 → 子zi5 ¦ 一點兒 → 兒er2`,
);
