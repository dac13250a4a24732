import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import { fitRect, getFrame } from '../../../domain/geometry';
import { SHELF_ASPECT_RATIO, SHELF_SIZE } from '../../../domain/placement';
import type { ShelfBackground } from '../../../domain/shelf-layout';
import { PRESET_KEYS } from '../../../domain/shelf-presets';
import { drawScaledImage } from '../../../drawing/draw-image';
import { loadPhoto } from '../../../drawing/load-image';
import { getImageSize } from '../../../drawing/pixels';
import { renderRegion } from '../../../drawing/render-image';
import type { PhotoServices } from '../../../photos/encoding';
import { brandColors } from '../../../ui/theme';
import { drawPreset } from '../presets/draw-preset';

export const SHELF_RECT = getFrame(SHELF_SIZE);

// 20 MB at four bytes a pixel.
const MAX_CACHED_PIXELS = 5_000_000;

/** Least recently used first. An evicted image may still be on screen, so it is not disposed. */
const cachedImages = new Map<string, SkImage>();

/** Renders an image `pixelWidth` pixels wide, through a canvas in shelf units. */
export function renderShelfImage(
  pixelWidth: number,
  draw: (canvas: SkCanvas) => Promise<void>,
): Promise<SkImage> {
  const size = { width: pixelWidth, height: Math.round(pixelWidth / SHELF_ASPECT_RATIO) };
  return renderRegion(SHELF_RECT, size, draw);
}

/** A photo is centred and cropped to the canvas. The default preset replaces a missing photo. */
export async function drawBackground(
  canvas: SkCanvas,
  services: PhotoServices,
  { kind, ref }: ShelfBackground,
): Promise<void> {
  if (kind === 'preset') return drawPreset(canvas, ref);
  const image = await loadPhoto(services, ref, SHELF_SIZE.height);
  if (!image) return drawPreset(canvas, PRESET_KEYS[0]);

  // The photo can have transparent pixels.
  canvas.clear(Skia.Color(brandColors.cream));
  drawScaledImage(canvas, image, fitRect(getImageSize(image), SHELF_RECT, 'cover'));
  image.dispose();
}

function evictImages(): void {
  let pixelCount = 0;
  for (const [key, image] of [...cachedImages].reverse()) {
    pixelCount += image.width() * image.height();
    if (pixelCount > MAX_CACHED_PIXELS) cachedImages.delete(key);
  }
}

/** The image is shared through a cache, so the caller must not dispose it. */
export async function loadBackgroundImage(
  services: PhotoServices,
  background: ShelfBackground,
  pixelWidth: number,
): Promise<SkImage> {
  const key = `${background.ref}@${pixelWidth}`;
  const image =
    cachedImages.get(key) ??
    (await renderShelfImage(pixelWidth, (canvas) => drawBackground(canvas, services, background)));
  cachedImages.delete(key);
  cachedImages.set(key, image);
  evictImages();
  return image;
}
