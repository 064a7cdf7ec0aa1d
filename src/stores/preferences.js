import { create } from 'zustand';
import { SUMMARY_FORMATS } from '../../core/summaries';
import { DEFAULT_VOICE_ID } from '../../core/voices';
import { readSetting, writeSetting } from '../services/device/settings';

// Every stored preference, with its default. `name:suffix` keeps one for each suffix.
const DEFAULTS = {
  balance: null,
  spokenLanguage: 'auto',
  jyutping: false,
  writtenChinese: false,
  playbackRate: 1,
  exportChoices: {},
  summaryFormat: SUMMARY_FORMATS[0],
  watchTarget: null,
  voiceDraft: '',
  voiceId: DEFAULT_VOICE_ID,
  voiceSpeed: 1,
  dialogueVoices: {},
  showsReading: false,
  readingChoices: [],
};

export const choicesName = language => `readingChoices:${language}`;

/** One account's small settings and drafts. */
export const usePreferences = create(() => ({ key: null, values: {} }));

const keyOf = workspaceId => `preferences:${workspaceId}`;

export const erasePreferences = workspaceId =>
  writeSetting(keyOf(workspaceId), null);

export async function loadPreferences(workspaceId) {
  const key = keyOf(workspaceId);
  usePreferences.setState({ key, values: (await readSetting(key)) ?? {} });
}

export const valueOf = ({ values }, name) =>
  values[name] ?? DEFAULTS[name.split(':')[0]];

export const getPreference = name => valueOf(usePreferences.getState(), name);

export function setPreference(name, value) {
  const { key, values } = usePreferences.getState();
  const next = { ...values, [name]: value };
  usePreferences.setState({ values: next });
  return writeSetting(key, next);
}
