import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { translate } from '../i18n';
import {
  countSummaries,
  groupOf,
  LIBRARY_TABLES,
  readLibrary,
} from '../services/library';
import { deleteLater, inBackground, keepAfterAll } from '../services/runner';
import { toast, TOAST_MS } from '../stores/dialogs';
import { useLocalQuery } from './useLocalQuery';

const TYPING_PAUSE_MS = 200;
// Outlasts the toast, so that an Undo is never too late.
const ERASE_AFTER_MS = TOAST_MS + 1000;
const NAMED_CHARACTERS = 24;

function shortened(title) {
  const characters = [...title.replace(/\s+/g, ' ')];
  const end = characters.length > NAMED_CHARACTERS ? '…' : '';
  return characters.slice(0, NAMED_CHARACTERS).join('') + end;
}

/** Hides `{kind, id, title}` at once, and erases it when the chance to undo has passed. */
export const removeWithUndo = item =>
  inBackground(async () => {
    const sort = groupOf(item);
    await deleteLater(sort, item.id, ERASE_AFTER_MS);
    const count = await countSummaries(item.id);
    const wording =
      (sort === 'summary' && 'summary') ||
      (count > 0 ? 'withSummaries' : 'item');
    const message = translate(`library:deleted.${wording}`, {
      title: shortened(item.title),
      count,
    });
    if (await toast(message, { actionLabel: translate('undo') })) {
      await keepAfterAll(sort, item.id);
    }
  });

/** `items` is undefined while loading. A screen that is out of sight reads nothing. */
export function useLibrary({ query = '', limit }) {
  const [settled, setSettled] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  const { data: items, error } = useLocalQuery({
    key: ['library', settled, limit],
    tables: LIBRARY_TABLES,
    read: () => readLibrary({ query: settled, limit }),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return { items, error };
}
