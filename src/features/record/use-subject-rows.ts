import { useTranslation } from 'react-i18next';
import { deleteSourceFiles } from '../../data/staging';
import { MAX_SUBJECTS_PER_PHOTO } from '../../domain/limits';
import { createPullRow } from '../../domain/pull-form';
import { selectSubjects } from '../../domain/subjects';
import type { Subject } from '../../services';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { useFormPhotos } from './form-photos';
import type { PullFormControls } from './use-pull-form';

/** Returns a function that turns detected or traced subjects into rows of the form. */
export function useSubjectRows({
  getValues,
  setValue,
}: PullFormControls): (subjects: Subject[]) => void {
  const { t } = useTranslation();
  const store = useStore();
  const photos = useFormPhotos();
  const { showNotice } = useFeedback();

  return (subjects) => {
    const { mode, rows, originalPhotoKey } = getValues();
    const existingRows = mode === 'cutout' ? rows : [];
    const freeCount = Math.max(
      0,
      MAX_SUBJECTS_PER_PHOTO - existingRows.filter((row) => row.isIncluded).length,
    );
    const selected = selectSubjects(subjects, freeCount);
    const omitted = subjects.filter((subject) => !selected.includes(subject));
    if (omitted.length > 0) {
      showNotice(
        t('record.subjectsOmitted', { maxCount: MAX_SUBJECTS_PER_PHOTO, count: omitted.length }),
      );
      void deleteSourceFiles(store, omitted);
    }
    const newRows = selected.map((subject) =>
      createPullRow(photos.addPhoto(subject), subject.bounds),
    );

    const [singleRow] = rows;
    const [firstNewRow] = newRows;
    if (mode === 'single' && singleRow && firstNewRow) {
      const { photoKey, name, itemId, rarityId } = singleRow;
      newRows[0] = { ...firstNewRow, name, itemId, rarityId };
      setValue('originalPhotoKey', originalPhotoKey ?? photoKey);
      if (newRows.length > 1) setValue('mode', 'bulk');
    }
    if (newRows.length > 0) setValue('rows', [...existingRows, ...newRows]);
  };
}
