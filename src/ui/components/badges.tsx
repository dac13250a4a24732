import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Rarity } from '../../data/rarities';
import { formatInteger } from '../../domain/money';
import { useFormatter } from '../hooks/use-formatter';
import { brandColors, radius, spacing, useAppTheme } from '../theme';

interface BadgeProps {
  label: string;
  backgroundColor: string;
  color: string;
}

// Paper's Chip always announces itself as a button, which is wrong inside a tappable card.
function Badge({ label, backgroundColor, color }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

export function RarityBadge({ rarity }: { rarity: Rarity }): ReactElement {
  const { formatRarity } = useFormatter();
  return <Badge label={formatRarity(rarity)} backgroundColor={rarity.color} color="#FFFFFF" />;
}

/** Shows "×N" for an item that was pulled more than once. */
export function PullCountBadge({ pullCount }: { pullCount: number }): ReactElement | null {
  if (pullCount < 2) return null;
  return (
    <Badge
      label={`×${formatInteger(pullCount)}`}
      backgroundColor={brandColors.ink}
      color={brandColors.cream}
    />
  );
}

export function CompleteBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t('common.complete')}
      backgroundColor={brandColors.gold}
      color={brandColors.ink}
    />
  );
}

export function AccentBadge({ label }: { label: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Badge
      label={label}
      backgroundColor={colors.primaryContainer}
      color={colors.onPrimaryContainer}
    />
  );
}

/** Marks an item's earliest pull. */
export function NewPullBadge(): ReactElement {
  const { t } = useTranslation();
  return <AccentBadge label={t('common.newPull')} />;
}

/** Positions a badge over the top right corner of the parent's image. */
export function BadgeCorner({ children }: { children: ReactElement }): ReactElement {
  return <View style={styles.corner}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
