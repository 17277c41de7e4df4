import { type ReactElement, type ReactNode, useMemo } from 'react';
import { ActivityIndicator, FlatList, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Page, PagedQuery } from '../../data/queries/paging';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { Column } from './Layout';
import { ErrorNotice } from './Notice';
import { getUsableData, QueryPlaceholder, type QueryStatus, RefetchErrorNotice } from './QueryState';
import { pageStyles } from './Screen';

interface ListProps<Item> {
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactElement;
  skeletonHeights?: readonly number[];
  contentStyle?: StyleProp<ViewStyle>;
}

interface QueryListProps<Item> extends ListProps<Item> {
  query: QueryStatus<unknown>;
  items: readonly Item[];
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualized list with pull to refresh and the loading, error and empty states of `query`. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  footer,
  emptyState,
  skeletonHeights,
  contentStyle,
  onEndReached,
}: QueryListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(() => query.refetch());
  const hasData = getUsableData(query) !== undefined;
  return (
    <FlatList
      data={hasData ? items : []}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        header || query.error ? (
          <Column gap={spacing.sm}>
            <RefetchErrorNotice query={query} />
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        hasData ? emptyState : <QueryPlaceholder query={query} skeletonHeights={skeletonHeights} />
      }
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyles.content, contentStyle]}
    />
  );
}

/** A QueryList that loads the next page on scroll. */
export function PagedList<Item extends { id: string }>({
  query,
  ...listProps
}: ListProps<Item> & { query: PagedQuery<Page<Item>> }): ReactNode {
  const theme = useTheme();
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
  const loadNextPage = (): void => {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  };
  let footer: ReactElement | null = null;
  if (query.isFetchingNextPage) {
    footer = <ActivityIndicator color={theme.text3} style={styles.spinner} />;
  } else if (query.isFetchNextPageError) {
    footer = <ErrorNotice error={query.error} onRetry={loadNextPage} />;
  }
  return (
    <QueryList
      {...listProps}
      query={query}
      items={items}
      footer={footer}
      onEndReached={query.isError ? undefined : loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});
