import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostProblem } from './host.js';

test('a host that cannot run the server is told what to use instead', () => {
  const problemOf = (platform, arch, hasGlibc = false) =>
    hostProblem({ platform, arch, hasGlibc });
  assert.match(problemOf('win32', 'x64'), /WSL 2/);
  assert.match(problemOf('darwin', 'x64'), /Linux virtual machine/);
  assert.match(problemOf('linux', 'x64'), /Debian/);
  assert.match(problemOf('linux', 'arm', true), /64-bit/);
  assert.equal(problemOf('linux', 'arm64', true), null);
  assert.equal(problemOf('darwin', 'arm64'), null);
});
