import { closeSync, fsyncSync, openSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import onnxProto from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { DataType, DataLocation } = TensorProto;
const { AttributeType } = AttributeProto;

export const FLOAT = DataType.FLOAT;
export const UINT8 = DataType.UINT8;
export const INT64 = DataType.INT64;

const DATA_TYPES = new Map([
  [Float32Array, FLOAT],
  [Uint16Array, DataType.FLOAT16],
  [Int8Array, DataType.INT8],
  [Uint8Array, UINT8],
  [BigInt64Array, INT64],
]);
const CONTRIB = 'com.microsoft';
// Weights start on a boundary that every system can map into memory.
const ALIGNMENT = 0x10000;

export function attribute([name, value]) {
  if (Array.isArray(value)) {
    return { name, type: AttributeType.INTS, ints: value };
  }
  if (typeof value === 'string') {
    return { name, type: AttributeType.STRING, s: Buffer.from(value) };
  }
  return Number.isInteger(value)
    ? { name, type: AttributeType.INT, i: value }
    : { name, type: AttributeType.FLOAT, f: value };
}

/**
 * Writes an ONNX graph to `path`. Large constants go straight to `path.data`,
 * so memory holds one weight at a time. Values are referred to by name.
 */
export class GraphWriter {
  #path;
  #weights;
  #offset = 0;
  #graph = { name: 'graph', node: [], initializer: [], input: [], output: [] };

  constructor(path) {
    this.#path = path;
    this.#weights = openSync(`${path}.data`, 'w');
  }

  /** A string in `shape` names a size that varies. */
  input(name, shape, elemType = FLOAT) {
    const dim = shape.map(size =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    const type = { tensorType: { elemType, shape: { dim } } };
    this.#graph.input.push({ name, type });
    return name;
  }

  /** A Uint16Array holds half-precision floats. */
  constant({ data, shape = [data.length] }) {
    const name = `c${this.#graph.initializer.length}`;
    const bytes = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
    this.#graph.initializer.push({
      name,
      dims: shape,
      dataType: DATA_TYPES.get(data.constructor),
      ...(bytes.length < ALIGNMENT ? { rawData: bytes } : this.#store(bytes)),
    });
    return name;
  }

  scalar(value, Type = Float32Array) {
    return this.constant({ data: Type.of(value), shape: [] });
  }

  indexes(...values) {
    return this.constant({ data: BigInt64Array.from(values, BigInt) });
  }

  op(opType, input, attributes = {}, domain = '') {
    const name = `t${this.#graph.node.length}`;
    this.#graph.node.push({
      opType,
      domain,
      input,
      output: [name],
      attribute: Object.entries(attributes).map(attribute),
    });
    return name;
  }

  /** One of onnxruntime's own operators. */
  contrib(opType, input, attributes) {
    return this.op(opType, input, attributes, CONTRIB);
  }

  /** `outputs` maps each output's name to a float value. */
  finish(outputs) {
    for (const [name, value] of Object.entries(outputs)) {
      const type = { tensorType: { elemType: FLOAT } };
      this.#graph.node.push({
        opType: 'Identity',
        input: [value],
        output: [name],
      });
      this.#graph.output.push({ name, type });
    }
    fsyncSync(this.#weights);
    closeSync(this.#weights);
    const model = ModelProto.encode({
      irVersion: 9,
      opsetImport: [
        { domain: '', version: 17 },
        { domain: CONTRIB, version: 1 },
      ],
      graph: this.#graph,
    });
    writeFileSync(this.#path, model.finish(), { flush: true });
  }

  #store(bytes) {
    const place = {
      location: `${basename(this.#path)}.data`,
      offset: this.#offset,
      length: bytes.length,
    };
    const padded = Math.ceil(bytes.length / ALIGNMENT) * ALIGNMENT;
    writeFileSync(this.#weights, bytes);
    writeFileSync(this.#weights, Buffer.alloc(padded - bytes.length));
    this.#offset += padded;
    return {
      dataLocation: DataLocation.EXTERNAL,
      externalData: Object.entries(place).map(([key, value]) => ({
        key,
        value: String(value),
      })),
    };
  }
}
