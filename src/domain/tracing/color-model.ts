import { clamp } from '../geometry';
import type { RgbaImage } from './raster';
import type { SlicedTask } from '../sliced-task';

/** A symmetric 3 × 3 matrix over red, green and blue. */
type ColorMatrix = Record<'rr' | 'gg' | 'bb' | 'rg' | 'rb' | 'gb', number>;
type Color = Record<'red' | 'green' | 'blue', number>;

interface Cluster {
  pixels: number[];
  mean: Color;
  covariance: ColorMatrix;
}

interface Gaussian {
  mean: Color;
  inverseCovariance: ColorMatrix;
  logPeakDensity: number;
}

/** One Gaussian mixture for the toy's colours and one for the background's. */
interface ColorModel {
  foreground: Gaussian[];
  background: Gaussian[];
}

/** Returns the log odds that `pixel` belongs to the toy. */
export type PixelScorer = (pixel: number) => number;

const POWER_ITERATION_COUNT = 6;
const COMPONENT_COUNT = 16;
const MAX_SAMPLE_COUNT = 2500;
/** Added to each channel's variance, so that a cluster of one colour has an inverse covariance. */
const NOISE_VARIANCE = 10;
// The floors differ, so a colour that neither mixture explains counts as a small part of the toy.
const MIN_FOREGROUND_LOG_DENSITY = -13;
const MIN_BACKGROUND_LOG_DENSITY = -18;
const MAX_COLOR_SCORE = 8;

function createCluster(data: Uint8Array, pixels: number[]): Cluster {
  let [r, g, b, rr, gg, bb, rg, rb, gb] = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  const count = pixels.length;
  for (let index = 0; index < count; index++) {
    const offset = pixels[index]! * 4;
    const red = data[offset]!;
    const green = data[offset + 1]!;
    const blue = data[offset + 2]!;
    r += red;
    g += green;
    b += blue;
    rr += red * red;
    gg += green * green;
    bb += blue * blue;
    rg += red * green;
    rb += red * blue;
    gb += green * blue;
  }
  return {
    pixels,
    mean: { red: r / count, green: g / count, blue: b / count },
    covariance: {
      rr: (rr - (r * r) / count) / count + NOISE_VARIANCE,
      gg: (gg - (g * g) / count) / count + NOISE_VARIANCE,
      bb: (bb - (b * b) / count) / count + NOISE_VARIANCE,
      rg: (rg - (r * g) / count) / count,
      rb: (rb - (r * b) / count) / count,
      gb: (gb - (g * b) / count) / count,
    },
  };
}

function findPrincipalAxis({ rr, gg, bb, rg, rb, gb }: ColorMatrix): Color {
  // Unequal, so that the start is not perpendicular to the difference of two primary colours.
  let axis: Color = { red: 1, green: 0.6, blue: 0.3 };
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    axis = {
      red: rr * axis.red + rg * axis.green + rb * axis.blue,
      green: rg * axis.red + gg * axis.green + gb * axis.blue,
      blue: rb * axis.red + gb * axis.green + bb * axis.blue,
    };
  }
  return axis;
}

/** Splits at the mean, across the axis of greatest variance. A cluster of one colour stays whole. */
function splitCluster(data: Uint8Array, { pixels, mean, covariance }: Cluster): Cluster[] {
  const { red, green, blue } = findPrincipalAxis(covariance);
  const threshold = red * mean.red + green * mean.green + blue * mean.blue;
  const lower: number[] = [];
  const upper: number[] = [];
  for (const pixel of pixels) {
    const offset = pixel * 4;
    const projection = red * data[offset]! + green * data[offset + 1]! + blue * data[offset + 2]!;
    (projection < threshold ? lower : upper).push(pixel);
  }
  return [lower, upper].filter((half) => half.length > 0).map((half) => createCluster(data, half));
}

function getSquaredError({ pixels, covariance }: Cluster): number {
  return pixels.length * (covariance.rr + covariance.gg + covariance.bb - 3 * NOISE_VARIANCE);
}

function createGaussian({ pixels, mean, covariance }: Cluster, sampleCount: number): Gaussian {
  const { rr, gg, bb, rg, rb, gb } = covariance;
  const determinant =
    rr * (gg * bb - gb * gb) - rg * (rg * bb - gb * rb) + rb * (rg * gb - gg * rb);
  return {
    mean,
    inverseCovariance: {
      rr: (gg * bb - gb * gb) / determinant,
      gg: (rr * bb - rb * rb) / determinant,
      bb: (rr * gg - rg * rg) / determinant,
      rg: (rb * gb - rg * bb) / determinant,
      rb: (rg * gb - rb * gg) / determinant,
      gb: (rg * rb - rr * gb) / determinant,
    },
    logPeakDensity: Math.log(pixels.length / sampleCount / Math.sqrt(determinant)),
  };
}

function fitMixture({ data }: RgbaImage, pixels: number[]): Gaussian[] {
  if (pixels.length === 0) return [];
  const sampleCount = Math.min(pixels.length, MAX_SAMPLE_COUNT);
  const samples = Array.from(
    { length: sampleCount },
    (_, index) => pixels[Math.floor((index * pixels.length) / sampleCount)]!,
  );
  const clusters = [createCluster(data, samples)];
  for (let count = 1; count < COMPONENT_COUNT; count++) {
    clusters.sort((a, b) => getSquaredError(a) - getSquaredError(b));
    clusters.push(...splitCluster(data, clusters.pop()!));
  }
  return clusters.map((cluster) => createGaussian(cluster, sampleCount));
}

export function* fitColorModel(
  image: RgbaImage,
  foregroundPixels: number[],
  backgroundPixels: number[],
): SlicedTask<ColorModel> {
  yield;
  const foreground = fitMixture(image, foregroundPixels);
  yield;
  const background = fitMixture(image, backgroundPixels);
  yield;
  return { foreground, background };
}

/** Approximates the mixture by its likeliest component. */
function getLogDensity(mixture: Gaussian[], red: number, green: number, blue: number): number {
  let best = -Infinity;
  for (let index = 0; index < mixture.length; index++) {
    const { mean, inverseCovariance, logPeakDensity } = mixture[index]!;
    const { rr, gg, bb, rg, rb, gb } = inverseCovariance;
    const r = red - mean.red;
    const g = green - mean.green;
    const b = blue - mean.blue;
    const distance =
      r * r * rr + g * g * gg + b * b * bb + 2 * (r * (g * rg + b * rb) + g * b * gb);
    const logDensity = logPeakDensity - distance / 2;
    if (logDensity > best) best = logDensity;
  }
  return best;
}

export function createColorScorer(model: ColorModel, { data }: RgbaImage): PixelScorer {
  // Keyed by the top six bits of each channel: most pixels repeat a colour that is already scored.
  const scoresByColor = new Map<number, number>();
  return (pixel) => {
    const red = data[pixel * 4]!;
    const green = data[pixel * 4 + 1]!;
    const blue = data[pixel * 4 + 2]!;
    const key = ((red >> 2) << 12) | ((green >> 2) << 6) | (blue >> 2);
    let score = scoresByColor.get(key);
    if (score === undefined) {
      const logOdds =
        Math.max(MIN_FOREGROUND_LOG_DENSITY, getLogDensity(model.foreground, red, green, blue)) -
        Math.max(MIN_BACKGROUND_LOG_DENSITY, getLogDensity(model.background, red, green, blue));
      score = clamp(logOdds, -MAX_COLOR_SCORE, MAX_COLOR_SCORE);
      scoresByColor.set(key, score);
    }
    return score;
  };
}
