import { useQuery } from '@tanstack/react-query';
import { useApi } from '../auth/SessionProvider';
import { useServices } from '../services';
import { useVineyards } from './vineyardQueries';

/** A query, so that a failed registration is repeated on reconnect and in the foreground. */
export function usePushRegistration(): { isPermissionDenied: boolean } {
  const api = useApi();
  const { notifier } = useServices().device;
  const { data: vineyards = [] } = useVineyards();
  const { data } = useQuery({
    queryKey: ['pushRegistration'],
    // The permission prompt waits until there is a vineyard to be notified about.
    enabled: vineyards.length > 0,
    queryFn: async () => {
      const token = await notifier.getPushToken();
      if (token) await api.registerPushToken({ token });
      return { isPermissionDenied: token === null };
    },
  });
  return data ?? { isPermissionDenied: false };
}
