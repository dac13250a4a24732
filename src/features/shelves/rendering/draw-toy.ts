import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import { getCenteredRect, insetRect, scaleSize } from '../../../domain/geometry';
import { getCenter, type Pose, TOY_EDGE } from '../../../domain/placement';
import { SHADOW_MARGIN } from '../../../domain/sprite-budget';
import { DEFAULT_SHAPE } from '../../../domain/toy-shape';
import { drawCapsule } from '../../../drawing/capsule';
import { drawScaledImage } from '../../../drawing/draw-image';
import { loadPhoto } from '../../../drawing/load-image';
import { renderRegion } from '../../../drawing/render-image';
import { fillRect } from '../../../drawing/shapes';
import type { PhotoServices } from '../../../photos/encoding';
import { isCutoutPath } from '../../../photos/paths';
import type { Rect, Size } from '../../../services';

/** A decoded photo. `image` is null when its files are missing. */
export interface ToyPhoto {
  image: SkImage | null;
  isCutout: boolean;
}

const SHADOW = { offsetX: 5, offsetY: 8, sigma: 11, color: '#24140A66', pixelsPerUnit: 0.15 };
const PLACEHOLDER_COLOR = '#B5A99F';
const FRAME_WIDTH = 32;
/** The frame, its bevel, the mat's shadow, the mat and its cut edge, from the outside in. */
const FRAME_LAYERS = [
  { inset: 0, color: '#C9A273' },
  { inset: 3, color: '#E6C79C' },
  { inset: 12, color: '#D9D0C2' },
  { inset: 14, color: '#FFFCF6' },
  { inset: FRAME_WIDTH - 2, color: '#E4DCCF' },
];

/** Decodes the smallest file that has `resolution` pixels, and disposes it after `callback`. */
export async function withToyPhoto<Result>(
  services: PhotoServices,
  photoPath: string,
  resolution: number,
  callback: (photo: ToyPhoto) => Result | Promise<Result>,
): Promise<Result> {
  const image = await loadPhoto(services, photoPath, resolution);
  try {
    return await callback({ image, isCutout: isCutoutPath(photoPath) });
  } finally {
    image?.dispose();
  }
}

/** Returns the size at scale 1, including the frame of a plain photo. */
export function getToySize({ image, isCutout }: ToyPhoto): Size {
  if (!image) return DEFAULT_SHAPE;
  const border = isCutout ? 0 : 2 * FRAME_WIDTH;
  const scale = (TOY_EDGE - border) / Math.max(image.width(), image.height());
  return { width: image.width() * scale + border, height: image.height() * scale + border };
}

/** Blurs a small copy of the silhouette and enlarges it, because a shadow has no fine detail. */
async function drawShadow(
  canvas: SkCanvas,
  bounds: Rect,
  drawSilhouette: (canvas: SkCanvas) => void,
): Promise<void> {
  const { offsetX, offsetY, sigma, color, pixelsPerUnit } = SHADOW;
  const region = insetRect(bounds, -SHADOW_MARGIN);
  const filter = Skia.ImageFilter.MakeDropShadowOnly(
    offsetX,
    offsetY,
    sigma,
    sigma,
    Skia.Color(color),
  );
  const paint = Skia.Paint();
  paint.setImageFilter(filter);
  const shadow = await renderRegion(region, scaleSize(region, pixelsPerUnit), (shadowCanvas) => {
    shadowCanvas.saveLayer(paint);
    drawSilhouette(shadowCanvas);
    shadowCanvas.restore();
  });
  drawScaledImage(canvas, shadow, region);
  shadow.dispose();
  paint.dispose();
  filter.dispose();
}

function drawFrame(canvas: SkCanvas, bounds: Rect): void {
  for (const { inset, color } of FRAME_LAYERS) {
    const { x, y, width, height } = insetRect(bounds, inset);
    fillRect(canvas, [x, y, width, height], color, 3);
  }
}

/** Draws a toy at scale 1, centred on the origin. */
export async function drawToy(canvas: SkCanvas, photo: ToyPhoto): Promise<void> {
  const { image, isCutout } = photo;
  if (!image) return drawCapsule(canvas, { x: 0, y: 0 }, TOY_EDGE / 2, PLACEHOLDER_COLOR);
  const bounds = getCenteredRect(getToySize(photo));
  if (isCutout) {
    await drawShadow(canvas, bounds, (shadowCanvas) =>
      drawScaledImage(shadowCanvas, image, bounds),
    );
    drawScaledImage(canvas, image, bounds);
  } else {
    await drawShadow(canvas, bounds, (shadowCanvas) => drawFrame(shadowCanvas, bounds));
    drawFrame(canvas, bounds);
    drawScaledImage(canvas, image, insetRect(bounds, FRAME_WIDTH));
  }
}

/** Moves the origin of `canvas` to the toy's centre, with the toy's rotation and scale. */
export function applyPose(canvas: SkCanvas, pose: Pose): void {
  'worklet';
  const center = getCenter(pose);
  canvas.translate(center.x, center.y);
  canvas.rotate((pose.rotation * 180) / Math.PI, 0, 0);
  canvas.scale(pose.scale, pose.scale);
}
