import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { attempt, packageCommand, ROOT } from './setUp/shell.js';

const COMPILER = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles the app as a release build would, and compiles it with Hermes. */
export function buildPhoneBundle(platform) {
  const folder = path.join(ROOT, '.build', platform);
  const bundle = path.join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });
  return (
    attempt(packageCommand('react-native'), [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--assets-dest=${folder}`,
    ]) &&
    attempt(COMPILER, [
      '-w',
      '-O',
      '-emit-binary',
      `-out=${bundle}.hbc`,
      bundle,
    ])
  );
}
