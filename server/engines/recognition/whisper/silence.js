// Whisper's encoder knows only 30 s windows, filled up with silence. Frames of
// silence are nearly alike, so one can stand for many if attention counts it
// that many times.
const SAMPLED_EVERY = 50;
// The window's end stays whole: the later layers keep their notes there.
const CLOSING_FRAMES = 75;

/** Which `positions` of `all` to encode, the first `whole` among them, and how many frames each `counts` for. */
export function thinSilence(whole, all) {
  const positions = [...Array(all).keys()].filter(
    at => at < whole || at % SAMPLED_EVERY === 0 || at >= all - CLOSING_FRAMES,
  );
  const counts = positions.map((at, i) => (positions[i + 1] ?? all) - at);
  return { positions, counts };
}
