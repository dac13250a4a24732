import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { updateSeries } from '../../data/series';
import type { SeriesDetail } from '../../data/series-detail';
import { isComplete } from '../../domain/completion';
import { MAX_TOTAL_KINDS } from '../../domain/limits';
import { CompleteBadge } from '../../ui/components/badges';
import { AppButton } from '../../ui/components/buttons';
import { Caption } from '../../ui/components/caption';
import { CompletionBar } from '../../ui/components/completion-bar';
import { Panel } from '../../ui/components/panel';
import { useStore } from '../../ui/contexts';
import { useAction } from '../../ui/hooks/use-action';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout } from '../../ui/theme';
import { SeriesOdds } from './series-odds';

export function SeriesSummary({ series }: { series: SeriesDetail }): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const action = useAction();
  const { formatMoney, formatTotals } = useFormatter();
  const { ownedKinds, totalKinds } = series;
  const raiseTotal = (): Promise<void> =>
    updateSeries(store, series.id, { ...series, totalKinds: ownedKinds });

  return (
    <Panel>
      <View style={layout.wrappingRow}>
        <Text role="heading" variant="titleLarge" style={layout.shrink}>
          {series.name}
        </Text>
        {isComplete(series) && <CompleteBadge />}
      </View>
      <CompletionBar counts={series} />
      <Caption>
        {t('series.spendSummary', {
          totals: formatTotals(series),
          duplicateSpend: formatMoney(series.duplicateSpend),
        })}
      </Caption>
      {totalKinds !== null && ownedKinds < totalKinds && (
        <SeriesOdds totalKinds={totalKinds} ownedKinds={ownedKinds} price={series.defaultPrice} />
      )}
      {totalKinds !== null && ownedKinds > totalKinds && (
        <>
          <Text variant="bodyMedium">{t('series.tooManyKinds', { ownedKinds, totalKinds })}</Text>
          {ownedKinds <= MAX_TOTAL_KINDS && (
            <AppButton mode="contained-tonal" onPress={() => action.run(raiseTotal)}>
              {t('series.raiseTotal', { ownedKinds })}
            </AppButton>
          )}
        </>
      )}
    </Panel>
  );
}
