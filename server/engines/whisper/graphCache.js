import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { withFileLock } from '../models/index.js';
import { GraphWriter } from '../onnx/graphWriter.js';
import { openWeights } from './weights.js';

// Raise this when a change to the code alters what a graph computes.
const FORMAT = 5;

async function keyOf(recipe, adapterPath) {
  const hash = createHash('sha256').update(JSON.stringify([FORMAT, recipe]));
  if (adapterPath) {
    hash.update(await readFile(adapterPath));
  }
  return hash.digest('hex').slice(0, 16);
}

async function checksumOf(target) {
  let sum = 0;
  for (const name of ['graph.onnx', 'graph.onnx.data']) {
    const options = { highWaterMark: 1 << 20 };
    for await (const chunk of createReadStream(join(target, name), options)) {
      sum = crc32(chunk, sum);
    }
  }
  return String(sum);
}

// Damaged weights would load without complaint, and hear nonsense.
const isIntact = target =>
  Promise.all([
    readFile(join(target, 'checksum'), 'utf8'),
    checksumOf(target),
  ]).then(
    ([recorded, found]) => recorded === found,
    () => false,
  );

async function build(target, { checkpointPath, adapterPath, write }) {
  const draft = `${target}.draft`;
  await mkdir(draft);
  const weights = openWeights(checkpointPath, adapterPath);
  try {
    write(new GraphWriter(join(draft, 'graph.onnx')), weights);
  } finally {
    weights.close();
  }
  await writeFile(join(draft, 'checksum'), await checksumOf(draft));
  await rename(draft, target);
}

/**
 * The path of the graph called `name`, written now unless `folder` holds an
 * undamaged one made from the same `recipe` and adapter. It appears whole or not at all, and
 * replaces older graphs of that name. Other processes wait and then share it.
 */
export async function cachedGraph(folder, name, { recipe, ...source }) {
  const key = await keyOf(recipe, source.adapterPath);
  const target = join(folder, `${name}.${key}`);
  const buildUnlessBuilt = async () => {
    if (await isIntact(target)) {
      return;
    }
    for (const entry of await readdir(folder)) {
      if (entry.startsWith(`${name}.`)) {
        await rm(join(folder, entry), { recursive: true });
      }
    }
    await build(target, source);
  };
  if (!(await isIntact(target))) {
    await withFileLock(join(folder, 'lock'), buildUnlessBuilt);
  }
  return join(target, 'graph.onnx');
}
