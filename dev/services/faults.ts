/** Failures that `window.dev` injects into the stand-ins. */
export interface Faults {
  /** The number of file writes that still succeed. */
  remainingWrites: number;
  isCameraDenied: boolean;
}
