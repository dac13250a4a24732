import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileService, SharingService } from '../services';

const UNIFORM_TYPE_IDENTIFIERS = {
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
};

export function createSharingService(files: FileService): SharingService {
  return {
    async shareFile({ fileName, mimeType, bytes }) {
      // The file outlives this call, because the receiving app may read it after the sheet closes.
      const uri = await files.writeTemporaryFile(fileName, bytes);
      await shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
    },
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
