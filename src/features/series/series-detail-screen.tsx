import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemSummary } from '../../data/items';
import type { MissingKind } from '../../data/missing-kinds';
import { getSeriesDetail, type SeriesDetail } from '../../data/series-detail';
import type { ScreenProps } from '../../routes';
import { AddPullButton } from '../../ui/components/add-pull-button';
import { AppIconButton } from '../../ui/components/buttons';
import { Grid } from '../../ui/components/grid';
import { ItemCard } from '../../ui/components/item-card';
import { Screen } from '../../ui/components/screen';
import { useScreenRecord } from '../../ui/queries';
import { MissingKindCard } from './missing-kind-card';
import { MissingKindDialog } from './missing-kind-dialog';
import { SeriesSummary } from './series-summary';

/** `kind` is null until the user names it. */
interface MissingCell {
  id: string;
  kind: MissingKind | null;
}

function listCells({
  items,
  missingKinds,
  totalKinds,
}: SeriesDetail): (ItemSummary | MissingCell)[] {
  const unnamedCount = Math.max(0, (totalKinds ?? 0) - items.length - missingKinds.length);
  return [
    ...items,
    ...missingKinds.map((kind) => ({ id: kind.id, kind })),
    ...Array.from({ length: unnamedCount }, (_, index) => ({ id: `missing-${index}`, kind: null })),
  ];
}

export function SeriesDetailScreen({
  route,
  navigation,
}: ScreenProps<'SeriesDetail'>): ReactElement {
  const { t } = useTranslation();
  const { seriesId } = route.params;
  const series = useScreenRecord(['series', seriesId], (db) => getSeriesDetail(db, seriesId));
  const [editedCell, setEditedCell] = useState<MissingCell | null>(null);

  function renderCell(cell: ItemSummary | MissingCell): ReactElement {
    if (!('kind' in cell)) return <ItemCard item={cell} />;
    return <MissingKindCard kind={cell.kind} onPress={() => setEditedCell(cell)} />;
  }

  return (
    <Screen
      title={t('series.title')}
      leading="back"
      hasFloatingButton
      trailing={
        <AppIconButton
          icon="pencil-outline"
          label={t('series.edit')}
          onPress={() => navigation.navigate('EditSeries', { seriesId })}
        />
      }
    >
      {series && (
        <>
          <Grid
            rows={listCells(series)}
            header={<SeriesSummary series={series} />}
            renderCell={renderCell}
          />
          <AddPullButton seriesName={series.name} />
        </>
      )}
      {editedCell && (
        <MissingKindDialog
          seriesId={seriesId}
          kind={editedCell.kind}
          onClose={() => setEditedCell(null)}
        />
      )}
    </Screen>
  );
}
