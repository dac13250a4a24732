import type { Size } from '../../services';
import { getPolygonArea, type Polygon } from './polygon';
import type { Mask } from './raster';
import type { SlicedTask } from '../sliced-task';

const MIN_CONTOUR_AREA = 40;

function isSelected({ width, height, data }: Mask, x: number, y: number): boolean {
  return x >= 0 && y >= 0 && x < width && y < height && data[y * width + x] === 1;
}

/**
 * Follows pixel borders from the top of pixel (`startX`, `startY`), keeping the selection on the
 * right. Marks in `isVisited` each pixel whose top border it passes.
 */
function followContour(mask: Mask, startX: number, startY: number, isVisited: Uint8Array): Polygon {
  const contour: Polygon = [];
  let [x, y, stepX, stepY] = [startX, startY, 1, 0];
  do {
    contour.push({ x, y });
    if (stepX === 1) isVisited[y * mask.width + x] = 1;
    x += stepX;
    y += stepY;
    const isRightSelected = isSelected(
      mask,
      x + (stepX - stepY - 1) / 2,
      y + (stepY + stepX - 1) / 2,
    );
    const isLeftSelected = isSelected(
      mask,
      x + (stepX + stepY - 1) / 2,
      y + (stepY - stepX - 1) / 2,
    );
    if (!isRightSelected) [stepX, stepY] = [-stepY, stepX];
    else if (isLeftSelected) [stepX, stepY] = [stepY, -stepX];
  } while (x !== startX || y !== startY || stepX !== 1);
  return contour;
}

/** Averages away the pixel steps. Points on the frame stay, so a cut-off toy keeps its straight side. */
function smoothContour(contour: Polygon, frame: Size, radius: number): Polygon {
  return contour.map((point, index) => {
    if (point.x % frame.width === 0 || point.y % frame.height === 0) return point;
    const smoothed = { x: 0, y: 0 };
    for (let offset = -radius; offset <= radius; offset++) {
      const weight = (radius + 1 - Math.abs(offset)) / (radius + 1) ** 2;
      const neighbor = contour[(index + offset + contour.length) % contour.length]!;
      smoothed.x += weight * neighbor.x;
      smoothed.y += weight * neighbor.y;
    }
    return smoothed;
  });
}

/** Converts `mask` to smooth polygons, one for each part and each hole. */
export function* extractContours(mask: Mask, smoothingRadius: number): SlicedTask<Polygon[]> {
  const { width, height, data } = mask;
  const isVisited = new Uint8Array(data.length);
  const contours: Polygon[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pixel = y * width + x;
      if (!data[pixel] || (y > 0 && data[pixel - width]) || isVisited[pixel]) continue;
      const contour = followContour(mask, x, y, isVisited);
      if (getPolygonArea(contour) >= MIN_CONTOUR_AREA)
        contours.push(smoothContour(contour, mask, smoothingRadius));
    }
    yield;
  }
  return contours;
}
