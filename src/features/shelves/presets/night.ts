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
  type Transform,
} from '../../../drawing/shapes';
import { getBoardsInUnits, HEIGHT, WIDTH } from './layout';
import { createRadialGradient, drawGlow, fillBandedGradient } from './lighting';
import { drawSparkle } from './props';
import { createRandomSource } from './random';

const STAR_COLORS = ['#FFFFFFE6', '#BFD4FF99', '#FFE6B8B3', '#FFFFFF59'];
const PUFF_SPACING_IN_RADII = 1.35;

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
    drawGlow(canvas, [0, 0, 1150, 220], '#7F8CFF52');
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

/** A staggered row of puffs that shrink towards both ends, ordered from back to front. */
function createPuffs({ left, right, y, radius }: CloudLayer): Required<Ellipse>[] {
  const getRandom = createRandomSource(y);
  const puffCount = Math.round((right - left) / (radius * PUFF_SPACING_IN_RADII)) + 1;
  const puffs = Array.from({ length: puffCount }, (_, index): Required<Ellipse> => {
    const progress = index / (puffCount - 1);
    const fullness = Math.sin(Math.PI * progress);
    const radiusY = radius * (0.62 + 0.3 * fullness) * getRandom(0.85, 1.2);
    const stagger = (index % 2 === 0 ? 1 : -1) * getRandom(0.08, 0.3) * radius;
    return [
      left + (right - left) * progress,
      y + stagger,
      Math.max(radiusY * 1.3, radius * 1.1),
      radiusY,
    ];
  });
  return puffs.sort(([, firstY], [, secondY]) => firstY - secondY);
}

function drawCloudLayer(canvas: SkCanvas, layer: CloudLayer): void {
  const colors = [layer.litColor, layer.litColor, layer.shadedColor];
  for (const puff of createPuffs(layer)) {
    const [x, y, radiusX, radiusY] = puff;
    const highlight: Coordinates = [x + radiusX * 0.15, y - radiusY * 1.8];
    fillEllipse(canvas, puff, createRadialGradient(highlight, radiusY * 2.9, colors));
  }
}

function drawFloatingCloud(canvas: SkCanvas, { left, right, y }: Board): void {
  drawCloudLayer(canvas, {
    left: left + 50,
    right: right - 50,
    y: y - 44,
    radius: 100,
    litColor: '#A59EE4',
    shadedColor: '#5A52A8',
  });
  drawCloudLayer(canvas, {
    left: left + 90,
    right: right - 90,
    y: y + 84,
    radius: 70,
    litColor: '#B4A6EA',
    shadedColor: '#6F60BA',
  });
  drawCloudLayer(canvas, {
    left,
    right,
    y: y + 22,
    radius: 84,
    litColor: '#FBF5FF',
    shadedColor: '#AE9EE6',
  });
}

function drawCloudSea(canvas: SkCanvas, y: number): void {
  const span = { left: -300, right: WIDTH + 300 };
  fillRect(canvas, [0, y - 100, WIDTH, HEIGHT], '#A98CD2');
  drawCloudLayer(canvas, {
    ...span,
    y: y - 100,
    radius: 90,
    litColor: '#DDA6D2',
    shadedColor: '#8F70BE',
  });
  drawCloudLayer(canvas, {
    ...span,
    y: y + 36,
    radius: 140,
    litColor: '#FFF1F5',
    shadedColor: '#B79CDC',
  });
  drawCloudLayer(canvas, {
    ...span,
    y: y + 226,
    radius: 100,
    litColor: '#BFAEEC',
    shadedColor: '#7A66C0',
  });
}

export function drawNightSky(canvas: SkCanvas): void {
  const boards = getBoardsInUnits('night');
  fillBandedGradient(
    canvas,
    [0, 0, WIDTH, 1720],
    ['#0B1034', '#161C54', '#282A74', '#51409A', '#D98CB4'],
  );
  drawMilkyWay(canvas);
  drawStarField(canvas);
  drawMoon(canvas, { x: 1330, y: 270 });
  drawHangingStar(canvas, [170, 660], 290);
  drawHangingStar(canvas, [290, 660], 390);
  drawHangingStar(canvas, [1380, 408], 190);
  for (const board of boards.slice(0, -1)) drawFloatingCloud(canvas, board);
  drawCloudSea(canvas, boards.at(-1)!.y);
}
