import { and, eq, exists, not, notInArray, type SQL } from 'drizzle-orm';
import type { FormDraft } from '../domain/pull-form';
import type { Db } from './database';
import { draftPhotos, drafts } from './schema';
import type { Store } from './store';

function hasPhotos(db: Db): SQL {
  return exists(db.select().from(draftPhotos).where(eq(draftPhotos.draftId, drafts.id)));
}

async function writeDraftPhotos(db: Db, { id: draftId, photoPaths }: FormDraft): Promise<void> {
  await db
    .delete(draftPhotos)
    .where(
      and(
        eq(draftPhotos.draftId, draftId),
        notInArray(draftPhotos.photoKey, Object.keys(photoPaths)),
      ),
    );
  const rows = Object.entries(photoPaths).map(([photoKey, photoPath]) => ({
    draftId,
    photoKey,
    photoPath,
  }));
  if (rows.length > 0) await db.insert(draftPhotos).values(rows).onConflictDoNothing();
}

/** Returns a draft without the rows whose photos had not been written when it was last saved. */
export async function findDraft(db: Db): Promise<FormDraft | null> {
  const [draft] = await db.select().from(drafts).where(hasPhotos(db)).limit(1);
  if (!draft) return null;
  const photos = await db.select().from(draftPhotos).where(eq(draftPhotos.draftId, draft.id));
  const photoPaths = Object.fromEntries(photos.map((photo) => [photo.photoKey, photo.photoPath]));
  const rows = draft.values.rows.filter((row) => row.photoKey in photoPaths);
  // With no row left, only the original photo exists, which Cut-out review can start from.
  const mode = rows.length === 0 ? 'cutout' : draft.values.mode;
  return { id: draft.id, values: { ...draft.values, mode, rows }, photoPaths };
}

/** Keeps the values of a resumed draft, whose row already exists. */
export function createDraft(store: Store, draft: FormDraft): Promise<void> {
  return store.database.runInTransaction(async (db) => {
    await db.delete(drafts).where(not(hasPhotos(db)));
    await db.insert(drafts).values({ id: draft.id, values: draft.values }).onConflictDoNothing();
    await writeDraftPhotos(db, draft);
  });
}

/** Does nothing once the draft is deleted, so a late autosave cannot revive a saved form. */
export function updateDraft(store: Store, draft: FormDraft): Promise<void> {
  return store.database.runInTransaction(async (db) => {
    const updatedRows = await db
      .update(drafts)
      .set({ values: draft.values })
      .where(eq(drafts.id, draft.id))
      .returning({ id: drafts.id });
    if (updatedRows.length > 0) await writeDraftPhotos(db, draft);
  });
}

export async function deleteDraft(store: Store, draftId: string): Promise<void> {
  await store.write((db) => db.delete(drafts).where(eq(drafts.id, draftId)));
}
