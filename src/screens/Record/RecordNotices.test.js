import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { askForMicrophone } from '../../services/device/microphoneAccess';
import { queryClient } from '../../services/queryClient';
import { WITH_QUERIES } from '../../testing/queries';
import { AudioManager, phone } from 'react-native-audio-api';
import { MicrophoneNotice } from './RecordNotices';

const DENIED = 'The microphone is turned off for this app';

async function show(permission) {
  phone.permission = permission;
  await render(<MicrophoneNotice />, WITH_QUERIES);
}

beforeEach(() => queryClient.clear());

test('the microphone is explained before the system asks for it', async () => {
  await show('Undetermined');
  await screen.findByText('The microphone is needed');
  expect(AudioManager.requestRecordingPermissions).not.toHaveBeenCalled();
});

test('a denied microphone links to Settings, and is noticed on coming back', async () => {
  await show('Denied');
  await screen.findByText(DENIED);
  await fireEvent.press(screen.getByText('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.permission = 'Granted';
  await act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  await waitFor(() => expect(screen.queryByText(DENIED)).toBe(null));
});

test('refusing notifications does not stop a recording', async () => {
  phone.permission = 'Granted';
  expect(await askForMicrophone()).toBe('granted');
  expect(AudioManager.requestNotificationPermissions).toHaveBeenCalled();
});
