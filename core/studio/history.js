const DEEPEST_UNDO = 100;

export const startHistory = project => ({
  past: [],
  project,
  future: [],
  gesture: null,
});

/**
 * Makes `project` the present. Changes in a row that name the same `gesture`,
 * such as the keystrokes in one field, undo as one.
 */
export function record(history, project, gesture = null) {
  if (project === history.project) {
    return history;
  }
  const continues = gesture !== null && gesture === history.gesture;
  const past = continues
    ? history.past
    : [...history.past, history.project].slice(-DEEPEST_UNDO);
  return { past, project, future: [], gesture };
}

export const undo = ({ past, project, future }) => ({
  past: past.slice(0, -1),
  project: past.at(-1),
  future: [project, ...future],
  gesture: null,
});

export const redo = ({ past, project, future }) => ({
  past: [...past, project],
  project: future[0],
  future: future.slice(1),
  gesture: null,
});
