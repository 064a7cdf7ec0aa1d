import { byteProduct, lopsidedByteProduct } from '../onnx/quantise.js';

const GELU_DEPTH = 0.17;

export const productAfterGelu = (...args) =>
  lopsidedByteProduct(...args, GELU_DEPTH);

export const linear = (graph, x, [weight, bias], multiply = byteProduct) =>
  graph.op('Add', [multiply(graph, x, weight), graph.constant({ data: bias })]);

export const layerNorm = (graph, weights, x, name) =>
  graph.op('LayerNormalization', [x, ...weights.constants(graph, name)]);
