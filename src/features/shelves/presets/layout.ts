import { type Board, PRESET_BOARDS, type PresetKey } from '../../../domain/shelf-presets';
import type { Rect } from '../../../drawing/shapes';

export const WIDTH = 1600;
export const HEIGHT = 2000;
export const CANVAS_RECT: Rect = [0, 0, WIDTH, HEIGHT];

/** Returns the preset's boards in drawing units. */
export function getBoards(key: PresetKey): Board[] {
  return PRESET_BOARDS[key].map(({ left, right, y, clearance }) => ({
    left: Math.round(left * WIDTH),
    right: Math.round(right * WIDTH),
    y: Math.round(y * HEIGHT),
    clearance: Math.round(clearance * HEIGHT),
  }));
}
