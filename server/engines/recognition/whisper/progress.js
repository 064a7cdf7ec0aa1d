import { FRAME_SEC, isSaid } from './alignment.js';

// The alignment heads move steadily through the audio, bar a glance elsewhere
// for a token or two. Where they look thus tells how far a text has come.
const STEADY_TOKENS = 3;
const REWOUND_TOKENS = 4;
const REWOUND_SEC = 0.4;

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

export const START = { reach: 0, recent: [], behind: [] };

/**
 * `progress` after the step at `index`, which wrote `text` while looking at
 * `focus`. `behind` lists the latest steps that went over old ground.
 */
export function advance(progress, { text, focus }, index) {
  if (!isSaid(text)) {
    return progress;
  }
  const recent = [...progress.recent, focus].slice(-STEADY_TOKENS);
  const steady = recent.length < STEADY_TOKENS ? 0 : Math.min(...recent);
  return {
    recent,
    reach: Math.max(progress.reach, steady),
    behind:
      focus < progress.reach - REWOUND_SEC ? [...progress.behind, index] : [],
  };
}

/** The step at which the text went back to say again what it has said, if it did. */
export const rewoundAt = ({ behind }) =>
  behind.length < REWOUND_TOKENS ? undefined : behind[0];
