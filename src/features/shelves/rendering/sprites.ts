import {
  createPicture,
  FilterMode,
  MipmapMode,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { PlacedItem } from '../../../data/placements';
import { TOY_EDGE } from '../../../domain/placement';
import { SHADOW_MARGIN } from '../../../domain/sprite-budget';
import { MASK_RESOLUTION, type ToyShape } from '../../../domain/toy-shape';
import { renderImage } from '../../../drawing/render-image';
import type { PhotoServices } from '../../../photos/encoding';
import type { Rect } from '../../../services';
import { applyPose, drawToy, getToySize, type ToyPhoto, withToyPhoto } from './draw-toy';
import { drawScaledImage, getCenteredRect } from './raster';

/** A toy rendered once with its shadow or frame, so that a frame only has to copy it. */
interface Sprite {
  image: SkImage;
  /** The whole of `image`, in pixels. */
  source: Rect;
  /** The area that `image` covers at scale 1, in shelf units around the toy's centre. */
  destination: Rect;
  resolution: number;
  shape: ToyShape;
}

export type SpritesByPath = Record<string, Sprite>;

const MIN_OPAQUE_ALPHA = 96;
const SPRITE_FILTER = FilterMode.Linear;
const SPRITE_MIPMAP = MipmapMode.None;

/**
 * The sprites of the most recently opened shelf. The UI thread may still be drawing a sprite that
 * leaves this cache, so the garbage collector frees it instead of `dispose`.
 */
const cachedSprites = new Map<string, Sprite>();

async function measureShape(photo: ToyPhoto): Promise<ToyShape> {
  const { image, isCutout } = photo;
  if (!image || !isCutout) return { ...getToySize(photo), mask: null };
  const bounds = { x: 0, y: 0, width: MASK_RESOLUTION, height: MASK_RESOLUTION };
  const maskImage = await renderImage(bounds, (canvas) => drawScaledImage(canvas, image, bounds));
  const pixels = maskImage.readPixels();
  maskImage.dispose();
  const cells = Array.from({ length: MASK_RESOLUTION ** 2 }, (_, index) =>
    (pixels?.[index * 4 + 3] ?? 0) >= MIN_OPAQUE_ALPHA ? '1' : '0',
  );
  return { ...getToySize(photo), mask: cells.join('') };
}

async function renderSprite(photo: ToyPhoto, resolution: number): Promise<Sprite> {
  const shape = await measureShape(photo);
  const scale = resolution / TOY_EDGE;
  const width = Math.ceil((shape.width + 2 * SHADOW_MARGIN) * scale);
  const height = Math.ceil((shape.height + 2 * SHADOW_MARGIN) * scale);
  const image = await renderImage({ width, height }, (canvas) => {
    canvas.translate(width / 2, height / 2);
    canvas.scale(scale, scale);
    drawToy(canvas, photo);
  });
  const destination = getCenteredRect({ width: width / scale, height: height / scale });
  return { image, source: { x: 0, y: 0, width, height }, destination, resolution, shape };
}

export function getCachedSprites(): SpritesByPath {
  return Object.fromEntries(cachedSprites);
}

/** Evicts the sprites absent from `resolutions`, and returns the entries that need `loadSprite`. */
export function retainSprites(resolutions: Map<string, number>): [string, number][] {
  for (const photoPath of cachedSprites.keys()) {
    if (!resolutions.has(photoPath)) cachedSprites.delete(photoPath);
  }
  return [...resolutions].filter(
    ([photoPath, resolution]) => cachedSprites.get(photoPath)?.resolution !== resolution,
  );
}

export async function loadSprite(
  services: PhotoServices,
  photoPath: string,
  resolution: number,
): Promise<void> {
  const sprite = await withToyPhoto(services, photoPath, resolution, (photo) =>
    renderSprite(photo, resolution),
  );
  cachedSprites.set(photoPath, sprite);
}

export async function loadShape(services: PhotoServices, photoPath: string): Promise<ToyShape> {
  const cachedShape = cachedSprites.get(photoPath)?.shape;
  return cachedShape ?? withToyPhoto(services, photoPath, MASK_RESOLUTION, measureShape);
}

/** Records `placements` in order, leaving out those whose sprite has not loaded. */
export function recordSprites(placements: PlacedItem[], sprites: SpritesByPath): SkPicture {
  'worklet';
  return createPicture((canvas) => {
    for (const placement of placements) {
      const sprite = sprites[placement.photoPath];
      if (!sprite) continue;
      const { image, source, destination } = sprite;
      canvas.save();
      applyPose(canvas, placement);
      canvas.drawImageRectOptions(image, source, destination, SPRITE_FILTER, SPRITE_MIPMAP);
      canvas.restore();
    }
  });
}
