// What was typed while signed out is still there after signing in to play it.
import { getPreference, setPreference } from '../../stores/preferences';
import { onResume } from '../resume';
import { GUEST, beforeWorkspaceChange, workspace } from '../workspace';

export const DRAFT = 'voiceDraft';
export const VOICE = 'voiceId';
export const SPEED = 'voiceSpeed';

let carried = [];

beforeWorkspaceChange(async () => {
  if (workspace().id === GUEST && getPreference(DRAFT)) {
    carried = [DRAFT, VOICE, SPEED].map(name => [name, getPreference(name)]);
    await setPreference(DRAFT, '');
  }
});

onResume(() =>
  Promise.all(
    carried
      .splice(0)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => setPreference(name, value)),
  ),
);
