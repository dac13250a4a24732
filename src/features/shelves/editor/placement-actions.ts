import type { PlacedItem } from '../../../data/placements';
import { bringToFront, clampPose, type Pose } from '../../../domain/placement';

type PlacementAction = (placements: PlacedItem[], id: string) => PlacedItem[];

const MOVE_STEP = 0.05;
const SCALE_STEP = 0.2;
const ROTATION_STEP = Math.PI / 12;

function createStepAction(key: keyof Pose, step: number): PlacementAction {
  return (placements, id) =>
    placements.map((row) =>
      row.id === id ? { ...row, ...clampPose({ ...row, [key]: row[key] + step }) } : row,
    );
}

/** Every edit of one placement. A screen reader offers all of them in place of the gestures. */
export const PLACEMENT_ACTIONS = {
  moveLeft: createStepAction('x', -MOVE_STEP),
  moveRight: createStepAction('x', MOVE_STEP),
  moveUp: createStepAction('y', -MOVE_STEP),
  moveDown: createStepAction('y', MOVE_STEP),
  enlarge: createStepAction('scale', SCALE_STEP),
  shrink: createStepAction('scale', -SCALE_STEP),
  rotateLeft: createStepAction('rotation', -ROTATION_STEP),
  rotateRight: createStepAction('rotation', ROTATION_STEP),
  bringToFront: bringToFront<PlacedItem>,
  remove: (placements, id) => placements.filter((row) => row.id !== id),
} satisfies Record<string, PlacementAction>;

export type PlacementActionName = keyof typeof PLACEMENT_ACTIONS;

/** The actions that the long-press menu and the edit bar show. */
export const MENU_ACTIONS = [
  { name: 'bringToFront', icon: 'arrange-bring-forward' },
  { name: 'remove', icon: 'trash-can-outline' },
] as const;
