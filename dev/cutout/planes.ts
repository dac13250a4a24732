import { clamp } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/tracing/raster';
import type { Size } from '../../src/services';

/** One value per pixel, row by row. */
export interface Plane extends Size {
  data: Float32Array;
}

export type RgbPlanes = [red: Plane, green: Plane, blue: Plane];

const MAX_QUANTILE_SAMPLES = 5000;
/** Added before the logarithm, so that noise in dark pixels is not amplified. */
const LOG_OFFSET = 24;
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) => Math.log(level + LOG_OFFSET));

export function createPlane({ width, height }: Size, getValue: (pixel: number) => number): Plane {
  const data = new Float32Array(width * height);
  for (let pixel = 0; pixel < data.length; pixel++) data[pixel] = getValue(pixel);
  return { width, height, data };
}

export function mapChannels(getPlane: (channel: 0 | 1 | 2) => Plane): RgbPlanes {
  return [getPlane(0), getPlane(1), getPlane(2)];
}

/** In logarithms, a change of illumination adds about the same amount to every channel. */
export function convertToLogPlanes(image: RgbaImage): RgbPlanes {
  return mapChannels((channel) =>
    createPlane(image, (pixel) => LOG_LEVELS[image.data[pixel * 4 + channel]!]!),
  );
}

/** Applies a 3 × 3 binomial kernel `passCount` times. */
export function blurPlane({ width, height, data: source }: Plane, passCount: number): Plane {
  const data = source.slice();
  const rowSums = new Float32Array(data.length);
  for (let pass = 0; pass < passCount; pass++) {
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const pixel = y * width + x;
        const left = data[x > 0 ? pixel - 1 : pixel]!;
        const right = data[x < width - 1 ? pixel + 1 : pixel]!;
        rowSums[pixel] = left + 2 * data[pixel]! + right;
      }
    }
    for (let pixel = 0; pixel < data.length; pixel++) {
      const above = rowSums[pixel >= width ? pixel - width : pixel]!;
      const below = rowSums[pixel + width < data.length ? pixel + width : pixel]!;
      data[pixel] = (above + 2 * rowSums[pixel]! + below) / 16;
    }
  }
  return { width, height, data };
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Interpolates bilinearly, so `plane` must be blurred before a reduction by more than half. */
export function resizePlane({ width, height, data }: Plane, size: Size): Plane {
  const resized = new Float32Array(size.width * size.height);
  for (let y = 0; y < size.height; y++) {
    const row = clamp(((y + 0.5) * height) / size.height - 0.5, 0, height - 1);
    const top = Math.floor(row);
    const bottom = Math.ceil(row);
    for (let x = 0; x < size.width; x++) {
      const column = clamp(((x + 0.5) * width) / size.width - 0.5, 0, width - 1);
      const left = Math.floor(column);
      const right = Math.ceil(column);
      resized[y * size.width + x] = interpolate(
        interpolate(data[top * width + left]!, data[top * width + right]!, column - left),
        interpolate(data[bottom * width + left]!, data[bottom * width + right]!, column - left),
        row - top,
      );
    }
  }
  return { width: size.width, height: size.height, data: resized };
}

/** Returns the root mean square of the channels' gradient magnitudes. */
export function computeGradient(planes: RgbPlanes): Plane {
  const { width, height } = planes[0];
  const sums = new Float32Array(width * height);
  for (const { data } of planes) {
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const pixel = y * width + x;
        const dx = data[x < width - 1 ? pixel + 1 : pixel]! - data[x > 0 ? pixel - 1 : pixel]!;
        const dy =
          data[y < height - 1 ? pixel + width : pixel]! - data[y > 0 ? pixel - width : pixel]!;
        sums[pixel]! += (dx * dx + dy * dy) / 4;
      }
    }
  }
  return createPlane(planes[0], (pixel) => Math.sqrt(sums[pixel]! / planes.length));
}

/** Returns the quantile at `fraction` of the values at `pixels`, or 0 when `pixels` is empty. */
export function getQuantile({ data }: Plane, pixels: ArrayLike<number>, fraction: number): number {
  const sampleCount = Math.min(pixels.length, MAX_QUANTILE_SAMPLES);
  const samples = Float32Array.from(
    { length: sampleCount },
    (_, index) => data[pixels[Math.floor((index * pixels.length) / sampleCount)]!]!,
  );
  return samples.sort()[Math.floor((sampleCount - 1) * fraction)] ?? 0;
}
