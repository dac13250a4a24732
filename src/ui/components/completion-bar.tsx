import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCompletionPercent, type KindCounts } from '../../domain/completion';
import { brandColors, radius, spacing, useAppTheme } from '../theme';
import { Caption } from './caption';

/** Decorative: the caller states the value in text. `percent` is from 0 to 100. */
export function Meter({ percent, color }: { percent: number; color: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

export function CompletionBar({ counts }: { counts: KindCounts }): ReactElement {
  const { t } = useTranslation();
  const percent = getCompletionPercent(counts);
  if (percent === null)
    return <Caption>{t('common.kindCount', { count: counts.ownedKinds })}</Caption>;
  return (
    <View style={styles.container}>
      <Caption>
        {t('common.completion', {
          ownedKinds: counts.ownedKinds,
          totalKinds: counts.totalKinds,
          percent,
        })}
      </Caption>
      <Meter percent={percent} color={percent === 100 ? brandColors.gold : brandColors.coral} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  bar: { height: 8, borderRadius: radius.full, overflow: 'hidden' },
});
