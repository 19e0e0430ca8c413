import {
  expireVineyardVerdict,
  type Alarm,
  type Farm,
  type Observation,
  type Variety,
  type Vineyard,
  type VineyardOutputs,
} from '@rowrose/contract';
import {
  useQuery,
  useQueryClient,
  type InvalidateOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../auth/SessionProvider';
import { useNowMs } from '../services';
import { fetchAllPages, usePagedQuery } from './pages';

// Everything that a run changes shares one key prefix, so that it is refetched together.
const RUN_RESULTS_KEY = ['runResults'];
export const VINEYARDS_KEY = [...RUN_RESULTS_KEY, 'vineyards'];

const FIRST_RUN_POLL_MS = 1_000;

export function getOutputsKey(vineyardId: string): string[] {
  return [...RUN_RESULTS_KEY, 'outputs', vineyardId];
}

export function useRefreshRunResults(): (options?: InvalidateOptions) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (options) => queryClient.invalidateQueries({ queryKey: RUN_RESULTS_KEY }, options),
    [queryClient],
  );
}

/** A verdict that has aged in the cache is returned as `unknown`. */
export function useVineyards(): UseQueryResult<Vineyard[]> {
  const api = useApi();
  const nowMs = useNowMs();
  const expireVerdicts = useCallback(
    (vineyards: Vineyard[]) =>
      vineyards.map((vineyard) => ({
        ...vineyard,
        verdict: expireVineyardVerdict(vineyard.verdict, vineyard.data_as_of, nowMs),
      })),
    [nowMs],
  );
  return useQuery({
    queryKey: VINEYARDS_KEY,
    queryFn: () => fetchAllPages((cursor) => api.listVineyards({ cursor })),
    select: expireVerdicts,
    staleTime: Infinity,
  });
}

export function useVineyard(vineyardId: string | undefined): Vineyard | undefined {
  return useVineyards().data?.find(({ id }) => id === vineyardId);
}

export function useAlarms(): UseQueryResult<Alarm[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...RUN_RESULTS_KEY, 'alarms'],
    queryFn: () => fetchAllPages((cursor) => api.listAlarms({ cursor })),
    staleTime: Infinity,
  });
}

/** Polls until a new or moved vineyard has had its first run. */
export function useOutputs(vineyardId: string): UseQueryResult<VineyardOutputs> {
  const api = useApi();
  return useQuery({
    queryKey: getOutputsKey(vineyardId),
    queryFn: () => api.getOutputs(vineyardId),
    enabled: vineyardId !== '',
    refetchInterval: ({ state }) => state.data?.items.length === 0 && FIRST_RUN_POLL_MS,
  });
}

export function useObservations(vineyardId: string): UseInfiniteQueryResult<Observation[]> {
  const api = useApi();
  return usePagedQuery(['observations', vineyardId], (cursor) =>
    api.listObservations(vineyardId, { cursor }),
  );
}

export function useVarieties(): UseQueryResult<Variety[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['varieties'],
    queryFn: () => fetchAllPages(() => api.listVarieties()),
  });
}

export function useFarms(): UseQueryResult<Farm[]> {
  const api = useApi();
  return useQuery({ queryKey: ['farms'], queryFn: () => fetchAllPages(() => api.listFarms()) });
}
