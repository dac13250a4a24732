import { clamp } from '../../src/domain/geometry';
import {
  expandRect,
  getBounds,
  type Polygon,
  rasterizePolygons,
} from '../../src/domain/tracing/polygon';
import type { RgbaImage } from '../../src/domain/tracing/raster';
import type { Point, Rect } from '../../src/services';
import { measureDistances } from './masks';
import { blurPlane, createPlane, type Plane } from './planes';

export interface Cutout {
  /** In pixels of the photo. */
  bounds: Rect;
  /** RGBA, not premultiplied, covering exactly `bounds`. */
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

// Both are fractions of the photo's long edge.
const TRANSPARENT_MARGIN = 0.005;
const FRINGE_WIDTH = 0.002;
const FEATHER_PASS_COUNT = 3;
// Alpha rises from 0 to 1 between these values of the blurred mask, so it fades inside the edge.
const TRANSPARENT_COVERAGE = 0.4;
const OPAQUE_COVERAGE = 0.85;

/** Returns the pixel within `radius` of `center` that is farthest from the background. */
function findInnermostPixel({ width, height, data }: Plane, center: Point, radius: number): Point {
  let innermost = center;
  for (let y = Math.max(0, center.y - radius); y <= Math.min(height - 1, center.y + radius); y++) {
    for (let x = Math.max(0, center.x - radius); x <= Math.min(width - 1, center.x + radius); x++) {
      if (data[y * width + x]! > data[innermost.y * width + innermost.x]!) innermost = { x, y };
    }
  }
  return innermost;
}

/** Copies the inside of `contours`, which are in photo pixels, with a feathered edge. */
export function renderCutout(photo: RgbaImage, contours: Polygon[]): Cutout {
  const longEdge = Math.max(photo.width, photo.height);
  const bounds = expandRect(getBounds(contours.flat()), TRANSPARENT_MARGIN * longEdge, photo);
  const mask = rasterizePolygons(
    contours.map((contour) => contour.map(({ x, y }) => ({ x: x - bounds.x, y: y - bounds.y }))),
    bounds,
  );
  const coverage = blurPlane(
    createPlane(mask, (pixel) => mask.data[pixel]!),
    FEATHER_PASS_COUNT,
  );
  const depths = measureDistances(mask, 0);
  const fringeWidth = Math.max(1, Math.round(FRINGE_WIDTH * longEdge));

  const pixels = new Uint8ClampedArray(mask.data.length * 4);
  for (let pixel = 0; pixel < mask.data.length; pixel++) {
    const alpha = clamp(
      (coverage.data[pixel]! - TRANSPARENT_COVERAGE) / (OPAQUE_COVERAGE - TRANSPARENT_COVERAGE),
      0,
      1,
    );
    if (alpha === 0) continue;
    const point = { x: pixel % bounds.width, y: Math.floor(pixel / bounds.width) };
    // Pixels at the edge are mixed with the surface's colour, so they take a colour from inside.
    const { x, y } =
      depths.data[pixel]! < fringeWidth + 1
        ? findInnermostPixel(depths, point, fringeWidth)
        : point;
    const offset = ((bounds.y + y) * photo.width + bounds.x + x) * 4;
    for (let channel = 0; channel < 4; channel++)
      pixels[pixel * 4 + channel] = photo.data[offset + channel]!;
    pixels[pixel * 4 + 3]! *= alpha;
  }
  return { bounds, pixels };
}
