import { normalizeRect } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/tracing/raster';
import type { CutoutService, Size, Subject } from '../../src/services';
import type { Cutout } from '../cutout/matte';

function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${width} × ${height} canvas`);
  return context;
}

async function decodePhoto(uri: string): Promise<RgbaImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  try {
    const context = createCanvasContext(bitmap);
    context.drawImage(bitmap, 0, 0);
    const { width, height, data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return { width, height, data: new Uint8Array(data.buffer) };
  } finally {
    bitmap.close();
  }
}

async function encodeSubject({ bounds, pixels }: Cutout, photoSize: Size): Promise<Subject> {
  const { width, height } = bounds;
  const context = createCanvasContext(bounds);
  context.putImageData(new ImageData(pixels, width, height), 0, 0);
  return {
    uri: URL.createObjectURL(await context.canvas.convertToBlob({ type: 'image/png' })),
    width,
    height,
    bounds: normalizeRect(bounds, photoSize),
  };
}

export function createCutoutService(isSupported: boolean): CutoutService {
  return {
    isSupported: () => isSupported,
    async cutOutSubjects(uri) {
      if (!isSupported) return [];
      const [{ detectSubjects }, photo] = await Promise.all([
        import('../cutout/detect-subjects'),
        decodePhoto(uri),
      ]);
      const cutouts = await detectSubjects(photo);
      return Promise.all(cutouts.map((cutout) => encodeSubject(cutout, photo)));
    },
  };
}
