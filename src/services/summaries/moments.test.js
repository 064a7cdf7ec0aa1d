import { momentsOf } from './moments';

test('a point leads to the line where its sentence begins, unless that was edited away', () => {
  const lines = [
    { start: 0, text: '大家好。' },
    { start: 4, text: '我哋 book 咗' },
    { start: 7, text: '會議室。' },
  ];
  const points = [
    { text: '已訂會議室', quote: '我哋book咗會議室。' },
    { text: '散會', quote: '散會。' },
  ];
  expect(momentsOf(points, lines)).toEqual([
    { text: '已訂會議室', startSec: 4 },
  ]);
});
