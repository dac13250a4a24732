import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { deleteSourceFiles } from '../../data/staging';
import { AppError } from '../../domain/errors';
import { createPullRow, type PullFormValues } from '../../domain/pull-form';
import type { SourcePhoto, Subject } from '../../services';
import { AppButton } from '../../ui/components/buttons';
import { Caption } from '../../ui/components/caption';
import { Panel } from '../../ui/components/panel';
import { useServices, useStore } from '../../ui/contexts';
import { useAction } from '../../ui/hooks/use-action';
import { usePhotoSources } from '../../ui/hooks/use-photo-sources';
import { getErrorMessage } from '../../ui/strings/error-message';
import { layout } from '../../ui/theme';
import { useFormPhoto, useFormPhotos } from './form-photos';
import { SubjectOutlines } from './subject-outlines';
import { TraceButton } from './trace-button';

interface CutoutSourceProps {
  photoKey: string;
  onSubjectsFound(subjects: Subject[]): void;
}

function NoSubjectsPanel({
  photoKey,
  message,
}: {
  photoKey: string;
  message: string;
}): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<PullFormValues>();
  const photos = useFormPhotos();
  const action = useAction();
  const { takePhoto, pickPhoto } = usePhotoSources();

  function replacePhoto(source: SourcePhoto | null): void {
    if (source) setValue('originalPhotoKey', photos.addPhoto(source));
  }

  function keepWholePhoto(): void {
    setValue('rows', [createPullRow(photoKey)]);
    setValue('originalPhotoKey', null);
    setValue('mode', 'single');
  }

  return (
    <Panel>
      <Text role="alert" variant="bodyLarge">
        {message}
      </Text>
      <View style={layout.wrappingRow}>
        <AppButton
          mode="contained-tonal"
          icon="image-outline"
          onPress={() => action.run(() => pickPhoto().then(replacePhoto))}
        >
          {t('record.retry')}
        </AppButton>
        <AppButton
          icon="camera-outline"
          onPress={() => action.run(() => takePhoto().then(replacePhoto))}
        >
          {t('forms.retake')}
        </AppButton>
      </View>
      <AppButton mode="outlined" onPress={keepWholePhoto}>
        {t('record.keepWholePhoto')}
      </AppButton>
    </Panel>
  );
}

/** Detects the subjects of the photo on mount, unless a restored draft already has its rows. */
export function CutoutSource({ photoKey, onSubjectsFound }: CutoutSourceProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const { cutout } = useServices();
  const { staged, photoPath } = useFormPhoto(photoKey);
  const rows = useWatch<PullFormValues, 'rows'>({ name: 'rows' });
  const [isDetecting, setIsDetecting] = useState(rows.length === 0);
  const [error, setError] = useState<AppError | null>(null);
  const handleSubjects = useEffectEvent(onSubjectsFound);

  useEffect(() => {
    if (!isDetecting) return;
    let isCancelled = false;
    staged
      .resolvePath()
      .then((path) => cutout.cutOutSubjects(store.services.files.getUri(path)))
      .then((subjects) =>
        isCancelled ? deleteSourceFiles(store, subjects) : handleSubjects(subjects),
      )
      .catch((cause: unknown) =>
        setError(cause instanceof AppError ? cause : new AppError('cutoutFailed', { cause })),
      )
      .finally(() => setIsDetecting(false));
    return () => {
      isCancelled = true;
    };
  }, [isDetecting, staged, cutout, store]);

  return (
    <>
      <SubjectOutlines photoPath={photoPath} rows={rows} />
      {!isDetecting && rows.length === 0 && (
        <NoSubjectsPanel
          photoKey={photoKey}
          message={error ? getErrorMessage(t, error) : t('record.noSubjects')}
        />
      )}
      <View style={[layout.wrappingRow, layout.center]}>
        {isDetecting && <ActivityIndicator accessibilityLabel={t('record.detecting')} />}
        <Caption>{isDetecting ? t('record.detecting') : t('record.traceHint')}</Caption>
        {!isDetecting && <TraceButton photoKey={photoKey} />}
      </View>
    </>
  );
}
