import { Linking, Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { AppError } from '../domain/errors';
import type { CameraService } from '../services';
import { PICKER_OPTIONS, toSourcePhotos } from './picker';

export const camera: CameraService = {
  async takePhoto() {
    // Without permission the iOS picker opens a black preview. Android's intent needs no permission.
    if (Platform.OS === 'ios') {
      const status = await request(PERMISSIONS.IOS.CAMERA);
      if (status === RESULTS.UNAVAILABLE) throw new AppError('cameraUnavailable');
      if (status !== RESULTS.GRANTED) throw new AppError('cameraDenied');
    }
    const response = await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' });
    const [photo] = toSourcePhotos(response);
    return photo ?? null;
  },
  openSystemSettings: () => Linking.openSettings(),
};
