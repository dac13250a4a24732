import { count, eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { AppError } from '../domain/errors';
import { toNameKey } from '../domain/names';
import { type Db, requireFirstRow } from './database';
import { items, rarities } from './schema';
import type { Store } from './store';

export type Rarity = typeof rarities.$inferSelect;

export function listRarities(db: Db): Promise<Rarity[]> {
  return db.select().from(rarities).orderBy(rarities.sortOrder);
}

export async function countItemsWithRarity(db: Db, rarityId: string): Promise<number> {
  const rows = await db
    .select({ itemCount: count() })
    .from(items)
    .where(eq(items.rarityId, rarityId));
  return requireFirstRow(rows).itemCount;
}

/** Appends a rarity when `rarityId` is null. */
export function saveRarity(
  store: Store,
  rarityId: string | null,
  values: Pick<Rarity, 'label' | 'color'>,
): Promise<void> {
  return store.write(async (db) => {
    const others = (await listRarities(db)).filter((rarity) => rarity.id !== rarityId);
    if (others.some((rarity) => toNameKey(rarity.label) === toNameKey(values.label))) {
      throw new AppError('rarityLabelTaken');
    }
    if (rarityId === null) {
      const sortOrder = Math.max(-1, ...others.map((rarity) => rarity.sortOrder)) + 1;
      await db.insert(rarities).values({ id: nanoid(), sortOrder, ...values });
    } else {
      await db.update(rarities).set(values).where(eq(rarities.id, rarityId));
    }
  });
}

export function moveRarityUp(store: Store, rarityId: string): Promise<void> {
  return store.write(async (db) => {
    const rows = await listRarities(db);
    const index = rows.findIndex((rarity) => rarity.id === rarityId);
    const [previous, current] = [rows[index - 1], rows[index]];
    if (!previous || !current) return;
    await db
      .update(rarities)
      .set({ sortOrder: previous.sortOrder })
      .where(eq(rarities.id, current.id));
    await db
      .update(rarities)
      .set({ sortOrder: current.sortOrder })
      .where(eq(rarities.id, previous.id));
  });
}

export async function deleteRarity(store: Store, rarityId: string): Promise<void> {
  await store.write((db) => db.delete(rarities).where(eq(rarities.id, rarityId)));
}
