import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeClip, reorderClip, splitClip } from './clipEdits.js';
import { checkClip, checkLine, checkWord } from './drafts.js';
import { clipId, newId, projectWith, typeLine } from './testing/projects.js';
import { placeLines } from './timeline.js';

function retime(project, start, end) {
  const [layer] = project.layers;
  const [placed] = placeLines(project, layer);
  const line = layer.lines.find(({ id }) => id === placed.id);
  return checkLine(project, layer, { line, placed }, { start, end });
}

test('a line is saved with both times as typed, or refused', () => {
  const project = projectWith([7, 10, '一二'], [20, 22, '三四']);
  assert.deepEqual(retime(project, '12', '１４，５').span, {
    start: 12,
    end: 14.5,
  });
  assert.deepEqual(retime(project, '12', '10').problems.start, {
    code: 'between',
    min: 3,
    max: 9.9,
  });
  assert.equal(retime(project, '7', '15').problems.end.max, 14);
  assert.equal(retime(project, '', '10').problems.start.code, 'between');
  assert.equal(retime(project, '19', '21').problems.end.code, 'overlaps');
});

test('typed times are those of the finished video', () => {
  const titled = typeLine(projectWith(), 0, '標題', { start: 0, end: 3 });
  const trimmed = changeClip(titled, 'video', clipId(titled), { in: 10 });
  assert.deepEqual(retime(trimmed, '0', '20').span, { start: 10, end: 30 });
  const split = splitClip(titled, 'video', clipId(titled), 30, newId);
  const swapped = reorderClip(split, clipId(split, 1), -1);
  assert.equal(retime(swapped, '25', '33').problems.start.code, 'acrossCut');
});

test('a trim and a word are checked whole too', () => {
  const project = projectWith([0, 3, '一二三']);
  const clip = { ...project.tracks.video[0], in: 7, out: 10 };
  assert.deepEqual(checkClip(project, clip, { in: '12', out: '14' }).trim, {
    in: 12,
    out: 14,
    at: 0,
  });
  assert.equal(
    checkClip(project, clip, { in: '7', out: '61' }).problems.out.max,
    60,
  );
  const [line] = project.layers[0].lines;
  assert.deepEqual(
    checkWord(line, 1, 10, { start: '12.2', end: '12.5' }).times,
    { start: 2.2, end: 2.5 },
  );
  assert.ok(checkWord(line, 1, 10, { start: '12.2', end: '12' }).problems);
});
