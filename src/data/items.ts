import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { toNameKey } from '../domain/names';
import { type Db, requireFirstRow } from './database';
import type { Rarity } from './rarities';
import { items, rarities, unnamedCounters } from './schema';
import { getSeries, type Series } from './series';
import type { Store } from './store';
import { toOptionalNameColumns } from './text-columns';

export type Item = typeof items.$inferSelect;

export interface ItemSummary extends Item {
  rarity: Rarity | null;
  pullCount: number;
}

export interface ItemDetail extends ItemSummary {
  series: Series;
  spend: number;
  placementCount: number;
}

/** The number of pulls of the `items` row in the enclosing query. */
export const itemPullCount = sql<number>`(select count(*) from pulls where pulls.item_id = items.id)`;

export function listItemSummaries(db: Db, condition: SQL): Promise<ItemSummary[]> {
  return db
    .select({ ...getTableColumns(items), rarity: rarities, pullCount: itemPullCount })
    .from(items)
    .leftJoin(rarities, eq(rarities.id, items.rarityId))
    .where(condition)
    .orderBy(items.createdAt, sql`items.rowid`);
}

export async function getItem(db: Db, itemId: string): Promise<ItemSummary> {
  return requireFirstRow(await listItemSummaries(db, eq(items.id, itemId)));
}

export async function getItemDetail(db: Db, itemId: string): Promise<ItemDetail> {
  const item = await getItem(db, itemId);
  const totals = await db
    .select({
      spend: sql<number>`(select coalesce(sum(amount), 0) from pulls where item_id = items.id)`,
      placementCount: sql<number>`(select count(*) from placements where item_id = items.id)`,
    })
    .from(items)
    .where(eq(items.id, itemId));
  return { ...item, ...requireFirstRow(totals), series: await getSeries(db, item.seriesId) };
}

/** A blank `name` matches no item. */
export async function findItemByName(db: Db, seriesId: string, name: string): Promise<Item | null> {
  const [row] = await db
    .select()
    .from(items)
    .where(and(eq(items.seriesId, seriesId), eq(items.nameKey, toNameKey(name))));
  return row ?? null;
}

export async function allocateUnnamedNumber(db: Db, seriesId: string): Promise<number> {
  const rows = await db
    .insert(unnamedCounters)
    .values({ seriesId, lastNumber: 1 })
    .onConflictDoUpdate({
      target: unnamedCounters.seriesId,
      set: { lastNumber: sql`${unnamedCounters.lastNumber} + 1` },
    })
    .returning();
  return requireFirstRow(rows).lastNumber;
}

/** Identifies the item that a pull belongs to. */
export interface ItemTarget {
  /** An item selected by photo. It takes precedence over `name` if it is in the series. */
  itemId: string | null;
  name: string;
}

/** Returns the id of the item that `target` identifies, inserting it with `defaults` if absent. */
export async function findOrInsertItem(
  db: Db,
  target: ItemTarget,
  defaults: Pick<Item, 'seriesId' | 'photoPath' | 'createdAt'>,
): Promise<string> {
  const [selected] = await db
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.seriesId, defaults.seriesId), eq(items.id, target.itemId ?? '')));
  const existing = selected ?? (await findItemByName(db, defaults.seriesId, target.name));
  if (existing) return existing.id;

  const id = nanoid();
  const nameColumns = toOptionalNameColumns(target.name);
  const unnamedNumber =
    nameColumns.name === '' ? await allocateUnnamedNumber(db, defaults.seriesId) : null;
  await db.insert(items).values({ id, unnamedNumber, ...nameColumns, ...defaults });
  return id;
}

export async function deleteItem(store: Store, itemId: string): Promise<void> {
  await store.write((db) => db.delete(items).where(eq(items.id, itemId)));
}
