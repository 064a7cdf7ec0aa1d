import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { installYtDlp, updateYtDlp } from './install.js';

const PYTHON = `#!/bin/sh
case "$2" in
  venv) mkdir "$3/bin" && ln -s "$0" "$3/bin/python" ;;
  yt_dlp) echo 2030.01.01 ;;
esac
`;

async function setUp(t) {
  const folder = await mkdtemp(join(tmpdir(), 'install-'));
  t.after(() => rm(folder, { recursive: true }));
  const pythonPath = join(folder, 'python');
  await writeFile(pythonPath, PYTHON, { mode: 0o755 });
  const toolsDir = join(folder, 'tools');
  return {
    toolsDir,
    update: () => updateYtDlp({ toolsDir }, { pythonPath }),
    install: () => installYtDlp({ toolsDir }, { pythonPath }),
  };
}

test('installs that race all succeed, and leave one copy', async t => {
  const { toolsDir, install } = await setUp(t);
  assert.deepEqual(
    await Promise.all(Array.from({ length: 8 }, install)),
    Array(8).fill('2030.01.01'),
  );
  assert.deepEqual(await readdir(toolsDir), ['yt-dlp']);
});

test('a broken copy is replaced', async t => {
  const { toolsDir, install } = await setUp(t);
  await mkdir(join(toolsDir, 'yt-dlp', 'bin'), { recursive: true });
  assert.equal(await install(), '2030.01.01');
});

test('an update leaves a Python that is too old for new releases', async t => {
  const { toolsDir, install, update } = await setUp(t);
  const bin = join(toolsDir, 'yt-dlp', 'bin');
  const old = '#!/bin/sh\n[ "$1" = -m ] && echo 2026.10.21\n';
  await mkdir(bin, { recursive: true });
  await writeFile(join(bin, 'python'), old, { mode: 0o755 });
  assert.equal(await install(), '2026.10.21');
  assert.equal(await update(), '2030.01.01');
});
