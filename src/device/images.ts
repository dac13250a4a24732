import { Image } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { ImageEditor, ImageService, Services, Size } from '../services';
import { listResizeSteps } from './resize-steps';

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Resolves to the upright size of an image, or rejects when it is unreadable. */
type SizeReader = (image: { uri: string; context: ImageManipulatorContext }) => Promise<Size>;

// The picker's size is not used, because on Android it is swapped for EXIF orientations 5 and 7.
const readDecodedSize: SizeReader = async ({ context }) => {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
};

async function openImage(uri: string, readSize: SizeReader): Promise<ImageEditor> {
  const context = ImageManipulator.manipulate(uri);
  const originalSize = await readSize({ uri, context }).catch((error: unknown) => {
    context.release();
    throw error;
  });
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
    release: () => context.release(),
  };
}

export function createImageService(
  loadSkia: Services['loadSkia'],
  readSize = readDecodedSize,
): ImageService {
  return {
    openImage: (uri) => openImage(uri, readSize),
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
