import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageEditor, ImageService, Services } from '../services';

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function openImage(uri: string): Promise<ImageEditor> {
  const context = ImageManipulator.manipulate(uri);
  // Only decoding gives the upright size: Android's picker swaps it for EXIF orientations 5 and 7.
  const original = await context.renderAsync().catch((error: unknown) => {
    context.release();
    throw error;
  });
  return {
    originalSize: { width: original.width, height: original.height },
    rotate: (degrees) => context.rotate(degrees),
    resize: (size) => context.resize(size),
    async encode(format, quality) {
      const image = await context.renderAsync();
      try {
        return (await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality })).uri;
      } finally {
        image.release();
      }
    },
    release() {
      original.release();
      context.release();
    },
  };
}

export function createImageService(loadSkia: Services['loadSkia']): ImageService {
  return {
    openImage,
    async readAlphaChannel(encodedImage) {
      await loadSkia();
      const { readAlphaChannel } = await import('./alpha-channel');
      return readAlphaChannel(encodedImage);
    },
    async clearCaches() {
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
    },
  };
}
