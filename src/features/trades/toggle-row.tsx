import type { PropsWithChildren, ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { layout, radius, spacing, useAppTheme } from '../../ui/theme';

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  disclosure: { on: 'chevron-up', off: 'chevron-down' },
};

interface ToggleRowProps extends PropsWithChildren {
  variant: keyof typeof ICONS;
  isOn: boolean;
  onToggle(): void;
}

/** A tappable row that ends in an icon of its checked or expanded state. */
export function ToggleRow({ variant, isOn, onToggle, children }: ToggleRowProps): ReactElement {
  const { colors } = useAppTheme();
  const accessibilityProps: AccessibilityProps =
    variant === 'checkbox'
      ? { role: 'checkbox', 'aria-checked': isOn }
      : { role: 'button', 'aria-expanded': isOn };
  return (
    <TouchableRipple {...accessibilityProps} borderless style={styles.touchable} onPress={onToggle}>
      <View style={[layout.row, styles.content]}>
        {children}
        <Icon
          source={ICONS[variant][isOn ? 'on' : 'off']}
          size={24}
          color={isOn ? colors.primary : colors.onSurfaceVariant}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: radius.md },
  content: { minHeight: 48, paddingVertical: spacing.xs, paddingRight: spacing.sm },
});
