import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { getItemKey, type PagedQuery } from '@/lib/pagedData';
import { useColors } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import { useCallback, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { RowErrorBoundary } from './ErrorBoundary';
import { PlaceholderOverlay } from './PlaceholderOverlay';
import { QueryView } from './QueryView';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'renderScrollComponent'
>;

interface Props<Item> extends ListProps<Item> {
  query: PagedQuery<Item>;
  emptyState: EmptyStateProps;
  /** Shown after the last page. */
  trailingContent?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

// Rows beyond the screen compete with the visible ones for the CPU and the network.
const DRAW_DISTANCE = 250;

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** An endless list with pull to refresh. Rows are recycled, so they must hold no state of their own. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  trailingContent,
  renderItem,
  ...listProps
}: Props<Item>): ReactNode {
  const colors = useColors();
  const refreshProps = usePullToRefresh(query.refetch);
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError, isPlaceholderData } = query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage && !isPlaceholderData) void query.fetchNextPage();
  }

  // FlashList re-renders every row when this function changes.
  const renderRow = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <RowErrorBoundary item={info.item} renderRow={() => renderItem?.(info)} />
    ),
    [renderItem],
  );

  const footer = (
    <View style={styles.footer}>
      {!hasNextPage && trailingContent}
      {isFetchingNextPage && <ActivityIndicator aria-label="Loading more" color={colors.accent} />}
      {isFetchNextPageError && (
        <Button variant="text" label="Couldn't load more. Retry" onPress={loadNextPage} />
      )}
    </View>
  );

  return (
    <QueryView query={query}>
      {({ items }) => (
        <PlaceholderOverlay isActive={isPlaceholderData}>
          <FlashList
            {...listProps}
            {...refreshProps}
            data={items}
            drawDistance={DRAW_DISTANCE}
            renderItem={renderRow}
            keyExtractor={getItemKey}
            ItemSeparatorComponent={Separator}
            ListEmptyComponent={<EmptyState {...emptyState} />}
            ListFooterComponent={footer}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1.5}
            // FlashList would otherwise keep the old first row in view and hide a new one above it.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        </PlaceholderOverlay>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingTop: 12 },
  separator: { height: 10 },
  footer: { minHeight: 72, justifyContent: 'center', paddingBottom: SPACING.md },
});
