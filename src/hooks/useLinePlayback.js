import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { describeError } from '../i18n';
import { audioAt } from '../services/transcript/segmentAudio';
import { readWords } from '../services/transcript/reading';
import { toast } from '../stores/dialogs';
import { useMediaUri } from './useMediaUri';

// Word times are close, not exact.
const MARGIN_SEC = 0.15;

/**
 * Plays one line, across segments if need be. `spoken` is `{lineId, words, index}`
 * while it plays; `player` holds the props for a `MediaView`, or is null.
 */
export function useLinePlayback(jobId) {
  const view = useRef(null);
  const wanted = useRef(null);
  const [playing, setPlaying] = useState(null);
  const uri = useMediaUri(playing?.audio.path);
  const isFocused = useIsFocused();

  const stop = useCallback(() => {
    wanted.current = null;
    setPlaying(null);
  }, []);
  const fail = useCallback(
    error => {
      stop();
      toast(describeError(error));
    },
    [stop],
  );
  const playFrom = useCallback(
    async (line, from) => {
      wanted.current = line.id;
      const words = await readWords(line.id);
      const audio = await audioAt(jobId, from);
      if (wanted.current === line.id) {
        audio ? setPlaying({ line, words, audio, from, index: null }) : stop();
      }
    },
    [jobId, stop],
  );
  const toggle = useCallback(
    line =>
      wanted.current === line.id
        ? stop()
        : playFrom(line, Math.max(0, line.start - MARGIN_SEC)).catch(fail),
    [fail, playFrom, stop],
  );
  useEffect(() => {
    if (!isFocused) {
      stop();
    }
  }, [isFocused, stop]);

  if (!playing) {
    return { toggle, spoken: null, player: null };
  }
  const { line, words, audio, from, index } = playing;
  const player = uri && {
    ref: view,
    uri,
    paused: index === null,
    onLoad() {
      view.current.seek(from - audio.startSec);
      setPlaying({ ...playing, index: -1 });
    },
    onProgress(seconds) {
      const now = audio.startSec + seconds;
      const reached = words.findLastIndex(word => word.start <= now);
      if (now > line.end + MARGIN_SEC) {
        stop();
      } else if (index !== null && reached !== index) {
        setPlaying({ ...playing, index: reached });
      }
    },
    onEnd: () =>
      line.end > audio.endSec
        ? playFrom(line, audio.endSec).catch(fail)
        : stop(),
    onError: fail,
  };
  return {
    toggle,
    spoken: { lineId: line.id, words, index },
    player,
    playerKey: `${line.id}@${from}`,
  };
}
