import assert from 'node:assert/strict';
import { test } from 'node:test';
import pino from 'pino';
import { createLanguageModel } from '../languageModel/index.js';
import { createSummaryEngine } from './index.js';

for (const settings of [{ summariser: 'quoted' }, { languageModel: 'none' }]) {
  test(`with ${JSON.stringify(settings)} it says beforehand that it quotes, and fetches nothing`, async t => {
    const log = pino({ enabled: false });
    const all = { ...settings, modelsDir: 'unused', hubOffline: true };
    const engine = createSummaryEngine(all, log, createLanguageModel(all, log));
    t.after(engine.stop);
    await engine.start();
    assert.equal(engine.status().model, 'quoted');
    const { text, quoted } = await engine.summarise(
      { transcript: 'Host: 阿明負責寫報告。', format: 'actions' },
      { onProgress() {} },
    );
    assert.deepEqual(
      [text.split('\n')[0], quoted],
      ['• 阿明負責寫報告。', true],
    );
  });
}
