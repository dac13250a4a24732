/** Shelves store these keys, so a key is never renamed or removed. The first is the default. */
export const PRESET_KEYS = [
  'wood',
  'glass',
  'pastel',
  'tatami',
  'pegboard',
  'night',
  'cafe',
  'studio',
] as const;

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
  glass: [
    { left: 0.1, right: 0.9, y: 0.32, clearance: 0.22 },
    { left: 0.1, right: 0.9, y: 0.595, clearance: 0.23 },
    { left: 0.1, right: 0.9, y: 0.87, clearance: 0.23 },
  ],
  pastel: [
    { left: 0.21, right: 0.79, y: 0.41, clearance: 0.24 },
    { left: 0.14, right: 0.86, y: 0.635, clearance: 0.2 },
    { left: 0.07, right: 0.93, y: 0.86, clearance: 0.2 },
  ],
  tatami: [
    { left: 0.32, right: 0.8, y: 0.41, clearance: 0.22 },
    { left: 0.32, right: 0.95, y: 0.68, clearance: 0.22 },
    { left: 0.05, right: 0.95, y: 0.92, clearance: 0.2 },
  ],
  pegboard: [
    { left: 0.09, right: 0.7, y: 0.29, clearance: 0.22 },
    { left: 0.3, right: 0.91, y: 0.575, clearance: 0.22 },
    { left: 0.09, right: 0.78, y: 0.86, clearance: 0.22 },
  ],
  night: [
    { left: 0.1, right: 0.66, y: 0.32, clearance: 0.24 },
    { left: 0.3, right: 0.91, y: 0.6, clearance: 0.2 },
    { left: 0.07, right: 0.93, y: 0.885, clearance: 0.2 },
  ],
  cafe: [
    { left: 0.19, right: 0.81, y: 0.32, clearance: 0.2 },
    { left: 0.24, right: 0.81, y: 0.565, clearance: 0.2 },
    { left: 0.05, right: 0.79, y: 0.825, clearance: 0.2 },
  ],
  studio: [
    { left: 0.19, right: 0.81, y: 0.5, clearance: 0.3 },
    { left: 0.09, right: 0.91, y: 0.79, clearance: 0.22 },
  ],
};
