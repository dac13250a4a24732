import type { Size } from '../../src/services';

/** Four bytes per pixel, not premultiplied. */
export interface RgbaImage extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** One value per pixel, in row-major order. */
export type Plane = Float32Array;

export type RgbPlanes = [red: Plane, green: Plane, blue: Plane];

export function mapChannels(createPlane: (channel: 0 | 1 | 2) => Plane): RgbPlanes {
  return [createPlane(0), createPlane(1), createPlane(2)];
}

/** Reduces `image` to `size`, which must not exceed it, by averaging. */
export function downsampleImage(image: RgbaImage, { width, height }: Size): RgbPlanes {
  return mapChannels((channel) => {
    const sums = new Float32Array(width * height);
    const counts = new Uint32Array(width * height);
    for (let y = 0; y < image.height; y++) {
      const rowStart = Math.floor(((y + 0.5) * height) / image.height) * width;
      for (let x = 0; x < image.width; x++) {
        const index = rowStart + Math.floor(((x + 0.5) * width) / image.width);
        sums[index]! += image.data[(y * image.width + x) * 4 + channel]!;
        counts[index]! += 1;
      }
    }
    return sums.map((sum, index) => sum / counts[index]!);
  });
}

/** Applies a 3 × 3 binomial kernel `passCount` times. */
export function blurPlane(plane: Plane, size: Size, passCount: number): Plane {
  if (passCount === 0) return plane;
  const { width, height } = size;
  const rows = plane.map((value, index) => {
    const x = index % width;
    return (
      (plane[x > 0 ? index - 1 : index]! + 2 * value + plane[x < width - 1 ? index + 1 : index]!) /
      4
    );
  });
  const lastRowStart = (height - 1) * width;
  const blurred = rows.map(
    (value, index) =>
      (rows[index >= width ? index - width : index]! +
        2 * value +
        rows[index < lastRowStart ? index + width : index]!) /
      4,
  );
  return blurPlane(blurred, size, passCount - 1);
}

/** Returns the root mean square of the channels' gradients, in levels per pixel. */
export function computeGradient(planes: RgbPlanes, { width, height }: Size): Plane {
  const gradient = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      let sum = 0;
      for (const plane of planes) {
        const dx = plane[x < width - 1 ? index + 1 : index]! - plane[x > 0 ? index - 1 : index]!;
        const dy =
          plane[y < height - 1 ? index + width : index]! - plane[y > 0 ? index - width : index]!;
        sum += dx * dx + dy * dy;
      }
      gradient[index] = Math.sqrt(sum / planes.length) / 2;
    }
  }
  return gradient;
}

export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}
