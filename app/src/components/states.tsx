import { formatRelativeTime, NetworkError } from '@rowrose/contract';
import { onlineManager, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { refreshQueries } from '../api/refreshQueries';
import { useNowMs } from '../services';
import { palette, radii, space } from '../theme';
import { getErrorMessage } from '../utils/errors';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Notice } from './Notice';

export type QueryStatus = Pick<UseQueryResult, 'data' | 'error'>;

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.iconBackdrop}>
        <Icon name={icon} size="empty" color={palette.brandStrong} />
      </View>
      <AppText role="heading" variant="title" isCentred>
        {title}
      </AppText>
      <AppText color={palette.foregroundMuted} isCentred>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label="Loading" size="large" color={palette.brandStrong} />
      <AppText color={palette.foregroundMuted} isCentred>
        {message}
      </AppText>
    </View>
  );
}

function useRetryAction(): ButtonAction {
  const queryClient = useQueryClient();
  return { label: 'Try again', onPress: () => void refreshQueries(queryClient) };
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query: { error } }: { query: QueryStatus }): ReactNode {
  const retryAction = useRetryAction();
  if (!error) return <LoadingState />;
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : 'This did not load'}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export interface DataTimestamp {
  data_as_of: string | null;
  time_zone: string;
}

/** Says that the screen shows cached data, as of the oldest of `timestamps`. Otherwise renders nothing. */
export function CacheNotice({
  query,
  timestamps = [],
}: {
  query: QueryStatus;
  timestamps?: DataTimestamp[];
}): ReactNode {
  const nowMs = useNowMs();
  const retryAction = useRetryAction();
  const isOnline = useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
  if (isOnline && !query.error) return null;

  const oldest = timestamps
    .flatMap(({ data_as_of, time_zone }) =>
      data_as_of ? { time: data_as_of, timeZone: time_zone } : [],
    )
    .sort((a, b) => a.time.localeCompare(b.time))
    .at(0);
  const cause = !isOnline || query.error instanceof NetworkError ? 'Offline' : 'Could not update';
  const age = oldest
    ? `data as of ${formatRelativeTime(oldest.time, { nowMs, timeZone: oldest.timeZone })}`
    : 'what is saved on this phone';
  return (
    <Notice
      tone="unknown"
      icon="cloud-offline-outline"
      message={`${cause}. Showing ${age}.`}
      action={retryAction}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: 2 * space.xl,
  },
  action: { alignSelf: 'stretch', marginTop: space.sm },
  iconBackdrop: { padding: space.xl, borderRadius: radii.pill, backgroundColor: palette.outline },
});
