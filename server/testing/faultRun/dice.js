import { createHash } from 'node:crypto';

// Seeded choices. Timing still differs from run to run.
export function createDice(seed) {
  let throws = 0;
  const below = limit =>
    createHash('md5').update(`${seed}:${throws++}`).digest().readUInt32LE() %
    limit;
  return { below, pick: options => options[below(options.length)] };
}
