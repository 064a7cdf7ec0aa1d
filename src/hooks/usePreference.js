import { useCallback } from 'react';
import { setPreference, usePreferences } from '../stores/preferences';

/** Like `useState`, but kept for this account across launches. */
export function usePreference(name, fallback) {
  const value = usePreferences(({ values }) => values[name]) ?? fallback;
  return [value, useCallback(next => setPreference(name, next), [name])];
}
