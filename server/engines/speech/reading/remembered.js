/** Keeps each answer of `find`. For keys from a small set, such as characters or syllables. */
export function remembered(find) {
  const known = new Map();
  return key => {
    if (!known.has(key)) {
      known.set(key, find(key));
    }
    return known.get(key);
  };
}
