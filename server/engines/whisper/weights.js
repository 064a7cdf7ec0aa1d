import { openSafetensors } from '../onnx/safetensors.js';

function addProduct(weight, up, down) {
  const [rank, columns] = down.shape;
  for (let i = 0; i < up.data.length; i++) {
    const factor = up.data[i];
    const to = Math.floor(i / rank) * columns;
    const from = (i % rank) * columns;
    for (let column = 0; column < columns; column++) {
      weight.data[to + column] += factor * down.data[from + column];
    }
  }
}

/** A checkpoint's weights, as `W + up · down` wherever the adapter has such a pair. */
export function openWeights(checkpointPath, adapterPath) {
  const checkpoint = openSafetensors(checkpointPath);
  const adapter = adapterPath && openSafetensors(adapterPath);
  const read = name => checkpoint.read(`model.${name}`);

  /** `[weight, bias]` of a linear layer. */
  function linear(name) {
    const weight = read(`${name}.weight`);
    if (adapter?.has(`${name}.up`)) {
      addProduct(
        weight,
        adapter.read(`${name}.up`),
        adapter.read(`${name}.down`),
      );
    }
    const bias = checkpoint.has(`model.${name}.bias`)
      ? read(`${name}.bias`).data
      : new Float32Array(weight.shape[0]);
    return [weight, bias];
  }

  return {
    read,
    stored: name => checkpoint.stored(`model.${name}`),
    linear,
    /** A tensor that only the adapter has. */
    added: name => adapter.read(name),
    /** A norm's or a convolution's weight and bias, as constants of `graph`. */
    constants: (graph, name) =>
      ['weight', 'bias'].map(part => graph.constant(read(`${name}.${part}`))),
    close() {
      checkpoint.close();
      adapter?.close();
    },
  };
}
