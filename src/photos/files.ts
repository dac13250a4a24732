import type { FileService } from '../services';
import { type EncodedPhoto, encodeThumbnail, type PhotoServices } from './encoding';
import { getThumbnailPath, isCutoutPath } from './paths';

export async function writePhotoFiles(
  files: FileService,
  photoPath: string,
  encoded: EncodedPhoto,
): Promise<void> {
  await files.writeFile(photoPath, encoded.photo);
  await files.writeFile(getThumbnailPath(photoPath), encoded.thumbnail);
}

export async function deletePhotoFiles(files: FileService, photoPath: string): Promise<void> {
  await files.deleteFile(getThumbnailPath(photoPath));
  await files.deleteFile(photoPath);
}

/**
 * Regenerates a thumbnail that failed to load and returns the path to display: the thumbnail,
 * `photoPath` when the thumbnail cannot be written, or null when the photo is missing too.
 */
export async function restoreThumbnail(
  services: PhotoServices,
  photoPath: string,
): Promise<string | null> {
  const { files } = services;
  if (!(await files.hasFile(photoPath))) return null;
  try {
    const format = isCutoutPath(photoPath) ? 'png' : 'jpg';
    const thumbnail = await encodeThumbnail(services, files.getUri(photoPath), format);
    await files.writeFile(getThumbnailPath(photoPath), thumbnail);
    return getThumbnailPath(photoPath);
  } catch {
    return photoPath;
  }
}
