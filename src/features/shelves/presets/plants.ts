import type { SkCanvas } from '@shopify/react-native-skia';
import {
  drawTransformed,
  fillBlurredPath,
  fillEllipse,
  fillPath,
  strokePath,
  type Transform,
} from '../../../drawing/shapes';
import { createLinearGradient, drawContactShadow, fillCylinder } from './lighting';
import { createRandomSource } from './random';

const LEAF_PATH = 'M0 0C-34 16 -56 -44 0 -100C56 -44 34 16 0 0Z';
const LEAF_COLORS = [
  ['#8CC46A', '#3F8A4C'],
  ['#5FA85C', '#27683F'],
  ['#B3D67C', '#5A9E52'],
];
const CROWN_LEAVES: Transform[] = [
  { x: -26, y: -215, degrees: -18, scale: 0.95 },
  { x: 28, y: -200, degrees: 24, scale: 1 },
  { x: -46, y: -165, degrees: -56, scale: 0.85 },
  { x: 48, y: -155, degrees: 66, scale: 0.85 },
  { x: -30, y: -130, degrees: -104, scale: 0.75 },
  { x: 0, y: -140, degrees: 4, scale: 0.85 },
  { x: 24, y: -128, degrees: 122, scale: 0.7 },
];

function drawLeaves(canvas: SkCanvas, leaves: Transform[]): void {
  leaves.forEach((leaf, index) => {
    const colors = LEAF_COLORS[index % LEAF_COLORS.length]!;
    drawTransformed(canvas, { ...leaf, x: leaf.x + 7, y: leaf.y + 10 }, () =>
      fillBlurredPath(canvas, LEAF_PATH, '#10200C4D', 6),
    );
    drawTransformed(canvas, leaf, () => {
      fillPath(canvas, LEAF_PATH, createLinearGradient([-30, -70], [30, 0], colors));
      fillPath(canvas, 'M0 0V-100C56 -44 34 16 0 0Z', '#0C3A2021');
      strokePath(
        canvas,
        'M0 0V-84M0 -16l-20 -14M0 -16l20 -14M0 -42l-15 -14M0 -42l15 -14',
        '#EAF7C466',
        2,
      );
    });
  });
}

/** The origin is the centre of the pot's base. */
export function drawPottedPlant(canvas: SkCanvas, transform: Transform, potColor: string): void {
  drawTransformed(canvas, transform, () => {
    drawContactShadow(canvas, 56);
    fillCylinder(canvas, 'M-64 -116H64L54 -22Q50 6 0 6T-54 -22Z', 64, potColor);
    strokePath(canvas, 'M-59 -78Q0 -58 59 -78M-57 -62Q0 -42 57 -62', '#FFFFFF66', 4);
    fillEllipse(canvas, [0, -116, 65, 15], potColor);
    fillEllipse(canvas, [0, -116, 56, 10], '#3B2618');
    const stems = CROWN_LEAVES.map(({ x, y }) => `M0 -114Q0 ${y} ${x} ${y}`);
    strokePath(canvas, stems.join(''), '#4C8A45', 5);
    drawLeaves(canvas, CROWN_LEAVES);
  });
}

/** A trailing stem that hangs from the origin. */
export function drawVine(canvas: SkCanvas, transform: Transform, leafCount: number): void {
  const getRandom = createRandomSource(leafCount);
  const leaves = Array.from({ length: leafCount }, (_, index) => ({
    x: Math.sqrt(index) * 18 + Math.sin(index * 0.7) * 12,
    y: index * 44,
    degrees: 180 + (index % 2 === 0 ? -1 : 1) * getRandom(28, 66),
    scale: 0.74 - (0.32 * index) / leafCount,
  }));
  drawTransformed(canvas, transform, () => {
    strokePath(canvas, `M${leaves.map(({ x, y }) => `${x} ${y}`).join('L')}`, '#4C8A45', 5);
    drawLeaves(canvas, leaves);
  });
}
