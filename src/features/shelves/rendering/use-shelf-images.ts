import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PlacedItem } from '../../../data/placements';
import type { ShelfBackground } from '../../../domain/shelf-layout';
import { selectSpriteResolutions } from '../../../domain/sprite-budget';
import { useServices } from '../../../ui/contexts';
import { useFeedback } from '../../../ui/feedback/feedback-provider';
import { loadBackgroundImage } from './background';
import { getCachedSprites, loadSprite, retainSprites, type SpritesByPath } from './sprites';

const MAX_PIXEL_WIDTH = 1200;
// With the header and the footer on screen, the canvas is never wider than this part of the height.
const MAX_WIDTH_TO_WINDOW_HEIGHT = 0.6;
const FIRST_BATCH_SIZE = 12;

/** It depends on the window alone, so that the editor and the background picker share images. */
function useCanvasPixelWidth(): number {
  const { width, height, scale } = useWindowDimensions();
  const canvasWidth = Math.min(width, height * MAX_WIDTH_TO_WINDOW_HEIGHT);
  return Math.min(Math.round(canvasWidth * scale), MAX_PIXEL_WIDTH);
}

/** Keeps the previous image until that of a changed `background` is ready. */
export function useBackgroundImage(background: ShelfBackground): SkImage | null {
  const services = useServices();
  const { showError } = useFeedback();
  const pixelWidth = useCanvasPixelWidth();
  const [image, setImage] = useState<SkImage | null>(null);

  useEffect(() => {
    let isCancelled = false;
    loadBackgroundImage(services, background, pixelWidth).then((loadedImage) => {
      if (!isCancelled) setImage(loadedImage);
    }, showError);
    return () => {
      isCancelled = true;
    };
  }, [services, background, pixelWidth, showError]);

  return image;
}

/** The result grows as sprites load. A resized toy keeps its old sprite until the new one is ready. */
export function useSprites(placements: PlacedItem[]): SpritesByPath {
  const services = useServices();
  const { showError } = useFeedback();
  const pixelWidth = useCanvasPixelWidth();
  const [sprites, setSprites] = useState(getCachedSprites);

  useEffect(() => {
    let isCancelled = false;
    async function loadSprites(): Promise<void> {
      const requests = retainSprites(selectSpriteResolutions(placements, pixelWidth));
      // Each batch redraws every toy loaded so far, so the batches double in size.
      let batchEnd = FIRST_BATCH_SIZE;
      for (const [index, [photoPath, resolution]] of requests.entries()) {
        await loadSprite(services, photoPath, resolution);
        if (isCancelled) return;
        if (index + 1 < batchEnd) continue;
        setSprites(getCachedSprites());
        batchEnd *= 2;
      }
      setSprites(getCachedSprites());
    }
    loadSprites().catch(showError);
    return () => {
      isCancelled = true;
    };
  }, [services, placements, pixelWidth, showError]);

  return sprites;
}
