import { Skia, type SkImage } from '@shopify/react-native-skia';
import { type PhotoServices, THUMBNAIL_LONG_EDGE } from '../photos/encoding';
import { restoreThumbnail } from '../photos/files';
import { getThumbnailPath } from '../photos/paths';

/** Returns null when the stored file is missing or unreadable. The caller disposes the image. */
export async function loadImage({ files }: PhotoServices, path: string): Promise<SkImage | null> {
  // Skia.Data.fromURI never settles on Android when the read fails.
  const bytes = await files.readBytes(files.getUri(path)).catch(() => null);
  return bytes && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

/** Like `loadImage`, for the photo's thumbnail, which it regenerates when missing. */
async function loadThumbnail(services: PhotoServices, photoPath: string): Promise<SkImage | null> {
  const thumbnail = await loadImage(services, getThumbnailPath(photoPath));
  if (thumbnail) return thumbnail;
  const restoredPath = await restoreThumbnail(services, photoPath);
  return restoredPath === null ? null : loadImage(services, restoredPath);
}

/** Like `loadImage`, for the smaller of the photo's files whose long edge has `minLongEdge` pixels. */
export async function loadPhoto(
  services: PhotoServices,
  photoPath: string,
  minLongEdge: number,
): Promise<SkImage | null> {
  const image = minLongEdge > THUMBNAIL_LONG_EDGE ? await loadImage(services, photoPath) : null;
  return image ?? loadThumbnail(services, photoPath);
}
