import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid';
import { AppError } from '../domain/errors';
import type { Db } from './database';
import { findItemByName } from './items';
import { missingKinds } from './schema';
import type { Store } from './store';
import { toNameColumns } from './text-columns';

export type MissingKind = typeof missingKinds.$inferSelect;

export function listMissingKinds(db: Db, seriesId: string): Promise<MissingKind[]> {
  return db
    .select()
    .from(missingKinds)
    .where(eq(missingKinds.seriesId, seriesId))
    .orderBy(missingKinds.createdAt);
}

/** Inserts a missing kind when `kindId` is null. */
export function saveMissingKind(
  store: Store,
  kindId: string | null,
  { seriesId, name, isOnWishlist }: Pick<MissingKind, 'seriesId' | 'name' | 'isOnWishlist'>,
): Promise<void> {
  return store.write(async (db, createdAt) => {
    const values = { ...toNameColumns(name), isOnWishlist };
    const others = (await listMissingKinds(db, seriesId)).filter((kind) => kind.id !== kindId);
    const conflict =
      others.find((kind) => kind.nameKey === values.nameKey) ??
      (await findItemByName(db, seriesId, name));
    if (conflict) throw new AppError('itemNameTaken', { parameters: { name: conflict.name } });

    if (kindId === null) {
      await db.insert(missingKinds).values({ id: nanoid(), seriesId, createdAt, ...values });
    } else {
      await db.update(missingKinds).set(values).where(eq(missingKinds.id, kindId));
    }
  });
}

export async function deleteMissingKind(store: Store, kindId: string): Promise<void> {
  await store.write((db) => db.delete(missingKinds).where(eq(missingKinds.id, kindId)));
}
