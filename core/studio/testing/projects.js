import { timeWords } from '../../captions/words.js';
import { captionLayer, saveLine } from '../captionEdits.js';
import { newProject } from '../project.js';
import { placeLines } from '../timeline.js';

let lastId = 0;
export const newId = () => `id${++lastId}`;
export const VIDEO = {
  width: 720,
  height: 1280,
  fps: 30,
  durationSec: 60,
  hasSound: true,
};

/** `said` is [[start, end, text]]. */
export function projectWith(...said) {
  const empty = newProject(
    { id: 'p', title: '', videoPath: 'v.mp4', video: VIDEO },
    newId,
  );
  const words = said.flatMap(([start, end, text]) =>
    timeWords(text, { start, end }),
  );
  return captionLayer(empty, empty.layers[0].id, words, newId);
}

export const shown = (project, layer = 0) =>
  placeLines(project, project.layers[layer]).map(line => [
    line.start,
    line.end,
    line.text,
  ]);
export const clipId = (project, index = 0) => project.tracks.video[index].id;

export const typeLine = (project, layer, text, span) =>
  saveLine(
    project,
    project.layers[layer].id,
    { ...span, isTyped: true, words: timeWords(text, span) },
    newId,
  );
