import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StatsBucket } from '../../data/stats';
import { Caption } from '../../ui/components/caption';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, useAppTheme } from '../../ui/theme';
import { ChartPanel } from './chart-panel';

function LegendEntry({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View style={layout.row}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Caption variant="bodySmall">{label}</Caption>
    </View>
  );
}

/** The spend and count charts, which share one selected bar. */
export const StatsCharts = memo(function StatsCharts({
  buckets,
}: {
  buckets: StatsBucket[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatMoney } = useFormatter();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const unit = buckets[0]?.period.unit === 'day' ? 'day' : 'month';
  const sharedProps = { buckets, selectedKey, onSelect: setSelectedKey };

  return (
    <>
      <ChartPanel
        {...sharedProps}
        title={t(`stats.spendChart.${unit}`)}
        toBar={({ spend }) => ({ primary: spend, secondary: 0 })}
        formatValue={({ spend }) => formatMoney(spend)}
      />
      <ChartPanel
        {...sharedProps}
        title={t(`stats.countChart.${unit}`)}
        toBar={({ newCount, duplicateCount }) => ({ primary: newCount, secondary: duplicateCount })}
        formatValue={({ newCount, duplicateCount }) =>
          t('stats.countDetail', { newCount, count: duplicateCount })
        }
      >
        <View style={[layout.wrappingRow, styles.legend]}>
          <LegendEntry label={t('stats.newItems')} color={colors.chartPrimary} />
          <LegendEntry label={t('stats.duplicates')} color={colors.chartSecondary} />
        </View>
      </ChartPanel>
    </>
  );
});

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-evenly' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
