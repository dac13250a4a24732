import { sql } from 'drizzle-orm';
import type { Store } from '../src/data/store';
import { encodePhoto } from '../src/photos/encoding';
import { writePhotoFiles } from '../src/photos/files';
import { createPhotoPath } from '../src/photos/paths';
import type { SqlValue } from '../src/services';
import type { Ledger } from './sample/ledger';
import type { Faults } from './services/faults';
import { listStoredFiles } from './services/files';

/** `window.dev`, for scripts that drive the browser entry. */
interface DevApi {
  /** Replaces all data with `collection`, giving each item a sample image. */
  load(collection: Ledger): Promise<void>;
  /** Makes file writes fail, after `allowedWriteCount` more. A photo takes two writes. */
  failWrites(shouldFail: boolean, allowedWriteCount?: number): void;
  denyCamera(isDenied: boolean): void;
  queryRows(statement: string): Promise<SqlValue[][]>;
  /** Lists the paths of all stored files. */
  listFiles(): Promise<string[]>;
  getFileUri(path: string): string;
  deleteFile(path: string): Promise<void>;
  /** Stores a photo without any screen or row: the benchmark's baseline. */
  resizeAndWrite(uri: string): Promise<void>;
}

declare global {
  interface Window {
    dev: DevApi;
  }
}

export function createDevApi(store: Store, storageName: string, faults: Faults): DevApi {
  const { files } = store.services;
  return {
    async load(collection) {
      const { loadCollection } = await import('./sample/load-collection');
      await loadCollection(store, collection);
    },
    failWrites(shouldFail, allowedWriteCount = 0) {
      faults.remainingWrites = shouldFail ? allowedWriteCount : Infinity;
    },
    denyCamera(isDenied) {
      faults.isCameraDenied = isDenied;
    },
    queryRows: (statement) => store.read((db) => db.values<SqlValue[]>(sql.raw(statement))),
    listFiles: () => listStoredFiles(storageName),
    getFileUri: files.getUri,
    deleteFile: files.deleteFile,
    async resizeAndWrite(uri) {
      const encoded = await encodePhoto(store.services, { uri, width: 0, height: 0 });
      await writePhotoFiles(files, createPhotoPath(encoded.format), encoded);
    },
  };
}
