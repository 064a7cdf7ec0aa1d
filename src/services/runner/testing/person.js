// What a person can do, each step noting in `items` what they have asked to pay.
// The prices are the spec's, worked out here and not by the app's code.
import { newProject } from '../../../../core/studio/project';
import { encodeWav } from '../../../../core/wav';
import { IDLE_RECORDER, useRecorder } from '../../../stores/recorder';
import { useSession } from '../../../stores/session';
import { NEXT_ORDER, PurchaseService } from '../../account/PurchaseService';
import { writeFile } from '../../device/files';
import { newId } from '../../device/ids';
import {
  addLocalSegment,
  createLinkJob,
  createLocalJob,
  jobFolder,
  readJobProgress,
  retryJob,
  stopJob,
  transcriptText,
} from '../../jobs';
import { wantCaptions } from '../../studio/autoCaptions';
import { insertProject } from '../../studio/projectStore';
import { startSummary } from '../../summaries';
import { addClip } from '../../voice/clipStore';
import { workspace } from '../../workspace';
import {
  deleteLater,
  deleteNow,
  keepAfterAll,
  readWaitingWork,
  readWork,
  resumeWork,
  startWork,
} from '..';
import { network } from './network';
import { breathe, phone } from './phone';

const SECOND_OF_AUDIO = encodeWav(new Int16Array(16000).fill(1));
const PACK = { id: 'hour', credits: 60 };
const UNDO_MS = 6000;
const VIDEO = {
  width: 640,
  height: 360,
  fps: 30,
  durationSec: 200,
  hasSound: true,
};

let videos = 0;

const pick = (list, n) => list[n % list.length];
export const kept = ({ items }) => items.filter(item => !item.isDeleted);
const jobsOf = world => kept(world).filter(item => item.sort === 'job');

/** They have asked for it again, so its charges may grow. */
const release = item => (item.heldAt = null);

async function addSegment(item, last) {
  const index = item.segments++;
  const path = `${jobFolder(item.id)}/${index}.wav`;
  await writeFile(workspace().path(path), SECOND_OF_AUDIO);
  item.price = Math.ceil(item.segments / 2);
  await addLocalSegment(item.id, { index, path, endSec: 30 * index + 1, last });
}

async function addLocalJob(world, source) {
  const id = await createLocalJob({ source, title: source });
  world.items.push({ sort: 'job', id, segments: 0, price: 0 });
  return world.items.at(-1);
}

export async function endRecording(world) {
  const { recording } = world;
  world.recording = null;
  useRecorder.setState(IDLE_RECORDER);
  if (recording && !recording.isDeleted) {
    await addSegment(recording, true);
  }
}

async function transcribedJob(world, n) {
  const job = pick(jobsOf(world), n);
  return job && (await transcriptText(job.id)) ? job : null;
}

async function remove(world, item, erase) {
  if (item === world.recording) {
    await endRecording(world);
  }
  await erase(item.sort, item.id);
  for (const other of world.items) {
    other.isDeleted ||= other === item || other.goesWith === item;
  }
}

export async function resume(world, work) {
  release(world.items.find(item => item.id === work.id) ?? {});
  await resumeWork(work);
}

export async function signInAgain(world) {
  if (useSession.getState().online && !useSession.getState().token) {
    await phone.signIn(world.email);
  }
}

export async function grant(world, credits) {
  await world.standIn.grant(world.email, credits);
  world.granted += credits;
}

/** Each takes the world and a small whole number, and does nothing where its button would not show. */
export const STEPS = {
  async link(world, n) {
    const id = `video${String(++videos).padStart(6, '0')}`;
    const durationSec = pick([5, 31, 61, 65, 125], n);
    const isRefused = n === 11;
    world.standIn.faults.link(
      id,
      isRefused
        ? { error: [422, 'video_too_long', 'Too long.'] }
        : { durationSec },
    );
    const jobId = await createLinkJob({
      url: `https://www.youtube.com/watch?v=${id}`,
    });
    const price = isRefused ? 0 : Math.ceil(durationSec / 60);
    world.items.push({ sort: 'job', id: jobId, price, isDeleted: isRefused });
  },

  async upload(world, n) {
    const item = await addLocalJob(world, 'upload');
    for (let left = n % 5; left >= 0; left -= 1) {
      await addSegment(item, left === 0);
    }
  },

  async record(world, n) {
    if (world.recording && n % 4 === 0) {
      return endRecording(world);
    }
    world.recording ??= await addLocalJob(world, 'record');
    useRecorder.setState({ phase: 'recording', jobId: world.recording.id });
    await addSegment(world.recording, false);
  },

  async summarise(world, n) {
    const job = await transcribedJob(world, n);
    if (job) {
      const request = `part ${world.items.length}`;
      const id = await startSummary({
        jobId: job.id,
        format: 'bullets',
        request,
      });
      world.items.push({ sort: 'summary', id, price: 1, goesWith: job });
    }
  },

  async speak(world, n) {
    // Spaces are paid for, and cost the stand-in no time.
    const text = `${pick(['你', '佢'], n)}${' '.repeat(n % 3 ? 0 : 600)}好`;
    const request = { text, voiceId: 'yue-female', roles: [], choices: [] };
    const { id } = await addClip(request, 1);
    const known = kept(world).find(item => item.text === text);
    release(known ?? {});
    await startWork('speech', id);
    if (!known) {
      world.items.push({
        sort: 'clip',
        id,
        text,
        price: Math.ceil(text.length / 500),
      });
    }
  },

  async caption(world, n) {
    const job = pick(jobsOf(world), n);
    if (job) {
      const id = newId();
      const project = newProject(
        { id, title: 'film', videoPath: 'film.mp4', video: VIDEO },
        newId,
      );
      await insertProject(workspace().db, project, job.id);
      await wantCaptions(id, project.layers[0]);
      world.items.push({ sort: 'project', id, price: 0, captionedFrom: job });
    }
  },

  async stop(world, n) {
    const item = pick(jobsOf(world), n);
    const job =
      item && item !== world.recording && (await readJobProgress(item.id));
    if (job?.state === 'running' && (job.accepted || job.source !== 'link')) {
      await stopJob(job.id);
      item.wasStopped = true;
    }
  },

  async resumeJob(world, n) {
    const item = pick(jobsOf(world), n);
    const job = item && (await readJobProgress(item.id));
    if (job && !['running', 'done'].includes(job.state)) {
      item.wasStopped = false;
      await resume(world, { kind: 'job', id: job.id });
    }
  },

  async retryPart(world, n) {
    const item = pick(jobsOf(world), n);
    const job = item && (await readJobProgress(item.id));
    const failed = job?.troubled.find(({ status }) => status === 'failed');
    if (failed) {
      item.heldAt &&= { credits: item.heldAt.credits + 1 };
      await retryJob(job.id, [failed.index]);
    }
  },

  async resumeAll(world) {
    for (const work of await readWaitingWork()) {
      await resume(world, work);
    }
  },

  async delete(world, n) {
    const item = pick(kept(world), n);
    if (item) {
      const later = (sort, id) => deleteLater(sort, id, UNDO_MS);
      await remove(world, item, n % 2 ? deleteNow : later);
    }
  },

  async deleteAndUndo(world, n) {
    const item = pick(kept(world), n);
    if (item) {
      await deleteLater(item.sort, item.id, UNDO_MS);
      await keepAfterAll(item.sort, item.id);
    }
  },

  async order(world) {
    if (!(await readWork(NEXT_ORDER.kind, NEXT_ORDER.id))) {
      await PurchaseService.buy(PACK.id);
      world.orders += 1;
    }
  },

  async confirmOrder(world) {
    const { purchases } = await world.server.get('/purchases');
    if (purchases[0]?.status === 'pending') {
      await world.standIn.settle(world.email, 'paid');
      world.granted += PACK.credits;
    }
  },

  topUp: (world, n) => grant(world, 1 + (n % 4)),

  loseReplies: (_, n) =>
    network.spoil('loseReply', n % 3 ? 'writes' : 'all', 1 + n),
  loseRequests: (_, n) =>
    network.spoil('loseRequest', n % 3 ? 'writes' : 'all', 1 + n),
  serverFaults: (_, n) =>
    network.spoil('serverFault', n % 3 ? 'writes' : 'all', 1 + n),

  failAtServer({ standIn }, n) {
    standIn.faults.failSegment(n % 3, 4);
    standIn.faults.failSummary(n % 2);
  },

  toggleConnection: () => phone.setOnline(!useSession.getState().online),

  async expireSignIn(world) {
    await world.standIn.faults.expireTokens(world.email);
    world.server = await world.newClient();
  },

  signInAgain,

  async relaunch(world) {
    await phone.kill();
    await phone.launch();
    await endRecording(world);
  },

  /** Long enough for all three retries, when `n` is large. */
  async wait(_, n) {
    for (let turn = 0; turn <= n / 2; turn += 1) {
      await breathe(10);
      await network.drained();
      phone.skip(31);
    }
  },
};
