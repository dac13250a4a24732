import type { Size } from '../../src/services';

/** Loading an image element reads the upright size without decoding the pixels. */
export function readImageSize({ uri }: { uri: string }): Promise<Size> {
  const image = new Image();
  return new Promise((resolve, reject) => {
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => reject(new Error('The file at uri is not a supported image'));
    image.src = uri;
  });
}
