import { outlineOf } from './outline';

test('headings and list items are told from running text', () => {
  expect(
    outlineOf(
      '發言者：阿明\n3.5 成同意\n\n決定\n• 星期三開會。\n- Book a room\n12. 試味\n\n完\n',
    ),
  ).toEqual([
    [
      { text: '發言者：阿明', isHeading: false },
      { text: '3.5 成同意', isHeading: false },
    ],
    [
      { text: '決定', isHeading: true },
      { marker: '•', text: '星期三開會。' },
      { marker: '•', text: 'Book a room' },
      { marker: '12.', text: '試味' },
    ],
    [{ text: '完', isHeading: false }],
  ]);
});
