import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timeWords } from '../captions/words.js';
import { toAss, undrawnCharacters } from './ass.js';
import {
  addLayer,
  blankLine,
  captionLayer,
  changeLayer,
  lineLimits,
  raiseLayer,
  retimeWord,
  saveLine,
} from './captionEdits.js';
import {
  addClip,
  cutOffVoices,
  keepPassages,
  reorderClip,
  setClip,
  splitClip,
} from './clipEdits.js';
import { proposeHighlights } from './highlights.js';
import { record, redo, startHistory, undo } from './history.js';
import { layOutLine } from './layout.js';
import { describeVideo, newClip, newProject, soundLength } from './project.js';
import { durationOf, placeLines } from './timeline.js';

let lastId = 0;
const newId = () => `id${++lastId}`;
const VIDEO = {
  width: 720,
  height: 1280,
  fps: 30,
  durationSec: 60,
  hasSound: true,
};

/** `said` is [[start, end, text]]. */
function projectWith(...said) {
  const empty = newProject(
    { id: 'p', title: '', videoPath: 'v.mp4', video: VIDEO },
    newId,
  );
  const words = said.flatMap(([start, end, text]) =>
    timeWords(text, { start, end }),
  );
  return captionLayer(empty, empty.layers[0].id, words, newId);
}

const shown = project =>
  placeLines(project, project.layers[0]).map(line => [
    line.start,
    line.end,
    line.text,
  ]);
const clipId = (project, index = 0) => project.tracks.video[index].id;

test('captions follow a trim, losing only the words that were cut', () => {
  const whole = projectWith([2, 6, '一二三四'], [10, 12, '五六']);
  const trimmed = setClip(whole, 'video', clipId(whole), 'in', 4);
  assert.deepEqual(shown(trimmed), [
    [0, 2, '三四'],
    [6, 8, '五六'],
  ]);
  const restored = setClip(trimmed, 'video', clipId(whole), 'in', -5);
  assert.deepEqual(shown(restored), shown(whole));
});

test('a split changes no caption until the halves change places', () => {
  const whole = projectWith([2, 6, '一二三四']);
  const split = splitClip(whole, 'video', clipId(whole), 3, newId);
  assert.deepEqual(shown(split), shown(whole));
  const swapped = reorderClip(split, clipId(split, 1), -1);
  assert.deepEqual(shown(swapped), [
    [0, 3, '二三四'],
    [59, 60, '一'],
  ]);
  assert.equal(durationOf(swapped), 60);
});

test('a voice clip is placed to finish in time, and is flagged when a cut ends it', () => {
  const clip = newClip({ id: 'c', src: 'c.wav', length: 10, at: 58 });
  const project = addClip(projectWith(), 'voice', clip);
  assert.equal(project.tracks.voice[0].at, 50);
  assert.deepEqual(cutOffVoices(project), []);
  const cut = keepPassages(project, [{ start: 0, end: 55 }], newId);
  assert.deepEqual(cutOffVoices(cut), project.tracks.voice);
});

test('a saved line keeps its words inside it; too much text splits, and none removes', () => {
  const project = projectWith([2, 6, '一二三四']);
  const [
    {
      id,
      lines: [line],
    },
  ] = project.layers;
  const save = changes => saveLine(project, id, { ...line, ...changes }, newId);
  assert.deepEqual(shown(save({ end: 4 })), [[2, 4, '一二三四']]);
  const words = timeWords('今日天氣好好，'.repeat(4), line);
  assert.deepEqual(
    shown(save({ words })).map(([start, end]) => [start, end]),
    [
      [2, 4],
      [4, 6],
    ],
  );
  assert.deepEqual(shown(save({ words: [] })), []);
});

test('a line may not pass its neighbours or 7 s, and a new one finds a gap', () => {
  const project = projectWith([0, 2, '一二'], [4, 6, '三四'], [58, 60, '五六']);
  const [layer] = project.layers;
  const middle = layer.lines[1];
  assert.deepEqual(lineLimits(project, layer, middle, middle), {
    start: [2, 5.9],
    end: [4.1, 11],
  });
  const { line } = blankLine(project, layer, 1);
  assert.deepEqual([line.start, line.end], [2, 4]);
  assert.equal(blankLine(project, layer, 59), null);
});

test('a retimed word pushes its neighbour', () => {
  const words = retimeWord(timeWords('一二三', { start: 0, end: 3 }), 1, {
    start: 0.5,
  });
  assert.deepEqual(
    words.map(({ start, end }) => [start, end]),
    [
      [0, 0.5],
      [0.5, 2],
      [2, 3],
    ],
  );
});

test('a layer stays in the frame, turns the short way, and can be raised', () => {
  const project = addLayer(projectWith([0, 2, '一二']), 'title');
  const pose = { x: 4, y: -1, scale: 99, rotation: 350 };
  const { x, y, scale, rotation } = changeLayer(project, 'title', pose)
    .layers[1];
  assert.deepEqual([x, y, scale, rotation], [1, 0, 3, -10]);
  const raised = raiseLayer(project, project.layers[0].id);
  assert.deepEqual(raised.layers, [...project.layers].reverse());
  assert.match(toAss(raised), /^Dialogue: 3,/m);
});

test('undo and redo retrace edits, taking one gesture as one step', () => {
  let history = record(startHistory('a'), 'b');
  history = record(record(history, 'c', 'slider'), 'd', 'slider');
  assert.equal(undo(history).project, 'b');
  assert.equal(undo(undo(history)).project, 'a');
  assert.equal(redo(undo(history)).project, 'd');
  const branched = record(undo(history), 'e', 'slider');
  assert.deepEqual([branched.past, branched.future], [['a', 'b'], []]);
});

test('a highlight keeps whole sentences on the topic, and captions follow it', () => {
  const project = projectWith(
    [1, 4, '唔該等一陣先。'],
    [6, 10, '煲湯最緊要係火候同材料。'],
    [14, 17, '出面好似落雨。'],
    [20, 24, '材料新鮮，火候夠，煲湯就靚。'],
    [30, 33, '有人撳門鐘。'],
    [40, 43, '多謝收睇。'],
  );
  const passages = proposeHighlights(project, [], 10);
  const cut = keepPassages(project, passages, newId);
  assert.equal(durationOf(cut), 8.8);
  assert.deepEqual(
    shown(cut).map(([start, end, text]) => [start, end, text.slice(0, 2)]),
    [
      [0.2, 4.2, '煲湯'],
      [4.6, 8.6, '材料'],
    ],
  );
  assert.throws(() => proposeHighlights(projectWith(), [], 10), {
    code: 'studio_nothing_to_rank',
  });
});

test('a word wider than the frame is drawn smaller', () => {
  const [layer] = projectWith([0, 2, 'W'.repeat(40)]).layers;
  assert.ok(
    layOutLine(VIDEO, layer, layer.lines[0]).em * 40 * 0.92 < VIDEO.width,
  );
});

test('a song with cover art is no video, and a silent film no sound', () => {
  const picture = { codec_type: 'video', width: 64, height: 64 };
  const file = (...streams) => ({ format: { duration: '3' }, streams });
  const song = file(
    { codec_type: 'audio' },
    { ...picture, disposition: { attached_pic: 1 } },
  );
  assert.throws(() => describeVideo(song), { code: 'studio_not_a_video' });
  assert.equal(soundLength(song), 3);
  assert.throws(() => soundLength(file(picture)), {
    code: 'studio_not_a_sound',
  });
});

test('a glyph counts as undrawn only when no other font has it', () => {
  const missing = code =>
    `[ass] Glyph 0x${code} not found, selecting one more font for (Noto, 400, 0)`;
  const log = [
    missing('8FD9'),
    '[ass] fontselect: (Noto, 400, 0) -> /system/fonts/cjk.ttc, 0, CJK',
    missing('2060'),
    missing('1F372'),
    '[ass] fontselect: (Other, 400, 0) -> Other, 0, Other',
  ];
  assert.deepEqual(undrawnCharacters(log.join('\n')), ['🍲']);
});
