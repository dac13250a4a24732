import { type Coordinates, type Rect, toPolygonPath } from '../../../drawing/shapes';
import { WIDTH } from './layout';

// Above the canvas, so that the top face of every board is visible.
const VANISHING_X = WIDTH / 2;
const VANISHING_Y = -300;

/** Moves a point towards the vanishing point until it reaches `targetY`, and returns its x. */
export function projectX([x, y]: Coordinates, targetY: number): number {
  return VANISHING_X + ((x - VANISHING_X) * (targetY - VANISHING_Y)) / (y - VANISHING_Y);
}

/** A horizontal surface whose front edge is the bottom edge of `bounds`. */
export function toSurfacePath(bounds: Rect): string {
  const [left, backY, width, depth] = bounds;
  const frontLeft: Coordinates = [left, backY + depth];
  const frontRight: Coordinates = [left + width, backY + depth];
  return toPolygonPath(
    frontLeft,
    [projectX(frontLeft, backY), backY],
    [projectX(frontRight, backY), backY],
    frontRight,
  );
}
