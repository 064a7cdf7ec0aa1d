import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { player } from 'react-native-video';
import { MediaView } from './MediaView';

jest.mock('react-native-video', () => {
  const { useImperativeHandle } = require('react');
  const shown = { seek: jest.fn() };
  function Video({ ref, ...props }) {
    shown.props = props;
    useImperativeHandle(ref, () => shown);
    return null;
  }
  return { __esModule: true, default: Video, player: shown };
});

test("the library's events arrive in the app's shapes, and a seek is exact", async () => {
  const events = {
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onError: jest.fn(),
  };
  const ref = createRef();
  await render(<MediaView ref={ref} uri="file:///a.wav" {...events} />);
  const { source, onLoad, onProgress, onError } = player.props;
  expect(source).toEqual({ uri: 'file:///a.wav' });

  onLoad({ duration: 3, naturalSize: { width: 720, height: 1280 } });
  onProgress({ currentTime: 1.5 });
  expect(events.onLoad).toHaveBeenCalledWith({
    durationSec: 3,
    width: 720,
    height: 1280,
  });
  expect(events.onProgress).toHaveBeenCalledWith(1.5);

  onError({ error: { localizedDescription: 'from iOS' } });
  onError({ error: { errorString: 'from Android' } });
  expect(events.onError.mock.calls.map(([{ message }]) => message)).toEqual([
    'from iOS',
    'from Android',
  ]);

  ref.current.seek(2);
  expect(player.seek).toHaveBeenCalledWith(2, 0);
});
