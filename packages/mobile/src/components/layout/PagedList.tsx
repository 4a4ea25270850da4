import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getPagedItems } from '../../services/api';
import { spacing, useTheme } from '../../theme';
import { SheetHeightContext } from '../map/SheetHeightContext';
import { QueryContent } from '../states/QueryContent';
import type { PagedQueryResult } from '../states/queryResult';
import { CardSkeletons } from '../states/Skeleton';
import { useBottomInset } from './useBottomInset';

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>;
  /** `items` holds every loaded item, for section headers and ListGroupItem's position. */
  renderItem: (item: Item, index: number, items: readonly Item[]) => ReactElement;
  getItemKey: (item: Item) => string;
  /** Lets the list recycle rows separately when they differ in structure. */
  getItemType?: (item: Item) => string;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** False for rows that touch, such as ListGroupItem. */
  hasItemGap?: boolean;
}

/** A virtualized infinite query with pull to refresh and its loading, empty and error states. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { query, renderItem, getItemKey, getItemType, empty, header, footer } = props;
  const { skeleton = <CardSkeletons />, hasItemGap = true } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + spacing.page;
  const sheetHeight = useContext(SheetHeightContext);
  const SheetScrollView = useBottomSheetScrollableCreator();
  const items = useMemo(() => getPagedItems(query.currentData), [query.currentData]);
  const isCentered = items.length === 0 && sheetHeight === null;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshItems = async (): Promise<void> => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  const refreshProps = { refreshing: isRefreshing, onRefresh: () => void refreshItems() };
  // The sheet's scroll view needs the refresh props to tell a pull from a drag of the sheet.
  const sheetProps = sheetHeight !== null && {
    renderScrollComponent: SheetScrollView,
    overrideProps: refreshProps,
    style: { maxHeight: sheetHeight },
  };

  return (
    <FlashList
      {...refreshProps}
      {...sheetProps}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => renderItem(item, index, items)}
      ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage();
      }}
      onEndReachedThreshold={1}
      // Otherwise an item inserted at the top appears outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // The bottom sheet passes an array to `StyleSheet.compose`, which takes only two styles.
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        isCentered && styles.centered,
        { paddingBottom },
      ])}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('loading')} color={colors.textMuted} />
          )}
          {footer}
        </View>
      }
    />
  );
}

function ItemGap() {
  return <View style={styles.itemGap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: 14 },
  centered: { flexGrow: 1 },
  header: { gap: spacing.m, paddingBottom: spacing.m },
  footer: { gap: spacing.m, paddingTop: spacing.m },
  itemGap: { height: spacing.m },
});
