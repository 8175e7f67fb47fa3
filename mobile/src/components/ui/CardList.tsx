import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NextPageIndicator } from './NextPageIndicator';
import { PullToRefresh } from './PullToRefresh';
import { ScrollContent } from './ScrollContent';
import { spacing } from '../../styles/layout';
import { loadNextPage, type PagedQuery } from '../../utils/pagination';

interface CardListProps<Item> {
  items: readonly Item[];
  /** The query that `items` come from. It adds paging and pull-to-refresh. */
  query?: PagedQuery;
  header?: ReactNode;
  /** Shown while there are no items: the loading, error or empty state. */
  fallback: ReactNode;
  /** Extra space after the last item, for floating buttons. */
  bottomInset?: number;
  renderItem(item: Item, index: number): ReactElement;
  /** Replaces the refetch of `query` on pull-to-refresh. */
  onRefresh?(): Promise<unknown>;
}

export function CardList<Item extends { id: string }>({
  items,
  query,
  header,
  fallback,
  bottomInset = 0,
  renderItem,
  onRefresh = query?.refetch,
}: CardListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  if (items.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh} style={{ marginBottom: bottomInset }}>
        {header}
        {fallback}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
      ListFooterComponent={query && <NextPageIndicator query={query} />}
      onEndReached={query && (() => loadNextPage(query))}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      // The default keeps the former first item in view, which would hide a new item above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingTop: spacing.xs, paddingBottom: insets.bottom + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
