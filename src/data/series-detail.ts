import { and, eq, not, sql } from 'drizzle-orm';
import { isComplete } from '../domain/completion';
import { type Db, requireFirstRow } from './database';
import { type ItemSummary, listItemSummaries } from './items';
import { listMissingKinds, type MissingKind } from './missing-kinds';
import { isNewPull } from './new-pull';
import { items, pulls } from './schema';
import { findSeriesByName, getSeries, type Series } from './series';

export interface SeriesDetail extends Series {
  items: ItemSummary[];
  /** Empty while the series is complete. The names return if its total is raised. */
  missingKinds: MissingKind[];
  duplicateSpend: number;
}

async function getDuplicateSpend(db: Db, seriesId: string): Promise<number> {
  const rows = await db
    .select({ spend: sql<number>`coalesce(sum(${pulls.amount}), 0)` })
    .from(items)
    .innerJoin(pulls, eq(pulls.itemId, items.id))
    .where(and(eq(items.seriesId, seriesId), not(isNewPull)));
  return requireFirstRow(rows).spend;
}

export async function getSeriesDetail(db: Db, seriesId: string): Promise<SeriesDetail> {
  const series = await getSeries(db, seriesId);
  return {
    ...series,
    items: await listItemSummaries(db, eq(items.seriesId, seriesId)),
    missingKinds: isComplete(series) ? [] : await listMissingKinds(db, seriesId),
    duplicateSpend: await getDuplicateSpend(db, seriesId),
  };
}

export async function findSeriesDetailByName(db: Db, name: string): Promise<SeriesDetail | null> {
  const series = await findSeriesByName(db, name);
  return series && getSeriesDetail(db, series.id);
}
