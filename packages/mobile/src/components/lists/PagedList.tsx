// A virtualised list of an infinite query's items, drawn as one card per section.
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { describeError } from '../../i18n/describeError';
import { createStylesHook, radius, spacing } from '../../theme';
import { Divider } from '../layout/List';
import { SectionLabel } from '../layout/Section';
import { Banner } from '../states/Banner';
import { SkeletonRows } from '../states/Skeleton';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult;
  items: Item[];
  /** Adjacent items with the same title form a section. */
  getSectionTitle: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Shown when there are no items, also while they load. */
  emptyState: ReactElement;
}

export function PagedList<Item extends { id: string }>({
  query,
  items,
  getSectionTitle,
  renderRow,
  emptyState,
}: PagedListProps<Item>) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.l;
  const refreshControl = useRefreshControl(
    query.isEnabled ? query.refetch : undefined
  );
  const titles = items.map(getSectionTitle);

  function renderItem({ item, index }: { item: Item; index: number }) {
    const isFirst = titles[index] !== titles[index - 1];
    const isLast = titles[index] !== titles[index + 1];
    return (
      <View style={styles.item}>
        {isFirst && <SectionLabel title={getSectionTitle(item)} />}
        <View
          style={[styles.row, isFirst && styles.first, isLast && styles.last]}
        >
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    );
  }

  function loadNextPage() {
    const { hasNextPage, isFetching, isFetchNextPageError } = query;
    if (hasNextPage && !isFetching && !isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <FlatList
      testID="paged-list"
      data={items}
      renderItem={renderItem}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<NextPageState query={query} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

function NextPageState({ query }: { query: UseInfiniteQueryResult }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <SkeletonRows rowCount={2} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="danger"
      action={{
        label: t('common.retry'),
        onPress: () => void query.fetchNextPage(),
      }}
      {...describeError(t, query.error)}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  item: { gap: spacing.s },
  row: {
    paddingHorizontal: spacing.l,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.m,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
