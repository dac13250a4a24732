import type { SkCanvas } from '@shopify/react-native-skia';
import {
  type Coordinates,
  drawClipped,
  drawTransformed,
  fillBlurredPath,
  fillPath,
  fillRect,
  strokePath,
  type Transform,
} from '../../../drawing/shapes';
import { drawPodium, type Podium } from './furniture';
import { CANVAS_RECT, getBoardsInUnits, HEIGHT, WIDTH } from './layout';
import {
  createLinearGradient,
  drawFade,
  drawGlow,
  fillBandedGradient,
  fillGradientRect,
  shadeSphere,
} from './lighting';
import { drawCord, drawGlossyCapsule, drawSparkle } from './props';

const FLOOR_Y = 1600;
const ARCH_COLORS = ['#FFF6EC', '#FFE3A8', '#FFC2B8'];
const PENNANT_COLORS = ['#8FD9C6', '#FFDF8E', '#C3B0F0', '#FFFFFF', '#FF9FB4'];
const STEP_STYLES = [
  { height: 340, topColor: '#F0E8FF', sideColor: '#CFBDF4', shadowColor: '#6F54B0' },
  { height: 340, topColor: '#E6FAF2', sideColor: '#A9E3D1', shadowColor: '#3C8C86' },
  { height: 130, topColor: '#FFF5DC', sideColor: '#FFD2B0', shadowColor: '#C06A62' },
];

function toArchPath(radius: number): string {
  return `M${WIDTH / 2 - radius} ${FLOOR_Y}V760a${radius} ${radius} 0 0 1 ${2 * radius} 0V${FLOOR_Y}Z`;
}

function drawRoom(canvas: SkCanvas): void {
  fillRect(canvas, CANVAS_RECT, '#FBD0DA');
  for (let x = 20; x < WIDTH; x += 100) fillRect(canvas, [x, 0, 50, FLOOR_Y], '#FCDAE2');
  drawFade(canvas, [WIDTH - 240, 0, 240, FLOOR_Y], 'left', '#C9709A52');
  fillBandedGradient(canvas, [0, FLOOR_Y, WIDTH, HEIGHT - FLOOR_Y], ['#E5AFC3', '#FCE3E8']);
  fillGradientRect(canvas, [0, FLOOR_Y - 50, WIDTH, 50], 'down', ['#FFFFFF', '#F3DCE2']);
}

function drawSky(canvas: SkCanvas): void {
  fillGradientRect(canvas, [290, 250, 1020, 620], 'down', ['#9FD0F5', '#CDE8FB', '#FFF0F0']);
  const clouds: Transform[] = [
    { x: 440, y: 560, scale: 1.1 },
    { x: 1130, y: 470, scale: 0.9 },
    { x: 720, y: 380, scale: 0.5 },
  ];
  for (const cloud of clouds) {
    drawTransformed(canvas, cloud, () =>
      fillPath(
        canvas,
        'M-120 0a36 36 0 0 1 10 -70a52 52 0 0 1 76 -34a62 62 0 0 1 116 26a40 40 0 0 1 30 78Z',
        createLinearGradient([0, -110], [0, 0], ['#FFFFFF', '#FFFFFF99']),
      ),
    );
  }
}

/** The shadow that the rim of the arch casts into its opening. */
function drawArchShadow(canvas: SkCanvas, opening: string): void {
  drawTransformed(canvas, { x: 8, y: 10 }, () => {
    for (const spread of [52, 44, 36, 28]) strokePath(canvas, opening, '#7A4A8C14', spread);
  });
}

function drawArch(canvas: SkCanvas): void {
  ARCH_COLORS.forEach((color, index) => {
    const arch = toArchPath(640 - index * 46);
    strokePath(canvas, arch, '#B0587A14', 26);
    strokePath(canvas, arch, '#B0587A1F', 12);
    fillPath(canvas, arch, color);
    strokePath(canvas, arch, '#FFFFFFB3', 3);
  });
  const opening = toArchPath(502);
  drawClipped(canvas, opening, () => {
    drawSky(canvas);
    drawArchShadow(canvas, opening);
  });
}

function drawBunting(canvas: SkCanvas, start: Coordinates, end: Coordinates): void {
  const pennants = drawCord(canvas, { start, end, sag: 50, color: '#FFFFFF', positionCount: 7 });
  pennants.forEach((pennant, index) =>
    drawTransformed(canvas, pennant, () => {
      fillBlurredPath(canvas, 'M-34 10H50L12 116Z', '#A0486C47', 6);
      fillPath(canvas, 'M-43 -2H43L0 100Z', PENNANT_COLORS[index % PENNANT_COLORS.length]!);
      fillPath(canvas, 'M0 -2H43L0 100Z', '#7A3A6012');
      strokePath(canvas, 'M-36 9H36', '#FFFFFF99', 2);
    }),
  );
}

function drawBalloon(canvas: SkCanvas, transform: Transform, color: string): void {
  const outline = 'M0 104C-46 92 -82 44 -82 -6A82 84 0 0 1 82 -6C82 44 46 92 0 104l12 18h-24Z';
  strokePath(
    canvas,
    `M${transform.x} ${transform.y + 90}q-24 200 0 380T${transform.x} ${FLOOR_Y + 110}`,
    '#FFFFFFE6',
    3,
  );
  drawTransformed(canvas, transform, () => {
    drawGlow(canvas, [30, 40, 116, 130], '#A0486C59');
    fillPath(canvas, outline, color);
    shadeSphere(canvas, outline, 90);
  });
}

function drawSteps(canvas: SkCanvas): void {
  const steps = getBoardsInUnits('pastel').map(({ left, right, y }, index): Podium => {
    const depth = 120 + index * 50;
    return {
      top: [left - 50, y + 50 - depth, right - left + 100, depth],
      endRadius: 150,
      ...STEP_STYLES[index]!,
    };
  });
  for (const step of steps.reverse()) drawPodium(canvas, step);
}

export function drawPastelSteps(canvas: SkCanvas): void {
  drawRoom(canvas);
  drawArch(canvas);
  drawBunting(canvas, [-20, 190], [760, -30]);
  drawBunting(canvas, [840, -30], [1620, 190]);
  drawBalloon(canvas, { x: 140, y: 640 }, '#9FE0CF');
  drawBalloon(canvas, { x: 84, y: 830, scale: 0.86 }, '#FFE29A');
  drawBalloon(canvas, { x: 1500, y: 720 }, '#C9B6F5');
  drawBalloon(canvas, { x: 1450, y: 930, scale: 0.8 }, '#FFA9BE');
  drawSteps(canvas);
  drawSparkle(canvas, { x: 930, y: 350 }, '#FFFFFF');
  drawSparkle(canvas, { x: 1480, y: 470 }, '#FFFFFF');
  drawSparkle(canvas, { x: 110, y: 430, scale: 0.8 }, '#FFFFFF');
  drawGlossyCapsule(canvas, { x: 110, y: 1956, scale: 1.2, degrees: -24 }, '#FF8FA8');
  drawGlossyCapsule(canvas, { x: 236, y: 1974, scale: 0.9, degrees: 32 }, '#7FD3BE');
}
