import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { isComplete } from '../domain/completion';
import { toCalendarDate } from '../domain/dates';
import { toSeriesPrice } from '../domain/money';
import { requireFirstRow } from './database';
import { retainItemPhoto } from './item-photos';
import { findOrInsertItem, getItem, type ItemSummary, type ItemTarget } from './items';
import { getPullWithItem, listItemPulls, type PullValues } from './pulls';
import { drafts as formDrafts, items, pulls } from './schema';
import { findOrInsertSeries, getSeries, type Series } from './series';
import type { StagedPhoto } from './staging';
import type { Store } from './store';
import { toNoteColumns } from './text-columns';

export interface PullDraft extends ItemTarget {
  photo: StagedPhoto;
  /** Drafts with equal `groupKey` become pulls of one item, even when they are unnamed. */
  groupKey?: string;
  /** Undefined leaves the rarity of an existing item unchanged. */
  rarityId?: string | null;
}

interface PullBatch extends PullValues {
  seriesName: string;
  /** Applies only when the series is new. */
  totalKinds: number | null;
  drafts: PullDraft[];
  /** The photo that the drafts were cut out of. Each item keeps it among its photos. */
  originalPhoto?: StagedPhoto;
  /** The stored form that this save replaces. */
  formDraftId?: string;
}

interface RecordedPull {
  pullId: string;
  /** The item directly after this pull: `pullCount` is 1 for a new kind. */
  item: ItemSummary;
}

export interface RecordResult {
  series: Series;
  pulls: RecordedPull[];
  didCompleteSeries: boolean;
}

/** Records one pull per draft, atomically: all photo files first, then one transaction. */
export async function recordPulls(store: Store, batch: PullBatch): Promise<RecordResult> {
  const drafts: (PullDraft & { photoPath: string })[] = [];
  for (const draft of batch.drafts) {
    drafts.push({ ...draft, photoPath: await draft.photo.resolvePath() });
  }
  const originalPhotoPath = await batch.originalPhoto?.resolvePath();

  return store.write(async (db, createdAt) => {
    if (batch.formDraftId) await db.delete(formDrafts).where(eq(formDrafts.id, batch.formDraftId));
    const seriesBefore = await findOrInsertSeries(
      db,
      {
        name: batch.seriesName,
        defaultPrice: toSeriesPrice(batch.amount),
        totalKinds: batch.totalKinds,
      },
      createdAt,
    );
    const seriesId = seriesBefore.id;
    const sharedColumns = {
      date: batch.date,
      amount: batch.amount ?? seriesBefore.defaultPrice,
      ...toNoteColumns(batch.note),
      createdAt,
    };

    const recordedPulls: RecordedPull[] = [];
    const itemIdsByGroup = new Map<string, string>();
    const batchId = nanoid();
    for (const [index, draft] of drafts.entries()) {
      // The pulls of a batch have equal timestamps, so their ids carry their order.
      const pullId = `${batchId}${String(index).padStart(2, '0')}`;
      const { photoPath, rarityId, groupKey = pullId } = draft;
      const itemId =
        itemIdsByGroup.get(groupKey) ??
        (await findOrInsertItem(db, draft, { seriesId, photoPath, createdAt }));
      itemIdsByGroup.set(groupKey, itemId);
      if (rarityId !== undefined) {
        await db.update(items).set({ rarityId }).where(eq(items.id, itemId));
      }
      if (originalPhotoPath) await retainItemPhoto(db, itemId, originalPhotoPath);
      await db.insert(pulls).values({ id: pullId, itemId, photoPath, ...sharedColumns });
      recordedPulls.push({ pullId, item: await getItem(db, itemId) });
    }

    const series = await getSeries(db, seriesId);
    const didCompleteSeries = isComplete(series) && !isComplete(seriesBefore);
    return { series, pulls: recordedPulls, didCompleteSeries };
  });
}

/** Adds a pull dated today that copies the amount of the item's latest pull. */
export function addAnotherPull(store: Store, itemId: string): Promise<RecordedPull> {
  return store.write(async (db, createdAt) => {
    const { amount } = requireFirstRow(await listItemPulls(db, itemId, { offset: 0, limit: 1 }));
    const pullId = nanoid();
    const date = toCalendarDate(new Date(createdAt));
    await db.insert(pulls).values({ id: pullId, itemId, date, amount, createdAt });
    return { pullId, item: await getItem(db, itemId) };
  });
}

/** Reverts `addAnotherPull`. It asks for no confirmation, so it never deletes an item's last pull. */
export function undoAnotherPull(store: Store, pullId: string): Promise<void> {
  return store.write(async (db) => {
    const { item } = await getPullWithItem(db, pullId);
    if (item.pullCount > 1) await db.delete(pulls).where(eq(pulls.id, pullId));
  });
}
