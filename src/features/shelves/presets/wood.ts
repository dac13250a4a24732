import type { SkCanvas } from '@shopify/react-native-skia';
import {
  drawClipped,
  drawTransformed,
  fillBlurredPath,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  toEllipsePath,
  toRectPath,
} from '../../../drawing/shapes';
import { drawFrame, drawTimberSurface } from './furniture';
import { CANVAS_RECT, getBoardsInUnits, HEIGHT, WIDTH } from './layout';
import {
  drawContactShadow,
  drawFade,
  drawGlow,
  fillCylinder,
  fillGradientRect,
  shadeSphere,
} from './lighting';
import { drawPottedPlant, drawVine } from './plants';
import { drawCord, drawGlossyCapsule } from './props';
import { drawBeam, drawTimber } from './textures';

const FRAME_WIDTH = 56;
const FRAME_COLOR = '#D29C60';
const SHADED_COLOR = '#6E4224';
const SIDE_WIDTH = 72;
const BACK_LEFT = FRAME_WIDTH + SIDE_WIDTH;
const BACK_WIDTH = WIDTH - 2 * BACK_LEFT;
const BOARD_THICKNESS = 48;
const PLANK_COLORS = ['#8F5A32', '#9C663A', '#935D34', '#A26C3F', '#966036', '#9F693C', '#905B32'];
const BOOKS = [
  { x: 84, width: 58, height: 340, degrees: 0, color: '#35605A' },
  { x: 143, width: 44, height: 300, degrees: 0, color: '#EBDDBF' },
  { x: 188, width: 52, height: 322, degrees: 0, color: '#B8503E' },
  { x: 292, width: 46, height: 290, degrees: -10, color: '#35496B' },
];

function drawBackPanel(canvas: SkCanvas): void {
  fillRect(canvas, CANVAS_RECT, SHADED_COLOR);
  const plankWidth = BACK_WIDTH / PLANK_COLORS.length;
  PLANK_COLORS.forEach((color, index) => {
    const x = BACK_LEFT + index * plankWidth;
    drawTimber(canvas, [x, 0, plankWidth, HEIGHT], color);
    fillRect(canvas, [x, 0, 4, HEIGHT], '#3A1A0680');
    fillRect(canvas, [x + 4, 0, 3, HEIGHT], '#FFE2B033');
  });
  drawTimber(canvas, [FRAME_WIDTH, 0, SIDE_WIDTH, HEIGHT], SHADED_COLOR);
  drawTimber(canvas, [WIDTH - BACK_LEFT, 0, SIDE_WIDTH, HEIGHT], '#C48E55');
  drawFade(canvas, [BACK_LEFT, 0, 150, HEIGHT], 'right', '#2A120499');
  drawFade(canvas, [WIDTH - BACK_LEFT - 50, 0, 50, HEIGHT], 'left', '#2A120466');
}

function drawCompartments(canvas: SkCanvas): void {
  const width = WIDTH - 2 * FRAME_WIDTH;
  let ceilingY = FRAME_WIDTH;
  getBoardsInUnits('wood').forEach(({ y }, index) => {
    const frontY = y + 36;
    const depth = 90 + index * 30;
    drawFade(canvas, [FRAME_WIDTH, ceilingY, width, 200], 'down', '#241003B8');
    drawTimberSurface(canvas, [FRAME_WIDTH, frontY - depth, width, depth], '#EDC188');
    drawBeam(canvas, [FRAME_WIDTH, frontY, width, BOARD_THICKNESS], FRAME_COLOR);
    ceilingY = frontY + BOARD_THICKNESS;
  });
  drawDrawers(canvas, ceilingY);
}

function drawDrawers(canvas: SkCanvas, top: number): void {
  fillRect(canvas, [0, top, WIDTH, HEIGHT - top], '#3F210C');
  for (const x of [62, 804]) {
    drawBeam(canvas, [x, top + 7, 734, HEIGHT - top], '#C58E54');
    drawTransformed(canvas, { x: x + 367, y: top + 82 }, () => {
      drawGlow(canvas, [8, 14, 40], '#2A120499');
      fillEllipse(canvas, [0, 0, 24], '#D9A63F');
      shadeSphere(canvas, toEllipsePath([0, 0, 24]), 24);
    });
  }
  drawFade(canvas, [0, top, WIDTH, 50], 'down', '#24100366');
}

function drawFairyLights(canvas: SkCanvas): void {
  for (const left of [30, 543, 1056]) {
    const bulbs = drawCord(canvas, {
      start: [left, 44],
      end: [left + 513, 44],
      sag: 62,
      color: '#3A2A18',
      positionCount: 5,
    });
    for (const bulb of bulbs) {
      drawTransformed(canvas, bulb, () => {
        drawGlow(canvas, [0, 28, 80], '#FFB84D66');
        drawGlow(canvas, [0, 26, 34], '#FFE7A8CC');
        fillRect(canvas, [-6, -2, 12, 18], '#5A4424', 3);
        fillEllipse(canvas, [0, 26, 12, 14], '#FFFBE8');
      });
    }
  }
}

function drawBooks(canvas: SkCanvas, y: number): void {
  fillBlurredPath(canvas, toRectPath([110, y - 310, 240, 310]), '#24100380', 18);
  for (const { x, width, height, degrees, color } of BOOKS) {
    const left = -width / 2;
    drawTransformed(canvas, { x: x - left, y, degrees }, () => {
      drawContactShadow(canvas, 32);
      fillPath(canvas, `M${left} ${-height}l16 -26h${width}l-16 26Z`, '#E9D9B8');
      const cover = `M${-left} 0v${-height}l16 -26v${height}Z`;
      fillPath(canvas, cover, color);
      fillPath(canvas, cover, '#1A0C0466');
      fillCylinder(canvas, toRectPath([left, -height, width, height]), width / 2, color);
      for (const bandY of [24 - height, 34 - height, -36]) {
        fillRect(canvas, [left, bandY, width, 4], '#DDB25C');
      }
      fillRect(canvas, [left + 11, 66 - height, width - 22, 84], '#DDB25C99', 4);
    });
  }
}

function drawCapsuleMachine(canvas: SkCanvas): void {
  const globe = toEllipsePath([0, 0, 96]);
  drawGlow(canvas, [36, -190, 130, 190], '#24100373');
  drawContactShadow(canvas, 84);
  drawTransformed(canvas, { x: 0, y: -232 }, () => {
    fillPath(canvas, globe, '#E4F4F866');
    drawClipped(canvas, globe, () => {
      drawGlossyCapsule(canvas, { x: -28, y: 26, scale: 0.56, degrees: 140 }, '#7FB2E8');
      drawGlossyCapsule(canvas, { x: 30, y: 24, scale: 0.56, degrees: -50 }, '#F58FB0');
      drawGlossyCapsule(canvas, { x: -56, y: 68, scale: 0.56, degrees: 30 }, '#F5BD3B');
      drawGlossyCapsule(canvas, { x: 56, y: 68, scale: 0.56, degrees: 70 }, '#A892E0');
      drawGlossyCapsule(canvas, { x: 0, y: 76, scale: 0.56, degrees: -20 }, '#5DC1A8');
    });
    shadeSphere(canvas, globe, 96);
    strokePath(canvas, globe, '#FFFFFF8C', 3);
  });
  fillCylinder(
    canvas,
    'M-48 -314Q-40 -342 -10 -344V-356H10V-344Q40 -342 48 -314Q0 -304 -48 -314Z',
    48,
    '#DB4A3A',
  );
  fillCylinder(canvas, 'M-68 -162Q0 -146 68 -162L86 -6Q0 18 -86 -6Z', 86, '#DB4A3A');
  strokePath(canvas, 'M-68 -160Q0 -144 68 -160M-84 -8Q0 16 84 -8', '#E9D9BC', 8);
  drawTransformed(canvas, { x: 0, y: -104, degrees: -30 }, () => {
    fillCylinder(canvas, toEllipsePath([0, 0, 30]), 30, '#C3CAD0');
    fillRect(canvas, [-36, -3, 70, 16], '#2A120459', 8);
    fillGradientRect(canvas, [-35, -8, 70, 16], 'down', ['#FFFFFF', '#C3CAD0'], 8);
  });
  fillPath(canvas, 'M-24 -14V-36A24 24 0 0 1 24 -36V-14Z', '#4A1610');
}

export function drawWoodenShelf(canvas: SkCanvas): void {
  drawBackPanel(canvas);
  drawCompartments(canvas);
  drawBooks(canvas, 1190);
  drawTransformed(canvas, { x: 1410, y: 1756 }, () => drawCapsuleMachine(canvas));
  drawFrame(canvas, FRAME_WIDTH, FRAME_COLOR);
  drawFairyLights(canvas);
  drawPottedPlant(canvas, { x: 1410, y: 604 }, '#F1E8D8');
  drawVine(canvas, { x: 1462, y: 486 }, 11);
}
