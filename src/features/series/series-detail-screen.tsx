import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSeriesWithItems } from '../../data/items';
import type { ScreenProps } from '../../routes';
import { AddPullButton } from '../../ui/components/add-pull-button';
import { AppButton } from '../../ui/components/buttons';
import { Grid } from '../../ui/components/grid';
import { Screen } from '../../ui/components/screen';
import { useScreenRecord } from '../../ui/queries';
import { ItemCard } from './item-card';
import { SeriesSummary } from './series-summary';

export function SeriesDetailScreen({
  route,
  navigation,
}: ScreenProps<'SeriesDetail'>): ReactElement {
  const { t } = useTranslation();
  const { seriesId } = route.params;
  const series = useScreenRecord(['series', seriesId], (db) => getSeriesWithItems(db, seriesId));
  return (
    <Screen
      title={t('series.title')}
      leading="back"
      hasFloatingButton
      trailing={
        <AppButton onPress={() => navigation.navigate('EditSeries', { seriesId })}>
          {t('series.edit')}
        </AppButton>
      }
    >
      {series && (
        <>
          <Grid
            rows={series.items}
            header={<SeriesSummary series={series} />}
            renderCell={(item) => <ItemCard item={item} />}
          />
          <AddPullButton seriesName={series.name} />
        </>
      )}
    </Screen>
  );
}
