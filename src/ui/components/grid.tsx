import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { FLOATING_BUTTON_CLEARANCE, layout, radius, spacing, useAppTheme } from '../theme';

interface GridProps<Row> {
  rows: Row[];
  renderCell(row: Row): ReactElement;
  columnCount?: number;
  header?: ReactElement;
  /** The grid scrolls to its top whenever this value changes. */
  scrollResetKey?: unknown;
  onEndReached?(): void;
}

// With the default, a row inserted at the top would land above the viewport.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualised grid whose last row scrolls clear of a floating button. */
export function Grid<Row extends { id: string }>({
  rows,
  renderCell,
  columnCount = 2,
  header,
  scrollResetKey,
  onEndReached,
}: GridProps<Row>): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [scrollResetKey]);
  return (
    <FlashList
      ref={list}
      testID="grid"
      data={rows}
      numColumns={columnCount}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCell(item)}</View>}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

export function GridCardTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="titleSmall" numberOfLines={2} maxFontSizeMultiplier={1.5}>
      {children}
    </Text>
  );
}

interface GridCardProps extends PropsWithChildren {
  image: ReactNode;
  onPress(): void;
}

export function GridCard({ image, onPress, children }: GridCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      style={[styles.card, { backgroundColor: colors.surface }]}
      onPress={onPress}
    >
      <View style={layout.fill}>
        <View style={styles.cardImage}>{image}</View>
        <View style={styles.cardBody}>{children}</View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { padding: spacing.sm, gap: spacing.md },
  cell: { flexGrow: 1, padding: spacing.sm },
  card: { flexGrow: 1, borderRadius: radius.lg, overflow: 'hidden' },
  cardImage: { aspectRatio: 1 },
  cardBody: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm + spacing.xs,
  },
});
