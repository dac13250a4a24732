import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteDraft } from '../../data/drafts';
import type { FormDraft } from '../../domain/pull-form';
import type { Subject } from '../../services';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { FormScreen } from '../../ui/forms/form-screen';
import { NoteField } from '../../ui/forms/note-field';
import { useFormLifecycle } from '../../ui/forms/use-form-lifecycle';
import { BudgetWarning } from './budget-warning';
import { CutoutSource } from './cutout-source';
import { useFormPhotos } from './form-photos';
import { RowList } from './row-list';
import { savePullForm } from './save-pull-form';
import { PullFields, SeriesFields } from './shared-fields';
import { SingleItemFields, SinglePhotoField } from './single-fields';
import { StagingProgress } from './staging-progress';
import { useDraftAutosave } from './use-draft-autosave';
import { type ParsedPullForm, usePullForm } from './use-pull-form';
import { useResultAnnouncer } from './use-result-announcer';
import { useSubjectRows } from './use-subject-rows';

interface PullFormProps {
  draft: FormDraft;
  tracedSubjects: Subject[] | undefined;
}

export function PullForm({ draft, tracedSubjects }: PullFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const photos = useFormPhotos();
  const { showError } = useFeedback();
  const announceResult = useResultAnnouncer();
  const form = usePullForm(draft.values);
  const [mode, originalPhotoKey] = useWatch({
    control: form.control,
    name: ['mode', 'originalPhotoKey'],
  });
  const addSubjects = useSubjectRows(form);
  // A photo alone is unsaved input: a camera shot exists nowhere else.
  const lifecycle = useFormLifecycle(true, () => deleteDraft(store, draft.id).catch(showError));
  useDraftAutosave(draft.id, form);

  const handleTracedSubjects = useEffectEvent(addSubjects);
  useEffect(() => {
    if (tracedSubjects) handleTracedSubjects(tracedSubjects);
  }, [tracedSubjects]);

  async function submitForm(values: ParsedPullForm): Promise<void> {
    announceResult(await savePullForm(store, photos, draft.id, values));
    lifecycle.finish();
  }

  return (
    <FormScreen
      title={t(`record.titles.${mode}`)}
      form={form}
      lifecycle={lifecycle}
      status={
        <>
          <BudgetWarning />
          {mode !== 'single' && <StagingProgress />}
        </>
      }
      onSubmit={submitForm}
    >
      {mode === 'single' && <SinglePhotoField />}
      {mode === 'cutout' && originalPhotoKey !== null && (
        <CutoutSource
          key={originalPhotoKey}
          photoKey={originalPhotoKey}
          onSubjectsFound={addSubjects}
        />
      )}
      <SeriesFields />
      {mode === 'single' && <SingleItemFields />}
      <PullFields amountLabel={mode === 'single' ? t('forms.amount') : t('record.amountEach')} />
      {mode !== 'single' && <RowList />}
      <NoteField />
    </FormScreen>
  );
}
