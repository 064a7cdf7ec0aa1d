import { pickMedia } from '../services/device/mediaPicker';
import { transcribePicked } from '../services/upload';
import { useAction } from './useAction';

/** `choose('gallery' | 'files')` opens a picker; `onStarted(jobId)` follows a good file. */
export function useUpload(onStarted) {
  const { run, busy, error } = useAction(
    async from => {
      const picked = await pickMedia({ from, kind: 'any' });
      return picked && transcribePicked(picked);
    },
    jobId => jobId && onStarted(jobId),
  );
  return { choose: run, busy, error };
}
