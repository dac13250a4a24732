import { type SkCanvas, Skia, type SkTypeface } from '@shopify/react-native-skia';
import type { Size } from '../services';
import { en } from '../ui/strings/common';
import { brandColors } from '../ui/theme';
import { drawCapsule } from './capsule';
import { fillRect } from './shapes';

// The watermark is laid out for an image of this width and scaled to the real one.
const REFERENCE_WIDTH = 1600;
const MARGIN = 32;
const HEIGHT = 80;
const FONT_SIZE = 33;
const CAPSULE_RADIUS = 26;
const TEXT_LEFT = 82;
const RIGHT_PADDING = 32;
const OUTLINE_WIDTH = 2;

/** The opaque fill stands out on dark backgrounds, and the outline on white and cream ones. */
function drawPill(canvas: SkCanvas, width: number): void {
  const outerHeight = HEIGHT + 2 * OUTLINE_WIDTH;
  fillRect(
    canvas,
    [-OUTLINE_WIDTH, -OUTLINE_WIDTH, width + 2 * OUTLINE_WIDTH, outerHeight],
    `${brandColors.ink}40`,
    outerHeight / 2,
  );
  fillRect(canvas, [0, 0, width, HEIGHT], brandColors.cream, HEIGHT / 2);
}

/** Draws the capsule and the app's name on a pill in the bottom right corner. */
export function drawWatermark(canvas: SkCanvas, size: Size, typeface: SkTypeface): void {
  const font = Skia.Font(typeface, FONT_SIZE);
  const textWidth = font
    .getGlyphWidths(font.getGlyphIDs(en.appName))
    .reduce((sum, width) => sum + width, 0);
  const width = TEXT_LEFT + textWidth + RIGHT_PADDING;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(brandColors.ink));

  canvas.save();
  canvas.translate(size.width, size.height);
  canvas.scale(size.width / REFERENCE_WIDTH, size.width / REFERENCE_WIDTH);
  canvas.translate(-MARGIN - width, -MARGIN - HEIGHT);
  drawPill(canvas, width);
  drawCapsule(canvas, { x: HEIGHT / 2, y: HEIGHT / 2 }, CAPSULE_RADIUS, brandColors.coral);
  canvas.drawText(en.appName, TEXT_LEFT, (HEIGHT + FONT_SIZE * 0.72) / 2, paint, font);
  canvas.restore();
  paint.dispose();
  font.dispose();
}
