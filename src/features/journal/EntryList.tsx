import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';

import { RowCardSlice } from '@/src/components/Card';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { useToday } from '@/src/components/useToday';
import { SPACING } from '@/src/core/theme/tokens';
import { isOverdue } from '@/src/domain/filters';
import type { Entry } from '@/src/domain/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { DayLabel } from './DayLabel';
import { buildEntryListItems, type EntryListItem } from './entryListItems';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  /** Sorted by `compareEntries`. */
  entries: readonly Entry[];
  header?: ReactElement | null;
  empty: ReactElement;
  /** A new value returns the list to its top. */
  resetKey?: unknown;
  bottomPadding?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** FlashList keeps a layout per item, so it gets a window that grows as the user scrolls. */
const WINDOW_STEP = 100;

/** Entries grouped by day. It fills a Screen with `isScrollable={false}`. */
export function EntryList({
  entries,
  header,
  empty,
  resetKey,
  bottomPadding = SPACING.xl,
  refreshControl,
}: EntryListProps): ReactNode {
  const today = useToday();
  const areRecordsComplete = useAreRecordsComplete();
  const listRef = useRef<FlashListRef<EntryListItem>>(null);
  const [listWindow, setListWindow] = useState({ resetKey, size: WINDOW_STEP });
  const windowSize = listWindow.resetKey === resetKey ? listWindow.size : WINDOW_STEP;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function renderItem({ item, index }: { item: EntryListItem; index: number }): ReactElement {
    if (item.kind === 'day') {
      return (
        <View style={[styles.dayLabel, index === 0 && styles.firstDayLabel]}>
          <DayLabel day={item.day} />
        </View>
      );
    }
    return (
      <RowCardSlice isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
        <EntryRow entry={item.entry} isMarkDoneShown={isOverdue(item.entry, today)} />
      </RowCardSlice>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={buildEntryListItems(entries, windowSize)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      onEndReached={() => {
        if (windowSize < entries.length)
          setListWindow({ resetKey, size: windowSize + WINDOW_STEP });
      }}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListEmptyComponent={areRecordsComplete ? empty : <SkeletonRows />}
      refreshControl={refreshControl}
      // Anchoring would push a newly saved entry out of view above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  dayLabel: { paddingTop: SPACING.lg + SPACING.xs, paddingBottom: SPACING.sm },
  firstDayLabel: { paddingTop: SPACING.md },
});
