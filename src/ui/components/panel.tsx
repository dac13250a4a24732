import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, spacing, useAppTheme } from '../theme';

/** A rounded section of a screen. */
export function Panel({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      {title !== undefined && (
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.lg },
});
