import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeReading } from '../index.js';

export const bare = text => text.replace(/[\s\p{P}]/gu, '').toLowerCase();

const rowsOf = table =>
  table
    .trim()
    .split(/\s*(?:\n|¦)\s*/)
    .map(row => row.split(' → '));

/** A test for a kind of text. Rows are `typed → spoken`, parted by lines or ¦. */
export const says = (language, kind, table) =>
  test(`${language}: ${kind}`, () => {
    const rows = rowsOf(table);
    assert.deepEqual(
      rows.map(([typed]) => {
        const text = typed.replaceAll('⏎', '\n');
        const { spoken, unsayable } = describeReading(text, { language });
        return `${typed} → ${bare(spoken)}${unsayable.join('')}`;
      }),
      rows.map(([typed, spoken]) => `${typed} → ${bare(spoken)}`),
    );
  });

/** Rows are `typed → 行hong4 長zoeng2`: some of its characters, in order, with their readings. */
export const reads = (language, kind, table) =>
  test(`${language}: ${kind}`, () => {
    const rows = rowsOf(table);
    assert.deepEqual(
      rows.map(([typed, wanted]) => {
        const said = describeReading(typed, { language })
          .tokens.filter(({ text }) => wanted.includes(text))
          .map(({ text, reading }) => text + reading);
        return `${typed} → ${said.join(' ')}`;
      }),
      rows.map(row => row.join(' → ')),
    );
  });
