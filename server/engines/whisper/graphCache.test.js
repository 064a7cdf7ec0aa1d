import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { openSession } from '../onnx/session.js';
import { cachedGraph } from './graphCache.js';

const root = await mkdtemp(join(tmpdir(), 'graphs-'));
after(() => rm(root, { recursive: true }));

async function safetensors(name, tensors) {
  const header = {};
  let at = 0;
  for (const [key, rows] of Object.entries(tensors)) {
    const shape = [rows.length, rows[0].length];
    header[key] = {
      dtype: 'F32',
      shape,
      data_offsets: [at, (at += 4 * shape[0] * shape[1])],
    };
  }
  const json = Buffer.from(JSON.stringify(header));
  const path = join(root, name);
  await writeFile(
    path,
    [
      BigUint64Array.of(BigInt(json.length)),
      json,
      Float32Array.from(Object.values(tensors).flat(2)),
    ].map(part => Buffer.from(part.buffer, part.byteOffset, part.byteLength)),
  );
  return path;
}

const checkpointPath = await safetensors('model', {
  'model.fc.weight': [
    [1, 0],
    [0, 1],
  ],
});
const adapter = factor =>
  safetensors('adapter', { 'fc.up': [[factor], [0]], 'fc.down': [[2, 3]] });

async function cache() {
  const folder = await mkdtemp(join(root, 'cache-'));
  const built = [];
  const get = (name, source) =>
    cachedGraph(folder, name, {
      checkpointPath,
      write(graph, weights) {
        built.push(name);
        graph.finish({ y: graph.constant(weights.linear('fc')[0]) });
      },
      ...source,
    });
  return { folder, built, get };
}

async function weightIn(path) {
  const session = await openSession(path, { threads: 1 });
  const { y } = await session.run({});
  await session.release();
  return [...y.data];
}

test('a new adapter rebuilds only the graph that has it, in place of the old', async () => {
  const { folder, built, get } = await cache();
  for (const [factor, weight] of [
    [1, [3, 3, 0, 1]],
    [2, [5, 6, 0, 1]],
  ]) {
    const adapterPath = await adapter(factor);
    assert.deepEqual(await weightIn(await get('encoder')), [1, 0, 0, 1]);
    assert.deepEqual(
      await weightIn(await get('decoder', { adapterPath })),
      weight,
    );
  }
  assert.deepEqual(built, ['encoder', 'decoder', 'decoder']);
  assert.equal(
    (await readdir(folder)).filter(name => name.startsWith('decoder')).length,
    1,
  );
});

test('a build that fails half way is never used, and those who ask at once share one', async () => {
  const { built, get } = await cache();
  const write = (_, weights) => weights.read('missing');
  await assert.rejects(
    get('encoder', { write }),
    /no F16 or F32 tensor named model.missing/,
  );
  const [one, other] = await Promise.all([get('encoder'), get('encoder')]);
  assert.equal(one, other);
  assert.deepEqual(built, ['encoder']);
  assert.deepEqual(await weightIn(one), [1, 0, 0, 1]);
});

test('a graph that was cut short, overwritten or lost is built again', async () => {
  const { built, get } = await cache();
  const path = await get('encoder');
  for (const damage of [
    () => truncate(path, 20),
    () => writeFile(path, Buffer.alloc(16), { flag: 'r+' }),
    () => rm(`${path}.data`),
    () => {},
  ]) {
    await damage();
    assert.deepEqual(await weightIn(await get('encoder')), [1, 0, 0, 1]);
  }
  assert.equal(built.length, 4);
});
