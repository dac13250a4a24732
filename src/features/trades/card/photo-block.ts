import { ClipOp, type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import { fitRect, insetRect } from '../../../domain/geometry';
import { drawCapsule } from '../../../drawing/capsule';
import { drawScaledImage } from '../../../drawing/draw-image';
import { loadPhoto } from '../../../drawing/load-image';
import { getImageSize } from '../../../drawing/pixels';
import { fillRect } from '../../../drawing/shapes';
import type { PhotoServices } from '../../../photos/encoding';
import { isCutoutPath } from '../../../photos/paths';
import type { Rect } from '../../../services';
import { brandColors } from '../../../ui/theme';
import type { Block } from './blocks';
import { cardColors } from './colors';

const CORNER_RADIUS = 22;
/** As a fraction of the frame's width. */
const CUTOUT_MARGIN = 0.08;
const TYPICAL_PHOTO_ASPECT_RATIO = 4 / 3;

function drawCutout(canvas: SkCanvas, image: SkImage, frame: Rect): void {
  const bounds = insetRect(frame, CUTOUT_MARGIN * frame.width);
  drawScaledImage(canvas, image, fitRect(getImageSize(image), bounds, 'contain'));
}

function drawCroppedPhoto(canvas: SkCanvas, image: SkImage, frame: Rect): void {
  canvas.save();
  canvas.clipRRect(Skia.RRectXY(frame, CORNER_RADIUS, CORNER_RADIUS), ClipOp.Intersect, true);
  drawScaledImage(canvas, image, fitRect(getImageSize(image), frame, 'cover'));
  canvas.restore();
}

/** A square photo that is decoded only while it is drawn. A capsule replaces a missing file. */
export function createPhoto(services: PhotoServices, photoPath: string, size: number): Block {
  const isCutout = isCutoutPath(photoPath);
  const minLongEdge = isCutout ? size : size * TYPICAL_PHOTO_ASPECT_RATIO;
  return {
    width: size,
    height: size,
    async draw(canvas, x, y) {
      fillRect(canvas, [x, y, size, size], cardColors.photoBackground, CORNER_RADIUS);
      const image = await loadPhoto(services, photoPath, minLongEdge);
      if (!image) {
        drawCapsule(canvas, { x: x + size / 2, y: y + size / 2 }, size / 4, brandColors.coral);
        return;
      }
      const frame = { x, y, width: size, height: size };
      if (isCutout) drawCutout(canvas, image, frame);
      else drawCroppedPhoto(canvas, image, frame);
      image.dispose();
    },
  };
}
