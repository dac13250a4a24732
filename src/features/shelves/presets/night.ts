import type { SkCanvas } from '@shopify/react-native-skia';
import type { Board } from '../../../domain/shelf-presets';
import {
  type Coordinates,
  drawClipped,
  drawTransformed,
  type Ellipse,
  fillBlurredPath,
  fillEllipse,
  fillPath,
  fillRect,
  strokePath,
  toEllipsePath,
  type Transform,
} from '../../../drawing/shapes';
import { getBoards, HEIGHT, WIDTH } from './layout';
import { createLinearGradient, createRadialGradient, drawGlow, fillGradientRect } from './lighting';
import { drawSparkle } from './props';
import { createRandomSource } from './random';

const STAR_COLORS = ['#FFFFFFE6', '#BFD4FF99', '#FFE6B8B3', '#FFFFFF59'];
const PUFF_SPACING = 104;

interface CloudLayer {
  left: number;
  right: number;
  /** The centre line of the puffs. */
  y: number;
  radius: number;
  litColor: string;
  shadedColor: string;
}

function drawStarField(canvas: SkCanvas): void {
  const getRandom = createRandomSource(7);
  for (const color of STAR_COLORS) {
    for (let index = 0; index < 90; index++) {
      fillEllipse(canvas, [getRandom(0, WIDTH), getRandom(0, 1700), getRandom(1.2, 3.4)], color);
    }
  }
  for (let index = 0; index < 20; index++) {
    drawSparkle(
      canvas,
      { x: getRandom(30, WIDTH - 30), y: 40 + index * 76, scale: getRandom(0.3, 0.75) },
      '#FFF4D6',
    );
  }
}

function drawMilkyWay(canvas: SkCanvas): void {
  const getRandom = createRandomSource(3);
  drawTransformed(canvas, { x: 720, y: 700, degrees: 48 }, () => {
    drawGlow(canvas, [0, 0, 1250, 270], '#7F8CFF52');
    drawGlow(canvas, [-480, 10, 420, 110], '#9FE0FF3D');
    drawGlow(canvas, [420, -20, 480, 130], '#FFA8E047');
    for (let index = 0; index < 700; index++) {
      const offset = getRandom(-120, 120) + getRandom(-120, 120);
      fillEllipse(canvas, [getRandom(-1050, 1150), offset, getRandom(0.8, 2)], '#FFFFFF8C');
    }
  });
}

function drawMoon(canvas: SkCanvas, transform: Transform): void {
  const crescent = 'M20 -149A150 150 0 1 1 -136 64A132 132 0 0 0 20 -149Z';
  const craters: Ellipse[] = [
    [104, 10, 17, 21],
    [52, 96, 21, 16],
    [104, -56, 8, 11],
    [-22, 122, 11, 8],
    [98, 66, 8],
  ];
  drawTransformed(canvas, transform, () => {
    drawGlow(canvas, [20, 20, 360], '#C9C4FF47');
    fillEllipse(canvas, [0, 0, 148], '#1A1F5447');
    fillBlurredPath(canvas, crescent, '#FFE9A8', 18);
    fillPath(
      canvas,
      crescent,
      createRadialGradient([-50, -40], 220, ['#E0A850', '#EFC670', '#FFFBE2']),
    );
    drawClipped(canvas, crescent, () => {
      for (const crater of craters) fillEllipse(canvas, crater, '#C9924047');
    });
  });
}

/** A faceted gold star on a thread that hangs from `start`. */
function drawHangingStar(canvas: SkCanvas, [x, y]: Coordinates, threadLength: number): void {
  strokePath(canvas, `M${x} ${y}v${threadLength}`, '#FFE9B88C', 2);
  drawGlow(canvas, [x, y + threadLength, 100], '#FFD98059');
  for (let degrees = 0; degrees < 360; degrees += 72) {
    drawTransformed(canvas, { x, y: y + threadLength, degrees }, () => {
      fillPath(canvas, 'M0 1L-13 -17L0 -42L13 -17Z', '#FFEDB0');
      fillPath(canvas, 'M0 0V-42L13 -17Z', '#EDB950');
    });
  }
}

/** A row of puffs that shrink towards both ends, rim-lit by the moon. */
function drawCloudLayer(canvas: SkCanvas, layer: CloudLayer): void {
  const { left, right, y, radius, litColor, shadedColor } = layer;
  const getRandom = createRandomSource(y);
  const puffCount = Math.round((right - left) / PUFF_SPACING);
  const outline = Array.from({ length: puffCount + 1 }, (_, index) => {
    const progress = index / puffCount;
    const puffRadius = radius * (0.55 + 0.45 * Math.sin(Math.PI * progress)) * getRandom(0.8, 1.25);
    const x = left + (right - left) * progress + getRandom(-16, 16);
    return toEllipsePath([
      x,
      y + getRandom(-0.14, 0.14) * radius,
      Math.max(puffRadius * 1.2, 84),
      puffRadius,
    ]);
  }).join('');
  drawTransformed(canvas, { x: 3, y: -4 }, () => fillPath(canvas, outline, '#FFF3E080'));
  fillPath(
    canvas,
    outline,
    createLinearGradient([0, y - radius * 0.7], [0, y + radius], [litColor, shadedColor]),
  );
}

function drawFloatingCloud(canvas: SkCanvas, { left, right, y }: Board): void {
  drawCloudLayer(canvas, {
    left: left + 30,
    right: right - 30,
    y: y - 40,
    radius: 96,
    litColor: '#A9A2E6',
    shadedColor: '#6A62B8',
  });
  drawCloudLayer(canvas, {
    left: left + 50,
    right: right - 50,
    y: y + 76,
    radius: 84,
    litColor: '#C4B8F0',
    shadedColor: '#7F70C6',
  });
  drawCloudLayer(canvas, {
    left: left - 10,
    right: right + 10,
    y: y + 16,
    radius: 74,
    litColor: '#FFFAFA',
    shadedColor: '#C2B4EE',
  });
}

function drawCloudSea(canvas: SkCanvas, y: number): void {
  const span = { left: -300, right: WIDTH + 300 };
  drawCloudLayer(canvas, {
    ...span,
    y: y - 110,
    radius: 90,
    litColor: '#D9A0CC',
    shadedColor: '#8F70BE',
  });
  fillRect(canvas, [0, y - 70, WIDTH, HEIGHT], '#9A7FC8');
  drawCloudLayer(canvas, {
    ...span,
    y: y + 30,
    radius: 124,
    litColor: '#FFF4F4',
    shadedColor: '#C4AEE8',
  });
  drawCloudLayer(canvas, {
    ...span,
    y: y + 210,
    radius: 116,
    litColor: '#E6D8F8',
    shadedColor: '#9480D0',
  });
}

export function drawNightSky(canvas: SkCanvas): void {
  const boards = getBoards('night');
  fillGradientRect(canvas, [0, 0, WIDTH, 1720], 'down', [
    '#0B1034',
    '#161C54',
    '#282A74',
    '#51409A',
    '#D98CB4',
  ]);
  drawMilkyWay(canvas);
  drawStarField(canvas);
  drawMoon(canvas, { x: 1330, y: 270 });
  drawHangingStar(canvas, [170, 660], 290);
  drawHangingStar(canvas, [290, 660], 440);
  drawHangingStar(canvas, [1380, 408], 190);
  for (const board of boards.slice(0, -1)) drawFloatingCloud(canvas, board);
  drawCloudSea(canvas, boards.at(-1)!.y);
}
