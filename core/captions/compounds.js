import phrases from 'opencc-js/dict/STPhrases';

const HAN_PAIR = /^\p{Script=Han}{2}$/u;

let pairs = null;

// OpenCC's phrase list, which has both scripts, as every two neighbouring characters.
function readPairs() {
  const text = [phrases].flat().join('|');
  const found = new Set();
  for (let at = 1; at < text.length; at++) {
    found.add(text.slice(at - 1, at + 1));
  }
  return found;
}

/** Whether two characters stand side by side in some known word, as 游泳 do in 游泳池. */
export function mayCompound(first, second) {
  const pair = first.slice(-1) + second.charAt(0);
  return HAN_PAIR.test(pair) && (pairs ??= readPairs()).has(pair);
}
