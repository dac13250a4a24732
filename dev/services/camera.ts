import { AppError } from '../../src/domain/errors';
import type { CameraService } from '../../src/services';
import type { Faults } from './faults';
import { readImageSize } from './image-size';

function selectFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.capture = 'environment';
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** A file input stands in for the camera. */
export function createCamera(faults: Faults): CameraService {
  return {
    async takePhoto() {
      if (faults.isCameraDenied) throw new AppError('cameraDenied');
      const file = await selectFile();
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      return { uri, ...(await readImageSize({ uri }).catch(() => ({ width: 0, height: 0 }))) };
    },
    // Stands in for the user granting the permission in the system settings.
    async openSystemSettings() {
      faults.isCameraDenied = false;
    },
  };
}
