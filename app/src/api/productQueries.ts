import { MAX_PAGE_SIZE, type Product } from '@rowrose/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../auth/SessionProvider';
import { fetchAllPages } from './pages';

export const CATALOGUE_KEY = ['catalogue'];
const CATALOGUE_STALE_TIME_MS = 3_600_000;

/** The whole catalogue, cached so that products can be searched and picked offline. */
export function useCatalogue(): UseQueryResult<Product[]> {
  const api = useApi();
  return useQuery({
    queryKey: CATALOGUE_KEY,
    queryFn: () => fetchAllPages((cursor) => api.searchProducts({ cursor, limit: MAX_PAGE_SIZE })),
    staleTime: CATALOGUE_STALE_TIME_MS,
    refetchOnReconnect: true,
  });
}
