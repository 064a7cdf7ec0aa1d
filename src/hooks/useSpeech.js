import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { castRoles, findLabels, findNames } from '../../core/dialogue';
import { speechPrice } from '../../core/prices';
import { MAX_READING_CHOICES } from '../../core/speechText';
import { findVoice, VOICE_LANGUAGES } from '../../core/voices';
import { findClip, readClip, readPlace } from '../services/voice/clipStore';
import { speak, usePlayer } from '../services/voice/playback';
import { readingOf, withChoice } from '../services/voice/readings';
import { startOf, totalSeconds } from '../services/voice/timeline';
import {
  getPreference,
  setPreference,
  usePreferences,
  valueOf,
} from '../stores/preferences';
import { useLocalQuery } from './useLocalQuery';
import { usePreference } from './usePreference';

const TYPING_REST_MS = 350;
// Anything shorter is simply heard again from its start.
const LONG_CLIP_SEC = 60;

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
    useShallow(({ origin, status, piece, speed, error }) =>
      origin?.key === key
        ? { isActive: status !== 'idle', piece, speed, error }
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
  if (!parts || data.part === null) {
    return null;
  }
  const isLong = totalSeconds(parts) >= LONG_CLIP_SEC;
  const part = isLong ? data.part : 0;
  return piece + part > 0
    ? { piece, part, position: startOf(parts, part) }
    : null;
}

/** The people of `text` if it reads as a dialogue, and their `roles` once that is accepted. */
export function useDialogue(text, voice) {
  const [chosen, setChosen] = usePreference('dialogueVoices');
  const { names, roles } = useMemo(() => {
    const found = findNames(text);
    const isAccepted = Object.keys(chosen).some(name => found.includes(name));
    return {
      names: found,
      roles: isAccepted ? castRoles(found, voice, chosen) : [],
    };
  }, [text, voice, chosen]);
  const give = list =>
    setChosen({
      ...chosen,
      ...Object.fromEntries(list.map(({ name, voiceId }) => [name, voiceId])),
    });
  return {
    names,
    roles,
    accept: () => give(castRoles(names, voice, chosen)),
    recast: (name, voiceId) => give([...roles, { name, voiceId }]),
    decline: () =>
      setChosen(
        Object.fromEntries(
          Object.entries(chosen).filter(([name]) => !names.includes(name)),
        ),
      ),
  };
}

const choicesName = language => `readingChoices:${language}`;

/** Remembers `choice` for a token of the reading; with none, forgets what was chosen. */
export function chooseReading(token, choice) {
  const name = choicesName(token.language);
  return setPreference(name, withChoice(getPreference(name), token, choice));
}

/** A piece begins in the voice that ended the one before, unless it opens with a name. */
function firstVoices(texts, voiceId, roles) {
  let speaking = voiceId;
  return texts.map(text => {
    const turns = (roles.length > 0 ? findLabels(text) : []).flatMap(label => {
      const role = roles.find(({ name }) => name === label.name);
      return role ? { ...role, ...label } : [];
    });
    const first = turns[0]?.start === 0 ? turns[0].voiceId : speaking;
    speaking = turns[turns.length - 1]?.voiceId ?? speaking;
    return first;
  });
}

/** A request for each of `texts`, the clip of each or null, and the price of the rest. */
export function useSpeechRequests(texts, voice, roles) {
  const lists = usePreferences(
    useShallow(state =>
      VOICE_LANGUAGES.map(language => valueOf(state, choicesName(language))),
    ),
  );
  const requests = useMemo(
    () =>
      firstVoices(texts, voice.id, roles).map((voiceId, index) => {
        const [own, ...others] = new Set(
          [{ voiceId }, ...roles].map(role => findVoice(role.voiceId).language),
        );
        const listOf = language => lists[VOICE_LANGUAGES.indexOf(language)];
        const choices = [
          ...others.flatMap(language =>
            listOf(language).map(choice => ({ ...choice, language })),
          ),
          ...listOf(own),
        ].slice(-MAX_READING_CHOICES);
        return { text: texts[index], voiceId, roles, choices };
      }),
    [texts, voice, roles, lists],
  );
  const { data: clips = [] } = useLocalQuery({
    key: ['clipsFor', requests],
    tables: ['clips', 'work'],
    read: () => Promise.all(requests.map(findClip)),
    gcTime: 0,
  });
  const price = texts.reduce(
    (sum, text, i) => sum + (clips[i]?.credits ?? speechPrice(text)),
    0,
  );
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
