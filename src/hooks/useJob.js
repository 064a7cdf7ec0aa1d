import { readJobProgress } from '../services/jobs';
import { useLocalQuery } from './useLocalQuery';

/** What `readJobProgress` gives; undefined while loading, null once deleted. */
export const useJob = jobId =>
  useLocalQuery({
    key: ['job', jobId],
    tables: ['jobs', 'work'],
    read: () => readJobProgress(jobId),
    enabled: Boolean(jobId),
  }).data;
