import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Db, Page } from '../../data/database';
import { MAX_SECTION_ENTRIES } from '../../domain/trade-card';
import { AppButton } from '../../ui/components/buttons';
import { Caption } from '../../ui/components/caption';
import { SearchField } from '../../ui/components/search-field';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { usePagedRead } from '../../ui/queries';
import { layout, MIN_TOUCH_TARGET, spacing } from '../../ui/theme';
import { SeriesList, type SeriesRow } from './series-list';
import { ToggleRow } from './toggle-row';

export interface SelectionProps<Row> {
  selectedRows: Row[];
  onChange(selectedRows: Row[]): void;
}

interface EntryPickerProps<Row> extends SelectionProps<Row> {
  queryName: string;
  listRows(db: Db, searchText: string, page: Page): Promise<Row[]>;
  emptyMessage: string;
  renderRowContent(row: Row): ReactElement;
}

/** A searchable checklist of the candidates for one section of the card. */
export function EntryPicker<Row extends SeriesRow>({
  queryName,
  listRows,
  emptyMessage,
  renderRowContent,
  selectedRows,
  onChange,
}: EntryPickerProps<Row>): ReactElement {
  const { t } = useTranslation();
  const { showNotice } = useFeedback();
  const [searchText, setSearchText] = useState('');
  const candidates = usePagedRead([queryName, searchText], (db, page) =>
    listRows(db, searchText, page),
  );
  const selectedIds = new Set(selectedRows.map((row) => row.id));
  // A page has more rows than a section holds, so "Select all" needs no further page.
  const unselectedRows = candidates.rows?.filter((row) => !selectedIds.has(row.id)) ?? [];
  const canSelectMore = unselectedRows.length > 0 && selectedRows.length < MAX_SECTION_ENTRIES;

  function selectRows(rows: Row[]): void {
    const requestedRows = [...selectedRows, ...rows];
    if (requestedRows.length > MAX_SECTION_ENTRIES) {
      showNotice(t('trades.limitReached', { maxCount: MAX_SECTION_ENTRIES }));
    }
    onChange(requestedRows.slice(0, MAX_SECTION_ENTRIES));
  }

  function toggleRow(row: Row): void {
    if (selectedIds.has(row.id)) onChange(selectedRows.filter(({ id }) => id !== row.id));
    else selectRows([row]);
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          value={searchText}
          placeholder={t('trades.searchPlaceholder')}
          onChangeText={setSearchText}
        />
        <View style={[layout.row, styles.selectionBar]}>
          <Caption style={layout.fill}>
            {t('trades.selectionCount', {
              entryCount: selectedRows.length,
              maxCount: MAX_SECTION_ENTRIES,
            })}
          </Caption>
          {canSelectMore && (
            <AppButton onPress={() => selectRows(unselectedRows)}>
              {t('trades.selectAll')}
            </AppButton>
          )}
          {!canSelectMore && selectedRows.length > 0 && (
            <AppButton onPress={() => onChange([])}>{t('trades.clearSelection')}</AppButton>
          )}
        </View>
      </View>
      <SeriesList
        {...candidates}
        searchText={searchText}
        emptyMessage={emptyMessage}
        renderRow={(row) => (
          <ToggleRow
            variant="checkbox"
            isOn={selectedIds.has(row.id)}
            onToggle={() => toggleRow(row)}
          >
            {renderRowContent(row)}
          </ToggleRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md },
  selectionBar: { minHeight: MIN_TOUCH_TARGET, paddingLeft: spacing.sm },
});
