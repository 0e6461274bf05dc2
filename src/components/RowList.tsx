import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type RefreshControlProps } from 'react-native';

import { SPACING } from '@/src/core/theme/tokens';

import { RowCardSlice } from './Card';
import { SectionLabel } from './layout/Section';

export interface RowSection<Row> {
  /** Unique among the sections of one list. */
  title?: string;
  rows: readonly Row[];
}

interface RowListProps<Row> {
  /** A section without rows is left out. */
  sections: readonly RowSection<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** The list scrolls to its top when this changes, typically with the search text. */
  scrollResetKey?: string;
  bottomPadding?: number;
  refreshControl?: ReactElement<RefreshControlProps>;
}

type ListItem<Row> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

function buildItems<Row>(
  { title, rows }: RowSection<Row>,
  getRowKey: (row: Row) => string,
): ListItem<Row>[] {
  const rowItems = rows.map((row, index): ListItem<Row> => ({
    type: 'row',
    key: `${title}/${getRowKey(row)}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return title && rows.length > 0 ? [{ type: 'title', key: title, title }, ...rowItems] : rowItems;
}

/** A virtualised list that draws each section as a RowCard. */
export function RowList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  footer,
  scrollResetKey,
  bottomPadding = SPACING.xl,
  refreshControl,
}: RowListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<ListItem<Row>>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  function renderItem({ item }: { item: ListItem<Row> }): ReactElement {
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
      data={sections.flatMap((section) => buildItems(section, getRowKey))}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, including the reset after each keystroke.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom: bottomPadding,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md, gap: SPACING.md },
  title: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  lastRow: { paddingBottom: SPACING.lg },
  footer: { gap: SPACING.lg },
});
