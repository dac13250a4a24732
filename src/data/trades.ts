import { and, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm';
import { type Db, type Page, requireFirstRow } from './database';
import { type Item, itemPullCount } from './items';
import { items, missingKinds, series } from './schema';
import { matchNameOrSeries, RECENT_SERIES_FIRST } from './series-clauses';
import type { Store } from './store';

// Each pull of an item after its first is a spare. A spare without a mark is available to trade.

export type SpareMark = 'kept' | 'traded';
export type SpareFilter = 'all' | 'available' | SpareMark;

export interface SpareCounts {
  availableCount: number;
  keptCount: number;
  tradedCount: number;
}

export interface DuplicateItem
  extends SpareCounts, Pick<Item, 'id' | 'seriesId' | 'name' | 'unnamedNumber' | 'photoPath'> {
  seriesName: string;
  pullCount: number;
}

export interface WishlistKind {
  id: string;
  seriesId: string;
  seriesName: string;
  name: string;
}

const MARK_COLUMNS = { kept: 'keptCount', traded: 'tradedCount' } as const;

const markedCount = sql`(items.kept_count + items.traded_count)`;
const availableCount = sql<number>`(${itemPullCount} - 1 - ${markedCount})`;

const FILTER_CONDITIONS: Record<SpareFilter, SQL> = {
  all: gt(itemPullCount, 1),
  available: gt(availableCount, 0),
  kept: gt(items.keptCount, 0),
  traded: gt(items.tradedCount, 0),
};

/** Lists the items that have spares. The items of one series are adjacent. */
export function listDuplicateItems(
  db: Db,
  { filter, searchText }: { filter: SpareFilter; searchText: string },
  page: Page,
): Promise<DuplicateItem[]> {
  return (
    db
      .select({
        id: items.id,
        seriesId: items.seriesId,
        seriesName: series.name,
        name: items.name,
        unnamedNumber: items.unnamedNumber,
        photoPath: items.photoPath,
        pullCount: itemPullCount,
        availableCount,
        keptCount: items.keptCount,
        tradedCount: items.tradedCount,
      })
      .from(series)
      // CROSS JOIN fixes the join order, so SQLite follows series_by_recency and stops at the limit.
      .crossJoin(items)
      .where(
        and(
          eq(items.seriesId, series.id),
          gt(series.pullCount, series.ownedKinds),
          matchNameOrSeries(items.searchKey, searchText),
          FILTER_CONDITIONS[filter],
        ),
      )
      .orderBy(...RECENT_SERIES_FIRST, items.createdAt, sql`items.rowid`)
      .limit(page.limit)
      .offset(page.offset)
  );
}

export async function getSpareTotals(db: Db): Promise<SpareCounts> {
  const rows = await db
    .select({
      spareCount: sql<number>`(select coalesce(sum(pull_count - owned_kinds), 0) from series)`,
      keptCount: sql<number>`coalesce(sum(${items.keptCount}), 0)`,
      tradedCount: sql<number>`coalesce(sum(${items.tradedCount}), 0)`,
    })
    .from(items)
    .where(sql`${markedCount} > 0`);
  const { spareCount, keptCount, tradedCount } = requireFirstRow(rows);
  return { availableCount: spareCount - keptCount - tradedCount, keptCount, tradedCount };
}

/** Marks one available spare. Changes nothing when the item has none. */
export async function markSpare(store: Store, itemId: string, mark: SpareMark): Promise<void> {
  const column = MARK_COLUMNS[mark];
  await store.write((db) =>
    db
      .update(items)
      .set({ [column]: sql`${items[column]} + 1` })
      .where(and(eq(items.id, itemId), FILTER_CONDITIONS.available)),
  );
}

/** Makes one spare with `mark` available again. Changes nothing when the item has none. */
export async function unmarkSpare(store: Store, itemId: string, mark: SpareMark): Promise<void> {
  const column = MARK_COLUMNS[mark];
  await store.write((db) =>
    db
      .update(items)
      .set({ [column]: sql`${items[column]} - 1` })
      .where(and(eq(items.id, itemId), FILTER_CONDITIONS[mark])),
  );
}

/** Lists the wishlist kinds of incomplete series. The kinds of one series are adjacent. */
export function listWishlistKinds(db: Db, searchText: string, page: Page): Promise<WishlistKind[]> {
  return db
    .select({
      id: missingKinds.id,
      seriesId: missingKinds.seriesId,
      seriesName: series.name,
      name: missingKinds.name,
    })
    .from(missingKinds)
    .innerJoin(series, eq(series.id, missingKinds.seriesId))
    .where(
      and(
        eq(missingKinds.isOnWishlist, true),
        or(isNull(series.totalKinds), gt(series.totalKinds, series.ownedKinds)),
        matchNameOrSeries(missingKinds.searchKey, searchText),
      ),
    )
    .orderBy(...RECENT_SERIES_FIRST, missingKinds.createdAt, sql`missing_kinds.rowid`)
    .limit(page.limit)
    .offset(page.offset);
}
