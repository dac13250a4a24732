import { useTranslation } from 'react-i18next';
import type { RecordResult } from '../../data/recording';
import { useFeedback } from '../../ui/feedback/feedback-provider';

/** Returns a function that tells the user whether a saved pull was new or a duplicate. */
export function useResultAnnouncer(): (result: RecordResult) => void {
  const { t } = useTranslation();
  const { showNotice, setCompletedSeriesName } = useFeedback();

  function formatResult({ series, pulls }: RecordResult): string {
    const { ownedKinds, totalKinds } = series;
    const pullCount = pulls[0]?.item.pullCount ?? 1;
    if (pullCount > 1) return t('common.duplicateRecorded', { pullCount });
    if (totalKinds === null) return t('record.newKind', { count: ownedKinds });
    return t('record.newKindOfTotal', { ownedKinds, totalKinds });
  }

  return (result) => {
    showNotice(formatResult(result));
    if (result.didCompleteSeries) setCompletedSeriesName(result.series.name);
  };
}
