import { createStore } from 'zustand';
import { MAX_AUDIO_SEC } from '../../../core/limits';
import { TRANSLATION_WINDOW_SEC } from '../../../core/prices';
import { FREE_TAIL_SEC } from '../../../core/segmentGrid';
import { refreshCredits } from '../queryClient';
import { withRetries } from '../runner';
import { idFromName, SILENCE } from './videos';

// Enough to hide one slow window, without paying far beyond what is watched.
const WINDOWS_AHEAD = 2;

export const windowAt = seconds => Math.floor(seconds / TRANSLATION_WINDOW_SEC);

export const lastWindowOf = durationSec =>
  Math.max(0, windowAt(Math.min(durationSec, MAX_AUDIO_SEC) - FREE_TAIL_SEC));

/**
 * Keeps captions a little ahead of the window given to `follow`, one request at a
 * time. `store` holds `{captions, error}`. An error halts it until `retry`, except
 * that a window in a language that is not offered becomes a caption with `refusal`.
 */
export function createCaptioner(video, target) {
  const watchId = idFromName(`${video.key} ${target}`);
  const store = createStore(() => ({ captions: {}, error: null }));
  let wanted = [];
  let running = null;
  let halted = false;

  const nextWindow = () =>
    wanted.find(window => !store.getState().captions[window]);

  const fetchCaption = (window, signal) =>
    withRetries(
      () =>
        video.translate(
          { refKey: `${watchId}:${window}`, target, window },
          signal,
        ),
      {
        signal,
        onWait: ({ error }) => store.setState({ error }),
      },
    ).catch(error => {
      if (error.code === 'pair_unsupported') {
        return { ...SILENCE, refusal: error };
      }
      throw error;
    });

  async function work() {
    if (running || halted) {
      return;
    }
    const run = new AbortController();
    running = run;
    try {
      for (
        let window = nextWindow();
        window !== undefined;
        window = nextWindow()
      ) {
        const caption = await fetchCaption(window, run.signal);
        store.setState(({ captions }) => ({
          captions: { ...captions, [window]: caption },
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

  function follow(current, last) {
    wanted = Array.from(
      { length: WINDOWS_AHEAD + 1 },
      (_, ahead) => current + ahead,
    ).filter(window => window <= last);
    work();
  }

  function stop() {
    wanted = [];
    running?.abort();
    running = null;
  }

  function retry() {
    running?.abort();
    running = null;
    halted = false;
    store.setState({ error: null });
    work();
  }

  return { store, follow, retry, stop };
}
