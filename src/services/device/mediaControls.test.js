import { PlaybackNotificationManager as notification } from 'react-native-audio-api';
import { openMediaControls } from './mediaControls';

jest.mock('react-native-audio-api', () => {
  const listeners = new Map();
  return {
    PlaybackNotificationManager: {
      listeners,
      show: jest.fn(),
      hide: jest.fn(),
      enableControl: jest.fn(),
      addEventListener(name, listener) {
        listeners.set(name, listener);
        return { remove: () => listeners.delete(name) };
      },
    },
  };
});

test("the phone's controls show the speech and steer it until closed", async () => {
  const [onSkip, onStop] = [jest.fn(), jest.fn()];
  const controls = openMediaControls({ onSkip, onStop });
  await controls.show({ title: '通告', elapsed: 3, isPlaying: false });
  expect(notification.show.mock.calls[0][0]).toMatchObject({
    elapsedTime: 3,
    state: 'paused',
    speed: 0,
  });
  expect(notification.enableControl).toHaveBeenCalledWith('pause', true);

  notification.listeners.get('playbackNotificationSkipBackward')({ value: 15 });
  notification.listeners.get('playbackNotificationStop')({});
  expect([onSkip.mock.calls, onStop.mock.calls]).toEqual([[[-15]], [[]]]);
  await controls.close();
  expect(notification.listeners.size).toBe(0);
  expect(notification.hide).toHaveBeenCalled();
});
