import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { radius, useAppTheme } from '../theme';

interface ChoiceChipProps {
  label: string;
  isSelected?: boolean;
  icon?: string;
  accessibilityLabel?: string;
  onPress(): void;
}

export function ChoiceChip({
  label,
  icon,
  isSelected = false,
  ...props
}: ChoiceChipProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surfaceVariant;
  return (
    <Chip
      selected={isSelected}
      icon={isSelected ? 'check' : icon}
      maxFontSizeMultiplier={1.5}
      selectedColor={isSelected ? colors.onPrimaryContainer : colors.onSurface}
      accessibilityLabel={label}
      style={[styles.chip, { backgroundColor }]}
      textStyle={styles.label}
      {...props}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.full },
  // The margins bring the chip to the minimum touch target.
  label: { marginVertical: 12, maxWidth: 220 },
});
