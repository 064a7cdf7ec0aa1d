// Whisper's encoder knows only 30 s windows, filled up with silence. Frames of
// silence are nearly alike, so one can stand for many if attention counts it
// that many times.
const SAMPLED_EVERY = 50;
// The window's end stays whole: the later layers keep their notes there.
const CLOSING_FRAMES = 75;
// The convolutions reach this far, so frames further from speech and the end are equal.
const REACH_FRAMES = 4;

/**
 * Which `positions` of `all` to encode, the first `whole` among them, and how many
 * frames each `counts` for. `sources` are the same frames in a window with less silence.
 */
export function thinSilence(whole, all) {
  const positions = [...Array(all).keys()].filter(
    at => at < whole || at % SAMPLED_EVERY === 0 || at >= all - CLOSING_FRAMES,
  );
  const counts = positions.map((at, i) => (positions[i + 1] ?? all) - at);
  const plain = Math.ceil(whole) + REACH_FRAMES;
  const removed = Math.max(0, all - plain - REACH_FRAMES);
  const sources = positions.map(at =>
    Math.max(Math.min(at, plain), at - removed),
  );
  return { positions, counts, sources };
}
