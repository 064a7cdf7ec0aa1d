import { createStore } from 'zustand';
import { MAX_AUDIO_SEC } from '../../../core/limits';
import { minuteOfWindow, TRANSLATION_WINDOW_SEC } from '../../../core/prices';
import { FREE_TAIL_SEC } from '../../../core/segmentGrid';
import { WINDOWS_AHEAD } from '../../../core/watch';
import { refreshCredits } from '../queryClient';
import { withRetries } from '../runner';
import { idFromName, SILENCE } from './videos';

const NEARLY_THERE_SEC = 5;

export const windowAt = seconds => Math.floor(seconds / TRANSLATION_WINDOW_SEC);

export const lastWindowOf = durationSec =>
  Math.max(0, windowAt(Math.min(durationSec, MAX_AUDIO_SEC) - FREE_TAIL_SEC));

/**
 * Keeps captions a little ahead of the place given to `follow`, one request at a time, and
 * buys only minutes that play. `store` holds `{captions, error}`. An error halts it until `retry`
 * or another minute, but a window in a language that is not offered is a caption with `refusal`.
 */
export function createCaptioner(video, target) {
  const watchId = idFromName(`${video.key} ${target}`);
  const store = createStore(() => ({ captions: {}, error: null }));
  const played = new Set();
  let minute = null;
  let wanted = [];
  let running = null;
  let halted = false;

  const nextWanted = () =>
    wanted.find(({ window }) => !store.getState().captions[window]);

  function fetchCaption({ window, ahead }, signal) {
    const skipSec = store.getState().captions[window - 1]?.nextSkipSec ?? 0;
    const request = { refKey: `${watchId}:${window}`, target, skipSec, ahead };
    return withRetries(() => video.translate(window, request, signal), {
      signal,
      onWait: ({ error }) => store.setState({ error }),
    }).catch(error => {
      if (error.code === 'pair_unsupported') {
        return { ...SILENCE, refusal: error };
      }
      throw error;
    });
  }

  async function work() {
    if (running || halted) {
      return;
    }
    const run = new AbortController();
    running = run;
    try {
      for (let next = nextWanted(); next; next = nextWanted()) {
        const caption = await fetchCaption(next, run.signal);
        store.setState(({ captions }) => ({
          captions: { ...captions, [next.window]: caption },
          error: null,
        }));
        refreshCredits();
      }
    } catch (error) {
      if (!run.signal.aborted) {
        halted = true;
        store.setState({ error });
      }
    } finally {
      running = running === run ? null : running;
    }
  }

  function stop() {
    running?.abort();
    running = null;
  }

  function retry() {
    stop();
    halted = false;
    store.setState({ error: null });
    work();
  }

  function follow({ seconds, durationSec, isPlaying }) {
    const last = lastWindowOf(durationSec);
    const current = Math.min(windowAt(seconds), last);
    const hasMoved = minute !== minuteOfWindow(current);
    minute = minuteOfWindow(current);
    if (isPlaying) {
      played.add(minute);
    }
    const isNearLast =
      isPlaying && last * TRANSLATION_WINDOW_SEC - seconds <= NEARLY_THERE_SEC;
    wanted = Array.from({ length: WINDOWS_AHEAD + 1 }, (_, ahead) => {
      const window = current + ahead;
      // The last window always pays its own way, or a short last minute would be free.
      return {
        window,
        ahead: window === last || minuteOfWindow(window) === minute ? 0 : ahead,
      };
    }).filter(
      ({ window, ahead }) =>
        window <= last &&
        (played.has(minuteOfWindow(window - ahead)) ||
          (window === last && isNearLast)),
    );
    if (hasMoved && store.getState().error) {
      retry();
    } else {
      work();
    }
  }

  return { store, follow, retry, stop };
}
