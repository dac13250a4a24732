import { eq } from 'drizzle-orm';
import { AppError } from '../domain/errors';
import { type EncodeOptions, encodePhoto } from '../photos/encoding';
import { writePhotoFiles } from '../photos/files';
import { createPhotoPath } from '../photos/paths';
import type { SourcePhoto } from '../services';
import { sweepCandidates } from './schema';
import type { Store } from './store';

/** A photo that is resized and written while its form is being filled in. */
export interface StagedPhoto {
  source: SourcePhoto;
  /** The error that no retry can fix, because `source` is unreadable or too large; else null. */
  sourceError: Promise<AppError | null>;
  /** Resolves to the stored path once the files exist. Retries when the last attempt failed. */
  resolvePath(): Promise<string>;
  /**
   * Call when the form closes, saved or not. Deletes the temporary source file, and the stored
   * files unless a row refers to them. Never rejects.
   */
  release(): Promise<void>;
}

/** Never rejects: a photo that stays 'staged' is released at the next start-up. */
export async function releasePhoto(store: Store, photoPath: string): Promise<void> {
  await store.database
    .run((db) =>
      db
        .update(sweepCandidates)
        .set({ state: 'released' })
        .where(eq(sweepCandidates.photoPath, photoPath)),
    )
    .catch(() => undefined);
  await store.sweep();
}

/** Writes `source` to app storage. The caller must pass the returned path to `releasePhoto`. */
export async function writeStagedPhoto(
  store: Store,
  source: SourcePhoto,
  options?: EncodeOptions,
): Promise<string> {
  let photoPath: string | undefined;
  try {
    const encoded = await encodePhoto(store.services, source, options);
    photoPath = createPhotoPath(encoded.format);
    // The candidate row precedes the files, so that a crash cannot leave an untracked file.
    const candidate = { photoPath, state: 'staged' } as const;
    await store.database.run((db) => db.insert(sweepCandidates).values(candidate));
    await writePhotoFiles(store.services.files, photoPath, encoded);
    return photoPath;
  } catch (cause) {
    if (photoPath !== undefined) await releasePhoto(store, photoPath);
    throw cause instanceof AppError ? cause : new AppError('photoWriteFailed', { cause });
  }
}

/** Never rejects: the system purges its temporary directory, so a failure needs no retry. */
export async function deleteSourceFiles(store: Store, sources: SourcePhoto[]): Promise<void> {
  await Promise.allSettled(sources.map(({ uri }) => store.services.files.deleteTemporaryFile(uri)));
}

/** Starts staging at once. A write failure is reported only by `resolvePath`, after its retry. */
export function stagePhoto(
  store: Store,
  source: SourcePhoto,
  onWritten?: (photoPath: string) => void,
): StagedPhoto {
  const abortController = new AbortController();

  async function writePhoto(): Promise<string> {
    const photoPath = await writeStagedPhoto(store, source, { signal: abortController.signal });
    onWritten?.(photoPath);
    return photoPath;
  }

  const firstAttempt = writePhoto();
  let stagedPath = firstAttempt.catch(() => null);

  return {
    source,
    sourceError: firstAttempt.then(
      () => null,
      (error: AppError) => (error.code === 'photoWriteFailed' ? null : error),
    ),
    resolvePath() {
      const attempt = stagedPath.then((photoPath) => photoPath ?? writePhoto());
      stagedPath = attempt.catch(() => null);
      return attempt;
    },
    async release() {
      // The queued photos of a discarded form must not delay those of the next form.
      abortController.abort();
      const photoPath = await stagedPath;
      if (photoPath !== null) await releasePhoto(store, photoPath);
      await deleteSourceFiles(store, [source]);
    },
  };
}

/** Wraps a photo of a stored draft. The draft's row keeps the file, and deleting it releases the file. */
export function restoreStagedPhoto(store: Store, photoPath: string): StagedPhoto {
  const { files } = store.services;
  return {
    source: { uri: files.getUri(photoPath), width: 0, height: 0 },
    sourceError: files
      .hasFile(photoPath)
      .then((isPresent) => (isPresent ? null : new AppError('photoUnreadable'))),
    resolvePath: async () => photoPath,
    release: async () => undefined,
  };
}
