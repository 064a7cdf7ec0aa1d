import { getVoices, postSpeech } from '../../api/speech';
import { queryClient, refreshCredits } from '../queryClient';
import { withRetries } from '../retries';

const WAKE_EVERY_MS = 5 * 60 * 1000;

/** Has the model load while the person types. If this fails, Play will say why. */
export function wakeVoices() {
  queryClient.prefetchQuery({
    queryKey: ['voices'],
    queryFn: getVoices,
    staleTime: WAKE_EVERY_MS,
  });
}

/** Asks for a clip's speech. The first time charges; a repeat, or a redo after a refund, is free. */
export const requestSpeech = (
  { id, text, voiceId, choices, skipUnsayable },
  signal,
) =>
  postSpeech(
    { refKey: id, text, voiceId, choices, skipUnsayable },
    signal,
  ).finally(() => {
    refreshCredits();
  });

/** The server's answers that charge nothing and that no retry will change. */
export const isRefusal = ({ status }) => [400, 402, 422].includes(status);

/**
 * Calls `get` until it gives something: the server holds each call while it works.
 * After a fault, or if the speech has expired, the speech is asked for again first.
 */
export function whenMade(clip, get, { signal, onWait }) {
  let isRequested = true;
  const attempt = async () => {
    const isFirstTry = isRequested;
    try {
      if (!isRequested) {
        await requestSpeech(clip, signal);
        isRequested = true;
      }
      let answer = await get();
      while (!answer) {
        answer = await get();
      }
      return answer;
    } catch (error) {
      isRequested = false;
      if (error.status === 404 && isFirstTry) {
        return attempt();
      }
      throw error;
    }
  };
  return withRetries(attempt, { signal, onWait });
}
