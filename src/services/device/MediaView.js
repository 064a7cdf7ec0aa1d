import { useImperativeHandle, useRef } from 'react';
import Video from 'react-native-video';

const PROGRESS_MS = 80;

/**
 * Plays audio or video at `uri`, keeping the pitch at any `rate`.
 * `onLoad({durationSec, width, height})`, `onProgress(seconds)`; `ref.seek(seconds)`.
 */
export function MediaView({ ref, uri, onLoad, onProgress, onError, ...rest }) {
  const player = useRef(null);
  useImperativeHandle(ref, () => ({
    seek: seconds => player.current?.seek(seconds, 0),
  }));
  return (
    <Video
      ref={player}
      source={{ uri }}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_MS}
      onLoad={({ duration, naturalSize }) =>
        onLoad?.({
          durationSec: duration,
          width: naturalSize?.width ?? 0,
          height: naturalSize?.height ?? 0,
        })
      }
      onProgress={({ currentTime }) => onProgress?.(currentTime)}
      onError={({ error }) =>
        onError?.(new Error(error.localizedDescription ?? error.errorString))
      }
      {...rest}
    />
  );
}
