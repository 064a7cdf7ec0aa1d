import { readWork } from '../services/runner';
import { useLocalQuery } from './useLocalQuery';

/** What `readWork` gives, kept current; undefined while loading. */
export const useWork = (kind, id) =>
  useLocalQuery({
    key: ['work', kind, id],
    tables: ['work'],
    read: () => readWork(kind, id),
    enabled: Boolean(id),
  }).data;
