import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createEngineHost } from '../../host/index.js';
import {
  readNote,
  sha256Of,
  statOrNull,
  withFileLock,
  writeNote,
} from '../../models/disk.js';

// Damaged weights would load without complaint, and write nonsense.
const isIntact = async path =>
  Boolean(await statOrNull(path)) &&
  (await readNote(`${path}.sha256`)) === (await sha256Of(path));

/** Writes `model.built` from the downloads in `folder`, unless it is there, and keeps nothing else. */
export async function ensureGguf(
  model,
  folder,
  { store, log, signal, onProgress },
) {
  const path = join(folder, model.built);
  const draft = `${path}.draft`;
  const downloads = model.files.map(file => file.path);
  const totalBytes = model.files.reduce((sum, { bytes }) => sum + bytes, 0);

  async function write() {
    const host = createEngineHost({
      name: 'GGUF writer',
      module: new URL('./worker.js', import.meta.url),
      log,
    });
    const weightFiles = downloads.filter(name => name.endsWith('.safetensors'));
    const onUpdate = share =>
      onProgress({
        model: model.id,
        stage: 'prepare',
        doneBytes: Math.round(share * totalBytes),
        totalBytes,
      });
    await host
      .call(
        'write',
        { folder, weightFiles, splitter: model.splitter, path: draft },
        { signal, onUpdate },
      )
      .finally(host.stop);
  }

  async function buildUnlessBuilt() {
    if (await isIntact(path)) {
      return;
    }
    await rm(path, { force: true });
    await store.ensure(model, { onProgress, signal });
    try {
      await write();
      await writeNote(`${path}.sha256`, await sha256Of(draft));
      await rename(draft, path);
    } finally {
      await rm(draft, { force: true });
    }
    await Promise.all(downloads.map(name => rm(join(folder, name))));
  }

  if (!(await isIntact(path))) {
    await withFileLock(`${path}.lock`, buildUnlessBuilt, { signal });
  }
}
