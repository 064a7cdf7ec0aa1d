/** Returns `inTurn(work)`, which starts each piece of work once the one before has ended. */
export function createTurns() {
  let queue = Promise.resolve();
  return work => {
    const result = queue.then(work);
    queue = Promise.allSettled([result]);
    return result;
  };
}
