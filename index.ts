// Must precede nanoid, which needs crypto.getRandomValues.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app';
import { camera } from './src/device/camera';
import { clock } from './src/device/clock';
import { cutout } from './src/device/cutout';
import { openSqliteConnection } from './src/device/database';
import { files } from './src/device/files';
import { createImageService } from './src/device/images';
import { photoLibrary } from './src/device/picker';
import { sharing } from './src/device/sharing';
import { deleteExpiredTemporaryFiles } from './src/device/temporary-files';
import type { Services } from './src/services';

// Skia is linked into the native binary.
const loadSkia = (): Promise<void> => Promise.resolve();

const services: Services = {
  openDatabase: () => openSqliteConnection('collection.db'),
  files,
  images: createImageService(loadSkia),
  camera,
  photoLibrary,
  sharing,
  cutout,
  clock,
  loadSkia,
};

function scheduleCleanup(): void {
  requestIdleCallback(() => deleteExpiredTemporaryFiles(clock.getCurrentTime()));
}

registerRootComponent(() => createElement(App, { services, onReady: scheduleCleanup }));
