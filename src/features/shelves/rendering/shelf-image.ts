import { ImageFormat, type SkCanvas } from '@shopify/react-native-skia';
import type { PlacedItem, ShelfScene } from '../../../data/placements';
import { SHELF_SIZE } from '../../../domain/placement';
import { getToyResolution } from '../../../domain/sprite-budget';
import { shareExport } from '../../../drawing/export-image';
import type { Services } from '../../../services';
import { drawBackground, loadBackgroundImage, renderShelfImage, SHELF_RECT } from './background';
import { applyPose, drawToy, withToyPhoto } from './draw-toy';
import { drawScaledImage } from './raster';

const THUMBNAIL_JPEG_QUALITY = 90;
// A toy is decoded with at least this many source pixels per output pixel, to stay sharp.
const OVERSAMPLING = 2;

/** Holds one decoded photo at a time. */
async function drawPlacements(
  canvas: SkCanvas,
  services: Services,
  placements: PlacedItem[],
  pixelWidth: number,
): Promise<void> {
  for (const placement of placements) {
    const resolution = getToyResolution(placement.scale, pixelWidth) * OVERSAMPLING;
    await withToyPhoto(services, placement.photoPath, resolution, (photo) => {
      canvas.save();
      applyPose(canvas, placement);
      drawToy(canvas, photo);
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
    drawScaledImage(canvas, backgroundImage, SHELF_RECT);
    return drawPlacements(canvas, services, placements, pixelWidth);
  });
  const base64 = image.encodeToBase64(ImageFormat.JPEG, THUMBNAIL_JPEG_QUALITY);
  image.dispose();
  return `data:image/jpeg;base64,${base64}`;
}

export function shareShelfImage(services: Services, scene: ShelfScene): Promise<void> {
  return shareExport(services, 'gacha-shelf.png', {
    size: SHELF_SIZE,
    async draw(canvas) {
      await drawBackground(canvas, services, scene.background);
      await drawPlacements(canvas, services, scene.placements, SHELF_SIZE.width);
    },
  });
}
