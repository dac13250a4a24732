import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { EmptyState } from '../../ui/components/empty-state';
import { GroupedList } from '../../ui/components/grouped-list';
import type { PagedRows } from '../../ui/queries';

export interface SeriesRow {
  id: string;
  seriesId: string;
  seriesName: string;
}

interface SeriesListProps<Row> extends PagedRows<Row> {
  /** The search that produced `rows`. */
  searchText: string;
  /** Shown when there are no rows and `searchText` is empty. */
  emptyMessage: string;
  expandedRowId?: string | null;
  renderRow(row: Row): ReactElement;
}

/** Paged rows under the names of their series. */
export function SeriesList<Row extends SeriesRow>({
  rows,
  loadNextPage,
  searchText,
  emptyMessage,
  expandedRowId,
  renderRow,
}: SeriesListProps<Row>): ReactElement | null {
  const { t } = useTranslation();
  if (!rows) return null;
  return (
    <GroupedList
      rows={rows}
      groupField="seriesId"
      renderGroupHeading={(row) => (
        <Text role="heading" variant="titleSmall" numberOfLines={2}>
          {row.seriesName}
        </Text>
      )}
      renderRow={renderRow}
      emptyState={
        <EmptyState message={searchText === '' ? emptyMessage : t('trades.empty.search')} />
      }
      scrollResetKey={searchText}
      expandedRowId={expandedRowId}
      onEndReached={loadNextPage}
    />
  );
}
