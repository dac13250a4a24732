import { type Db, requireFirstRow } from './database';
import { settings } from './schema';
import type { Store } from './store';

export type Settings = Omit<typeof settings.$inferSelect, 'id'>;

export async function getSettings(db: Db): Promise<Settings> {
  return requireFirstRow(await db.select().from(settings));
}

export async function updateSettings(store: Store, changes: Partial<Settings>): Promise<void> {
  await store.write((db) => db.update(settings).set(changes));
}
