import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { RowCardSlice } from './Card';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** True for an item that begins a new card. By default all items share one card. */
  isCardStart?: (item: Item) => boolean;
  header?: ReactElement | null;
  empty?: ReactElement | null;
  /** A new value returns the list to its top. */
  resetKey?: unknown;
  bottomPadding?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** A virtualised RowCard that fills a Screen or Sheet with `isScrollable={false}`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  isCardStart,
  header,
  empty,
  resetKey,
  bottomPadding = SPACING.lg,
  refreshControl,
}: CardListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function isCardBoundary(index: number): boolean {
    const item = items[index];
    return index === 0 || item === undefined || Boolean(isCardStart?.(item));
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View style={index > 0 && isCardBoundary(index) && styles.cardGap}>
          <RowCardSlice isFirst={isCardBoundary(index)} isLast={isCardBoundary(index + 1)}>
            {renderRow(item)}
          </RowCardSlice>
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({ cardGap: { paddingTop: SPACING.md } });
