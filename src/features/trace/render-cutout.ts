import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkImageFilter,
  TileMode,
} from '@shopify/react-native-skia';
import { findVisibleBounds, type RgbaImage } from '../../domain/tracing/raster';
import type { TraceablePhoto } from '../../domain/tracing/trace-loop';
import { getToyBounds, type TracedToy } from '../../domain/tracing/traced-toys';
import type { Rect, Size } from '../../services';
import { drawToyMask } from './draw-mask';

export interface Cutout {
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

/** Renders `region` of a drawing in photo pixels to an image of `size`. The caller disposes it. */
function renderRegion(region: Rect, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width} × ${size.height} surface`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(size.width / region.width, size.height / region.height);
  canvas.translate(-region.x, -region.y);
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

function readRgbaImage(image: SkImage): RgbaImage {
  const size = getImageSize(image);
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  if (!(data instanceof Uint8Array)) {
    throw new Error(`Cannot read the pixels of a ${size.width} × ${size.height} image`);
  }
  return { ...size, data };
}

export function toTraceablePhoto(photo: SkImage): TraceablePhoto {
  return {
    ...getImageSize(photo),
    async readRegion(region, size) {
      const image = renderRegion(region, size, (canvas) => {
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
export function renderCutout(photo: SkImage, toy: TracedToy): Cutout | null {
  const bounds = getToyBounds(toy, getImageSize(photo));
  if (bounds.width === 0 || bounds.height === 0) return null;
  const uncropped = renderRegion(bounds, bounds, (canvas) => drawCutout(canvas, photo, toy));
  try {
    const crop = findVisibleBounds(readRgbaImage(uncropped));
    if (!crop) return null;
    const cropped = renderRegion(crop, crop, (canvas) => canvas.drawImage(uncropped, 0, 0));
    const png = cropped.encodeToBytes();
    cropped.dispose();
    return { png, region: { ...crop, x: bounds.x + crop.x, y: bounds.y + crop.y } };
  } finally {
    uncropped.dispose();
  }
}
