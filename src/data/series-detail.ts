import { eq, sql } from 'drizzle-orm';
import { isComplete } from '../domain/completion';
import { type Db, requireFirstRow } from './database';
import { type ItemSummary, listItemSummaries } from './items';
import { listMissingKinds, type MissingKind } from './missing-kinds';
import { items } from './schema';
import { findSeriesByName, getSeries, type Series } from './series';

export interface SeriesDetail extends Series {
  items: ItemSummary[];
  /** Empty while the series is complete. The names return if its total is raised. */
  missingKinds: MissingKind[];
  duplicateSpend: number;
}

async function getNewPullSpend(db: Db, seriesId: string): Promise<number> {
  const spend = sql<number>`coalesce(sum((
    select amount from pulls where pulls.item_id = items.id
    order by pulls.date, pulls.created_at, pulls.id limit 1
  )), 0)`;
  return requireFirstRow(await db.select({ spend }).from(items).where(eq(items.seriesId, seriesId)))
    .spend;
}

export async function getSeriesDetail(db: Db, seriesId: string): Promise<SeriesDetail> {
  const series = await getSeries(db, seriesId);
  return {
    ...series,
    items: await listItemSummaries(db, eq(items.seriesId, seriesId)),
    missingKinds: isComplete(series) ? [] : await listMissingKinds(db, seriesId),
    duplicateSpend: series.spend - (await getNewPullSpend(db, seriesId)),
  };
}

export async function findSeriesDetailByName(db: Db, name: string): Promise<SeriesDetail | null> {
  const series = await findSeriesByName(db, name);
  return series && getSeriesDetail(db, series.id);
}
