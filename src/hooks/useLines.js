import { readLinesSince } from '../services/transcript/reading';
import { inTimeOrder } from '../services/transcript/rows';
import { queryClient } from '../services/queryClient';
import { useLocalQuery } from './useLocalQuery';

const EMPTY = { revision: 0, lines: [] };

// Reads only what changed, so an edit costs the same in a transcript of any length.
async function catchUp(key, jobId) {
  const known = queryClient.getQueryData(key) ?? EMPTY;
  const changed = await readLinesSince(jobId, known.revision);
  if (changed.length === 0) {
    return known;
  }
  const ids = new Set(changed.map(line => line.id));
  return {
    revision: changed.reduce((most, line) => Math.max(most, line.revision), 0),
    lines: known.lines
      .filter(line => !ids.has(line.id))
      .concat(changed.filter(line => line.text !== ''))
      .sort(inTimeOrder),
  };
}

/** The job's lines in order. An unchanged line keeps its identity. */
export function useLines(jobId) {
  const key = ['lines', jobId];
  const { data = EMPTY } = useLocalQuery({
    key,
    tables: ['lines'],
    read: () => catchUp(key, jobId),
    enabled: Boolean(jobId),
    structuralSharing: false,
  });
  return data.lines;
}
