import { and, count, desc, eq, getTableColumns, gt, lt, or, type SQL, sql } from 'drizzle-orm';
import { toSearchKey } from '../domain/names';
import { type Db, type Page, requireFirstRow } from './database';
import { itemPullCount, type ItemSummary } from './items';
import { items, pulls, rarities, series } from './schema';
import type { Series } from './series';
import { RECENT_SERIES_FIRST } from './series-clauses';
import { containsText } from './text-columns';

export const CATALOGUE_SORTS = ['recent', 'name', 'completion', 'spend'] as const;
export const CATALOGUE_FILTERS = ['inProgress', 'complete', 'hasDuplicates'] as const;

export interface CatalogueQuery {
  searchText: string;
  sort: (typeof CATALOGUE_SORTS)[number];
  filter: (typeof CATALOGUE_FILTERS)[number] | null;
}

export interface SeriesEntry extends Pick<Series, 'id' | 'name' | 'ownedKinds' | 'totalKinds'> {
  coverPhotoPath: string | null;
}

export interface ItemEntry extends ItemSummary {
  seriesName: string;
}

// Each order matches an index, so a page never sorts the whole table.
const SORT_ORDERS = {
  recent: RECENT_SERIES_FIRST,
  name: [series.nameKey],
  completion: [desc(series.completionRatio), ...RECENT_SERIES_FIRST],
  spend: [desc(series.spend), ...RECENT_SERIES_FIRST],
};

const FILTER_CONDITIONS = {
  inProgress: lt(series.completionRatio, 1),
  complete: eq(series.completionRatio, 1),
  hasDuplicates: gt(series.pullCount, series.ownedKinds),
};

const coverPhotoPath = sql<string | null>`coalesce(
  (select photo_path from items where items.id = series.cover_item_id),
  (select photo_path from items where items.series_id = series.id
    order by items.created_at desc, items.rowid desc limit 1)
)`;

function getFilterCondition({ filter }: CatalogueQuery): SQL | undefined {
  // The unary plus stops SQLite from choosing the filter's index over the sort order's.
  return filter === null ? undefined : sql`+(${FILTER_CONDITIONS[filter]})`;
}

function getSeriesCondition(query: CatalogueQuery): SQL | undefined {
  return and(containsText(series.searchKey, query.searchText), getFilterCondition(query));
}

function listSeriesEntries(db: Db, query: CatalogueQuery, page: Page): Promise<SeriesEntry[]> {
  const { id, name, ownedKinds, totalKinds } = series;
  return db
    .select({ id, name, ownedKinds, totalKinds, coverPhotoPath })
    .from(series)
    .where(getSeriesCondition(query))
    .orderBy(...SORT_ORDERS[query.sort])
    .limit(page.limit)
    .offset(page.offset);
}

async function countSeriesEntries(db: Db, query: CatalogueQuery): Promise<number> {
  const rows = await db
    .select({ seriesCount: count() })
    .from(series)
    .where(getSeriesCondition(query));
  return requireFirstRow(rows).seriesCount;
}

function listItemEntries(db: Db, query: CatalogueQuery, page: Page): Promise<ItemEntry[]> {
  const hasMatchingNote = sql`items.rowid in (
    select items.rowid from pulls cross join items on items.id = pulls.item_id
    where pulls.note_search_key <> '' and ${containsText(pulls.noteSearchKey, query.searchText)}
  )`;
  // CROSS JOIN fixes the join order, so the scan follows the sort index and stops at the limit.
  return db
    .select({
      ...getTableColumns(items),
      rarity: rarities,
      pullCount: itemPullCount,
      seriesName: series.name,
    })
    .from(series)
    .crossJoin(items)
    .leftJoin(rarities, eq(rarities.id, items.rarityId))
    .where(
      and(
        eq(items.seriesId, series.id),
        getFilterCondition(query),
        or(containsText(items.searchKey, query.searchText), hasMatchingNote),
      ),
    )
    .orderBy(...SORT_ORDERS[query.sort], items.searchKey)
    .limit(page.limit)
    .offset(page.offset);
}

/** Lists the matching series, followed in a search by the items whose name or notes match. */
export async function listCatalogue(
  db: Db,
  query: CatalogueQuery,
  page: Page,
): Promise<(SeriesEntry | ItemEntry)[]> {
  const seriesEntries = await listSeriesEntries(db, query, page);
  const limit = page.limit - seriesEntries.length;
  if (limit === 0 || toSearchKey(query.searchText) === '') return seriesEntries;

  const isFirstItemPage = page.offset === 0 || seriesEntries.length > 0;
  const offset = isFirstItemPage ? 0 : page.offset - (await countSeriesEntries(db, query));
  return [...seriesEntries, ...(await listItemEntries(db, query, { offset, limit }))];
}
