import type { SkCanvas } from '@shopify/react-native-skia';
import {
  drawClipped,
  drawTransformed,
  fillPath,
  fillRect,
  type Rect,
  toRectPath,
} from '../../../drawing/shapes';
import { createRandomSource, type RandomSource } from './random';

const FIBER_DENSITY = 0.002;
const AREA_PER_SPECKLE = 1100;

function drawFibers(
  canvas: SkCanvas,
  length: number,
  breadth: number,
  getRandom: RandomSource,
): void {
  const fiberCount = length * Math.sqrt(breadth) * FIBER_DENSITY;
  for (let index = 0; index < fiberCount; index++) {
    const isBand = index % 10 === 0;
    const span = getRandom(160, 520) * (isBand ? 2 : 1);
    const bend = getRandom(-7, 7);
    const thickness = isBand ? getRandom(20, 50) : getRandom(2, 6);
    const start = `M${getRandom(-span / 2, length)} ${getRandom(0, breadth)}`;
    const outline = `q${span / 2} ${bend} ${span} 0q${-span / 2} ${bend + thickness} ${-span} 0`;
    const color = index % 3 === 0 ? '#FFF0D0' : '#4A2208';
    fillPath(canvas, start + outline, color + (isBand ? '0E' : '20'));
  }
}

/** The nested arches of flat-sawn timber. */
function drawGrowthRings(
  canvas: SkCanvas,
  length: number,
  breadth: number,
  getRandom: RandomSource,
): void {
  const centerY = breadth * getRandom(0.35, 0.65);
  for (let tipX = getRandom(0, 120); tipX < length + 300; tipX += getRandom(80, 300)) {
    const spread = breadth * getRandom(0.24, 0.3);
    const [top, bottom] = [centerY - spread, centerY + spread];
    const [upper, lower] = [centerY - spread * 0.45, centerY + spread * 0.45];
    const tailX = tipX - 620;
    const innerX = tipX - getRandom(14, 44);
    const outer = `M${tailX} ${top}C${tipX} ${upper} ${tipX} ${lower} ${tailX} ${bottom}`;
    fillPath(canvas, `${outer}C${innerX} ${lower} ${innerX} ${upper} ${tailX} ${top}`, '#4A220818');
  }
}

/** Fills `rect` with timber whose grain follows its long edge. */
export function drawTimber(canvas: SkCanvas, rect: Rect, color: string): void {
  const [x, y, width, height] = rect;
  const [length, breadth] = [Math.max(width, height), Math.min(width, height)];
  const getRandom = createRandomSource(x * 7 + y);
  fillRect(canvas, rect, color);
  drawClipped(canvas, toRectPath(rect), () =>
    drawTransformed(canvas, width >= height ? { x, y } : { x, y: y + height, degrees: -90 }, () => {
      drawFibers(canvas, length, breadth, getRandom);
      drawGrowthRings(canvas, length, breadth, getRandom);
    }),
  );
}

/** Timber with a lit top left bevel and a shaded bottom right one. */
export function drawBeam(canvas: SkCanvas, rect: Rect, color: string): void {
  const [x, y, width, height] = rect;
  drawTimber(canvas, rect, color);
  fillRect(canvas, [x, y, width, 4], '#FFF3D880');
  fillRect(canvas, [x, y, 3, height], '#FFF3D840');
  fillRect(canvas, [x, y + height - 5, width, 5], '#2A12044D');
  fillRect(canvas, [x + width - 3, y, 3, height], '#2A120440');
}

/** Scatters the fine grit of plaster or paper over `rect`. */
export function drawSpeckles(canvas: SkCanvas, rect: Rect, colors: string[]): void {
  const [x, y, width, height] = rect;
  const getRandom = createRandomSource(width + height);
  const length = (width * height) / AREA_PER_SPECKLE / colors.length;
  for (const color of colors) {
    const speckles = Array.from({ length }, () =>
      toRectPath([
        Math.round(getRandom(x, x + width)),
        Math.round(getRandom(y, y + height)),
        Math.round(getRandom(2, 5)),
        Math.round(getRandom(2, 3)),
      ]),
    );
    fillPath(canvas, speckles.join(''), color);
  }
}
