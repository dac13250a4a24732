import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { MAX_PHOTO_PIXELS } from '../../domain/limits';
import type { SourcePhoto } from '../../services';
import { useAppTheme } from '../theme';

/** Shows a picked photo that is not stored yet. */
export function SourcePreview({
  source,
  style,
}: {
  source: SourcePhoto;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={[{ overflow: 'hidden', backgroundColor: colors.surfaceVariant }, style]}>
      {source.width * source.height <= MAX_PHOTO_PIXELS && (
        <Image
          source={{ uri: source.uri }}
          accessibilityLabel={t('common.photoPreview')}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
