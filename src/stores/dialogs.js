import { create } from 'zustand';

export const TOAST_MS = 5000;

export const useDialogs = create(() => ({
  question: null,
  notes: [],
  layers: [],
}));

/** Asks `{title, message?, confirmLabel, cancelLabel?, danger?}`; resolves to true or false. */
export function confirm(details) {
  useDialogs.getState().question?.answer(false);
  return new Promise(resolve => {
    const answer = agreed => {
      useDialogs.setState({ question: null });
      resolve(agreed);
    };
    useDialogs.setState({ question: { ...details, answer } });
  });
}

const addTo = (list, item) =>
  useDialogs.setState(state => ({ [list]: [...state[list], item] }));

const takeFrom = (list, item) =>
  useDialogs.setState(state => ({
    [list]: state[list].filter(other => other !== item),
  }));

let noteCount = 0;

/**
 * Shows a passing message; resolves to whether its action was pressed. One with
 * an action keeps its full time, and a plain one gives way to the next.
 */
export function toast(message, { actionLabel } = {}) {
  closeToasts(note => !note.actionLabel);
  return new Promise(resolve => {
    const note = { id: ++noteCount, message, actionLabel, close };
    const timer = setTimeout(() => close(false), TOAST_MS);
    function close(pressed) {
      clearTimeout(timer);
      takeFrom('notes', note);
      resolve(pressed);
    }
    addTo('notes', note);
  });
}

export const closeToasts = (which = () => true) =>
  useDialogs
    .getState()
    .notes.filter(which)
    .forEach(note => note.close(false));

/** Dialogs are drawn in the layer that was added last. Returns its removal. */
export function addDialogLayer(id) {
  addTo('layers', id);
  return () => takeFrom('layers', id);
}
