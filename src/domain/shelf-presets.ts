/** Shelves store these keys, so a key is never renamed or removed. The first is the default. */
export const PRESET_KEYS = ['wood'] as const;

export type PresetKey = (typeof PRESET_KEYS)[number];

/** A surface that toys stand on, in fractions of the canvas. */
export interface Board {
  left: number;
  right: number;
  /** The baseline of the toys' feet. */
  y: number;
  /** The free height above `y`. */
  clearance: number;
}

/** Each preset's boards, from top to bottom. */
export const PRESET_BOARDS: Record<PresetKey, Board[]> = {
  wood: [
    { left: 0.08, right: 0.79, y: 0.3, clearance: 0.23 },
    { left: 0.23, right: 0.92, y: 0.59, clearance: 0.23 },
    { left: 0.08, right: 0.8, y: 0.88, clearance: 0.23 },
  ],
};
