// A recording on disk: finished segments, and a journal of the open one.
import { Failure } from '../../../core/failures';
import { MAX_AUDIO_SEC } from '../../../core/limits';
import { BYTES_PER_SAMPLE } from '../../../core/wav';
import { assertRoomFor } from '../capture/room';
import { openSegmentCutter } from '../capture/segmentCutter';
import {
  appendFile,
  fileExists,
  readBytes,
  removeFile,
  writeFile,
} from '../device/files';
import { createLocalJob, eraseJob, jobFolder } from '../jobs';

async function openTake(account, jobId) {
  // Two files take turns. The next is written before the last segment is
  // queued, so a kill at any point leaves the one that the job's rows call for.
  const journal = index =>
    account.path(`${jobFolder(jobId)}/open-${index % 2}.pcm`);
  const cutter = await openSegmentCutter(account, jobId, (index, pcm) =>
    writeFile(journal(index), pcm),
  );

  /** Resolves to whether anything was recorded; a job without audio is deleted. */
  async function finish() {
    if (cutter.seconds() === 0) {
      await eraseJob(jobId, account);
      return false;
    }
    await cutter.finish();
    await removeFile(journal(0));
    await removeFile(journal(1));
    return true;
  }

  return { cutter, finish, openJournal: () => journal(cutter.index()) };
}

/** `append` throws when the recording must end; `finish` then keeps what there is. */
const writable = ({ cutter, finish, openJournal }) => ({
  finish,
  async append(pcm) {
    const index = cutter.index();
    await appendFile(openJournal(), pcm);
    await cutter.add(pcm);
    if (cutter.seconds() >= MAX_AUDIO_SEC) {
      throw new Failure('recording_limit');
    }
    if (cutter.index() > index) {
      await assertRoomFor(0);
    }
  },
});

export async function startTake(account, { id, title }) {
  await assertRoomFor(0);
  await createLocalJob({
    id,
    source: 'record',
    title,
    isSilent: true,
    charged: 0,
  });
  const take = await openTake(account, id);
  await writeFile(take.openJournal(), '');
  return writable(take);
}

/** Takes up a take that was never stopped, from its journal. */
export async function reopenTake(account, jobId) {
  const take = await openTake(account, jobId);
  if (await fileExists(take.openJournal())) {
    const pcm = await readBytes(take.openJournal());
    const tornBytes = pcm.length % BYTES_PER_SAMPLE;
    await take.cutter.add(pcm.subarray(0, pcm.length - tornBytes));
  }
  return writable(take);
}

export const recoverTake = async (account, jobId) =>
  (await reopenTake(account, jobId)).finish();
