import { clamp } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/tracing/raster';
import type { Rect, Size } from '../../src/services';

interface FilterTap {
  index: number;
  weight: number;
}

/** Returns a triangle filter for each of `count` samples between `start` and `start + length`. */
function createFilters(
  start: number,
  length: number,
  count: number,
  minRadius: number,
): FilterTap[][] {
  const radius = Math.max(minRadius, length / count);
  return Array.from({ length: count }, (_, sample) => {
    const center = start + ((sample + 0.5) * length) / count - 0.5;
    const taps: FilterTap[] = [];
    for (let index = Math.floor(center - radius) + 1; index < center + radius; index++) {
      taps.push({
        index: clamp(index, start, start + length - 1),
        weight: radius - Math.abs(index - center),
      });
    }
    const totalWeight = taps.reduce((sum, { weight }) => sum + weight, 0);
    return taps.map(({ index, weight }) => ({ index, weight: weight / totalWeight }));
  });
}

/** Returns the pixels of `region`, which must have integer coordinates, resampled to `size`. */
export function resampleRegion(
  image: RgbaImage,
  region: Rect,
  { width, height }: Size,
  minFilterRadius = 1,
): RgbaImage {
  const source = image.data;
  const data = new Uint8Array(width * height * 4).fill(255);
  const columnFilters = createFilters(region.x, region.width, width, minFilterRadius);
  let targetOffset = 0;
  for (const rowTaps of createFilters(region.y, region.height, height, minFilterRadius)) {
    for (const columnTaps of columnFilters) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (const row of rowTaps) {
        for (const column of columnTaps) {
          const offset = (row.index * image.width + column.index) * 4;
          const weight = row.weight * column.weight;
          red += weight * source[offset]!;
          green += weight * source[offset + 1]!;
          blue += weight * source[offset + 2]!;
        }
      }
      data[targetOffset] = Math.round(red);
      data[targetOffset + 1] = Math.round(green);
      data[targetOffset + 2] = Math.round(blue);
      targetOffset += 4;
    }
  }
  return { width, height, data };
}
