import { isCancelled, isWaiting } from '../../core/failures';
import { describeError } from '../i18n';
import { toast } from '../stores/dialogs';

const tasks = [];

/**
 * Runs `task` at launch, sign-in, reconnection, top-up and on coming to the
 * front. It may be called while still running, and while signed out.
 */
export const onResume = task => tasks.push(task);

export const resumeWork = () => tasks.forEach(task => inBackground(task));

/** Starts work that no screen waits for; a fault is shown as a toast. */
export async function inBackground(task) {
  try {
    await task();
  } catch (error) {
    if (!isCancelled(error) && !isWaiting(error)) {
      toast(describeError(error));
    }
  }
}
