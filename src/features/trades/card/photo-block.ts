import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkRRect,
} from '@shopify/react-native-skia';
import { drawCapsule } from '../../../drawing/capsule';
import { loadImage, loadThumbnail } from '../../../drawing/load-image';
import { fillRect } from '../../../drawing/shapes';
import { type PhotoServices, THUMBNAIL_LONG_EDGE } from '../../../photos/encoding';
import { isCutoutPath } from '../../../photos/paths';
import { brandColors } from '../../../ui/theme';
import type { Block } from './blocks';
import { cardColors } from './colors';

const CORNER_RADIUS = 22;
/** The fraction of the frame that a cut-out's long edge spans. */
const CUTOUT_SPAN = 0.84;

/** A photo covers the square `frame`, and a cut-out fits inside it. */
function drawFramedImage(
  canvas: SkCanvas,
  image: SkImage,
  frame: SkRRect,
  isCutout: boolean,
): void {
  const { x, y, width: frameSize } = frame.rect;
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const scale = isCutout
    ? (frameSize * CUTOUT_SPAN) / Math.max(source.width, source.height)
    : frameSize / Math.min(source.width, source.height);
  const width = source.width * scale;
  const height = source.height * scale;
  const destination = Skia.XYWHRect(
    x + (frameSize - width) / 2,
    y + (frameSize - height) / 2,
    width,
    height,
  );
  canvas.save();
  canvas.clipRRect(frame, ClipOp.Intersect, true);
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Nearest);
  canvas.restore();
}

/** A square photo that is decoded only while it is drawn. A capsule replaces a missing file. */
export function createPhoto(services: PhotoServices, photoPath: string, size: number): Block {
  const loadPhoto = size > THUMBNAIL_LONG_EDGE ? loadImage : loadThumbnail;
  return {
    width: size,
    height: size,
    async draw(canvas, x, y) {
      fillRect(canvas, [x, y, size, size], cardColors.photoBackground, CORNER_RADIUS);
      const image = await loadPhoto(services, photoPath);
      if (!image) {
        drawCapsule(canvas, { x: x + size / 2, y: y + size / 2 }, size / 4, brandColors.coral);
        return;
      }
      const frame = Skia.RRectXY(Skia.XYWHRect(x, y, size, size), CORNER_RADIUS, CORNER_RADIUS);
      drawFramedImage(canvas, image, frame, isCutoutPath(photoPath));
      image.dispose();
    },
  };
}
