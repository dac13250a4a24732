export const TOOLS = ['loop', 'keep', 'erase', 'move'] as const;
export type Tool = (typeof TOOLS)[number];

/** `diameter` is in canvas points, so a brush gets finer as the user zooms in. */
export const BRUSH_SIZES = {
  small: { diameter: 10, icon: 'circle-small', next: 'medium' },
  medium: { diameter: 24, icon: 'circle-medium', next: 'large' },
  large: { diameter: 48, icon: 'circle', next: 'small' },
} as const;

export interface ToolSettings {
  tool: Tool;
  brushSize: keyof typeof BRUSH_SIZES;
  /** Shows the toys alone on a checkerboard. */
  isPreviewing: boolean;
}

export const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  tool: 'loop',
  brushSize: 'medium',
  isPreviewing: false,
};
