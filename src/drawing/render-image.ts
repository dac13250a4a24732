import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Rect, Size } from '../services';

/**
 * Renders on the CPU. A GPU surface would retain every image drawn on it until it is flushed, and
 * its snapshot would be blank on the UI thread.
 */
export async function renderImage(
  size: Size,
  draw: (canvas: SkCanvas) => void | Promise<void>,
): Promise<SkImage> {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width} × ${size.height} surface`);
  try {
    await draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Renders `region` of a drawing to an image of `size`. The caller disposes the image. */
export function renderRegion(
  region: Rect,
  size: Size,
  draw: (canvas: SkCanvas) => void | Promise<void>,
): Promise<SkImage> {
  return renderImage(size, (canvas) => {
    canvas.scale(size.width / region.width, size.height / region.height);
    canvas.translate(-region.x, -region.y);
    return draw(canvas);
  });
}
