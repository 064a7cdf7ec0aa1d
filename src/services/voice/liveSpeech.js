import { VOICE_SAMPLE_RATE } from '../../../core/voices';
import { WAV_HEADER_BYTES, pcmToFloat } from '../../../core/wav';
import { getPart } from '../../api/speech';
import { whenMade } from './requests';
import { locate, totalSeconds } from './timeline';

// Enough to play through a network fault's first retries, and little to hold.
const AHEAD_SEC = 45;

/**
 * Feeds `output` a speech's parts as the server makes them.
 * `onChange({parts?, position?, waiting?, retryAt?})`, `onEnd()`, `onError(error)`.
 */
export function streamSpeech(clip, plan, output, { onChange, onEnd, onError }) {
  let parts = plan;
  let run = null;

  async function fetchNext(current) {
    const { signal } = current.lifetime;
    const index = current.next;
    const wav = await whenMade(clip, () => getPart(clip.id, index, signal), {
      signal,
      onWait: ({ retryAt }) => onChange({ retryAt }),
    });
    if (signal.aborted) {
      return;
    }
    const whole = pcmToFloat(wav.subarray(WAV_HEADER_BYTES));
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
    await output.add(samples);
    onChange({ parts, waiting: false, retryAt: null });
  }

  async function fill(current) {
    if (current.isFilling) {
      return;
    }
    current.isFilling = true;
    const isLow = () =>
      current.added / VOICE_SAMPLE_RATE - current.playedSec < AHEAD_SEC;
    try {
      while (current === run && current.next < parts.length && isLow()) {
        await fetchNext(current);
      }
      current.isFilling = false;
    } catch (error) {
      if (current === run) {
        onError(error);
      }
    }
  }

  function close() {
    run?.lifetime.abort();
    run = null;
    output.restart();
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
      onChange({ position, waiting: true });
      fill(run);
    },

    /** Takes the output's progress. */
    played(seconds) {
      if (!run) {
        return;
      }
      run.playedSec = seconds;
      const isDry = seconds >= run.added / VOICE_SAMPLE_RATE;
      if (isDry && run.next === parts.length) {
        onEnd();
        return;
      }
      const before = totalSeconds(parts.slice(0, run.first)) + run.skippedSec;
      onChange({ position: before + seconds, waiting: isDry });
      fill(run);
    },
  };
}
