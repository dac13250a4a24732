import type { Rect, Size } from '../../src/services';

/** 1 inside and 0 outside, in row-major order. */
export type BinaryMask = Uint8Array;

/** The pixel indices of one connected component. */
export type Region = number[];

export function visitNeighbors(
  index: number,
  { width, height }: Size,
  visit: (neighbor: number) => void,
): void {
  const x = index % width;
  if (x > 0) visit(index - 1);
  if (x < width - 1) visit(index + 1);
  if (index >= width) visit(index - width);
  if (index < (height - 1) * width) visit(index + width);
}

export function findRegions(mask: BinaryMask, size: Size): Region[] {
  const unvisited = mask.slice();
  const regions: Region[] = [];
  for (let start = 0; start < mask.length; start++) {
    if (!unvisited[start]) continue;
    const region: Region = [];
    const addPixel = (index: number): void => {
      if (unvisited[index]) region.push(index);
      unvisited[index] = 0;
    };
    addPixel(start);
    for (const index of region) visitNeighbors(index, size, addPixel);
    regions.push(region);
  }
  return regions;
}

export function createMask(regions: Region[], { width, height }: Size): BinaryMask {
  const mask = new Uint8Array(width * height);
  for (const region of regions) for (const index of region) mask[index] = 1;
  return mask;
}

export function invertMask(mask: BinaryMask): BinaryMask {
  return mask.map((value) => 1 - value);
}

export function dilateMask(mask: BinaryMask, size: Size, radius: number): BinaryMask {
  if (radius === 0) return mask;
  const dilated = mask.slice();
  const setPixel = (index: number): void => {
    dilated[index] = 1;
  };
  for (let index = 0; index < mask.length; index++) {
    if (mask[index]) visitNeighbors(index, size, setPixel);
  }
  return dilateMask(dilated, size, radius - 1);
}

export function erodeMask(mask: BinaryMask, size: Size, radius: number): BinaryMask {
  return invertMask(dilateMask(invertMask(mask), size, radius));
}

export function countBorderPixels(region: Region, { width, height }: Size): number {
  return region.filter((index) => {
    const x = index % width;
    return x === 0 || x === width - 1 || index < width || index >= (height - 1) * width;
  }).length;
}

export function getRegionBounds(region: Region, { width, height }: Size): Rect {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (const index of region) {
    const x = index % width;
    const y = Math.floor(index / width);
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + 1);
    bottom = Math.max(bottom, y + 1);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
