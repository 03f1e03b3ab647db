import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { Skeleton, TAB_CONTENT_BOTTOM_PADDING, Text } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import {
  type DiaryDay,
  type DiaryFilter,
  type DiaryRow,
  hasSearchText,
} from '@/services/diaryList/diaryDay';

import { useDiaryPages } from '../hooks/useDiaryPages';
import { DayHeader } from './DayHeader';
import { DayRow } from './DayRow';
import { DiaryEmptyState } from './DiaryEmptyState';

type ListItem = { key: string } & (
  | { kind: 'header'; day: DiaryDay }
  | { kind: DiaryRow['kind']; row: DiaryRow; isFirst: boolean; isLast: boolean }
);

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: TAB_CONTENT_BOTTOM_PADDING };

function listItems(day: DiaryDay): ListItem[] {
  return [
    { kind: 'header', key: `header/${day.dayIndex}`, day },
    ...day.rows.map((row, index) => ({
      kind: row.kind,
      key: row.key,
      row,
      isFirst: index === 0,
      isLast: index === day.rows.length - 1,
    })),
  ];
}

function LoadingRows() {
  return (
    <View accessible role="progressbar" aria-label="Loading entries" className="gap-3 pt-4">
      <Skeleton className="h-6 w-28 rounded-lg" />
      <Skeleton className="h-32 rounded-3xl" />
    </View>
  );
}

function EndOfList({ filter }: { filter: DiaryFilter }) {
  const isFiltered = filter.type !== null || hasSearchText(filter);
  return (
    <Text variant="caption" className="pt-5 text-center">
      {isFiltered ? 'No earlier matches' : 'This is the start of your diary'}
    </Text>
  );
}

interface DiaryListProps {
  filter: DiaryFilter;
  onClearFilter: () => void;
}

/** Memoised, so that a keystroke in the search field does not render the list. */
export const DiaryList = memo(function DiaryList({ filter, onClearFilter }: DiaryListProps) {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const { days, status, loadNextPage } = useDiaryPages(filter);
  const items = useMemo(() => days.flatMap(listItems), [days]);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => {
      const openDay = (dayIndex: number) => navigation.navigate('Day', { dayIndex });
      if (item.kind === 'header') return <DayHeader day={item.day} onOpenDay={openDay} />;
      return (
        <DayRow row={item.row} isFirst={item.isFirst} isLast={item.isLast} onOpenDay={openDay} />
      );
    },
    [navigation],
  );

  function renderFooter(): ReactElement {
    if (status === 'loading') return <LoadingRows />;
    // A skeleton below the last loaded page would animate for as long as the app runs.
    if (status === 'partial') return <View className="h-40" />;
    if (days.length > 0) return <EndOfList filter={filter} />;
    return <DiaryEmptyState filter={filter} onClearFilter={onClearFilter} />;
  }

  return (
    <FlashList
      ref={listRef}
      testID="diary-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      drawDistance={250}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // The default keeps the first visible row in place, which would hide a new entry above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_STYLE}
      ListFooterComponent={renderFooter()}
    />
  );
});
