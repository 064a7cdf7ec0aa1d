// The real yt-dlp on loopback, ffmpeg and recogniser, behind the real routes.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { encodeWav, floatToPcm, SPEECH_RATE } from '../../../core/wav.js';
import { startLinkHarness } from '../../engines/links/testing/harness.js';
import { createRecognitionEngine } from '../../engines/recognition/index.js';
import { decodeClip, readClips } from '../../engines/trialClips/clips.js';
import { createLog } from '../../plumbing/log.js';
import { readSettings } from '../../settings.js';
import { newAccount, untilFinal } from '../../testing/client.js';
import { startStandIn } from '../../testing/standIn/index.js';
import { spending } from '../../testing/standInSuite.js';

const { folder, platform, newSource } = await startLinkHarness();

test('a link runs out of credit, and resumes after a top-up', async t => {
  // One sentence in each minute, and silence between, which takes no time.
  const clip = (await readClips()).find(({ id }) => id === 'zh-HK_22308038');
  const sentence = await decodeClip(clip.path);
  const samples = new Float32Array(68 * SPEECH_RATE);
  samples.set(sentence, SPEECH_RATE);
  samples.set(sentence, 62 * SPEECH_RATE);
  const file = path.join(folder, 'talk.wav');
  await writeFile(file, encodeWav(floatToPcm(samples)));
  const link = await platform.add('k3Vx9LmQw7A', { file });

  const pins = { RECOGNISER: 'whisper', SPEAKER_MODEL: 'whisper' };
  const settings = readSettings({ ...process.env, ...pins });
  const recognition = createRecognitionEngine(settings, createLog('error'));
  t.after(recognition.stop);
  await recognition.fetchModels();
  const server = await startStandIn({
    real: { recognition, links: newSource() },
  });
  t.after(server.close);

  const user = await newAccount(server, 1);
  await user.link(link, 'job', { language: 'yue' });
  const waiting = await user.reach('job');
  assert.deepEqual(
    [waiting.job.needsCredit, waiting.segments.map(({ status }) => status)],
    [true, ['done', 'done', 'pending']],
  );

  await user.topUp(1);
  await user.post('/jobs/job/retry');
  const { job, segments } = await user.reach('job');
  assert.equal(job.status, 'done');
  assert.deepEqual(
    segments.map(({ text }) => text.includes('幾個月')),
    [true, false, true],
  );
  assert.deepEqual(await spending(user), [
    ['job:0', -1],
    ['job:2', -1],
  ]);
  const { count } = await untilFinal(() => user.post('/jobs/job/speakers'));
  assert.equal(count, 1);
  assert.deepEqual(await server.audit(), []);
});
