import type { QueryClient } from '@tanstack/react-query';
import { CATALOGUE_KEY } from './productQueries';

/** Refetches what is on screen and marks the rest stale. The large catalogue is kept while fresh. */
export function refreshQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => query.queryKey[0] !== CATALOGUE_KEY[0] || query.isStale(),
  });
}
