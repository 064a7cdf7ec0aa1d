import { useCallback } from 'react';
import { setPreference, usePreferences, valueOf } from '../stores/preferences';

/** Like `useState`, but kept for this account across launches. */
export function usePreference(name) {
  const value = usePreferences(state => valueOf(state, name));
  return [value, useCallback(next => setPreference(name, next), [name])];
}
