import { PlaybackNotificationManager as notification } from 'react-native-audio-api';

// Android starts with none of them, and iOS with all but Stop.
const CONTROLS = {
  play: true,
  pause: true,
  stop: true,
  skipForward: true,
  skipBackward: true,
  seekTo: true,
  nextTrack: false,
  previousTrack: false,
};

/**
 * The lock screen's and headphones' controls. On Android their notification also keeps
 * the sound going behind other apps. `onSkip` and `onSeek` take seconds.
 */
export function openMediaControls({ onPlay, onPause, onStop, onSkip, onSeek }) {
  const subscriptions = Object.entries({
    playbackNotificationPlay: () => onPlay(),
    playbackNotificationPause: () => onPause(),
    playbackNotificationStop: () => onStop(),
    playbackNotificationDismissed: () => onStop(),
    playbackNotificationSkipForward: ({ value }) => onSkip(value),
    playbackNotificationSkipBackward: ({ value }) => onSkip(-value),
    playbackNotificationSeekTo: ({ value }) => onSeek(value),
  }).map(([name, listener]) => notification.addEventListener(name, listener));
  let hasControls = false;

  return {
    async show({ title, artist, duration, elapsed, isPlaying }) {
      const shown = notification.show({
        title,
        artist,
        duration,
        elapsedTime: elapsed,
        state: isPlaying ? 'playing' : 'paused',
        // iOS ignores `state`, and goes by this.
        speed: isPlaying ? 1 : 0,
      });
      const enabling = Object.entries(hasControls ? {} : CONTROLS).map(
        ([name, isOn]) => notification.enableControl(name, isOn),
      );
      hasControls = true;
      await Promise.all([shown, ...enabling]);
    },
    close() {
      subscriptions.forEach(subscription => subscription.remove());
      return notification.hide();
    },
  };
}
