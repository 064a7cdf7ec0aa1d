// One recording, from the microphone to its job.
import { floatToPcm } from '../../../core/wav';
import { translate } from '../../i18n';
import { useRecorder } from '../../stores/recorder';
import { fireDueTimers } from '../../utils/clock';
import { createTurns } from '../../utils/turns';
import { addGap } from '../capture/gaps';
import { joinBytes } from '../capture/media';
import { openRecorder } from '../device/recorder';
import { inBackground } from '../runner';
import { workspace } from '../workspace';
import { createInputWatch } from './inputWatch';
import { reopenTake, startTake } from './take';

const SILENCE_CHECK_MS = 500;
// Blocks last 0.1 s. Fewer writes spare the battery, and a kill still costs well under a second.
const BLOCKS_PER_WRITE = 3;

const noticeFor = trouble => ({
  title: translate(`record:state.${trouble ?? 'recording'}`),
  contentText: translate('record:tapToOpen'),
  pauseActionTitle: translate('record:pause'),
  resumeActionTitle: translate('record:resume'),
});

/** Writes blocks in order. Those that arrive during a write go out together. */
function createWriter(append, onFault) {
  let waiting = [];
  let writing = null;
  let failed = false;

  async function drain() {
    try {
      while (waiting.length > 0) {
        const pcm = joinBytes(waiting);
        waiting = [];
        await append(pcm);
      }
    } catch (error) {
      failed = true;
      onFault(error);
    }
    writing = null;
  }

  return {
    write(samples) {
      if (!failed) {
        waiting.push(new Uint8Array(floatToPcm(samples).buffer));
        if (waiting.length >= BLOCKS_PER_WRITE) {
          writing ??= drain();
        }
      }
    },
    async flush() {
      await writing;
      if (!failed) {
        await drain();
      }
    },
  };
}

/** `onFault(error)` asks for the session to be closed. */
export async function openSession(account, job, onFault) {
  let take = await startTake(account, job);
  // Writes wait their turn while the recording moves to another account.
  const inTurn = createTurns();
  const finish = () => inTurn(() => take.finish());
  const writer = createWriter(pcm => inTurn(() => take.append(pcm)), onFault);
  const watch = createInputWatch(gap =>
    inBackground(() => inTurn(() => addGap(account.db, job.id, gap))),
  );
  let recorder = null;
  let halt = null;

  function showTrouble() {
    const trouble = halt ?? (watch.isSilent() ? 'silent' : null);
    if (trouble !== useRecorder.getState().trouble) {
      useRecorder.setState({ trouble });
      inBackground(() => recorder?.showNotice(noticeFor(trouble)));
    }
  }

  try {
    recorder = await openRecorder({
      notice: noticeFor(null),
      // Android stops timers while the screen is locked, so everything that
      // must go on is driven from here.
      onAudio(samples) {
        writer.write(samples);
        fireDueTimers();
        const level = watch.heard(samples);
        useRecorder.setState(({ levels }) => ({
          seconds: Math.floor(watch.keptSec()),
          levels: [...levels.slice(1), level],
        }));
        showTrouble();
      },
      onHalt(reason) {
        halt = reason;
        watch.halted(reason);
        showTrouble();
      },
      onFlow() {
        halt = null;
        watch.resumed();
        showTrouble();
      },
    });
  } catch (error) {
    await writer.flush();
    await finish();
    throw error;
  }
  const silenceCheck = setInterval(showTrouble, SILENCE_CHECK_MS);

  return {
    pause: recorder.pause,
    resume: recorder.resume,
    hold: move =>
      inTurn(async () => {
        await move();
        account = workspace();
        take = await reopenTake(account, job.id);
      }),
    /** Resolves to whether anything was recorded. */
    async close() {
      clearInterval(silenceCheck);
      await inBackground(recorder.close);
      await writer.flush();
      watch.finish();
      return finish();
    },
  };
}
