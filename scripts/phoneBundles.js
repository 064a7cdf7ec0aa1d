// Bundles the app for both phones as a release build would, and compiles each with Hermes.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { attempt, ROOT, runPackage } from './setUp/shell.js';

const COMPILER = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin',
  'hermesc',
);

function build(platform) {
  const folder = path.join(ROOT, '.build', platform);
  const bundle = path.join(folder, 'index.bundle');
  mkdirSync(folder, { recursive: true });
  return (
    runPackage('react-native', [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--assets-dest=${folder}`,
    ]) &&
    // Optimising takes most of the time, and refuses nothing more.
    attempt(COMPILER, [
      '-w',
      '-O0',
      '-emit-binary',
      `-out=${bundle}.hbc`,
      bundle,
    ])
  );
}

process.exitCode = ['android', 'ios'].every(build) ? 0 : 1;
