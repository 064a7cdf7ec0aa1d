// The graph writers on a checkpoint of another shape, built from nothing.
import assert from 'node:assert/strict';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { decodeClip, readClips } from '../trialClips/clips.js';
import { createLog } from '../../plumbing/log.js';
import { createModelStore } from '../models/index.js';
import { readSettings } from '../../settings.js';
import { WHISPER_TINY } from './catalogue.js';
import { checkTranscription } from './selfCheck.js';
import { openVoiceActivity } from '../audio/voiceActivity.js';
import { planWindows } from '../audio/windows.js';
import { openWhisper } from './whisperRecogniser.js';

test('whisper-tiny hears English through our graphs, and fails the Cantonese self-check', async t => {
  const source = await createModelStore(
    readSettings(),
    createLog('silent'),
  ).ensure(WHISPER_TINY);
  const folder = await mkdtemp(join(tmpdir(), 'tiny-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const { path } of WHISPER_TINY.files) {
    await symlink(join(source, path), join(folder, path));
  }
  const recogniser = await openWhisper({
    model: WHISPER_TINY,
    folder,
    threads: 2,
  });
  const findSpeech = await openVoiceActivity();

  const samples = await decodeClip(
    (await readClips()).find(({ id }) => id === 'en_699200').path,
  );
  const [window] = planWindows(samples, await findSpeech(samples));
  const { turns } = await recogniser.recognise(window, {
    language: 'auto',
    task: 'transcribe',
  });
  assert.equal(turns[0].language, 'en');
  assert.match(
    turns[0].pieces.map(piece => piece.text).join(''),
    /It was the first time .* the other/,
  );

  await assert.rejects(
    checkTranscription({ recogniser, findSpeech }),
    /it heard/,
  );
});
