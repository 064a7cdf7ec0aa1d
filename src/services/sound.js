let holder = null;

/**
 * Call just before making a sound, so that two players never overlap. `stop` silences the caller
 * when someone else claims the sound; claiming again with the same `stop` interrupts nothing.
 * Returns a function that gives the sound up, and does nothing once another holds it.
 */
export function claimSound(stop) {
  const previous = holder;
  const claim = { stop };
  holder = claim;
  if (previous && previous.stop !== stop) {
    previous.stop();
  }
  return () => {
    if (holder === claim) {
      holder = null;
    }
  };
}
