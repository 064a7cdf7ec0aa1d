// A head's scores depend only on the product of its query and key weights. In
// most layers that product has far fewer strong directions than the head has rows.
import { CholeskyDecomposition, Matrix, SVD } from 'ml-matrix';

// Of the products' squared size. Rounding to bytes loses about as much.
const SHARE_LOST = 1e-3;
const SIZE_STEP = 8;
const RIDGE = 1e-12;

/** Each head's rows, with the bias as a last column. */
function headsOf([{ data, shape }, bias], count) {
  const [size, width] = [shape[0] / count, shape[1]];
  return Array.from({ length: count }, (_, head) =>
    Matrix.from1DArray(
      size,
      width,
      data.subarray(head * size * width, (head + 1) * size * width),
    ).addColumn(bias.subarray(head * size, (head + 1) * size)),
  );
}

/** The directions of one head's product, strongest first, as mixes of its rows. */
function directionsOf(query, key, powers) {
  const [left, right] = [query, key].map(rows => {
    const gram = rows.mmulByTranspose(powers);
    return new CholeskyDecomposition(
      gram.add(Matrix.eye(rows.rows, rows.rows, RIDGE)),
    ).lowerTriangularMatrix;
  });
  const svd = new SVD(left.transpose().mmul(right));
  const roots = svd.diagonal.map(Math.sqrt);
  const mix = (root, vectors) =>
    root.mmul(vectors).divRowVector(roots).transpose();
  return {
    strengths: svd.diagonal.map(value => value ** 2),
    mixes: [
      mix(right, svd.rightSingularVectors),
      mix(left, svd.leftSingularVectors),
    ],
  };
}

function sizeFor(directions) {
  const strengths = new Matrix(directions.map(head => head.strengths));
  let allowance = SHARE_LOST * strengths.sum();
  const lastNeeded = strengths
    .sum('column')
    .findLastIndex(strength => (allowance -= strength) < 0);
  const size = Math.ceil((lastNeeded + 2) / SIZE_STEP) * SIZE_STEP;
  return Math.min(strengths.columns, size);
}

/**
 * `[query, key]`, each `[weight, bias]`, with narrower heads that give nearly the
 * same scores. `gains` are the inputs' sizes. Each head's last row is left zero.
 */
export function narrowHeads(projections, count, gains) {
  const [queries, keys] = projections.map(pair => headsOf(pair, count));
  const directions = queries.map((query, head) =>
    directionsOf(query, keys[head], [...gains.map(gain => gain ** 2), 1]),
  );
  const [size, width] = [sizeFor(directions), gains.length];
  return [queries, keys].map((heads, side) => {
    const data = new Float32Array(count * size * width);
    const bias = new Float32Array(count * size);
    heads.forEach((rows, head) => {
      directions[head].mixes[side]
        .subMatrix(0, size - 2, 0, rows.rows - 1)
        .mmul(rows)
        .to2DArray()
        .forEach((row, i) => {
          bias[head * size + i] = row.pop();
          data.set(row, (head * size + i) * width);
        });
    });
    return [{ data, shape: [count * size, width] }, bias];
  });
}
