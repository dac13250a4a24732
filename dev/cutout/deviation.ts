import { clamp } from '../../src/domain/geometry';
import { listSelectedPixels } from '../../src/domain/tracing/raster';
import {
  blurPlane,
  computeGradient,
  createPlane,
  getQuantile,
  mapChannels,
  type Plane,
  type RgbPlanes,
} from './planes';
import type { Surface } from './surface';

/** How each pixel differs from the surface. A magnitude of 1 is the limit of the surface's own noise. */
export interface Deviation {
  gradient: Plane;
  /** Negative where the pixel is darker than the surface. */
  brightness: Plane;
  /** The difference in colour that neither shadow nor glare explains. */
  chroma: Plane;
}

// Tolerances are in log levels, where 0.01 is about 1%.
const MIN_GRADIENT_TOLERANCE = 0.018;
const MIN_BRIGHTNESS_TOLERANCE = 0.08;
const MIN_CHROMA_TOLERANCE = 0.07;
/** A shadow is tinted by light from nearby objects, in proportion to its depth. */
const SHADOW_CHROMA_TOLERANCE = 0.15;
const MAX_BLUR_PASS_COUNT = 8;

/** Blurs `colors` until the texture at `surfacePixels` no longer looks like edges. */
function suppressTexture(colors: RgbPlanes, surfacePixels: Int32Array, passCount = 1): RgbPlanes {
  const blurred = mapChannels((channel) => blurPlane(colors[channel], passCount));
  const isSmooth =
    getQuantile(computeGradient(blurred), surfacePixels, 0.9) <= MIN_GRADIENT_TOLERANCE;
  if (isSmooth || passCount >= MAX_BLUR_PASS_COUNT) return blurred;
  return suppressTexture(colors, surfacePixels, passCount * 2);
}

/** Rotates RGB to one brightness axis and two chroma axes. */
function convertToOpponentPlanes([red, green, blue]: RgbPlanes): Record<
  'brightness' | 'redGreen' | 'yellowBlue',
  Plane
> {
  const [r, g, b] = [red.data, green.data, blue.data];
  return {
    brightness: createPlane(red, (pixel) => (r[pixel]! + g[pixel]! + b[pixel]!) / 3),
    redGreen: createPlane(red, (pixel) => (r[pixel]! - g[pixel]!) / Math.SQRT2),
    yellowBlue: createPlane(red, (pixel) => (r[pixel]! + g[pixel]! - 2 * b[pixel]!) / Math.sqrt(6)),
  };
}

/** Glare only desaturates the surface. A shadow usually saturates it, and can desaturate it a little. */
function limitSaturationRatio(ratio: number, brightness: number): number {
  if (brightness > 0) return clamp(ratio, Math.max(0, 1 - 2 * brightness), 1);
  return clamp(ratio, Math.max(0.5, 1 + 0.3 * brightness), 1 - 1.5 * brightness);
}

export function measureDeviation(colors: RgbPlanes, surface: Surface): Deviation {
  const size = colors[0];
  const surfacePixels = listSelectedPixels(surface.inliers);
  const smoothColors = suppressTexture(colors, surfacePixels);
  const actual = convertToOpponentPlanes(smoothColors);
  const expected = convertToOpponentPlanes(surface.colors);

  const gradient = computeGradient(smoothColors);
  const brightness = createPlane(
    size,
    (pixel) => actual.brightness.data[pixel]! - expected.brightness.data[pixel]!,
  );
  const chroma = createPlane(size, (pixel) => {
    const u = actual.redGreen.data[pixel]!;
    const v = actual.yellowBlue.data[pixel]!;
    const surfaceU = expected.redGreen.data[pixel]!;
    const surfaceV = expected.yellowBlue.data[pixel]!;
    const projection =
      (u * surfaceU + v * surfaceV) / (surfaceU * surfaceU + surfaceV * surfaceV || 1);
    const ratio = limitSaturationRatio(projection, brightness.data[pixel]!);
    return Math.hypot(u - ratio * surfaceU, v - ratio * surfaceV);
  });

  const getTolerance = (plane: Plane, minimum: number, factor: number): number =>
    Math.max(minimum, factor * getQuantile(plane, surfacePixels, 0.9));
  const gradientTolerance = getTolerance(gradient, MIN_GRADIENT_TOLERANCE, 1.5);
  const brightnessTolerance = getTolerance(brightness, MIN_BRIGHTNESS_TOLERANCE, 2.5);
  const chromaTolerance = getTolerance(chroma, MIN_CHROMA_TOLERANCE, 2.5);
  return {
    gradient: createPlane(size, (pixel) => gradient.data[pixel]! / gradientTolerance),
    brightness: createPlane(size, (pixel) => brightness.data[pixel]! / brightnessTolerance),
    chroma: createPlane(size, (pixel) => {
      const shadowDepth = Math.max(0, -brightness.data[pixel]!);
      return chroma.data[pixel]! / (chromaTolerance + SHADOW_CHROMA_TOLERANCE * shadowDepth);
    }),
  };
}
