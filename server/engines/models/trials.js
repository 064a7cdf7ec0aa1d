import { createHash } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { cpus } from 'node:os';
import { dirname, join } from 'node:path';
import project from '../../../package.json' with { type: 'json' };
import server from '../../package.json' with { type: 'json' };
import { isReadOnly, readNote, writeNote } from './disk.js';

// A result holds for these weights, this release's code and libraries, and this kind of processor.
const keyOf = (model, trial) =>
  createHash('sha256')
    .update(
      JSON.stringify([
        model.files,
        project.version,
        server.dependencies,
        server.optionalDependencies,
        cpus()[0]?.model,
        String(trial),
      ]),
    )
    .digest('hex')
    .slice(0, 16);

/** The figures of `trial`, which runs only if the model has not passed it here before. */
export async function cachedTrial(trial, call, { name, model, folder }) {
  const path = join(folder, 'trials', `${name}.${keyOf(model, trial)}.json`);
  const passed = await readNote(path);
  if (passed) {
    return passed.figures;
  }
  const figures = await trial(call, model);
  try {
    await mkdir(dirname(path), { recursive: true });
    await writeNote(path, { figures });
  } catch (error) {
    if (!isReadOnly(error)) {
      throw error;
    }
  }
  return figures;
}
