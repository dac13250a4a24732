import type { SkCanvas } from '@shopify/react-native-skia';
import {
  type Coordinates,
  drawTransformed,
  fillBlurredPath,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  toRectPath,
  type Transform,
} from '../../../drawing/shapes';
import {
  createLinearGradient,
  createRadialGradient,
  drawContactShadow,
  fillCylinder,
  fillGradientRect,
} from './lighting';

const BLOSSOM_POSITIONS: Coordinates[] = [
  [-62, -268],
  [-96, -340],
  [-40, -214],
  [52, -226],
  [112, -262],
  [160, -322],
  [84, -300],
];

function drawFujiPainting(canvas: SkCanvas): void {
  fillGradientRect(canvas, [-92, 190, 184, 470], 'down', ['#F3E6C8', '#FBF4E2']);
  fillEllipse(canvas, [30, 320, 36], '#D6503A');
  fillPath(
    canvas,
    'M-92 560Q-44 500 -20 420H14Q44 506 92 556V610H-92Z',
    createLinearGradient([0, 430], [0, 610], ['#34496B', '#5B7394', '#8FA3B800']),
  );
  fillPath(
    canvas,
    'M-20 419H14Q22 444 34 468L18 458L10 476L-2 458L-14 476L-22 458L-38 468Q-27 442 -20 419Z',
    '#FFFFFF',
  );
  strokePath(canvas, 'M-76 520H-20M-50 536H4M28 350H76M6 364H52', '#E2C27ACC', 9);
  fillRect(canvas, [-76, 622, 16, 18], '#C2412F', 2);
}

/** The origin is the hook that the scroll hangs from. */
export function drawHangingScroll(canvas: SkCanvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    fillBlurredPath(canvas, toRectPath([-104, 76, 236, 720]), '#241A0873', 8);
    strokePath(canvas, 'M-60 62L0 0L60 62', '#4A3820', 3);
    fillEllipse(canvas, [0, 2, 6], '#C6A55A');
    fillRect(canvas, [-116, 60, 232, 720], '#394C5C');
    for (let y = 68; y < 776; y += 10) fillRect(canvas, [-116, y, 232, 2], '#FFFFFF10');
    fillRect(canvas, [-92, 168, 184, 508], '#C6A55A');
    drawFujiPainting(canvas);
    strokePath(canvas, 'M-40 68V150M40 68V150', '#C6A55A', 8);
    fillRect(canvas, [-120, 56, 240, 12], '#2A1C12', 4);
    fillGradientRect(canvas, [-136, 772, 272, 22], 'down', ['#7A5A3C', '#1E120A'], 8);
  });
}

function drawPlumBlossom(canvas: SkCanvas, [x, y]: Coordinates): void {
  for (let degrees = 0; degrees < 360; degrees += 72) {
    drawTransformed(canvas, { x, y, degrees: degrees + x }, () =>
      fillEllipse(
        canvas,
        [0, -13, 10, 12],
        createRadialGradient([0, 0], 24, ['#E8607E', '#FFC4D0', '#FFEEF1']),
      ),
    );
  }
  fillEllipse(canvas, [x, y, 4], '#F7D060');
}

export function drawIkebana(canvas: SkCanvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    drawContactShadow(canvas, 52);
    strokePath(
      canvas,
      'M0 -140L-14 -190L-56 -236L-66 -300L-104 -356M0 -150L30 -210L96 -244L136 -300L176 -334M70 -232L86 -310',
      '#3A2418',
      7,
    );
    for (const position of BLOSSOM_POSITIONS) drawPlumBlossom(canvas, position);
    fillCylinder(
      canvas,
      'M-22 -156H22Q10 -126 34 -108C80 -76 62 -20 36 0Q0 10 -36 0C-62 -20 -80 -76 -34 -108Q-10 -126 -22 -156Z',
      64,
      '#E8ECE6',
    );
    strokePath(canvas, 'M-59 -68Q0 -50 59 -68M-58 -54Q0 -36 58 -54', '#3F5C8C', 5);
  });
}

export function drawTeaBowl(canvas: SkCanvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    drawContactShadow(canvas, 48);
    fillCylinder(canvas, 'M-66 -84H66Q70 -18 28 -8V2Q0 8 -28 2V-8Q-70 -18 -66 -84Z', 68, '#8C3A26');
    fillEllipse(canvas, [0, -84, 66, 17], '#C98A66');
    fillEllipse(canvas, [0, -84, 60, 13], '#4A2014');
    fillEllipse(canvas, [0, -79, 50, 8], '#9CBF54');
    strokePath(canvas, 'M18 -66l-8 18l12 14l-6 22', '#E8C468', 3);
  });
}
