import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { OperationQueue } from './OperationQueue';
import type { QueueEntry } from './queueStorage';

export const QueueContext = createContext<OperationQueue | null>(null);

export function useQueue(): OperationQueue {
  return useRequiredContext(QueueContext);
}

export function useQueueEntries(): QueueEntry[] {
  const queue = useQueue();
  return useSyncExternalStore(queue.subscribeToChanges, queue.getEntries);
}

export function useQueueEntry(operationId: string | undefined): QueueEntry | undefined {
  return useQueueEntries().find(({ operation }) => operation.id === operationId);
}
