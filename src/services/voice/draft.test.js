import { toast } from '../../stores/dialogs';
import { getPreference, setPreference } from '../../stores/preferences';
import { setWorkspace } from '../workspace';
import { clearDraft } from './draft';

jest.mock('../../stores/dialogs');

test('undoing Clear keeps what was typed since', async () => {
  setWorkspace(new AbortController());
  await setPreference('voiceDraft', '舊');
  toast.mockImplementation(async () => {
    await setPreference('voiceDraft', `${getPreference('voiceDraft')}新`);
    return true;
  });
  await clearDraft();
  expect(getPreference('voiceDraft')).toBe('舊\n新');
});
