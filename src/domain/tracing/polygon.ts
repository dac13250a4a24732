import type { Point, Rect, Size } from '../../services';
import { clamp } from '../geometry';
import { createMask, type Mask } from './raster';

/** Closed: the last point connects to the first. */
export type Polygon = Point[];

interface Crossing {
  column: number;
  direction: number;
}

export function getPolygonArea(polygon: Polygon): number {
  let doubledArea = 0;
  polygon.forEach((point, index) => {
    const next = polygon[(index + 1) % polygon.length]!;
    doubledArea += point.x * next.y - next.x * point.y;
  });
  return Math.abs(doubledArea) / 2;
}

/** `points` must not be empty. */
export function getBounds(points: Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Grows `rect` by `margin` on each side, to whole pixels within `frame`. */
export function expandRect(rect: Rect, margin: number, frame: Size): Rect {
  const x = clamp(Math.floor(rect.x - margin), 0, frame.width);
  const y = clamp(Math.floor(rect.y - margin), 0, frame.height);
  return {
    x,
    y,
    width: clamp(Math.ceil(rect.x + rect.width + margin), 0, frame.width) - x,
    height: clamp(Math.ceil(rect.y + rect.height + margin), 0, frame.height) - y,
  };
}

/** Applies to `contours` the scaling and translation that maps `source` onto `target`. */
export function transformContours(contours: Polygon[], source: Rect, target: Rect): Polygon[] {
  return contours.map((contour) =>
    contour.map(({ x, y }) => ({
      x: target.x + ((x - source.x) * target.width) / source.width,
      y: target.y + ((y - source.y) * target.height) / source.height,
    })),
  );
}

/** Selects the pixels whose centres are inside `polygons`, by the non-zero winding rule. */
export function rasterizePolygons(polygons: Polygon[], size: Size): Mask {
  const crossingsByRow = Array.from({ length: size.height }, (): Crossing[] => []);
  for (const polygon of polygons) {
    polygon.forEach((start, index) => {
      const end = polygon[(index + 1) % polygon.length]!;
      const firstRow = Math.max(0, Math.round(Math.min(start.y, end.y)));
      const endRow = Math.min(size.height, Math.round(Math.max(start.y, end.y)));
      for (let row = firstRow; row < endRow; row++) {
        const x = start.x + ((row + 0.5 - start.y) * (end.x - start.x)) / (end.y - start.y);
        crossingsByRow[row]!.push({
          column: clamp(Math.round(x), 0, size.width),
          direction: Math.sign(end.y - start.y),
        });
      }
    });
  }

  const mask = createMask(size);
  crossingsByRow.forEach((crossings, row) => {
    crossings.sort((a, b) => a.column - b.column);
    const rowStart = row * size.width;
    let winding = 0;
    crossings.forEach(({ column, direction }, index) => {
      winding += direction;
      if (winding !== 0)
        mask.data.fill(1, rowStart + column, rowStart + crossings[index + 1]!.column);
    });
  });
  return mask;
}
