import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { DeskContext } from './useDesk';
import { useLineFollowing } from './useLineFollowing';

jest.useFakeTimers();

const ROW = 100;
const LINES = Array.from({ length: 50 }, (_, id) => ({ id, start: 10 * id }));

test('the text follows the audio until it is scrolled away, and again when asked', async () => {
  const player = createStore(() => ({ playing: true, position: 0, jumps: 1 }));
  const desk = {
    player: { store: player },
    editor: { store: createStore(() => ({ line: null })) },
    view: createStore(() => ({ currentId: null, sought: null })),
  };
  const { result } = await renderHook(() => useLineFollowing(LINES, LINES), {
    wrapper: props => <DeskContext value={desk} {...props} />,
  });
  let topRow = 0;
  result.current.listProps.ref.current = {
    getLayout: index => ({ y: index * ROW, height: ROW }),
    getWindowSize: () => ({ height: 4 * ROW }),
    getFirstItemOffset: () => 0,
    getAbsoluteLastScrollOffset: () => topRow * ROW,
    scrollToIndex: ({ index }) => (topRow = index),
  };
  const later = step =>
    act(() => {
      jest.advanceTimersByTime(2000);
      step();
    });
  await later(result.current.listProps.onLoad);
  await later(() => player.setState({ position: 100 }));
  expect([topRow, result.current.isAway]).toEqual([10, false]);

  topRow = 30;
  await later(result.current.listProps.onScroll);
  await later(() => player.setState({ position: 120 }));
  expect([topRow, result.current.isAway]).toEqual([30, true]);

  await later(result.current.comeBack);
  expect([topRow, result.current.isAway]).toEqual([12, false]);
  await later(() => player.setState({ position: 200 }));
  expect(topRow).toBe(20);
});
