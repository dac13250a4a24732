import type { Point, Size } from '../services';
import { clamp } from './geometry';
import { MAX_PLACEMENT_SCALE, MIN_PLACEMENT_SCALE } from './limits';

// Gestures call the functions marked 'worklet' on the UI thread.

/** Points and lengths on a shelf are in these units, whatever the size of the screen. */
export const SHELF_SIZE: Size = { width: 1600, height: 2000 };
export const SHELF_ASPECT_RATIO = SHELF_SIZE.width / SHELF_SIZE.height;
/** The long edge of a toy at scale 1. */
export const TOY_EDGE = SHELF_SIZE.width / 4;

export interface Pose {
  /** `x` and `y` are the toy's centre, as fractions (0 to 1) of `SHELF_SIZE`. */
  x: number;
  y: number;
  scale: number;
  /** Clockwise, in radians. */
  rotation: number;
}

export interface Placement extends Pose {
  id: string;
  itemId: string;
  z: number;
}

/** One instant of a gesture: its focal point, and the polar coordinates of a pointer around it. */
export interface GestureSample {
  focalPoint: Point;
  /** 0 for a drag, which neither scales nor rotates. */
  radius: number;
  /** Clockwise, in radians. */
  angle: number;
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  'worklet';
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

export function getCenter(pose: Pose): Point {
  'worklet';
  return { x: pose.x * SHELF_SIZE.width, y: pose.y * SHELF_SIZE.height };
}

/** Returns the nearest valid pose, with `rotation` between -π and π. */
export function clampPose({ x, y, scale, rotation }: Pose): Pose {
  'worklet';
  return {
    x: clamp(x, 0, 1),
    y: clamp(y, 0, 1),
    scale: clamp(scale, MIN_PLACEMENT_SCALE, MAX_PLACEMENT_SCALE),
    rotation:
      Math.abs(rotation) <= Math.PI ? rotation : Math.atan2(Math.sin(rotation), Math.cos(rotation)),
  };
}

/** Moves, scales and rotates `pose`. The point under `start.focalPoint` ends under `end.focalPoint`. */
export function transformPose(pose: Pose, start: GestureSample, end: GestureSample): Pose {
  'worklet';
  const isDrag = start.radius === 0;
  const angle = isDrag ? 0 : end.angle - start.angle;
  const requestedScale = isDrag ? pose.scale : (pose.scale * end.radius) / start.radius;
  // The offset uses the clamped scale. Otherwise the toy would drift once it reaches a limit.
  const scale = clamp(requestedScale, MIN_PLACEMENT_SCALE, MAX_PLACEMENT_SCALE);
  const center = getCenter(pose);
  const offset = rotatePoint(
    { x: center.x - start.focalPoint.x, y: center.y - start.focalPoint.y },
    angle,
  );
  return clampPose({
    x: (end.focalPoint.x + (offset.x * scale) / pose.scale) / SHELF_SIZE.width,
    y: (end.focalPoint.y + (offset.y * scale) / pose.scale) / SHELF_SIZE.height,
    scale,
    rotation: pose.rotation + angle,
  });
}

export function setPose<Row extends Placement>(rows: Row[], id: string, pose: Pose): Row[] {
  'worklet';
  return rows.map((row) => (row.id === id ? { ...row, ...clampPose(pose) } : row));
}

/** `rows` and the result are ordered from back to front. */
export function bringToFront<Row extends Placement>(rows: Row[], id: string): Row[] {
  const frontRow = rows.at(-1);
  if (!frontRow || frontRow.id === id) return rows;
  return rows
    .map((row) => (row.id === id ? { ...row, z: frontRow.z + 1 } : row))
    .sort((a, b) => a.z - b.z);
}

export function isSamePlacement(a: Placement, b: Placement | undefined): boolean {
  return (['id', 'x', 'y', 'scale', 'rotation', 'z'] as const).every((key) => a[key] === b?.[key]);
}
