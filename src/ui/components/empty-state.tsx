import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { brandColors, layout, spacing } from '../theme';
import { Capsule } from './capsule';

export function EmptyState({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement {
  return (
    <View testID="empty-state" style={[layout.center, styles.container]}>
      <View style={styles.artwork}>
        <Capsule size={56} color={brandColors.gold} tiltDegrees={-50} />
        <Capsule size={104} />
        <Capsule size={44} color={brandColors.teal} tiltDegrees={35} />
      </View>
      <Text variant="titleMedium" maxFontSizeMultiplier={1.5} style={layout.centerText}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.md, padding: spacing.xl },
  artwork: { flexDirection: 'row', alignItems: 'flex-end' },
});
