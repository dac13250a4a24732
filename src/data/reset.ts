import { count, sql } from 'drizzle-orm';
import { type Db, requireFirstRow } from './database';
import { insertDefaults } from './defaults';
import { drafts, rarities, series, settings, shelves, sweepCandidates } from './schema';
import type { Store } from './store';

interface CollectionTotals {
  seriesCount: number;
  itemCount: number;
  pullCount: number;
  shelfCount: number;
  spend: number;
}

/** Counts what `deleteAllData` would delete. */
export async function getCollectionTotals(db: Db): Promise<CollectionTotals> {
  const rows = await db
    .select({
      seriesCount: count(),
      itemCount: sql<number>`coalesce(sum(${series.ownedKinds}), 0)`,
      pullCount: sql<number>`coalesce(sum(${series.pullCount}), 0)`,
      shelfCount: sql<number>`(select count(*) from ${shelves})`,
      spend: sql<number>`coalesce(sum(${series.spend}), 0)`,
    })
    .from(series);
  return requireFirstRow(rows);
}

/** Deleted rows stay readable in free pages and in the write-ahead log until this runs. */
async function eraseDeletedRows(db: Db): Promise<void> {
  await db.run(sql`vacuum`);
  await db.run(sql`pragma wal_checkpoint(truncate)`);
}

/** Much faster than sweeping the photos one by one. */
async function deleteAllPhotos(store: Store): Promise<void> {
  await store.services.files.deleteAllFiles();
  await store.database.run((db) => db.delete(sweepCandidates));
}

/** Rejects only when nothing was deleted. */
export async function deleteAllData(store: Store): Promise<void> {
  await store.commit(async (db) => {
    // The remaining tables cascade from these.
    for (const table of [drafts, shelves, series, rarities, settings]) await db.delete(table);
    await db.update(sweepCandidates).set({ state: 'released' });
    await insertDefaults(db);
  });
  // If these fail, the next sweep deletes the photos, and temporary files expire.
  await Promise.allSettled([deleteAllPhotos(store), store.services.images.clearCaches()]);
  // Last, because on a full disk it needs the space that the photos occupied.
  await store.database.run(eraseDeletedRows).catch(() => undefined);
}
