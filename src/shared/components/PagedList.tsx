import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { PagedQuery } from '@/lib/queries';
import { colors, sizes, spacing } from '@/lib/theme';
import { usePullToRefresh } from '@/shared/hooks/usePullToRefresh';

import { Column } from './Layout';
import { QueryFallback, RefreshFailure } from './QueryContent';

const ANIMATED_ROW_COUNT = 6;
const ROW_FADE_MS = 200;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  /** `previousItem` lets a row start a new group with a heading. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  /** Scrolls with the rows, and stays visible in every state. */
  header?: ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
  /** Replaces the query's refetch on a pull, for a header that shows other queries. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list with paging, pull to refresh and every query state. Use in a `ListScreen`. */
export function PagedList<Item>({ query, ...props }: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const refresh = usePullToRefresh(props.onRefresh ?? query.refetch);
  const items = query.data ?? [];
  const fetchNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };

  return (
    <FlashList
      data={items}
      keyExtractor={props.getKey}
      renderItem={({ item, index }) => (
        <Animated.View
          entering={index < ANIMATED_ROW_COUNT ? FadeIn.duration(ROW_FADE_MS) : undefined}
          style={styles.row}
        >
          {props.renderItem(item, items[index - 1])}
        </Animated.View>
      )}
      ListHeaderComponent={
        <Column style={props.header ? styles.row : undefined}>
          {props.header}
          {query.data && <RefreshFailure query={query} />}
        </Column>
      }
      ListEmptyComponent={
        query.data ? props.empty : <QueryFallback query={query} skeleton={props.skeleton} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
        ) : null
      }
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      // By default FlashList keeps its position, which hides a row inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...refresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  row: { gap: spacing.md, paddingBottom: spacing.md },
});
