// A speech's `parts` are `[{start, end, seconds}]`: the offsets of a part's sentence
// in the text, and its length at normal speed. Positions are seconds at that speed.

export const totalSeconds = parts =>
  parts.reduce((sum, { seconds }) => sum + seconds, 0);

export const startOf = (parts, index) => totalSeconds(parts.slice(0, index));

/** The part that holds `position`, and how far into it that is. */
export function locate(parts, position) {
  let [index, offset] = [0, Math.max(0, position)];
  // A player may land a hair short of where it was sent.
  while (index < parts.length - 1 && offset >= parts[index].seconds - 0.005) {
    offset -= parts[index++].seconds;
  }
  return { index, offset: Math.max(0, offset) };
}

/** A row for each sentence: `{start, text, firstPart}`. Silent text joins the row after it. */
export function sentencesOf(text, parts) {
  const rows = [];
  parts.forEach(({ start, end }, index) => {
    if (start !== rows[rows.length - 1]?.start) {
      rows.push({ start, end, firstPart: index });
    }
  });
  return rows.map(({ start, end, firstPart }, i) => ({
    start,
    firstPart,
    text: text
      .slice(rows[i - 1]?.end ?? 0, i === rows.length - 1 ? text.length : end)
      .trim(),
  }));
}

// Later parts may come more slowly than the pace so far. At normal speed there is
// nearly always time to spare, and allowing for that would only delay the first sound.
const allowanceAt = speed => 1 + 0.2 * Math.max(0, speed - 1);

/**
 * How long to wait before playing from part `from` at `speed`, so that every part
 * is there in time. `pace` is the work that a second of speech takes.
 */
export function secondsToWait(parts, { from, speed, partsMade, pace }) {
  let [wait, readyIn, dueIn] = [0, 0, 0];
  for (let index = from; index < parts.length; index++) {
    const { seconds } = parts[index];
    readyIn += index < partsMade ? 0 : seconds * pace * allowanceAt(speed);
    wait = Math.max(wait, readyIn - dueIn);
    dueIn += seconds / speed;
  }
  return wait;
}
