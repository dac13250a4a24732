import { Skia } from '@shopify/react-native-skia';
import { readRgbaImage } from '../drawing/pixels';

export function readAlphaChannel(encodedImage: Uint8Array): Uint8Array {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedImage));
  if (!image) throw new Error(`Cannot decode encodedImage of ${encodedImage.length} bytes`);
  const { data } = readRgbaImage(image);
  image.dispose();
  const alphaChannel = new Uint8Array(data.length / 4);
  for (let index = 0; index < alphaChannel.length; index += 1) {
    alphaChannel[index] = data[index * 4 + 3]!;
  }
  return alphaChannel;
}
