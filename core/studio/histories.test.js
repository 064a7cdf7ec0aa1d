// Random edits, cuts and undos of one project.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { roundMs } from '../captions/lines.js';
import { oneRow, timeWords } from '../captions/words.js';
import { addLayer, blankLine, saveLine } from './captionEdits.js';
import {
  addClip,
  canSplit,
  changeClip,
  keepPassages,
  removeClip,
  reorderClip,
  splitClip,
  strandedClips,
} from './clipEdits.js';
import { checkClip, checkLine, secondsText } from './drafts.js';
import { record, redo, startHistory, undo } from './history.js';
import { newClip } from './project.js';
import { tapTargets } from './tapTargets.js';
import { newId, projectWith } from './testing/projects.js';
import { clipEnd, durationOf, placeLines } from './timeline.js';

const pick = (items, share) => items[Math.floor(share * items.length)];
const timeAt = (project, share) => roundMs(share * durationOf(project));
const gainAt = ({ tracks }, time) =>
  tracks.video.find(clip => clip.in <= time && time < clip.out)?.gainDb;
const titlesOf = project => project.layers[1];

const EDITS = {
  type(project, a) {
    const blank = blankLine(project, titlesOf(project), timeAt(project, a));
    const line = blank && {
      ...blank.line,
      words: timeWords(`標題 ${newId()}`, blank.line),
    };
    return line ? saveLine(project, 'titles', line, newId) : project;
  },
  retime(project, a, b) {
    const layer = titlesOf(project);
    const placed = pick(placeLines(project, layer), a);
    const line = layer.lines.find(({ id }) => id === placed?.id);
    const start = b * durationOf(project);
    const draft = {
      start: secondsText(start),
      end: secondsText(start + 1 + 12 * a),
    };
    const { span } = line
      ? checkLine(project, layer, { line, placed }, draft)
      : {};
    if (!span) {
      return project;
    }
    const next = saveLine(project, 'titles', { ...line, ...span }, newId);
    const showings = placeLines(next, titlesOf(next)).filter(
      ({ text }) => text === line.text,
    );
    assert.ok(
      showings.some(
        shown =>
          secondsText(shown.start) === draft.start &&
          secondsText(shown.end) === draft.end,
      ),
    );
    return next;
  },
  trim(project, a, b) {
    const clip = pick(project.tracks.video, a);
    const { trim } = checkClip(project, clip, {
      in: secondsText(clip.in + b * (clip.out - clip.in)),
    });
    return trim ? changeClip(project, 'video', clip.id, trim) : project;
  },
  split(project, a) {
    const time = timeAt(project, a);
    const clip = project.tracks.video.find(one => canSplit(one, time));
    return clip ? splitClip(project, 'video', clip.id, time, newId) : project;
  },
  remove: (project, a) =>
    project.tracks.video.length > 1
      ? removeClip(project, 'video', pick(project.tracks.video, a).id)
      : project,
  reorder: (project, a) =>
    reorderClip(project, pick(project.tracks.video, a).id, 1),
  gain: (project, a, b) =>
    changeClip(project, 'video', pick(project.tracks.video, a).id, {
      gainDb: Math.round(-30 * b),
    }),
  voice: (project, a) =>
    addClip(
      project,
      'voice',
      newClip({ id: newId(), src: 'v.wav', length: 2, at: timeAt(project, a) }),
    ),
  highlight(project, a, b) {
    const passages = [20 * a, 30 + 20 * b]
      .map(roundMs)
      .map(start => ({ start, end: roundMs(start + 8) }));
    const next = keepPassages(project, passages, newId);
    for (let time = 0.0005; time < 60; time += 0.5) {
      const [before, after] = [gainAt(project, time), gainAt(next, time)];
      assert.ok(
        before === undefined || after === undefined || before === after,
      );
    }
    return next;
  },
};

function assertSound(project) {
  const duration = durationOf(project);
  const layer = titlesOf(project);
  const placed = placeLines(project, layer);
  placed.forEach((line, at) => {
    assert.equal(line.text, layer.lines.find(({ id }) => id === line.id).text);
    assert.ok(line.start >= (placed[at - 1]?.end ?? 0) && line.end <= duration);
  });
  const edges = [
    0,
    ...placed.flatMap(({ start, end }) => [start, end]),
    duration,
  ];
  const hasRoom = edges.some(
    (edge, at) => at % 2 === 1 && edge - edges[at - 1] >= 0.5,
  );
  for (const { id, text } of hasRoom ? layer.lines : []) {
    assert.ok(
      placed.some(line => line.id === id),
      `${oneRow(text)} is shown`,
    );
  }

  const blocks = project.tracks.voice
    .filter(clip => clip.at < duration)
    .map(clip => ({
      id: clip.id,
      start: clip.at,
      end: Math.min(duration, clipEnd(clip)),
    }));
  const reached = [
    ...tapTargets(blocks, { start: 0, end: duration }, duration / 7).flatMap(
      target => target.blocks,
    ),
    ...strandedClips(project).map(({ clip }) => clip),
  ];
  assert.deepEqual(
    reached.map(({ id }) => id).sort(),
    project.tracks.voice.map(({ id }) => id).sort(),
  );
}

test('typed text stays whole, clips in reach and gains as set, and undo is exact', () => {
  const share = fc.nat(999).map(n => n / 1000);
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(EDITS), 'undo', 'redo'),
    share,
    share,
  );
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), steps => {
      let history = startHistory(
        addLayer(projectWith([2, 6, '一二三四'], [31, 35, '五六']), 'titles'),
      );
      const copies = [structuredClone(history.project)];
      let at = 0;
      for (const [name, a, b] of steps) {
        if (name === 'undo' && at > 0) {
          [history, at] = [undo(history), at - 1];
        } else if (name === 'redo' && at < copies.length - 1) {
          [history, at] = [redo(history), at + 1];
        } else if (EDITS[name]) {
          const next = EDITS[name](history.project, a, b);
          if (next !== history.project) {
            copies.splice(++at, Infinity, structuredClone(next));
          }
          history = record(history, next);
        }
        assert.deepEqual(history.project, copies[at]);
        assertSound(history.project);
      }
    }),
  );
});
