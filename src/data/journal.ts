import { asc, between, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { getDateRange, type Period } from '../domain/periods';
import type { Db, Page } from './database';
import type { Item } from './items';
import { isNewPull } from './new-pull';
import { NEWEST_PULL_FIRST, type Pull } from './pulls';
import { items, pulls, series } from './schema';

const EXPORT_BATCH_SIZE = 2000;
const OLDEST_PULL_FIRST = [asc(pulls.date), asc(pulls.createdAt), asc(pulls.id)];

export interface JournalPull extends Pick<Pull, 'date' | 'amount' | 'note'> {
  seriesName: string;
  item: Pick<Item, 'name' | 'unnamedNumber'>;
}

export interface JournalEntry extends JournalPull, Pick<Pull, 'id' | 'itemId'> {
  /** The pull's own photo, or else its item's main photo. */
  photoPath: string;
  isNew: boolean;
  /** Covers all pulls of `date`, including those on other pages. */
  dayTotals: { pullCount: number; spend: number };
}

const JOURNAL_PULL_COLUMNS = {
  date: pulls.date,
  amount: pulls.amount,
  note: pulls.note,
  seriesName: series.name,
  item: { name: items.name, unnamedNumber: items.unnamedNumber },
};

// The subquery reads only pulls_by_date, so the rows that the offset skips are never joined.
function matchPage(db: Db, period: Period, order: SQL[], page: Page): SQL {
  const range = getDateRange(period);
  const rowId = sql`pulls.rowid`;
  const pageRowIds = db
    .select({ rowId })
    .from(pulls)
    .where(between(pulls.date, range.start, range.end))
    .orderBy(...order)
    .limit(page.limit)
    .offset(page.offset);
  return inArray(rowId, pageRowIds);
}

/** Lists one page of the pulls in `period`, newest first. */
export async function listJournalEntries(
  db: Db,
  period: Period,
  page: Page,
): Promise<JournalEntry[]> {
  const rows = await db
    .select({
      ...JOURNAL_PULL_COLUMNS,
      id: pulls.id,
      itemId: pulls.itemId,
      photoPath: sql<string>`coalesce(${pulls.photoPath}, ${items.photoPath})`,
      isNew: isNewPull,
    })
    .from(pulls)
    .innerJoin(items, eq(items.id, pulls.itemId))
    .innerJoin(series, eq(series.id, items.seriesId))
    .where(matchPage(db, period, NEWEST_PULL_FIRST, page))
    .orderBy(...NEWEST_PULL_FIRST);

  const days = await db
    .select({ date: pulls.date, pullCount: count(), spend: sql<number>`sum(${pulls.amount})` })
    .from(pulls)
    .where(inArray(pulls.date, [...new Set(rows.map((row) => row.date))]))
    .groupBy(pulls.date)
    .orderBy(desc(pulls.date));

  return days.flatMap(({ date, ...dayTotals }) =>
    rows.filter((row) => row.date === date).map((row) => ({ ...row, dayTotals })),
  );
}

/**
 * Passes all pulls in `period` to `onBatch`, oldest first. Batches are non-empty and bounded, so
 * that a large export never blocks the JavaScript thread for long.
 */
export async function readJournalBatches(
  db: Db,
  period: Period,
  onBatch: (batch: JournalPull[]) => void,
): Promise<void> {
  for (let offset = 0; ; offset += EXPORT_BATCH_SIZE) {
    const batch = await db
      .select(JOURNAL_PULL_COLUMNS)
      .from(pulls)
      .innerJoin(items, eq(items.id, pulls.itemId))
      .innerJoin(series, eq(series.id, items.seriesId))
      .where(matchPage(db, period, OLDEST_PULL_FIRST, { offset, limit: EXPORT_BATCH_SIZE }))
      .orderBy(...OLDEST_PULL_FIRST);
    if (batch.length === 0) return;
    onBatch(batch);
  }
}
