import { type SkCanvas, Skia, type SkTypeface } from '@shopify/react-native-skia';
import type { Size } from '../services';
import { en } from '../ui/strings/common';
import { brandColors } from '../ui/theme';

// The watermark is laid out for an image of this width and scaled to the real one.
const REFERENCE_WIDTH = 1600;
const MARGIN = 32;
const HEIGHT = 80;
const FONT_SIZE = 36;

/** Draws the app's name on an opaque pill, which keeps it legible on any background. */
export function drawWatermark(canvas: SkCanvas, size: Size, typeface: SkTypeface): void {
  const font = Skia.Font(typeface, FONT_SIZE);
  const textWidth = font
    .getGlyphWidths(font.getGlyphIDs(en.appName))
    .reduce((sum, width) => sum + width, 0);
  const width = textWidth + HEIGHT;
  const paint = Skia.Paint();

  canvas.save();
  canvas.translate(size.width, size.height);
  canvas.scale(size.width / REFERENCE_WIDTH, size.width / REFERENCE_WIDTH);
  canvas.translate(-MARGIN - width, -MARGIN - HEIGHT);
  paint.setColor(Skia.Color(brandColors.cream));
  canvas.drawRRect(Skia.RRectXY(Skia.XYWHRect(0, 0, width, HEIGHT), HEIGHT / 2, HEIGHT / 2), paint);
  paint.setColor(Skia.Color(brandColors.ink));
  canvas.drawText(en.appName, HEIGHT / 2, (HEIGHT + FONT_SIZE * 0.72) / 2, paint, font);
  canvas.restore();
}
