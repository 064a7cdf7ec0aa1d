import { useQuery } from '@tanstack/react-query';

/** Reads the device's database, and again after any write to `tables`. */
export const useLocalQuery = ({ key, tables, read, ...options }) =>
  useQuery({
    queryKey: key,
    queryFn: read,
    meta: { tables },
    staleTime: Infinity,
    ...options,
  });
