import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  type CatalogueQuery,
  type ItemEntry,
  listCatalogue,
  type SeriesEntry,
} from '../../data/catalogue';
import { listRecentSeries } from '../../data/series';
import { AddPullButton } from '../../ui/components/add-pull-button';
import { AppButton } from '../../ui/components/buttons';
import { EmptyState } from '../../ui/components/empty-state';
import { Grid } from '../../ui/components/grid';
import { ItemCard } from '../../ui/components/item-card';
import { usePagedRead, useRead } from '../../ui/queries';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/theme';
import { CatalogueToolbar } from './catalogue-toolbar';
import { SeriesCard } from './series-card';

export function CatalogueView(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState<CatalogueQuery>({
    searchText: '',
    sort: 'recent',
    filter: null,
  });
  const isEmpty = useRead(
    ['isCatalogueEmpty'],
    async (db) => (await listRecentSeries(db, '', 1)).length === 0,
  );
  const { rows, loadNextPage } = usePagedRead(['catalogue', query], (db, page) =>
    listCatalogue(db, query, page),
  );
  if (!rows) return null;

  function renderEntry(entry: SeriesEntry | ItemEntry): ReactElement {
    if (!('seriesName' in entry)) return <SeriesCard series={entry} />;
    const { pullCount, seriesName } = entry;
    return <ItemCard item={entry} caption={t('catalogue.ownedIn', { pullCount, seriesName })} />;
  }

  return (
    <>
      {!isEmpty && <CatalogueToolbar query={query} onChange={setQuery} />}
      {rows.length === 0 && (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.emptyContent, isEmpty && styles.centered]}
        >
          <EmptyState message={isEmpty ? t('catalogue.empty') : t('catalogue.noMatches')}>
            <AppButton onPress={() => navigation.navigate('EditSeries', { seriesId: null })}>
              {t('series.create')}
            </AppButton>
          </EmptyState>
        </ScrollView>
      )}
      {rows.length > 0 && (
        <Grid
          rows={rows}
          renderCell={renderEntry}
          scrollResetKey={query}
          onEndReached={loadNextPage}
        />
      )}
      <AddPullButton />
    </>
  );
}

const styles = StyleSheet.create({
  emptyContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  // Not used for a search without matches, whose message must stay above the keyboard.
  centered: { flexGrow: 1 },
});
