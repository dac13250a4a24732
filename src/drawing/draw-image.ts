import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Rect } from '../services';

/** It scales the canvas because on a phone `drawImageRect` ignores mipmaps, which causes aliasing. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  destination: Rect,
  filter = FilterMode.Linear,
): void {
  // Without a paint, the edges of a rotated image are not anti-aliased.
  const paint = Skia.Paint();
  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(destination.width / image.width(), destination.height / image.height());
  // Blending two mipmap levels is slower and softer.
  canvas.drawImageOptions(image, 0, 0, filter, MipmapMode.Nearest, paint);
  canvas.restore();
  paint.dispose();
}
