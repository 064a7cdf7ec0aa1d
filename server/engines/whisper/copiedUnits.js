// Training left up to four fifths of an early layer's feed-forward units as
// copies of one unit that barely fires. One can stand for them all.

const LEAST_LIKENESS = 0.95;
const ROUNDS = 3;

const rowsOf = ({ data, shape: [rows, columns] }) =>
  Array.from({ length: rows }, (_, row) =>
    data.subarray(row * columns, (row + 1) * columns),
  );

function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) {
    sum += a[i] * b[i];
  }
  return sum;
}

function meanOf(rows) {
  const mean = new Float32Array(rows[0].length);
  for (const row of rows) {
    for (let i = 0; i < mean.length; i++) {
      mean[i] += row[i] / rows.length;
    }
  }
  return mean;
}

/** Each row's cosine with the direction that most rows share. */
function likenesses(rows) {
  const lengths = rows.map(row => Math.sqrt(dot(row, row)));
  let [crowd, cosines] = [rows];
  for (let round = 0; round < ROUNDS; round++) {
    const centre = meanOf(crowd);
    const length = Math.sqrt(dot(centre, centre));
    cosines = rows.map((row, i) => dot(row, centre) / length / lengths[i]);
    const least = LEAST_LIKENESS * Math.max(...cosines);
    crowd = rows.filter((_, i) => cosines[i] >= least);
  }
  return cosines;
}

/** A block with one unit for each of `groups`, which does the work of all its members. */
function blockOf([[widen, widenBias], [narrow]], groups, outputBias) {
  const [size, width] = [groups.length, narrow.shape[0]];
  const first = { data: new Float32Array(size * width), shape: [size, width] };
  const second = { data: new Float32Array(size * width), shape: [width, size] };
  const bias = new Float32Array(size);
  const rows = rowsOf(widen);
  groups.forEach((units, place) => {
    first.data.set(meanOf(units.map(unit => rows[unit])), place * width);
    units.forEach(unit => (bias[place] += widenBias[unit] / units.length));
  });
  rowsOf(narrow).forEach((row, i) => {
    for (let place = 0; place < size; place++) {
      for (const unit of groups[place]) {
        second.data[i * size + place] += row[unit];
      }
    }
  });
  return [
    [first, bias],
    [second, outputBias ?? new Float32Array(width)],
  ];
}

/**
 * A feed-forward `block` is two `[weight, bias]` pairs. Gives the block of its
 * `distinct` units, a multiple of `step` in number, and that of the `merged` copies,
 * if there are any. Their outputs add up to the original's.
 */
export function mergeCopiedUnits(block, step) {
  const likeness = likenesses(rowsOf(block[0][0]));
  const distinct = likeness.filter(value => value < LEAST_LIKENESS).length;
  const size = Math.ceil(distinct / step) * step;
  if (size >= likeness.length) {
    return { distinct: block };
  }
  const units = [...likeness.keys()].sort((a, b) => likeness[a] - likeness[b]);
  const singly = units.slice(0, size).map(unit => [unit]);
  return {
    distinct: blockOf(block, singly, block[1][1]),
    merged: blockOf(block, [units.slice(size)]),
  };
}
