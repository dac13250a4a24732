import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { ImageEditor, ImageService, Services } from '../services';
import { listResizeSteps } from './resize-steps';

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function openImage(uri: string): Promise<ImageEditor> {
  const context = ImageManipulator.manipulate(uri);
  // Only decoding gives the upright size: Android's picker swaps it for EXIF orientations 5 and 7.
  const original = await context.renderAsync().catch((error: unknown) => {
    context.release();
    throw error;
  });
  const originalSize = { width: original.width, height: original.height };
  let currentSize = originalSize;
  return {
    originalSize,
    rotate(degrees) {
      context.rotate(degrees);
      if (degrees % 180 !== 0) {
        currentSize = { width: currentSize.height, height: currentSize.width };
      }
    },
    resize(size) {
      // Android scales bilinearly, which skips pixels and aliases below half size.
      const steps = Platform.OS === 'android' ? listResizeSteps(currentSize, size) : [size];
      for (const step of steps) context.resize(step);
      currentSize = size;
    },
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
