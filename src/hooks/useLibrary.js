import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import { translate } from '../i18n';
import { deleteItem, LIBRARY_TABLES, readLibrary } from '../services/library';
import { inBackground } from '../services/resume';
import { workspace } from '../services/workspace';
import { toast } from '../stores/dialogs';
import { useLocalQuery } from './useLocalQuery';

const TYPING_PAUSE_MS = 200;

// Hidden at once, and erased when the chance to undo has passed.
const useLeaving = create(() => ({}));

export function removeWithUndo(item) {
  const account = workspace();
  useLeaving.setState({ [item.id]: true });
  inBackground(async () => {
    const undone = await toast(translate('library:deleted'), {
      actionLabel: translate('undo'),
    });
    try {
      if (!undone && !account.signal.aborted) {
        await deleteItem(item);
        return;
      }
    } catch (error) {
      useLeaving.setState({ [item.id]: false });
      throw error;
    }
    useLeaving.setState({ [item.id]: false });
  });
}

/** `items` is undefined while loading. A screen that is out of sight reads nothing. */
export function useLibrary({ query = '', limit }) {
  const [settled, setSettled] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  const leaving = useLeaving();
  const { data, error } = useLocalQuery({
    key: ['library', settled, limit],
    tables: LIBRARY_TABLES,
    read: () => readLibrary({ query: settled, limit }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  const items = useMemo(
    () => data?.filter(item => !leaving[item.id]),
    [data, leaving],
  );
  return { items, error };
}
