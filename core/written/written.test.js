import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toWritten, withoutFillers } from './index.js';

const KINDS = {
  'words are found before they are changed': [
    ['你點解釋呢件事？', '你怎樣解釋這件事？'],
    ['你點解唔返工？', '你為什麼不上班？'],
    ['佢嘅電話同我冇關係', '他的電話和我沒有關係'],
  ],
  aspect: [
    ['我食緊飯', '我正在吃飯'],
    ['啲錢用晒喇。', '那些錢用光了。'],
    ['佢畀人呃咗五千蚊。', '他被人騙了五千元。'],
  ],
  questions: [
    ['你食咗飯未呀？', '你吃了飯沒有？'],
    ['你係咪搞錯咗呀？', '你是否弄錯了？'],
    ['你有冇去過日本？', '你去過日本嗎？'],
  ],
  'comparison and word order': [
    ['呢間平過嗰間好多。', '這間比那間便宜得多。'],
    ['畀杯水我先。', '先給我杯水。'],
    ['唔該俾啲糖我。', '麻煩給我些糖。'],
    ['我話畀你知', '我告訴你'],
  ],
  'negation is kept': [
    ['我唔係唔想去，係冇錢。', '我不是不想去，是沒有錢。'],
    ['李生話佢唔可以負責收錢。', '李生說他不可以負責收錢。'],
    ['如果唔係佢幫手', '如果不是他幫忙'],
    ['打唔通佢電話', '打不通他電話'],
  ],
  'names, titles and figures are kept': [
    ['陳仲明話佢唔得閒，阿平就話冇問題。', '陳仲明說他沒空，阿平就說沒問題。'],
    ['我睇咗《食神》同《返屋企》', '我看了《食神》和《返屋企》'],
    ['落馬洲嗰邊塞車', '落馬洲那邊堵車'],
    ['密碼係一一，一一，唔係3.5%', '密碼是一一，一一，不是3.5%'],
    ['記得帶power bank，唔好遲', '記得帶power bank，別遲'],
  ],
  'fillers and stutters go': [
    ['誒，我我我諗住聽日去', '我打算明天去'],
    ['我哋慢慢行，唔使急。', '我們慢慢走，不用急。'],
  ],
};

for (const [kind, pairs] of Object.entries(KINDS)) {
  test(kind, () => {
    assert.deepEqual(
      pairs.map(([spoken]) => [spoken, toWritten(spoken)]),
      pairs,
    );
  });
}

test('written Chinese, English and a lone filler come back unchanged', () => {
  for (const text of [
    '其中意見不一，而家長認為學校應該加強溝通。',
    '今日天氣晴朗，市民可到落馬洲一帶行山。',
    '增值後便會補上文字。',
    '本條例係指仲裁程序。',
    '他很囉唆，喇叭也壞了，好多人都走了。',
    'Well, um, I I think so.',
    '噉。',
    '',
  ]) {
    assert.equal(toWritten(text), text);
  }
});

test('dropping fillers keeps the spoken words', () => {
  assert.equal(
    withoutFillers('誒，我我覺得，即係，佢-佢日日都好攰'),
    '我覺得，佢日日都好攰',
  );
  assert.equal(withoutFillers('我話你，你唔聽'), '我話你，你唔聽');
  assert.equal(withoutFillers('Um, we left, uh, early.'), 'we left, early.');
});
