import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LoadErrorState } from '@/components/ui/EmptyState';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/design';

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
  const contentStyle = useScreenContentStyle();
  const items = query.isError ? [] : query.data?.pages.flat();

  function renderFooter() {
    if (query.isError)
      return <LoadErrorState title={errorTitle} onRetry={query.refetch} />;
    // Not for every list with more pages: a skeleton animates even while it is off screen.
    if (!items || query.isFetchingNextPage)
      return <Skeleton heights={[92, 92]} />;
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
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
