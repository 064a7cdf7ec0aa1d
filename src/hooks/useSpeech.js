import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { speechPrice } from '../../core/prices';
import { findVoice } from '../../core/voices';
import { findClip, readClip } from '../services/voice/clipStore';
import { SPEED, VOICE } from '../services/voice/draft';
import { createPlayback } from '../services/voice/playback';
import { readingOf, withChoice } from '../services/voice/readings';
import { useLocalQuery } from './useLocalQuery';
import { usePreference } from './usePreference';

const TYPING_REST_MS = 350;

/** A player that lasts as long as its screen. */
export function usePlayback() {
  const [playback] = useState(createPlayback);
  useEffect(() => () => playback.stop(), [playback]);
  return playback;
}

export const usePlaybackState = (playback, select) =>
  useStore(playback.store, select);

/** The last voice and speed, and the person's own readings in that voice's language. */
export function useVoiceSettings() {
  const [voiceId, setVoiceId] = usePreference(VOICE);
  const [speed, setSpeed] = usePreference(SPEED);
  const voice = findVoice(voiceId);
  const [choices, setChoices] = usePreference(
    `readingChoices:${voice.language}`,
  );
  const choose = choice => setChoices(withChoice(choices, choice));
  return { voice, setVoiceId, speed, setSpeed, choices, choose };
}

export const useClip = id =>
  useLocalQuery({
    key: ['clip', id],
    tables: ['clips'],
    read: () => readClip(id),
  }).data;

/** A request for each of `texts`, the clip of each or null, and the price of the rest. */
export function useSpeechRequests(texts, { voice, choices }) {
  const requests = useMemo(
    () => texts.map(text => ({ text, voiceId: voice.id, choices })),
    [texts, voice, choices],
  );
  const { data: clips = [] } = useLocalQuery({
    key: ['clipsFor', requests],
    tables: ['clips'],
    read: () => Promise.all(requests.map(request => findClip(request))),
    gcTime: 0,
  });
  // A clip that met a fault may never have been charged.
  const price = texts
    .filter((_, i) => !clips[i] || clips[i].error)
    .reduce((sum, text) => sum + speechPrice(text), 0);
  return { requests, clips, price };
}

/** How a request will be read, asked for once the typing rests. */
export function useReading(request) {
  const [rested, setRested] = useState(request.text);
  useEffect(() => {
    const timer = setTimeout(() => setRested(request.text), TYPING_REST_MS);
    return () => clearTimeout(timer);
  }, [request.text]);
  const asked = { ...request, text: rested };
  return useQuery({
    queryKey: ['reading', asked],
    queryFn: ({ signal }) => readingOf(asked, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
