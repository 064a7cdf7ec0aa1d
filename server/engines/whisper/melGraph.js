const FFT_SIZE = 400;
const HOP = 160;
const BINS = FFT_SIZE / 2 + 1;
const TOP_HZ = 8000;

// Slaney's scale: linear up to 1 kHz, which is mel 15, and logarithmic above.
const LOG_STEP = Math.log(6.4) / 27;
const TOP_MEL = 15 + Math.log(TOP_HZ / 1000) / LOG_STEP;
const hertz = mel =>
  mel < 15 ? (mel * 1000) / 15 : 1000 * Math.exp((mel - 15) * LOG_STEP);

// ONNX's MelWeightMatrix has only the HTK scale, which Whisper does not use.
function filterBank(bands) {
  const edge = index => hertz((index * TOP_MEL) / (bands + 1));
  const data = Float32Array.from({ length: bands * BINS }, (_, i) => {
    const band = Math.floor(i / BINS);
    const [low, peak, high] = [band, band + 1, band + 2].map(edge);
    const at = ((i % BINS) * TOP_HZ) / (BINS - 1);
    const height = Math.min(
      (at - low) / (peak - low),
      (high - at) / (high - peak),
    );
    return (Math.max(0, height) * 2) / (high - low);
  });
  return { data, shape: [bands, BINS] };
}

// Hann-windowed cosines, then sines. onnxruntime's STFT is ten times slower
// than this convolution when the size is not a power of two.
function waves() {
  const data = Float32Array.from({ length: 2 * BINS * FFT_SIZE }, (_, i) => {
    const row = Math.floor(i / FFT_SIZE);
    const angle = (2 * Math.PI * (i % FFT_SIZE)) / FFT_SIZE;
    const wave = row < BINS ? Math.cos : Math.sin;
    return (wave(angle * (row % BINS)) * (1 - Math.cos(angle))) / 2;
  });
  return { data, shape: [2 * BINS, 1, FFT_SIZE] };
}

/** Whisper's log-mel features: `[1, samples]` to `[1, bands, samples / 160]`. */
export function logMel(graph, samples, bands) {
  const padded = graph.op(
    'Pad',
    [samples, graph.indexes(0, FFT_SIZE / 2, 0, FFT_SIZE / 2 - HOP)],
    { mode: 'reflect' },
  );
  const spectrum = graph.op(
    'Conv',
    [
      graph.op('Unsqueeze', [padded, graph.indexes(1)]),
      graph.constant(waves()),
    ],
    { strides: [HOP] },
  );
  const power = graph.op(
    'ReduceSumSquare',
    [graph.op('Reshape', [spectrum, graph.indexes(1, 2, BINS, -1)])],
    { axes: [1], keepdims: 0 },
  );
  const mel = graph.op('MatMul', [graph.constant(filterBank(bands)), power]);
  const apply = (opType, x, value) =>
    graph.op(opType, [x, graph.scalar(value)]);
  const log = apply(
    'Div',
    graph.op('Log', [apply('Max', mel, 1e-10)]),
    Math.LN10,
  );
  const floor = apply('Sub', graph.op('ReduceMax', [log]), 8);
  return apply('Div', apply('Add', graph.op('Max', [log, floor]), 4), 4);
}
