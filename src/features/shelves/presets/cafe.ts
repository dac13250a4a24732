import type { SkCanvas } from '@shopify/react-native-skia';
import {
  type Coordinates,
  drawClipped,
  drawTransformed,
  fillBlurredPath,
  fillEllipse,
  fillPath,
  fillRect,
  type Rect,
  strokePath,
  toRectPath,
  type Transform,
} from '../../../drawing/shapes';
import { drawLedge } from './furniture';
import { CANVAS_RECT, getBoardsInUnits, HEIGHT, WIDTH } from './layout';
import {
  createRadialGradient,
  drawContactShadow,
  drawFade,
  drawGlow,
  fillCylinder,
  fillGradientRect,
} from './lighting';
import { toSurfacePath } from './perspective';
import { drawPottedPlant } from './plants';
import { createRandomSource } from './random';
import { drawBeam } from './textures';

const TILE_WIDTH = 200;
const TILE_HEIGHT = 86;
const TILE_COLORS = ['#24564A', '#2A6152', '#1F4D43', '#2F6857', '#275B50'];
const STRIPE_COUNT = 11;
const STRIPE_WIDTH = WIDTH / STRIPE_COUNT;
const COUNTER_BACK_Y = 1530;
const COUNTER_FRONT_Y = 1710;
const BRASS = '#D4A548';

function drawTiles(canvas: SkCanvas): void {
  const getRandom = createRandomSource(5);
  fillRect(canvas, CANVAS_RECT, '#5F8072');
  for (let row = 0; row * TILE_HEIGHT < COUNTER_BACK_Y; row++) {
    const y = row * TILE_HEIGHT;
    for (let x = (-(row % 2) * TILE_WIDTH) / 2; x < WIDTH; x += TILE_WIDTH) {
      const color = TILE_COLORS[Math.floor(getRandom(0, TILE_COLORS.length))]!;
      fillRect(canvas, [x + 2, y + 2, TILE_WIDTH - 4, TILE_HEIGHT - 4], '#15382F', 7);
      fillRect(canvas, [x + 2, y + 2, TILE_WIDTH - 7, TILE_HEIGHT - 9], color, 7);
      fillRect(canvas, [x + 12, y + 8, getRandom(50, 170), 4], '#FFFFFF26', 2);
      fillPath(
        canvas,
        `M${x + getRandom(14, 80)} ${y + getRandom(24, 50)}q40 -14 100 -4q-50 18 -100 4`,
        '#FFFFFF09',
      );
    }
  }
  drawFade(canvas, [0, COUNTER_BACK_Y - 100, WIDTH, 100], 'up', '#06181299');
}

function drawAwning(canvas: SkCanvas): void {
  drawFade(canvas, [0, 146, WIDTH, 190], 'down', '#04120ED9');
  // Stripes beyond both edges converge into the top corners.
  for (let index = -2; index < STRIPE_COUNT + 2; index++) {
    const x = index * STRIPE_WIDTH;
    const color = index % 2 === 0 ? '#C8553F' : '#FAEFDA';
    const scallop = `a${STRIPE_WIDTH / 2} 52 0 0 0 ${STRIPE_WIDTH} 0`;
    fillPath(canvas, toSurfacePath([x, 0, STRIPE_WIDTH + 1, 110]), color);
    fillPath(canvas, `M${x} 109v40${scallop}v-40Z`, color);
    strokePath(canvas, `M${x} 149${scallop}`, '#FFF8EA', 5);
  }
  drawFade(canvas, [0, 0, WIDTH, 110], 'down', '#3A140A80');
  drawFade(canvas, [0, 110, WIDTH, 40], 'down', '#3A140A47');
  fillRect(canvas, [0, 106, WIDTH, 4], '#FFFFFF73');
}

function drawPendantLamp(canvas: SkCanvas, [x, y]: Coordinates): void {
  strokePath(canvas, `M${x} 0V${y}`, '#17120C', 6);
  drawTransformed(canvas, { x, y }, () => {
    drawGlow(canvas, [0, 20, 340], '#FFC46B73');
    drawGlow(canvas, [0, 0, 130], '#FFE2A0CC');
    fillEllipse(
      canvas,
      [0, 0, 70],
      createRadialGradient([0, 6], 76, ['#FFFFFF', '#FFFBEA', '#FFDC96']),
    );
    fillCylinder(
      canvas,
      'M-12 -112H12V-92Q36 -86 40 -56Q0 -46 -40 -56Q-36 -86 -12 -92Z',
      40,
      BRASS,
    );
  });
}

function drawWallShelf(canvas: SkCanvas, left: number, y: number): void {
  for (const x of [left + 70, WIDTH - left - 70]) {
    drawTransformed(canvas, { x, y }, () =>
      fillCylinder(canvas, 'M-11 50H11V140a11 11 0 0 1 -22 0Z', 11, BRASS),
    );
  }
  drawLedge(canvas, { left, right: WIDTH - left, y, topColor: '#DDA86C', frontColor: '#B57A44' });
}

function drawMarble(canvas: SkCanvas): void {
  const getRandom = createRandomSource(9);
  const slab: Rect = [0, COUNTER_BACK_Y, WIDTH, COUNTER_FRONT_Y - COUNTER_BACK_Y + 46];
  fillGradientRect(canvas, slab, 'down', ['#B5B8A8', '#EDE7DA', '#FBF6EC', '#FFFBF3']);
  drawClipped(canvas, toRectPath(slab), () => {
    for (let x = -200; x < WIDTH; x += getRandom(90, 260)) {
      const segments = Array.from(
        { length: 9 },
        () => `q${getRandom(0, 50)} ${getRandom(0, 20)} ${getRandom(10, 80)} 26`,
      );
      const vein = `M${x} ${COUNTER_BACK_Y}${segments.join('')}`;
      strokePath(canvas, vein, '#8A80700D', getRandom(8, 22));
      strokePath(canvas, vein, '#8A807033', getRandom(1, 3));
    }
  });
  fillGradientRect(canvas, [0, COUNTER_FRONT_Y, WIDTH, 46], 'down', ['#6B5A4426', '#6B5A4459']);
  fillRect(canvas, [0, COUNTER_FRONT_Y - 2, WIDTH, 4], '#FFFFFF');
}

function drawCounter(canvas: SkCanvas): void {
  const height = HEIGHT - COUNTER_FRONT_Y;
  fillRect(canvas, [0, COUNTER_FRONT_Y, WIDTH, height], '#2A160A');
  for (let x = 4; x < WIDTH; x += 64)
    drawBeam(canvas, [x, COUNTER_FRONT_Y, 56, height + 10], '#9A6236');
  drawFade(canvas, [0, COUNTER_FRONT_Y + 46, WIDTH, 170], 'down', '#180A02CC');
  drawMarble(canvas);
}

function drawBeanJar(canvas: SkCanvas, transform: Transform): void {
  const getRandom = createRandomSource(transform.x);
  const outline = 'M-44 -200H44Q62 -190 62 -164V-14Q62 6 0 6T-62 -14V-164Q-62 -190 -44 -200Z';
  drawTransformed(canvas, transform, () => {
    drawContactShadow(canvas, 58);
    fillRect(canvas, [-56, -136, 112, 134], '#2E180C', 14);
    for (let y = -136; y < -10; y += 20) {
      for (let x = -42; x <= 42; x += 21) {
        drawTransformed(canvas, { x, y: y + getRandom(-5, 5), degrees: getRandom(0, 180) }, () => {
          fillEllipse(canvas, [0, 0, 12, 9], '#7A4522');
          fillRect(canvas, [-10, -1, 20, 2], '#2E180C');
        });
      }
    }
    fillCylinder(canvas, outline, 62, '#E4F4F01F');
    strokePath(canvas, outline, '#FFFFFF80', 3);
    fillCylinder(canvas, 'M-48 -228Q0 -238 48 -228V-200Q0 -190 -48 -200Z', 48, BRASS);
    fillRect(canvas, [-32, -100, 64, 50], '#F6EBD4', 6);
    strokePath(canvas, 'M-18 -83H18M-11 -67H11', '#7A5A3C', 4);
  });
}

function drawLatte(canvas: SkCanvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    drawContactShadow(canvas, 90);
    fillEllipse(canvas, [0, -4, 122, 30], '#A8412F');
    fillEllipse(canvas, [0, -10, 122, 28], '#DE6C54');
    drawGlow(canvas, [10, -8, 86, 20], '#3A140A99');
    strokePath(canvas, 'M76 -98C136 -112 130 -40 58 -42', '#B84A36', 15);
    fillCylinder(canvas, 'M-88 -116H88Q86 -30 38 -10Q0 0 -38 -10Q-86 -30 -88 -116Z', 88, '#D45C44');
    fillEllipse(canvas, [0, -116, 88, 28], '#FFF8EC');
    fillEllipse(
      canvas,
      [0, -114, 78, 22],
      createRadialGradient([0, -114], 78, ['#DDA868', '#C98C4A', '#8A5024']),
    );
    fillPath(canvas, 'M0 -99C-64 -116 -26 -138 0 -123C26 -138 64 -116 0 -99Z', '#FFF8EC');
    fillBlurredPath(
      canvas,
      'M-20 -150C-70 -210 10 -240 -26 -320C36 -240 -42 -210 -20 -150ZM26 -156C-6 -200 56 -226 34 -280C80 -222 18 -200 26 -156Z',
      '#FFFFFF99',
      6,
    );
  });
}

export function drawCafeCounter(canvas: SkCanvas): void {
  const [upperBoard, lowerBoard] = getBoardsInUnits('cafe');
  drawTiles(canvas);
  drawWallShelf(canvas, 260, upperBoard!.y);
  drawWallShelf(canvas, 60, lowerBoard!.y);
  drawPendantLamp(canvas, [140, 440]);
  drawPendantLamp(canvas, [1460, 440]);
  drawAwning(canvas);
  drawCounter(canvas);
  drawBeanJar(canvas, { x: 170, y: 1124 });
  drawBeanJar(canvas, { x: 294, y: 1134, scale: 0.74 });
  drawPottedPlant(canvas, { x: 1430, y: 1128, scale: 0.92 }, '#E9DCC4');
  drawLatte(canvas, { x: 1424, y: 1656 });
}
