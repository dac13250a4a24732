import '@expo/metro-runtime';
import { MPLUSRounded1c_700Bold } from '@expo-google-fonts/m-plus-rounded-1c/700Bold';
import { registerRootComponent } from 'expo';
import { FontDisplay, loadAsync } from 'expo-font';
import { App } from '../src/app';
import { getCollectionTotals } from '../src/data/reset';
import type { Store } from '../src/data/store';
import { clock } from '../src/device/clock';
import { openSqliteConnection } from '../src/device/database';
import { createImageService } from '../src/device/images';
import { photoLibrary } from '../src/device/picker';
import type { Services } from '../src/services';
import { DISPLAY_FONT_FAMILY } from '../src/ui/theme';
import { createDevApi } from './dev-api';
import { createCamera } from './services/camera';
import { createCutoutService } from './services/cutout';
import type { Faults } from './services/faults';
import { createFileService, startStorageWorker } from './services/files';
import { readImageSize } from './services/image-size';
import { sharing } from './services/sharing';
import { loadSkia } from './services/skia';
import { acquireTabLock } from './services/tab-lock';

const searchParams = new URLSearchParams(window.location.search);
const isSample = searchParams.has('sample');
const storageName = isSample ? 'sample' : 'collection';
const faults: Faults = { remainingWrites: Infinity, isCameraDenied: false };

const services: Services = {
  async openDatabase() {
    await acquireTabLock();
    const [connection] = await Promise.all([
      openSqliteConnection(`${storageName}.db`),
      startStorageWorker(),
    ]);
    return connection;
  },
  files: createFileService(storageName, faults),
  // In a browser the manipulator reports a size only after encoding the whole photo as PNG.
  images: createImageService(loadSkia, readImageSize),
  camera: createCamera(faults),
  photoLibrary,
  sharing,
  cutout: createCutoutService(!searchParams.has('no-cutout')),
  clock,
  loadSkia,
};

async function handleReady(store: Store): Promise<void> {
  if (isSample && (await store.read(getCollectionTotals)).seriesCount === 0) {
    const { loadSampleCollection } = await import('./sample/sample-collection');
    await loadSampleCollection(store);
  }
  window.dev = createDevApi(store, storageName, faults);
}

void loadAsync(DISPLAY_FONT_FAMILY, { uri: MPLUSRounded1c_700Bold, display: FontDisplay.SWAP });
registerRootComponent(() => <App services={services} onReady={handleReady} />);
