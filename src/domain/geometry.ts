import type { Size } from '../services';

/** Scales `size` down, never up, until its long edge is at most `maxEdge`. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
