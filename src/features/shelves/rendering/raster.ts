import { FilterMode, MipmapMode, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Rect, Size } from '../../../services';

/** It scales the canvas because on a phone `drawImageRect` ignores mipmaps, which causes aliasing. */
export function drawScaledImage(canvas: SkCanvas, image: SkImage, destination: Rect): void {
  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(destination.width / image.width(), destination.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();
}

/** Returns the rectangle of `size` whose centre is the origin. */
export function getCenteredRect({ width, height }: Size): Rect {
  return { x: -width / 2, y: -height / 2, width, height };
}
