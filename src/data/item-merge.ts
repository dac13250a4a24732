import { and, eq } from 'drizzle-orm';
import type { Db } from './database';
import { listItemPhotoPaths, retainItemPhoto } from './item-photos';
import { getItem } from './items';
import { items, placements, pulls, series } from './schema';

/** Moves the pulls, photos, placements and cover of `sourceId` to `targetId`, then deletes it. */
export async function mergeItem(db: Db, sourceId: string, targetId: string): Promise<void> {
  if (sourceId === targetId) throw new Error(`Cannot merge item ${sourceId} into itself`);
  const source = await getItem(db, sourceId);
  const target = await getItem(db, targetId);

  await db.update(pulls).set({ itemId: targetId }).where(eq(pulls.itemId, sourceId));
  await db.update(placements).set({ itemId: targetId }).where(eq(placements.itemId, sourceId));
  for (const photoPath of await listItemPhotoPaths(db, sourceId)) {
    await retainItemPhoto(db, targetId, photoPath);
  }
  await db
    .update(series)
    .set({ coverItemId: targetId })
    .where(and(eq(series.id, target.seriesId), eq(series.coverItemId, sourceId)));
  await db
    .update(items)
    .set({
      rarityId: target.rarityId ?? source.rarityId,
      keptCount: target.keptCount + source.keptCount,
      tradedCount: target.tradedCount + source.tradedCount,
    })
    .where(eq(items.id, targetId));
  await db.delete(items).where(eq(items.id, sourceId));
}
