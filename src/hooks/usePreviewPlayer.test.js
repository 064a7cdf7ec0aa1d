import { act, renderHook } from '@testing-library/react-native';
import { useEditor } from '../stores/editor';
import { usePreviewPlayer } from './usePreviewPlayer';

jest.mock('../services/studio/projectStore', () => ({}));
jest.mock('../services/workspace', () => ({}));
jest.useFakeTimers();

const SOURCE_SEC = 4;
const ENDING_FIRST = [
  { in: 2.5, out: SOURCE_SEC, at: 0 },
  { in: 0, out: 1, at: 1.5 },
  { in: 3, out: SOURCE_SEC, at: 2.5 },
];

/** Plays the cut, with the player sending each of `events`: a position, or 'end'. */
async function playThrough(events) {
  useEditor.setState({
    project: { tracks: { video: ENDING_FIRST } },
    time: 0,
    playing: true,
  });
  const { result } = await renderHook(usePreviewPlayer);
  const seek = jest.fn();
  result.current.ref.current = { seek };
  await act(() => result.current.onLoad());
  for (const event of events) {
    const { onEnd, onProgress } = result.current;
    await act(() => (event === 'end' ? onEnd() : onProgress(event)));
    await act(() => jest.runOnlyPendingTimers());
  }
  const { time, playing } = useEditor.getState();
  return { time, playing, soughtSec: seek.mock.lastCall[0] };
}

test.each([
  ['the end alone', [2.6, 3.9, 'end']],
  ['its last position and then the end', [2.6, 3.9, SOURCE_SEC, 'end']],
])('the next clip plays when the player reports %s', async (_, events) => {
  expect(await playThrough(events)).toEqual({
    time: 1.5,
    playing: true,
    soughtSec: 0,
  });
});

test('the end of the source stops a cut that finishes there', async () => {
  expect(
    await playThrough([2.6, SOURCE_SEC, 'end', 0.1, 1, 3.1, 3.9, 'end']),
  ).toMatchObject({ time: 3.5, playing: false });
});
