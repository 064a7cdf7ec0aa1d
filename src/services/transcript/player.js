import { createStore } from 'zustand';
import { isCancelled } from '../../../core/failures';
import { segmentCountOf, segmentIndexAt } from '../../../core/segmentGrid';
import { SPEECH_RATE } from '../../../core/wav';
import { openSpeechOutput } from '../device/speechOutput';
import { inBackground } from '../runner';
import { claimSound } from '../sound';
import { workspace } from '../workspace';
import { readDuration, readSamples, segmentFile } from './audio';

const READ_SEC = 4;
// Enough for the next piece to be read, even at twice the speed.
const AHEAD_SEC = 6;
const SAVE_EVERY_SEC = 5;
// Word times are close, not exact.
export const MARGIN_SEC = 0.15;

/**
 * Plays a job's audio from end to end. `store` holds `{playing, waiting, position, jumps, error}`;
 * `jumps` counts the times that the position was set rather than reached.
 */
export function createPlayer(jobId) {
  const { db, signal } = workspace();
  const store = createStore(() => ({
    playing: false,
    waiting: false,
    position: 0,
    jumps: 0,
    error: null,
  }));
  const { getState: get, setState: set } = store;
  let output = null;
  let release = null;
  let rate = 1;
  let savedAt = 0;
  // One unbroken stretch of playing, counted in samples of the job.
  let run = null;

  function savePlace() {
    savedAt = get().position;
    if (!signal.aborted) {
      inBackground(() =>
        db.run(
          'INSERT OR REPLACE INTO listeningPlaces SELECT id, ? FROM jobs WHERE id = ?',
          [savedAt, jobId],
        ),
      );
    }
  }

  function pause(error = null) {
    if (run) {
      run = null;
      release();
      output.restart();
      inBackground(output.pause);
      set({
        playing: false,
        waiting: false,
        error: error && !isCancelled(error) ? error : null,
      });
      savePlace();
    }
  }

  /** What has been read is heard to its end before a fault, or the end itself, stops the player. */
  function settle(current) {
    const isDry = current.played >= current.read;
    if (isDry && current.isSpent) {
      pause(current.error);
    } else if (isDry !== get().waiting) {
      set({ waiting: isDry });
    }
  }

  async function fetchAhead(seconds) {
    const index = segmentIndexAt(seconds) + 1;
    if (index < segmentCountOf(await readDuration(jobId, db))) {
      await segmentFile(jobId, index);
    }
  }

  async function feed(current) {
    if (current.isReading) {
      return;
    }
    current.isReading = true;
    while (
      current === run &&
      !current.isSpent &&
      current.read - current.played < AHEAD_SEC * SPEECH_RATE
    ) {
      const most = Math.min(READ_SEC * SPEECH_RATE, current.to - current.read);
      const samples = await readSamples(jobId, current.read, most).catch(
        error => {
          current.error = error;
          return [];
        },
      );
      if (current !== run) {
        return;
      }
      current.read += samples.length;
      current.isSpent = samples.length === 0 || current.read >= current.to;
      if (samples.length > 0) {
        output.add(samples);
        // A fault here shows when that segment's turn comes.
        Promise.allSettled([
          current.isSpent || fetchAhead(current.read / SPEECH_RATE),
        ]);
      }
      settle(current);
    }
    current.isReading = false;
  }

  function onProgress(seconds) {
    const current = run;
    if (current) {
      current.played = current.from + Math.round(seconds * SPEECH_RATE);
      set({ position: current.played / SPEECH_RATE });
      if (Math.abs(get().position - savedAt) >= SAVE_EVERY_SEC) {
        savePlace();
      }
      settle(current);
      feed(current);
    }
  }

  const jumpTo = seconds =>
    set(({ jumps }) => ({
      position: Math.max(0, seconds),
      error: null,
      jumps: jumps + 1,
    }));

  function play(fromSec = get().position, toSec = Infinity) {
    // Opened here, since a browser lets sound start only during a press.
    output ??= openSpeechOutput(onProgress, SPEECH_RATE);
    release = claimSound(pause);
    output.restart();
    output.setRate(rate);
    inBackground(output.resume);
    jumpTo(fromSec);
    const [from, to] = [get().position, toSec].map(seconds =>
      Math.round(seconds * SPEECH_RATE),
    );
    run = { from, to, read: from, played: from };
    set({ playing: true, waiting: true });
    feed(run);
  }

  return {
    store,
    play,
    pause: () => pause(),

    /** Plays a line or a word, `{start, end}`, and stops. */
    playSpan: ({ start, end }) => play(start - MARGIN_SEC, end + MARGIN_SEC),

    /** Whether it is playing on, rather than through one span. */
    isPlayingOn: () => run?.to === Infinity,

    seek(seconds) {
      if (run) {
        play(seconds);
      } else {
        jumpTo(seconds);
        savePlace();
      }
    },

    setRate(next) {
      rate = next;
      output?.setRate(rate);
    },

    /** Goes back to where the person left off, unless they have already gone elsewhere. */
    async restorePlace() {
      const place = await db.get(
        'SELECT seconds FROM listeningPlaces WHERE jobId = ?',
        [jobId],
      );
      if (place?.seconds > 0 && get().jumps === 0) {
        jumpTo(place.seconds);
      }
    },

    close() {
      pause();
      const closing = output;
      output = null;
      inBackground(() => closing?.close());
    },
  };
}
