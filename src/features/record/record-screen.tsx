import { nanoid } from 'nanoid';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSourceFiles } from '../../data/staging';
import type { Store } from '../../data/store';
import { toCalendarDate } from '../../domain/dates';
import { MAX_PHOTOS_PER_PICK } from '../../domain/limits';
import { createPullRow, type FormDraft, type PullFormValues } from '../../domain/pull-form';
import type { ScreenProps } from '../../routes';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { createFormPhotos, type FormPhotos, FormPhotosContext } from './form-photos';
import { PullForm } from './pull-form';

type RecordScreenProps = ScreenProps<'Record' | 'CutoutReview'>;

/** Resumes the route's draft, or starts staging its photos for a new one. */
function openForm(
  store: Store,
  { name, params }: RecordScreenProps['route'],
): { photos: FormPhotos; draft: FormDraft } {
  const photos = createFormPhotos(store, params.draft?.photoPaths);
  if (params.draft) return { photos, draft: params.draft };

  const photoKeys = (params.photos ?? []).slice(0, MAX_PHOTOS_PER_PICK).map(photos.addPhoto);
  const photoValues: Pick<PullFormValues, 'mode' | 'originalPhotoKey' | 'rows'> =
    name === 'CutoutReview'
      ? { mode: 'cutout', originalPhotoKey: photoKeys[0] ?? null, rows: [] }
      : {
          mode: photoKeys.length > 1 ? 'bulk' : 'single',
          originalPhotoKey: null,
          rows: photoKeys.map((photoKey) => createPullRow(photoKey)),
        };
  const date = toCalendarDate(store.services.clock.getCurrentTime());
  const values = {
    ...photoValues,
    seriesName: params.seriesName ?? '',
    totalKinds: '',
    amount: '',
    date,
    note: '',
  };
  return { photos, draft: { id: nanoid(), values, photoPaths: {} } };
}

/** Record, Bulk register and Cut-out review: three modes of one form. */
export function RecordScreen({ route }: RecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { showNotice } = useFeedback();
  const [{ photos, draft }] = useState(() => openForm(store, route));
  useEffect(() => photos.releaseAll, [photos]);

  useEffect(() => {
    const omitted = route.params.photos?.slice(MAX_PHOTOS_PER_PICK) ?? [];
    if (omitted.length === 0) return;
    showNotice(t('record.photosOmitted', { maxCount: MAX_PHOTOS_PER_PICK, count: omitted.length }));
    void deleteSourceFiles(store, omitted);
  }, [route.params.photos, showNotice, store, t]);

  return (
    <FormPhotosContext value={photos}>
      <PullForm draft={draft} tracedSubjects={route.params.tracedSubjects} />
    </FormPhotosContext>
  );
}
