import { useMutation } from '@tanstack/react-query';
import { pickMedia } from '../services/device/mediaPicker';
import { transcribePicked } from '../services/upload';

/** `choose('gallery' | 'files')` opens a picker; `onStarted(jobId)` follows a good file. */
export function useUpload(onStarted) {
  const starting = useMutation({
    mutationFn: transcribePicked,
    onSuccess: jobId => onStarted(jobId),
  });
  // A phone's picker copies the file before it answers, which takes time too.
  const picking = useMutation({
    mutationFn: from => pickMedia({ from, kind: 'any' }),
    onSuccess: picked => picked && starting.mutate(picked),
  });
  return {
    busy: picking.isPending || starting.isPending,
    error: picking.error ?? starting.error,
    choose(from) {
      starting.reset();
      picking.mutate(from);
    },
  };
}
