import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing, useAppTheme } from '../theme';

interface GroupedListProps<Row> {
  rows: Row[];
  /** Adjacent rows with the same value of this field form a group. */
  groupField: keyof Row;
  renderGroupHeading(firstRow: Row): ReactElement;
  renderRow(row: Row): ReactElement;
  emptyState: ReactElement;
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

/** A virtualised list that shows each group of rows as a rounded panel below a heading. */
export function GroupedList<Row extends { id: string }>({
  rows,
  groupField,
  renderGroupHeading,
  renderRow,
  emptyState,
  onEndReached,
}: GroupedListProps<Row>): ReactElement {
  const backgroundColor = useAppTheme().colors.surface;
  const cells = useMemo(() => toCells(rows, groupField), [rows, groupField]);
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
