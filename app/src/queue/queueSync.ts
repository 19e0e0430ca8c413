import { ApiError, type Api, type Operation } from '@rowrose/contract';
import { hasStatus } from '../utils/errors';
import type { OperationQueue } from './OperationQueue';
import type { QueueEntry } from './queueStorage';

interface SyncListeners {
  /** `stored` is null for a deletion. */
  onEntrySynced: (operationId: string, stored: Operation | null) => void;
  /** Called once after a pass that synced at least one entry. */
  onPassCompleted: () => void;
  onUnauthorized: () => void;
}

export interface QueueSync {
  requestSync: () => void;
  stopSync: () => void;
}

/** Statuses that a retry of the same write cannot change. */
const REFUSAL_STATUSES = [403, 404, 409, 413, 422];
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 60_000;

async function sendEntry(
  api: Api,
  { action, operation, baseUpdatedAt }: QueueEntry,
): Promise<Operation | null> {
  if (action === 'delete') {
    await api.deleteOperation(operation.id).catch((error: unknown) => {
      if (!hasStatus(error, 404)) throw error;
    });
    return null;
  }
  const stored = await api.saveOperation({ ...operation, base_updated_at: baseUpdatedAt });
  // Only the stored record is an acknowledgement: a proxy can also answer with 200.
  if (stored.id !== operation.id)
    throw new Error(`The response does not contain operation ${operation.id}`);
  return stored;
}

/** Sends `queue` whenever it changes or a sync is requested, and retries with exponential backoff. */
export function startQueueSync(
  queue: OperationQueue,
  api: Api,
  listeners: SyncListeners,
): QueueSync {
  let isStopped = false;
  let isPassRunning = false;
  let syncedCount = 0;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const listPendingEntries = (): QueueEntry[] =>
    queue.getEntries().filter(({ refusal }) => !refusal);

  /** Rejects if the rest of the pass would fail too. A 5xx may be specific to `entry`, so it resolves. */
  async function syncEntry(entry: QueueEntry): Promise<void> {
    try {
      const stored = await sendEntry(api, entry);
      // After sign-out, a new queue instance may own the row. Resending it is harmless.
      if (isStopped) return;
      listeners.onEntrySynced(entry.operation.id, stored);
      await queue.confirmEntry(entry, stored);
      syncedCount++;
    } catch (error) {
      if (isStopped || !(error instanceof ApiError) || error.status === 401) throw error;
      if (REFUSAL_STATUSES.includes(error.status)) await queue.refuseEntry(entry, error.message);
    }
  }

  async function runPass(): Promise<void> {
    let hasFailed = false;
    isPassRunning = true;
    syncedCount = 0;
    try {
      await queue.loadEntries();
      for (const entry of listPendingEntries()) {
        if (!isStopped) await syncEntry(entry);
      }
    } catch (error) {
      hasFailed = true;
      if (hasStatus(error, 401)) listeners.onUnauthorized();
    }
    isPassRunning = false;
    if (isStopped) return;

    if (syncedCount > 0) listeners.onPassCompleted();
    const needsRetry = hasFailed || listPendingEntries().length > 0;
    retryDelayMs =
      needsRetry && syncedCount === 0
        ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS)
        : MIN_RETRY_DELAY_MS;
    if (needsRetry) retryTimer = setTimeout(requestSync, retryDelayMs);
  }

  function requestSync(): void {
    if (isStopped || isPassRunning) return;
    clearTimeout(retryTimer);
    void runPass();
  }

  const unsubscribe = queue.subscribeToChanges(requestSync);
  requestSync();
  return {
    requestSync,
    stopSync() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
