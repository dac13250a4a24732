import pLimit from 'p-limit';
import { useEffect } from 'react';
import { createDraft, updateDraft } from '../../data/drafts';
import type { FormDraft } from '../../domain/pull-form';
import { useStore } from '../../ui/contexts';
import { useFormPhotos } from './form-photos';
import type { PullFormControls } from './use-pull-form';

/** Stores the form after every change. Failures stay silent, because Save reports a full disk. */
export function useDraftAutosave(
  draftId: string,
  { getValues, subscribe }: PullFormControls,
): void {
  const store = useStore();
  const photos = useFormPhotos();

  useEffect(() => {
    const enqueue = pLimit(1);

    function readDraft(): FormDraft {
      const values = getValues();
      const photoPaths: FormDraft['photoPaths'] = {};
      for (const photoKey of [values.originalPhotoKey, ...values.rows.map((row) => row.photoKey)]) {
        const photoPath = photoKey && photos.getPhoto(photoKey).photoPath;
        if (photoPath) photoPaths[photoKey] = photoPath;
      }
      return { id: draftId, values, photoPaths };
    }

    function scheduleUpdate(): void {
      // A queued update reads the latest values when it runs, so one is enough.
      if (enqueue.pendingCount > 0) return;
      enqueue(() => updateDraft(store, readDraft())).catch(() => undefined);
    }

    createDraft(store, readDraft()).catch(() => undefined);
    const unsubscribeForm = subscribe({ formState: { values: true }, callback: scheduleUpdate });
    const unsubscribePhotos = photos.subscribe(scheduleUpdate);
    return () => {
      unsubscribeForm();
      unsubscribePhotos();
    };
  }, [store, photos, draftId, getValues, subscribe]);
}
