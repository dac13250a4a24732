import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deleteItem, getItemDetail } from '../../data/items';
import { listItemPulls } from '../../data/pulls';
import { addAnotherPull, undoAnotherPull } from '../../data/recording';
import type { ScreenProps } from '../../routes';
import { AppButton, AppIconButton } from '../../ui/components/buttons';
import { Screen } from '../../ui/components/screen';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { useAction } from '../../ui/hooks/use-action';
import { usePagedRead, useScreenRecord } from '../../ui/queries';
import { spacing } from '../../ui/theme';
import { ItemHeader } from './item-header';
import { PullRow } from './pull-row';
import { useItemConfirmations } from './use-item-confirmations';

export function ItemDetailScreen({
  route,
  navigation,
}: ScreenProps<'ItemDetail'>): ReactElement | null {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const store = useStore();
  const action = useAction();
  const { showNotice, showError } = useFeedback();
  const { confirmItemDeletion } = useItemConfirmations();
  const item = useScreenRecord(['item', itemId], (db) => getItemDetail(db, itemId));
  const pulls = usePagedRead(['itemPulls', itemId], (db, page) => listItemPulls(db, itemId, page));
  if (!item) return null;

  // Not run through `action`: each of several quick taps is a pull of its own.
  async function addPull(): Promise<void> {
    const pull = await addAnotherPull(store, itemId);
    showNotice(t('common.duplicateRecorded', { pullCount: pull.item.pullCount }), {
      label: t('common.undo'),
      onPress: () => undoAnotherPull(store, pull.pullId).catch(showError),
    });
  }

  async function confirmAndDelete(): Promise<void> {
    if (item && (await confirmItemDeletion(item))) await deleteItem(store, itemId);
  }

  return (
    <Screen
      title={item.series.name}
      leading="back"
      trailing={
        <>
          <AppIconButton
            icon="pencil-outline"
            label={t('items.edit')}
            onPress={() => navigation.navigate('EditItem', { itemId })}
          />
          <AppIconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => action.run(confirmAndDelete)}
          />
        </>
      }
      footer={
        <AppButton mode="contained" icon="plus" onPress={() => addPull().catch(showError)}>
          {t('items.addAnotherPull')}
        </AppButton>
      }
    >
      <FlashList
        testID="pull-list"
        data={pulls.rows}
        keyExtractor={(pull) => pull.id}
        renderItem={({ item: pull }) => <PullRow pull={pull} />}
        ListHeaderComponent={<ItemHeader item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onEndReached={pulls.loadNextPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
