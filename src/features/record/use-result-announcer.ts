import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import type { SaveResult } from './save-pull-form';

/** Returns a function that tells the user which saved pulls were new and which were duplicates. */
export function useResultAnnouncer(): (result: SaveResult) => void {
  const { t } = useTranslation();
  const { showNotice, setCompletedSeriesName } = useFeedback();

  function formatResult({ series, pulls }: SaveResult): string {
    if (pulls.length > 1) {
      const newCount = pulls.filter((pull) => pull.item.pullCount === 1).length;
      return t('record.batchSaved', {
        pullCount: pulls.length,
        newCount,
        count: pulls.length - newCount,
      });
    }
    const { ownedKinds, totalKinds } = series;
    const pullCount = pulls[0]?.item.pullCount ?? 1;
    if (pullCount > 1) return t('common.duplicateRecorded', { pullCount });
    if (totalKinds === null) return t('record.newKind', { count: ownedKinds });
    return t('record.newKindOfTotal', { ownedKinds, totalKinds });
  }

  return (result) => {
    const skippedLines = result.skippedRowNumbers.map((number) =>
      t('record.rowSkipped', { number }),
    );
    showNotice([formatResult(result), ...skippedLines].join('\n'));
    if (result.didCompleteSeries) setCompletedSeriesName(result.series.name);
  };
}
