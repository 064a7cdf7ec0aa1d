const LATIN = /[A-Za-z0-9'-]/;
const LETTER = /[\p{L}\p{N}]/u;
const LONGEST_TERM = 12;

/** The word that an edit put right, for the vocabulary; null for a rewrite. */
export function correctedTerm(before, after) {
  const [old, now] = [[...before], [...after]];
  let from = 0;
  let to = now.length;
  while (from < to && old[from] === now[from]) {
    from += 1;
  }
  const shift = old.length - now.length;
  while (
    to > from &&
    to + shift > from &&
    old[to + shift - 1] === now[to - 1]
  ) {
    to -= 1;
  }
  const changed = now.slice(from, to);
  if (!changed.some(character => LETTER.test(character))) {
    return null;
  }
  while (from > 0 && LATIN.test(now[from]) && LATIN.test(now[from - 1])) {
    from -= 1;
  }
  while (to < now.length && LATIN.test(now[to - 1]) && LATIN.test(now[to])) {
    to += 1;
  }
  // One character alone would be preferred everywhere, so take its neighbour too.
  if (to - from === 1) {
    if (from > 0 && LETTER.test(now[from - 1])) {
      from -= 1;
    } else if (LETTER.test(now[to] ?? '')) {
      to += 1;
    }
  }
  return to - from <= LONGEST_TERM ? now.slice(from, to).join('').trim() : null;
}
