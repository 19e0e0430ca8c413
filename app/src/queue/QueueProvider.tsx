import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { updateCachedOperation } from '../api/operationQueries';
import { refreshQueries } from '../api/refreshQueries';
import { useApi, useSessionActions, useUser } from '../auth/SessionProvider';
import { useForegroundEffect } from '../utils/useForegroundEffect';
import { OperationQueue } from './OperationQueue';
import { QueueContext } from './queueContext';
import { startQueueSync, type QueueSync } from './queueSync';

export function QueueProvider({ children }: { children: ReactNode }): ReactNode {
  const api = useApi();
  const user = useUser();
  const { signOut } = useSessionActions();
  const queryClient = useQueryClient();
  const [queue] = useState(() => new OperationQueue(user.id));
  const syncRef = useRef<QueueSync>(null);

  useForegroundEffect(() => syncRef.current?.requestSync());
  useEffect(() => onlineManager.subscribe(() => syncRef.current?.requestSync()), []);
  useEffect(() => {
    syncRef.current = startQueueSync(queue, api, {
      onEntrySynced: (operationId, stored) =>
        updateCachedOperation(queryClient, operationId, stored),
      onPassCompleted: () => void refreshQueries(queryClient),
      onUnauthorized: signOut,
    });
    return syncRef.current.stopSync;
  }, [api, queryClient, queue, signOut]);

  return <QueueContext value={queue}>{children}</QueueContext>;
}
