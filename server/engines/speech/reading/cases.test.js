import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { describeReading } from './index.js';
import { bare } from './testing/index.js';

// Model-labelled: typed text with each acceptable spoken form, or one character's reading.
const cases = readFileSync(new URL('cases.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

for (const { language, input, accept, char, reading } of cases) {
  test(`${language}: ${JSON.stringify(input)}`, () => {
    const { spoken, tokens, unsayable } = describeReading(input, { language });
    assert.deepEqual(unsayable, []);
    if (accept) {
      assert.ok(accept.map(bare).includes(bare(spoken)), `said ${spoken}`);
    } else {
      assert.equal(tokens.find(({ text }) => text === char).reading, reading);
    }
  });
}
