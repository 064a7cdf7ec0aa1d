// The phone's extraction, with this machine's FFmpeg behind ffmpeg-kit's interface.
import { FFmpegKit } from 'ffmpeg-kit-react-native';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { Dirs } from 'react-native-file-access';
import { MAX_UPLOAD_BYTES } from '../../../core/limits';
import { parseWav, pcmToFloat, wavHeader } from '../../../core/wav';
import { capturedAudio } from '../../testing/capturedAudio';
import { runJob } from '../../testing/unsentJobs';
import { readGaps } from '../capture/gaps';
import { readAudioRange, splitFileName } from '../capture/media';
import { BYTES_PER_SEC } from '../capture/segmentCutter';
import { copyFile, listFolder } from '../device/files';
import { newId } from '../device/ids';
import { deleteJob, jobFolder, readJob, readSegments } from '../jobs';
import { wakeWork } from '../runner';
import {
  leaveWorkspace,
  openWorkspace,
  setWorkspace,
  workspace,
} from '../workspace';
import { transcribeFile, transcribePicked } from '.';

jest.setTimeout(180000);

const PICTURE = '-f lavfi -i testsrc=s=64x48:r=5';
const TONE = '0.4*sin(880*PI*t)';
const LATE_TONE = `gte(t\\,2)*${TONE}`;
const sound = (channels = LATE_TONE) =>
  `-f lavfi -i aevalsrc=${channels}:s=48000`;
const NOISE = '-f lavfi -i anoisesrc=r=16000:d=200';

const fileOf = name => `${Dirs.CacheDir}/${name}`;
const picked = name => ({
  uri: `file://${fileOf(encodeURIComponent(name))}`,
  name,
  bytes: fs.statSync(fileOf(name)).size,
});

function make(name, args, keptShare = 1) {
  execFileSync('ffmpeg', [...`-v error ${args}`.split(' '), fileOf(name)]);
  fs.truncateSync(fileOf(name), Math.floor(picked(name).bytes * keptShare));
  return picked(name);
}

function sparse(name, start, bytes) {
  fs.writeFileSync(fileOf(name), start);
  fs.truncateSync(fileOf(name), bytes);
  return picked(name);
}

async function extracted(jobId) {
  while (await workspace().db.get('SELECT 1 FROM extractions')) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
  return capturedAudio(jobId);
}

const peakOf = (pcm, fromSec, toSec) =>
  Math.max(
    ...pcmToFloat(pcm.subarray(fromSec * BYTES_PER_SEC, toSec * BYTES_PER_SEC)),
  );

const nextSegment = () =>
  new Promise(resolve => runJob.mockImplementationOnce(resolve));

beforeEach(async () => setWorkspace(await openWorkspace(newId())));
afterEach(leaveWorkspace);

test.each([
  ['開會 紀錄 100%.mp4', `${PICTURE} ${sound()} -c:v mpeg4`, true],
  ['IMG_0042.MOV', `${PICTURE} ${sound()} -c:v mpeg4`, true],
  ['late audio.mp4', `${PICTURE} -itsoffset 2 ${sound(TONE)} -c:v mpeg4`, true],
  ['lossless.m4a', `${sound()} -c:a alac`, false],
  [
    'with cover.mp3',
    `${sound()} -f lavfi -i color=s=16x16:r=1:d=1 -map 0 -map 1`,
    false,
  ],
  ['studio.wav', `${sound()} -c:a pcm_s24le -ar 96000`, false],
  ['PTT-20260105-WA0001.opus', `${sound()} -c:a libopus`, false],
  ['right side only.m4a', sound(`0|${LATE_TONE}`), false],
])('%s is cut with its timing intact', async (name, args, isVideo) => {
  const jobId = await transcribePicked(make(name, `${args} -t 33`));
  const pcm = await extracted(jobId);
  expect(pcm.length / BYTES_PER_SEC).toBeCloseTo(33, 0);
  expect(peakOf(pcm, 0, 1.75)).toBeLessThan(0.01);
  expect(peakOf(pcm, 2, 2.25)).toBeGreaterThan(0.15);
  expect(await readGaps(jobId)).toEqual([]);

  const { title, extension } = splitFileName(name);
  const source = `source.${extension}`;
  expect(await readJob(jobId)).toMatchObject({
    title,
    sourcePath: isVideo ? `${jobFolder(jobId)}/${source}` : null,
  });
  expect(await listFolder(workspace().path(jobFolder(jobId)))).toEqual([
    '0.wav',
    '1.wav',
    ...(isVideo ? [source] : []),
  ]);
  expect(await listFolder('extracting')).toEqual([]);
});

test.each([
  ['file_too_large', () => sparse('huge.mp4', '', MAX_UPLOAD_BYTES + 1)],
  ['file_too_long', () => sparse('long.wav', wavHeader(87e6, 4000), 87e6 + 44)],
  ['file_silent', () => make('silent.m4a', `${sound('0')} -t 3`)],
  ['file_no_audio', () => make('mute.mp4', `${PICTURE} -t 1 -c:v mpeg4`)],
  ['file_unreadable', () => sparse('text.mp4', 'not a video', 5000)],
  ['file_unreadable', () => sparse('no samples.wav', wavHeader(0), 44)],
  ['file_unreadable', () => make('no index.m4a', `${sound()} -t 20`, 0.5)],
  [
    'file_cut_short',
    () => make('cut.m4a', `${sound()} -t 20 -movflags faststart`, 0.5),
  ],
])('%s makes no job and leaves no copy', async (code, choose) => {
  const file = choose();
  await expect(transcribePicked(file)).rejects.toMatchObject({ code });
  expect(await workspace().db.all('SELECT id FROM jobs')).toEqual([]);
  expect(await listFolder('incoming')).toEqual([]);
  expect(fs.existsSync(fileOf(file.name))).toBe(false);
});

test('audio that breaks off is kept up to a mark', async () => {
  const jobId = await transcribePicked(
    make('half.mp3', `${sound()} -t 40`, 0.5),
  );
  await extracted(jobId);
  expect(await readGaps(jobId)).toMatchObject([
    { reason: 'damaged', atSec: expect.closeTo(20, 0) },
  ]);
});

test('extraction carries on from where it stopped, to the sample', async () => {
  const file = make('noise.wav', NOISE);
  const bytes = fs.readFileSync(fileOf(file.name));
  const { id } = workspace();
  const queued = nextSegment();
  const jobId = await transcribePicked(file);
  await queued;
  await leaveWorkspace();

  setWorkspace(await openWorkspace(id));
  expect((await readJob(jobId)).segmentCount).toBe(null);
  await wakeWork();
  const pcm = await extracted(jobId);
  expect(pcm.equals(bytes.subarray(parseWav(bytes).dataOffset))).toBe(true);
});

test('the first segment is queued while FFmpeg still runs, and deleting stops it', async () => {
  // At the pace below, FFmpeg would run for longer than the test may.
  const longNoise = '-f lavfi -i anoisesrc=r=8000:d=4000 -c:a pcm_u8';
  const jobId = await transcribePicked(make('slow.wav', longNoise));
  const run = FFmpegKit.executeWithArgumentsAsync;
  const runNormally = run.getMockImplementation();
  let hasEnded = false;
  run.mockImplementationOnce((args, onComplete, ...rest) =>
    runNormally(
      ['-readrate', '20', ...args],
      session => {
        hasEnded = true;
        onComplete(session);
      },
      ...rest,
    ),
  );
  await nextSegment();
  expect(hasEnded).toBe(false);

  await deleteJob(jobId);
  expect(hasEnded).toBe(true);
  expect(await readSegments(jobId)).toEqual([]);
  expect(await listFolder(workspace().path('jobs'))).toEqual([]);
  expect(await listFolder('extracting')).toEqual([]);
});

test("a stored file stays its owner's, and a range of it can be read", async () => {
  make('project.m4a', `${sound()} -t 12`);
  const path = workspace().path('projects/video.m4a');
  await copyFile('../Caches/project.m4a', path);
  await extracted(
    await transcribeFile({ path: 'projects/video.m4a', title: 'Mine' }),
  );

  const window = await readAudioRange(path, { fromSec: 1, toSec: 11 });
  expect(parseWav(window).durationSec).toBe(10);
  expect(await readAudioRange(path, { fromSec: 20, toSec: 30 })).toBe(null);
});

test.each([
  ['會議 1.MOV', '會議 1', 'mov'],
  ['v1.2 final', 'v1.2 final', 'media'],
  ['cafe\u0301.m4a', 'café', 'm4a'],
  ['a./../b', 'a./../b', 'media'],
])('the name %s splits safely', (name, title, extension) =>
  expect(splitFileName(name)).toEqual({ title, extension }),
);
