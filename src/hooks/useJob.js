import { readJobProgress } from '../services/jobs';
import { useLocalQuery } from './useLocalQuery';

/** The job's row with `counts` and `troubled`; undefined while loading, null once deleted. */
export const useJob = jobId =>
  useLocalQuery({
    key: ['job', jobId],
    tables: ['jobs'],
    read: () => readJobProgress(jobId),
    enabled: Boolean(jobId),
  }).data;
