import type { SkCanvas } from '@shopify/react-native-skia';
import type { Board } from '../../../domain/shelf-presets';
import {
  drawClipped,
  drawTransformed,
  fillBlurredPath,
  fillEllipse,
  fillPath,
  fillRect,
  type Rect,
  strokePath,
} from '../../../drawing/shapes';
import { CANVAS_RECT, getBoardsInUnits, HEIGHT, WIDTH } from './layout';
import {
  createLinearGradient,
  drawFade,
  drawGlow,
  fillBandedGradient,
  fillGradientRect,
} from './lighting';
import { toSurfacePath } from './perspective';
import { drawSparkle } from './props';

const FRAME_WIDTH = 44;
const INNER_WIDTH = WIDTH - 2 * FRAME_WIDTH;
const BACK_LEFT = 130;
const BACK_WIDTH = WIDTH - 2 * BACK_LEFT;
const CEILING_Y = 96;
const BASE_Y = 1810;
const LAMP_POSITIONS = [380, 800, 1220];
const STEEL_COLORS = ['#69757F', '#2A323A', '#1A2026', '#11151A', '#39434C'];

function drawBackPanel(canvas: SkCanvas): void {
  fillBandedGradient(canvas, CANVAS_RECT, ['#1F485E', '#1D445A', '#1A3C52', '#24546C', '#24546C']);
  for (let x = BACK_LEFT; x < WIDTH - BACK_LEFT; x += 36) {
    fillRect(canvas, [x, 0, 6, BASE_Y], '#17374B');
    fillRect(canvas, [x + 6, 0, 2, BASE_Y], '#2B5A72');
  }
}

function drawDownlight(canvas: SkCanvas, x: number): void {
  drawTransformed(canvas, { x, y: CEILING_Y }, () => {
    const beam = createLinearGradient([0, 0], [0, 560], ['#EAF8FFA6', '#BFE6FF38', '#BFE6FF00']);
    fillBlurredPath(canvas, 'M-50 0H50Q150 150 215 560H-215Q-150 150 -50 0Z', beam, 14);
    drawGlow(canvas, [0, 16, 150, 70], '#FFFFFF99');
    fillRect(canvas, [-62, -6, 124, 20], '#8E9BA5', 8);
    fillEllipse(canvas, [0, 14, 52, 9], '#FFFFFF');
  });
}

function drawLightBox(canvas: SkCanvas): void {
  const backY = BASE_Y - 240;
  drawFade(canvas, [BACK_LEFT, backY - 260, BACK_WIDTH, 260], 'up', '#A8E2FF80');
  const acrylic = createLinearGradient([0, backY], [0, BASE_Y], ['#9CCBE2', '#E6F6FC', '#FFFFFF']);
  fillPath(canvas, toSurfacePath([FRAME_WIDTH, backY, INNER_WIDTH, BASE_Y - backY]), acrylic);
}

function drawGlassShelf(canvas: SkCanvas, y: number, depth: number): void {
  const frontY = y + 40;
  const surface = toSurfacePath([FRAME_WIDTH + 8, frontY - depth, INNER_WIDTH - 16, depth]);
  drawFade(canvas, [BACK_LEFT, frontY + 18, BACK_WIDTH, 150], 'down', '#8FE6E647');
  fillPath(
    canvas,
    surface,
    createLinearGradient([0, frontY - depth], [0, frontY], ['#A6F0EA24', '#C8FAF566']),
  );
  strokePath(canvas, surface, '#BFF7F066', 3);
  drawClipped(canvas, surface, () => {
    for (const x of LAMP_POSITIONS) {
      drawGlow(canvas, [x, y - 8, 250, 56], '#FFFFFF73');
      fillPath(
        canvas,
        `M${x + 110} ${frontY}l150 -170h46l-150 170Zm62 0l150 -170h12l-150 170Z`,
        '#FFFFFF1C',
      );
    }
  });
  const edge: Rect = [FRAME_WIDTH + 6, frontY, INNER_WIDTH - 12, 20];
  fillGradientRect(
    canvas,
    edge,
    'right',
    ['#C9FFF4', '#4DB5AA', '#A5EEE2', '#58BFB4', '#9BE8DC', '#43A89F', '#C9FFF4'],
    4,
  );
  fillRect(canvas, [edge[0], frontY, edge[2], 3], '#FFFFFF');
  fillRect(canvas, [edge[0], frontY + 16, edge[2], 4], '#0C4A4C80');
}

/** The left wall with its LED strip. */
function drawSideWall(canvas: SkCanvas): void {
  fillGradientRect(canvas, [FRAME_WIDTH, 0, BACK_LEFT - FRAME_WIDTH, BASE_Y], 'right', [
    '#16303F',
    '#2B566C',
    '#6FA9C4',
  ]);
  drawFade(canvas, [BACK_LEFT, 0, 130, BASE_Y], 'right', '#9EDFFF8C');
  fillRect(canvas, [BACK_LEFT - 4, 0, 8, BASE_Y], '#F2FCFF');
}

/** The left post with its shelf clamps. */
function drawPost(canvas: SkCanvas, shelves: Board[]): void {
  for (const { y } of shelves) {
    fillGradientRect(
      canvas,
      [30, y + 26, 66, 48],
      'down',
      ['#FFFFFF', '#9AA8B2', '#56626C', '#B9C5CD'],
      10,
    );
  }
  fillGradientRect(canvas, [0, 0, FRAME_WIDTH, HEIGHT], 'left', STEEL_COLORS);
}

function drawOnBothSides(canvas: SkCanvas, drawLeftSide: () => void): void {
  drawLeftSide();
  drawTransformed(canvas, { x: WIDTH, y: 0, scale: -1, scaleY: 1 }, drawLeftSide);
}

function drawDoorReflections(canvas: SkCanvas): void {
  fillPath(canvas, 'M0 900L620 0H900L0 1306ZM0 1370L944 0H990L0 1437Z', '#FFFFFF0B');
  fillPath(canvas, 'M1600 760L746 2000H900L1600 984Z', '#FFFFFF09');
}

function drawHousing(canvas: SkCanvas): void {
  fillGradientRect(canvas, [0, 0, WIDTH, CEILING_Y], 'down', ['#323B44', '#12171C']);
  fillGradientRect(canvas, [0, BASE_Y, WIDTH, HEIGHT - BASE_Y], 'down', ['#323B44', '#0D1115']);
  const brass = ['#8A6A2F', '#F6E2A4', '#B8903F', '#EED48C', '#8A6A2F'];
  fillGradientRect(canvas, [0, CEILING_Y - 8, WIDTH, 8], 'right', brass);
  fillGradientRect(canvas, [0, BASE_Y, WIDTH, 10], 'right', brass);
  fillGradientRect(canvas, [774, 1886, 52, 52], 'down', brass, 26);
  fillPath(canvas, 'M796 1911a8 8 0 1 1 8 0l3 16h-14Z', '#12171C');
}

export function drawGlassCase(canvas: SkCanvas): void {
  const shelves = getBoardsInUnits('glass').slice(0, -1);
  drawBackPanel(canvas);
  drawOnBothSides(canvas, () => drawSideWall(canvas));
  drawLightBox(canvas);
  for (const x of LAMP_POSITIONS) drawDownlight(canvas, x);
  shelves.forEach(({ y }, index) => drawGlassShelf(canvas, y, 104 + index * 56));
  drawDoorReflections(canvas);
  drawOnBothSides(canvas, () => drawPost(canvas, shelves));
  drawHousing(canvas);
  drawSparkle(canvas, { x: 1420, y: 682 }, '#FFFFFF');
  drawSparkle(canvas, { x: 190, y: 1232, scale: 0.8 }, '#FFFFFF');
}
