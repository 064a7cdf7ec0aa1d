import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timeWords } from '../captions/words.js';
import { toAss } from './ass.js';
import {
  addLayer,
  blankLine,
  changeLayer,
  raiseLayer,
  retimeWord,
  saveLine,
} from './captionEdits.js';
import {
  addClip,
  cutOffVoices,
  keepPassages,
  reorderClip,
  changeClip,
  hasEditedMusic,
  strandedClips,
  splitClip,
} from './clipEdits.js';
import { proposeHighlights } from './highlights.js';
import { record, redo, startHistory, undo } from './history.js';
import { facesNeeded, undrawnCharacters } from './glyphs.js';
import { layOutLine, layerTouched } from './layout.js';
import { musicLevelAt, speechSpans } from './levels.js';
import { MUSIC_GAIN_DB } from './music.js';
import { designStyle } from './styleDesign.js';
import { describeVideo, newClip } from './project.js';
import {
  VIDEO,
  clipId,
  newId,
  projectWith,
  shown,
  typeLine,
} from './testing/projects.js';
import { durationOf } from './timeline.js';

test('captions follow a trim, losing only the words that were cut', () => {
  const whole = projectWith([2, 6, '一二三四'], [10, 12, '五六']);
  const trimmed = changeClip(whole, 'video', clipId(whole), { in: 4 });
  assert.deepEqual(shown(trimmed), [
    [0, 2, '三四'],
    [6, 8, '五六'],
  ]);
  const restored = changeClip(trimmed, 'video', clipId(whole), { in: 0 });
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

test('a new line finds a gap', () => {
  const project = projectWith([0, 2, '一二'], [4, 6, '三四'], [58, 60, '五六']);
  const [layer] = project.layers;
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

test('a song with cover art is no video', () => {
  const picture = { codec_type: 'video', width: 64, height: 64 };
  const file = (...streams) => ({ format: { duration: '3' }, streams });
  const song = file(
    { codec_type: 'audio' },
    { ...picture, disposition: { attached_pic: 1 } },
  );
  assert.throws(() => describeVideo(song), { code: 'studio_not_a_video' });
});

test('Simplified characters get their own face, and the undrawn are named', () => {
  assert.deepEqual(facesNeeded(projectWith([0, 2, '搭𨋢'])), [
    'NotoSansHant-Bold',
  ]);
  const project = projectWith([0, 2, '这𨋢 ok𠮶🍲']);
  assert.deepEqual(facesNeeded(project), [
    'NotoSansHant-Bold',
    'NotoSansHans-Bold',
  ]);
  assert.deepEqual(undrawnCharacters(project), ['𠮶', '🍲']);
});

test('a typed title may be long, and stays whole through trims and cuts', () => {
  const titled = typeLine(projectWith(), 0, '煲湯入門', { start: 0, end: 12 });
  const trimmed = at =>
    shown(changeClip(titled, 'video', clipId(titled), { in: at }));
  assert.deepEqual(trimmed(0), [[0, 12, '煲湯入門']]);
  assert.deepEqual(trimmed(9), [[0, 3, '煲湯入門']]);
  assert.deepEqual(trimmed(30), [[0, 12, '煲湯入門']]);
  const passages = [
    { start: 1, end: 3 },
    { start: 8, end: 20 },
  ];
  assert.deepEqual(shown(keepPassages(titled, passages, newId)), [
    [0, 6, '煲湯入門'],
  ]);
});

function withFirstHalfMuted(project) {
  const split = splitClip(project, 'video', clipId(project), 30, newId);
  return changeClip(split, 'video', clipId(split), { gainDb: -30 });
}

test('each passage of a highlight keeps its own gain', () => {
  const passages = [
    { start: 5, end: 10 },
    { start: 28, end: 40 },
  ];
  const { tracks } = keepPassages(
    withFirstHalfMuted(projectWith()),
    passages,
    newId,
  );
  assert.deepEqual(
    tracks.video.map(clip => [clip.in, clip.out, clip.gainDb]),
    [
      [5, 10, -30],
      [28, 30, -30],
      [30, 40, 0],
    ],
  );
});

const withMusic = project =>
  addClip(
    project,
    'music',
    newClip({ id: 'm', src: 'm.m4a', length: 60, gainDb: MUSIC_GAIN_DB }),
  );

function musicLevel(project, time) {
  const clip = project.tracks.music.findLast(({ at }) => at <= time);
  return musicLevelAt(project, speechSpans(project), clip, time);
}

test('music is not lowered under a muted clip, and a split changes no level', () => {
  const project = withMusic(
    withFirstHalfMuted(projectWith([2, 6, '一二'], [40, 44, '三四'])),
  );
  assert.deepEqual(
    [4, 42].map(time => musicLevel(project, time)),
    [1, 0.25],
  );
  const split = splitClip(project, 'music', 'm', 20, newId);
  for (const time of [19.9, 20.1, 59.5]) {
    assert.equal(musicLevel(split, time), musicLevel(project, time));
  }
  assert.deepEqual([project, split].map(hasEditedMusic), [false, true]);
});

test('a clip that the video now ends before is listed', () => {
  const clip = newClip({ id: 'c', src: 'c.wav', length: 5, at: 40 });
  const cut = keepPassages(
    addClip(projectWith(), 'voice', clip),
    [{ start: 0, end: 20 }],
    newId,
  );
  assert.deepEqual(strandedClips(cut), [{ kind: 'voice', clip }]);
  assert.deepEqual(cutOffVoices(cut), []);
});

const captionedWithTitle = () =>
  typeLine(addLayer(projectWith([0, 6, '一二三四']), 'title'), 1, '標題', {
    start: 0,
    end: 3,
  });

test('style design keeps a layer clear of the others', () => {
  const frames = [new Uint8Array(48 * 48 * 3)];
  const project = captionedWithTitle();
  assert.equal(designStyle(frames, project, 'title').place, 'top');
  assert.equal(
    designStyle(frames, project, project.layers[0].id).place,
    'bottom',
  );
  const third = changeLayer(addLayer(project, 'third'), 'third', { y: 1 });
  assert.equal(designStyle(frames, third, 'third').style.y, 1);
});

test('a touch takes the layer that shows under it, never a hidden one', () => {
  const project = captionedWithTitle();
  const [captions, title] = project.layers;
  assert.equal(layerTouched(project, 1, { x: 0.5, y: 0.8 }), captions);
  assert.equal(layerTouched(project, 1, { x: 0.5, y: 0.2 }), title);
  assert.equal(layerTouched(project, 5, { x: 0.5, y: 0.2 }), captions);
  assert.equal(layerTouched(project, 9, { x: 0.5, y: 0.2 }), null);
});
