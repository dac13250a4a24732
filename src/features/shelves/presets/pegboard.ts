import type { SkCanvas } from '@shopify/react-native-skia';
import {
  type Coordinates,
  drawTransformed,
  fillBlurredPath,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  toEllipsePath,
  toRectPath,
  type Transform,
} from '../../../drawing/shapes';
import { drawFrame, drawLedge } from './furniture';
import { CANVAS_RECT, getBoardsInUnits, HEIGHT, WIDTH } from './layout';
import {
  createLinearGradient,
  drawContactShadow,
  drawFade,
  drawGlow,
  fillBandedGradient,
  fillCylinder,
  fillGradientRect,
} from './lighting';
import { drawGlossyCapsule, drawScrew, drawSparkle } from './props';
import { drawBeam } from './textures';

const FRAME_WIDTH = 40;
const BIRCH = '#EBC896';
const HOLE_SPACING = 80;
const PENCILS = [
  { degrees: -13, length: 230, color: '#F2664F' },
  { degrees: 12, length: 224, color: '#4FAE94' },
  { degrees: -1, length: 256, color: '#F5BD3B' },
];

function drawPanel(canvas: SkCanvas): void {
  fillBandedGradient(canvas, CANVAS_RECT, ['#A3D3E6', '#8CC3DD', '#72ABCC']);
  drawGlow(canvas, [400, 260, 600, 440], '#FFFFFF4D');
}

function drawFrameShadow(canvas: SkCanvas): void {
  drawFade(canvas, [0, FRAME_WIDTH, WIDTH, 80], 'down', '#12304473');
  drawFade(canvas, [FRAME_WIDTH, 0, 60, HEIGHT], 'right', '#12304466');
  drawFade(canvas, [WIDTH - FRAME_WIDTH - 20, 0, 20, HEIGHT], 'left', '#12304440');
}

function drawHoles(canvas: SkCanvas): void {
  for (let y = 160; y < HEIGHT - 100; y += HOLE_SPACING) {
    for (let x = 120; x < WIDTH - 100; x += HOLE_SPACING) {
      fillEllipse(canvas, [x + 1, y + 2, 11], '#FFFFFF73');
      fillEllipse(canvas, [x, y, 10], '#436C86');
      fillEllipse(canvas, [x + 2, y + 3, 7], '#6994AD');
    }
  }
  for (const x of [96, WIDTH - 96]) {
    for (const y of [96, HEIGHT - 96]) drawScrew(canvas, { x, y });
  }
}

function drawPeg(canvas: SkCanvas, [x, y]: Coordinates): void {
  drawGlow(canvas, [x + 16, y + 30, 34, 40], '#12304473');
  strokePath(canvas, `M${x} ${y}v14`, '#B98A54', 30);
  fillEllipse(canvas, [x, y + 15, 15], '#F3D9AE');
}

/** Strokes `pathData` over its own cast shadow. */
function strokeRaisedPath(canvas: SkCanvas, pathData: string, color: string, width: number): void {
  drawTransformed(canvas, { x: 9, y: 12 }, () => {
    for (const spread of [12, 6, 0]) strokePath(canvas, pathData, '#12304414', width + spread);
  });
  strokePath(canvas, pathData, color, width);
}

function drawTapeRoll(canvas: SkCanvas, [x, y]: Coordinates, color: string): void {
  strokeRaisedPath(canvas, toEllipsePath([x, y + 26, 54]), color, 30);
  strokePath(canvas, toEllipsePath([x, y + 26, 40]), '#F6EBD6', 6);
  for (let degrees = 0; degrees < 360; degrees += 30) {
    drawTransformed(canvas, { x, y: y + 26, degrees }, () =>
      fillEllipse(canvas, [56, 0, 5], '#FFFFFFB3'),
    );
  }
  drawPeg(canvas, [x, y]);
}

function drawScissors(canvas: SkCanvas, [x, y]: Coordinates): void {
  drawTransformed(canvas, { x: x + 34, y: y + 40, degrees: 8 }, () => {
    fillBlurredPath(canvas, 'M-10 70H34L42 290L12 190L-16 290Z', '#12304459', 6);
    const steel = createLinearGradient([-30, 0], [30, 0], ['#FFFFFF', '#C2CCD4', '#F0F4F6']);
    fillPath(canvas, 'M32 44L12 130L-28 280Q-32 180 -10 100L14 40Z', '#7F8E9A');
    fillPath(canvas, 'M-32 44L-12 130L28 280Q32 180 10 100L-14 40Z', steel);
    strokeRaisedPath(
      canvas,
      toEllipsePath([-38, 0, 29, 44]) + toEllipsePath([38, 0, 29, 44]),
      '#F2664F',
      17,
    );
    strokePath(canvas, 'M-68 -8Q-66 -38 -46 -45M8 -8Q10 -38 30 -45', '#FFFFFF80', 4);
    drawScrew(canvas, { x: 0, y: 112, scale: 0.6 });
  });
  drawPeg(canvas, [x, y]);
}

function drawPostcard(canvas: SkCanvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    fillBlurredPath(canvas, toRectPath([-96, 14, 212, 256]), '#12304473', 8);
    fillRect(canvas, [-106, 0, 212, 256], '#FFFDF7', 4);
    fillGradientRect(canvas, [-90, 18, 180, 180], 'down', ['#FFE3A0', '#FFBFA8']);
    drawGlossyCapsule(canvas, { x: 0, y: 166, scale: 1.1, degrees: -18 }, '#F2664F');
    drawSparkle(canvas, { x: 62, y: 52, scale: 0.6 }, '#FFFFFF');
    strokePath(
      canvas,
      'M-62 230q10 -18 16 -2t16 -2t16 0t18 -2m16 2q10 -14 16 0t24 -2',
      '#7A6A60',
      3,
    );
    fillPath(
      canvas,
      'M-52 -22l104 6l-5 10l4 10l-5 10l3 8l-104 -6l5 -10l-4 -10l5 -10Z',
      '#F5BD3BD9',
    );
  });
}

function drawPencilCup(canvas: SkCanvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    drawGlow(canvas, [34, -90, 90, 120], '#12304459');
    drawContactShadow(canvas, 52);
    fillEllipse(canvas, [0, -136, 56, 13], '#9A8E7E');
    for (const { degrees, length, color } of PENCILS) {
      drawTransformed(canvas, { x: 0, y: -10, degrees }, () => {
        fillCylinder(canvas, toRectPath([-10, -length, 20, length]), 10, color);
        fillPath(canvas, `M-10 ${-length}l10 -34l10 34Z`, '#F3D9AE');
        fillPath(canvas, `M-4 ${-length - 21}l4 -14l4 14Z`, color);
      });
    }
    fillCylinder(canvas, 'M-56 -136A56 13 0 0 0 56 -136V-6A56 13 0 0 1 -56 -6Z', 56, '#FBF4E8');
  });
}

function drawPeggedLedge(canvas: SkCanvas, left: number, right: number, y: number): void {
  drawPeg(canvas, [left + 96, y + 64]);
  drawPeg(canvas, [right - 96, y + 64]);
  drawLedge(canvas, { left, right, y, topColor: '#FBE6C2', frontColor: BIRCH });
}

export function drawPegboard(canvas: SkCanvas): void {
  drawPanel(canvas);
  drawHoles(canvas);
  drawFrameShadow(canvas);
  drawBeam(canvas, [0, HEIGHT - FRAME_WIDTH, WIDTH, FRAME_WIDTH], BIRCH);
  drawFrame(canvas, FRAME_WIDTH, BIRCH);
  getBoardsInUnits('pegboard').forEach(({ left, right, y }, index, boards) => {
    const hasPencilCup = index === boards.length - 1;
    drawPeggedLedge(canvas, left - 40, right + (hasPencilCup ? 248 : 40), y);
  });
  drawPostcard(canvas, { x: 1350, y: 190, degrees: 6 });
  drawTapeRoll(canvas, [1400, 560], '#F58FA8');
  drawScissors(canvas, [200, 800]);
  drawTapeRoll(canvas, [200, 1200], '#F5BD3B');
  drawPencilCup(canvas, { x: 1370, y: 1716 });
}
