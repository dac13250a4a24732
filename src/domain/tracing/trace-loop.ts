import type { Rect, Size } from '../../services';
import { getFrame } from '../geometry';
import { extractContours } from './contours';
import {
  expandRect,
  getBounds,
  type Polygon,
  rasterizePolygons,
  transformContours,
} from './polygon';
import { downsampleImage, type RgbaImage } from './raster';
import { refineEdge } from './refine-edge';
import { segmentLoop } from './segment-loop';
import { runSlicedTask, type SlicedTask } from '../sliced-task';

export interface TraceablePhoto extends Size {
  /** Returns the pixels of `region`, resampled to `size`. */
  readRegion(region: Rect, size: Size): Promise<RgbaImage>;
}

/** A toy's edge, in photo pixels. */
export interface Outline {
  /** Parts wind clockwise and holes anticlockwise. */
  contours: Polygon[];
  /** The size of one pixel of the image in which the edge was found. */
  precision: number;
}

const COARSE_PIXEL_COUNT = 120 * 120;
/** The edge is refined at this multiple of the coarse resolution. */
const REFINEMENT_FACTOR = 3;
/** In pixels of the refined mask. */
const SMOOTHING_RADIUS = 6;
/** In photo pixels. */
const MIN_LOOP_EXTENT = 8;
/** The background sampled round the loop, as a fraction of the loop's size. */
const BACKGROUND_MARGIN = 0.15;
/** A loop this close to the frame, as a fraction of the photo's size, leaves no background there. */
const FRAME_SNAP_DISTANCE = 0.01;

function snapToFrame(coordinate: number, length: number): number {
  const snapDistance = Math.max(1, FRAME_SNAP_DISTANCE * length);
  if (coordinate <= snapDistance) return Math.min(coordinate, 0);
  return coordinate >= length - snapDistance ? Math.max(coordinate, length) : coordinate;
}

function getCoarseSize({ width, height }: Size): Size {
  const scale = Math.sqrt(COARSE_PIXEL_COUNT / (width * height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** `image` shows `region` of the photo. `loop` and the result are in photo pixels. */
function* findContours(image: RgbaImage, region: Rect, loop: Polygon): SlicedTask<Polygon[]> {
  const coarseImage = downsampleImage(image, REFINEMENT_FACTOR);
  yield;
  const coarseLoops = transformContours([loop], region, getFrame(coarseImage));
  const coarseMask = yield* segmentLoop(coarseImage, rasterizePolygons(coarseLoops, coarseImage));
  yield;
  const mask = yield* refineEdge(image, coarseImage, coarseMask);
  const contours = yield* extractContours(mask, SMOOTHING_RADIUS);
  return transformContours(contours, getFrame(image), region);
}

/**
 * Finds the edge of the toy inside `roughLoop`, which is in photo pixels and may leave the photo.
 * Resolves to null when the loop encloses nothing or `signal` aborts.
 */
export async function traceLoop(
  photo: TraceablePhoto,
  roughLoop: Polygon,
  signal?: AbortSignal,
): Promise<Outline | null> {
  if (roughLoop.length < 3) return null;
  const loop = roughLoop.map(({ x, y }) => ({
    x: snapToFrame(x, photo.width),
    y: snapToFrame(y, photo.height),
  }));
  const bounds = expandRect(getBounds(loop), 0, photo);
  if (Math.min(bounds.width, bounds.height) < MIN_LOOP_EXTENT) return null;

  const region = expandRect(
    bounds,
    BACKGROUND_MARGIN * Math.sqrt(bounds.width * bounds.height),
    photo,
  );
  const coarseSize = getCoarseSize(region);
  const image = await photo.readRegion(region, {
    width: coarseSize.width * REFINEMENT_FACTOR,
    height: coarseSize.height * REFINEMENT_FACTOR,
  });
  const contours = await runSlicedTask(findContours(image, region, loop), signal);
  return contours?.length ? { contours, precision: region.width / image.width } : null;
}
