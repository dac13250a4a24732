import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { useAppTheme } from '../theme';

/** Secondary text. */
export function Caption({ style, ...props }: TextProps<never>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...props} />
  );
}
