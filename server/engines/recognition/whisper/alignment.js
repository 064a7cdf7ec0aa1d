export const FRAME_SEC = 0.02;

export const isSaid = text => /[\p{L}\p{N}]/u.test(text);

/** Steps grouped so that each piece is whole characters. */
function piecesOf(steps) {
  const pieces = [];
  let open = [];
  for (const step of steps) {
    open.push(step);
    if (!step.pending.length || step.text) {
      pieces.push({ text: step.text, steps: open });
      open = [];
    }
  }
  return pieces;
}

// The heads' attention for one piece, as a share of each 20 ms frame.
function profileOf({ steps }) {
  const rows = steps.flatMap(step => step.attention);
  const profile = new Float32Array(rows[0].length);
  for (const row of rows) {
    const norm = Math.sqrt(
      row.reduce((sum, share) => sum + share * share, 1e-12),
    );
    row.forEach(
      (share, frame) => (profile[frame] += share / norm / rows.length),
    );
  }
  return profile;
}

/** Gives each frame to one profile, in order, so that the most attention is collected. */
function firstFrames(profiles, frames) {
  const moved = profiles.map(() => new Uint8Array(frames));
  const totals = new Float64Array(profiles.length).fill(-Infinity);
  totals[0] = 0;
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

const overlap = (a, b) => Math.min(a.end, b.end) - Math.max(a.start, b.start);

export function timePieces(steps, spans) {
  const pieces = piecesOf(steps);
  const said = pieces.filter(piece => isSaid(piece.text));
  if (!said.length) {
    return [];
  }
  const frames = Math.ceil(spans.at(-1).end / FRAME_SEC);
  const profiles = said.map(piece => profileOf(piece));
  const firsts = [...firstFrames(profiles, frames), frames];
  said.forEach((piece, i) => {
    const own = profiles[i].slice(firsts[i], firsts[i + 1]);
    const peak = (firsts[i] + own.indexOf(Math.max(...own)) + 0.5) * FRAME_SEC;
    const span = spans.reduce((best, other) =>
      overlap(other, { start: peak, end: peak }) >
      overlap(best, { start: peak, end: peak })
        ? other
        : best,
    );
    const within = time => Math.min(span.end, Math.max(span.start, time));
    piece.start = within(Math.max(firsts[i] * FRAME_SEC, peak - 0.4));
    piece.end = within(Math.min(firsts[i + 1] * FRAME_SEC, peak + 0.8));
  });
  let at = said[0].start;
  return pieces.map(({ text, start = at, end = at }) => {
    at = end;
    return { text, start, end };
  });
}
