import type { SkCanvas } from '@shopify/react-native-skia';
import {
  type Coordinates,
  drawTransformed,
  fillEllipse,
  fillPath,
  strokePath,
  toEllipsePath,
  type Transform,
} from '../../../drawing/shapes';
import { createLinearGradient, drawGlow, shadeSphere } from './lighting';

const CAPSULE_RADIUS = 50;

interface Cord {
  start: Coordinates;
  end: Coordinates;
  sag: number;
  color: string;
  positionCount: number;
}

/** A glossy capsule that rests on the origin. `degrees` tilts the capsule but not its lighting. */
export function drawGlossyCapsule(
  canvas: SkCanvas,
  { degrees, ...transform }: Transform,
  color: string,
): void {
  const outline = toEllipsePath([0, 0, CAPSULE_RADIUS]);
  drawTransformed(canvas, transform, () => {
    drawGlow(canvas, [10, -2, 62, 15], '#2A101866');
    drawTransformed(canvas, { x: 0, y: -CAPSULE_RADIUS, degrees }, () => {
      fillPath(canvas, outline, '#FBF6F2');
      fillPath(canvas, 'M-50 0Q0 18 50 0A50 50 0 0 1 -50 0Z', color);
      strokePath(canvas, 'M-48 1Q0 19 48 1', color, 8);
      strokePath(canvas, 'M-48 0Q0 18 48 0', '#FFFFFF59', 5);
    });
    drawTransformed(canvas, { x: 0, y: -CAPSULE_RADIUS }, () =>
      shadeSphere(canvas, outline, CAPSULE_RADIUS),
    );
  });
}

export function drawSparkle(canvas: SkCanvas, transform: Transform, color: string): void {
  drawTransformed(canvas, transform, () => {
    drawGlow(canvas, [0, 0, 36], `${color}59`);
    fillPath(canvas, 'M0 -30Q3 -3 24 0Q3 3 0 30Q-3 3 -24 0Q-3 -3 0 -30Z', color);
  });
}

export function drawScrew(canvas: SkCanvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    fillEllipse(canvas, [2, 3, 15], '#00000040');
    fillEllipse(
      canvas,
      [0, 0, 14],
      createLinearGradient([-10, -10], [10, 12], ['#FFFFFF', '#7F8B94']),
    );
    strokePath(canvas, 'M-6 4L6 -4', '#3D464D', 3);
  });
}

/** Draws a sagging cord, and returns evenly spaced positions that follow its slope. */
export function drawCord(
  canvas: SkCanvas,
  { start, end, sag, color, positionCount }: Cord,
): Transform[] {
  const [width, rise] = [end[0] - start[0], end[1] - start[1]];
  strokePath(canvas, `M${start}q${width / 2} ${rise / 2 + 2 * sag} ${width} ${rise}`, color, 4);
  return Array.from({ length: positionCount }, (_, index) => {
    const progress = (index + 0.5) / positionCount;
    return {
      x: start[0] + width * progress,
      y: start[1] + rise * progress + 4 * sag * progress * (1 - progress),
      degrees: (Math.atan2(rise + 4 * sag * (1 - 2 * progress), width) * 180) / Math.PI,
    };
  });
}
