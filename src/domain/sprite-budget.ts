import { SHELF_SIZE, TOY_EDGE } from './placement';

/** The space around a toy that its shadow covers, in shelf units. */
export const SHADOW_MARGIN = 44;
export const SPRITE_BUDGET_BYTES = 36_000_000;

// Few resolutions, so that a small change of scale does not render the sprite again.
const RESOLUTIONS = [80, 160, 240, 320, 480, 960];
const BYTES_PER_PIXEL = 4;

/** Returns the most memory that a sprite can take when its toy is `resolution` pixels long. */
export function getSpriteByteSize(resolution: number): number {
  return Math.ceil(resolution * (1 + (2 * SHADOW_MARGIN) / TOY_EDGE)) ** 2 * BYTES_PER_PIXEL;
}

/** Returns the length in pixels of a toy of `scale` on a canvas `pixelWidth` pixels wide. */
export function getToyResolution(scale: number, pixelWidth: number): number {
  return (scale * TOY_EDGE * pixelWidth) / SHELF_SIZE.width;
}

/**
 * Returns the sprite resolution for each photo path: enough for its largest placement, lowered for
 * the largest toys first until all sprites fit in `SPRITE_BUDGET_BYTES`.
 */
export function selectSpriteResolutions(
  placements: { photoPath: string; scale: number }[],
  pixelWidth: number,
): Map<string, number> {
  const resolutions = new Map<string, number>();
  for (const maxResolution of [...RESOLUTIONS].reverse()) {
    resolutions.clear();
    for (const { photoPath, scale } of placements) {
      const required = Math.min(getToyResolution(scale, pixelWidth), maxResolution);
      const resolution = Math.min(...RESOLUTIONS.filter((value) => value >= required));
      resolutions.set(photoPath, Math.max(resolution, resolutions.get(photoPath) ?? 0));
    }
    const byteSize = [...resolutions.values()].reduce(
      (sum, value) => sum + getSpriteByteSize(value),
      0,
    );
    if (byteSize <= SPRITE_BUDGET_BYTES) break;
  }
  return resolutions;
}
