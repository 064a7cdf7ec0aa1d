import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const PROGRESS_MS = 80;
const FILL = { position: 'absolute', width: '100%', height: '100%' };

export function MediaView({
  ref,
  uri,
  paused = false,
  rate = 1,
  volume = 1,
  onLoad,
  onProgress,
  onEnd,
  onError,
  style,
}) {
  const element = useRef(null);
  const report = useEffectEvent(() => {
    // The element goes a moment before the timer is cleared.
    if (element.current?.readyState > 0) {
      onProgress?.(element.current.currentTime);
    }
  });
  // A pause or a new source interrupts play(), which is no fault.
  const refused = useEffectEvent(
    error => error.name === 'NotAllowedError' && onError?.(error),
  );
  useImperativeHandle(ref, () => ({
    seek(seconds) {
      element.current.currentTime = seconds;
    },
  }));
  useEffect(() => {
    Object.assign(element.current, {
      defaultPlaybackRate: rate,
      playbackRate: rate,
      volume: Math.min(1, volume),
    });
  }, [rate, volume]);
  useEffect(() => {
    if (paused) {
      element.current.pause();
      return;
    }
    element.current.play().catch(refused);
    const timer = setInterval(report, PROGRESS_MS);
    return () => clearInterval(timer);
  }, [paused, uri]);
  return (
    <View style={style}>
      <video
        ref={element}
        src={uri}
        playsInline
        style={FILL}
        onLoadedMetadata={({ target }) =>
          onLoad?.({
            durationSec: target.duration,
            width: target.videoWidth,
            height: target.videoHeight,
          })
        }
        onEnded={() => onEnd?.()}
        onError={({ target }) => onError?.(new Error(target.error.message))}
      />
    </View>
  );
}
