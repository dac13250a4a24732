import type * as FileSystem from 'expo-file-system';
import type { PlatformOSType } from 'react-native';

const EXPIRY_MS = 24 * 60 * 60 * 1000;
/** react-native-image-picker names a copy by a UUID, with a prefix on Android. */
const PICKER_FILE_NAME = /^(rn_image_picker_lib_temp_)?[0-9a-f-]{36}\.\w+$/i;

export type FileSystemEntry = FileSystem.File | FileSystem.Directory;

/** The temporary files of the app and of its libraries. */
export interface TemporaryFiles {
  /** Holds shared files and writes in progress. */
  directory: FileSystem.Directory;
  containsUri(uri: string): boolean;
  listEntries(): FileSystemEntry[];
}

function listDirectory(directory: FileSystem.Directory): FileSystemEntry[] {
  return directory.exists ? directory.list() : [];
}

/** On iOS /var links to /private/var, and libraries report either path. */
function normalizeUri(uri: string): string {
  return uri.replace('file:///private/var/', 'file:///var/');
}

export function locateTemporaryFiles(
  { Directory, Paths }: typeof FileSystem,
  platform: PlatformOSType,
): TemporaryFiles {
  const directory = new Directory(Paths.cache, 'temporary');
  // Also holds files that the running app needs, such as its fonts on Android.
  const pickerDirectory =
    platform === 'ios' ? new Directory(Paths.document.parentDirectory, 'tmp') : Paths.cache;

  return {
    directory,
    containsUri: (uri) =>
      [Paths.cache, pickerDirectory].some((parent) =>
        normalizeUri(uri).startsWith(normalizeUri(parent.uri)),
      ),
    listEntries: () => [
      ...listDirectory(directory),
      ...listDirectory(new Directory(Paths.cache, 'ImageManipulator')),
      ...listDirectory(pickerDirectory).filter((entry) => PICKER_FILE_NAME.test(entry.name)),
    ],
  };
}

/**
 * Deletes what no caller can: shared files, the files of a killed process, and the second,
 * unreported copy that Android's picker makes of every photo. Never throws.
 */
export function deleteExpiredFiles(temporaryFiles: TemporaryFiles, currentTime: Date): void {
  try {
    for (const entry of temporaryFiles.listEntries()) {
      const { modificationTime = 0 } = entry.info();
      if (currentTime.getTime() - modificationTime > EXPIRY_MS) entry.delete();
    }
  } catch {
    // The system can purge an entry during the loop. The next start-up retries.
  }
}
