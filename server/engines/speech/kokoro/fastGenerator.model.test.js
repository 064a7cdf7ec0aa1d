import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLog } from '../../../plumbing/log.js';
import { createModelStore } from '../../models/index.js';
import { readSettings } from '../../../settings.js';
import { CASTING } from '../casting.js';
import { KOKORO } from '../catalogue.js';
import { planParts } from '../plan.js';
import { readText } from '../reading/index.js';
import { createSpeaker } from '../speaker.js';
import { openKokoro } from './index.js';

test('the rewritten generator gives the samples of the published one', async () => {
  const folder = await createModelStore(
    readSettings(),
    createLog('silent'),
  ).ensure(KOKORO);
  const [part] = planParts(
    readText('Six big ships.', { language: 'en' }).sentences,
  );
  async function samplesOf(fast) {
    const kokoro = await openKokoro(folder, { threads: 2, fast });
    const speak = await createSpeaker(kokoro, CASTING['en-female']);
    return (await speak(part)).samples;
  }
  const [published, rewritten] = [
    await samplesOf(false),
    await samplesOf(true),
  ];
  const power = samples =>
    samples.reduce((sum, sample) => sum + sample ** 2, 0);
  const error = published.map((sample, index) => sample - rewritten[index]);
  const decibels = 10 * Math.log10(power(published) / power(error));
  assert.ok(decibels > 50, `${decibels} dB`);
});
