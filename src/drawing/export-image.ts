import type { SkCanvas } from '@shopify/react-native-skia';
import { AppError } from '../domain/errors';
import type { Services, Size } from '../services';
import { renderImage } from './render-image';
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
  const image = await renderImage(size, async (canvas) => {
    await draw(canvas);
    drawWatermark(canvas, size, typeface);
  });
  const bytes = image.encodeToBytes();
  image.dispose();
  return bytes;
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
