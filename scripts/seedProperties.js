// Loaded ahead of each test file, so that a property meets the same cases on
// every run. PROPERTY_SEED and PROPERTY_RUNS explore further.
import { configureGlobal } from 'fast-check';

configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
});
