import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { radius, useAppTheme } from '../theme';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      theme={{ colors: { secondaryContainer: colors.onSurface } }}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
      buttons={segments.map((segment) => ({
        ...segment,
        checkedColor: colors.background,
        uncheckedColor: colors.onSurfaceVariant,
        style: styles.segment,
        labelStyle: styles.label,
        labelMaxFontSizeMultiplier: 1.1,
      }))}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.full },
  segment: {
    minWidth: 0,
    borderWidth: 0,
    overflow: 'hidden',
    // Paper sets either the shorthand or two corners, depending on the segment's position.
    borderRadius: radius.full,
    borderTopLeftRadius: radius.full,
    borderTopRightRadius: radius.full,
    borderBottomLeftRadius: radius.full,
    borderBottomRightRadius: radius.full,
  },
  // The margins cancel Paper's fixed padding, so four labels fit 320 points at a 44-point height.
  label: { fontSize: 13, marginHorizontal: -16, marginVertical: 3, maxWidth: 200 },
});
