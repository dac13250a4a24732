import { cartesian2Polar, clamp, mix } from 'react-native-redash';
import {
  type GestureSample,
  getCenter,
  type Pose,
  rotatePoint,
  SHELF_SIZE,
  transformPose,
} from '../../../domain/placement';
import type { ToyShape } from '../../../domain/toy-shape';
import type { Point, Size } from '../../../services';

// Points and sizes are in shelf units. `targetSize` is the minimum touch target in those units.

export interface Toy extends Pose {
  id: string;
  shape: ToyShape;
}

export interface Pointer extends Point {
  id: number;
}

/** The state when the set of pointers last changed. Later poses are computed from it. */
export interface GestureOrigin {
  toy: Toy;
  /** One or two pointers, in the order in which they touched down. */
  pointers: Pointer[];
  /** What the first pointer touched down on. */
  target: 'toy' | 'handle' | 'background';
}

const UPRIGHT_SNAP_ANGLE = Math.PI / 60;

/** The outline is never smaller than a touch target, so its handle cannot cover a small toy. */
export function getOutlineSize({ shape, scale }: Toy, targetSize: number): Size {
  'worklet';
  return {
    width: Math.max(shape.width * scale, targetSize),
    height: Math.max(shape.height * scale, targetSize),
  };
}

/**
 * Returns a corner of the outline of `toy`: the bottom right one, unless the canvas crops it. The
 * corner is chosen for `restingToy`, the toy before the gesture, so it does not change mid-gesture.
 */
export function getHandlePosition(toy: Toy, restingToy: Toy, targetSize: number): Point {
  'worklet';
  const getCorner = (source: Toy, direction: Point): Point => {
    const { width, height } = getOutlineSize(source, targetSize);
    const center = getCenter(source);
    const offset = rotatePoint(
      { x: (direction.x * width) / 2, y: (direction.y * height) / 2 },
      source.rotation,
    );
    return { x: center.x + offset.x, y: center.y + offset.y };
  };
  const margin = targetSize / 3;
  const clampToCanvas = ({ x, y }: Point): Point => ({
    x: clamp(x, margin, SHELF_SIZE.width - margin),
    y: clamp(y, margin, SHELF_SIZE.height - margin),
  });
  const bottomRight = { x: 1, y: 1 };
  const visibleDirection = [bottomRight, { x: -1, y: 1 }, { x: 1, y: -1 }, { x: -1, y: -1 }].find(
    (direction) => {
      const corner = getCorner(restingToy, direction);
      const { x, y } = clampToCanvas(corner);
      return x === corner.x && y === corner.y;
    },
  );
  return clampToCanvas(getCorner(toy, visibleDirection ?? bottomRight));
}

export function getMidpoint(a: Point, b: Point): Point {
  'worklet';
  return { x: mix(0.5, a.x, b.x), y: mix(0.5, a.y, b.y) };
}

export function getDistance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function createSample(focalPoint: Point, pointer: Point): GestureSample {
  'worklet';
  const { radius, theta } = cartesian2Polar({
    x: pointer.x - focalPoint.x,
    y: pointer.y - focalPoint.y,
  });
  return { focalPoint, radius, angle: theta };
}

function samplePointers({ toy, target }: GestureOrigin, pointers: Pointer[]): GestureSample {
  'worklet';
  const first = pointers[0]!;
  const second = pointers[1] ?? first;
  if (target === 'handle' && pointers.length === 1) return createSample(getCenter(toy), first);
  // Within the scale limits both focal points give the same pose. At a limit, the first keeps the
  // toy under the pointer that holds it.
  return createSample(target === 'toy' ? first : getMidpoint(first, second), second);
}

/** `pointers` are the current positions of `origin.pointers`. */
export function getGesturePose(origin: GestureOrigin, pointers: Pointer[]): Pose {
  'worklet';
  const pose = transformPose(
    origin.toy,
    samplePointers(origin, origin.pointers),
    samplePointers(origin, pointers),
  );
  // Without snapping, the handle could not resize a toy and leave it upright.
  const shouldSnap = origin.target === 'handle' && Math.abs(pose.rotation) < UPRIGHT_SNAP_ANGLE;
  return shouldSnap ? { ...pose, rotation: 0 } : pose;
}
