import {
  BlurStyle,
  ClipOp,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkMaskFilter,
  type SkPaint,
  type SkPath,
  type SkShader,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

// Each function disposes the Skia objects that it allocates.

export type Coordinates = [x: number, y: number];
export type Rect = [x: number, y: number, width: number, height: number];
export type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY?: number];
/** A CSS colour or a shader factory. */
export type Fill = string | (() => SkShader);

export interface Transform {
  x: number;
  y: number;
  scale?: number;
  /** Defaults to `scale`. */
  scaleY?: number;
  degrees?: number;
}

// Cached by sigma, because the native mask filter does not implement `dispose`.
const blurFilters = new Map<number, SkMaskFilter>();

function drawWithPaint(fill: Fill, draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint();
  if (typeof fill === 'string') {
    paint.setColor(Skia.Color(fill));
  } else {
    const shader = fill();
    paint.setShader(shader);
    shader.dispose();
  }
  draw(paint);
  paint.dispose();
}

function drawWithPath(pathData: string, draw: (path: SkPath) => void): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new Error(`Invalid SVG path data: ${pathData}`);
  draw(path);
  path.dispose();
}

export function fillRect(canvas: SkCanvas, rect: Rect, fill: Fill, cornerRadius = 0): void {
  const [x, y, width, height] = rect;
  drawWithPaint(fill, (paint) =>
    canvas.drawRRect({ rect: { x, y, width, height }, rx: cornerRadius, ry: cornerRadius }, paint),
  );
}

export function fillEllipse(canvas: SkCanvas, ellipse: Ellipse, fill: Fill): void {
  const [x, y, radiusX, radiusY = radiusX] = ellipse;
  const bounds = { x: x - radiusX, y: y - radiusY, width: 2 * radiusX, height: 2 * radiusY };
  drawWithPaint(fill, (paint) => canvas.drawOval(bounds, paint));
}

export function fillPath(canvas: SkCanvas, pathData: string, fill: Fill): void {
  drawWithPath(pathData, (path) => drawWithPaint(fill, (paint) => canvas.drawPath(path, paint)));
}

export function fillBlurredPath(
  canvas: SkCanvas,
  pathData: string,
  fill: Fill,
  sigma: number,
): void {
  const filter = blurFilters.get(sigma) ?? Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true);
  blurFilters.set(sigma, filter);
  drawWithPaint(fill, (paint) => {
    paint.setMaskFilter(filter);
    drawWithPath(pathData, (path) => canvas.drawPath(path, paint));
  });
}

export function strokePath(canvas: SkCanvas, pathData: string, fill: Fill, width: number): void {
  drawWithPaint(fill, (paint) => {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    drawWithPath(pathData, (path) => canvas.drawPath(path, paint));
  });
}

export function drawClipped(canvas: SkCanvas, pathData: string, draw: () => void): void {
  canvas.save();
  drawWithPath(pathData, (path) => canvas.clipPath(path, ClipOp.Intersect, true));
  draw();
  canvas.restore();
}

export function drawTransformed(canvas: SkCanvas, transform: Transform, draw: () => void): void {
  const { x, y, scale = 1, scaleY = scale, degrees = 0 } = transform;
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(degrees, 0, 0);
  canvas.scale(scale, scaleY);
  draw();
  canvas.restore();
}

export function toPolygonPath(...vertices: Coordinates[]): string {
  return `M${vertices.join('L')}Z`;
}

export function toRectPath([x, y, width, height]: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function toEllipsePath([x, y, radiusX, radiusY = radiusX]: Ellipse): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}
