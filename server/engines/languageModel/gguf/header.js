// The header of a GGUF file, version 3: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md
const ALIGNMENT = 32;
const ARRAY = 9;

const bytesOf = typed => Buffer.from(typed.buffer);
const u32 = value => bytesOf(Uint32Array.of(value));
const u64 = value => bytesOf(BigUint64Array.of(BigInt(value)));
const text = value =>
  Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);

function valueType(id, encode) {
  return value =>
    Array.isArray(value)
      ? [u32(ARRAY), u32(id), u64(value.length), value.map(encode)]
      : [u32(id), encode(value)];
}

// Each marks a metadata value, or an array of them, with its type.
export const uint32 = valueType(4, u32);
export const int32 = valueType(5, u32);
export const float32 = valueType(6, value => bytesOf(Float32Array.of(value)));
export const boolean = valueType(7, value => Buffer.of(value ? 1 : 0));
export const string = valueType(8, text);

export const paddingAfter = length =>
  Buffer.alloc((ALIGNMENT - (length % ALIGNMENT)) % ALIGNMENT);

/** Each of `tensors` is `{name, shape, type, bytes}`. Their data follows in order, each padded. */
export function headerOf(metadata, tensors) {
  let end = 0;
  const places = tensors.map(({ name, shape, type, bytes }) => {
    const offset = end;
    end += bytes + paddingAfter(bytes).length;
    return [
      text(name),
      u32(shape.length),
      shape.toReversed().map(u64),
      u32(type.id),
      u64(offset),
    ];
  });
  const entries = Object.entries(metadata);
  const header = Buffer.concat(
    [
      [Buffer.from('GGUF'), u32(3), u64(tensors.length), u64(entries.length)],
      entries.map(([key, value]) => [text(key), value]),
      places,
    ].flat(Infinity),
  );
  return Buffer.concat([header, paddingAfter(header.length)]);
}
