import { AppError } from '../../src/domain/errors';
import type { CameraService, SourcePhoto } from '../../src/services';
import type { Faults } from './faults';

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

/** Loading an image element parses the header without decoding the pixels. */
function toSourcePhoto(file: File): Promise<SourcePhoto> {
  const image = new Image();
  return new Promise((resolve) => {
    image.onload = image.onerror = () =>
      resolve({ uri: image.src, width: image.naturalWidth, height: image.naturalHeight });
    image.src = URL.createObjectURL(file);
  });
}

/** A file input stands in for the camera. */
export function createCamera(faults: Faults): CameraService {
  return {
    async takePhoto() {
      if (faults.isCameraDenied) throw new AppError('cameraDenied');
      const file = await selectFile();
      return file ? toSourcePhoto(file) : null;
    },
    // Stands in for the user granting the permission in the system settings.
    async openSystemSettings() {
      faults.isCameraDenied = false;
    },
  };
}
