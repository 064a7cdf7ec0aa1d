import { accessSync, constants } from 'node:fs';
import path from 'node:path';

function canRun(file) {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** The first of `names` on the PATH, or undefined. */
export const findProgram = (...names) =>
  names
    .flatMap(name =>
      process.env.PATH.split(path.delimiter).map(folder =>
        path.join(folder, name),
      ),
    )
    .find(canRun);

export const findChromium = () =>
  process.env.CHROMIUM ??
  findProgram('chromium', 'chromium-browser', 'google-chrome') ??
  ['/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'].find(canRun);
