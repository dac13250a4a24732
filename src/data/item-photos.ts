import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from './database';
import { getItem, type Item } from './items';
import { itemPhotos, items, pulls } from './schema';

/** Lists every photo of the item, its main photo first. */
export async function listItemPhotoPaths(db: Db, itemId: string): Promise<string[]> {
  const item = await getItem(db, itemId);
  const retained = await db
    .select()
    .from(itemPhotos)
    .where(eq(itemPhotos.itemId, itemId))
    .orderBy(sql`rowid`);
  const recorded = await db
    .select({ photoPath: pulls.photoPath })
    .from(pulls)
    .where(and(eq(pulls.itemId, itemId), isNotNull(pulls.photoPath)))
    .orderBy(pulls.date, pulls.createdAt, pulls.id);
  return [...new Set([item, ...retained, ...recorded].flatMap((row) => row.photoPath ?? []))];
}

/** Adds `photoPath` to the item's photos unless the item already refers to it. */
export async function retainItemPhoto(db: Db, itemId: string, photoPath: string): Promise<void> {
  if ((await listItemPhotoPaths(db, itemId)).includes(photoPath)) return;
  await db.insert(itemPhotos).values({ itemId, photoPath });
}

/** Changes the main photo. The previous one is deleted unless a pull refers to it. */
export async function replaceMainPhoto(db: Db, itemId: string, photoPath: string): Promise<void> {
  await db.update(items).set({ photoPath }).where(eq(items.id, itemId));
  await db
    .delete(itemPhotos)
    .where(and(eq(itemPhotos.itemId, itemId), eq(itemPhotos.photoPath, photoPath)));
}

/** Changes the main photo and keeps the previous one among the item's photos. */
export async function selectMainPhoto(db: Db, item: Item, photoPath: string): Promise<void> {
  await replaceMainPhoto(db, item.id, photoPath);
  await retainItemPhoto(db, item.id, item.photoPath);
}

/** Substitutes `rotatedPath` for the main photo, in the pull that recorded it too. */
export async function applyRotatedPhoto(
  db: Db,
  itemId: string,
  rotatedPath: string,
): Promise<void> {
  const { photoPath } = await getItem(db, itemId);
  await replaceMainPhoto(db, itemId, rotatedPath);
  await db
    .update(pulls)
    .set({ photoPath: rotatedPath })
    .where(and(eq(pulls.itemId, itemId), eq(pulls.photoPath, photoPath)));
}
