import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { toHongKong } from './index.js';

function converts(cases, options) {
  for (const [given, written] of cases) {
    assert.equal(toHongKong(given, options), written);
  }
}

test('Simplified Cantonese keeps its Cantonese characters', () => {
  converts([
    ['你唔好郁，呢只猫唔系我嘅', '你唔好郁，呢隻貓唔係我嘅'],
    ['试吓先，唔该晒', '試吓先，唔該晒'],
    ['我去东涌揾佢', '我去東涌搵佢'],
    ['仲有半个钟，我钟意游水', '仲有半個鐘，我鍾意游水'],
    ['食碗云吞面', '食碗雲吞麵'],
    ['千其唔好迟，三千其实唔贵', '千祈唔好遲，三千其實唔貴'],
  ]);
});

test('a character with two meanings follows its word', () => {
  converts([
    ['呢个系统系新嘅', '呢個系統係新嘅'],
    ['冇关系，再联系', '冇關係，再聯繫'],
    ['佢读中文系', '佢讀中文系'],
    ['中文系咪好难', '中文係咪好難'],
    ['我只系得两只手', '我只係得兩隻手'],
    ['吓死我，睇吓先', '嚇死我，睇吓先'],
    ['佢好忧郁，唔肯郁', '佢好憂鬱，唔肯郁'],
    ['皇后之后剪头发', '皇后之後剪頭髮'],
    ['里面有三公里', '裏面有三公里'],
  ]);
});

test('characters take the forms that people in Hong Kong type', () => {
  converts([
    ['群组用户说明', '群組用戶說明'],
    ['因爲佢未起床', '因為佢未起床'],
  ]);
});

test('Traditional text stays as it is', () => {
  for (const text of [
    '范先生話唔准干涉，佢住喺馬里蘭州。',
    '這裡的麵包很好吃，那裏的也不錯。',
    '林峯間舖頭有張枱。',
    '皇后大道個系統壞咗。',
    'Hello everyone, 今日同大家unbox部新機 🍲',
    '搭𨋢去攞𠝹刀啩',
  ]) {
    assert.equal(toHongKong(text), text);
  }
});

test('Simplified strays among Traditional characters are converted', () => {
  converts([
    ['佢哋之后會位于這里', '佢哋之後會位於這裏'],
    ['同佢冇關系，頭发好長', '同佢冇關係，頭髮好長'],
    ['𨋢壞咗，唔系我整嘅', '𨋢壞咗，唔係我整嘅'],
  ]);
});

test('Mandarin is converted without the Cantonese rules', () => {
  converts(
    [
      ['吓了一跳，家里很郁闷', '嚇了一跳，家裏很鬱悶'],
      ['呢些是我的，你呢？', '這些是我的，你呢？'],
    ],
    {
      mandarin: true,
    },
  );
});

test('every code point has one in the result', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'系只吓里后发面干钟𨋢𠮶个關係。 a\n🍲'),
    fc.integer({ min: 0x3400, max: 0x9fff }).map(String.fromCodePoint),
    fc.integer({ min: 0xf900, max: 0xfaff }).map(String.fromCodePoint),
  );
  fc.assert(
    fc.property(fc.array(unit, { maxLength: 40 }), characters => {
      const written = toHongKong(characters.join(''));
      assert.equal([...written].length, characters.length);
    }),
  );
});
