import { SHELF_SIZE } from '../../../domain/placement';
import { type Board, PRESET_BOARDS, type PresetKey } from '../../../domain/shelf-presets';
import type { Rect } from '../../../drawing/shapes';

export const WIDTH = SHELF_SIZE.width;
export const HEIGHT = SHELF_SIZE.height;
export const CANVAS_RECT: Rect = [0, 0, WIDTH, HEIGHT];

export function getBoardsInUnits(key: PresetKey): Board[] {
  return PRESET_BOARDS[key].map(({ left, right, y, clearance }) => ({
    left: Math.round(left * WIDTH),
    right: Math.round(right * WIDTH),
    y: Math.round(y * HEIGHT),
    clearance: Math.round(clearance * HEIGHT),
  }));
}
