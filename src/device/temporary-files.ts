import { Directory, type File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const EXPIRY_MS = 24 * 60 * 60 * 1000;
/** react-native-image-picker names a copy by a UUID, with a prefix on Android. */
const PICKER_FILE_NAME = /^(rn_image_picker_lib_temp_)?[0-9a-f-]{36}\.\w+$/i;

/** Holds shared files and writes in progress. */
export const temporaryDirectory = new Directory(Paths.cache, 'temporary');

/** Every entry of these directories is temporary. */
const outputDirectories = [temporaryDirectory, new Directory(Paths.cache, 'ImageManipulator')];

/** Also holds files that the running app needs, such as its fonts on Android. */
const pickerDirectory =
  Platform.OS === 'ios' ? new Directory(Paths.document.parentDirectory, 'tmp') : Paths.cache;

function listEntries(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

/** On iOS /var links to /private/var, and libraries report either path. */
function normalizeUri(uri: string): string {
  return uri.replace('file:///private/var/', 'file:///var/');
}

export function isTemporaryUri(uri: string): boolean {
  return [Paths.cache, pickerDirectory].some((directory) =>
    normalizeUri(uri).startsWith(normalizeUri(directory.uri)),
  );
}

export function listTemporaryEntries(): (File | Directory)[] {
  return [
    ...outputDirectories.flatMap(listEntries),
    ...listEntries(pickerDirectory).filter((entry) => PICKER_FILE_NAME.test(entry.name)),
  ];
}

/**
 * Deletes what no caller can: shared files, the files of a killed process, and the second,
 * unreported copy that Android's picker makes of every photo. Never throws.
 */
export function deleteExpiredTemporaryFiles(currentTime: Date): void {
  try {
    for (const entry of listTemporaryEntries()) {
      const { modificationTime = 0 } = entry.info();
      if (currentTime.getTime() - modificationTime > EXPIRY_MS) entry.delete();
    }
  } catch {
    // The system can purge an entry during the loop. The next start-up retries.
  }
}
