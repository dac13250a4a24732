/** The platform services that an entry point passes to the app. */
export interface Services {
  openDatabase(): Promise<SqlConnection>;
  files: FileService;
  images: ImageService;
  camera: CameraService;
  photoLibrary: PhotoLibraryService;
  sharing: SharingService;
  cutout: CutoutService;
  clock: Clock;
  /** Resolves once modules that import Skia may be evaluated. */
  loadSkia(): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** A `path` is relative to the app's storage directory. A `uri` is absolute and is never stored. */
export interface FileService {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Atomic: after a failure, no partial file exists at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes every stored and temporary file. */
  deleteAllFiles(): Promise<void>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Reads the size and the first `headerLength` bytes without loading the file. */
  inspectFile(uri: string, headerLength: number): Promise<{ byteSize: number; header: Uint8Array }>;
  /** Returns a unique URI, even for a repeated `fileName`. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Does nothing when `uri` does not exist or is not a temporary file. */
  deleteTemporaryFile(uri: string): Promise<void>;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the top-left corner. */
export interface Rect extends Point, Size {}

export type ImageFormat = 'jpg' | 'png';

/** A decoded, upright image. Transformations accumulate. */
export interface ImageEditor {
  originalSize: Size;
  rotate(degrees: number): void;
  resize(size: Size): void;
  /** Writes the current pixels, without metadata, to a temporary file and returns its URI. */
  encode(format: ImageFormat, quality: number): Promise<string>;
  release(): void;
}

export interface ImageService {
  /** Rejects when the file at `uri` cannot be decoded. */
  openImage(uri: string): Promise<ImageEditor>;
  /** Decodes `encodedImage` to one alpha byte per pixel. */
  readAlphaChannel(encodedImage: Uint8Array): Promise<Uint8Array>;
  clearCaches(): Promise<void>;
}

/** An image in a temporary file. The size is the picker's claim, and 0 when unknown. */
export interface SourcePhoto extends Size {
  uri: string;
}

export interface CameraService {
  /** Resolves to null on cancel. Rejects with `AppError('cameraDenied')` without permission. */
  takePhoto(): Promise<SourcePhoto | null>;
  openSystemSettings(): Promise<void>;
}

export interface PhotoLibraryService {
  /** Resolves to [] on cancel. Some pickers return more than `selectionLimit` photos. */
  pickPhotos(selectionLimit: number): Promise<SourcePhoto[]>;
}

/** One toy cut out of a photo, as a transparent PNG in a temporary file. */
export interface Subject extends SourcePhoto {
  /** The part of the photo that the PNG covers, as fractions (0 to 1) of the photo's size. */
  bounds: Rect;
}

export interface CutoutService {
  isSupported(): boolean;
  /** `uri` must be an upright photo. Resolves to [] when unsupported or when nothing is found. */
  cutOutSubjects(uri: string): Promise<Subject[]>;
}

interface SharedFile {
  fileName: string;
  mimeType: 'image/png' | 'text/csv';
  bytes: Uint8Array;
}

export interface SharingService {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Clock {
  getCurrentTime(): Date;
}
