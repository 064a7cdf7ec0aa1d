import { isSaid } from '../words.js';

export const FRAME_SEC = 0.02;

// Measured on speech of known times: the heads turn to a token a little early,
// and look hardest just after it begins.
const LAG_SEC = 0.03;
const MOST_LEAD_SEC = 0.14;
const STRONG_SHARE = 0.6;
const LONGEST_PIECE_SEC = 0.8;

/** Steps grouped so that each piece ends with a whole character. */
function piecesOf(steps) {
  const pieces = [];
  let own = [];
  for (const step of steps) {
    own.push(step);
    if (step.text) {
      pieces.push({
        text: step.text,
        rows: own.flatMap(({ attention }) => attention),
        risk: 1 - own.reduce((chance, { sureness }) => chance * sureness, 1),
      });
      own = [];
    }
  }
  return pieces;
}

// How much the heads looked at each frame while they wrote one piece.
function profileOf({ rows }) {
  const profile = new Float32Array(rows[0].length);
  for (const row of rows) {
    const scale = Math.hypot(...row) * rows.length;
    row.forEach((share, frame) => (profile[frame] += share / scale));
  }
  return profile;
}

/** Gives each frame to one profile, in order, so as to collect the most attention. */
function firstFrames(profiles, frames) {
  const moved = profiles.map(() => new Uint8Array(frames));
  const totals = profiles.map((_, row) => (row ? -Infinity : 0));
  for (let frame = 0; frame < frames; frame++) {
    for (let row = profiles.length - 1; row >= 0; row--) {
      moved[row][frame] = frame > 0 && totals[row - 1] > totals[row] ? 1 : 0;
      totals[row] = totals[row - moved[row][frame]] + profiles[row][frame];
    }
  }
  const firsts = profiles.map(() => 0);
  for (let frame = frames - 1, row = profiles.length - 1; frame > 0; frame--) {
    if (moved[row][frame]) {
      firsts[row--] = frame;
    }
  }
  return firsts;
}

const clamp = (time, { start, end }) => Math.min(end, Math.max(start, time));

function nearestSpan(spans, time) {
  const gap = span => Math.abs(time - clamp(time, span));
  return spans.reduce((best, span) => (gap(span) < gap(best) ? span : best));
}

function onsetsOf(pieces, spans) {
  const profiles = pieces.map(profileOf);
  const frames = Math.min(
    profiles[0].length,
    Math.max(pieces.length, Math.ceil(spans.at(-1).end / FRAME_SEC)),
  );
  const firsts = [...firstFrames(profiles, frames), frames];
  return profiles.map((profile, i) => {
    const own = profile.subarray(firsts[i], firsts[i + 1]);
    // A piece of several syllables has several peaks; the first marks its start.
    const strong = Math.max(...own) * STRONG_SHARE;
    const peak =
      (firsts[i] + own.findIndex(share => share >= strong)) * FRAME_SEC;
    const span = nearestSpan(spans, peak + LAG_SEC);
    const start = Math.max(
      firsts[i] * FRAME_SEC + LAG_SEC,
      peak - MOST_LEAD_SEC,
    );
    return { start: clamp(start, span), span };
  });
}

/**
 * A search's `steps` as pieces `{text, start, end, risk}`, timed by where the
 * alignment heads looked. A piece lies within one of the `spans` of speech and
 * lasts until the next. Punctuation takes no time.
 */
export function timePieces(steps, spans) {
  const pieces = piecesOf(steps);
  const said = pieces.filter(piece => isSaid(piece.text));
  if (!said.length) {
    return [];
  }
  const onsets = onsetsOf(said, spans);
  onsets.forEach(({ start, span }, i) => {
    const next = onsets[i + 1]?.start ?? Infinity;
    Object.assign(said[i], {
      start,
      end: Math.min(next, span.end, start + LONGEST_PIECE_SEC),
    });
  });
  let at = said[0].start;
  return pieces.map(({ text, start = at, end = at, risk }) => {
    at = end;
    return { text, start, end, risk };
  });
}
