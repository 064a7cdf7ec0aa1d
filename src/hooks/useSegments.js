import { readSegments } from '../services/jobs';
import { useLocalQuery } from './useLocalQuery';

const NONE = [];

export const useSegments = jobId =>
  useLocalQuery({
    key: ['segments', jobId],
    tables: ['segments'],
    read: () => readSegments(jobId),
    enabled: Boolean(jobId),
  }).data ?? NONE;
