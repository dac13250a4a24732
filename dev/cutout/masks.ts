import { createMask, findComponents, type Mask } from '../../src/domain/tracing/raster';
import type { Size } from '../../src/services';
import { createPlane, type Plane } from './planes';

/** The pixel indexes of one connected component. */
export type Component = number[];

export function selectPixels(size: Size, isSelected: (pixel: number) => boolean): Mask {
  const mask = createMask(size);
  for (let pixel = 0; pixel < mask.data.length; pixel++)
    mask.data[pixel] = isSelected(pixel) ? 1 : 0;
  return mask;
}

export function selectComponents(size: Size, components: Component[]): Mask {
  const mask = createMask(size);
  for (const component of components) {
    for (const pixel of component) mask.data[pixel] = 1;
  }
  return mask;
}

/** Returns each pixel's chamfer distance to the nearest pixel that equals `value`. */
export function measureDistances(mask: Mask, value: 0 | 1): Plane {
  const distances = createPlane(mask, (pixel) => (mask.data[pixel] === value ? 0 : Infinity));
  const { width, height, data } = distances;
  // Reversing the data turns the second forward pass into the backward pass.
  for (let pass = 0; pass < 2; pass++) {
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const pixel = y * width + x;
        if (data[pixel] === 0) continue;
        const left = x > 0 ? -1 : 0;
        const right = x < width - 1 ? 1 : 0;
        const above = y > 0 ? pixel - width : pixel;
        const straight = Math.min(data[pixel + left]!, data[above]!) + 1;
        const diagonal = Math.min(data[above + left]!, data[above + right]!) + Math.SQRT2;
        data[pixel] = Math.min(data[pixel]!, straight, diagonal);
      }
    }
    data.reverse();
  }
  return distances;
}

export function dilateMask(mask: Mask, radius: number): Mask {
  const { data } = measureDistances(mask, 1);
  return selectPixels(mask, (pixel) => data[pixel]! <= radius);
}

export function erodeMask(mask: Mask, radius: number): Mask {
  const { data } = measureDistances(mask, 0);
  return selectPixels(mask, (pixel) => data[pixel]! > radius);
}

/** Removes the parts that are thinner than twice `radius`. */
export function openMask(mask: Mask, radius: number): Mask {
  return dilateMask(erodeMask(mask, radius), radius);
}

export function countFramePixels(component: Component, { width, height }: Size): number {
  return component.filter((pixel) => {
    const x = pixel % width;
    return x === 0 || x === width - 1 || pixel < width || pixel >= (height - 1) * width;
  }).length;
}

export function fillHoles(mask: Mask): Mask {
  const holes = findComponents(mask, 0).filter(
    (component) => countFramePixels(component, mask) === 0,
  );
  return selectComponents(mask, [...findComponents(mask, 1), ...holes]);
}
