// Choices of words that several rules share.
export const MOOD =
  '呀|啊|吖|㗎|嘞|喇|啦|喎|囖|囉|咯|噃|嘛|吓|添|唧|啫|咋|啩|喀|嚹|喔|咩|呢';
export const PLAIN_MOOD = '呀|啊|吖|㗎|喎|囖|囉|咯|噃|嘛|吓|添|喀|喔|唧';
export const DEGREE = '好|幾|咁|噉|太|最|更|更加|非常|比較|真係|唔';
export const FEELING =
  '想|鍾意|中意|鐘意|驚|怕|希望|掛住|憎|嬲|多謝|明白|理解|擔心|需要|相信|欣賞|同意|關心|後悔|感謝|支持|識';
export const MODAL = '會|要|想|可以|應該|能夠|需要|必須|肯|敢';
export const DEGREE_VERB = '唔|好|太|最|更|都|就|又|會|要|想|未|冇|先|再|仲|係';
export const FORMAL_VERB =
  '處理|進行|跟進|解決|討論|考慮|決定|了解|瞭解|支持|改善|推動|完成|執行|作|作出|提出|開始|發表|表示|面對|回應|研究|檢討|處置|協助|爭取|接受|理解|解釋';
export const PERSON =
  'L|議員|主席|同事|先生|小姐|老師|醫生|司長|局長|老細|阿哥|阿媽|阿爸|家姐';
export const THING = 'N|U|L|嘢';
