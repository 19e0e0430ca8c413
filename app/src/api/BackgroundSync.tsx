import type { VineyardOutputs } from '@rowrose/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useSessionActions } from '../auth/SessionProvider';
import { useServices } from '../services';
import { useRegister } from './operationQueries';
import { useCatalogue } from './productQueries';
import { usePushRegistration } from './usePushRegistration';
import { getOutputsKey, useRefreshRunResults, useVineyards } from './vineyardQueries';

const REFRESH_INTERVAL_MS = 5 * 60_000;
/** About what fits within the cache's size limit. */
const MAX_PREFETCHED_DASHBOARD_COUNT = 100;

/** Keeps the dashboards of the grower's own vineyards cached, whether opened or not. */
function useDashboardPrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: vineyards, dataUpdatedAt } = useVineyards();
  useEffect(() => {
    const ownVineyards = (vineyards ?? []).filter(
      ({ caller_role, verdict }) => caller_role === 'owner' && verdict,
    );
    for (const { id, run_at } of ownVineyards.slice(0, MAX_PREFETCHED_DASHBOARD_COUNT)) {
      const queryKey = getOutputsKey(id);
      if (queryClient.getQueryData<VineyardOutputs>(queryKey)?.items.at(0)?.run_at === run_at)
        continue;
      void queryClient.prefetchQuery({ queryKey, queryFn: () => api.getOutputs(id), staleTime: 0 });
    }
  }, [api, queryClient, vineyards, dataUpdatedAt]);
}

function usePeriodicRefresh(): void {
  const { notifier } = useServices().device;
  const refreshRunResults = useRefreshRunResults();
  useEffect(() => {
    const timer = setInterval(() => void refreshRunResults(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshRunResults]);
  useEffect(
    () => notifier.subscribeToArrivals(() => void refreshRunResults()),
    [notifier, refreshRunResults],
  );
}

/** Picks up settings that were changed on another phone. */
function useAccountRefresh(): void {
  const api = useApi();
  const { updateUser } = useSessionActions();
  useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const user = await api.getAccount();
      updateUser(user);
      return user;
    },
  });
}

/** Keeps everything that offline use needs in the cache. It renders nothing. */
export function BackgroundSync(): null {
  useDashboardPrefetch();
  useCatalogue();
  useRegister();
  usePeriodicRefresh();
  useAccountRefresh();
  usePushRegistration();
  return null;
}
