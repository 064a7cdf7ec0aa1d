import { closeSync, openSync, readSync } from 'node:fs';

const FLOAT_OF_HALF = Float32Array.from({ length: 0x10000 }, (_, bits) => {
  const sign = bits & 0x8000 ? -1 : 1;
  const exponent = (bits >> 10) & 0x1f;
  const fraction = (bits & 0x3ff) / 0x400;
  return exponent
    ? sign * 2 ** (exponent - 15) * (1 + fraction)
    : sign * 2 ** -14 * fraction;
});

const STORAGE = { F16: Uint16Array, F32: Float32Array };

/** Stored values, half or single precision, as a Float32Array. */
export function toFloats(stored) {
  if (stored instanceof Float32Array) {
    return stored;
  }
  const values = new Float32Array(stored.length);
  for (let i = 0; i < stored.length; i++) {
    values[i] = FLOAT_OF_HALF[stored[i]];
  }
  return values;
}

/** Reads one tensor at a time, so that a large file is never in memory whole. */
export function openSafetensors(path) {
  const file = openSync(path, 'r');
  const fill = (target, position) => {
    if (readSync(file, target, { position }) !== target.byteLength) {
      throw new Error(`${path} is cut short.`);
    }
    return target;
  };
  const headerBytes = Number(fill(Buffer.alloc(8), 0).readBigUInt64LE());
  const header = JSON.parse(fill(Buffer.alloc(headerBytes), 8));

  function stored(name) {
    const entry = header[name];
    const Storage = STORAGE[entry?.dtype];
    if (!Storage) {
      throw new Error(`${path} has no F16 or F32 tensor named ${name}.`);
    }
    const [from, to] = entry.data_offsets;
    const data = new Storage((to - from) / Storage.BYTES_PER_ELEMENT);
    return { shape: entry.shape, data: fill(data, 8 + headerBytes + from) };
  }

  /** `count` rows of a BF16 tensor from row `first`, as a Float32Array. */
  function readRows(name, first, count) {
    const { dtype, shape, data_offsets: offsets } = header[name];
    if (dtype !== 'BF16') {
      throw new Error(`${name} in ${path} is ${dtype}, not BF16.`);
    }
    const width = shape.at(-1);
    const start = 8 + headerBytes + offsets[0] + 2 * first * width;
    const bits = new Uint32Array(fill(new Uint16Array(count * width), start));
    for (let i = 0; i < bits.length; i++) {
      bits[i] *= 0x10000;
    }
    return new Float32Array(bits.buffer);
  }

  return {
    has: name => name in header,
    shapeOf: name => header[name].shape,
    readRows,
    stored,
    read(name) {
      const { shape, data } = stored(name);
      return { shape, data: toFloats(data) };
    },
    close: () => closeSync(file),
  };
}
