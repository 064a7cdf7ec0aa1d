import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  fetchSummariser,
  readSummaries,
  startSummary,
} from '../services/summaries';
import { useSession } from '../stores/session';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

export function useWillQuote() {
  const serverUrl = useSession(session => session.serverUrl);
  const { data } = useQuery({
    queryKey: ['summariser', serverUrl],
    queryFn: fetchSummariser,
  });
  return data === 'quoted';
}

/**
 * A job's summaries: the `open` one, the `others`, and `start`, an action that makes one.
 * `show(id)` opens another, and `show(null)` none.
 */
export function useSummaries(jobId, firstOpenId) {
  const [openId, setOpenId] = useState(firstOpenId);
  const { data: all = [] } = useLocalQuery({
    key: ['summaries', jobId],
    tables: ['summaries', 'jobs', 'work'],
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
    isWriting: start.busy || all.some(({ text, isHeld }) => !text && !isHeld),
    show: setOpenId,
    start,
  };
}
