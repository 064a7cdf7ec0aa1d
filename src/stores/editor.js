// The open project, its undo history and its playhead. Every change is saved.
import { create } from 'zustand';
import * as history from '../../core/studio/history';
import { settledTime } from '../../core/studio/layout';
import { clamp } from '../../core/studio/project';
import { durationOf, placeLines } from '../../core/studio/timeline';
import { claimSound } from '../services/sound';
import {
  readProject,
  storeTitle,
  updateProject,
} from '../services/studio/projectStore';
import { workspace } from '../services/workspace';

const fresh = (project, db) => ({
  ...history.startHistory(project),
  // Shared with saves still under way when another project opens.
  stored: { db, project },
  saveError: null,
  layerId: null,
  time: 0,
  seeks: 0,
  playing: false,
});

export const useEditor = create(() => fresh(null, null));
const { getState, setState } = useEditor;

let saves = Promise.resolve();
let openings = 0;

/** A save that fails is made good by the next, which starts from what is stored. */
export function saveProject() {
  const { stored, project } = getState();
  saves = saves.then(async () => {
    try {
      await updateProject(stored.db, stored.project, project);
      stored.project = project;
      setState({ saveError: null });
    } catch (saveError) {
      setState({ saveError });
    }
  });
  return saves;
}

/** Coming back to the project that is open keeps its history and playhead. */
export async function openProject(id) {
  const { db } = workspace();
  const { project, stored } = getState();
  const opening = ++openings;
  if (project?.id !== id || stored.db !== db) {
    await saves;
    const read = await readProject(id, db);
    // The person may have gone on to another meanwhile.
    if (opening === openings) {
      setState(fresh(read, db));
    }
  }
  return id;
}

function advance(step) {
  const next = step(getState());
  setState({
    ...next,
    time: Math.min(getState().time, durationOf(next.project)),
  });
  saveProject();
}

/** `change` maps the project to the next. For `gesture`, see `history.record`. */
export const edit = (change, gesture) =>
  advance(state => history.record(state, change(state.project), gesture));

const isOpen = projectId => getState().project?.id === projectId;

/** For work that ends later, when another project may be open. */
export function editIfOpen(projectId, change) {
  if (isOpen(projectId)) {
    edit(change);
  }
}

/** A title is no step of undo, so the whole history takes it. */
export async function renameProject(id, title) {
  await storeTitle(id, title);
  if (isOpen(id)) {
    const retitled = project => ({ ...project, title });
    setState(({ past, project, future }) => ({
      past: past.map(retitled),
      project: retitled(project),
      future: future.map(retitled),
    }));
  }
}

export const undo = () => advance(history.undo);
export const redo = () => advance(history.redo);

export const selectLayer = layerId => setState({ layerId });

export const seek = time =>
  setState(({ project, seeks }) => ({
    time: clamp(time, 0, durationOf(project)),
    seeks: seeks + 1,
  }));

/** Follows the player, where `seek` leads it. */
export const followPlayer = time => setState({ time });

export const pause = () => setState({ playing: false });

export function play() {
  const { project, time } = getState();
  if (time >= durationOf(project)) {
    seek(0);
  }
  claimSound(pause);
  setState({ playing: true });
}

export const layerOrFirst = ({ layers }, layerId) =>
  layers.find(layer => layer.id === layerId) ?? layers[0];

/** From a gap, moves a resting playhead to a line of the selected layer, so that a change of style shows. */
export function showALine() {
  const { project, layerId, time, playing } = getState();
  const lines = placeLines(project, layerOrFirst(project, layerId));
  const line = lines.find(({ end }) => end > time) ?? lines.at(-1);
  if (line && !playing && (time < line.start || time >= line.end)) {
    seek(settledTime(line));
  }
}

export const useProject = () => useEditor(state => state.project);

export const useSelectedLayer = () =>
  useEditor(({ project, layerId }) => layerOrFirst(project, layerId));
