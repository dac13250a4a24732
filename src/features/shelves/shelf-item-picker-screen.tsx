import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listItemChoices } from '../../data/item-choices';
import { addPlacements, listPlacements } from '../../data/placements';
import { MAX_PLACEMENTS_PER_SHELF } from '../../domain/limits';
import type { ScreenProps } from '../../routes';
import { AppButton } from '../../ui/components/buttons';
import { Caption } from '../../ui/components/caption';
import { EmptyState } from '../../ui/components/empty-state';
import { Screen } from '../../ui/components/screen';
import { SearchField } from '../../ui/components/search-field';
import { useServices, useStore } from '../../ui/contexts';
import { ErrorText } from '../../ui/forms/field';
import { useAction } from '../../ui/hooks/use-action';
import { useInitialRead, usePagedRead } from '../../ui/queries';
import { layout, spacing } from '../../ui/theme';
import { ItemChoiceList } from './item-picker/item-choice-list';
import { useItemSelection } from './item-picker/use-item-selection';
import { loadShapesByItemId } from './rendering/lazy-rendering';

export function ShelfItemPickerScreen({
  route,
  navigation,
}: ScreenProps<'ShelfItemPicker'>): ReactElement {
  const { shelfId } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const store = useStore();
  const action = useAction();
  const selection = useItemSelection();
  const [searchText, setSearchText] = useState('');
  const placements = useInitialRead((db) => listPlacements(db, shelfId)) ?? [];
  const { rows, loadNextPage } = usePagedRead(['itemChoices', searchText], (db, page) =>
    listItemChoices(db, searchText, page),
  );

  const selectedCount = selection.items.length;
  const freeCount = MAX_PLACEMENTS_PER_SHELF - placements.length;
  const isOverLimit = selectedCount > freeCount;

  async function addSelection(): Promise<void> {
    const toys = selection.items.map(({ id, photoPath }) => ({ itemId: id, photoPath }));
    const shapesByItemId = await loadShapesByItemId(services, toys);
    // Closing the picker while the shapes load cancels the addition.
    if (!navigation.isFocused()) return;
    await addPlacements(store, shelfId, [...shapesByItemId.keys()], shapesByItemId);
    navigation.goBack();
  }

  const footer = (
    <>
      {isOverLimit && (
        <ErrorText
          message={t('shelves.overLimit', { maxPlacements: MAX_PLACEMENTS_PER_SHELF, freeCount })}
        />
      )}
      <View style={layout.row}>
        <Caption variant="labelLarge" aria-live="polite" style={layout.fill}>
          {t('shelves.selectedCount', { selectedCount })}
        </Caption>
        <AppButton
          mode="contained"
          style={layout.fill}
          disabled={selectedCount === 0 || isOverLimit}
          loading={action.isRunning}
          onPress={() => action.run(addSelection)}
        >
          {t('shelves.add')}
        </AppButton>
      </View>
    </>
  );

  return (
    <Screen title={t('shelves.addItems')} leading="close" footer={footer} avoidsKeyboard>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          placeholder={t('shelves.searchPlaceholder')}
          onChangeText={setSearchText}
        />
      </View>
      {rows?.length === 0 ? (
        <EmptyState message={t(searchText === '' ? 'shelves.noItems' : 'shelves.noMatches')} />
      ) : (
        <ItemChoiceList
          choices={rows ?? []}
          searchText={searchText}
          placedItemIds={new Set(placements.map((placement) => placement.itemId))}
          selection={selection}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
