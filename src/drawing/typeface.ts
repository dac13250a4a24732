import { MPLUSRounded1c_700Bold } from '@expo-google-fonts/m-plus-rounded-1c/700Bold';
import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';
import type { FileService } from '../services';
import { useServices } from '../ui/contexts';
import { useFeedback } from '../ui/feedback/feedback-provider';

let pendingTypeface: Promise<SkTypeface> | undefined;
let cachedTypeface: SkTypeface | undefined;

async function readTypeface(files: FileService): Promise<SkTypeface> {
  // For a bundled asset this is a local copy, not a network request.
  const asset = await Asset.fromModule(MPLUSRounded1c_700Bold).downloadAsync();
  const bytes = await files.readBytes(asset.localUri ?? asset.uri);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
  if (!typeface) throw new Error(`Cannot decode the font at ${asset.uri}`);
  return typeface;
}

/** Loads the display typeface, which covers Latin and Japanese, once per process. */
export async function loadTypeface(files: FileService): Promise<SkTypeface> {
  try {
    pendingTypeface ??= readTypeface(files);
    cachedTypeface = await pendingTypeface;
    return cachedTypeface;
  } catch (error) {
    pendingTypeface = undefined;
    throw error;
  }
}

export function useTypeface(): SkTypeface | undefined {
  const { files } = useServices();
  const { showError } = useFeedback();
  const [typeface, setTypeface] = useState(cachedTypeface);
  useEffect(() => {
    loadTypeface(files).then(setTypeface, showError);
  }, [files, showError]);
  return typeface;
}
