import type { Delivery, Invitation, Link, Lot, Target, Visit, VisitQuery } from '@rowrose/contract';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../auth/SessionProvider';
import { fetchAllPages, usePagedQuery } from './pages';

export function useLinks(): UseQueryResult<Link[]> {
  const api = useApi();
  return useQuery({ queryKey: ['links'], queryFn: () => fetchAllPages(() => api.listLinks()) });
}

export function useInvitations(): UseQueryResult<Invitation[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['invitations'],
    queryFn: () => fetchAllPages(() => api.listInvitations()),
  });
}

export function useVisits(
  filters: Pick<VisitQuery, 'status' | 'vineyard_id'>,
): UseInfiniteQueryResult<Visit[]> {
  const api = useApi();
  return usePagedQuery(['visits', filters], (cursor) => api.listVisits({ ...filters, cursor }));
}

export function useTargets(season: number): UseQueryResult<Target[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['targets', season],
    queryFn: () => fetchAllPages(() => api.listTargets({ season })),
  });
}

export function useLots(season: number): UseQueryResult<Lot[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['lots', season],
    queryFn: () => fetchAllPages(() => api.listLots({ season })),
  });
}

export function useDeliveries(season: number): UseQueryResult<Delivery[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['deliveries', season],
    queryFn: () => fetchAllPages(() => api.listDeliveries({ season })),
  });
}
