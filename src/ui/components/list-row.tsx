import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';
import { layout, radius, spacing, useAppTheme } from '../theme';

/** A tappable row that ends in a chevron. */
export function ListRow({
  onPress,
  children,
}: PropsWithChildren<{ onPress(): void }>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple role="button" borderless style={styles.touchable} onPress={onPress}>
      <View style={[layout.row, styles.row]}>
        {children}
        <Icon source="chevron-right" size={20} color={colors.onSurfaceVariant} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  touchable: { borderRadius: radius.md },
  row: { minHeight: 48, paddingVertical: spacing.xs },
});
