import { type SkCanvas, Skia, type SkImage, type SkPaint } from '@shopify/react-native-skia';
import { getCenter, type Pose, TOY_EDGE } from '../../../domain/placement';
import { DEFAULT_SHAPE } from '../../../domain/toy-shape';
import { drawCapsule } from '../../../drawing/capsule';
import { loadImage, loadThumbnail } from '../../../drawing/load-image';
import { fillRect } from '../../../drawing/shapes';
import { type PhotoServices, THUMBNAIL_LONG_EDGE } from '../../../photos/encoding';
import { isCutoutPath } from '../../../photos/paths';
import type { Size } from '../../../services';
import { drawScaledImage, getCenteredRect } from './raster';

/** A decoded photo. `image` is null when its files are missing. */
export interface ToyPhoto {
  image: SkImage | null;
  isCutout: boolean;
}

const SHADOW = { offsetX: 5, offsetY: 8, sigma: 11, color: '#24140A66' };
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
  const fullImage = resolution > THUMBNAIL_LONG_EDGE ? await loadImage(services, photoPath) : null;
  const image = fullImage ?? (await loadThumbnail(services, photoPath));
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

function drawShadow(drawSilhouette: (paint: SkPaint) => void): void {
  const { offsetX, offsetY, sigma, color } = SHADOW;
  const filter = Skia.ImageFilter.MakeDropShadowOnly(
    offsetX,
    offsetY,
    sigma,
    sigma,
    Skia.Color(color),
  );
  const paint = Skia.Paint();
  paint.setImageFilter(filter);
  drawSilhouette(paint);
  paint.dispose();
  filter.dispose();
}

function drawFramedPrint(canvas: SkCanvas, image: SkImage, size: Size): void {
  const getInsetSize = (inset: number): Size => ({
    width: size.width - 2 * inset,
    height: size.height - 2 * inset,
  });
  drawShadow((paint) => canvas.drawRect(getCenteredRect(size), paint));
  for (const { inset, color } of FRAME_LAYERS) {
    const { x, y, width, height } = getCenteredRect(getInsetSize(inset));
    fillRect(canvas, [x, y, width, height], color, 3);
  }
  drawScaledImage(canvas, image, getCenteredRect(getInsetSize(FRAME_WIDTH)));
}

/** Draws a toy at scale 1, centred on the origin. */
export function drawToy(canvas: SkCanvas, photo: ToyPhoto): void {
  const { image, isCutout } = photo;
  const size = getToySize(photo);
  if (!image) {
    drawCapsule(canvas, { x: 0, y: 0 }, TOY_EDGE / 2, PLACEHOLDER_COLOR);
  } else if (isCutout) {
    drawShadow((paint) => drawScaledImage(canvas, image, getCenteredRect(size), paint));
    drawScaledImage(canvas, image, getCenteredRect(size));
  } else {
    drawFramedPrint(canvas, image, size);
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
