import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { TRANSLATION_WINDOW_SEC } from '../../core/prices';
import { inBackground } from '../services/runner';
import {
  createCaptioner,
  lastWindowOf,
  windowAt,
} from '../services/watch/captioner';
import { sentenceAt } from '../services/watch/showing';
import {
  fetchLanguages,
  openLink,
  openPicked,
  pickVideo,
} from '../services/watch/videos';
import { useOnline, useSession, useSignedIn } from '../stores/session';
import { useAction } from './useAction';

const WHILE_PREPARING_MS = 1000;

export function useLanguageOffer() {
  const serverUrl = useSession(session => session.serverUrl);
  // Disabling keeps the offer, so that a playing video survives going offline.
  const canAsk = [useSignedIn(), useOnline()].every(Boolean);
  return useQuery({
    queryKey: ['languages', serverUrl],
    queryFn: fetchLanguages,
    enabled: ({ state }) => canAsk || state.status === 'pending',
    refetchInterval: ({ state }) =>
      state.status === 'success' && !state.data.targets && WHILE_PREPARING_MS,
  });
}

/** The open video, if any, and the ways to open one. */
export function useVideoChoice() {
  const [video, setVideo] = useState(null);
  const opening = useAction(open => open(), setVideo);
  useEffect(
    () => () => {
      if (video) {
        inBackground(video.close);
      }
    },
    [video],
  );
  return {
    video,
    busy: opening.busy,
    error: opening.error,
    clearError: opening.clearError,
    openLink: text => opening.run(() => openLink(text)),
    pick: from =>
      opening.run(async () => {
        const picked = await pickVideo(from);
        return picked && openPicked(picked);
      }),
    close: () => setVideo(null),
  };
}

/**
 * The `sentence` at `seconds`. While `isLate`, it is on its way and worth waiting for;
 * after an `error` it is not. Coming back to the screen or online tries again.
 */
export function useCaptions({
  video,
  target,
  seconds,
  durationSec,
  isPlaying,
}) {
  const captioner = useMemo(
    () => createCaptioner(video, target),
    [video, target],
  );
  const { captions, error } = useStore(captioner.store);
  const current = Math.min(windowAt(seconds), lastWindowOf(durationSec));
  const wholeSec = Math.floor(seconds);
  const isReachable = [useIsFocused(), useOnline()].every(Boolean);
  useEffect(() => captioner.stop, [captioner]);
  useEffect(() => {
    if (durationSec > 0) {
      captioner.follow({ seconds: wholeSec, durationSec, isPlaying });
    }
  }, [captioner, wholeSec, durationSec, isPlaying]);
  useEffect(() => {
    if (isReachable && captioner.store.getState().error) {
      captioner.retry();
    }
  }, [captioner, isReachable]);
  const coveredSec =
    current * TRANSLATION_WINDOW_SEC +
    (captions[current - 1]?.nextSkipSec ?? 0);
  return {
    sentence: sentenceAt(captions, current, seconds),
    isLate: isPlaying && !captions[current] && !error && seconds >= coveredSec,
    error,
    refusal: captions[current]?.refusal,
    retry: captioner.retry,
  };
}
