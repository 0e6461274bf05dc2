export interface RowSection<Row> {
  /** Unique among the sections of one list. */
  title?: string;
  rows: readonly Row[];
}

export type RowListItem<Row> =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean };

/** Flattens `sections` for a virtualised list. A section without rows is omitted. */
export function buildRowListItems<Row>(
  sections: readonly RowSection<Row>[],
  getRowKey: (row: Row) => string,
): RowListItem<Row>[] {
  return sections.flatMap(({ title, rows }) => {
    const rowItems = rows.map((row, index): RowListItem<Row> => ({
      type: 'row',
      key: `${title}/${getRowKey(row)}`,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
    return title && rows.length > 0
      ? [{ type: 'title', key: title, title }, ...rowItems]
      : rowItems;
  });
}
