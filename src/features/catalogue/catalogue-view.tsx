import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listCatalogue } from '../../data/catalogue';
import { AddPullButton } from '../../ui/components/add-pull-button';
import { EmptyState } from '../../ui/components/empty-state';
import { Grid } from '../../ui/components/grid';
import { usePagedRead } from '../../ui/queries';
import { SeriesCard } from './series-card';

export function CatalogueView(): ReactElement | null {
  const { t } = useTranslation();
  const { rows, loadNextPage } = usePagedRead(['catalogue'], listCatalogue);
  if (!rows) return null;
  return (
    <>
      {rows.length === 0 ? (
        <EmptyState message={t('catalogue.empty')} />
      ) : (
        <Grid
          rows={rows}
          renderCell={(series) => <SeriesCard series={series} />}
          onEndReached={loadNextPage}
        />
      )}
      <AddPullButton />
    </>
  );
}
