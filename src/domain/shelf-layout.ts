import { MIN_PLACEMENT_SCALE } from './limits';
import { clampPose, type Pose, SHELF_SIZE, TOY_EDGE } from './placement';
import { type Board, PRESET_BOARDS, type PresetKey } from './shelf-presets';
import { getBaseOffset, type ToyShape } from './toy-shape';

// Coordinates in this module are fractions of the canvas, as in `Board`.

export type ShelfBackground = { kind: 'preset'; ref: PresetKey } | { kind: 'photo'; ref: string };

/** A position for one toy: `x` is its centre and `y` its base. */
interface Slot {
  x: number;
  y: number;
  scale: number;
}

/** An unoccupied horizontal range, for toys whose base is at `y`. */
type Segment = Pick<Board, 'left' | 'right' | 'y'>;

interface SearchArea {
  boards: Board[];
  obstacles: Pose[];
  maxRowsPerBoard: number;
  minScale: number;
}

const TOY_WIDTH = TOY_EDGE / SHELF_SIZE.width;
const TOY_HEIGHT = TOY_EDGE / SHELF_SIZE.height;
const SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.45, 0.4, 0.35, 0.3, 0.25, MIN_PLACEMENT_SCALE];
// Below this scale, stacked rows show the toys better than one row per board.
const MIN_SINGLE_ROW_SCALE = 0.35;
// A toy rarely fills the height of its square, so it does not block a row that it barely enters.
const OBSTACLE_HEIGHT = TOY_HEIGHT * 0.8;
const EPSILON = 1e-9;

const WHOLE_CANVAS: Board[] = [{ left: 0.02, right: 0.98, y: 0.93, clearance: 0.9 }];
const PHOTO_BOARDS = [0.32, 0.61, 0.9].map((y) => ({
  left: 0.06,
  right: 0.94,
  y,
  clearance: 0.28,
}));

export function getBoards(background: ShelfBackground): Board[] {
  return background.kind === 'preset' ? PRESET_BOARDS[background.ref] : PHOTO_BOARDS;
}

function getCapacity({ left, right }: Segment, scale: number): number {
  return Math.floor((right - left) / (TOY_WIDTH * scale) + EPSILON);
}

/** Returns the parts of `row` where a toy of `scale` fits between `obstacles`. */
function splitRow(row: Segment, obstacles: Pose[], scale: number): Segment[] {
  const rowHeight = TOY_HEIGHT * scale;
  let segments = [row];
  for (const obstacle of obstacles) {
    const verticalDistance = Math.abs(obstacle.y - (row.y - rowHeight / 2));
    if (verticalDistance >= (rowHeight + OBSTACLE_HEIGHT * obstacle.scale) / 2) continue;
    const halfWidth = (TOY_WIDTH * obstacle.scale) / 2;
    segments = segments
      .flatMap((segment) => [
        { ...segment, right: Math.min(segment.right, obstacle.x - halfWidth) },
        { ...segment, left: Math.max(segment.left, obstacle.x + halfWidth) },
      ])
      .filter((segment) => getCapacity(segment, scale) > 0);
  }
  return segments;
}

/** Returns the fewest rows' segments that hold `toyCount` toys of `scale`, or null if none do. */
function findSegments(area: SearchArea, toyCount: number, scale: number): Segment[] | null {
  const rowHeight = TOY_HEIGHT * scale;
  const segments: Segment[] = [];
  for (let rowIndex = 0; rowIndex < area.maxRowsPerBoard; rowIndex += 1) {
    const rows = area.boards
      .filter((board) => (rowIndex + 1) * rowHeight <= board.clearance + EPSILON)
      .map(({ left, right, y }) => ({ left, right, y: y - rowIndex * rowHeight }));
    if (rows.length === 0) break;
    segments.push(...rows.flatMap((row) => splitRow(row, area.obstacles, scale)));
    const capacity = segments.reduce((sum, segment) => sum + getCapacity(segment, scale), 0);
    if (capacity >= toyCount) return segments;
  }
  return null;
}

/** Assigns each toy to the segment that leaves it the most width, then spaces them evenly. */
function distributeSlots(segments: Segment[], toyCount: number, scale: number): Slot[] {
  const groups = segments.map(({ left, right, y }) => ({ left, width: right - left, y, size: 0 }));
  for (let index = 0; index < toyCount; index += 1) {
    const widestGroup = groups.reduce((widest, group) =>
      group.width / (group.size + 1) > widest.width / (widest.size + 1) ? group : widest,
    );
    widestGroup.size += 1;
  }
  return groups
    .flatMap(({ left, width, y, size }) =>
      Array.from({ length: size }, (_, index) => ({
        x: left + (width * (index + 0.5)) / size,
        y,
        scale,
      })),
    )
    .sort((a, b) => a.y - b.y || a.x - b.x);
}

/**
 * Returns `toyCount` slots in reading order, as large as fit, clear of `obstacles` and on `boards`.
 * On a crowded shelf it stacks rows, then uses the whole canvas, then allows partial overlap.
 */
export function findFreeSlots(boards: Board[], obstacles: Pose[], toyCount: number): Slot[] {
  const stacking = { maxRowsPerBoard: Infinity, minScale: MIN_PLACEMENT_SCALE };
  const obstacleCenters = obstacles.map((obstacle) => ({ ...obstacle, scale: 0 }));
  const areas: SearchArea[] = [
    { boards, obstacles, maxRowsPerBoard: 1, minScale: MIN_SINGLE_ROW_SCALE },
    { boards, obstacles, ...stacking },
    { boards: WHOLE_CANVAS, obstacles, ...stacking },
    { boards: WHOLE_CANVAS, obstacles: obstacleCenters, ...stacking },
  ];
  for (const area of areas) {
    for (const scale of SCALES.filter((value) => value >= area.minScale)) {
      const segments = findSegments(area, toyCount, scale);
      if (segments) return distributeSlots(segments, toyCount, scale);
    }
  }
  throw new RangeError(`toyCount ${toyCount} does not fit with ${obstacles.length} obstacles`);
}

/** Returns the pose in which a toy of `shape` stands upright in `slot`. */
export function getStandingPose({ x, y, scale }: Slot, shape: ToyShape): Pose {
  const baseOffset = (getBaseOffset(shape) * scale) / SHELF_SIZE.height;
  return clampPose({ x, y: y - baseOffset, scale, rotation: 0 });
}

/** Stands `toys` evenly on `boards`, keeping their top-to-bottom and left-to-right order. */
export function arrangeOnBoards<Toy extends Pose>(
  boards: Board[],
  toys: Toy[],
  getShape: (toy: Toy) => ToyShape,
): Toy[] {
  const getBaseY = (toy: Toy): number =>
    toy.y + (getBaseOffset(getShape(toy)) * toy.scale) / SHELF_SIZE.height;
  const slots = findFreeSlots(boards, [], toys.length);
  const toysInSlotOrder = [...toys]
    .sort((a, b) => getBaseY(a) - getBaseY(b))
    .map((toy, index) => ({ toy, rowY: slots[index]!.y }))
    .sort((a, b) => a.rowY - b.rowY || a.toy.x - b.toy.x)
    .map(({ toy }) => toy);
  return toys.map((toy) => ({
    ...toy,
    ...getStandingPose(slots[toysInSlotOrder.indexOf(toy)]!, getShape(toy)),
  }));
}
