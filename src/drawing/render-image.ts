import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '../services';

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
