import { createStore } from 'zustand';
import { isCancelled } from '../../../core/failures';
import { prepareRequest } from '../../api/http';
import { useSession } from '../../stores/session';
import { openSpeechOutput } from '../device/speechOutput';
import { inBackground } from '../resume';
import { withRetries } from '../retries';
import { workspace } from '../workspace';
import { findClip, findOrAddClip, readClip } from './clipStore';
import { streamSpeech } from './liveSpeech';
import { followSpeed, makeClip } from './making';
import { requestSpeech } from './requests';

const IDLE = {
  status: 'idle',
  // Which of the requests is being heard, and its clip.
  piece: 0,
  clip: null,
  // 'live' is played here as it is made; a 'file' is played by the screen's media view.
  source: null,
  parts: null,
  position: 0,
  // A new object for each seek in a file.
  seekTo: null,
  waiting: false,
  retryAt: null,
  error: null,
};

let stopLastPlayback = null;

function canSend() {
  const { token, online } = useSession.getState();
  return token !== null && online;
}

/** Finds or saves the request's clip and, unless its file will do, starts making it. */
async function prepare(request, speed, onWait) {
  const known = await findClip(request);
  if (known?.filePath && (known.speed === speed || !canSend())) {
    return { clip: known };
  }
  // Throws when signed out or offline, before anything is saved.
  prepareRequest();
  const { signal } = workspace();
  const clip = known ?? (await findOrAddClip({ ...request, speed }));
  const firstRequest = withRetries(() => requestSpeech(clip, signal), {
    signal,
    onWait,
  });
  const made = makeClip(clip.id, { speed, firstRequest });
  // Settled, since nothing may wait for it: the clip's row keeps any fault.
  const settled = Promise.allSettled([made]);
  try {
    return { clip, parts: (await firstRequest).parts, settled };
  } catch (error) {
    await settled;
    if (known?.filePath) {
      return { clip: known };
    }
    throw error;
  }
}

/**
 * One screen's player: a store of `IDLE`'s shape, with `speed` and the actions below.
 * `status` is idle, playing or paused. Starting one player stops any other.
 */
export function createPlayback() {
  const store = createStore(() => ({ ...IDLE, speed: 1 }));
  const { getState: get, setState: set } = store;
  // The requests being played, with the output and the stream that serve them.
  let session = null;

  function stop(error = null) {
    const ended = session;
    session = null;
    if (ended) {
      ended.live?.close();
      inBackground(() => ended.output?.close());
    }
    set({ ...IDLE, error: error && !isCancelled(error) ? error : null });
  }

  const whileCurrent = (current, act) => value =>
    current === session ? act(value) : undefined;

  // Each piece is asked for once the one before is made, so Stop ends the spending.
  function preparePiece(current, piece) {
    current.prepared[piece] ??= (async () => {
      const onWait = whileCurrent(current, ({ retryAt }) => set({ retryAt }));
      const ready = await prepare(current.requests[piece], get().speed, onWait);
      Promise.resolve(ready.settled).then(
        whileCurrent(current, ([outcome] = []) => {
          if (piece + 1 < current.requests.length && !outcome?.reason) {
            // A fault shows when that piece's turn comes, and it is tried again.
            preparePiece(current, piece + 1).catch(() => {
              delete current.prepared[piece + 1];
            });
          }
        }),
      );
      return ready;
    })();
    return current.prepared[piece];
  }

  function playFile(clip, position) {
    session.live?.close();
    session.live = null;
    const seekTo = { position };
    set({ clip, source: 'file', parts: clip.parts, position, seekTo });
    set({ waiting: false, retryAt: null });
  }

  async function fallBack(current, error) {
    const clip = await readClip(get().clip.id);
    if (current === session) {
      return clip?.filePath ? playFile(clip, get().position) : stop(error);
    }
  }

  async function playPiece(current, piece) {
    current.live?.close();
    current.live = null;
    set({ ...IDLE, status: get().status, piece, waiting: true });
    try {
      const { clip, parts } = await preparePiece(current, piece);
      if (current !== session) {
        return;
      }
      if (!parts) {
        playFile(clip, 0);
        return;
      }
      set({ clip, source: 'live', parts, retryAt: null });
      current.live = streamSpeech(clip, parts, current.output, {
        onChange: whileCurrent(current, set),
        onEnd: finishPiece,
        onError: error => inBackground(() => fallBack(current, error)),
      });
      current.live.seek(0);
    } catch (error) {
      whileCurrent(current, stop)(error);
    }
  }

  function finishPiece() {
    const next = get().piece + 1;
    if (next < session?.requests?.length) {
      playPiece(session, next);
    } else {
      stop();
    }
  }

  function begin(started, speed) {
    stopLastPlayback?.();
    stopLastPlayback = stop;
    session = started;
    set({ ...IDLE, status: 'playing', speed });
  }

  const actions = {
    /** Speaks `[{text, voiceId, choices, skipUnsayable?}]` in turn, saving a clip for each. */
    speak(requests, speed, firstPiece = 0) {
      const current = { requests, prepared: [], live: null };
      // Opened at once, since a browser lets sound start only during a press.
      current.output = openSpeechOutput(seconds =>
        current.live?.played(seconds),
      );
      current.output.setRate(speed);
      begin(current, speed);
      return playPiece(current, firstPiece);
    },

    replay(clip, speed, position = 0) {
      begin({}, speed);
      playFile(clip, position);
    },

    pause() {
      set({ status: 'paused' });
      inBackground(() => session?.output?.pause());
    },

    resume() {
      set({ status: 'playing' });
      inBackground(() => session?.output?.resume());
    },

    seek(position) {
      if (session?.live) {
        session.live.seek(position);
      } else if (get().source === 'file') {
        set({ position, seekTo: { position } });
      }
    },

    setSpeed(speed) {
      set({ speed });
      session?.output?.setRate(speed);
    },

    /** The slider has come to rest. */
    keepSpeed(speed) {
      if (get().source === 'live') {
        inBackground(() => followSpeed(get().clip.id, speed));
      }
    },

    /** The media view's reports. */
    filePlayed: position => get().source === 'file' && set({ position }),
    finishPiece,

    stop,
  };
  return { store, ...actions };
}

/** Silences whichever player is sounding, as before a voice's preview. */
export const stopPlayback = () => stopLastPlayback?.();
