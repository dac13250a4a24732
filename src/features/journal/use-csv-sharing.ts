import { useTranslation } from 'react-i18next';
import { type JournalPull, readJournalBatches } from '../../data/journal';
import { encodeCsvFile, escapeTextCell, formatCsvRecords } from '../../domain/csv';
import { AppError } from '../../domain/errors';
import type { Period } from '../../domain/periods';
import { useServices, useStore } from '../../ui/contexts';
import { useFormatter } from '../../ui/hooks/use-formatter';

const COLUMNS = ['date', 'seriesName', 'itemName', 'amount', 'note'] as const;

/** Returns a function that shares every pull in `period` as a CSV file. */
export function useCsvSharing(period: Period): () => Promise<void> {
  const { t } = useTranslation();
  const { formatItemName } = useFormatter();
  const { sharing } = useServices();
  const store = useStore();

  function toCells(pull: JournalPull): (string | number)[] {
    return [
      pull.date,
      escapeTextCell(pull.seriesName),
      escapeTextCell(formatItemName(pull.item)),
      pull.amount,
      escapeTextCell(pull.note),
    ];
  }

  return async function shareCsv() {
    let records = formatCsvRecords([COLUMNS.map((column) => t(`journal.columns.${column}`))]);
    await store.read((db) =>
      readJournalBatches(db, period, (batch) => {
        records += formatCsvRecords(batch.map(toCells));
      }),
    );
    const fileName = `gacha-journal-${period.unit === 'all' ? 'all' : period.key}.csv`;
    try {
      await sharing.shareFile({ fileName, mimeType: 'text/csv', bytes: encodeCsvFile(records) });
    } catch (cause) {
      throw new AppError('shareFailed', { cause });
    }
  };
}
