const MOST_OVERTAKES = 3;

/** A priority queue in which the oldest entry is never passed over for long. */
export function createTurns() {
  let waiting = [];
  let overtakes = 0;

  function remove(turn) {
    waiting = waiting.filter(other => other !== turn);
  }

  function next() {
    const [oldest] = waiting;
    const chosen =
      overtakes >= MOST_OVERTAKES
        ? oldest
        : waiting.reduce(
            (best, turn) => (turn.priority > best.priority ? turn : best),
            oldest,
          );
    overtakes = chosen === oldest ? 0 : overtakes + 1;
    remove(chosen);
    return chosen;
  }

  return { add: turn => waiting.push(turn), remove, next };
}
