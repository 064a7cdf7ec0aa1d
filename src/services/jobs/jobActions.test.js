import { parseLink } from '../../../core/links';
import { newProject } from '../../../core/studio/project';
import '../../testing/unsentJobs';
import { fileExists, writeFile } from '../device/files';
import { newId } from '../device/ids';
import { wantCaptions } from '../studio/autoCaptions';
import {
  insertProject,
  linkProjectToJob,
  readProject,
  updateProject,
} from '../studio/projectStore';
import { findTranscript } from '../studio/transcripts';
import { runWork } from '../runner';
import {
  leaveWorkspace,
  openWorkspace,
  setWorkspace,
  workspace,
} from '../workspace';
import { storeChanges } from './serverChanges';
import {
  createLinkJob,
  createLocalJob,
  deleteJob,
  findLinkJob,
  readJob,
  renameJob,
} from '.';

const REEL = parseLink('https://www.instagram.com/reel/C8xYz12AbCd/');
const VIDEO = {
  width: 640,
  height: 360,
  fps: 30,
  durationSec: 9,
  hasSound: true,
};
const SEGMENT = {
  index: 0,
  startSec: 0,
  endSec: 9,
  status: 'done',
  attempts: 0,
  voiceprints: [[1, 0]],
  words: [{ w: '你好', start: 1, end: 2, voice: 0 }],
};

const arrive = (jobId, segments = []) =>
  storeChanges(workspace().db, jobId, {
    job: {
      title: '片',
      segmentCount: 1,
      active: false,
      needsCredit: false,
      stopped: false,
    },
    segments,
    cursor: segments.length,
  });

async function addProject(bytes) {
  const id = newId();
  const videoPath = `projects/${id}/video.mp4`;
  const project = newProject({ id, title: id, videoPath, video: VIDEO }, newId);
  await writeFile(workspace().path(videoPath), bytes);
  await insertProject(workspace().db, project, null);
  return project;
}

beforeEach(async () => setWorkspace(await openWorkspace(newId())));
afterEach(leaveWorkspace);

test('a title typed while the link is checked is kept', async () => {
  const [renamed, untouched] = [
    await createLinkJob(REEL),
    await createLinkJob(REEL),
  ];
  await renameJob(renamed, 'Mine');
  await arrive(renamed);
  await arrive(untouched);
  expect((await readJob(renamed)).title).toBe('Mine');
  expect((await readJob(untouched)).title).toBe('片');
});

test('a reel is known by its /p/ link', async () => {
  const id = await createLinkJob(REEL);
  expect(
    await findLinkJob(parseLink('instagram.com/p/C8xYz12AbCd')),
  ).toMatchObject({ id });
});

test('deleting erases the last export', async () => {
  const exported = workspace().path('exports/latest.txt');
  await writeFile(exported, '你好');
  await deleteJob(await createLinkJob(REEL));
  expect(await fileExists(exported)).toBe(false);
});

test('projects made from one file share its transcript', async () => {
  const [first, second, other] = [
    await addProject('same'),
    await addProject('same'),
    await addProject('else'),
  ];
  const jobId = await createLocalJob({ source: 'upload', title: 'film' });
  await linkProjectToJob(first.id, jobId);
  expect(await findTranscript(second)).toBe(jobId);
  expect(await findTranscript(other)).toBe(null);
});

test('captions do not replace a line that was typed while they were awaited', async () => {
  const project = await addProject('film');
  const [layer] = project.layers;
  const jobId = await createLinkJob(REEL);
  await linkProjectToJob(project.id, jobId);
  await wantCaptions(project.id, layer);
  const typed = {
    ...layer,
    lines: [{ id: 'typed', start: 0, end: 1, text: '標題', words: [] }],
  };
  await updateProject(workspace().db, project, { ...project, layers: [typed] });
  await arrive(jobId, [SEGMENT]);
  await expect(runWork('captions', project.id)).rejects.toThrow(
    'lines_changed',
  );

  await wantCaptions(project.id, typed);
  await runWork('captions', project.id);
  expect((await readProject(project.id)).layers[0].lines).toMatchObject([
    { text: '你好' },
  ]);
});
