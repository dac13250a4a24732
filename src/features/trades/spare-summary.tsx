import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { DuplicateItem, SpareCounts } from '../../data/trades';
import { PullCountBadge } from '../../ui/components/badges';
import { Caption } from '../../ui/components/caption';
import { Photo } from '../../ui/components/photo';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, radius, spacing } from '../../ui/theme';

const COUNT_FIELDS = ['availableCount', 'keptCount', 'tradedCount'] as const;

/** States the non-zero counts, such as "2 to trade, 1 kept". */
export function SpareCountsCaption({ counts }: { counts: SpareCounts }): ReactElement {
  const { t } = useTranslation();
  const phrases = COUNT_FIELDS.filter((field) => counts[field] > 0).map((field) =>
    t(`trades.counts.${field}`, { spareCount: counts[field] }),
  );
  return <Caption>{phrases.join(t('common.listSeparator'))}</Caption>;
}

/** An item's photo, pull count, name and spare counts, as children of a row. */
export function SpareSummary({ item }: { item: DuplicateItem }): ReactElement {
  const { formatItemName } = useFormatter();
  return (
    <>
      <View>
        <Photo photoPath={item.photoPath} style={styles.photo} />
        <View style={styles.badge}>
          <PullCountBadge pullCount={item.pullCount} />
        </View>
      </View>
      <View style={layout.fill}>
        <Text variant="titleSmall" numberOfLines={2}>
          {formatItemName(item)}
        </Text>
        <SpareCountsCaption counts={item} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64, marginRight: spacing.xs, borderRadius: radius.md },
  badge: { position: 'absolute', top: -2, right: 0 },
});
