const TOKENS_A_SECOND = 3;
const COST_OF_MISSING_TOKEN = 1;

/**
 * `tree` for a search in which a text pays for being shorter than its speech
 * suggests. Where Whisper is unsure, the shortest text would otherwise win.
 */
export function discourageEarlyEnd(tree, { opening, endToken, speechSec }) {
  const expectedLength = opening.length + TOKENS_A_SECOND * speechSec;
  return {
    async grow(nodes, wanted) {
      const scores = await tree.grow(nodes, wanted);
      wanted.forEach(({ position }, row) => {
        const missing = Math.max(0, expectedLength - (position + 1));
        scores[row][endToken] -= COST_OF_MISSING_TOKEN * missing;
      });
      return scores;
    },
  };
}
