import { CholeskyDecomposition, EVD, Matrix } from 'ml-matrix';

const rowsOf = pieces => new Matrix(pieces.map(({ features }) => features));
const groupsOf = (pieces, key) =>
  [...Map.groupBy(pieces, piece => piece[key]).values()].map(rowsOf);

/** Each piece's difference from its group's mean, scaled so that their squares sum to the variance. */
function strays(pieces, key) {
  const groups = groupsOf(pieces, key);
  const rows = groups.flatMap(group => group.center('column').to2DArray());
  return new Matrix(rows).div(Math.sqrt(pieces.length - groups.length));
}

/**
 * A regularised linear discriminant: the `size` directions in which `pieces` of different
 * `speaker`s differ most, against the differences among pieces that share their `within` field.
 * They are scaled so that a piece strays from its clip's mean by a squared distance of 1.
 */
export function fitDiscriminant(pieces, { size, within, shrinkage }) {
  const noise = strays(pieces, within);
  const scatter = noise.transpose().mmul(noise);
  const ridge = Matrix.diag(scatter.diag()).mul(shrinkage);
  const means = new Matrix(
    groupsOf(pieces, 'speaker').map(group => group.mean('column')),
  );
  const centre = means.mean('column');
  means.subRowVector(centre);
  const whitened = new CholeskyDecomposition(scatter.add(ridge)).solve(
    means.transpose(),
  );
  // Speakers are fewer than features, so the problem is solved among them.
  const { realEigenvalues: values, eigenvectorMatrix: vectors } = new EVD(
    means.mmul(whitened),
    { assumeSymmetric: true },
  );
  const best = [...values.keys()].reverse().slice(0, size);
  const directions = whitened
    .mmul(vectors.subMatrixColumn(best))
    .divRowVector(best.map(i => Math.sqrt(values[i])));
  directions.div(strays(pieces, 'clip').mmul(directions).norm());
  return {
    centre: Matrix.rowVector(centre),
    directions: directions.transpose(),
  };
}
