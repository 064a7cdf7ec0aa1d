import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMediaUri } from '../../hooks/useMediaUri';
import {
  useHeardClip,
  useHeardTitle,
  useScreenInFront,
} from '../../hooks/useSpeechPlayer';
import { describeError } from '../../i18n';
import { openMediaControls } from '../../services/device/mediaControls';
import { MediaView } from '../../services/device/MediaView';
import { inBackground } from '../../services/runner';
import {
  filePlayed,
  finishPiece,
  pause,
  resume,
  seek,
  stop,
  usePlayer,
} from '../../services/voice/playback';
import { totalSeconds } from '../../services/voice/timeline';
import { toast } from '../../stores/dialogs';

const { getState: player } = usePlayer;

/** Plays a saved clip's file, whose own seconds are shorter by its speed. */
function SavedAudio({ clip }) {
  const { status, speed, seekTo } = usePlayer();
  const uri = useMediaUri(clip.filePath);
  const view = useRef(null);
  // Saving at another speed swaps the file, so each one is sent to the position anew.
  const [loadedUri, setLoadedUri] = useState(null);
  const isLoaded = uri !== null && loadedUri === uri;
  useEffect(() => {
    if (isLoaded) {
      view.current.seek(player().position / clip.speed);
    }
  }, [isLoaded, seekTo, clip.speed]);
  return uri ? (
    <MediaView
      ref={view}
      uri={uri}
      paused={status !== 'playing' || !isLoaded}
      rate={speed / clip.speed}
      playInBackground
      onLoad={() => setLoadedUri(uri)}
      onProgress={at => isLoaded && filePlayed(at * clip.speed)}
      onEnd={finishPiece}
      onError={stop}
    />
  ) : null;
}

function MediaControls() {
  const { t } = useTranslation();
  const title = useHeardTitle();
  const { status, speed, seekTo, waiting, piece } = usePlayer();
  const controls = useRef(null);
  useEffect(() => {
    const opened = openMediaControls({
      onPlay: resume,
      onPause: pause,
      onStop: stop,
      onSkip: seconds => seek(player().position + seconds * player().speed),
      onSeek: seconds => seek(seconds * player().speed),
    });
    controls.current = opened;
    return () => {
      inBackground(opened.close);
    };
  }, []);
  // The system runs its own clock between these changes.
  useEffect(() => {
    const { parts, position } = player();
    inBackground(() =>
      controls.current.show({
        title,
        artist: t('appName'),
        duration: totalSeconds(parts ?? []) / speed,
        elapsed: position / speed,
        isPlaying: status === 'playing',
      }),
    );
  }, [title, status, speed, seekTo, waiting, piece, t]);
  return null;
}

/** What the player needs mounted, whichever screen is open. It draws nothing. */
export function SpeechSound() {
  const isActive = usePlayer(({ status }) => status !== 'idle');
  const isFile = usePlayer(({ source }) => source === 'file');
  const error = usePlayer(state => state.error);
  const clip = useHeardClip();
  useEffect(() => {
    if (clip === null) {
      stop();
    }
  }, [clip]);
  useEffect(() => {
    if (error && player().origin.key !== useScreenInFront.getState().key) {
      toast(describeError(error));
    }
  }, [error]);
  // Another account gets new screens, and hears nothing of this one.
  useEffect(() => () => stop(), []);
  return (
    <>
      {isActive && <MediaControls />}
      {isFile && clip ? <SavedAudio key={clip.id} clip={clip} /> : null}
    </>
  );
}
