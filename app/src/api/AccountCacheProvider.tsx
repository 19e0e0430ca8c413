import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';
import { useSessionActions, useUser } from '../auth/SessionProvider';
import { hasStatus } from '../utils/errors';
import { useForegroundEffect } from '../utils/useForegroundEffect';
import { createCachePersister } from './cachePersister';
import { refreshQueries } from './refreshQueries';

const STALE_TIME_MS = 30_000;

function createQueryClient(onUnauthorized: () => void): QueryClient {
  function handleError(error: Error): void {
    if (hasStatus(error, 401)) onUnauthorized();
  }
  // `always`: an offline request fails and is reported, instead of pausing without feedback.
  return new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function hasData(query: Query): boolean {
  return query.state.data !== undefined;
}

/** The signed-in account's own query cache, persisted for offline reading. */
export function AccountCacheProvider({ children }: { children: ReactNode }): ReactNode {
  const user = useUser();
  const { signOut } = useSessionActions();
  const [queryClient] = useState(() => createQueryClient(signOut));
  const [persistOptions] = useState(() => ({
    persister: createCachePersister(user.id),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: hasData },
  }));
  const refreshAll = (): void => void refreshQueries(queryClient);
  useForegroundEffect(refreshAll);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={refreshAll}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
