import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListCell } from '@/app/log/ListCell';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { useScreenPadding } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

interface PagedListProps<Item> {
  query: {
    data?: { pages: Item[][] };
    isError: boolean;
    hasNextPage: boolean;
    fetchNextPage(): unknown;
    refetch(): unknown;
  };
  getKey(item: Item): string;
  /** Every mounted row renders again when this function changes. */
  renderItem(item: Item, index: number): ReactElement;
  errorTitle: string;
  emptyState: ReactElement | null;
  /** Scrolls with the list, above it. */
  children?: ReactNode;
}

const RowGap = () => <View style={styles.rowGap} />;

/**
 * A screen's list over an infinite query, with its loading, empty and error states.
 * A row's component is reused for other items, so one that holds state needs a `key`.
 */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  errorTitle,
  emptyState,
  children,
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const paddingStyle = useScreenPadding();
  const pages = query.isError ? [] : query.data?.pages;
  // `concat` copies whole pages, while `flat` visits each item. The new array also makes FlashList
  // repeat an `onEndReached` that the query ignored during a refetch.
  const items = pages && ([] as Item[]).concat(...pages);
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => renderItem(item, index),
    [renderItem],
  );

  function renderFooter() {
    if (query.isError)
      return <LoadErrorState title={errorTitle} onRetry={query.refetch} />;
    if (!items) return <Skeleton heights={[92, 92]} />;
    if (query.hasNextPage)
      return (
        <ActivityIndicator
          aria-label="Loading"
          color={colors.onScreenMuted}
          style={styles.spinner}
        />
      );
    return items.length === 0 ? emptyState : null;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={RowGap}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      // In screen heights, so that a page arrives before a fling reaches it.
      onEndReachedThreshold={3}
      // The default on phones. A browser's is twice as far.
      drawDistance={250}
      ListHeaderComponent={
        children ? <View style={styles.header}>{children}</View> : null
      }
      ListFooterComponent={renderFooter()}
      contentContainerStyle={paddingStyle}
      keyboardShouldPersistTaps="handled"
      // Otherwise a change of filter scrolls to a row that both results share.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  rowGap: { height: SPACING.md },
  spinner: { marginTop: SPACING.md },
});
