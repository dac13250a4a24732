import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { layout, radius, spacing, useAppTheme } from '../../ui/theme';

/** A check mark, or an empty circle, over the top right corner of its parent. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  const borderColor = isSelected ? colors.primary : colors.outline;
  return (
    <View style={[layout.center, styles.mark, { backgroundColor, borderColor }]}>
      {isSelected && <Icon source="check-bold" size={14} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: radius.full,
  },
});
