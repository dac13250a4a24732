import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { AppError } from '../domain/errors';
import type { PhotoLibraryService, SourcePhoto } from '../services';

// `maxWidth` and `quality` stay unset: with either, the picker decodes at full size before the
// pixel limit is checked.
export const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // On iOS the system converts HEIC. On Android the picker would convert it at full size, and
  // never resolve after an OutOfMemoryError, so the manipulator decodes it instead.
  assetRepresentationMode: Platform.OS === 'android' ? 'current' : 'compatible',
};

/** The picker resolves on failure too, with `errorCode` set. */
export function toSourcePhotos({
  errorCode,
  errorMessage,
  assets = [],
}: ImagePickerResponse): SourcePhoto[] {
  if (errorCode === 'camera_unavailable') throw new AppError('cameraUnavailable');
  if (errorCode) throw new AppError('pickerFailed', { cause: errorMessage });
  return assets.map(({ uri = '', width = 0, height = 0 }) => ({ uri, width, height }));
}

export const photoLibrary: PhotoLibraryService = {
  async pickPhotos(selectionLimit) {
    return toSourcePhotos(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit }));
  },
};
