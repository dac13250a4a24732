import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { AppError } from '../domain/errors';
import { toNameKey } from '../domain/names';
import { type Db, requireFirstRow } from './database';
import { series } from './schema';
import { RECENT_SERIES_FIRST } from './series-clauses';
import { getSettings } from './settings';
import type { Store } from './store';
import { containsText, toNameColumns } from './text-columns';

export type Series = typeof series.$inferSelect;

interface SeriesValues {
  name: string;
  /** Null selects the default price in Settings. */
  defaultPrice: number | null;
  totalKinds: number | null;
}

export async function getSeries(db: Db, seriesId: string): Promise<Series> {
  return requireFirstRow(await db.select().from(series).where(eq(series.id, seriesId)));
}

export async function findSeriesByName(db: Db, name: string): Promise<Series | null> {
  const [row] = await db
    .select()
    .from(series)
    .where(eq(series.nameKey, toNameKey(name)));
  return row ?? null;
}

/** Lists the most recently recorded series whose names contain `searchText`. */
export function listRecentSeries(db: Db, searchText: string, limit: number): Promise<Series[]> {
  return db
    .select()
    .from(series)
    .where(containsText(series.searchKey, searchText))
    .orderBy(...RECENT_SERIES_FIRST)
    .limit(limit);
}

/** `values.defaultPrice` and `values.totalKinds` apply only when the series is created. */
export async function findOrInsertSeries(
  db: Db,
  values: SeriesValues,
  timestamp: string,
): Promise<Series> {
  const existing = await findSeriesByName(db, values.name);
  if (existing) return existing;
  const row = {
    id: nanoid(),
    ...toNameColumns(values.name),
    defaultPrice: values.defaultPrice ?? (await getSettings(db)).defaultPrice,
    totalKinds: values.totalKinds,
    createdAt: timestamp,
    lastRecordedAt: timestamp,
  };
  return requireFirstRow(await db.insert(series).values(row).returning());
}

export function createSeries(store: Store, values: SeriesValues): Promise<Series> {
  return store.write(async (db, timestamp) => {
    if (await findSeriesByName(db, values.name)) throw new AppError('seriesNameTaken');
    return findOrInsertSeries(db, values, timestamp);
  });
}

export function updateSeries(
  store: Store,
  seriesId: string,
  values: SeriesValues & Pick<Series, 'coverItemId'>,
): Promise<void> {
  return store.write(async (db) => {
    const conflict = await findSeriesByName(db, values.name);
    if (conflict && conflict.id !== seriesId) throw new AppError('seriesNameTaken');
    const changes = {
      ...toNameColumns(values.name),
      defaultPrice: values.defaultPrice ?? (await getSettings(db)).defaultPrice,
      totalKinds: values.totalKinds,
      coverItemId: values.coverItemId,
    };
    await db.update(series).set(changes).where(eq(series.id, seriesId));
  });
}

export async function deleteSeries(store: Store, seriesId: string): Promise<void> {
  await store.write((db) => db.delete(series).where(eq(series.id, seriesId)));
}
