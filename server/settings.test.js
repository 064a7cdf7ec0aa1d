import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { addressOf, readSettings } from './settings.js';

test('by default the server is on loopback, with its data outside the checkout', () => {
  const settings = readSettings({ PORT: ' ', DATABASE_URL: '' });
  assert.equal(addressOf(settings), 'http://127.0.0.1:8730');
  assert.equal(settings.databaseUrl, undefined);
  assert.ok(!settings.dataDir.startsWith(path.dirname(import.meta.dirname)));
});

test('an IPv6 host makes a usable address', () => {
  assert.equal(
    addressOf(readSettings({ HOST: '::1', PORT: '80' })),
    'http://[::1]:80',
  );
});

test('a wrong setting is refused by name', () => {
  assert.throws(
    () => readSettings({ PORT: '70000' }),
    /PORT must be a whole number/,
  );
  assert.throws(() => readSettings({ THREADS: '2.5' }), /THREADS/);
  assert.throws(
    () => readSettings({ RECOGNISER: 'x' }),
    /sensevoice or whisper/,
  );
});
