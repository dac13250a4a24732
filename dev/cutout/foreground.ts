import { buildPixelGraph, cutPixelGraph } from '../../src/domain/tracing/pixel-graph';
import { clamp } from '../../src/domain/geometry';
import {
  createMask,
  findComponents,
  listSelectedPixels,
  type Mask,
  type RgbaImage,
} from '../../src/domain/tracing/raster';
import type { SlicedTask } from '../../src/domain/sliced-task';
import { addShadows } from './background';
import type { Deviation } from './deviation';
import { dilateMask, measureDistances, selectPixels } from './masks';

// A positive score favours an object, and competes with the cost of its outline.
const SMOOTHNESS = 18;
const SURFACE_SCORE = -2;
const HOLE_SCORE = -1;
const DEEP_SHADOW_SCORE = 0.08;
const MIN_ENCLOSURE_SCORE = 0.5;
const MAX_ENCLOSURE_SCORE = 12;
const MAX_COLOR_SCORE = 3;
/** Divided by an enclosure's area, because a small object has more outline per pixel. */
const ENCLOSURE_SCALE = 6000;
/** Colour outside every enclosure is often only light reflected from an object. */
const UNENCLOSED_COLOR_WEIGHT = 0.1;
// These limits are in the units of `Deviation`.
const MAX_HOLE_DIFFERENCE = 0.3;
const MIN_DEEP_SHADOW_DIFFERENCE = 5;
/** Keeps thin black or white parts, which have little area and no colour. */
const MIN_DETAIL_CONTRAST = 8;
// Both are in pixels. The rim of an enclosure is the blur of an edge, and scores less.
const FULL_SCORE_DEPTH = 4;
const GRAPH_MARGIN = 2;

/** Scores the pixels that no flood fill reached, and leaves the rest at 0. */
function computeEnclosureScores(background: Mask): Float32Array {
  const depths = measureDistances(background, 1).data;
  const scores = new Float32Array(background.data.length);
  for (const component of findComponents(background, 0)) {
    const score = clamp(
      ENCLOSURE_SCALE / component.length,
      MIN_ENCLOSURE_SCORE,
      MAX_ENCLOSURE_SCORE,
    );
    for (const pixel of component) {
      scores[pixel] = score * Math.min(1, depths[pixel]! / FULL_SCORE_DEPTH) ** 2;
    }
  }
  return scores;
}

/** Labels the pixels by a minimum cut, which closes the gaps through which a flood fill leaked. */
export function* selectForeground(
  image: RgbaImage,
  openSurface: Mask,
  deviation: Deviation,
): SlicedTask<Mask> {
  const enclosureScores = computeEnclosureScores(addShadows(openSurface, deviation));
  const getDifference = (pixel: number): number =>
    Math.max(Math.abs(deviation.brightness.data[pixel]!), deviation.chroma.data[pixel]!);

  function scorePixel(pixel: number): number {
    const difference = getDifference(pixel);
    const enclosureScore = enclosureScores[pixel]!;
    const colorScore = clamp(deviation.chroma.data[pixel]! - 1, 0, MAX_COLOR_SCORE);
    if (enclosureScore > 0) {
      if (difference < MAX_HOLE_DIFFERENCE) return HOLE_SCORE;
      const isSharpDetail =
        Math.min(difference, deviation.gradient.data[pixel]!) >= MIN_DETAIL_CONTRAST;
      return enclosureScore + (isSharpDetail ? MAX_COLOR_SCORE : colorScore);
    }
    if (difference < 1) return SURFACE_SCORE * (1 - difference);
    const shadowScore = difference >= MIN_DEEP_SHADOW_DIFFERENCE ? DEEP_SHADOW_SCORE : 0;
    return shadowScore + UNENCLOSED_COLOR_WEIGHT * colorScore;
  }

  const undecided = selectPixels(
    image,
    (pixel) => !openSurface.data[pixel] || getDifference(pixel) > 1,
  );
  const pixels = listSelectedPixels(dilateMask(undecided, GRAPH_MARGIN));
  const mask = createMask(image);
  const graph = yield* buildPixelGraph(image, mask, pixels, SMOOTHNESS);
  yield* cutPixelGraph(graph, mask, scorePixel);
  return mask;
}
