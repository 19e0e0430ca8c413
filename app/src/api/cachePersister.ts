import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Change it when a cached response's shape changes. The operation queue is stored separately. */
const CACHE_VERSION = 'v1';
/** Android limits AsyncStorage to 6 MB, and the operation queue must always have room. */
const MAX_CACHE_LENGTH = 4_000_000;

/** Dashboards come last, newest first, so that the size limit drops the oldest of them. */
function comparePriority(a: StoredQuery, b: StoredQuery): number {
  const getRank = (query: StoredQuery): number => (query.queryKey.includes('outputs') ? 1 : 0);
  return getRank(a) - getRank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

/** After a failed refetch, `data` is still the last good response, and is stored as such. */
function serializeQuery(query: StoredQuery): string {
  return JSON.stringify({ ...query, state: { ...query.state, status: 'success', error: null } });
}

export async function deleteCache(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`cache:${userId}:`)));
}

/** Stores one row per query. The library's single-row persister exceeds Android's 2 MB row limit. */
export function createCachePersister(userId: string): Persister {
  const keyPrefix = `cache:${userId}:${CACHE_VERSION}:`;
  let storedRows = new Map<string, { data: unknown; length: number }>();

  return {
    async restoreClient() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      // Removes the rows of other cache versions.
      if (keys.length === 0) await deleteCache(userId);
      const queries = (await AsyncStorage.multiGet(keys)).map(([key, json]) => {
        const query = JSON.parse(json ?? '') as StoredQuery;
        storedRows.set(key, { data: query.state.data, length: json?.length ?? 0 });
        return query;
      });
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },

    async persistClient({ clientState }) {
      const previousRows = storedRows;
      const changedRows: [string, string][] = [];
      let totalLength = 0;
      storedRows = new Map();
      for (const query of [...clientState.queries].sort(comparePriority)) {
        const key = keyPrefix + query.queryHash;
        const previous = previousRows.get(key);
        const json = previous?.data === query.state.data ? null : serializeQuery(query);
        const length = json?.length ?? previous?.length ?? 0;
        totalLength += length;
        if (totalLength > MAX_CACHE_LENGTH) break;
        storedRows.set(key, { data: query.state.data, length });
        if (json) changedRows.push([key, json]);
      }
      const removedKeys = [...previousRows.keys()].filter((key) => !storedRows.has(key));
      // A failed cache write is not reported: it loses no user data, and old rows carry their age.
      await Promise.allSettled([
        ...removedKeys.map((key) => AsyncStorage.removeItem(key)),
        ...changedRows.map(([key, json]) => AsyncStorage.setItem(key, json)),
      ]);
    },

    removeClient: () => deleteCache(userId),
  };
}
