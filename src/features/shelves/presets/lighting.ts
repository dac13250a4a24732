import { type SkCanvas, Skia, TileMode } from '@shopify/react-native-skia';
import {
  type Coordinates,
  drawTransformed,
  type Ellipse,
  type Fill,
  fillEllipse,
  fillPath,
  fillRect,
  type Rect,
} from '../../../drawing/shapes';

// Broad light and shadow are gradients, because large blurs are slow on a raster surface.
// Colours are #RRGGBB or #RRGGBBAA.

type Direction = 'down' | 'up' | 'right' | 'left';

/** Evenly spaced opacity factors. */
const EDGE_FALLOFF = [1, 0.56, 0.25, 0.07, 0];
const GLOW_FALLOFF = [1, 0.86, 0.56, 0.26, 0.07, 0];
const BAND_HEIGHT = 4;

function scaleOpacity(color: string, factor: number): string {
  const alpha = Math.round(parseInt(color.slice(7) || 'FF', 16) * factor);
  return color.slice(0, 7) + alpha.toString(16).padStart(2, '0');
}

export function createLinearGradient(start: Coordinates, end: Coordinates, colors: string[]): Fill {
  return () =>
    Skia.Shader.MakeLinearGradient(
      Skia.Point(...start),
      Skia.Point(...end),
      colors.map((color) => Skia.Color(color)),
      null,
      TileMode.Clamp,
    );
}

export function createRadialGradient(center: Coordinates, radius: number, colors: string[]): Fill {
  return () =>
    Skia.Shader.MakeRadialGradient(
      Skia.Point(...center),
      radius,
      colors.map((color) => Skia.Color(color)),
      null,
      TileMode.Clamp,
    );
}

export function fillGradientRect(
  canvas: SkCanvas,
  rect: Rect,
  direction: Direction,
  colors: string[],
  cornerRadius = 0,
): void {
  const [x, y, width, height] = rect;
  const isVertical = direction === 'down' || direction === 'up';
  const isReversed = direction === 'up' || direction === 'left';
  const end: Coordinates = isVertical ? [x, y + height] : [x + width, y];
  const gradient = createLinearGradient([x, y], end, isReversed ? [...colors].reverse() : colors);
  fillRect(canvas, rect, gradient, cornerRadius);
}

function interpolateColors(colors: string[], progress: number): string {
  const position = progress * (colors.length - 1);
  const start = Skia.Color(colors[Math.floor(position)]!);
  const end = Skia.Color(colors[Math.ceil(position)]!);
  const channels = [0, 1, 2].map((index) =>
    Math.round(255 * (start[index]! + (end[index]! - start[index]!) * (position % 1))),
  );
  return `rgb(${channels.join(',')})`;
}

/** An opaque top-to-bottom gradient for large areas, where solid bands are faster than a shader. */
export function fillBandedGradient(canvas: SkCanvas, rect: Rect, colors: string[]): void {
  const [x, y, width, height] = rect;
  for (let offset = 0; offset < height; offset += BAND_HEIGHT) {
    // Bands overlap, so that anti-aliasing leaves no seams at thumbnail scale.
    const bandHeight = Math.min(6 * BAND_HEIGHT, height - offset);
    fillRect(
      canvas,
      [x, y + offset, width, bandHeight],
      interpolateColors(colors, offset / height),
    );
  }
}

/** Fades `color` out across `rect`: ambient occlusion, or light spilling from an edge. */
export function drawFade(canvas: SkCanvas, rect: Rect, direction: Direction, color: string): void {
  const colors = EDGE_FALLOFF.map((factor) => scaleOpacity(color, factor));
  fillGradientRect(canvas, rect, direction, colors);
}

/** Fades `color` out from the centre of `ellipse`: a halo, or a contact shadow. */
export function drawGlow(canvas: SkCanvas, ellipse: Ellipse, color: string): void {
  const [x, y, radiusX, radiusY = radiusX] = ellipse;
  const colors = GLOW_FALLOFF.map((factor) => scaleOpacity(color, factor));
  drawTransformed(canvas, { x, y, scaleY: radiusY / radiusX }, () =>
    fillEllipse(canvas, [0, 0, radiusX], createRadialGradient([0, 0], radiusX, colors)),
  );
}

/** Grounds a prop whose base is centred on the origin. */
export function drawContactShadow(canvas: SkCanvas, baseRadius: number): void {
  drawGlow(canvas, [baseRadius * 0.25, 0, baseRadius * 1.7, baseRadius * 0.4], '#1E0F0680');
}

/** Shades `pathData` as a body of revolution about x = 0, lit from the left. */
export function fillCylinder(
  canvas: SkCanvas,
  pathData: string,
  radius: number,
  color: string,
): void {
  const shading = ['#FFFFFF0D', '#FFFFFF59', '#FFFFFF0D', '#2010100F', '#20101047', '#20101033'];
  fillPath(canvas, pathData, color);
  fillPath(canvas, pathData, createLinearGradient([-radius, 0], [radius, 0], shading));
}

/** Adds the highlight and the core shadow of a glossy sphere over `pathData`. */
export function shadeSphere(canvas: SkCanvas, pathData: string, radius: number): void {
  const shading = ['#FFFFFF8C', '#FFFFFF1A', '#40183014', '#40183047', '#4018301A'];
  const highlight: Coordinates = [-radius * 0.36, -radius * 0.42];
  fillPath(canvas, pathData, createRadialGradient(highlight, radius * 1.7, shading));
  drawTransformed(canvas, { x: -radius * 0.44, y: -radius * 0.54, degrees: -40 }, () =>
    fillEllipse(canvas, [0, 0, radius * 0.22, radius * 0.1], '#FFFFFFCC'),
  );
}
