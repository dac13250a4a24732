import type { SkCanvas } from '@shopify/react-native-skia';
import {
  drawClipped,
  drawTransformed,
  fillBlurredPath,
  fillPath,
  fillRect,
  type Rect,
  strokePath,
  toPolygonPath,
} from '../../../drawing/shapes';
import { HEIGHT, WIDTH } from './layout';
import { drawFade, fillGradientRect } from './lighting';
import { projectX, toSurfacePath } from './perspective';
import { drawBeam, drawTimber } from './textures';

const LEDGE_DEPTH = 84;
const LEDGE_THICKNESS = 36;
const FLUTE_COUNT = 36;

interface Ledge {
  left: number;
  right: number;
  y: number;
  topColor: string;
  frontColor: string;
}

export interface Podium {
  /** The bounds of the top face. */
  top: Rect;
  /** The horizontal radius of the two rounded ends. */
  endRadius: number;
  height: number;
  topColor: string;
  sideColor: string;
  /** #RRGGBB. */
  shadowColor: string;
}

export function drawTimberSurface(canvas: SkCanvas, bounds: Rect, color: string): void {
  const [x, y, width, depth] = bounds;
  // The back edge of an off-centre surface extends beyond its front edge.
  const textureBounds: Rect = [x - depth, y, width + 2 * depth, depth];
  drawClipped(canvas, toSurfacePath(bounds), () => {
    drawTimber(canvas, textureBounds, color);
    drawFade(canvas, textureBounds, 'down', '#3A1A0680');
  });
}

/** Timber along the left, right and top edges of the canvas. */
export function drawFrame(canvas: SkCanvas, thickness: number, color: string): void {
  drawBeam(canvas, [0, 0, thickness, HEIGHT], color);
  drawBeam(canvas, [WIDTH - thickness, 0, thickness, HEIGHT], color);
  drawBeam(canvas, [0, 0, WIDTH, thickness], color);
}

/** A wall-mounted plank and its cast shadow. */
export function drawLedge(canvas: SkCanvas, { left, right, y, topColor, frontColor }: Ledge): void {
  const frontY = y + 28;
  const backY = frontY - LEDGE_DEPTH;
  const backLeft = projectX([left, frontY], backY);
  const backRight = projectX([right, frontY], backY);
  const shadow = toPolygonPath(
    [backLeft + 30, y + 30],
    [backRight + 30, y + 30],
    [backRight + 70, y + 130],
    [backLeft + 60, y + 130],
  );
  fillBlurredPath(canvas, shadow, '#10141C4D', 14);
  drawTimberSurface(canvas, [left, backY, right - left, LEDGE_DEPTH], topColor);
  drawBeam(canvas, [left, frontY, right - left, LEDGE_THICKNESS], frontColor);
}

/** The silhouette of the podium's top face, extruded downwards by `extrusion`. */
function toPodiumPath({ top, endRadius }: Podium, extrusion: number): string {
  const [x, y, width, depth] = top;
  const arc = `a${endRadius} ${depth / 2} 0 0 1`;
  const straight = width - 2 * endRadius;
  const back = `${arc} ${endRadius} ${-depth / 2}h${straight}${arc} ${endRadius} ${depth / 2}`;
  const front = `${arc} ${-endRadius} ${depth / 2}h${-straight}${arc} ${-endRadius} ${-depth / 2}`;
  return `M${x} ${y + depth / 2}${back}v${extrusion}${front}Z`;
}

/** Flutes narrow towards both ends, where the side curves away. */
function drawFlutes(canvas: SkCanvas, [x, y, width, height]: Rect, shadowColor: string): void {
  const getEdgeX = (index: number): number =>
    x + (width * (1 - Math.cos((Math.PI * index) / FLUTE_COUNT))) / 2;
  for (let index = 0; index < FLUTE_COUNT; index++) {
    const left = getEdgeX(index);
    const groove: Rect = [left, y, (getEdgeX(index + 1) - left) * 0.45, height];
    fillGradientRect(canvas, groove, 'right', [`${shadowColor}38`, `${shadowColor}00`]);
  }
}

/** A fluted plinth with a plain cap, lit from the upper left. */
export function drawPodium(canvas: SkCanvas, podium: Podium): void {
  const { top, height, topColor, sideColor, shadowColor } = podium;
  const [x, y, width, depth] = top;
  const side: Rect = [x, y + depth / 2, width, height + depth / 2];
  const topPath = toPodiumPath(podium, 0);
  const capPath = toPodiumPath(podium, 30);
  drawTransformed(canvas, { x: 18, y: height + 14 }, () =>
    fillBlurredPath(canvas, topPath, `${shadowColor}99`, 14),
  );
  drawClipped(canvas, toPodiumPath(podium, height), () => {
    fillRect(canvas, side, sideColor);
    drawFlutes(canvas, side, shadowColor);
    for (const spread of [36, 26, 16, 8]) strokePath(canvas, capPath, `${shadowColor}17`, spread);
    fillPath(canvas, capPath, sideColor);
    drawFade(canvas, [x, side[1], 140, side[3]], 'right', '#FFFFFF80');
    drawFade(canvas, [x + width - 260, side[1], 260, side[3]], 'left', `${shadowColor}80`);
  });
  fillPath(canvas, topPath, topColor);
  strokePath(canvas, topPath, '#FFFFFFB3', 4);
}
