import { translate } from '../../i18n';
import { toast } from '../../stores/dialogs';
import { getPreference, setPreference } from '../../stores/preferences';
import { GUEST, workspace } from '../workspace';

const CARRIED = ['voiceDraft', 'voiceId', 'voiceSpeed'];

let carried = [];

/** Takes what a guest typed, for the account that has agreed to add it. */
export async function pickUpDraft() {
  if (workspace().id === GUEST && getPreference('voiceDraft')) {
    carried = CARRIED.map(name => [name, getPreference(name)]);
    await setPreference('voiceDraft', '');
  }
}

/** On entering that account. */
export const putDownDraft = () =>
  Promise.all(
    carried.splice(0).map(([name, value]) => setPreference(name, value)),
  );

/** Undo puts the text back before whatever has been typed since. */
export async function clearDraft() {
  const { signal } = workspace();
  const cleared = getPreference('voiceDraft');
  const saved = setPreference('voiceDraft', '');
  const undo = { actionLabel: translate('undo') };
  if ((await toast(translate('voice:cleared'), undo)) && !signal.aborted) {
    const both = [cleared, getPreference('voiceDraft')].filter(Boolean);
    await setPreference('voiceDraft', both.join('\n'));
  }
  await saved;
}
