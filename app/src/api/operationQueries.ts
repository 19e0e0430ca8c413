import {
  deduplicateItems,
  type Operation,
  type OperationQuery,
  type Page,
} from '@rowrose/contract';
import type { InfiniteData, QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../auth/SessionProvider';
import { useQueueEntries } from '../queue/queueContext';
import { usePagedQuery } from './pages';

type RegisterFilters = Pick<OperationQuery, 'type' | 'vineyard_id'>;

const OPERATIONS_KEY = ['operations'];

function compareNewestFirst(a: Operation, b: Operation): number {
  const getSortKey = ({ date, start_time, updated_at }: Operation): string =>
    `${date} ${start_time ?? '12:00'} ${updated_at}`;
  return getSortKey(a) < getSortKey(b) ? 1 : -1;
}

/** The server's operations with the phone's queued writes applied, newest first. */
export function useRegister({ type, vineyard_id }: RegisterFilters = {}): {
  operations: Operation[];
  query: UseInfiniteQueryResult<Operation[]>;
} {
  const api = useApi();
  const entries = useQueueEntries();
  const query = usePagedQuery([...OPERATIONS_KEY, { type, vineyard_id }], (cursor) =>
    api.listOperations({ type, vineyard_id, cursor }),
  );
  // The unfiltered list is always cached, so a filter that was never used still works offline.
  const unfilteredQuery = usePagedQuery([...OPERATIONS_KEY, {}], (cursor) =>
    api.listOperations({ cursor }),
  );
  const storedOperations = query.data ?? unfilteredQuery.data;

  const operations = useMemo(() => {
    const deletedIds = entries
      .filter(({ action, refusal }) => action === 'delete' && !refusal)
      .map(({ operation }) => operation.id);
    return deduplicateItems(
      [...entries.map(({ operation }) => operation), ...(storedOperations ?? [])],
      ({ id }) => id,
    )
      .filter((operation) => !deletedIds.includes(operation.id))
      .filter(
        (operation) =>
          (!type || operation.type === type) &&
          (!vineyard_id || operation.vineyard_id === vineyard_id),
      )
      .sort(compareNewestFirst);
  }, [entries, storedOperations, type, vineyard_id]);
  return { operations, query };
}

/** Writes a synced change into every cached list, so that it stays visible if the refetch fails. */
export function updateCachedOperation(
  queryClient: QueryClient,
  operationId: string,
  stored: Operation | null,
): void {
  queryClient.setQueriesData<InfiniteData<Page<Operation>>>(
    { queryKey: OPERATIONS_KEY },
    (data) => {
      if (!data) return undefined;
      const pages = data.pages.map((page) => ({
        ...page,
        items: page.items.filter(({ id }) => id !== operationId),
      }));
      if (stored) pages[0].items.unshift(stored);
      return { ...data, pages };
    },
  );
}
