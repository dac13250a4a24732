import { getFrame, limitLongEdge } from '../../src/domain/geometry';
import { createColorScorer, fitColorModel } from '../../src/domain/tracing/color-model';
import { extractContours } from '../../src/domain/tracing/contours';
import { buildPixelGraph, cutPixelGraph } from '../../src/domain/tracing/pixel-graph';
import {
  expandRect,
  getBounds,
  type Polygon,
  rasterizePolygons,
  transformContours,
} from '../../src/domain/tracing/polygon';
import { listSelectedPixels, type Mask, type RgbaImage } from '../../src/domain/tracing/raster';
import type { SlicedTask } from '../../src/domain/sliced-task';
import { measureDistances, selectPixels } from './masks';
import { resampleRegion } from './resample';

const MAX_CROP_LONG_EDGE = 400;
/** Blurs the borders of JPEG blocks, which the cut would otherwise follow through dark areas. */
const DEBLOCKING_RADIUS = 1.5;
/** As a fraction of the object's long edge. */
const CROP_MARGIN = 0.2;
/** As a fraction of the radius of the largest circle inside the object. */
const BAND_RADIUS = 0.25;
/** As a fraction of the band's radius. Shallower pixels may be shadow, so their colours are not learnt. */
const MIN_SAMPLE_DEPTH = 0.4;
const MIN_PART_RADIUS = 2;
/** Per pixel of the band's radius, so that a small object keeps its corners. */
const RELATIVE_SMOOTHNESS = 2.5;
const MAX_SMOOTHNESS = 28;
const ITERATION_COUNT = 3;
/** In pixels. A larger radius rounds off the corners of a small object. */
export const SMOOTHING_RADIUS = 4;

/** Relabels a band along the edge of `mask` by the colours on each side of it. */
function* refineMask(image: RgbaImage, mask: Mask): SlicedTask<void> {
  const inside = measureDistances(mask, 0).data;
  const outside = measureDistances(mask, 1).data;
  const bandRadius = BAND_RADIUS * inside.reduce((maximum, depth) => Math.max(maximum, depth), 1);
  const getDepth = (pixel: number): number => (inside[pixel]! - outside[pixel]!) / bandRadius;
  const neighborOffsets = [-1, 1, -mask.width, mask.width];
  const isMedialAxis = (pixel: number): boolean =>
    inside[pixel]! >= MIN_PART_RADIUS &&
    neighborOffsets.every((offset) => inside[pixel]! >= (inside[pixel + offset] ?? 0));
  // A thin part lies wholly in the band, so its colours are learnt on and beside its medial axis.
  const isNearMedialAxis = (pixel: number): boolean =>
    isMedialAxis(pixel) || neighborOffsets.some((offset) => isMedialAxis(pixel + offset));

  const band = selectPixels(mask, (pixel) => Math.abs(getDepth(pixel)) <= 1);
  const smoothness = Math.min(MAX_SMOOTHNESS, RELATIVE_SMOOTHNESS * bandRadius);
  const graph = yield* buildPixelGraph(image, mask, listSelectedPixels(band), smoothness);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const foreground = selectPixels(
      mask,
      (pixel) =>
        mask.data[pixel] === 1 && (getDepth(pixel) > MIN_SAMPLE_DEPTH || isNearMedialAxis(pixel)),
    );
    const background = selectPixels(mask, (pixel) => mask.data[pixel] === 0);
    const colorModel = yield* fitColorModel(
      image,
      [...listSelectedPixels(foreground)],
      [...listSelectedPixels(background)],
    );
    const scoreColor = createColorScorer(colorModel, image);
    yield* cutPixelGraph(graph, mask, (pixel) => scoreColor(pixel) + getDepth(pixel));
  }
}

/** Moves `roughContours` onto the object's edge. They and the result are in photo pixels. */
export function* refineContours(photo: RgbaImage, roughContours: Polygon[]): SlicedTask<Polygon[]> {
  const bounds = getBounds(roughContours.flat());
  const region = expandRect(bounds, CROP_MARGIN * Math.max(bounds.width, bounds.height), photo);
  const crop = resampleRegion(
    photo,
    region,
    limitLongEdge(region, MAX_CROP_LONG_EDGE),
    DEBLOCKING_RADIUS,
  );
  const mask = rasterizePolygons(transformContours(roughContours, region, getFrame(crop)), crop);
  yield* refineMask(crop, mask);
  return transformContours(yield* extractContours(mask, SMOOTHING_RADIUS), getFrame(crop), region);
}
