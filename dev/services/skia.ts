let skiaPromise: Promise<void> | undefined;

async function loadCanvasKit(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
}

export function loadSkia(): Promise<void> {
  skiaPromise ??= loadCanvasKit();
  return skiaPromise;
}
