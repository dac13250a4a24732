import { type ReactElement, useSyncExternalStore } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PullFormValues } from '../../domain/pull-form';
import { Caption } from '../../ui/components/caption';
import { Meter } from '../../ui/components/completion-bar';
import { brandColors, layout } from '../../ui/theme';
import { type FormPhoto, useFormPhotos } from './form-photos';

export function StagingProgress(): ReactElement | null {
  const { t } = useTranslation();
  const photos = useFormPhotos();
  const { isSubmitting } = useFormState();
  const rows = useWatch<PullFormValues, 'rows'>({ name: 'rows' });
  // Save retries the photos whose write failed, so they count as unfinished again.
  const isFinished = (photo: FormPhoto): boolean =>
    isSubmitting ? photo.photoPath !== null || photo.sourceError !== null : !photo.isPending;
  const finishedCount = useSyncExternalStore(
    photos.subscribe,
    () => rows.filter((row) => isFinished(photos.getPhoto(row.photoKey))).length,
  );
  if (finishedCount === rows.length) return null;

  const label = t('record.progress', { finishedCount, photoCount: rows.length });
  return (
    <View accessible role="progressbar" aria-label={label} style={layout.stack}>
      <Caption maxFontSizeMultiplier={1.3}>{label}</Caption>
      <Meter percent={(finishedCount * 100) / rows.length} color={brandColors.coral} />
    </View>
  );
}
