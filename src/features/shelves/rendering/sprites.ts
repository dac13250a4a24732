import {
  createPicture,
  FilterMode,
  MipmapMode,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { PlacedItem } from '../../../data/placements';
import { getCenteredRect, getFrame, insetRect, scaleSize } from '../../../domain/geometry';
import { TOY_EDGE } from '../../../domain/placement';
import { SHADOW_MARGIN } from '../../../domain/sprite-budget';
import { MASK_RESOLUTION, type ToyShape } from '../../../domain/toy-shape';
import { drawScaledImage } from '../../../drawing/draw-image';
import { readRgbaImage } from '../../../drawing/pixels';
import { renderImage, renderRegion } from '../../../drawing/render-image';
import type { PhotoServices } from '../../../photos/encoding';
import type { Rect } from '../../../services';
import { applyPose, drawToy, getToySize, type ToyPhoto, withToyPhoto } from './draw-toy';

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
  const { data } = readRgbaImage(maskImage);
  maskImage.dispose();
  const cells = Array.from({ length: MASK_RESOLUTION ** 2 }, (_, index) =>
    data[index * 4 + 3]! >= MIN_OPAQUE_ALPHA ? '1' : '0',
  );
  return { ...getToySize(photo), mask: cells.join('') };
}

async function renderSprite(photo: ToyPhoto, resolution: number): Promise<Sprite> {
  const shape = await measureShape(photo);
  const destination = insetRect(getCenteredRect(shape), -SHADOW_MARGIN);
  const size = scaleSize(destination, resolution / TOY_EDGE);
  const image = await renderRegion(destination, size, (canvas) => drawToy(canvas, photo));
  return { image, source: getFrame(size), destination, resolution, shape };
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
