import { useEffect } from 'react';
import { AppState } from 'react-native';
import { askForNews, countUnfetched } from '../services/backup';
import { useLocalQuery } from './useLocalQuery';

const NEWS_CHECK_MS = 30000;

/** Keeps hearing of other devices' changes while the app is in front. */
export function useNews() {
  useEffect(() => {
    const timer = setInterval(
      () => AppState.currentState === 'active' && askForNews(),
      NEWS_CHECK_MS,
    );
    return () => clearInterval(timer);
  }, []);
}

/** How many transcripts are listed here without their text. */
export const useUnfetchedCount = () =>
  useLocalQuery({ key: ['unfetched'], tables: ['jobs'], read: countUnfetched })
    .data;
