// The one sender of speech requests. It carries a clip from its saved request to its file.
import { clipEndpoint, getVoices, postSpeech } from '../../api/speech';
import { removeFile } from '../device/files';
import { downloadFile } from '../downloads';
import { queryClient, refreshCredits } from '../queryClient';
import { deleteNow, readWork, runWork, startWork } from '../runner';
import { workspace } from '../workspace';
import { clipFolder, readClip, titleOf } from './clipStore';
import { totalSeconds } from './timeline';

export const SPEECH = 'speech';
const WAKE_EVERY_MS = 5 * 60 * 1000;

// Those waiting for the server to take a request: `{id, resolve}`.
const followers = new Set();
// By clip: the answer to a request that left while its work was being stored.
const headStarts = new Map();

/** The first time charges; a repeat, or a redo after a refund, is free. */
async function send(
  { id, text, voiceId, roles, choices, skipUnsayable },
  task,
) {
  const request = { refKey: id, text, voiceId, roles, choices, skipUnsayable };
  return (await postSpeech(request, task.signal)).parts;
}

async function begin(clip, task) {
  const { id, db } = task;
  const early = headStarts.get(id);
  headStarts.delete(id);
  const parts = await (early ?? send(clip, task));
  if (!clip.filePath) {
    await db.update(
      'clips',
      { id },
      { parts: JSON.stringify(parts), credits: 0 },
    );
  }
  followers.forEach(follower => follower.id === id && follower.resolve());
  refreshCredits();
  // A speech that fails each time is also accepted each time, and must run out of retries.
  if (!(await readWork(SPEECH, id, db))?.error?.status) {
    await task.advanced();
  }
}

/** The slider may move while the server works, and the clip takes its last place. */
async function download(task, wantedSpeed) {
  const { id, path, signal } = task;
  for (;;) {
    const speed = await wantedSpeed();
    const filePath = `${clipFolder(id)}/${speed}x.m4a`;
    const { status } = await downloadFile(
      clipEndpoint(id, speed),
      path(filePath),
      { signal },
    );
    if (status === 200 && speed === (await wantedSpeed())) {
      return { speed, filePath };
    }
    await removeFile(path(filePath));
  }
}

/** Its `input` is `{speed}` for a finished clip that is to be saved at another speed. */
export const speechKind = {
  name: SPEECH,
  unfinished: db => db.all('SELECT id FROM clips WHERE filePath IS NULL'),

  async describe(db, id) {
    const clip = await readClip(id, { db });
    return clip && { title: titleOf(clip), credits: clip.credits };
  },

  async run(task) {
    const { id, db, input, path } = task;
    const clip = await readClip(id, task);
    if (
      !clip ||
      (clip.filePath && clip.speed === (input?.speed ?? clip.speed))
    ) {
      return;
    }
    await begin(clip, task);
    const file = await download(
      task,
      async () => input?.speed ?? (await readClip(id, task)).speed,
    );
    // The parts' lengths are exact only now that all are made.
    const parts = await send(clip, task);
    await db.update(
      'clips',
      { id },
      {
        ...file,
        durationSec: totalSeconds(parts) / file.speed,
        parts: JSON.stringify(parts),
      },
    );
    if (clip.filePath) {
      await removeFile(path(clip.filePath));
    }
  },
};

/** The server will never take this text. Nothing was charged. */
const isRefusal = ({ status }) => status === 400 || status === 422;

/**
 * Asks for a clip to be made, and resolves to it as soon as its parts can be fetched.
 * One that `isNew` is sent at once, since its row alone brings it back after a relaunch.
 */
export async function orderClip(clip, { isNew }) {
  const { id } = clip;
  const space = workspace();
  if (isNew && !headStarts.has(id)) {
    headStarts.set(id, send(clip, space));
    // The run meets any fault.
    headStarts.get(id).catch(() => {});
  }
  const follower = { id };
  const taken = new Promise(resolve => (follower.resolve = resolve));
  followers.add(follower);
  const made = runWork(SPEECH, id);
  const before = readClip(id, space).then(now => (now?.parts ? null : taken));
  try {
    await Promise.race([made, before]);
    return await readClip(id, space);
  } catch (error) {
    if (isRefusal(error) && !space.signal.aborted) {
      await deleteNow('clip', id);
    }
    throw error;
  } finally {
    followers.delete(follower);
    headStarts.delete(id);
  }
}

/** Free. */
export const saveAtSpeed = (id, speed) =>
  startWork(SPEECH, id, { input: { speed } });

/** A clip that is still being made follows the slider, across a relaunch too. */
export const followSpeed = (id, speed) =>
  workspace().db.run(
    'UPDATE clips SET speed = ? WHERE id = ? AND filePath IS NULL',
    [speed, id],
  );

/** Has the model load while the person types. If this fails, Play will say why. */
export function wakeVoices() {
  queryClient.prefetchQuery({
    queryKey: ['voices'],
    queryFn: getVoices,
    staleTime: WAKE_EVERY_MS,
  });
}
