import { Failure } from '../../../core/failures';

const ACCESS = { granted: 'granted', denied: 'denied', prompt: 'unasked' };

export const checkMicrophone = async () =>
  ACCESS[(await navigator.permissions.query({ name: 'microphone' })).state];

/** For the recorder's browser twin. */
export async function openMicrophoneStream() {
  try {
    return await navigator.mediaDevices.getUserMedia({
      // The filters made for calls remove distant speakers.
      audio: { echoCancellation: false, noiseSuppression: false },
    });
  } catch (cause) {
    const code =
      cause.name === 'NotAllowedError'
        ? 'microphone_denied'
        : 'microphone_unavailable';
    throw new Failure(code, cause.message, { cause });
  }
}

export async function askForMicrophone() {
  try {
    (await openMicrophoneStream()).getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    if (error.code === 'microphone_denied') {
      return 'denied';
    }
    throw error;
  }
}

// A page cannot open the browser's settings.
export const openMicrophoneSettings = null;
