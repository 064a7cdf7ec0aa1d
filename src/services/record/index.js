import i18n from 'i18next';
import { describeError, translate } from '../../i18n';
import { toast } from '../../stores/dialogs';
import { IDLE_RECORDER, useRecorder } from '../../stores/recorder';
import { formatMoment } from '../../utils/format';
import { newId } from '../device/ids';
import { refreshTables } from '../queryClient';
import { inBackground, isLeaving } from '../runner';
import { workspace } from '../workspace';
import { openSession } from './session';
import { recoverTake } from './take';

let active = null;
let isHeld = false;

async function endForFault(error) {
  const jobId = await stopRecording();
  useRecorder.setState({ jobId, error });
  toast(describeError(error));
}

export async function startRecording() {
  if (active) {
    return;
  }
  const job = {
    id: newId(),
    title: translate('record:jobTitle', {
      moment: formatMoment(Date.now(), i18n.language),
    }),
  };
  useRecorder.setState({ ...IDLE_RECORDER, phase: 'starting', jobId: job.id });
  const opening = openSession(workspace(), job, error =>
    inBackground(() => endForFault(error)),
  );
  active = { jobId: job.id, opening, closing: null };
  try {
    await opening;
    useRecorder.setState({ phase: active.closing ? 'saving' : 'recording' });
  } catch (error) {
    active = null;
    useRecorder.setState(IDLE_RECORDER);
    throw error;
  }
}

export const pauseRecording = async () => (await active.opening).pause();

export const resumeRecording = async () => (await active.opening).resume();

async function close({ jobId, opening }) {
  useRecorder.setState({ phase: 'saving' });
  try {
    return (await (await opening).close()) ? jobId : null;
  } finally {
    active = null;
    useRecorder.setState(IDLE_RECORDER);
    // A recording that could not be closed is now one to recover.
    refreshTables(new Set(['jobs']));
  }
}

/** Resolves to the job's id, or to null when nothing was recorded. */
export async function stopRecording() {
  return active && (active.closing ??= close(active));
}

/** Recordings without a stop marker, oldest first. */
export async function readUnstoppedRecordings() {
  return workspace().db.all(
    `SELECT id, title FROM jobs
     WHERE source = 'record' AND segmentCount IS NULL AND NOT accepted AND id IS NOT ?
     AND NOT ${isLeaving('id')} ORDER BY createdAt`,
    [active?.jobId],
  );
}

/** Resolves to whether it held any audio. */
export const recoverRecording = jobId => recoverTake(workspace(), jobId);

/** The microphone stays on while `move()` takes the recording's files to another account. */
export async function holdRecording(move) {
  const session =
    active?.closing === null && (await active.opening.catch(() => null));
  if (!session) {
    return move();
  }
  isHeld = true;
  await session.hold(move).finally(() => (isHeld = false));
}

export async function leaveRecorder() {
  if (!isHeld) {
    await stopRecording();
    useRecorder.setState(IDLE_RECORDER);
  }
}

export async function stopRecordingOf(jobId) {
  if (active?.jobId === jobId) {
    await stopRecording();
  }
}
