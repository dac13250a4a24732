import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSpareTotals, listDuplicateItems, type SpareFilter } from '../../data/trades';
import type { ScreenProps } from '../../routes';
import { AppButton } from '../../ui/components/buttons';
import { Screen } from '../../ui/components/screen';
import { SearchField } from '../../ui/components/search-field';
import { SegmentedControl } from '../../ui/components/segmented-control';
import { usePagedRead, useRead } from '../../ui/queries';
import { layout, spacing } from '../../ui/theme';
import { DuplicateRow } from './duplicate-row';
import { SeriesList } from './series-list';
import { SpareCountsCaption } from './spare-summary';

const FILTERS: SpareFilter[] = ['all', 'available', 'kept', 'traded'];

export function DuplicatesScreen({ navigation }: ScreenProps<'Duplicates'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<SpareFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [expandedItemId, setExpandedItemId] = useState<string | null>(null);
  const duplicates = usePagedRead(['duplicates', filter, searchText], (db, page) =>
    listDuplicateItems(db, { filter, searchText }, page),
  );
  const totals = useRead(['spareTotals'], getSpareTotals);
  const segments = FILTERS.map((value) => ({ value, label: t(`trades.filters.${value}`) }));

  function changeFilter(nextFilter: SpareFilter): void {
    setFilter(nextFilter);
    setExpandedItemId(null);
  }

  return (
    <Screen
      title={t('trades.title')}
      leading="back"
      footer={
        <>
          <View style={layout.center}>{totals && <SpareCountsCaption counts={totals} />}</View>
          <AppButton
            mode="contained"
            icon="swap-horizontal"
            onPress={() => navigation.navigate('TradeCard')}
          >
            {t('trades.makeCard')}
          </AppButton>
        </>
      }
    >
      <View style={styles.controls}>
        <SegmentedControl segments={segments} value={filter} onChange={changeFilter} />
        <SearchField
          value={searchText}
          placeholder={t('trades.searchPlaceholder')}
          onChangeText={setSearchText}
        />
      </View>
      <SeriesList
        key={filter}
        {...duplicates}
        searchText={searchText}
        emptyMessage={t(`trades.empty.${filter}`)}
        expandedRowId={expandedItemId}
        renderRow={(item) => (
          <DuplicateRow
            item={item}
            isExpanded={item.id === expandedItemId}
            onExpand={setExpandedItemId}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
