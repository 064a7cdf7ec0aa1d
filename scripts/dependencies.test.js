import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import manifest from '../package.json' with { type: 'json' };
import serverManifest from '../server/package.json' with { type: 'json' };
import { ROOT } from './setUp/shell.js';

const SPECIFIER =
  /(?:\bfrom|\bimport\(?|\brequire\(|\bresolve\()\s*'([@\w.][^']*)'/g;
const installed = {
  ...serverManifest.dependencies,
  ...serverManifest.optionalDependencies,
};
const leftOut = manifest.files
  .filter(glob => glob.startsWith('!'))
  .map(glob => glob.slice(1));

const specifiersIn = file =>
  [...readFileSync(file, 'utf8').matchAll(SPECIFIER)].map(match => match[1]);
const packageOf = specifier => /^(@[^/]+\/)?[^/]+/.exec(specifier)[0];

const isPacked = file =>
  !leftOut.some(glob =>
    [glob, `${glob}/**`].some(form =>
      path.matchesGlob(path.relative(ROOT, file), form),
    ),
  );
const serverFiles = globSync('server/**/*.js', { cwd: ROOT })
  .map(file => path.join(ROOT, file))
  .filter(isPacked);

test('the installed server imports only what is installed with it', () => {
  const files = new Set(serverFiles);
  const packages = new Set();
  for (const file of files) {
    for (const specifier of specifiersIn(file).filter(
      name => !isBuiltin(name),
    )) {
      if (!specifier.startsWith('.')) {
        packages.add(packageOf(specifier));
      } else if (specifier.endsWith('.js')) {
        const target = path.resolve(path.dirname(file), specifier);
        assert.ok(
          existsSync(target) && isPacked(target),
          `${file} imports ${specifier}`,
        );
        files.add(target);
      }
    }
  }
  assert.ok(packages.has('fastify'));
  assert.deepEqual(
    [...packages].filter(name => !(name in installed)),
    [],
  );
});
