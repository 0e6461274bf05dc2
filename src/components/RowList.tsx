import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type RefreshControlProps } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { RowCardSlice } from './Card';
import { SectionLabel } from './layout/Section';
import { buildRowListItems, type RowListItem, type RowSection } from './rowListItems';

interface RowListProps<Row> {
  sections: readonly RowSection<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  /** Shown instead of the rows when every section is empty. */
  empty?: ReactElement | null;
  footer?: ReactNode;
  /** The list scrolls to its top when this changes, typically with the search text. */
  scrollResetKey?: unknown;
  bottomPadding?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
  onEndReached?: () => void;
}

/**
 * A virtualised list that draws each section as a RowCard. It fills a Screen or a Sheet with
 * `isScrollable={false}`.
 */
export function RowList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  empty,
  footer,
  scrollResetKey,
  bottomPadding = SPACING.md,
  refreshControl,
  onEndReached,
}: RowListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<RowListItem<Row>>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderItem({ item }: { item: RowListItem<Row> }): ReactElement {
    if (item.type === 'title') {
      return (
        <View style={styles.title}>
          <SectionLabel title={item.title} />
        </View>
      );
    }
    return (
      <View style={item.isLast && styles.lastRow}>
        <RowCardSlice isFirst={item.isFirst} isLast={item.isLast}>
          {renderRow(item.row)}
        </RowCardSlice>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={buildRowListItems(sections, getRowKey)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      // Anchoring would push a newly saved record out of view above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, including the reset after each keystroke.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm, gap: SPACING.sm },
  title: { paddingVertical: SPACING.sm },
  lastRow: { paddingBottom: SPACING.md },
  footer: { gap: SPACING.lg },
});
