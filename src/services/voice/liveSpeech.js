import { VOICE_SAMPLE_RATE } from '../../../core/voices';
import { WAV_HEADER_BYTES, pcmToFloat } from '../../../core/wav';
import { getPart, getProgress } from '../../api/speech';
import { after, pause } from '../../utils/clock';
import { inBackground } from '../runner';
import { locate, secondsToWait, startOf } from './timeline';

// Enough to play through a network fault's first retries, and little to hold.
const AHEAD_SEC = 45;
const ASK_AGAIN_MS = 1000;
// What may end a wait for news of the server.
const [START, RECKON_AGAIN] = ['start', 'reckon again'];

export const samplesOf = wav => pcmToFloat(wav.subarray(WAV_HEADER_BYTES));

/**
 * Feeds `output` a clip's parts as the server makes them. It only reads: after a
 * fault it calls `onFault(isSilent)` and asks again, while the sender puts things right.
 * `onChange({parts?, position?, waiting?, startsAt?})`, `onEnd()`.
 */
export function streamSpeech(
  clip,
  output,
  { speed, onChange, onEnd, onFault },
) {
  let { parts } = clip;
  let run = null;
  let isHurried = false;

  const secondsInHand = ({ added, playedSec }) =>
    added / VOICE_SAMPLE_RATE - playedSec;

  /** Resolves to nothing once the run is over. */
  async function patiently(current, get) {
    while (current === run) {
      try {
        return await get(current.lifetime.signal);
      } catch {
        if (current === run) {
          await onFault(Boolean(current.held) || secondsInHand(current) <= 0);
          await pause(ASK_AGAIN_MS);
        }
      }
    }
  }

  /** Comes no sooner than part `from`, whose true length is often well over its estimate. */
  async function progressOf(current, from, count) {
    const news = await patiently(current, signal =>
      getProgress(clip.id, count, signal),
    );
    if (current.next === from) {
      await current.fetching;
    }
    return news;
  }

  /** Waits until the rest, from part `from`, will be made before it is due. */
  async function awaitLead(current, from) {
    let count = from + 1;
    while (current === run && !isHurried) {
      const news = await Promise.race([
        progressOf(current, from, count),
        new Promise(resolve => (current.interrupt = resolve)),
      ]);
      current.cancelStart?.();
      if (news === START || current !== run) {
        return;
      }
      count = (news === RECKON_AGAIN ? from : news.partsMade) + 1;
      // There is no pace while only silence has been made.
      if (typeof news.pace === 'number') {
        const waitMs =
          1000 * secondsToWait(parts, { ...news, from, speed: speed() });
        if (waitMs === 0) {
          return;
        }
        current.cancelStart = after(waitMs, () => current.interrupt(START));
        onChange({ startsAt: Date.now() + waitMs });
      }
    }
  }

  /** Keeps parts back meanwhile: one wait is easier to bear than a gap after every part. */
  async function hold(current) {
    current.held = [];
    onChange({ waiting: true });
    await awaitLead(current, current.next);
    if (current === run) {
      const { held } = current;
      current.held = null;
      onChange({ startsAt: null, waiting: held.length === 0 });
      await Promise.all(held.map(samples => output.add(samples)));
    }
  }

  async function fetchNext(current) {
    const index = current.next;
    const wav = await patiently(current, signal =>
      getPart(clip.id, index, signal),
    );
    if (current !== run) {
      return;
    }
    const whole = samplesOf(wav);
    const seconds = whole.length / VOICE_SAMPLE_RATE;
    parts = parts.map((part, i) => (i === index ? { ...part, seconds } : part));
    let samples = whole;
    if (index === current.first) {
      const skipped = Math.floor(current.share * (whole.length - 1));
      current.skippedSec = skipped / VOICE_SAMPLE_RATE;
      samples = whole.slice(skipped);
    }
    current.next += 1;
    current.added += samples.length;
    current.held?.push(samples);
    const adding = !current.held && output.add(samples);
    onChange({ parts, waiting: Boolean(current.held) });
    await adding;
  }

  async function fill(current) {
    if (current.isFilling) {
      return;
    }
    current.isFilling = true;
    while (
      current === run &&
      current.next < parts.length &&
      secondsInHand(current) < AHEAD_SEC
    ) {
      current.fetching = fetchNext(current);
      await current.fetching;
    }
    current.isFilling = false;
  }

  function close() {
    const ended = run;
    run = null;
    ended?.lifetime.abort();
    ended?.cancelStart?.();
    output.restart();
  }

  function carryOn(isDry) {
    const current = run;
    inBackground(() => Promise.all([isDry && hold(current), fill(current)]));
  }

  return {
    close,

    seek(position) {
      close();
      const { index, offset } = locate(parts, position);
      run = {
        lifetime: new AbortController(),
        first: index,
        next: index,
        // A part's length is an estimate until it arrives.
        share: Math.min(1, offset / parts[index].seconds),
        skippedSec: 0,
        added: 0,
        playedSec: 0,
      };
      onChange({ position, startsAt: null });
      carryOn(true);
    },

    speedChanged: () => run?.interrupt?.(RECKON_AGAIN),

    /** Plays what there is from now on, gaps or not. */
    hurry() {
      isHurried = true;
      run?.interrupt?.(START);
    },

    /** Takes the output's progress. */
    played(seconds) {
      if (!run || run.held) {
        return;
      }
      run.playedSec = seconds;
      const isDry = secondsInHand(run) <= 0;
      if (isDry && run.next === parts.length) {
        onEnd();
        return;
      }
      onChange({
        position: startOf(parts, run.first) + run.skippedSec + seconds,
      });
      carryOn(isDry);
    },
  };
}
