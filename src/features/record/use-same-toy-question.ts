import { useWatch } from 'react-hook-form';
import { toNameKey } from '../../domain/names';
import { listNewKindRows, type PullFormValues, type PullRow } from '../../domain/pull-form';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { useSelectedSeries } from '../../ui/forms/series-field';
import { useUsableRows } from './use-usable-rows';

interface SameToyQuestion {
  unnamedRows: PullRow[];
  counts: { kindCount: number; totalKinds: number };
}

/** Non-null when unnamed rows, each counted as a new kind, would reach or pass the series' total. */
export function useSameToyQuestion(): SameToyQuestion | null {
  const series = useSelectedSeries();
  const fields = useFieldSchemas();
  const rows = useUsableRows();
  const totalKindsText = useWatch<PullFormValues, 'totalKinds'>({ name: 'totalKinds' });
  const totalKinds = series ? series.totalKinds : fields.totalKinds.safeParse(totalKindsText).data;
  if (!totalKinds) return null;

  const newRows = listNewKindRows(rows, series?.items ?? []);
  const unnamedRows = newRows.filter((row) => toNameKey(row.name) === '');
  const kindCount = (series?.ownedKinds ?? 0) + newRows.length;
  if (unnamedRows.length === 0 || kindCount < Math.max(2, totalKinds)) return null;
  return { unnamedRows, counts: { kindCount, totalKinds } };
}
