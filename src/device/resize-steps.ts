import type { Size } from '../services';

/** Returns the sizes that lead from `source` to `target`, each at least half the previous one. */
export function listResizeSteps(source: Size, target: Size): Size[] {
  const half = {
    width: Math.max(Math.ceil(source.width / 2), target.width),
    height: Math.max(Math.ceil(source.height / 2), target.height),
  };
  if (half.width === target.width && half.height === target.height) return [target];
  return [half, ...listResizeSteps(half, target)];
}
