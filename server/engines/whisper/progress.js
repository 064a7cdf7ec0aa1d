import { isSaid } from '../words.js';
import { FRAME_SEC } from './alignment.js';

// The alignment heads move steadily through the audio, bar a glance elsewhere
// for a token or two. Where they look thus tells how far a text has come.
const STEADY_TOKENS = 3;
const REWOUND_TOKENS = 4;
const REWOUND_SEC = 0.4;
const STALLED_TOKENS = 9;
const LEAST_STRIDE_SEC = 0.05;

/** The time on which the heads dwell most. */
export function focusOf(attention, untilSec) {
  const frames = Math.min(attention[0].length, untilSec / FRAME_SEC);
  let best = { share: -1 };
  for (let frame = 0; frame < frames; frame++) {
    const share = attention.reduce((sum, head) => sum + head[frame], 0);
    if (share > best.share) {
      best = { share, frame };
    }
  }
  return best.frame * FRAME_SEC;
}

export const START = { reach: 0, recent: [], behind: [], stalled: [] };

/**
 * `progress` after the step at `index`, which wrote `text` while looking at
 * `focus`. `behind` lists the latest steps that went over old ground, and
 * `stalled` those that gained none. Text that a `guide` has found in the speech
 * is neither.
 */
export function advance(progress, { text, focus, guide }, index) {
  if (!isSaid(text)) {
    return progress;
  }
  const recent = [...progress.recent, focus].slice(-STEADY_TOKENS);
  const steady = recent.length < STEADY_TOKENS ? 0 : Math.min(...recent);
  const isFound = guide.counts(text);
  return {
    recent,
    reach: Math.max(progress.reach, steady),
    stalled:
      isFound || steady > progress.reach + LEAST_STRIDE_SEC
        ? []
        : [...progress.stalled, index],
    behind:
      !isFound && focus < progress.reach - REWOUND_SEC
        ? [...progress.behind, index]
        : [],
  };
}

/** The step at which the text began to say again what it had said, if it did. */
export function rewoundAt({ behind, stalled }) {
  if (behind.length >= REWOUND_TOKENS) {
    return behind[0];
  }
  return stalled.length >= STALLED_TOKENS ? stalled[0] : undefined;
}
