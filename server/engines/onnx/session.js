import ort from 'onnxruntime-node';

/** Opens a graph, given as a path or as bytes, on the CPU. */
export function openSession(graph, { threads, ...options }) {
  return ort.InferenceSession.create(graph, {
    intraOpNumThreads: threads,
    // Threads stay awake for a millisecond between the many small steps of a run.
    // After it they sleep, or they would starve the next session's.
    extra: {
      session: {
        force_spinning_stop: '1',
        intra_op: { spin_duration_us: '1000' },
      },
    },
    logSeverityLevel: 3,
    ...options,
  });
}

export const floats = (data, ...shape) =>
  new ort.Tensor('float32', data, shape);

export const integers = (values, ...shape) =>
  new ort.Tensor('int64', BigInt64Array.from(values, BigInt), shape);

/** One row along a tensor's last axis. */
export function rowOf({ data, dims }, row) {
  const size = dims.at(-1);
  return data.subarray(row * size, (row + 1) * size);
}
