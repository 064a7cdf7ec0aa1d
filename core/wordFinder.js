/**
 * Cuts text into its likeliest words. The longest match would cross a word's
 * edge: it finds 點解 in 點解釋, where counts prefer 點 and 解釋.
 *
 * `counts` maps each known word to how often it is met. The finder returns
 * strings that join to its text; an unknown character stands alone.
 */
export function createWordFinder(counts, { unknownCount = 0.5 } = {}) {
  const beginnings = new Set();
  let total = 0;
  for (const [word, count] of counts) {
    total += count;
    for (let end = 1; end < word.length; end++) {
      beginnings.add(word.slice(0, end));
    }
  }
  const costOf = count => Math.log(total / count);

  return function findWords(text) {
    const costs = new Float64Array(text.length + 1);
    const ends = new Int32Array(text.length);
    for (let start = text.length - 1; start >= 0; start--) {
      const shortest = start + (text.codePointAt(start) > 0xffff ? 2 : 1);
      costs[start] = Infinity;
      for (let end = shortest; end <= text.length; end++) {
        const word = text.slice(start, end);
        const count = counts.get(word) || (end === shortest && unknownCount);
        if (count && costOf(count) + costs[end] <= costs[start]) {
          costs[start] = costOf(count) + costs[end];
          ends[start] = end;
        }
        if (!beginnings.has(word)) {
          break;
        }
      }
    }
    const words = [];
    for (let start = 0; start < text.length; start = ends[start]) {
      words.push(text.slice(start, ends[start]));
    }
    return words;
  };
}
