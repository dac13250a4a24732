import { FilterMode, ImageFormat, type SkCanvas } from '@shopify/react-native-skia';
import type { PlacedItem, ShelfScene } from '../../../data/placements';
import { SHELF_SIZE } from '../../../domain/placement';
import { getToyResolution } from '../../../domain/sprite-budget';
import { drawScaledImage } from '../../../drawing/draw-image';
import { renderExport, shareExport } from '../../../drawing/export-image';
import { isCutoutPath } from '../../../photos/paths';
import type { Services } from '../../../services';
import { drawBackground, loadBackgroundImage, renderShelfImage, SHELF_RECT } from './background';
import { applyPose, drawToy, withToyPhoto } from './draw-toy';

const THUMBNAIL_JPEG_QUALITY = 90;
// Source pixels per output pixel. A JPEG thumbnail has lost detail that a cut-out's PNG keeps.
const JPEG_OVERSAMPLING = 2;

/** Holds one decoded photo at a time. */
async function drawPlacements(
  canvas: SkCanvas,
  services: Services,
  placements: PlacedItem[],
  pixelWidth: number,
): Promise<void> {
  for (const placement of placements) {
    const oversampling = isCutoutPath(placement.photoPath) ? 1 : JPEG_OVERSAMPLING;
    const resolution = getToyResolution(placement.scale, pixelWidth) * oversampling;
    await withToyPhoto(services, placement.photoPath, resolution, async (photo) => {
      canvas.save();
      applyPose(canvas, placement);
      await drawToy(canvas, photo);
      canvas.restore();
    });
  }
}

/** Returns a JPEG data URI. */
export async function renderThumbnail(
  services: Services,
  { background, placements }: ShelfScene,
  pixelWidth: number,
): Promise<string> {
  const backgroundImage = await loadBackgroundImage(services, background, pixelWidth);
  const image = await renderShelfImage(pixelWidth, (canvas) => {
    // Both images have the same size, so no pixel needs interpolation.
    drawScaledImage(canvas, backgroundImage, SHELF_RECT, FilterMode.Nearest);
    return drawPlacements(canvas, services, placements, pixelWidth);
  });
  const base64 = image.encodeToBase64(ImageFormat.JPEG, THUMBNAIL_JPEG_QUALITY);
  image.dispose();
  return `data:image/jpeg;base64,${base64}`;
}

export function shareShelfImage(services: Services, scene: ShelfScene): Promise<void> {
  const pendingPng = renderExport(services, SHELF_SIZE, async (canvas) => {
    await drawBackground(canvas, services, scene.background);
    await drawPlacements(canvas, services, scene.placements, SHELF_SIZE.width);
  });
  return shareExport(services, 'gacha-shelf.png', pendingPng);
}
