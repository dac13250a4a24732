import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { TopSeries } from '../../data/stats';
import { Caption } from '../../ui/components/caption';
import { ListRow } from '../../ui/components/list-row';
import { Panel } from '../../ui/components/panel';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout, spacing, useAppTheme } from '../../ui/theme';

export function TopSeriesList({ topSeries }: { topSeries: TopSeries[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { formatTotals } = useFormatter();
  return (
    <Panel title={t('stats.topSeries')}>
      {topSeries.map((series, index) => (
        <ListRow
          key={series.id}
          onPress={() => navigation.navigate('SeriesDetail', { seriesId: series.id })}
        >
          <Text variant="titleLarge" style={[styles.rank, { color: colors.primary }]}>
            {index + 1}
          </Text>
          <View style={layout.fill}>
            <Text testID="top-series-name" variant="titleSmall">
              {series.name}
            </Text>
            <Caption>{formatTotals(series)}</Caption>
          </View>
        </ListRow>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: spacing.lg } });
