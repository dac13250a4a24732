import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing, useAppTheme } from '../theme';

interface GroupedListProps<Row> {
  rows: Row[];
  /** Adjacent rows with the same value of this field form a group. */
  groupField: keyof Row;
  renderGroupHeading(firstRow: Row): ReactElement;
  renderRow(row: Row): ReactElement;
  emptyState: ReactElement;
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
  /** The list scrolls this row into view if it has grown past the bottom edge. */
  expandedRowId?: string | null;
  onEndReached(): void;
}

interface Cell<Row> {
  type: 'heading' | 'row';
  row: Row;
  isFirst: boolean;
  isLast: boolean;
}

function toCells<Row>(rows: Row[], groupField: keyof Row): Cell<Row>[] {
  return rows.flatMap((row, index): Cell<Row>[] => {
    const isFirst = rows[index - 1]?.[groupField] !== row[groupField];
    const isLast = rows[index + 1]?.[groupField] !== row[groupField];
    const rowCell: Cell<Row> = { type: 'row', row, isFirst, isLast };
    return isFirst ? [{ ...rowCell, type: 'heading' }, rowCell] : [rowCell];
  });
}

function revealRow<Row extends { id: string }>(list: FlashListRef<Cell<Row>>, rowId: string): void {
  const cells = list.props.data ?? [];
  const index = cells.findIndex((cell) => cell.type === 'row' && cell.row.id === rowId);
  const rowLayout = index < 0 ? undefined : list.getLayout(index);
  if (!rowLayout) return;
  const offset = rowLayout.y + rowLayout.height - list.getWindowSize().height;
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}

/** A virtualised list that shows each group of rows as a rounded panel below a heading. */
export function GroupedList<Row extends { id: string }>({
  rows,
  groupField,
  renderGroupHeading,
  renderRow,
  emptyState,
  scrollResetKey,
  expandedRowId,
  onEndReached,
}: GroupedListProps<Row>): ReactElement {
  const backgroundColor = useAppTheme().colors.surface;
  const cells = useMemo(() => toCells(rows, groupField), [rows, groupField]);
  const list = useRef<FlashListRef<Cell<Row>>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [scrollResetKey]);
  useEffect(() => {
    if (!expandedRowId) return;
    // The list's content height includes the expanded row only from the next frame on.
    const frameId = requestAnimationFrame(
      () => list.current && revealRow(list.current, expandedRowId),
    );
    return () => cancelAnimationFrame(frameId);
  }, [expandedRowId]);

  if (rows.length === 0)
    return <ScrollView contentContainerStyle={styles.empty}>{emptyState}</ScrollView>;

  function renderCell({ type, row, isFirst, isLast }: Cell<Row>): ReactElement {
    if (type === 'heading') return <View style={styles.heading}>{renderGroupHeading(row)}</View>;
    return (
      <View
        style={[
          styles.row,
          isFirst && styles.firstRow,
          isLast && styles.lastRow,
          { backgroundColor },
        ]}
      >
        {renderRow(row)}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      testID="grouped-list"
      data={cells}
      keyExtractor={(cell) => `${cell.type}:${cell.row.id}`}
      getItemType={(cell) => cell.type}
      renderItem={({ item }) => renderCell(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  empty: { flexGrow: 1 },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.sm },
  row: { paddingHorizontal: spacing.sm },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
});
