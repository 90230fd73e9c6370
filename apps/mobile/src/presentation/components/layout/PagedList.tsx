import { FlashList } from '@shopify/flash-list';
import type { Page } from '@tebdila/domain/schemas/common';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { useBottomInset } from '../../hooks/use-bottom-inset';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { QueryContent, type QueryResult } from '../feedback/QueryContent';
import { RowsSkeleton } from '../feedback/Skeleton';
import { ScrollBody } from './ScrollBody';

/** The part of an RTK Query infinite query result that a list reads. */
export interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  header?: ReactElement;
  columnCount?: number;
  gap?: number;
}

/** FlashList positions a cell with `left`. `start` orders the columns in the reading direction. */
function ListCell({
  style: { left, ...style },
  ...props
}: Omit<ViewProps, 'style'> & { style: ViewStyle }): ReactElement {
  return <View style={{ ...style, start: left }} {...props} />;
}

/** A virtualised list with its loading, error and empty states, pull to refresh, and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton = <RowsSkeleton />,
  header,
  columnCount = 1,
  gap = SPACING.md,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(
    () => query.currentData?.pages.flatMap(page => page.items) ?? [],
    [query.currentData],
  );

  if (items.length === 0) {
    return (
      <ScrollBody>
        {header}
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      </ScrollBody>
    );
  }

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const cellStyle = { paddingHorizontal: gap / 2, paddingBottom: gap };
  const footer = (
    <View style={cellStyle}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
      {!query.isFetching && (
        <ErrorNotice error={query.error} onRetry={query.hasNextPage ? loadNextPage : query.refetch} />
      )}
    </View>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, items[index - 1])}</View>}
      CellRendererComponent={ListCell}
      numColumns={columnCount}
      ListHeaderComponent={header && <View style={cellStyle}>{header}</View>}
      ListFooterComponent={footer}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      // New rows arrive at the top. Keeping the scroll position would leave them out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: SCREEN_MARGIN - gap / 2, paddingBottom: bottomInset },
      ]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xs } });
