const SKIP_SEC = 15;

export function openMediaControls({ onPlay, onPause, onStop, onSkip, onSeek }) {
  const { mediaSession } = navigator;
  const handlers = Object.entries({
    play: () => onPlay(),
    pause: () => onPause(),
    stop: () => onStop(),
    seekforward: () => onSkip(SKIP_SEC),
    seekbackward: () => onSkip(-SKIP_SEC),
    seekto: ({ seekTime }) => onSeek(seekTime),
  });
  handlers.forEach(([name, act]) => mediaSession.setActionHandler(name, act));
  return {
    async show({ title, artist, isPlaying }) {
      mediaSession.metadata = new window.MediaMetadata({ title, artist });
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
    },
    async close() {
      handlers.forEach(([name]) => mediaSession.setActionHandler(name, null));
      Object.assign(mediaSession, { metadata: null, playbackState: 'none' });
    },
  };
}
