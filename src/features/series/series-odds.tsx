import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Text } from 'react-native-paper';
import { calculateOdds } from '../../domain/odds';
import { Caption } from '../../ui/components/caption';
import { useFormatter } from '../../ui/hooks/use-formatter';

interface SeriesOddsProps {
  totalKinds: number;
  ownedKinds: number;
  price: number;
}

export const SeriesOdds = memo(function SeriesOdds({
  totalKinds,
  ownedKinds,
  price,
}: SeriesOddsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { chanceNextIsNew, expectedPulls, pullsFor90Percent } = calculateOdds(
    totalKinds,
    ownedKinds,
  );
  return (
    <>
      <Divider />
      <Text variant="titleSmall">
        {t('series.chanceNextIsNew', { percent: Math.round(chanceNextIsNew * 1000) / 10 })}
      </Text>
      <Caption>
        {t('series.oddsDetail', {
          expectedPulls,
          cost: formatMoney(Math.round(expectedPulls * price)),
          pullsFor90Percent: t('common.pullCount', { count: pullsFor90Percent }),
          formatParams: { expectedPulls: { minimumFractionDigits: 1, maximumFractionDigits: 1 } },
        })}
      </Caption>
    </>
  );
});
