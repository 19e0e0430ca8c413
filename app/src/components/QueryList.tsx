import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { useBottomInset } from './Screen';
import { useRefreshControl } from './ScrollContent';
import {
  CacheNotice,
  EmptyState,
  LoadingState,
  QueryFallback,
  type DataTimestamp,
  type EmptyStateProps,
  type QueryStatus,
} from './states';

interface QueryListProps<Item> {
  query: QueryStatus &
    Partial<Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'>>;
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  emptyState: EmptyStateProps;
  header?: ReactNode;
  /** Shown below a list that has items. */
  footer?: ReactNode;
  timestamps?: DataTimestamp[];
}

/** A list with pull to refresh, paging, and the loading, empty, error and offline states. */
export function QueryList<Item extends { id: string }>({
  query,
  items = [],
  renderItem,
  emptyState,
  header,
  footer,
  timestamps,
}: QueryListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomInset() + space.lg;
  const hasContent = query.data !== undefined || items.length > 0;

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.block}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View style={styles.block}>
          {hasContent && <CacheNotice query={query} timestamps={timestamps} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        hasContent ? <EmptyState {...emptyState} /> : <QueryFallback query={query} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <LoadingState />
        ) : (
          <View style={styles.block}>{items.length > 0 && footer}</View>
        )
      }
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      // A record that is added at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: space.xs, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md, paddingTop: space.md, paddingHorizontal: space.lg },
});
