// Must precede nanoid, which needs crypto.getRandomValues.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import * as FileSystem from 'expo-file-system';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from './src/app';
import { camera } from './src/device/camera';
import { clock } from './src/device/clock';
import { createCutoutService } from './src/device/cutout';
import { openSqliteConnection } from './src/device/database';
import { createFileService } from './src/device/files';
import { createImageService } from './src/device/images';
import { photoLibrary } from './src/device/picker';
import { createSharingService } from './src/device/sharing';
import { deleteExpiredFiles, locateTemporaryFiles } from './src/device/temporary-files';
import type { Services } from './src/services';

// Skia is linked into the native binary.
const loadSkia = (): Promise<void> => Promise.resolve();

const temporaryFiles = locateTemporaryFiles(FileSystem, Platform.OS);
const files = createFileService(FileSystem, temporaryFiles);

const services: Services = {
  openDatabase: () => openSqliteConnection('collection.db'),
  files,
  images: createImageService(loadSkia),
  camera,
  photoLibrary,
  sharing: createSharingService(files),
  cutout: createCutoutService(temporaryFiles.directory.uri),
  clock,
  loadSkia,
};

function scheduleCleanup(): void {
  requestIdleCallback(() => deleteExpiredFiles(temporaryFiles, clock.getCurrentTime()));
}

registerRootComponent(() => createElement(App, { services, onReady: scheduleCleanup }));
