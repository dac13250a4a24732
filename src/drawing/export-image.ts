import type { SkCanvas } from '@shopify/react-native-skia';
import { AppError } from '../domain/errors';
import type { Services, Size } from '../services';
import { renderImage } from './render-image';
import { loadTypeface } from './typeface';
import { drawWatermark } from './watermark';

export interface ExportedPng extends Size {
  bytes: Uint8Array;
}

/**
 * Renders a PNG with the app's name in its bottom right corner. The canvas draws immediately, so
 * `draw` can dispose an image as soon as it has drawn it.
 */
export async function renderExport(
  { files }: Services,
  size: Size,
  draw: (canvas: SkCanvas) => Promise<void>,
): Promise<ExportedPng> {
  const typeface = await loadTypeface(files);
  const image = await renderImage(size, async (canvas) => {
    await draw(canvas);
    drawWatermark(canvas, size, typeface);
  });
  const bytes = image.encodeToBytes();
  image.dispose();
  return { ...size, bytes };
}

/** Rejects with `shareFailed` when either rendering or sharing fails. */
export async function shareExport(
  { sharing }: Services,
  fileName: string,
  pendingPng: Promise<ExportedPng>,
): Promise<void> {
  try {
    const { bytes } = await pendingPng;
    await sharing.shareFile({ fileName, mimeType: 'image/png', bytes });
  } catch (cause) {
    throw new AppError('shareFailed', { cause });
  }
}
