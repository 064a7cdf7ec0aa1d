import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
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

async function build(target, { checkpointPath, adapterPath, write }) {
  const draft = `${target}.draft`;
  await mkdir(draft);
  const weights = openWeights(checkpointPath, adapterPath);
  try {
    write(new GraphWriter(join(draft, 'graph.onnx')), weights);
  } finally {
    weights.close();
  }
  await rename(draft, target);
}

/**
 * The path of the graph called `name`, written now unless `folder` holds one
 * made from the same `recipe` and adapter. It appears whole or not at all, and
 * replaces older graphs of that name. Other processes wait and then share it.
 */
export async function cachedGraph(folder, name, { recipe, ...source }) {
  const key = await keyOf(recipe, source.adapterPath);
  const target = join(folder, `${name}.${key}`);
  const buildUnlessBuilt = async () => {
    if (existsSync(target)) {
      return;
    }
    for (const entry of await readdir(folder)) {
      if (entry.startsWith(`${name}.`)) {
        await rm(join(folder, entry), { recursive: true });
      }
    }
    await build(target, source);
  };
  if (!existsSync(target)) {
    await withFileLock(join(folder, 'lock'), buildUnlessBuilt);
  }
  return join(target, 'graph.onnx');
}
