import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/** Runs `task` for a button, one at a time: `{run, busy, error, clearError}`. */
export function useAction(task, onSuccess) {
  // `busy` reaches the button too late to stop a tap that is already queued.
  const isRunning = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: input => task(input),
    onSuccess,
    onSettled() {
      isRunning.current = false;
    },
  });
  function run(input) {
    if (!isRunning.current) {
      isRunning.current = true;
      mutate(input);
    }
  }
  return { run, busy: isPending, error, clearError: reset };
}
