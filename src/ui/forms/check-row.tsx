import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { layout, MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../theme';

interface CheckRowProps {
  label: string;
  accessibilityLabel?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** A checkbox whose label is part of its touch target. */
export function CheckRow({
  label,
  accessibilityLabel = label,
  isChecked,
  onChange,
}: CheckRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      borderless
      style={styles.touchable}
      onPress={() => onChange(!isChecked)}
    >
      <View style={[layout.row, styles.row]}>
        <Icon
          source={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? colors.primary : colors.onSurfaceVariant}
        />
        <Text variant="labelLarge" style={layout.shrink}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: radius.sm },
  row: { minHeight: MIN_TOUCH_TARGET, paddingRight: spacing.sm },
});
