const SCALE_BYTES = 4;

/** A point as short text: its scale, and then a signed byte for each number, in base64. */
export function pack(point) {
  const scale = Math.max(...point.map(Math.abs)) / 127 || 1;
  const bytes = Buffer.alloc(SCALE_BYTES + point.length);
  bytes.writeFloatLE(scale);
  point.forEach((value, i) =>
    bytes.writeInt8(Math.round(value / scale), SCALE_BYTES + i),
  );
  return bytes.toString('base64');
}

export function unpack(text) {
  const bytes = Buffer.from(text, 'base64');
  const scale = bytes.readFloatLE();
  return Array.from(
    { length: bytes.length - SCALE_BYTES },
    (_, i) => scale * bytes.readInt8(SCALE_BYTES + i),
  );
}
