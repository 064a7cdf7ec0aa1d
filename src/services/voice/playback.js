// The app's one player of speech. It outlives the screen that started it.
import { create } from 'zustand';
import { isCancelled, isWaiting } from '../../../core/failures';
import { prepareRequest } from '../../api/http';
import { openSpeechOutput } from '../device/speechOutput';
import { inBackground, readWork } from '../runner';
import { claimSound } from '../sound';
import { workspace } from '../workspace';
import { addClip, findClip, readClip, savePlace } from './clipStore';
import { streamSpeech } from './liveSpeech';
import { followSpeed, orderClip, SPEECH } from './making';
import { locate, startOf, totalSeconds } from './timeline';

// The next piece of a long text is bought this long before it is due.
const NEARLY_SEC = 20;

const BETWEEN_PIECES = {
  clip: null,
  // 'live' is played here as it is made; a 'file' is played by the media view.
  source: null,
  parts: null,
  position: 0,
  // A new object for each seek in a file.
  seekTo: null,
  waiting: false,
  // When speech that is made too slowly will begin.
  startsAt: null,
};

/**
 * `status` is idle, playing or paused. `origin` is `{key, title?, tab, route}`, the screen
 * that started it, and `piece` and `text` say which of its requests is being heard.
 */
export const usePlayer = create(() => ({
  ...BETWEEN_PIECES,
  status: 'idle',
  origin: null,
  piece: 0,
  text: '',
  speed: 1,
  error: null,
}));
const { getState: get, setState: set } = usePlayer;

// The requests being played, with the output and the stream that serve them.
let session = null;

/** The request's clip, with a file to play or parts to fetch. A saved one needs no server. */
async function obtain(request, speed) {
  const known = await (request.id ? readClip(request.id) : findClip(request));
  if (known?.filePath || (request.id && !known)) {
    return known;
  }
  // Throws when signed out or offline, before anything is saved.
  prepareRequest();
  if (known) {
    await followSpeed(known.id, speed);
  }
  return orderClip(known ?? (await addClip(request, speed)), { isNew: !known });
}

function obtainPiece(current, piece) {
  current.obtained[piece] ??= obtain(current.requests[piece], get().speed);
  return current.obtained[piece];
}

function keepPlace(current) {
  const { clip, parts, position } = get();
  const part = locate(parts, position).index;
  if (part !== current.place?.part || clip.id !== current.place.clipId) {
    current.place = { clipId: clip.id, part };
    inBackground(() => savePlace(current.place, current.space));
  }
}

function advance(changes) {
  set(changes);
  keepPlace(session);
  const { status, waiting, parts, position, speed, piece } = get();
  const isNearEnd = (totalSeconds(parts) - position) / speed < NEARLY_SEC;
  const isSounding = status === 'playing' && !waiting;
  if (isSounding && isNearEnd && session.requests[piece + 1]) {
    // A fault shows when that piece's turn comes.
    obtainPiece(session, piece + 1).catch(() => {});
  }
}

function closeLive() {
  if (session?.live) {
    session.live.close();
    session.live = null;
  }
}

export function stop(error = null) {
  const ended = session;
  closeLive();
  session = null;
  ended?.release();
  inBackground(() => ended?.output.close());
  set({
    ...BETWEEN_PIECES,
    status: 'idle',
    error: error && !isCancelled(error) ? error : null,
  });
}

function playFile(clip, position) {
  closeLive();
  const { parts } = clip;
  const source = 'file';
  set({
    ...BETWEEN_PIECES,
    clip,
    source,
    parts,
    position,
    seekTo: { position },
  });
  keepPlace(session);
}

/** A part did not come. The file will do; otherwise wait for as long as the sender tries. */
async function recover(current, isSilent) {
  const { live } = current;
  const { id } = get().clip;
  const [clip, work] = await Promise.all([readClip(id), readWork(SPEECH, id)]);
  if (live !== current.live) {
    return;
  }
  if (clip?.filePath) {
    const { index, offset } = locate(get().parts, get().position);
    playFile(clip, startOf(clip.parts, index) + offset);
  } else if (!work || (isSilent && hasGivenUp(work))) {
    stop();
  }
}

const hasGivenUp = ({ state, error }) =>
  state === 'failed' || (error && isWaiting(error));

async function playPiece(current, piece, part = 0) {
  closeLive();
  const { text } = current.requests[piece];
  set({ ...BETWEEN_PIECES, piece, text, waiting: true });
  try {
    const clip = await obtainPiece(current, piece);
    if (current !== session) {
      return;
    }
    if (!clip) {
      stop();
    } else if (clip.filePath) {
      playFile(clip, startOf(clip.parts, part));
    } else {
      set({ clip, source: 'live', parts: clip.parts });
      current.live = streamSpeech(clip, current.output, {
        speed: () => get().speed,
        onChange: advance,
        onEnd: finishPiece,
        onFault: isSilent => recover(current, isSilent),
      });
      current.live.seek(startOf(clip.parts, part));
    }
  } catch (error) {
    if (current === session) {
      stop(error);
    }
  }
}

export function finishPiece() {
  const current = session;
  const next = get().piece + 1;
  if (current?.requests[next]) {
    playPiece(current, next);
  } else if (current) {
    inBackground(() =>
      savePlace({ ...current.place, part: null }, current.space),
    );
    stop();
  }
}

/**
 * Speaks `requests` in turn, from a `piece` and its `part`, saving a clip for each. One is
 * a clip, or `{text, voiceId, roles, choices, skipUnsayable?, credits?}`.
 */
export function speak(requests, { origin, speed, piece = 0, part = 0 }) {
  stop();
  const current = {
    requests,
    space: workspace(),
    obtained: [],
    live: null,
    release: claimSound(pause),
    // Opened at once, since a browser lets sound start only during a press.
    output: openSpeechOutput(seconds => current.live?.played(seconds)),
  };
  current.output.setRate(speed);
  session = current;
  set({ status: 'playing', origin, speed });
  return playPiece(current, piece, part);
}

export function pause() {
  if (session) {
    set({ status: 'paused' });
    inBackground(session.output.pause);
  }
}

export function resume() {
  if (session) {
    session.release = claimSound(pause);
    set({ status: 'playing' });
    inBackground(session.output.resume);
  }
}

export function seek(to) {
  const { source, parts } = get();
  const position = source && Math.max(0, Math.min(to, totalSeconds(parts)));
  if (source === 'live') {
    session.live.seek(position);
  } else if (source === 'file') {
    set({ position, seekTo: { position } });
    keepPlace(session);
  }
}

export function setSpeed(speed) {
  set({ speed });
  session?.output.setRate(speed);
}

/** The slider has come to rest. */
export function keepSpeed(speed) {
  if (get().source === 'live') {
    session.live.speedChanged();
    inBackground(() => followSpeed(get().clip.id, speed));
  }
}

export const startNow = () => session?.live?.hurry();

/** The media view's report. */
export const filePlayed = position =>
  get().source === 'file' && advance({ position });

export function forgetError(key) {
  if (get().error && get().origin.key === key) {
    set({ error: null });
  }
}
