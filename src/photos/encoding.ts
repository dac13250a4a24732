import pLimit from 'p-limit';
import { AppError } from '../domain/errors';
import { limitLongEdge } from '../domain/geometry';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '../domain/limits';
import type { ImageEditor, ImageFormat, Services, SourcePhoto } from '../services';

export type PhotoServices = Pick<Services, 'files' | 'images'>;

export interface EncodedPhoto {
  format: ImageFormat;
  photo: Uint8Array;
  thumbnail: Uint8Array;
}

export interface EncodeOptions {
  /** Clockwise rotation, from 0 to 3. */
  quarterTurns?: number;
  /** Aborting rejects a photo that is still waiting to be decoded. */
  signal?: AbortSignal;
}

export const PHOTO_LONG_EDGE = 1600;
export const THUMBNAIL_LONG_EDGE = 480;
const JPEG_QUALITY = 0.85;
// Resampling can leave an opaque pixel slightly below 255.
const MIN_OPAQUE_ALPHA = 250;
// The signatures of JPEG and HEIC, the camera formats, which have no transparent pixels.
const OPAQUE_FORMAT_HEADER = /^(\xff\xd8\xff|[^]{4}ftypheic)/;
const HEADER_LENGTH = 12;
const FILE_TRAILERS: Record<ImageFormat, number[]> = {
  jpg: [0xff, 0xd9],
  png: [0xae, 0x42, 0x60, 0x82],
};

// A 48-megapixel photo decodes to 190 MB, so the process decodes one image at a time.
const enqueueDecoding = pLimit(1);

function throwUnreadable(cause: unknown): never {
  throw new AppError('photoUnreadable', { cause });
}

function editImage<Result>(
  { images }: PhotoServices,
  { uri, signal }: { uri: string; signal?: AbortSignal },
  edit: (editor: ImageEditor) => Promise<Result>,
): Promise<Result> {
  return enqueueDecoding(async () => {
    if (signal?.aborted) throw new Error('signal was aborted before decoding');
    const editor = await images.openImage(uri).catch(throwUnreadable);
    try {
      return await edit(editor);
    } finally {
      editor.release();
    }
  });
}

async function encodeImage(
  { files }: PhotoServices,
  editor: ImageEditor,
  format: ImageFormat,
): Promise<Uint8Array> {
  const uri = await editor.encode(format, JPEG_QUALITY);
  const bytes = await files.readBytes(uri).finally(() => files.deleteTemporaryFile(uri));
  // On Android the encoder reports success even when a full disk truncates its output.
  const trailer = FILE_TRAILERS[format];
  if (bytes.subarray(-trailer.length).join() !== trailer.join()) {
    throw new Error(`Encoded ${format} file is truncated at ${bytes.length} bytes`);
  }
  return bytes;
}

/** Returns null when every pixel is opaque. */
async function encodeIfTransparent(
  services: PhotoServices,
  editor: ImageEditor,
): Promise<Uint8Array | null> {
  const png = await encodeImage(services, editor, 'png');
  const alphaChannel = await services.images.readAlphaChannel(png);
  return alphaChannel.some((alpha) => alpha < MIN_OPAQUE_ALPHA) ? png : null;
}

/** Converts `source` to its stored form. */
export async function encodePhoto(
  services: PhotoServices,
  source: SourcePhoto,
  { quarterTurns = 0, signal }: EncodeOptions = {},
): Promise<EncodedPhoto> {
  const { byteSize, header } = await services.files
    .inspectFile(source.uri, HEADER_LENGTH)
    .catch(throwUnreadable);
  if (byteSize > MAX_PHOTO_BYTES || source.width * source.height > MAX_PHOTO_PIXELS) {
    throw new AppError('photoTooLarge');
  }

  return editImage(services, { uri: source.uri, signal }, async (editor) => {
    let size = limitLongEdge(editor.originalSize, PHOTO_LONG_EDGE);
    editor.resize(size);
    if (quarterTurns !== 0) editor.rotate(quarterTurns * 90);
    if (quarterTurns % 2 === 1) size = { width: size.height, height: size.width };

    const isOpaque = OPAQUE_FORMAT_HEADER.test(String.fromCharCode(...header));
    const cutout = isOpaque ? null : await encodeIfTransparent(services, editor);
    const format = cutout ? 'png' : 'jpg';
    const photo = cutout ?? (await encodeImage(services, editor, format));

    editor.resize(limitLongEdge(size, THUMBNAIL_LONG_EDGE));
    return { format, photo, thumbnail: await encodeImage(services, editor, format) };
  });
}

export function encodeThumbnail(
  services: PhotoServices,
  uri: string,
  format: ImageFormat,
): Promise<Uint8Array> {
  return editImage(services, { uri }, (editor) => {
    editor.resize(limitLongEdge(editor.originalSize, THUMBNAIL_LONG_EDGE));
    return encodeImage(services, editor, format);
  });
}
