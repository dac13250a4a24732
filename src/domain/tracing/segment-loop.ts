import { createColorScorer, fitColorModel, type PixelScorer } from './color-model';
import { computeLoopPrior } from './loop-prior';
import { buildPixelGraph, cutPixelGraph } from './pixel-graph';
import {
  createMask,
  findComponents,
  listSelectedPixels,
  type Mask,
  type RgbaImage,
} from './raster';
import type { SlicedTask } from '../sliced-task';

/** Leans to the background, so that the toy's mixture does not learn the gaps between its limbs. */
const FIRST_CUT_BIAS = -1;
const UNBIASED_CUT_COUNT = 3;
const MIN_SURVIVING_SEED_FRACTION = 0.25;
const SMOOTHNESS = 30;
/** A pixel with a higher prior never teaches the background's colours, so a missed part can return. */
const MAX_BACKGROUND_PRIOR = -1.5;
const MIN_SEED_COLOR_SCORE = 1;
// Both are fractions of the largest part's area.
const MIN_PART_AREA = 0.1;
const MIN_HOLE_AREA = 0.01;

function* learnColors(image: RgbaImage, mask: Mask, prior: Float32Array): SlicedTask<PixelScorer> {
  const foregroundPixels: number[] = [];
  const backgroundPixels: number[] = [];
  for (let pixel = 0; pixel < prior.length; pixel++) {
    if (mask.data[pixel]) foregroundPixels.push(pixel);
    else if (prior[pixel]! < MAX_BACKGROUND_PRIOR) backgroundPixels.push(pixel);
  }
  return createColorScorer(yield* fitColorModel(image, foregroundPixels, backgroundPixels), image);
}

/** Selects the pixels that `prior` favours, without the colours that are as common in the background. */
function* selectSeedPixels(
  image: RgbaImage,
  loopPixels: Int32Array,
  prior: Float32Array,
): SlicedTask<Mask> {
  const mask = createMask(image);
  const likelyPixels = loopPixels.filter((pixel) => prior[pixel]! > 0);
  for (const pixel of likelyPixels) mask.data[pixel] = 1;
  const scoreColor = yield* learnColors(image, mask, prior);
  for (const pixel of likelyPixels) {
    if (scoreColor(pixel) < MIN_SEED_COLOR_SCORE) mask.data[pixel] = 0;
  }
  return mask;
}

function removeSmallComponents(mask: Mask): void {
  const parts = findComponents(mask, 1);
  const largestArea = Math.max(0, ...parts.map((part) => part.length));
  for (const part of parts) {
    if (part.length < MIN_PART_AREA * largestArea) part.forEach((pixel) => (mask.data[pixel] = 0));
  }
  for (const hole of findComponents(mask, 0)) {
    if (hole.length < MIN_HOLE_AREA * largestArea) hole.forEach((pixel) => (mask.data[pixel] = 1));
  }
}

/** Separates the toy in `loopMask` from its background, by alternately learning colours and cutting. */
export function* segmentLoop(image: RgbaImage, loopMask: Mask): SlicedTask<Mask> {
  const loopPixels = listSelectedPixels(loopMask);
  const prior = yield* computeLoopPrior(image, loopMask, loopPixels);
  const mask = yield* selectSeedPixels(image, loopPixels, prior);
  const seedPixels = listSelectedPixels(mask);
  const graph = yield* buildPixelGraph(image, mask, loopPixels, SMOOTHNESS);

  function* learnAndCut(bias: number): SlicedTask<void> {
    const scoreColor = yield* learnColors(image, mask, prior);
    yield* cutPixelGraph(graph, mask, (pixel) => scoreColor(pixel) + prior[pixel]! + bias);
  }

  yield* learnAndCut(FIRST_CUT_BIAS);
  // The bias can remove most of a toy that resembles its background.
  if (listSelectedPixels(mask).length < MIN_SURVIVING_SEED_FRACTION * seedPixels.length) {
    for (const pixel of seedPixels) mask.data[pixel] = 1;
  }
  for (let count = 0; count < UNBIASED_CUT_COUNT; count++) yield* learnAndCut(0);
  removeSmallComponents(mask);
  return mask;
}
