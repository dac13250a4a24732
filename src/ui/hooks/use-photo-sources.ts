import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../domain/errors';
import type { SourcePhoto } from '../../services';
import { useServices } from '../contexts';
import { useFeedback } from '../feedback/feedback-provider';

interface PhotoSources {
  /** Explains a denied permission itself and then resolves to null, as it does on cancel. */
  takePhoto(): Promise<SourcePhoto | null>;
  pickPhoto(): Promise<SourcePhoto | null>;
}

/** Run these through `useAction`: a second launch of the picker drops the first one's result. */
export function usePhotoSources(): PhotoSources {
  const { t } = useTranslation();
  const { camera, photoLibrary } = useServices();
  const { requestConfirmation } = useFeedback();

  return {
    async takePhoto() {
      try {
        return await camera.takePhoto();
      } catch (error) {
        if (!hasErrorCode(error, 'cameraDenied')) throw error;
        const shouldOpenSettings = await requestConfirmation({
          title: t('common.cameraDeniedTitle'),
          message: t('errors.cameraDenied'),
          confirmLabel: t('common.openSettings'),
        });
        if (shouldOpenSettings) await camera.openSystemSettings();
        return null;
      }
    },
    async pickPhoto() {
      const [photo] = await photoLibrary.pickPhotos(1);
      return photo ?? null;
    },
  };
}
