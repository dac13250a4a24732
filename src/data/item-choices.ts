import { and, eq, sql } from 'drizzle-orm';
import type { Db, Page } from './database';
import type { Item } from './items';
import { items, series } from './schema';
import { matchNameOrSeries, RECENT_SERIES_FIRST } from './series-clauses';

/** An item as the shelf's item picker lists it. */
export interface ItemChoice extends Pick<
  Item,
  'id' | 'seriesId' | 'name' | 'unnamedNumber' | 'photoPath'
> {
  seriesName: string;
  seriesItemCount: number;
}

/** Lists the items whose name or series name contains `searchText`, most recent series first. */
export function listItemChoices(db: Db, searchText: string, page: Page): Promise<ItemChoice[]> {
  // CROSS JOIN makes `series` the outer loop, so SQLite reads it in index order and stops early.
  return db
    .select({
      id: items.id,
      seriesId: items.seriesId,
      name: items.name,
      unnamedNumber: items.unnamedNumber,
      photoPath: items.photoPath,
      seriesName: series.name,
      seriesItemCount: series.ownedKinds,
    })
    .from(series)
    .crossJoin(items)
    .where(and(eq(items.seriesId, series.id), matchNameOrSeries(items.searchKey, searchText)))
    .orderBy(...RECENT_SERIES_FIRST, items.createdAt, sql`items.rowid`)
    .limit(page.limit)
    .offset(page.offset);
}
