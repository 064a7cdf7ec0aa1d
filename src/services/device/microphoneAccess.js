import { Linking } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

const ACCESS = {
  Granted: 'granted',
  Denied: 'denied',
  Undetermined: 'unasked',
};

/** granted, denied or unasked. Android also says unasked after "Don't ask again". */
export const checkMicrophone = async () =>
  ACCESS[await AudioManager.checkRecordingPermissions()];

export async function askForMicrophone() {
  const access = ACCESS[await AudioManager.requestRecordingPermissions()];
  if (access === 'granted') {
    // For Android's recording notification. Recording works without it.
    await AudioManager.requestNotificationPermissions();
  }
  return access;
}

export const openMicrophoneSettings = () => Linking.openSettings();
