import {
  BlendMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPath,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type { TracedToy } from '../../domain/tracing/traced-toys';
import type { Point } from '../../services';

function createPath(polylines: Point[][], isClosed: boolean): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const points of polylines) builder.addPoly(points, isClosed);
  const path = builder.build();
  builder.dispose();
  return path;
}

function strokeMask(canvas: SkCanvas, path: SkPath, radius: number, isKept: boolean): void {
  if (radius <= 0) return;
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(2 * radius);
  paint.setBlendMode(isKept ? BlendMode.SrcOver : BlendMode.DstOut);
  canvas.drawPath(path, paint);
  paint.dispose();
}

/**
 * Draws the toy's silhouette in photo pixels, grown by `outset` (or shrunk, when negative). Erase
 * strokes clear what is under them, so the current layer must be empty.
 */
export function drawToyMask(canvas: SkCanvas, toy: TracedToy, outset: number): void {
  const outline = createPath(toy.contours, true);
  const paint = Skia.Paint();
  canvas.drawPath(outline, paint);
  strokeMask(canvas, outline, Math.abs(outset), outset > 0);
  paint.dispose();
  outline.dispose();

  for (const { brush, points, radius } of toy.strokes) {
    const path = createPath([points], false);
    const isKept = brush === 'keep';
    strokeMask(canvas, path, isKept ? radius + outset : radius - outset, isKept);
    path.dispose();
  }
}
