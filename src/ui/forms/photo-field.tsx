import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppError } from '../../domain/errors';
import type { SourcePhoto } from '../../services';
import { AppButton } from '../components/buttons';
import { useAction } from '../hooks/use-action';
import { usePhotoSources } from '../hooks/use-photo-sources';
import { getErrorMessage } from '../strings/error-message';
import { layout, radius } from '../theme';
import { ErrorText } from './field';

interface PhotoFieldProps extends PropsWithChildren {
  preview: ReactNode;
  sourceError: AppError | null;
  onReplace(photo: SourcePhoto): void;
}

/** A photo preview beside the buttons that replace it. `children` are further buttons. */
export function PhotoField({
  preview,
  sourceError,
  onReplace,
  children,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const { takePhoto, pickPhoto } = usePhotoSources();

  function replacePhoto(requestPhoto: () => Promise<SourcePhoto | null>): void {
    action.run(async () => {
      const photo = await requestPhoto();
      if (photo) onReplace(photo);
    });
  }

  return (
    <View style={layout.stack}>
      <View style={layout.row}>
        <View style={styles.preview}>{preview}</View>
        <View style={styles.buttons}>
          <AppButton icon="camera-outline" onPress={() => replacePhoto(takePhoto)}>
            {t('forms.retake')}
          </AppButton>
          <AppButton icon="image-outline" onPress={() => replacePhoto(pickPhoto)}>
            {t('forms.replacePhoto')}
          </AppButton>
          {children}
        </View>
      </View>
      {sourceError && <ErrorText message={getErrorMessage(t, sourceError)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexShrink: 1,
    width: 132,
    aspectRatio: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  buttons: { alignItems: 'flex-start' },
});
