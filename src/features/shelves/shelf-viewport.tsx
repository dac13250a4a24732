import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { SHELF_ASPECT_RATIO } from '../../domain/placement';
import { layout, radius, spacing, useAppTheme } from '../../ui/theme';

/** Centres the largest 4:5 box that fits, and passes its width to `children`. */
export function ShelfViewport({ children }: { children(width: number): ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const available = nativeEvent.layout;
    setWidth(Math.floor(Math.min(available.width, available.height * SHELF_ASPECT_RATIO)));
  }

  return (
    <View style={[layout.fill, layout.center, styles.container]} onLayout={handleLayout}>
      {width > 0 && (
        <View
          testID="shelf-canvas"
          style={[styles.box, { width, backgroundColor: colors.surfaceVariant }]}
        >
          {children(width)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.sm },
  box: { aspectRatio: SHELF_ASPECT_RATIO, borderRadius: radius.md, overflow: 'hidden' },
});
