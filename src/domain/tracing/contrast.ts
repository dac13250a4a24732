/** A change of brightness counts less than a change of hue, because a shadow changes brightness. */
const BRIGHTNESS_DISCOUNT = 0.85;
/** Limits how much more a difference counts between dark pixels than between light ones. */
const DARK_LEVEL = 64;
const MID_LEVEL = 128;

/** Returns the weighted, squared colour difference between two pixels of an RGBA buffer. */
export function measureContrast(data: Uint8Array, pixel: number, otherPixel: number): number {
  const offset = pixel * 4;
  const otherOffset = otherPixel * 4;
  const red = data[offset]! - data[otherOffset]!;
  const green = data[offset + 1]! - data[otherOffset + 1]!;
  const blue = data[offset + 2]! - data[otherOffset + 2]!;
  const sum = red + green + blue;
  const meanGreen = data[offset + 1]! - green / 2;
  const gain = (DARK_LEVEL + MID_LEVEL) / (DARK_LEVEL + meanGreen);
  return (
    gain * gain * (red * red + green * green + blue * blue - (BRIGHTNESS_DISCOUNT * sum * sum) / 3)
  );
}
