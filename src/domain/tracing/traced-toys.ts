import type { Point, Rect, Size } from '../../services';
import { expandRect, getBounds } from './polygon';
import type { Outline } from './trace-loop';

/** In photo pixels. */
export interface BrushStroke {
  brush: 'keep' | 'erase';
  points: Point[];
  radius: number;
}

/** A found outline and the strokes that correct it, oldest first. */
export interface TracedToy extends Outline {
  strokes: BrushStroke[];
}

/** Outlines whose bounds overlap this much (intersection over union) are of the same toy. */
const SAME_TOY_OVERLAP = 0.4;

function listKeptPoints({ contours, strokes }: TracedToy): Point[] {
  const keepStrokes = strokes.filter(({ brush }) => brush === 'keep');
  return [...contours, ...keepStrokes.map(({ points }) => points)].flat();
}

/** Returns bounds that contain the toy. They ignore erase strokes, so they may be loose. */
export function getToyBounds(toy: TracedToy, photoSize: Size, margin = 0): Rect {
  const maxRadius = Math.max(0, ...toy.strokes.map(({ radius }) => radius));
  return expandRect(getBounds(listKeptPoints(toy)), maxRadius + margin, photoSize);
}

/** Replaces the toy that `outline` traces again, or else appends a toy. */
export function addOutline(toys: TracedToy[], outline: Outline): TracedToy[] {
  const newToy = { ...outline, strokes: [] };
  const bounds = getBounds(listKeptPoints(newToy));
  const retracedToy = toys.find(
    (toy) => getRectIou(getBounds(listKeptPoints(toy)), bounds) >= SAME_TOY_OVERLAP,
  );
  return retracedToy ? toys.map((toy) => (toy === retracedToy ? newToy : toy)) : [...toys, newToy];
}

function getRectIou(a: Rect, b: Rect): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  if (width <= 0 || height <= 0) return 0;
  return (width * height) / (a.width * a.height + b.width * b.height - width * height);
}

function findNearestToy(toys: TracedToy[], target: Point): TracedToy | undefined {
  const distances = toys.map((toy) =>
    listKeptPoints(toy).reduce(
      (nearest, { x, y }) => Math.min(nearest, Math.hypot(x - target.x, y - target.y)),
      Infinity,
    ),
  );
  return toys[distances.indexOf(Math.min(...distances))];
}

/** An erase stroke applies to every toy. A keep stroke extends the toy nearest to its start, or begins the first. */
export function addStroke(toys: TracedToy[], stroke: BrushStroke): TracedToy[] {
  if (toys.length === 0 && stroke.brush === 'keep') {
    return [{ contours: [], precision: 1, strokes: [stroke] }];
  }
  const targets = stroke.brush === 'erase' ? toys : [findNearestToy(toys, stroke.points[0]!)];
  return toys.map((toy) =>
    targets.includes(toy) ? { ...toy, strokes: [...toy.strokes, stroke] } : toy,
  );
}
