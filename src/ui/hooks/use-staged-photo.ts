import { useEffect, useRef, useState } from 'react';
import { type StagedPhoto, stagePhoto } from '../../data/staging';
import type { AppError } from '../../domain/errors';
import type { SourcePhoto } from '../../services';
import { useStore } from '../contexts';

interface PhotoStaging {
  getStagedPhoto(): StagedPhoto;
  sourceError: AppError | null;
}

/** Stages `source` in the background, and releases it when it changes or the form unmounts. */
export function useStagedPhoto(source: SourcePhoto | null): PhotoStaging {
  const store = useStore();
  const stagedPhoto = useRef<StagedPhoto | null>(null);
  const [failure, setFailure] = useState<{ source: SourcePhoto; error: AppError } | null>(null);

  useEffect(() => {
    if (source === null) return;
    const photo = stagePhoto(store, source);
    stagedPhoto.current = photo;
    void photo.sourceError.then((error) => error && setFailure({ source, error }));
    return () => void photo.release();
  }, [store, source]);

  return {
    sourceError: failure?.source === source ? failure.error : null,
    getStagedPhoto() {
      if (stagedPhoto.current === null)
        throw new Error('getStagedPhoto requires a non-null source');
      return stagedPhoto.current;
    },
  };
}
