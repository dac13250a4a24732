import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FAB, Modal, Portal } from 'react-native-paper';
import { MAX_PHOTOS_PER_PICK } from '../../domain/limits';
import { useServices } from '../contexts';
import { useFeedback } from '../feedback/feedback-provider';
import { useAction } from '../hooks/use-action';
import { usePhotoSources } from '../hooks/use-photo-sources';
import { radius, spacing, useAppTheme } from '../theme';

/** The floating + button and its menu. `seriesName` prefills the form that it opens. */
export function AddPullButton({ seriesName }: { seriesName?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const action = useAction();
  const { photoLibrary, cutout } = useServices();
  const { dismissNotice } = useFeedback();
  const { takePhoto, pickPhoto } = usePhotoSources();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function openCamera(): Promise<void> {
    const photo = await takePhoto();
    if (photo) navigation.navigate('Record', { photos: [photo], seriesName });
  }

  async function openPhotos(): Promise<void> {
    const photos = await photoLibrary.pickPhotos(MAX_PHOTOS_PER_PICK);
    if (photos.length > 0) navigation.navigate('Record', { photos, seriesName });
  }

  async function openCutout(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) navigation.navigate('CutoutReview', { photos: [photo], seriesName });
  }

  const menuItems = [
    { icon: 'camera', label: t('common.camera'), task: openCamera },
    { icon: 'image-multiple', label: t('common.photos'), task: openPhotos },
  ];
  if (cutout.isSupported())
    menuItems.push({ icon: 'content-cut', label: t('common.cutOut'), task: openCutout });

  return (
    <>
      <FAB
        icon="plus"
        accessibilityLabel={t('common.addPull')}
        color={colors.onPrimary}
        style={[styles.button, styles.round, { backgroundColor: colors.primary }]}
        onPress={() => {
          dismissNotice();
          setIsMenuOpen(true);
        }}
      />
      {isMenuOpen && (
        <Portal>
          <Modal
            visible
            overlayAccessibilityLabel={t('common.cancel')}
            style={styles.menuContainer}
            contentContainerStyle={styles.menu}
            onDismiss={() => setIsMenuOpen(false)}
          >
            {menuItems.map(({ icon, label, task }) => (
              <FAB
                key={icon}
                icon={icon}
                label={label}
                labelMaxFontSizeMultiplier={1.5}
                variant="surface"
                style={styles.round}
                onPress={() => {
                  setIsMenuOpen(false);
                  action.run(task);
                }}
              />
            ))}
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  round: { borderRadius: radius.full },
  menuContainer: {
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    paddingRight: spacing.md,
    paddingBottom: 76,
  },
  // Reversed, so that the first item opens under the thumb.
  menu: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: spacing.sm,
    shadowOpacity: 0,
  },
});
