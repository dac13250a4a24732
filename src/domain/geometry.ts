import type { Rect, Size } from '../services';

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

/** Returns the rectangle of `size` whose top left corner is the origin. */
export function getFrame({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

/** Returns the rectangle of `size` whose centre is the origin. */
export function getCenteredRect({ width, height }: Size): Rect {
  return { x: -width / 2, y: -height / 2, width, height };
}

/** Scales `size` to cover `frame` or to fit inside it, and centres it there. */
export function fitRect(size: Size, frame: Rect, fit: 'cover' | 'contain'): Rect {
  const scales = [frame.width / size.width, frame.height / size.height];
  const scale = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
    width,
    height,
  };
}

export function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** Converts `rect` from pixels to fractions (0 to 1) of `size`. */
export function normalizeRect(rect: Rect, { width, height }: Size): Rect {
  return {
    x: rect.x / width,
    y: rect.y / height,
    width: rect.width / width,
    height: rect.height / height,
  };
}

/** Rounds up to whole pixels. */
export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Scales `size` down, never up, until its long edge is at most `maxEdge`. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
