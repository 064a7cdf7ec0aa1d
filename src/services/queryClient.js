import { QueryClient } from '@tanstack/react-query';

// The API layer reports being offline, and retries are our own.
const defaults = { networkMode: 'always', retry: false };

export const queryClient = new QueryClient({
  defaultOptions: { queries: defaults, mutations: defaults },
});

/** Call after anything that charges or refunds. */
export const refreshCredits = () =>
  queryClient.invalidateQueries({ queryKey: ['credits'] });

export async function refreshTables(tables) {
  const readers = {
    predicate: query => query.meta?.tables?.some(table => tables.has(table)),
  };
  // Invalidating alone lets a first read that is under way finish with old rows.
  await queryClient.cancelQueries(readers);
  await queryClient.invalidateQueries(readers);
}
