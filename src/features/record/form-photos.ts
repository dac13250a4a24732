import { nanoid } from 'nanoid';
import { createContext, useSyncExternalStore } from 'react';
import { restoreStagedPhoto, type StagedPhoto, stagePhoto } from '../../data/staging';
import type { Store } from '../../data/store';
import type { AppError } from '../../domain/errors';
import type { SourcePhoto } from '../../services';
import { useRequiredContext } from '../../ui/contexts';

export interface FormPhoto {
  staged: StagedPhoto;
  isPending: boolean;
  /** Null until the files are written. */
  photoPath: string | null;
  sourceError: AppError | null;
}

/** The staged photos of one form, by photo key. */
export interface FormPhotos {
  /** Starts staging `source` and returns its key. */
  addPhoto(source: SourcePhoto): string;
  getPhoto(photoKey: string): FormPhoto;
  subscribe(listener: () => void): () => void;
  releaseAll(): void;
}

export function createFormPhotos(
  store: Store,
  draftPhotoPaths: Record<string, string> = {},
): FormPhotos {
  const photos = new Map<string, FormPhoto>();
  const listeners = new Set<() => void>();

  function getPhoto(photoKey: string): FormPhoto {
    const photo = photos.get(photoKey);
    if (!photo) throw new Error(`Unknown photoKey ${photoKey}`);
    return photo;
  }

  function updatePhoto(photoKey: string, changes: Partial<FormPhoto>): void {
    photos.set(photoKey, { ...getPhoto(photoKey), ...changes });
    listeners.forEach((listener) => listener());
  }

  function trackPhoto(photoKey: string, staged: StagedPhoto, photoPath: string | null): void {
    photos.set(photoKey, { staged, photoPath, isPending: true, sourceError: null });
    void staged.sourceError.then((sourceError) =>
      updatePhoto(photoKey, { isPending: false, sourceError }),
    );
  }

  for (const [photoKey, photoPath] of Object.entries(draftPhotoPaths)) {
    trackPhoto(photoKey, restoreStagedPhoto(store, photoPath), photoPath);
  }

  return {
    getPhoto,
    addPhoto(source) {
      const photoKey = nanoid();
      const staged = stagePhoto(store, source, (photoPath) => updatePhoto(photoKey, { photoPath }));
      trackPhoto(photoKey, staged, null);
      return photoKey;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    releaseAll: () => photos.forEach((photo) => void photo.staged.release()),
  };
}

export const FormPhotosContext = createContext<FormPhotos | null>(null);

export function useFormPhotos(): FormPhotos {
  return useRequiredContext(FormPhotosContext);
}

export function useFormPhoto(photoKey: string): FormPhoto {
  const photos = useFormPhotos();
  return useSyncExternalStore(photos.subscribe, () => photos.getPhoto(photoKey));
}
