import { useMutation } from '@tanstack/react-query';

/** Runs `task` for a button: `{run, busy, error, clearError}`. */
export function useAction(task, onSuccess) {
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: input => task(input),
    onSuccess,
  });
  return { run: mutate, busy: isPending, error, clearError: reset };
}
