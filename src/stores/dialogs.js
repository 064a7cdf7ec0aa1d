import { create } from 'zustand';

const TOAST_MS = 5000;

export const useDialogs = create(() => ({
  question: null,
  note: null,
  layers: [],
}));

/** Asks `{title, message?, confirmLabel, danger?}`; resolves to true or false. */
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

/** Shows a passing message; resolves to whether its action was pressed. */
export function toast(message, { actionLabel } = {}) {
  useDialogs.getState().note?.close(false);
  return new Promise(resolve => {
    const timer = setTimeout(() => close(false), TOAST_MS);
    function close(pressed) {
      clearTimeout(timer);
      useDialogs.setState({ note: null });
      resolve(pressed);
    }
    useDialogs.setState({ note: { message, actionLabel, close } });
  });
}

/** Dialogs are drawn in the layer that was added last. Returns its removal. */
export function addDialogLayer(id) {
  useDialogs.setState(({ layers }) => ({ layers: [...layers, id] }));
  return () =>
    useDialogs.setState(({ layers }) => ({
      layers: layers.filter(other => other !== id),
    }));
}
