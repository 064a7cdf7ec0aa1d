import { create } from 'zustand';
import { readSetting, writeSetting } from '../services/device/settings';

/** One account's small settings and drafts. */
export const usePreferences = create(() => ({ key: null, values: {} }));

export async function loadPreferences(workspaceId) {
  const key = `preferences:${workspaceId}`;
  usePreferences.setState({ key, values: (await readSetting(key)) ?? {} });
}

export const getPreference = (name, fallback) =>
  usePreferences.getState().values[name] ?? fallback;

export function setPreference(name, value) {
  const { key, values } = usePreferences.getState();
  const next = { ...values, [name]: value };
  usePreferences.setState({ values: next });
  return writeSetting(key, next);
}
