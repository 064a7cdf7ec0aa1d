// react-native-audio-api's recorder, as its C++, Objective-C and Kotlin sources
// behave, with `phone` to play the system's part.
import { Platform } from 'react-native';

const ok = { status: 'success' };
const refusal = message => ({ status: 'error', message });
const listeners = new Set();
const isIos = () => Platform.OS === 'ios';

const emit = (name, event) =>
  [...listeners].forEach(one => one.name === name && one.listener(event));

function listen(name, listener) {
  const entry = { name, listener };
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
}

const FRESH = {
  permission: 'Granted',
  recorder: null,
  session: { iosCategory: 'playback' },
  notification: null,
  observing: false,
  locked: false,
  inCall: false,
  engineStopped: false,
};

export const phone = {
  ...FRESH,
  listeners,
  reset() {
    Object.assign(phone, FRESH);
    listeners.clear();
  },

  /** Offers the microphone one block, and says whether the app got the sound. */
  hear(samples) {
    const { recorder, locked, inCall, notification } = phone;
    if (recorder?.state !== 'recording' || phone.engineStopped) {
      return false;
    }
    // Android gives silence during a call, and to a locked app without the service.
    const isSilenced = !isIos() && (inCall || (locked && !notification));
    const data = isSilenced ? new Float32Array(samples.length) : samples;
    recorder.receive({
      buffer: { getChannelData: () => data },
      numFrames: data.length,
    });
    return !isSilenced;
  },

  interrupt(type) {
    if (phone.observing) {
      emit('interruption', { type, shouldResume: type === 'ended' });
    }
  },

  setCall(inCall) {
    phone.inCall = inCall;
    // iOS leaves an observed interruption's restart to the app.
    phone.engineStopped = isIos();
    phone.interrupt(inCall ? 'began' : 'ended');
  },

  pressInNotification(action) {
    phone.recorder.state = action === 'Pause' ? 'paused' : 'recording';
    emit(`recordingNotification${action}`, {});
  },

  breakInput() {
    phone.engineStopped = true;
    phone.recorder.onFault({
      message: 'Android recorder error: ErrorInternal',
    });
  },
};

// Failures are answers, never rejections.
export class AudioRecorder {
  state = 'idle';

  onAudioReady({ sampleRate, channelCount, bufferLength }, receive) {
    if (sampleRate !== 16000 || channelCount !== 1 || !(bufferLength > 0)) {
      throw new Error('This fake delivers mono 16 kHz blocks');
    }
    this.receive = receive;
    return ok;
  }

  async start() {
    const { iosCategory, iosOptions = [] } = phone.session;
    if (this.state !== 'idle') {
      return refusal('Recorder is already recording');
    }
    if (phone.permission !== 'Granted') {
      return refusal('Microphone permissions are not granted');
    }
    const mayStart = !phone.locked || iosOptions.includes('mixWithOthers');
    if (isIos() && (iosCategory !== 'playAndRecord' || !mayStart)) {
      return refusal('Failed to start native recorder');
    }
    this.state = 'recording';
    Object.assign(phone, { recorder: this, engineStopped: false });
    return ok;
  }

  async stop() {
    const wasIdle = this.state === 'idle';
    this.state = 'idle';
    return wasIdle ? refusal('Recorder is not in recording state.') : ok;
  }

  pause() {
    this.state = this.state === 'recording' ? 'paused' : this.state;
  }

  onError(onFault) {
    this.onFault = onFault;
  }

  clearOnAudioReady() {
    this.receive = null;
  }

  clearOnError() {
    this.onFault = null;
  }
}

export const AudioManager = {
  setAudioSessionOptions: options => (phone.session = options),
  async setAudioSessionActivity() {
    if (isIos() && phone.inCall) {
      throw new Error('Session activation failed');
    }
  },
  observeAudioInterruptions: enabled => (phone.observing = enabled),
  addSystemEventListener: listen,
  checkRecordingPermissions: async () => phone.permission,
  requestRecordingPermissions: jest.fn(async () => phone.permission),
  requestNotificationPermissions: jest.fn(async () => 'Denied'),
};

export const RecordingNotificationManager = {
  async show(options) {
    if (isIos()) {
      throw new Error('Failed to show notification');
    }
    phone.notification = { ...phone.notification, ...options };
  },
  async hide() {
    if (isIos()) {
      throw new Error('Failed to hide notification');
    }
    phone.notification = null;
  },
  addEventListener: listen,
};
