import { totalmem } from 'node:os';

// Much of a segment's work uses one thread, so small engines side by side beat one large one.
const LEAST_THREADS = 2;
// One engine fits the least memory that the README asks for. Each further one
// takes 1.4 GB, and leaves as much again for the other models.
const FIRST_BYTES = 4e9;
const FURTHER_BYTES = 3e9;

const memoryBytes = () =>
  Math.min(totalmem(), process.constrainedMemory() || Infinity);

/** How to share `cores` among recognisers: `{processes, threads}`. */
export function planPool(cores, bytes = memoryBytes()) {
  const fitting = 1 + (bytes - FIRST_BYTES) / FURTHER_BYTES;
  const processes = Math.max(
    1,
    Math.floor(Math.min(cores / LEAST_THREADS, fitting)),
  );
  return { processes, threads: Math.floor(cores / processes) };
}
