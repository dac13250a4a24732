import type { SkCanvas } from '@shopify/react-native-skia';
import {
  type Coordinates,
  drawTransformed,
  fillBlurredPath,
  fillEllipse,
  fillRect,
  strokePath,
  toEllipsePath,
  type Transform,
} from '../../../drawing/shapes';
import { drawPodium } from './furniture';
import { CANVAS_RECT, getBoardsInUnits, HEIGHT, WIDTH } from './layout';
import {
  createRadialGradient,
  drawFade,
  drawGlow,
  fillBandedGradient,
  shadeSphere,
} from './lighting';
import { drawSpeckles } from './textures';

const COVE_Y = 1250;
const LEAFLET_COUNT = 13;
const PLASTER = { topColor: '#FFFDF9', sideColor: '#F0EAE1', shadowColor: '#6E6052' };

/** A seamless backdrop that curves into the floor. */
function drawBackdrop(canvas: SkCanvas): void {
  fillRect(canvas, CANVAS_RECT, '#CBBDAE');
  fillBandedGradient(
    canvas,
    [0, COVE_Y, WIDTH, HEIGHT - COVE_Y],
    ['#CBBDAE', '#BBAC9C', '#D9CEC1', '#EDE7DE', '#E9E2D8'],
  );
  drawFade(canvas, [WIDTH - 340, 0, 340, HEIGHT], 'left', '#5A4A3C3D');
}

function drawSpotlight(canvas: SkCanvas): void {
  const core = Array<string>(18).fill('#F3E6D2');
  const penumbra = createRadialGradient([800, 760], 630, [
    ...core,
    '#F1E2CCE6',
    '#EDDCC459',
    '#EDDCC400',
  ]);
  fillEllipse(canvas, [800, 760, 540], '#F3E6D2');
  strokePath(canvas, toEllipsePath([800, 760, 580]), penumbra, 100);
}

/** The shadow of a palm frond outside the frame, which grows from the origin along the x axis. */
function drawFrondShadow(canvas: SkCanvas, transform: Transform): void {
  const leaflets = Array.from({ length: LEAFLET_COUNT }, (_, index) => {
    const progress = index / (LEAFLET_COUNT - 1);
    const base = `M${80 + progress * 560} ${progress ** 2 * 90}`;
    const reach = 250 * Math.cos(progress * 1.4);
    const lean = 110 + progress * 70;
    const droop = progress * 70;
    return [droop - reach, droop + reach]
      .map(
        (rise) =>
          `${base}q${lean * 0.2} ${rise * 0.7} ${lean} ${rise}q${-lean * 0.48} ${-rise * 0.5} ${-lean} ${-rise}Z`,
      )
      .join('');
  });
  const stem = 'M-60 -4Q340 -20 640 90Q340 -8 -60 8Z';
  drawTransformed(canvas, transform, () =>
    fillBlurredPath(canvas, stem + leaflets.join(''), '#5A4A3C38', 6),
  );
}

function drawStoneBall(canvas: SkCanvas, [x, y]: Coordinates, radius: number, color: string): void {
  drawGlow(canvas, [x + radius * 0.4, y - 2, radius * 1.5, radius * 0.3], '#3A2C2080');
  drawTransformed(canvas, { x, y: y - radius }, () => {
    fillEllipse(canvas, [0, 0, radius], color);
    shadeSphere(canvas, toEllipsePath([0, 0, radius]), radius);
  });
}

export function drawStudio(canvas: SkCanvas): void {
  const [upperBoard, lowerBoard] = getBoardsInUnits('studio');
  drawBackdrop(canvas);
  drawSpotlight(canvas);
  drawFrondShadow(canvas, { x: -90, y: -10, degrees: 26 });
  drawFrondShadow(canvas, { x: 1720, y: 120, degrees: -32, scale: -0.8, scaleY: 0.8 });
  drawSpeckles(canvas, CANVAS_RECT, ['#5A4A3C12', '#FFFFFF30']);
  drawGlow(canvas, [1340, 1330, 210, 340], '#4A3C3059');
  drawPodium(canvas, {
    top: [70, lowerBoard!.y - 200, 1460, 290],
    endRadius: 330,
    height: 130,
    ...PLASTER,
  });
  drawPodium(canvas, {
    top: [250, upperBoard!.y - 76, 1100, 130],
    endRadius: 240,
    height: 450,
    ...PLASTER,
  });
  drawStoneBall(canvas, [150, 1910], 66, '#C98F6E');
  drawStoneBall(canvas, [272, 1940], 36, '#F6F1E8');
}
