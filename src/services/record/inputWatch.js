import { SPEECH_RATE } from '../../../core/wav';

const SILENCE_SEC = 10;
// The level meter's floor. A quiet room is above it, and a muted input below.
const FLOOR_DB = -65;
const SHORTEST_GAP_SEC = 2;
// Audio that was only held up arrives in a burst, well within this time.
const CATCH_UP_SEC = 1;

const clockSec = () => Date.now() / 1000;

/** Loudness from 0, for no input, to 1. */
function levelOf(samples) {
  const power =
    samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.min(1, Math.max(0, 1 - (10 * Math.log10(power)) / FLOOR_DB));
}

/**
 * Follows the microphone's blocks, and calls `onGap({atSec, durationSec,
 * reason})` where time passed without audio, or with nothing but zeros. It
 * compares the audio with the clock, so it also finds losses that the system
 * never announced.
 */
export function createInputWatch(onGap) {
  let keptSamples = 0;
  let lastBlockAt = null;
  let lastSoundAt = clockSec();
  let reason = 'lost';
  let isHalted = false;
  let suspect = null;
  let blankFromSec = null;

  const keptSec = () => keptSamples / SPEECH_RATE;

  function settleSuspect() {
    const { atSec, since, cause } = suspect;
    const durationSec = lastBlockAt - since - (keptSec() - atSec);
    suspect = null;
    if (durationSec >= SHORTEST_GAP_SEC) {
      onGap({ atSec, durationSec, reason: cause });
    }
  }

  function endBlank() {
    const durationSec = keptSec() - (blankFromSec ?? keptSec());
    if (durationSec >= SILENCE_SEC) {
      onGap({ atSec: blankFromSec, durationSec, reason: 'silent' });
    }
    blankFromSec = null;
  }

  return {
    keptSec,
    isSilent: () => clockSec() - lastSoundAt >= SILENCE_SEC,

    /** Names the cause of the gap that follows. */
    halted(cause) {
      reason = cause;
      isHalted = true;
    },

    resumed() {
      isHalted = false;
      lastSoundAt = clockSec();
    },

    /** Returns the block's level. */
    heard(samples) {
      const now = clockSec();
      if (lastBlockAt !== null && now - lastBlockAt >= SHORTEST_GAP_SEC) {
        if (suspect) {
          settleSuspect();
        }
        suspect = {
          atSec: keptSec(),
          since: lastBlockAt,
          seenAt: now,
          cause: reason,
        };
      }
      if (!isHalted) {
        reason = 'lost';
      }
      if (samples.every(sample => sample === 0)) {
        blankFromSec ??= keptSec();
      } else {
        endBlank();
      }
      keptSamples += samples.length;
      lastBlockAt = now;
      if (suspect && now - suspect.seenAt >= CATCH_UP_SEC) {
        settleSuspect();
      }
      const level = levelOf(samples);
      if (level > 0) {
        lastSoundAt = now;
      }
      return level;
    },

    finish() {
      if (suspect) {
        settleSuspect();
      }
      endBlank();
    },
  };
}
