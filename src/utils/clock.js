// React Native stops timers on Android while the screen is locked. These can
// also be driven by whatever still runs then, such as the microphone.
import { Failure } from '../../core/failures';

const timers = new Set();

/** Like `setTimeout`, and returns its own cancellation. */
export function after(ms, callback) {
  const timer = { dueAt: Date.now() + ms, fire };
  const handle = setTimeout(fire, ms);
  function cancel() {
    clearTimeout(handle);
    timers.delete(timer);
  }
  function fire() {
    cancel();
    callback();
  }
  timers.add(timer);
  return cancel;
}

export function fireDueTimers() {
  for (const timer of [...timers]) {
    if (timer.dueAt <= Date.now() && timers.has(timer)) {
      timer.fire();
    }
  }
}

export function pause(ms, signal) {
  return new Promise((resolve, reject) => {
    const cancelTimer = after(ms, () => {
      signal?.removeEventListener('abort', cancel);
      resolve();
    });
    function cancel() {
      cancelTimer();
      reject(new Failure('cancelled'));
    }
    signal?.addEventListener('abort', cancel);
    if (signal?.aborted) {
      cancel();
    }
  });
}

/** Waits for `promise` to end, well or badly, but no longer than `ms`. */
export function settledWithin(ms, promise) {
  return new Promise(resolve => {
    const cancel = after(ms, resolve);
    Promise.allSettled([promise]).then(cancel).then(resolve);
  });
}
