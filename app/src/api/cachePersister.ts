import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** Change it when a cached response's shape changes. The operation queue is stored separately. */
const CACHE_VERSION = 'v1';
/** Android limits AsyncStorage to 6 MB, and the operation queue must always have room. */
const MAX_CACHE_LENGTH = 4_000_000;
/** Android cannot read a row above 2 MB. */
const MAX_ROW_LENGTH = 1_800_000;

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

/** Stores one row per query. The library's single-row persister exceeds Android's row limit. */
export function createCachePersister(userId: string): Persister {
  const keyPrefix = `cache:${userId}:${CACHE_VERSION}:`;
  /** Avoids serialising unchanged data on every cache event. */
  const serializedQueries = new Map<string, { data: unknown; json: string }>();
  let storedRows = new Map<string, string>();

  function getJson(query: StoredQuery): string {
    const serialized = serializedQueries.get(query.queryHash);
    if (serialized && serialized.data === query.state.data) return serialized.json;
    const json = serializeQuery(query);
    serializedQueries.set(query.queryHash, { data: query.state.data, json });
    return json;
  }

  function selectRowsWithinLimits(queries: StoredQuery[]): Map<string, string> {
    const rows = new Map<string, string>();
    let remainingLength = MAX_CACHE_LENGTH;
    for (const query of [...queries].sort(comparePriority)) {
      const json = getJson(query);
      if (json.length > Math.min(MAX_ROW_LENGTH, remainingLength)) continue;
      remainingLength -= json.length;
      rows.set(keyPrefix + query.queryHash, json);
    }
    return rows;
  }

  return {
    async restoreClient() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      // Removes the rows of other cache versions.
      if (keys.length === 0) await deleteCache(userId);
      storedRows = new Map(
        (await AsyncStorage.multiGet(keys)).map(([key, json]) => [key, json ?? '']),
      );
      const queries = [...storedRows.values()].map((json) => {
        const query = JSON.parse(json) as StoredQuery;
        serializedQueries.set(query.queryHash, { data: query.state.data, json });
        return query;
      });
      return { timestamp: Date.now(), buster: '', clientState: { queries, mutations: [] } };
    },

    async persistClient({ clientState }) {
      const rows = selectRowsWithinLimits(clientState.queries);
      const removedKeys = [...storedRows.keys()].filter((key) => !rows.has(key));
      const changedRows = [...rows].filter(([key, json]) => storedRows.get(key) !== json);
      storedRows = rows;
      // A failed cache write is not reported: it loses no user data, and old rows carry their age.
      await Promise.allSettled([
        ...removedKeys.map((key) => AsyncStorage.removeItem(key)),
        ...changedRows.map(([key, json]) => AsyncStorage.setItem(key, json)),
      ]);
    },

    removeClient: () => deleteCache(userId),
  };
}
