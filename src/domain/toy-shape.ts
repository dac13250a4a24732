import type { Point, Size } from '../services';
import { getCenter, type Pose, rotatePoint, TOY_EDGE } from './placement';

export const MASK_RESOLUTION = 48;

/** A toy's size at scale 1, and which parts of that rectangle are opaque. */
export interface ToyShape extends Size {
  /**
   * `MASK_RESOLUTION`² cells in row order, '1' where opaque; null when all are. It is a string
   * because a string is copied to the UI thread in one step.
   */
  mask: string | null;
}

/** The shape of a toy whose photo is missing or not yet loaded. */
export const DEFAULT_SHAPE: ToyShape = { width: TOY_EDGE, height: TOY_EDGE, mask: null };

/** Returns the distance at scale 1 from the toy's centre down to its lowest opaque row. */
export function getBaseOffset({ height, mask }: ToyShape): number {
  const lastOpaqueIndex = mask?.lastIndexOf('1') ?? -1;
  if (lastOpaqueIndex === -1) return height / 2;
  const rowIndex = Math.floor(lastOpaqueIndex / MASK_RESOLUTION);
  return ((rowIndex + 0.5) / MASK_RESOLUTION - 0.5) * height;
}

function isOpaqueAt({ width, height, mask }: ToyShape, offset: Point): boolean {
  'worklet';
  if (Math.abs(offset.x) >= width / 2 || Math.abs(offset.y) >= height / 2) return false;
  const columnIndex = Math.floor((offset.x / width + 0.5) * MASK_RESOLUTION);
  const rowIndex = Math.floor((offset.y / height + 0.5) * MASK_RESOLUTION);
  return mask === null || mask[rowIndex * MASK_RESOLUTION + columnIndex] === '1';
}

/**
 * Returns the frontmost of `toys` that is opaque at `point`. Failing that, returns the nearest one
 * whose rectangle, enlarged to at least `minTargetSize`, contains `point`.
 */
export function findToyAt<Toy extends Pose & { shape: ToyShape }>(
  toys: Toy[],
  point: Point,
  minTargetSize: number,
): Toy | null {
  'worklet';
  let opaqueToy: Toy | null = null;
  let nearestToy: Toy | null = null;
  let nearestDistance = Infinity;
  for (const toy of toys) {
    const { shape, scale } = toy;
    const center = getCenter(toy);
    const { x, y } = rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -toy.rotation);
    if (isOpaqueAt(shape, { x: x / scale, y: y / scale })) opaqueToy = toy;
    const isInTarget =
      Math.abs(x) <= Math.max(shape.width * scale, minTargetSize) / 2 &&
      Math.abs(y) <= Math.max(shape.height * scale, minTargetSize) / 2;
    if (isInTarget && Math.hypot(x, y) <= nearestDistance) {
      nearestToy = toy;
      nearestDistance = Math.hypot(x, y);
    }
  }
  return opaqueToy ?? nearestToy;
}
