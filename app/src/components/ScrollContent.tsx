import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type RefreshControlProps } from 'react-native';
import { palette, space } from '../theme';
import { useBottomInset } from './Screen';

/** Pull to refresh. It refetches every active query, so that screens stay consistent with each other. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function handleRefresh(): void {
    setIsRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setIsRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.brandStrong}
      colors={[palette.brandStrong]}
    />
  );
}

export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomInset() + space.lg;
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
});
