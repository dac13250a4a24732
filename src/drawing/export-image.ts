import { type SkCanvas, Skia } from '@shopify/react-native-skia';
import { AppError } from '../domain/errors';
import type { Services, Size } from '../services';
import { loadTypeface } from './typeface';
import { drawWatermark } from './watermark';

export interface ImageExport {
  size: Size;
  /** The canvas draws immediately, so an image can be disposed as soon as it has been drawn. */
  draw(canvas: SkCanvas): Promise<void>;
}

/** Renders a PNG with the app's name in its bottom right corner. */
export async function renderExport(
  { files }: Services,
  { size, draw }: ImageExport,
): Promise<Uint8Array> {
  const typeface = await loadTypeface(files);
  // A raster surface: a GPU surface would retain every image until it is flushed.
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width} × ${size.height} surface`);
  try {
    await draw(surface.getCanvas());
    drawWatermark(surface.getCanvas(), size, typeface);
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes();
    snapshot.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}

export async function shareExport(
  services: Services,
  fileName: string,
  image: ImageExport,
): Promise<void> {
  try {
    const bytes = await renderExport(services, image);
    await services.sharing.shareFile({ fileName, mimeType: 'image/png', bytes });
  } catch (cause) {
    throw new AppError('shareFailed', { cause });
  }
}
