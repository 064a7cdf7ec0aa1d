// Carries a clip from its saved request to its file, whichever screen is open.
import { isCancelled, isPassing, isWaiting } from '../../../core/failures';
import { clipEndpoint } from '../../api/speech';
import { removeFile } from '../device/files';
import { downloadFile } from '../downloads';
import { storedError } from '../jobs/jobStore';
import { refreshCredits } from '../queryClient';
import { inBackground, onResume } from '../resume';
import { withRetries } from '../retries';
import { workspace } from '../workspace';
import {
  clipFolder,
  deleteClip,
  readClip,
  readUnfinishedClips,
} from './clipStore';
import { totalSeconds } from './timeline';
import { isRefusal, requestSpeech, whenMade } from './requests';

const running = new Map();

async function download(space, clip, task) {
  const { signal } = space;
  const fileAt = speed => `${clipFolder(clip.id)}/${speed}x.m4a`;
  // The slider may move while the server works; the clip takes its last place.
  const get = async () => {
    const speed = task.speed ?? clip.speed;
    const path = space.path(fileAt(speed));
    const endpoint = clipEndpoint(clip.id, speed);
    const { status } = await downloadFile(endpoint, path, { signal });
    if (status === 200 && speed !== (task.speed ?? speed)) {
      await removeFile(path);
      return null;
    }
    return status === 200 && { speed, filePath: fileAt(speed) };
  };
  return whenMade(clip, get, { signal });
}

async function make(space, id, task) {
  const { db, signal } = space;
  const clip = await readClip(id, space);
  if (!clip || (clip.filePath && clip.speed === (task.speed ?? clip.speed))) {
    return;
  }
  const request = () =>
    withRetries(() => requestSpeech(clip, signal), { signal });
  try {
    await db.update('clips', { id }, { error: null });
    await (task.firstRequest ?? request());
    const file = await download(space, clip, task);
    // The plan's lengths are exact only now that every part is made.
    const { parts } = await request();
    await db.update(
      'clips',
      { id },
      {
        ...file,
        durationSec: totalSeconds(parts) / file.speed,
        parts: JSON.stringify(parts),
      },
    );
    if (!(await readClip(id, space))) {
      await deleteClip(id, space);
    } else if (clip.filePath && clip.filePath !== file.filePath) {
      await removeFile(space.path(clip.filePath));
    }
  } catch (error) {
    if (!clip.filePath && !signal.aborted && !isCancelled(error)) {
      await (isRefusal(error)
        ? deleteClip(id, space)
        : db.update('clips', { id }, { error: storedError(error) }));
    }
    throw error;
  }
}

/**
 * Makes a clip, or makes a finished one again at another `speed`, which is free.
 * `firstRequest` is a request for its speech that is already on its way.
 * A refusal, which charges nothing, takes an unfinished clip away.
 */
export function makeClip(id, { speed, firstRequest } = {}) {
  const task = running.get(id) ?? { firstRequest };
  task.speed = speed ?? task.speed;
  if (!running.has(id)) {
    running.set(id, task);
    task.done = make(workspace(), id, task).finally(() => {
      running.delete(id);
      refreshCredits();
    });
  }
  return task.done;
}

/** A clip that is still being made follows the slider, across a relaunch too. */
export async function followSpeed(id, speed) {
  if (running.has(id)) {
    running.get(id).speed = speed;
  }
  await workspace().db.run(
    'UPDATE clips SET speed = ? WHERE id = ? AND filePath IS NULL',
    [speed, id],
  );
}

onResume(async () => {
  for (const { id, error } of await readUnfinishedClips()) {
    // A fault that the server reported waits for Retry; a lost connection does not.
    const mayResume =
      !error || isWaiting(error) || (isPassing(error) && !error.status);
    if (mayResume && !running.has(id)) {
      inBackground(() => makeClip(id));
    }
  }
});
