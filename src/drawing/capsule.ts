import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../services';
import { brandColors } from '../ui/theme';
import { drawTransformed, fillEllipse, fillPath, fillRect, strokePath } from './shapes';

const REFERENCE_RADIUS = 45;
const TILT_DEGREES = -18;
const GLINT_PATH = 'M-30 -14a33 33 0 0 1 22 -18';

/** The two-tone capsule motif: the Skia counterpart of the `Capsule` component. */
export function drawCapsule(canvas: SkCanvas, center: Point, radius: number, color: string): void {
  const scale = radius / REFERENCE_RADIUS;
  drawTransformed(canvas, { x: center.x, y: center.y, scale, degrees: TILT_DEGREES }, () => {
    fillEllipse(canvas, [0, 0, REFERENCE_RADIUS], color);
    fillPath(canvas, 'M-42 0a42 42 0 0 1 84 0z', brandColors.cream);
    fillPath(canvas, 'M44 9A45 45 0 0 1 -25 37.4C2 42 26 30 32 9z', '#0000001A');
    fillRect(canvas, [-48, -4, 96, 10], color, 5);
    fillRect(canvas, [-48, -4, 96, 10], '#FFFFFF40', 5);
    strokePath(canvas, GLINT_PATH, color, 5);
    strokePath(canvas, GLINT_PATH, `${brandColors.cream}A6`, 6);
  });
}
