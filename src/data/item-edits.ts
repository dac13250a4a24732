import { eq } from 'drizzle-orm';
import { AppError } from '../domain/errors';
import type { Db } from './database';
import { mergeItem } from './item-merge';
import { applyRotatedPhoto, replaceMainPhoto, selectMainPhoto } from './item-photos';
import { allocateUnnamedNumber, findItemByName, getItem, type Item } from './items';
import { items } from './schema';
import { findOrInsertSeries, findSeriesByName, getSeries } from './series';
import { releasePhoto, type StagedPhoto, writeStagedPhoto } from './staging';
import type { Store } from './store';
import { toOptionalNameColumns } from './text-columns';

interface ItemEdit {
  name: string;
  seriesName: string;
  rarityId: string | null;
  /** The path of one of the item's photos, or a replacement for its main photo. */
  photo: string | StagedPhoto;
  /** Clockwise rotation of `photo`, from 0 to 3. */
  quarterTurns: number;
  /** When set, the item is merged into this one instead of being renamed or moved. */
  mergeTargetId: string | null;
}

/** Returns the other item that already has `edit.name` in the series `edit.seriesName`. */
export async function findNameConflict(
  db: Db,
  itemId: string,
  edit: Pick<ItemEdit, 'name' | 'seriesName'>,
): Promise<Item | null> {
  const series = await findSeriesByName(db, edit.seriesName);
  const item = series && (await findItemByName(db, series.id, edit.name));
  return item?.id === itemId ? null : item;
}

async function renameOrMoveItem(
  db: Db,
  item: Item,
  edit: ItemEdit,
  timestamp: string,
): Promise<void> {
  const conflict = await findNameConflict(db, item.id, edit);
  if (conflict) throw new AppError('itemNameTaken', { parameters: { name: conflict.name } });

  const { defaultPrice } = await getSeries(db, item.seriesId);
  const seriesValues = { name: edit.seriesName, defaultPrice, totalKinds: null };
  const { id: seriesId } = await findOrInsertSeries(db, seriesValues, timestamp);

  const nameColumns = toOptionalNameColumns(edit.name);
  let unnamedNumber = seriesId === item.seriesId ? item.unnamedNumber : null;
  if (nameColumns.name === '') unnamedNumber ??= await allocateUnnamedNumber(db, seriesId);
  await db
    .update(items)
    .set({ seriesId, unnamedNumber, ...nameColumns })
    .where(eq(items.id, item.id));
}

export async function updateItem(store: Store, itemId: string, edit: ItemEdit): Promise<void> {
  const { photo, quarterTurns } = edit;
  const photoPath = typeof photo === 'string' ? photo : await photo.resolvePath();
  const source = { uri: store.services.files.getUri(photoPath), width: 0, height: 0 };
  const rotatedPath =
    quarterTurns === 0 ? null : await writeStagedPhoto(store, source, { quarterTurns });

  try {
    await store.write(async (db, timestamp) => {
      const item = await getItem(db, itemId);
      await db.update(items).set({ rarityId: edit.rarityId }).where(eq(items.id, itemId));
      if (typeof photo === 'string') await selectMainPhoto(db, item, photoPath);
      else await replaceMainPhoto(db, itemId, photoPath);
      if (rotatedPath !== null) await applyRotatedPhoto(db, itemId, rotatedPath);
      if (edit.mergeTargetId === null) await renameOrMoveItem(db, item, edit, timestamp);
      else await mergeItem(db, itemId, edit.mergeTargetId);
    });
  } finally {
    if (rotatedPath !== null) await releasePhoto(store, rotatedPath);
  }
}
