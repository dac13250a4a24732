import { desc, eq, getTableColumns } from 'drizzle-orm';
import { toSeriesPrice } from '../domain/money';
import { type Db, type Page, requireFirstRow } from './database';
import { mergeItem } from './item-merge';
import { listItemPhotoPaths, replaceMainPhoto } from './item-photos';
import { findOrInsertItem, getItemDetail, type ItemDetail, type ItemTarget } from './items';
import { isNewPull } from './new-pull';
import { items, pulls } from './schema';
import { findOrInsertSeries } from './series';
import type { Store } from './store';
import { toNoteColumns } from './text-columns';

export type Pull = typeof pulls.$inferSelect;

export interface PullSummary extends Pull {
  isNew: boolean;
}

export interface PullWithItem extends Pull {
  item: ItemDetail;
}

export interface PullValues extends Pick<Pull, 'date' | 'note'> {
  /** Null selects the series' price. */
  amount: number | null;
}

export const NEWEST_PULL_FIRST = [desc(pulls.date), desc(pulls.createdAt), desc(pulls.id)];

export async function getPullWithItem(db: Db, pullId: string): Promise<PullWithItem> {
  const pull = requireFirstRow(await db.select().from(pulls).where(eq(pulls.id, pullId)));
  return { ...pull, item: await getItemDetail(db, pull.itemId) };
}

export function listItemPulls(db: Db, itemId: string, page: Page): Promise<PullSummary[]> {
  return db
    .select({ ...getTableColumns(pulls), isNew: isNewPull })
    .from(pulls)
    .where(eq(pulls.itemId, itemId))
    .orderBy(...NEWEST_PULL_FIRST)
    .limit(page.limit)
    .offset(page.offset);
}

export function updatePull(store: Store, pullId: string, values: PullValues): Promise<void> {
  return store.write(async (db) => {
    const { item } = await getPullWithItem(db, pullId);
    const amount = values.amount ?? item.series.defaultPrice;
    await db
      .update(pulls)
      .set({ date: values.date, amount, ...toNoteColumns(values.note) })
      .where(eq(pulls.id, pullId));
  });
}

/** Deleting an item's last pull deletes the item. */
export function deletePull(store: Store, pullId: string): Promise<void> {
  return store.write(async (db) => {
    const { item } = await getPullWithItem(db, pullId);
    if (item.pullCount === 1) await db.delete(items).where(eq(items.id, item.id));
    else await db.delete(pulls).where(eq(pulls.id, pullId));
  });
}

/**
 * Moves a pull and its photo to another item and returns that item's id. Moving an item's last pull
 * merges the item into the target, so that its placements and other photos are not lost.
 */
export function movePull(
  store: Store,
  pullId: string,
  target: ItemTarget & { seriesName: string },
): Promise<string> {
  return store.write(async (db, timestamp) => {
    const { item: source, ...pull } = await getPullWithItem(db, pullId);
    const seriesValues = {
      name: target.seriesName,
      defaultPrice: toSeriesPrice(pull.amount),
      totalKinds: null,
    };
    const series = await findOrInsertSeries(db, seriesValues, timestamp);
    const targetId = await findOrInsertItem(db, target, {
      seriesId: series.id,
      photoPath: pull.photoPath ?? source.photoPath,
      createdAt: timestamp,
    });
    if (targetId === source.id) return targetId;
    if (source.pullCount === 1) {
      await mergeItem(db, source.id, targetId);
      return targetId;
    }

    await db.update(pulls).set({ itemId: targetId }).where(eq(pulls.id, pullId));
    if (pull.photoPath === source.photoPath) {
      // The main photo shows the toy that was moved away, so use another one if there is any.
      const [, otherPhotoPath] = await listItemPhotoPaths(db, source.id);
      if (otherPhotoPath) await replaceMainPhoto(db, source.id, otherPhotoPath);
    }
    return targetId;
  });
}
