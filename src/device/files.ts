import type * as FileSystem from 'expo-file-system';
import { nanoid } from 'nanoid';
import type { FileService } from '../services';
import type { FileSystemEntry, TemporaryFiles } from './temporary-files';

function deleteIfPresent(entry: FileSystemEntry): void {
  if (entry.exists) entry.delete();
}

function writeVerifiedFile(file: FileSystem.File, bytes: Uint8Array): void {
  try {
    file.create({ intermediates: true });
    file.write(bytes);
    if (file.size !== bytes.length) {
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${file.name}`);
    }
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}

export function createFileService(
  { Directory, File, FileMode, Paths }: typeof FileSystem,
  temporaryFiles: TemporaryFiles,
): FileService {
  // The Android backup rules in plugins/android name this directory.
  const storageDirectory = new Directory(Paths.document, 'collection');

  return {
    getUri: (path) => Paths.join(storageDirectory, path),

    hasFile: async (path) => new File(storageDirectory, path).exists,

    async writeFile(path, bytes) {
      // Writes are not atomic, but a move within one volume is.
      const temporaryFile = new File(temporaryFiles.directory, nanoid());
      writeVerifiedFile(temporaryFile, bytes);
      const destination = new File(storageDirectory, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await temporaryFile.move(destination, { overwrite: true });
    },

    deleteFile: async (path) => deleteIfPresent(new File(storageDirectory, path)),

    async deleteAllFiles() {
      deleteIfPresent(storageDirectory);
      temporaryFiles.listEntries().forEach(deleteIfPresent);
    },

    readBytes: async (uri) => new File(uri).bytes(),

    async inspectFile(uri, headerLength) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      try {
        return { byteSize: file.size, header: handle.readBytes(headerLength) };
      } finally {
        handle.close();
      }
    },

    async writeTemporaryFile(fileName, bytes) {
      const file = new File(temporaryFiles.directory, nanoid(), fileName);
      writeVerifiedFile(file, bytes);
      return file.uri;
    },

    async deleteTemporaryFile(uri) {
      // expo-file-system would also delete a stored photo, or an original behind a content:// URI.
      if (temporaryFiles.containsUri(uri)) deleteIfPresent(new File(uri));
    },
  };
}
