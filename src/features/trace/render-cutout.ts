import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkImageFilter,
  TileMode,
} from '@shopify/react-native-skia';
import { findVisibleBounds } from '../../domain/tracing/raster';
import type { TraceablePhoto } from '../../domain/tracing/trace-loop';
import { getToyBounds, type TracedToy } from '../../domain/tracing/traced-toys';
import { getImageSize, readRgbaImage } from '../../drawing/pixels';
import { renderRegion } from '../../drawing/render-image';
import type { Rect } from '../../services';
import { drawToyMask } from './draw-mask';

interface Cutout {
  png: Uint8Array;
  /** The part of the photo that `png` covers, in pixels. */
  region: Rect;
}

/** In photo pixels. Along an edge, the lens and JPEG mix the background into at least this many. */
const MIN_FRINGE_WIDTH = 2;
/** Shown to the edge finder for transparent pixels, as a background that no toy resembles. */
const TRANSPARENCY_COLOR = '#FF00FF';
const ALPHA_GAIN_MATRIX = [
  [1, 0, 0, 0, 0],
  [0, 1, 0, 0, 0],
  [0, 0, 1, 0, 0],
  [0, 0, 0, 20, -0.5],
].flat();

export function toTraceablePhoto(photo: SkImage): TraceablePhoto {
  return {
    ...getImageSize(photo),
    async readRegion(region, size) {
      const image = await renderRegion(region, size, (canvas) => {
        canvas.clear(Skia.Color(TRANSPARENCY_COLOR));
        canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Linear);
      });
      const pixels = readRgbaImage(image);
      image.dispose();
      return pixels;
    },
  };
}

function drawLayer(
  canvas: SkCanvas,
  blendMode: BlendMode,
  filter: SkImageFilter | null,
  draw: () => void,
): void {
  const paint = Skia.Paint();
  paint.setBlendMode(blendMode);
  paint.setImageFilter(filter);
  canvas.saveLayer(paint);
  draw();
  canvas.restore();
  paint.dispose();
}

/** Extends a layer's colours outwards by about `distance`: a blur, made opaque again. */
function createBleedFilter(distance: number): SkImageFilter {
  return Skia.ImageFilter.MakeColorFilter(
    Skia.ColorFilter.MakeMatrix(ALPHA_GAIN_MATRIX),
    Skia.ImageFilter.MakeBlur(distance, distance, TileMode.Decal, null),
  );
}

/** Draws the toy. Its outermost pixels contain background, so they take the colours from further in. */
function drawCutout(canvas: SkCanvas, photo: SkImage, toy: TracedToy): void {
  const fringeWidth = MIN_FRINGE_WIDTH + toy.precision / 2;
  function drawInterior(): void {
    drawToyMask(canvas, toy, -fringeWidth);
    drawLayer(canvas, BlendMode.SrcIn, null, () => canvas.drawImage(photo, 0, 0));
  }

  // Parts too thin to have an interior keep the photo's colours.
  canvas.drawImage(photo, 0, 0);
  drawLayer(canvas, BlendMode.SrcATop, createBleedFilter(fringeWidth), drawInterior);
  drawLayer(canvas, BlendMode.SrcATop, null, drawInterior);
  drawLayer(canvas, BlendMode.DstIn, null, () => drawToyMask(canvas, toy, 0));
}

/** Renders `toy` at the photo's resolution, tightly cropped. Returns null when all of it is erased. */
export async function renderCutout(photo: SkImage, toy: TracedToy): Promise<Cutout | null> {
  const bounds = getToyBounds(toy, getImageSize(photo));
  if (bounds.width === 0 || bounds.height === 0) return null;
  const uncropped = await renderRegion(bounds, bounds, (canvas) => drawCutout(canvas, photo, toy));
  try {
    const crop = findVisibleBounds(readRgbaImage(uncropped));
    if (!crop) return null;
    const cropped = await renderRegion(crop, crop, (canvas) => canvas.drawImage(uncropped, 0, 0));
    const png = cropped.encodeToBytes();
    cropped.dispose();
    return { png, region: { ...crop, x: bounds.x + crop.x, y: bounds.y + crop.y } };
  } finally {
    uncropped.dispose();
  }
}
