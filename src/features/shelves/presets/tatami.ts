import type { SkCanvas } from '@shopify/react-native-skia';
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
import { drawLedge, drawTimberSurface } from './furniture';
import { getBoardsInUnits, HEIGHT, WIDTH } from './layout';
import { drawContactShadow, drawFade, drawGlow, fillGradientRect } from './lighting';
import { projectX, toSurfacePath } from './perspective';
import { createRandomSource } from './random';
import { drawHangingScroll, drawIkebana, drawTeaBowl } from './tatami-ornaments';
import { drawBeam, drawSpeckles, drawTimber } from './textures';

const LINTEL_HEIGHT = 90;
const DAIS_BACK_Y = 1260;
const DAIS_FRONT_Y = 1404;
const FLOOR_Y = 1480;
const PILLAR_X = 440;
const CUPBOARD_BOTTOM = 300;

function drawClayWall(canvas: SkCanvas): void {
  const wall: Rect = [0, 0, WIDTH, FLOOR_Y];
  fillRect(canvas, wall, '#BDB283');
  drawShojiLight(canvas);
  drawSpeckles(canvas, wall, ['#4A401C30', '#FFF8D040']);
  drawFade(canvas, [0, LINTEL_HEIGHT, PILLAR_X, 300], 'down', '#241A08A6');
  drawFade(canvas, [PILLAR_X, CUPBOARD_BOTTOM, WIDTH - PILLAR_X, 220], 'down', '#241A08A6');
  drawFade(canvas, [0, 0, 90, FLOOR_Y], 'right', '#241A0873');
  drawFade(canvas, [PILLAR_X, 0, 150, FLOOR_Y], 'right', '#241A0899');
  drawFade(canvas, [WIDTH - 110, 0, 110, FLOOR_Y], 'left', '#241A0873');
  drawFade(canvas, [0, DAIS_BACK_Y - 90, WIDTH, 90], 'up', '#241A0859');
}

/** Afternoon sun that falls through a lattice window. */
function drawShojiLight(canvas: SkCanvas): void {
  const panes: string[] = [];
  for (let column = 0; column < 4; column++) {
    for (let row = 0; row < 4; row++) {
      panes.push(`M${680 + column * 180} ${400 + row * 160 + column * 54}l162 48v142l-162 -48Z`);
    }
  }
  fillBlurredPath(canvas, panes.join(''), '#FFF3C480', 8);
}

function drawCupboard(canvas: SkCanvas): void {
  const doorWidth = 560;
  fillRect(canvas, [PILLAR_X, LINTEL_HEIGHT, WIDTH, CUPBOARD_BOTTOM - LINTEL_HEIGHT], '#20130C');
  for (const x of [480, 1046]) {
    fillGradientRect(canvas, [x, 100, doorWidth - 8, 172], 'right', [
      '#C79F4A',
      '#F0D78E',
      '#D2AC58',
    ]);
    strokePath(canvas, `M${x + 120} 160h170m-110 26h190M${x + 330} 236h140`, '#FFF6DAA6', 26);
    for (let offset = 70; offset < doorWidth; offset += 70)
      fillRect(canvas, [x + offset, 100, 2, 172], '#7A581C1F');
  }
  for (const x of [988, 1090]) {
    fillEllipse(canvas, [x, 196, 21], '#6B4A1C');
    fillEllipse(canvas, [x, 196, 16], '#20130C');
  }
  drawFade(canvas, [PILLAR_X, LINTEL_HEIGHT, WIDTH, 70], 'down', '#241A0899');
  drawBeam(canvas, [PILLAR_X, CUPBOARD_BOTTOM - 20, WIDTH, 30], '#63391F');
}

function drawStaggeredShelves(canvas: SkCanvas, y: number): void {
  const colors = { topColor: '#B0713F', frontColor: '#6E3D20' };
  drawLedge(canvas, { left: PILLAR_X, right: 1400, y, ...colors });
  drawBeam(canvas, [1326, y - 110, 30, 110], colors.frontColor);
  drawLedge(canvas, { left: 1300, right: WIDTH + 90, y: y - 160, ...colors });
  drawTeaBowl(canvas, { x: 1456, y: y - 168 });
}

function drawDais(canvas: SkCanvas): void {
  drawTimberSurface(
    canvas,
    [-100, DAIS_BACK_Y, WIDTH + 200, DAIS_FRONT_Y - DAIS_BACK_Y],
    '#BC7C46',
  );
  drawGlow(canvas, [1100, 1350, 460, 50], '#FFE6B066');
  fillGradientRect(canvas, [0, DAIS_FRONT_Y, WIDTH, FLOOR_Y - DAIS_FRONT_Y], 'down', [
    '#4A342C',
    '#1C110E',
    '#160D0B',
    '#33261A',
  ]);
  fillGradientRect(canvas, [0, DAIS_FRONT_Y, WIDTH, 5], 'right', [
    '#FFE9C433',
    '#FFE9C466',
    '#FFE9C4E6',
    '#FFE9C44D',
  ]);
}

function drawRushWeave(canvas: SkCanvas): void {
  const getRandom = createRandomSource(1);
  fillRect(canvas, [0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y], '#CBC584');
  for (let x = -260; x < WIDTH + 260; x += 11) {
    const color = getRandom(0, 1) < 0.6 ? '#6B702C2B' : '#FFFBD047';
    strokePath(canvas, `M${x} ${HEIGHT}L${projectX([x, HEIGHT], FLOOR_Y)} ${FLOOR_Y}`, color, 2);
  }
  for (let y = FLOOR_Y, spacing = 15; y < HEIGHT; y += spacing, spacing *= 1.04) {
    fillRect(canvas, [0, y, WIDTH, 3], '#555A2040');
    fillRect(canvas, [0, y + spacing * 0.3, WIDTH, spacing * 0.35], '#FFFBD024');
  }
}

/** The cloth edging between two mats, which meets the bottom of the canvas at `x`. */
function drawMatBorder(canvas: SkCanvas, x: number): void {
  fillPath(canvas, toSurfacePath([x - 44, FLOOR_Y, 88, HEIGHT - FLOOR_Y]), '#2C4238');
  strokePath(canvas, `M${x} ${HEIGHT}L${projectX([x, HEIGHT], FLOOR_Y)} ${FLOOR_Y}`, '#101C16', 3);
  for (let y = FLOOR_Y + 10; y < HEIGHT; y += 26) {
    for (const offset of [-22, 22]) {
      fillPath(
        canvas,
        `M${projectX([x + offset, HEIGHT], y)} ${y - 8}l10 8l-10 8l-10 -8Z`,
        '#C9B26A8C',
      );
    }
  }
}

function drawFloor(canvas: SkCanvas): void {
  drawRushWeave(canvas);
  drawMatBorder(canvas, 150);
  drawMatBorder(canvas, 1450);
  drawGlow(canvas, [900, 1780, 620, 190], '#FFF2BC66');
  drawFade(canvas, [0, FLOOR_Y, WIDTH, 130], 'down', '#241A0899');
}

function drawPillar(canvas: SkCanvas): void {
  drawTransformed(canvas, { x: PILLAR_X, y: FLOOR_Y + 14 }, () => {
    const outline =
      'M-42 -1494Q-36 -1200 -43 -900T-41 -400T-45 -6Q0 14 45 -6Q38 -300 44 -600T41 -1100T43 -1494Z';
    drawContactShadow(canvas, 50);
    drawClipped(canvas, outline, () => {
      drawTimber(canvas, [-54, -1500, 108, 1520], '#B57844');
      fillGradientRect(canvas, [-54, -1500, 108, 1520], 'right', [
        '#2A120480',
        '#FFE2B059',
        '#2A120414',
        '#2A120473',
        '#2A1204CC',
      ]);
    });
  });
}

export function drawTatamiAlcove(canvas: SkCanvas): void {
  drawClayWall(canvas);
  drawCupboard(canvas);
  drawStaggeredShelves(canvas, getBoardsInUnits('tatami')[0]!.y);
  drawHangingScroll(canvas, { x: 204, y: 140 });
  drawFloor(canvas);
  drawDais(canvas);
  drawPillar(canvas);
  drawIkebana(canvas, { x: 180, y: 1356 });
  drawBeam(canvas, [0, 0, WIDTH, LINTEL_HEIGHT], '#70431F');
}
