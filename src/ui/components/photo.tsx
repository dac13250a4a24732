import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from 'react-native-paper';
import { restoreThumbnail } from '../../photos/files';
import { getThumbnailPath, isCutoutPath } from '../../photos/paths';
import { useServices } from '../contexts';
import { layout, useAppTheme } from '../theme';

interface PhotoProps {
  photoPath: string;
  /** Shows the whole photo at full resolution instead of a cropped thumbnail. */
  isFullSize?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows a stored photo. It regenerates a missing thumbnail, and marks a missing photo. */
export function Photo({ photoPath, isFullSize = false, style }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const services = useServices();
  // Keyed by photoPath, because a list recycles this component for other photos.
  const [fallback, setFallback] = useState<{ photoPath: string; path: string | null } | null>(null);
  const isFallback = fallback?.photoPath === photoPath;
  const preferredPath = isFullSize ? photoPath : getThumbnailPath(photoPath);
  const path = isFallback ? fallback.path : preferredPath;
  const isCutout = isCutoutPath(photoPath);

  async function handleLoadError(): Promise<void> {
    const canRestore = !isFullSize && !isFallback;
    setFallback({
      photoPath,
      path: canRestore ? await restoreThumbnail(services, photoPath) : null,
    });
  }

  return (
    <View style={[layout.center, styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {path === null ? (
        <View accessible role="img" aria-label={t('common.photoMissing')}>
          <Icon source="image-off-outline" size={28} color={colors.onSurfaceVariant} />
        </View>
      ) : (
        <Image
          // A restored thumbnail has the same URI, so only a remount reloads it.
          key={String(isFallback)}
          source={{ uri: services.files.getUri(path) }}
          recyclingKey={photoPath}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={isCutout || isFullSize ? 'contain' : 'cover'}
          style={isCutout ? styles.cutout : StyleSheet.absoluteFill}
          onError={handleLoadError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  cutout: { position: 'absolute', top: '8%', right: '8%', bottom: '8%', left: '8%' },
});
