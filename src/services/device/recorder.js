import { Platform } from 'react-native';
import {
  AudioManager,
  AudioRecorder,
  RecordingNotificationManager,
} from 'react-native-audio-api';
import { Failure } from '../../../core/failures';
import { SPEECH_RATE } from '../../../core/wav';

const BLOCK = {
  sampleRate: SPEECH_RATE,
  bufferLength: SPEECH_RATE / 10,
  channelCount: 1,
};

// Only a session that mixes with others may restart in the background after a call.
const IOS_SESSION = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
};

function check({ status, message }) {
  if (status === 'error') {
    throw new Failure('microphone_unavailable', message);
  }
}

/**
 * Starts the microphone. `onAudio` gets mono 16 kHz floats, also with the
 * screen locked. `onHalt(reason)` says that they have ceased (paused,
 * interrupted or lost), and `onFlow` that they are back. `notice` is the text
 * of Android's notification, whose service keeps the microphone open.
 */
export async function openRecorder({ onAudio, onHalt, onFlow, notice }) {
  const isAndroid = Platform.OS === 'android';
  const recorder = new AudioRecorder();
  let paused = false;
  let closed = false;
  // Android plays silence into the microphone during a call. Losing audio
  // focus proves nothing by itself: a ringtone or music takes it too.
  let focusLost = false;
  let halted = false;
  let reopening = null;

  function receive({ buffer }) {
    const samples = buffer.getChannelData(0);
    const isBlank = focusLost && samples.every(sample => sample === 0);
    if (isBlank !== halted && !paused) {
      halted = isBlank;
      (halted ? onHalt : onFlow)('interrupted');
    }
    if (!isBlank) {
      onAudio(samples);
    }
  }

  async function showNotice(options) {
    if (isAndroid && !closed) {
      await RecordingNotificationManager.show({ ...options, paused });
    }
  }

  async function start() {
    AudioManager.setAudioSessionOptions(IOS_SESSION);
    // iOS refuses while a call holds the session.
    await AudioManager.setAudioSessionActivity(true).catch(({ message }) =>
      check({ status: 'error', message }),
    );
    check(recorder.onAudioReady(BLOCK, receive));
    check(await recorder.start());
  }

  function notePause(nowPaused) {
    paused = nowPaused;
    halted = false;
    (paused ? onHalt : onFlow)('paused');
  }

  async function restart() {
    // Stopping an idle recorder answers with an error that means nothing here.
    await recorder.stop();
    await start();
    if (closed) {
      await recorder.stop();
    } else {
      notePause(false);
    }
  }

  const reopen = () =>
    (reopening ??= restart().finally(() => (reopening = null)));

  // Some faults pass by themselves, and the next block then says so.
  function lose() {
    halted = true;
    onHalt('lost');
  }

  function interrupted({ type }) {
    if (isAndroid) {
      focusLost = type === 'began';
    } else if (!paused && type === 'began') {
      onHalt('interrupted');
    } else if (!paused) {
      reopen().catch(lose);
    }
  }

  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', interrupted),
    // The notification's buttons have already paused or resumed the recorder.
    RecordingNotificationManager.addEventListener(
      'recordingNotificationPause',
      () => notePause(true),
    ),
    RecordingNotificationManager.addEventListener(
      'recordingNotificationResume',
      () => notePause(false),
    ),
  ];

  async function close() {
    closed = true;
    subscriptions.forEach(subscription => subscription.remove());
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    AudioManager.observeAudioInterruptions(false);
    if (isAndroid) {
      await RecordingNotificationManager.hide();
    }
    // Left as it was, the session would keep the microphone's routing for playback.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'default',
    });
  }

  try {
    recorder.onError(lose);
    AudioManager.observeAudioInterruptions(true);
    await start();
    await showNotice(notice);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    async pause() {
      recorder.pause();
      notePause(true);
      await showNotice({});
    },
    /** After any halt. */
    async resume() {
      await reopen();
      await showNotice({});
    },
    showNotice,
    close,
  };
}
