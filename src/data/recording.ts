import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { isComplete } from '../domain/completion';
import { toCalendarDate } from '../domain/dates';
import { toSeriesPrice } from '../domain/money';
import { requireFirstRow } from './database';
import { findOrInsertItem, getItem, type ItemSummary, type ItemTarget } from './items';
import { getPullWithItem, listItemPulls, type PullValues } from './pulls';
import { items, pulls } from './schema';
import { findOrInsertSeries, getSeries, type Series } from './series';
import type { StagedPhoto } from './staging';
import type { Store } from './store';
import { toNoteColumns } from './text-columns';

export interface PullDraft extends ItemTarget {
  photo: StagedPhoto;
  /** Undefined leaves the rarity of an existing item unchanged. */
  rarityId?: string | null;
}

export interface PullBatch extends PullValues {
  seriesName: string;
  /** Applies only when the series is new. */
  totalKinds: number | null;
  drafts: PullDraft[];
}

export interface RecordedPull {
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

  return store.write(async (db, createdAt) => {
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
    for (const { photoPath, rarityId, ...target } of drafts) {
      const itemId = await findOrInsertItem(db, target, { seriesId, photoPath, createdAt });
      if (rarityId !== undefined)
        await db.update(items).set({ rarityId }).where(eq(items.id, itemId));
      const pullId = nanoid();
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
