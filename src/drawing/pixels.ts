import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import type { RgbaImage } from '../domain/tracing/raster';
import type { Size } from '../services';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** The colour channels of the result are premultiplied by alpha. */
export function readRgbaImage(image: SkImage): RgbaImage {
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
