import { limitLongEdge } from '../../src/domain/geometry';
import type { Rect, Size } from '../../src/services';
import {
  blurPlane,
  computeGradient,
  downsampleImage,
  getQuantile,
  mapChannels,
  type RgbaImage,
} from './planes';
import {
  countBorderPixels,
  createMask,
  dilateMask,
  erodeMask,
  findRegions,
  getRegionBounds,
  invertMask,
  type Region,
} from './regions';

export interface Cutout {
  /** In pixels of the photo. */
  bounds: Rect;
  /** RGBA pixels that cover exactly `bounds`. */
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

const WORKING_LONG_EDGE = 512;

function renderCutout(photo: RgbaImage, region: Region, size: Size): Cutout {
  const scale = photo.width / size.width;
  const box = getRegionBounds(region, size);
  const bounds = {
    x: Math.floor(box.x * scale),
    y: Math.floor(box.y * scale),
    width: Math.floor(box.width * scale),
    height: Math.floor(box.height * scale),
  };
  const mask = createMask([region], size);
  const pixels = new Uint8ClampedArray(bounds.width * bounds.height * 4);
  for (let index = 0; index < pixels.length / 4; index++) {
    const x = bounds.x + (index % bounds.width);
    const y = bounds.y + Math.floor(index / bounds.width);
    const offset = (y * photo.width + x) * 4;
    if (mask[Math.floor(y / scale) * size.width + Math.floor(x / scale)])
      pixels.set(photo.data.subarray(offset, offset + 4), index * 4);
  }
  return { bounds, pixels };
}

/** Finds the objects that lie apart on a plain surface, largest first. */
export function detectSubjects(photo: RgbaImage): Cutout[] {
  const size = limitLongEdge(photo, WORKING_LONG_EDGE);
  const colors = downsampleImage(photo, size);
  const gradient = computeGradient(
    mapChannels((channel) => blurPlane(colors[channel], size, 1)),
    size,
  );
  const threshold = Math.max(4, 3 * getQuantile(gradient, 0.5));
  const edges = dilateMask(
    Uint8Array.from(gradient, (value) => Number(value > threshold)),
    size,
    2,
  );
  const surface = findRegions(invertMask(edges), size)
    .sort((a, b) => countBorderPixels(b, size) - countBorderPixels(a, size))
    .slice(0, 1);
  const foreground = dilateMask(erodeMask(invertMask(createMask(surface, size)), size, 6), size, 2);
  return findRegions(foreground, size)
    .filter((region) => region.length > 200 && countBorderPixels(region, size) === 0)
    .sort((a, b) => b.length - a.length)
    .map((region) => renderCutout(photo, region, size));
}
