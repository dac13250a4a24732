import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

export function readAlphaChannel(encodedImage: Uint8Array): Uint8Array {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedImage));
  const pixels = image?.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  image?.dispose();
  if (!(pixels instanceof Uint8Array)) {
    throw new Error(`Cannot decode encodedImage of ${encodedImage.length} bytes`);
  }
  const alphaChannel = new Uint8Array(pixels.length / 4);
  for (let index = 0; index < alphaChannel.length; index += 1) {
    alphaChannel[index] = pixels[index * 4 + 3]!;
  }
  return alphaChannel;
}
