import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { translate } from '../i18n';
import { inBackground } from '../services/runner';
import { readDuration } from '../services/transcript/audio';
import {
  historyIn,
  stepHistory,
  useHistories,
} from '../services/transcript/changes';
import { createEditor } from '../services/transcript/editor';
import { createPlayer } from '../services/transcript/player';
import { toast } from '../stores/dialogs';
import { getPreference } from '../stores/preferences';
import { useLocalQuery } from './useLocalQuery';
import { usePreference } from './usePreference';

function createDesk(jobId, getLines) {
  const view = createStore(() => ({
    // The line that the player is at.
    currentId: null,
    // A Set of line ids while lines are being picked.
    picked: null,
    // A new `{lineId}` whenever a line should be brought into sight.
    sought: null,
    // `{name, ...props}` of the open sheet.
    sheet: null,
  }));
  const player = createPlayer(jobId);
  const editor = createEditor({
    player,
    getLines,
    isWritten: () => getPreference('writtenChinese'),
    onEmptied: () => offerUndo(translate('transcript:removed', { count: 1 })),
  });
  const reveal = lineId => view.setState({ sought: { lineId } });

  async function travel(way) {
    await editor.close({ resumes: false });
    const ids = await stepHistory(jobId, way);
    if (ids.length === 1 || ids.length === 2) {
      reveal(ids[0]);
    }
  }

  /** For the step just taken. Once another follows, Undo is left to the header. */
  async function offerUndo(message) {
    const newest = () => historyIn(useHistories.getState(), jobId).undo.at(-1);
    const step = newest();
    if (
      (await toast(message, { actionLabel: translate('undo') })) &&
      step === newest()
    ) {
      await inBackground(() => travel('undo'));
    }
  }

  return {
    jobId,
    view,
    player,
    editor,
    reveal,
    travel,
    offerUndo,
    openSheet: (name, props) => view.setState({ sheet: { name, ...props } }),
    closeSheet: () => view.setState({ sheet: null }),

    /** Starts picking lines, or ends it with null. */
    pick(ids) {
      editor.close({ resumes: false });
      view.setState({ picked: ids && new Set(ids) });
    },
  };
}

/** One Transcript screen's player, editor and view, which its parts reach with `useDesk`. */
export function useNewDesk(jobId, lines) {
  const latest = useRef(lines);
  const [desk] = useState(() => createDesk(jobId, () => latest.current));
  const { player, editor } = desk;
  const [rate] = usePreference('playbackRate');
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    latest.current = lines;
    editor.catchUp();
  }, [lines, editor]);
  useEffect(() => player.setRate(rate), [player, rate]);
  useEffect(() => {
    if (isFocused) {
      const listener = AppState.addEventListener('change', () => editor.save());
      return () => {
        listener.remove();
        editor.close({ resumes: false });
        player.close();
      };
    }
  }, [isFocused, player, editor]);
  return desk;
}

export const DeskContext = createContext(null);

export const useDesk = () => use(DeskContext);
export const useView = select => useStore(useDesk().view, select);
export const usePlayer = select => useStore(useDesk().player.store, select);
export const useEditor = select => useStore(useDesk().editor.store, select);

export const useHistory = jobId => useHistories(all => historyIn(all, jobId));

export const useDuration = jobId =>
  useLocalQuery({
    key: ['duration', jobId],
    tables: ['jobs', 'segments'],
    read: () => readDuration(jobId),
  }).data ?? 0;
