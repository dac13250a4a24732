import { Picture } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ShelfScene } from '../../../data/placements';
import { ShelfCanvas } from '../rendering/shelf-canvas';
import { recordSprites } from '../rendering/sprites';
import { useSprites } from '../rendering/use-shelf-images';

interface ShelfPreviewProps extends ShelfScene {
  width: number;
  label: string;
  /** `step` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe(step: number): void;
}

const MIN_SWIPE_DISTANCE = 24;

export function ShelfPreview({
  background,
  placements,
  width,
  label,
  onSwipe,
}: ShelfPreviewProps): ReactElement {
  const sprites = useSprites(placements);
  const picture = useMemo(() => recordSprites(placements, sprites), [placements, sprites]);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onSwipe(-Math.sign(translationX)));

  return (
    <>
      <ShelfCanvas background={background} width={width}>
        <Picture picture={picture} />
      </ShelfCanvas>
      <GestureDetector gesture={swipe}>
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
