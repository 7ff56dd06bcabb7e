import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { LoadErrorState } from '@/components/ui/EmptyState';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

interface PagedListProps<Item> {
  query: {
    data?: { pages: Item[][] };
    isError: boolean;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
    refetch(): unknown;
  };
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  errorTitle: string;
  emptyState: ReactElement | null;
  /** Scrolls with the list, above it. */
  children?: ReactNode;
}

/** A screen's list over an infinite query, with its loading, empty and error states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  errorTitle,
  emptyState,
  children,
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const contentStyle = useScreenContentStyle();
  const items = query.isError ? [] : query.data?.pages.flat();

  function renderFooter() {
    if (query.isError)
      return <LoadErrorState title={errorTitle} onRetry={query.refetch} />;
    if (!items) return <Skeleton heights={[92, 92]} />;
    if (query.isFetchingNextPage)
      return (
        <ActivityIndicator aria-label="Loading" color={colors.onScreenMuted} />
      );
    return items.length === 0 ? emptyState : null;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponent={
        children ? <View style={styles.header}>{children}</View> : null
      }
      ListFooterComponent={renderFooter()}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      // A page arrives before the window reaches it, and its rows are mounted a few in each frame.
      onEndReachedThreshold={4}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
