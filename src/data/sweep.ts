import { eq, exists, inArray, or, sql } from 'drizzle-orm';
import { deletePhotoFiles } from '../photos/files';
import type { FileService } from '../services';
import type { Database, Db } from './database';
import { draftPhotos, itemPhotos, items, pulls, shelves, sweepCandidates } from './schema';

const BATCH_SIZE = 20;

/** Every column that refers to a photo. Each one needs release triggers in a migration. */
const PHOTO_COLUMNS = [
  items.photoPath,
  pulls.photoPath,
  itemPhotos.photoPath,
  shelves.backgroundRef,
  draftPhotos.photoPath,
];

function listReleasedPhotos(db: Db): Promise<{ photoPath: string; isReferenced: boolean }[]> {
  const references = PHOTO_COLUMNS.map((column) =>
    exists(db.select({ column }).from(column.table).where(eq(column, sweepCandidates.photoPath))),
  );
  return db
    .select({
      photoPath: sweepCandidates.photoPath,
      isReferenced: sql`${or(...references)}`.mapWith(Boolean),
    })
    .from(sweepCandidates)
    .where(eq(sweepCandidates.state, 'released'))
    .limit(BATCH_SIZE);
}

export async function hasSweepCandidates(db: Db): Promise<boolean> {
  return (await db.select().from(sweepCandidates).limit(1)).length > 0;
}

/** Call at start-up, when no form is open: photos staged by an earlier process have no owner. */
export async function releaseStagedPhotos(db: Db): Promise<void> {
  await db
    .update(sweepCandidates)
    .set({ state: 'released' })
    .where(eq(sweepCandidates.state, 'staged'))
    // A full disk must not prevent the collection from opening. The next start-up retries.
    .catch(() => undefined);
}

/** Returns the number of candidates processed. */
async function sweepBatch(db: Db, files: FileService): Promise<number> {
  const candidates = await listReleasedPhotos(db);
  if (candidates.length === 0) return 0;
  for (const { photoPath, isReferenced } of candidates) {
    if (!isReferenced) await deletePhotoFiles(files, photoPath);
  }
  const photoPaths = candidates.map((candidate) => candidate.photoPath);
  await db.delete(sweepCandidates).where(inArray(sweepCandidates.photoPath, photoPaths));
  return candidates.length;
}

/**
 * Deletes the files of released photos that no row refers to. It never lists a directory. A batch
 * holds the database queue, so no reference can change between its check and its deletion.
 */
export async function sweepPhotos(database: Database, files: FileService): Promise<void> {
  let processedCount = BATCH_SIZE;
  while (processedCount === BATCH_SIZE) {
    processedCount = await database.run((db) => sweepBatch(db, files));
  }
}
