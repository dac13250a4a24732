import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import pLimit from 'p-limit';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { ShelfScene } from '../../data/placements';
import { SHELF_ASPECT_RATIO } from '../../domain/placement';
import { yieldToEventLoop } from '../../domain/sliced-task';
import { useServices } from '../../ui/contexts';
import { useAppTheme } from '../../ui/theme';
import { importShelfImage } from './rendering/lazy-rendering';

interface ShelfThumbnailProps {
  /** Undefined while it is being read. */
  scene: ShelfScene | undefined;
  /** The approximate width on screen, in points. It sets only the resolution. */
  nominalWidth: number;
}

const CACHE_DURATION_MS = 5 * 60_000;

// One at a time, so that the first cells fill first and one photo is decoded at any moment.
const enqueueRendering = pLimit(1);

/** An ordinary image rather than a Skia canvas, so a list of them holds no GPU surfaces. */
export function ShelfThumbnail({ scene, nominalWidth }: ShelfThumbnailProps): ReactElement {
  const { colors } = useAppTheme();
  const services = useServices();
  const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(nominalWidth);
  // The key is the scene's content, so a cached thumbnail cannot be out of date.
  const { data: uri } = useQuery({
    queryKey: ['shelfThumbnail', scene, pixelWidth],
    queryFn: scene
      ? ({ signal }) =>
          enqueueRendering(async () => {
            const { renderThumbnail } = await importShelfImage(services);
            await yieldToEventLoop();
            return signal.aborted ? null : renderThumbnail(services, scene, pixelWidth);
          })
      : skipToken,
    staleTime: 'static',
    gcTime: CACHE_DURATION_MS,
    // A failure leaves this cell blank instead of replacing the app with the failure screen.
    throwOnError: false,
  });

  return (
    <View
      testID="shelf-thumbnail"
      style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: SHELF_ASPECT_RATIO },
});
