import { useTranslation } from 'react-i18next';
import type { ItemDetail } from '../../data/items';
import type { PullWithItem } from '../../data/pulls';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { useFormatter } from '../../ui/hooks/use-formatter';

/** Each confirmation states everything that the operation affects. */
interface ItemConfirmations {
  confirmItemDeletion(item: ItemDetail): Promise<boolean>;
  confirmPullDeletion(pull: PullWithItem): Promise<boolean>;
  confirmMerge(source: ItemDetail, targetName: string): Promise<boolean>;
}

export function useItemConfirmations(): ItemConfirmations {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { formatDate, formatItemName, formatTotals } = useFormatter();

  function confirmDeletion(title: string, sentences: string[]): Promise<boolean> {
    return requestConfirmation({
      title,
      message: sentences.join(' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  function listPlacementWarnings({ placementCount }: ItemDetail): string[] {
    return placementCount === 0 ? [] : [t('items.placementWarning', { count: placementCount })];
  }

  return {
    confirmItemDeletion: (item) =>
      confirmDeletion(t('common.deleteTitle', { name: formatItemName(item) }), [
        t('items.deleteMessage', { totals: formatTotals(item) }),
        ...listPlacementWarnings(item),
      ]),
    confirmPullDeletion({ item, amount, date }) {
      const totals = formatTotals({ pullCount: 1, spend: amount });
      const sentences = [t('items.deletePullMessage', { totals, date: formatDate(date) })];
      if (item.pullCount === 1) {
        sentences.push(
          t('items.lastPullWarning', { name: formatItemName(item) }),
          ...listPlacementWarnings(item),
        );
      }
      return confirmDeletion(t('items.deletePullTitle'), sentences);
    },
    confirmMerge: (source, name) =>
      requestConfirmation({
        title: t('items.mergeTitle', { name }),
        message: t('items.mergeMessage', {
          name,
          sourceName: formatItemName(source),
          totals: formatTotals(source),
        }),
        confirmLabel: t('items.merge'),
      }),
  };
}
