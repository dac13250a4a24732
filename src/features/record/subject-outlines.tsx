import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { PullRow } from '../../domain/pull-form';
import type { Rect } from '../../services';
import { useServices } from '../../ui/contexts';
import { brandColors, radius, useAppTheme } from '../../ui/theme';
import { RowNumber } from './row-photo';

const MAX_HEIGHT = 300;

function toPositionStyle({ x, y, width, height }: Rect): ViewStyle {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

/** Shows the original photo with each row's subject outlined and numbered. */
export function SubjectOutlines({
  photoPath,
  rows,
}: {
  photoPath: string | null;
  rows: PullRow[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { files } = useServices();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.photoPreview')}
      style={[
        styles.frame,
        { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio, backgroundColor: colors.surfaceVariant },
      ]}
    >
      {photoPath !== null && (
        <Image
          source={{ uri: files.getUri(photoPath) }}
          accessibilityLabel=""
          cachePolicy="none"
          style={styles.photo}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      )}
      {rows.map(
        ({ photoKey, bounds, isIncluded }, index) =>
          bounds && (
            <View
              key={photoKey}
              testID="subject-outline"
              style={[styles.outline, toPositionStyle(bounds), !isIncluded && styles.excluded]}
            >
              <View style={styles.number}>
                <RowNumber index={index} />
              </View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', borderRadius: radius.lg },
  photo: { flex: 1, borderRadius: radius.lg },
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: brandColors.coral,
    borderRadius: radius.sm,
    boxShadow: '0 0 0 1px #FFFFFF',
  },
  excluded: { borderStyle: 'dashed', borderColor: brandColors.ink },
  number: { top: -14, left: -14, width: 32 },
});
