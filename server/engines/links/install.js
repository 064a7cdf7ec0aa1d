// Imports only Node's own modules, so that set-up can run before `npm install`.
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

// Instagram fails without curl_cffi, and YouTube without the default extras.
const PACKAGE = 'yt-dlp[default,curl-cffi]';
const PYTHONS = [
  'python3',
  'python',
  ...[14, 13, 12, 11].map(n => `python3.${n}`),
];
// On an older one, pip would keep to an old yt-dlp without a word.
const PYTHON_CHECK =
  'import sys, venv, ensurepip; assert sys.version_info >= (3, 11)';
const GET_PYTHON = {
  darwin: 'brew install python',
  win32: 'winget install Python.Python.3.13',
};

const homeOf = toolsDir => join(toolsDir, 'yt-dlp');
const pythonIn = home =>
  join(
    home,
    process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
  );

/** The program and the first arguments that run yt-dlp, from any folder. */
export function ytDlpCommand({ ytDlp, toolsDir }) {
  if (ytDlp) {
    return [ytDlp.includes(sep) ? resolve(ytDlp) : ytDlp];
  }
  return [pythonIn(homeOf(toolsDir)), '-m', 'yt_dlp'];
}

const succeeds = promise =>
  promise.then(
    () => true,
    () => false,
  );

const isRecent = python => succeeds(run(python, ['-c', PYTHON_CHECK]));

async function findPython() {
  for (const python of PYTHONS) {
    if (await isRecent(python)) {
      return python;
    }
  }
  const line =
    GET_PYTHON[process.platform] ?? 'sudo apt install python3 python3-venv';
  throw new Error(`yt-dlp needs Python 3.11 or later, with venv. Run: ${line}`);
}

const pipInstall = (home, signal) =>
  run(
    pythonIn(home),
    ['-m', 'pip', 'install', '--quiet', '--upgrade', PACKAGE],
    { signal },
  );

async function ytDlpVersion(settings, { signal } = {}) {
  const [program, ...args] = ytDlpCommand(settings);
  const { stdout } = await run(program, [...args, '--version'], { signal });
  return stdout.trim();
}

// Built aside and moved, so that an interrupted install is never used.
async function build(settings, python, signal) {
  const home = homeOf(settings.toolsDir);
  await mkdir(settings.toolsDir, { recursive: true });
  const draft = await mkdtemp(`${home}-`);
  try {
    await run(python, ['-m', 'venv', draft], { signal });
    await pipInstall(draft, signal);
    // A rename replaces no folder, and so none that another process just installed.
    const isInPlace =
      (await succeeds(rename(draft, home))) ||
      ((await succeeds(ytDlpVersion(settings))) &&
        (await isRecent(pythonIn(home))));
    if (!isInPlace) {
      await rm(home, { recursive: true, force: true });
      await rename(draft, home);
    }
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/**
 * Installs yt-dlp under `settings.toolsDir` unless it is there or YT_DLP names
 * one. `pythonPath` overrides the search for a Python. Resolves to its version.
 */
export async function installYtDlp(
  settings,
  { signal, onInstall, pythonPath } = {},
) {
  const version = ytDlpVersion(settings, { signal });
  if (settings.ytDlp || (await succeeds(version))) {
    return version;
  }
  signal?.throwIfAborted();
  onInstall?.();
  await build(settings, pythonPath ?? (await findPython()), signal);
  return ytDlpVersion(settings);
}

/** Resolves to the version after the update. A running server needs no restart. */
export async function updateYtDlp(settings, { pythonPath } = {}) {
  if (settings.ytDlp) {
    throw new Error(
      `YT_DLP names your own yt-dlp (${settings.ytDlp}). Update it the way you installed it.`,
    );
  }
  const home = homeOf(settings.toolsDir);
  const canUpgrade =
    (await succeeds(ytDlpVersion(settings))) &&
    (await isRecent(pythonIn(home)));
  await (canUpgrade
    ? pipInstall(home)
    : build(settings, pythonPath ?? (await findPython())));
  return ytDlpVersion(settings);
}
