import onnxProto from 'onnx-proto';
import { attribute } from '../../onnx/graphWriter.js';

const { onnx } = onnxProto;
export const { FLOAT, INT32, INT64 } = onnx.TensorProto.DataType;
const TYPES = { Float32Array: FLOAT, Int32Array: INT32, BigInt64Array: INT64 };

/** Adds nodes and constants to a decoded ONNX graph, and names their outputs. */
export function createGraphEditor(graph) {
  let count = 0;
  const fresh = () => `fast/${count++}`;

  function constant(values, dims = [values.length]) {
    const name = fresh();
    graph.initializer.push({
      name,
      dims,
      dataType: TYPES[values.constructor.name],
      rawData: new Uint8Array(values.buffer),
    });
    return name;
  }

  function op(opType, input, attributes = {}, output = fresh()) {
    graph.node.push({
      opType,
      input,
      output: [output],
      attribute: Object.entries(attributes).map(attribute),
    });
    return output;
  }

  const ints = values => constant(BigInt64Array.from(values, BigInt));
  return {
    op,
    constant,
    ints,
    scalar: value => constant(Float32Array.of(value), []),
    reshape: (x, shape) => op('Reshape', [x, ints(shape)]),
  };
}

/**
 * The part of a model that computes `outputs` from `inputs`, as a model file.
 * `inputs` maps names to element types. Where two nodes write one name, the
 * later wins, which is how a rewritten block replaces the original.
 */
export function cutModel(model, inputs, outputs) {
  const { graph } = model;
  const writers = new Map(
    graph.node.flatMap(node => node.output.map(name => [name, node])),
  );
  const used = new Set();
  const nodes = new Set();
  function visit(name) {
    if (used.has(name)) {
      return;
    }
    used.add(name);
    if (writers.has(name) && !(name in inputs)) {
      writers.get(name).input.forEach(visit);
      nodes.add(writers.get(name));
    }
  }
  outputs.forEach(visit);

  const typed = (name, elemType) => ({
    name,
    type: { tensorType: { elemType } },
  });
  return onnx.ModelProto.encode({
    irVersion: model.irVersion,
    opsetImport: model.opsetImport,
    graph: {
      name: graph.name,
      node: [...nodes],
      initializer: graph.initializer.filter(({ name }) => used.has(name)),
      input: Object.entries(inputs).map(([name, type]) => typed(name, type)),
      output: outputs.map(name => typed(name, FLOAT)),
    },
  }).finish();
}

export const decodeModel = bytes => onnx.ModelProto.decode(bytes);

/** A copy of one of the model's float constants. */
export function floatsOf({ graph }, wanted) {
  const { rawData } = graph.initializer.find(({ name }) => name === wanted);
  return new Float32Array(Uint8Array.from(rawData).buffer);
}
