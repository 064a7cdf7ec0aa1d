import { useState } from 'react';
import { readSummaries, startSummary } from '../services/summaries';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

/**
 * A job's summaries: the `open` one, the `others`, and `start`, an action that makes one.
 * `show(id)` opens another, and `show(null)` none.
 */
export function useSummaries(jobId, firstOpenId) {
  const [openId, setOpenId] = useState(firstOpenId);
  const { data: all = [] } = useLocalQuery({
    key: ['summaries', jobId],
    tables: ['summaries', 'jobs'],
    read: () => readSummaries(jobId),
  });
  const start = useAction(
    choice => startSummary({ jobId, ...choice }),
    setOpenId,
  );
  const open =
    openId === null ? null : (all.find(({ id }) => id === openId) ?? all[0]);
  return {
    open,
    others: all.filter(summary => summary !== open),
    isWriting: start.busy || all.some(({ text, error }) => !text && !error),
    show: setOpenId,
    start,
  };
}
