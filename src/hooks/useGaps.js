import { readGaps } from '../services/capture/gaps';
import { useLocalQuery } from './useLocalQuery';

const NONE = [];

/** `[{atSec, durationSec, reason}]`, in order. */
export const useGaps = jobId =>
  useLocalQuery({
    key: ['gaps', jobId],
    tables: ['captureGaps'],
    read: () => readGaps(jobId),
    enabled: Boolean(jobId),
  }).data ?? NONE;
