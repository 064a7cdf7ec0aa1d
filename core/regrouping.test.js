import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupFinder, matchGroups } from './regrouping.js';

function matched(speakers, rows, count) {
  const shares = rows.map(([speakerId, group, seconds]) => ({
    speakerId,
    group,
    seconds,
  }));
  const { owners, kept } = matchGroups(shares, speakers, count);
  return { owners: Object.fromEntries(owners), kept: [...kept] };
}
const [ANN, BOB] = [
  { id: 'a', label: 'Ann' },
  { id: 'b', label: 'Bob' },
];

test('a word goes to the turn that holds it, or else the nearest', () => {
  const groupOf = groupFinder([
    { start: 1, end: 4, speaker: 0 },
    { start: 8, end: 9, speaker: 1 },
  ]);
  const groups = [0, 2, 5, 7, 8.5, 20].map(at =>
    groupOf({ start: at, end: at }),
  );
  assert.deepEqual(groups, [0, 0, 0, 1, 1, 1]);
});

test('a name follows the voice that it mostly was, and the other voices are new', () =>
  assert.deepEqual(
    matched(
      [ANN],
      [
        ['a', 0, 10],
        ['a', 1, 30],
        ['a', 2, 5],
      ],
    ),
    {
      owners: { 1: 'a' },
      kept: [],
    },
  ));

test('a name outranks a longer talker without one', () =>
  assert.deepEqual(
    matched(
      [ANN, { id: 'c' }],
      [
        ['c', 0, 90],
        ['a', 0, 10],
      ],
    ).owners,
    { 0: 'a' },
  ));

test('two names in one group keep their lines, unless the count leaves no room', () => {
  const rows = [
    ['a', 0, 30],
    ['b', 0, 20],
    ['b', 1, 1],
  ];
  assert.deepEqual(matched([ANN, BOB], rows), {
    owners: { 0: 'a' },
    kept: ['b'],
  });
  assert.deepEqual(matched([ANN, BOB], rows, 1).kept, []);
});

test('a merge holds for the merged voice, and draws no third person in', () => {
  const speakers = [{ id: 'c' }, { id: 'd', mergedInto: 'c' }];
  assert.deepEqual(
    matched(speakers, [
      ['c', 0, 30],
      ['d', 1, 20],
    ]).owners,
    { 0: 'c', 1: 'd' },
  );
  assert.deepEqual(
    matched(speakers, [
      ['c', 0, 30],
      ['d', 0, 20],
      ['d', 1, 5],
    ]).owners,
    { 0: 'c' },
  );
});
