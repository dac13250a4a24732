import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps, IconButton, type IconButtonProps } from 'react-native-paper';
import { MIN_TOUCH_TARGET, radius, useAppTheme } from '../theme';

/** Paper's Button at the minimum touch target. */
export function AppButton({
  isDestructive = false,
  style,
  ...props
}: ButtonProps & { children: string; isDestructive?: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Button
      accessibilityLabel={props.children}
      textColor={isDestructive ? colors.error : undefined}
      // Paper truncates the label to one line.
      maxFontSizeMultiplier={1.5}
      contentStyle={props.mode === 'contained' ? styles.mainContent : styles.content}
      style={[styles.button, style]}
      {...props}
    />
  );
}

/** Paper's IconButton at the minimum touch target, with a required accessible name. */
export function AppIconButton({
  label,
  ...props
}: Omit<IconButtonProps, 'ref' | 'style'> & { label: string }): ReactElement {
  return <IconButton accessibilityLabel={label} style={styles.iconButton} {...props} />;
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full },
  content: { minHeight: MIN_TOUCH_TARGET },
  mainContent: { minHeight: 48 },
  iconButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    margin: 0,
    borderRadius: radius.full,
  },
});
