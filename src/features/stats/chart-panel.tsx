import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { StatsBucket } from '../../data/stats';
import { createLazySkiaComponent } from '../../drawing/lazy-skia-component';
import { AppButton } from '../../ui/components/buttons';
import { Caption } from '../../ui/components/caption';
import { Panel } from '../../ui/components/panel';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, MIN_TOUCH_TARGET } from '../../ui/theme';
import type { BarValues } from './bar-chart';

const BarChart = createLazySkiaComponent(async () => (await import('./bar-chart')).BarChart);

interface ChartPanelProps extends PropsWithChildren {
  title: string;
  buckets: StatsBucket[];
  selectedKey: string | null;
  toBar(bucket: StatsBucket): BarValues;
  formatValue(bucket: StatsBucket): string;
  onSelect(periodKey: string): void;
}

export function ChartPanel({
  title,
  buckets,
  selectedKey,
  toBar,
  formatValue,
  onSelect,
  children,
}: ChartPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormatter();
  const selectedIndex = buckets.findIndex((bucket) => bucket.period.key === selectedKey);
  const selectedBucket = buckets[selectedIndex];
  const filledBuckets = buckets
    .map((bucket, index) => ({ ...bucket, index }))
    .filter((bucket) => bucket.pullCount > 0);
  const describeBucket = (bucket: StatsBucket): string =>
    `${formatPeriod(bucket.period)}: ${formatValue(bucket)}`;

  // A bar can be two points wide, so a tap selects the nearest bar that has a value.
  function selectNearestBar(position: number): void {
    const [nearest] = [...filledBuckets].sort(
      (a, b) => Math.abs(a.index - position) - Math.abs(b.index - position),
    );
    if (nearest) onSelect(nearest.period.key);
  }

  return (
    <Panel title={title}>
      <View style={[layout.wrappingRow, styles.selection]}>
        {selectedBucket ? (
          <>
            <Text variant="titleSmall" style={styles.value}>
              {describeBucket(selectedBucket)}
            </Text>
            <AppButton
              compact
              onPress={() => navigation.navigate('Journal', { period: selectedBucket.period })}
            >
              {t('stats.seePulls')}
            </AppButton>
          </>
        ) : (
          <Caption style={layout.fill}>{t('stats.chartHint')}</Caption>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={[title, ...filledBuckets.map(describeBucket)].join('. ')}
        style={styles.chart}
      >
        <BarChart
          bars={buckets.map(toBar)}
          periods={buckets.map((bucket) => bucket.period)}
          selectedIndex={selectedIndex}
          onTap={selectNearestBar}
        />
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // As tall as the button, so that the chart does not move when a bar is selected.
  selection: { minHeight: MIN_TOUCH_TARGET },
  value: { flexGrow: 1, flexBasis: '60%' },
  chart: { height: 176 },
});
