import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { Photo } from '../../ui/components/photo';
import { SourcePreview } from '../../ui/components/source-preview';
import { brandColors, layout, radius, spacing, useAppTheme } from '../../ui/theme';
import { useFormPhoto } from './form-photos';

/** Fills its parent. It waits for the thumbnail, so that a list decodes no full-size photo. */
export function RowPhoto({ photoKey }: { photoKey: string }): ReactElement {
  const { colors } = useAppTheme();
  const { staged, photoPath, isPending, sourceError } = useFormPhoto(photoKey);
  if (photoPath !== null) return <Photo photoPath={photoPath} style={layout.fill} />;
  if (!isPending && !sourceError)
    return <SourcePreview source={staged.source} style={layout.fill} />;
  return (
    <View style={[layout.fill, layout.center, { backgroundColor: colors.surfaceVariant }]}>
      <Icon
        source={isPending ? 'timer-sand' : 'image-broken-variant'}
        size={24}
        color={colors.onSurfaceVariant}
      />
    </View>
  );
}

/** Marks the top left corner of its parent with a row's number. */
export function RowNumber({ index }: { index: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={styles.number}>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    left: 0,
    minWidth: 22,
    paddingVertical: 3,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: brandColors.ink,
  },
  number: { color: brandColors.cream, textAlign: 'center' },
});
