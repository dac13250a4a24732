import type { Rect, Size } from '../../services';

/** Four bytes per pixel, row by row. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** One byte per pixel, row by row: 1 for a selected pixel, else 0. */
export interface Mask extends Size {
  data: Uint8Array;
}

export function createMask({ width, height }: Size): Mask {
  return { width, height, data: new Uint8Array(width * height) };
}

/** Returns the indexes of the selected pixels, in ascending order. */
export function listSelectedPixels({ data }: Mask): Int32Array {
  const pixels: number[] = [];
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (data[pixel]) pixels.push(pixel);
  }
  return Int32Array.from(pixels);
}

/** Averages blocks of `factor` × `factor` pixels. `factor` must divide the width and the height. */
export function downsampleImage(image: RgbaImage, factor: number): RgbaImage {
  const width = image.width / factor;
  const height = image.height / factor;
  const source = image.data;
  const data = new Uint8Array(width * height * 4);
  const blockArea = factor * factor;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const start = (row * image.width + x * factor) * 4;
        for (let offset = start; offset < start + factor * 4; offset += 4) {
          red += source[offset]!;
          green += source[offset + 1]!;
          blue += source[offset + 2]!;
        }
      }
      const target = (y * width + x) * 4;
      data[target] = red / blockArea;
      data[target + 1] = green / blockArea;
      data[target + 2] = blue / blockArea;
    }
  }
  return { width, height, data };
}

/** Returns the pixel indexes of each 4-connected region whose pixels equal `value`. */
export function findComponents({ width, data }: Mask, value: 0 | 1): number[][] {
  const isVisited = new Uint8Array(data.length);
  const components: number[][] = [];

  function visitPixel(component: number[], pixel: number): void {
    if (data[pixel] !== value || isVisited[pixel]) return;
    isVisited[pixel] = 1;
    component.push(pixel);
  }

  for (let start = 0; start < data.length; start++) {
    if (data[start] !== value || isVisited[start]) continue;
    const component: number[] = [];
    visitPixel(component, start);
    for (let index = 0; index < component.length; index++) {
      const pixel = component[index]!;
      if (pixel % width > 0) visitPixel(component, pixel - 1);
      if (pixel % width < width - 1) visitPixel(component, pixel + 1);
      if (pixel >= width) visitPixel(component, pixel - width);
      if (pixel + width < data.length) visitPixel(component, pixel + width);
    }
    components.push(component);
  }
  return components;
}

/** Returns the smallest rectangle that holds every pixel with alpha, or null when there is none. */
export function findVisibleBounds({ width, height, data }: RgbaImage): Rect | null {
  function isTransparent(firstPixel: number, stride: number, pixelCount: number): boolean {
    for (let index = 0; index < pixelCount; index++) {
      if (data[(firstPixel + index * stride) * 4 + 3] !== 0) return false;
    }
    return true;
  }

  let [left, top, right, bottom] = [0, 0, width, height];
  while (top < height && isTransparent(top * width, 1, width)) top++;
  if (top === height) return null;
  while (isTransparent((bottom - 1) * width, 1, width)) bottom--;
  while (isTransparent(left, width, height)) left++;
  while (isTransparent(right - 1, width, height)) right--;
  return { x: left, y: top, width: right - left, height: bottom - top };
}
