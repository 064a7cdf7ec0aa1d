import { createStore } from 'zustand';
import { correctionIn, doubtsIn, spliced } from '../../../core/corrections';
import { inBackground } from '../runner';
import { confirmWords, editLine, joinLines, oneLine, splitLine } from './edits';
import { readLine } from './reading';
import { linesBeingEdited } from './regroup';
import { textIn, wordsIn } from './wording';

const SAVE_AFTER_MS = 700;
// A doubtful word is heard with a little of what surrounds it.
const CONTEXT_SEC = 1;

const CLOSED = {
  // As last stored, and the wording in which it is being edited.
  line: null,
  written: false,
  draft: '',
  selection: null,
  // A new object whenever the input should take the focus with this selection.
  wanted: null,
  // The run of doubtful words that is being checked.
  doubt: null,
};

/**
 * Edits one line at a time, saving as the person types. `store` also holds `correction`, the
 * last word put right. `getLines()` gives the transcript's lines and `isWritten()` its wording.
 */
export function createEditor({ player, getLines, isWritten, onEmptied }) {
  const store = createStore(() => ({ ...CLOSED, correction: null }));
  const { getState: get, setState: set } = store;
  let timer = null;
  let queue = Promise.resolve();
  // What the text was before the correction in hand.
  let uncorrected = '';
  let visit = null;
  let wasPlaying = false;

  const inTurn =
    act =>
    (...args) =>
      (queue = queue.then(() => inBackground(() => act(...args))));

  function isUnsaved() {
    const { line, written, draft } = get();
    return line !== null && oneLine(draft) !== textIn(line, written);
  }

  async function save() {
    clearTimeout(timer);
    while (isUnsaved()) {
      const { line: seen, written, draft, selection } = get();
      const { line, arrived } = await editLine(seen, {
        text: draft,
        written,
        visit,
      });
      const correction = correctionIn(uncorrected, draft, selection.to);
      set({
        line,
        draft: get().draft + arrived,
        correction: correction && { ...correction, written },
      });
      if (!line.text) {
        onEmptied();
      }
    }
  }

  // An empty line is removed only on leaving it, since the person may be about to type.
  const saveTyping = inTurn(() => get().draft.trim() && save());

  function show(line, range, doubt = null) {
    linesBeingEdited.delete(get().line?.id);
    if (!line) {
      set(CLOSED);
      return;
    }
    if (!get().line) {
      wasPlaying = player.isPlayingOn();
    }
    linesBeingEdited.add(line.id);
    const written = isWritten();
    const draft = textIn(line, written);
    const selection = range ?? { from: draft.length, to: draft.length };
    [uncorrected, visit] = [draft, {}];
    set({ line, written, draft, selection, wanted: { ...selection }, doubt });
  }

  function neighbour(way) {
    const { line } = get();
    const others = getLines().filter(other => other.id !== line.id);
    const next = others.findIndex(
      other =>
        other.start > line.start ||
        (other.start === line.start && other.id > line.id),
    );
    return others[(next < 0 ? others.length : next) + Math.min(way, 0)];
  }

  async function close({ resumes = true } = {}) {
    await save();
    const { line } = get();
    show(null);
    if (line && resumes && wasPlaying) {
      player.play(line.start);
    }
  }

  async function step(way) {
    await save();
    const line = get().line && neighbour(way);
    if (line) {
      show(line);
      player.playSpan(line);
    } else {
      await close();
    }
  }

  const hearDoubt = (line, { start, end }) =>
    player.playSpan({
      start: Math.max(line.start, start - CONTEXT_SEC),
      end: Math.min(line.end, end + CONTEXT_SEC),
    });

  /** Takes the doubt in hand as checked, and goes to the next one, round to the first. */
  async function nextDoubt() {
    await save();
    const { line: open, doubt: checked } = get();
    if (checked) {
      await confirmWords(open, checked, visit);
    }
    const current = open && (await readLine(open.id));
    const from =
      checked?.end ?? open?.start ?? player.store.getState().position;
    const doubtful = getLines()
      .map(line => (line.id === current?.id ? current : line))
      .filter(line => line.doubts > 0);
    const doubtsOf = line => doubtsIn(wordsIn(line, false));
    const isAhead = ({ end }) => end > from;
    const line =
      doubtful.find(other => isAhead(other) && doubtsOf(other).some(isAhead)) ??
      doubtful[0];
    if (!line) {
      return close();
    }
    const doubt = doubtsOf(line).find(isAhead) ?? doubtsOf(line)[0];
    show(line, doubt, doubt);
    hearDoubt(line, doubt);
  }

  function type(draft, caret) {
    set({
      draft,
      ...(caret >= 0 && { selection: { from: caret, to: caret } }),
    });
    clearTimeout(timer);
    timer = setTimeout(saveTyping, SAVE_AFTER_MS);
  }

  const refocus = () => get().line && set({ wanted: { ...get().selection } });

  return {
    store,
    type,
    refocus,
    neighbour,
    save: saveTyping,
    close: inTurn(close),
    step: inTurn(step),
    nextDoubt: inTurn(nextDoubt),
    submit: inTurn(() => (get().doubt ? nextDoubt() : step(1))),
    forgetCorrection: () => set({ correction: null }),

    /** `range` is selected, ready to be typed over. */
    open: inTurn(async (line, range) => {
      await save();
      show(line, range);
      player.pause();
    }),

    select(selection) {
      // A caret put somewhere else begins another correction.
      if (!isUnsaved() && Math.abs(selection.to - get().selection?.to) > 1) {
        uncorrected = get().draft;
      }
      set({ selection });
    },

    /** Puts in an offered word, `{from, to, text}`. */
    choose(offer) {
      type(spliced(get().draft, [offer]), offer.from + offer.text.length);
      refocus();
      saveTyping();
    },

    replay() {
      const { line, doubt } = get();
      doubt ? hearDoubt(line, doubt) : player.playSpan(line);
      refocus();
    },

    /** Runs `act(line)` on the saved line, and takes up whatever it leaves. */
    withLine: inTurn(async act => {
      await save();
      if (get().line) {
        await act(get().line);
        const line = await readLine(get().line.id);
        show(line.text ? line : null);
      }
    }),

    split: inTurn(async () => {
      await save();
      const { line, selection, written } = get();
      const id = line && (await splitLine(line, selection.from, written));
      id ? show(await readLine(id), { from: 0, to: 0 }) : refocus();
    }),

    /** With the line above when the caret is at the start, and otherwise with the one below. */
    join: inTurn(async () => {
      await save();
      const { line, selection, written } = get();
      const [above, below] = [neighbour(-1), neighbour(1)];
      const [first, second] =
        above && (selection.to === 0 || !below) ? [above, line] : [line, below];
      await joinLines(first, second);
      const at = textIn(first, written).length;
      show(await readLine(first.id), { from: at, to: at });
    }),

    /** Takes up a change that reached the open line from elsewhere, unless the person is typing. */
    catchUp: inTurn(async () => {
      const line = get().line && (await readLine(get().line.id));
      if (!line || isUnsaved()) {
        return;
      }
      if (textIn(line, get().written) === oneLine(get().draft)) {
        set({ line });
      } else {
        show(line.text ? line : null);
      }
    }),
  };
}
