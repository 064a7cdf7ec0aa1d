import { QueryClient } from '@tanstack/react-query';

// The API layer reports being offline, and retries are our own.
const defaults = { networkMode: 'always', retry: false };

export const queryClient = new QueryClient({
  defaultOptions: { queries: defaults, mutations: defaults },
});

async function refresh(readers) {
  // Invalidating alone lets a first read that is under way finish with old data.
  await queryClient.cancelQueries(readers);
  await queryClient.invalidateQueries(readers);
}

/** Call after anything that charges or refunds. */
export const refreshCredits = () => refresh({ queryKey: ['credits'] });

export const refreshTables = tables =>
  refresh({
    predicate: query => query.meta?.tables?.some(table => tables.has(table)),
  });
