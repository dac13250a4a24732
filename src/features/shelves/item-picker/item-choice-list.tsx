import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { ItemChoice } from '../../../data/item-choices';
import { AppButton } from '../../../ui/components/buttons';
import { Grid } from '../../../ui/components/grid';
import { useFeedback } from '../../../ui/feedback/feedback-provider';
import { layout, spacing } from '../../../ui/theme';
import { COLUMN_COUNT, ItemCheckbox } from './item-checkbox';
import type { ItemSelection } from './use-item-selection';

type SeriesColumns = Pick<ItemChoice, 'seriesId' | 'seriesName' | 'seriesItemCount'>;

interface ListRow {
  id: string;
  /** Null except in the first row of a series. */
  header: SeriesColumns | null;
  items: ItemChoice[];
}

interface ItemChoiceListProps {
  choices: ItemChoice[];
  /** A change scrolls the list to the top. */
  searchText: string;
  placedItemIds: Set<string>;
  selection: ItemSelection;
  onEndReached(): void;
}

/** `choices` must be ordered by series. */
function groupIntoRows(choices: ItemChoice[]): ListRow[] {
  const rows: ListRow[] = [];
  for (const choice of choices) {
    const lastItems = rows.at(-1)?.items ?? [];
    const isSameSeries = lastItems[0]?.seriesId === choice.seriesId;
    if (isSameSeries && lastItems.length < COLUMN_COUNT) lastItems.push(choice);
    else rows.push({ id: choice.id, header: isSameSeries ? null : choice, items: [choice] });
  }
  return rows;
}

function SeriesHeader({
  series,
  selection,
}: {
  series: SeriesColumns;
  selection: ItemSelection;
}): ReactElement {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { seriesId, seriesName, seriesItemCount } = series;
  const isSelected =
    selection.items.filter((item) => item.seriesId === seriesId).length === seriesItemCount;
  const label = t(isSelected ? 'shelves.clearSeries' : 'shelves.wholeSeries');

  function toggleSeries(): void {
    if (isSelected) selection.deselectSeries(seriesId);
    else selection.selectSeries(seriesId).catch(showError);
  }

  return (
    <View style={[layout.row, styles.header]}>
      <Text role="heading" variant="titleSmall" numberOfLines={2} style={layout.fill}>
        {seriesName}
      </Text>
      <AppButton
        accessibilityLabel={t('shelves.seriesAction', { action: label, seriesName })}
        onPress={toggleSeries}
      >
        {label}
      </AppButton>
    </View>
  );
}

/** A virtualised grid of checkboxes under one header per series. */
export function ItemChoiceList({
  choices,
  searchText,
  placedItemIds,
  selection,
  onEndReached,
}: ItemChoiceListProps): ReactElement {
  const rows = useMemo(() => groupIntoRows(choices), [choices]);
  const selectedIds = new Set(selection.items.map((item) => item.id));

  function renderRow({ header, items }: ListRow): ReactElement {
    return (
      <>
        {header && <SeriesHeader series={header} selection={selection} />}
        <View style={styles.items}>
          {items.map((item, columnIndex) => (
            <ItemCheckbox
              // An index key lets a recycled row reuse its cells.
              key={columnIndex}
              item={item}
              isChecked={selectedIds.has(item.id)}
              isOnShelf={placedItemIds.has(item.id)}
              onToggle={selection.toggleItem}
            />
          ))}
        </View>
      </>
    );
  }

  return (
    <Grid
      rows={rows}
      columnCount={1}
      renderCell={renderRow}
      scrollResetKey={searchText}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm, marginRight: -spacing.sm, marginBottom: spacing.sm },
  items: { flexDirection: 'row', marginHorizontal: -spacing.xs, marginVertical: -spacing.sm },
});
