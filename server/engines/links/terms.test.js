import assert from 'node:assert/strict';
import { test } from 'node:test';
import { videoTerms } from './terms.js';

test('names come from the title, channel, chapters, description and tags', () => {
  const terms = videoTerms({
    title: '【深水埗】專訪岑嘉晞講佢點樣開咖啡店｜iPhone 拍攝',
    channel: '阿明廚房',
    chapters: [{ title: '大南街' }, {}],
    description:
      '今日我哋去咗「合益泰」食腸粉，好開心。\n嘉賓：麥詠琪、阿Sa\nThanks to our guest Karen Mok for coming.\n#荔枝角 https://example.com/SomePage',
    tags: ['铜锣湾', 'Netflix', 'food'],
  });
  for (const term of [
    ...['深水埗', '岑嘉晞', 'iPhone', '阿明廚房', '大南街', '合益泰'],
    ...['麥詠琪', 'Karen Mok', '荔枝角', '銅鑼灣', 'Netflix'],
  ]) {
    assert.ok(terms.includes(term), `${term} in ${terms}`);
  }
  for (const other of ['好開心', 'Thanks', 'SomePage', 'food']) {
    assert.ok(!terms.includes(other), other);
  }
});

test('a headline in English capitalises no ordinary word', () => {
  const title = 'How To Make The BEST Soup';
  assert.deepEqual(videoTerms({ title, tags: ['SOUP'] }), []);
});

test('however much a page holds, the terms are few', () => {
  const tags = Array.from({ length: 9000 }, (_, i) => `Name${i}`);
  assert.equal(videoTerms({ description: '陳'.repeat(1e6), tags }).length, 60);
});
