import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { castRoles, findLabels, findNames } from '../../core/dialogue';
import { speechPrice } from '../../core/prices';
import { MAX_READING_CHOICES } from '../../core/speechText';
import { findVoice, VOICE_LANGUAGES } from '../../core/voices';
import { findClip } from '../services/voice/clipStore';
import { readingOf, withChoice } from '../services/voice/readings';
import {
  choicesName,
  getPreference,
  setPreference,
  usePreferences,
  valueOf,
} from '../stores/preferences';
import { useLocalQuery } from './useLocalQuery';
import { usePreference } from './usePreference';

const TYPING_REST_MS = 350;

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
