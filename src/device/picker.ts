import {
  type ImagePickerResponse,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { AppError } from '../domain/errors';
import type { PhotoLibraryService, SourcePhoto } from '../services';

// `maxWidth` stays unset: the picker decodes at full size to resize, which the pixel limit prevents.
export const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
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
