import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { healthRoutes } from './routes.js';

const status = () => ({
  ready: false,
  model: 'lab/lesser',
  trial: { errors: '3%' },
  problem: "ENOSPC: open '/home/Mei Chan/models/model.bin'",
  skipped: [
    { id: 'lab/best', why: 'no answer from http://me:secret@hub.test/a?k=1' },
    { id: 'lab/next', why: 'C:\\Users\\mei\\onnx\\model.bin is cut short' },
  ],
});

async function recognitionFor(token) {
  const app = Fastify().register(healthRoutes, {
    settings: { operatorToken: 'operator', dataDir: 'unused' },
    engines: { recognition: {} },
    links: { status },
    recognitionStatus: status,
  });
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const reply = await app.inject({ url: '/health', headers });
  return reply.json().engines.recognition;
}

test('anyone learns readiness and the names of models, and no more', async () => {
  const why = 'Not available on this server. Its operator can see why.';
  for (const token of [undefined, 'an-account']) {
    assert.deepEqual(await recognitionFor(token), {
      ready: false,
      model: 'lab/lesser',
      problem: why,
      skipped: ['lab/best', 'lab/next'].map(id => ({ id, why })),
    });
  }
});

test('the operator learns why, without secrets or folders', async () => {
  const { problem, skipped, trial } = await recognitionFor('operator');
  assert.deepEqual(
    [problem, ...skipped.map(({ why }) => why), trial],
    [
      "ENOSPC: open '…/model.bin'",
      'no answer from hub.test',
      '…/model.bin is cut short',
      { errors: '3%' },
    ],
  );
});
