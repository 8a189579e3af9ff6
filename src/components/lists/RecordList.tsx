import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/core/i18n';
import type { QueryResult } from '@/core/queries';
import { type ColorName, createStyles, radius, spacing } from '@/theme';

import { Button, Spinner } from '../base/Button';
import { EmptyState } from '../feedback/EmptyState';
import { CacheAge, ErrorState, QueryView } from '../feedback/QueryView';
import { SectionTitle } from '../layout/Row';
import {
  contentWidthStyle,
  ScrollContent,
  useBottomClearance,
  useRefreshControl,
} from '../layout/Screen';
import { Stack } from '../layout/Stack';

export interface ListSection {
  title: string;
  color?: ColorName;
}

export interface ActiveFilter {
  search?: string;
  onClear(): void;
}

interface RecordListProps<Item> {
  result: QueryResult<unknown>;
  /** The visible items, after any filtering on the device. */
  items: Item[] | undefined;
  renderItem(item: Item): ReactElement;
  /** Consecutive items with the same title form a section. */
  getSection?(item: Item): ListSection;
  /** `rows` joins a section's items in one card; with `cards` each item draws its own. */
  variant?: 'rows' | 'cards';
  /** Shown when there are no items and no filter is active. */
  emptyState: ReactNode;
  /** Pass while a search or a filter is active; an empty list then reads "No matches". */
  activeFilter?: ActiveFilter | false;
  /** Scrolls with the list. */
  header?: ReactNode;
}

function NoMatchState({ search, onClear }: ActiveFilter) {
  const t = useTranslate();
  return (
    <EmptyState
      icon="search-outline"
      color="textMuted"
      title={t('states.noMatchTitle')}
      message={search ? t('states.noMatchForSearch', { search }) : t('states.noMatchForFilters')}
    >
      <Button variant="secondary" label={t('actions.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}

/** A virtualized list with its loading, empty, no-match, error and offline states. */
export function RecordList<Item extends { id: string }>({
  result,
  items,
  renderItem,
  getSection,
  variant = 'rows',
  emptyState,
  activeFilter,
  header,
}: RecordListProps<Item>) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(result.refetch);

  if (!items?.length) {
    return (
      <ScrollContent onRefresh={result.refetch}>
        {header}
        <QueryView result={result}>
          {() => (activeFilter ? <NoMatchState {...activeFilter} /> : emptyState)}
        </QueryView>
      </ScrollContent>
    );
  }

  const renderCell = ({ item, index }: { item: Item; index: number }) => {
    const section = getSection?.(item);
    const isSectionEdge = (neighbor: Item | undefined) =>
      !neighbor || getSection?.(neighbor).title !== section?.title;
    const isFirst = isSectionEdge(items[index - 1]);
    const rowStyle = [
      styles.row,
      isFirst && styles.firstRow,
      isSectionEdge(items[index + 1]) && styles.lastRow,
    ];
    return (
      <Stack style={contentWidthStyle}>
        {section && isFirst && <SectionTitle {...section} />}
        <View style={variant === 'rows' ? rowStyle : styles.card}>{renderItem(item)}</View>
      </Stack>
    );
  };

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      // With the default, a record that is added at the top stays out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={result.loadMore}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <Stack style={contentWidthStyle}>
          {header}
          <CacheAge result={result} />
          <View />
        </Stack>
      }
      ListFooterComponent={
        result.loadMore && (
          <View style={contentWidthStyle}>
            {result.error ? (
              <ErrorState isCompact error={result.error} onRetry={result.loadMore} />
            ) : (
              <Spinner />
            )}
          </View>
        )
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginBottom: spacing.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
