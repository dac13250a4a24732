import { measureContrast } from './contrast';
import { clamp } from '../geometry';
import type { Mask, RgbaImage } from './raster';
import type { SlicedTask } from '../sliced-task';

// Both are fractions of the loop's radius. The gap is between the loop and the toy.
const TYPICAL_GAP = 0.17;
const FRAME_DEPTH = 0.17;
const CORNER_DEPTH_SLOPE = 0.25;

/** The geodesic distance at the toy's edge, as a fraction of the distance deep inside the loop. */
const EDGE_DISTANCE_RATIO = 0.15;
/** High, because most of a very loose loop is background. */
const TOY_DISTANCE_QUANTILE = 0.9;
/** Geodesic distances this small are noise, and score nearly 0. */
const NOISE_DISTANCE = 10;
/** A smaller step between neighbouring pixels is uneven light, not an edge. */
const MIN_TEXTURE = 2;
const GEODESIC_PASS_COUNT = 2;
const UNREACHED = 1e6;

// All four are log odds.
const LOOP_LINE_PENALTY = 5;
const MAX_DEPTH_SCORE = 2;
const NO_EDGE_PENALTY = 2.5;
const MAX_EDGE_SCORE = 0.75;

/** The cost of entering each pixel from its left neighbour and from the one above it. */
interface StepCosts {
  horizontal: Float32Array;
  vertical: Float32Array;
}

/**
 * Measures each pixel's distance from the outside of the loop, by a chamfer transform. Where the
 * loop runs along the photo's frame the toy may be cut off, so the frame starts at `frameDepth`,
 * which falls to 0 at the corners.
 */
function measureDepths({ width, height, data }: Mask, frameDepth: number): Float32Array {
  const depths = new Float32Array(data.length);
  for (let y = 0; y < height; y++) {
    const rowInset = Math.min(y, height - 1 - y);
    for (let x = 0; x < width; x++) {
      if (!data[y * width + x]) continue;
      const columnInset = Math.min(x, width - 1 - x);
      const isOnFrame = rowInset === 0 || columnInset === 0;
      depths[y * width + x] = isOnFrame
        ? Math.min(frameDepth, CORNER_DEPTH_SLOPE * (rowInset + columnInset))
        : UNREACHED;
    }
  }
  for (const step of [1, -1]) {
    for (let y = step > 0 ? 0 : height - 1; y >= 0 && y < height; y += step) {
      const previousRow = clamp(y - step, 0, height - 1) * width;
      for (let x = step > 0 ? 0 : width - 1; x >= 0 && x < width; x += step) {
        const pixel = y * width + x;
        if (!data[pixel]) continue;
        const previousX = clamp(x - step, 0, width - 1);
        depths[pixel] = Math.min(
          depths[pixel]!,
          depths[y * width + previousX]! + 1,
          depths[previousRow + x]! + 1,
          depths[previousRow + previousX]! + Math.SQRT2,
          depths[previousRow + clamp(x + step, 0, width - 1)]! + Math.SQRT2,
        );
      }
    }
  }
  return depths;
}

function getQuantile(values: number[], fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor(fraction * values.length)] ?? 0;
}

function* measureStepCosts({ width, height, data }: RgbaImage): SlicedTask<StepCosts> {
  const horizontal = new Float32Array(width * height);
  const vertical = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pixel = y * width + x;
      if (x > 0) horizontal[pixel] = Math.sqrt(measureContrast(data, pixel, pixel - 1));
      if (y > 0) vertical[pixel] = Math.sqrt(measureContrast(data, pixel, pixel - width));
    }
    yield;
  }
  return { horizontal, vertical };
}

/** Measures the least total contrast, beyond the background's own texture, on a path from `seeds`. */
function* measureGeodesicDistances(image: RgbaImage, seeds: number[]): SlicedTask<Float32Array> {
  const { width, height } = image;
  const { horizontal, vertical } = yield* measureStepCosts(image);
  const seedContrasts = seeds.map((pixel) => (horizontal[pixel]! + vertical[pixel]!) / 2);
  const texture = Math.max(MIN_TEXTURE, getQuantile(seedContrasts, 0.5));
  const distances = new Float32Array(width * height).fill(UNREACHED);
  for (const pixel of seeds) distances[pixel] = 0;

  function relaxStep(from: number, to: number, contrast: number): void {
    const distance = distances[from]! + (contrast > texture ? contrast - texture : 0);
    if (distance < distances[to]!) distances[to] = distance;
  }

  for (let pass = 0; pass < GEODESIC_PASS_COUNT; pass++) {
    yield;
    for (let pixel = 0; pixel < distances.length; pixel++) {
      if (distances[pixel] === 0) continue;
      if (pixel % width > 0) relaxStep(pixel - 1, pixel, horizontal[pixel]!);
      if (pixel >= width) relaxStep(pixel - width, pixel, vertical[pixel]!);
    }
    yield;
    for (let pixel = distances.length - 1; pixel >= 0; pixel--) {
      if (distances[pixel] === 0) continue;
      if (pixel % width < width - 1) relaxStep(pixel + 1, pixel, horizontal[pixel + 1]!);
      if (pixel + width < distances.length)
        relaxStep(pixel + width, pixel, vertical[pixel + width]!);
    }
  }
  return distances;
}

/**
 * Scores each pixel before any colour is learned. A pixel is likelier to be the toy (positive) the
 * deeper it lies in the loop, and the more edges separate it from the loop's outside.
 */
export function* computeLoopPrior(
  image: RgbaImage,
  loopMask: Mask,
  loopPixels: Int32Array,
): SlicedTask<Float32Array> {
  const radius = Math.sqrt(loopPixels.length / Math.PI);
  const typicalGap = TYPICAL_GAP * radius;
  const depths = measureDepths(loopMask, FRAME_DEPTH * radius);
  yield;
  const seeds: number[] = [];
  const innerPixels: number[] = [];
  depths.forEach((depth, pixel) => {
    if (depth < 1) seeds.push(pixel);
    else if (depth > 2 * typicalGap) innerPixels.push(pixel);
  });
  const distances = yield* measureGeodesicDistances(image, seeds);
  const edgeDistance =
    EDGE_DISTANCE_RATIO *
    getQuantile(
      innerPixels.map((pixel) => distances[pixel]!),
      TOY_DISTANCE_QUANTILE,
    );

  const prior = new Float32Array(depths.length).fill(-Infinity);
  for (const pixel of loopPixels) {
    const excessDepth = depths[pixel]! / typicalGap - 1;
    const depthScore =
      excessDepth < 0
        ? LOOP_LINE_PENALTY * excessDepth
        : MAX_DEPTH_SCORE * Math.min(1, excessDepth);
    const excessDistance = (distances[pixel]! - edgeDistance) / (edgeDistance + NOISE_DISTANCE);
    prior[pixel] = depthScore + Math.min(MAX_EDGE_SCORE, NO_EDGE_PENALTY * excessDistance);
  }
  return prior;
}
