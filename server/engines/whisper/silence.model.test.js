import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeClip, readClips } from '../trialClips/clips.js';
import { createLog } from '../../plumbing/log.js';
import { createModelStore } from '../models/index.js';
import { readSettings } from '../../settings.js';
import { rowOf } from '../onnx/session.js';
import { evenLevel, secondsOf } from '../audio/samples.js';
import { WHISPER_TURBO } from '../recognition/catalogue.js';
import { FRAME_SEC } from './alignment.js';
import { openModel } from './model.js';

test('thinned silence gives speech nearly the states of a full window', async () => {
  const store = createModelStore(readSettings(), createLog('silent'));
  const folder = await store.ensure(WHISPER_TURBO);
  const model = await openModel({ model: WHISPER_TURBO, folder, threads: 2 });
  const samples = evenLevel(await decodeClip((await readClips())[0].path));
  const { states: thinned } = await model.encode(samples);
  const { states: full } = await model.encode(samples, 30);

  const frames = Math.floor(secondsOf(samples) / FRAME_SEC);
  const errors = Float32Array.from({ length: frames }, (_, frame) => {
    const [ours, exact] = [thinned, full].map(states => rowOf(states, frame));
    const gaps = ours.map((value, i) => value - exact[i]);
    return Math.hypot(...gaps) / Math.hypot(...exact);
  });
  const median = errors.sort()[Math.floor(frames / 2)];
  assert.ok(thinned.dims[0] < frames + 120);
  assert.ok(median < 0.3, `The states differ by ${median}`);
});
