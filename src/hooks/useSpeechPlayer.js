import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { readClip, readPlace, titleOf } from '../services/voice/clipStore';
import { speak, usePlayer } from '../services/voice/playback';
import { startOf, totalSeconds } from '../services/voice/timeline';
import { useLocalQuery } from './useLocalQuery';

// Anything shorter is simply heard again from its start.
const LONG_CLIP_SEC = 60;
const WELL_BEGUN_SEC = 10;

/** The key of the speech screen that is in front, if any. */
export const useScreenInFront = create(() => ({ key: null }));

/**
 * The player as the screen called `key` sees it: idle unless this screen started it.
 * `play(requests, options)` is `speak`.
 */
export function usePlayerOf(key, title) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      useScreenInFront.setState({ key });
      return () =>
        useScreenInFront.setState(front =>
          front.key === key ? { key: null } : front,
        );
    }
  }, [isFocused, key]);
  const state = usePlayer(
    useShallow(({ origin, status, piece, error }) =>
      origin?.key === key
        ? { isActive: status !== 'idle', piece, error }
        : { isActive: false, error: null },
    ),
  );
  function play(requests, options) {
    const tabs = navigation.getParent().getState();
    const tab = tabs.routes[tabs.index].name;
    const origin = { key, title, tab, route: { screen: name, params } };
    speak(requests, { ...options, origin });
  }
  return { ...state, play };
}

export const useClip = id =>
  useLocalQuery({
    key: ['clip', id],
    tables: ['clips'],
    read: () => readClip(id),
  }).data;

/** The clip being heard, as it is stored now; null once it is deleted. */
export function useHeardClip() {
  const heard = usePlayer(state => state.clip);
  const stored = useClip(heard?.id);
  return heard ? (stored === undefined ? heard : stored) : undefined;
}

export function useHeardTitle() {
  const name = useHeardClip()?.title;
  return usePlayer(({ origin, text }) =>
    titleOf({ title: name ?? origin?.title, text }),
  );
}

/** `{piece, part, position}`: where listening to a long text stopped, or null. */
export function usePlace(clips) {
  const ids = clips.map(clip => clip?.id);
  const { data } = useLocalQuery({
    key: ['place', ids],
    tables: ['clipPlaces'],
    read: () => readPlace(ids),
  });
  const piece = data ? ids.indexOf(data.clipId) : -1;
  const parts = clips[piece]?.parts;
  if (!parts?.[data.part]) {
    return null;
  }
  const sentence = parts.findIndex(
    ({ start }) => start === parts[data.part].start,
  );
  const isWorthKeeping =
    totalSeconds(parts) >= LONG_CLIP_SEC &&
    startOf(parts, sentence) >= WELL_BEGUN_SEC;
  const part = isWorthKeeping ? sentence : 0;
  return piece + part > 0
    ? { piece, part, position: startOf(parts, part) }
    : null;
}
