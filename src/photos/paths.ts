import { customAlphabet } from 'nanoid';
import type { ImageFormat } from '../services';

// Lower case only, so that names stay distinct on a case-insensitive file system.
const createFileName = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 20);

/** A path is never reused, because image caches are keyed by URI. */
export function createPhotoPath(format: ImageFormat): string {
  return `photos/${createFileName()}.${format}`;
}

export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/^photos\//, 'thumbnails/');
}

/** Only images with transparent pixels are stored as PNG. */
export function isCutoutPath(photoPath: string): boolean {
  return photoPath.endsWith('.png');
}
