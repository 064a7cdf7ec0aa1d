import { readSpeakers } from '../services/transcript/reading';
import { useLocalQuery } from './useLocalQuery';

const NONE = [];

export const useSpeakers = jobId =>
  useLocalQuery({
    key: ['speakers', jobId],
    tables: ['speakers'],
    read: () => readSpeakers(jobId),
  }).data ?? NONE;
