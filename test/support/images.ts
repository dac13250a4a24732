import sharp from 'sharp';

export const QUADRANT_COLORS = ['red', 'green', 'blue', 'yellow'];

/** An image with a different colour in each quadrant, so that any rotation or mirroring shows. */
export function createQuadrantImage(width = 320, height = 240) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 2 2" preserveAspectRatio="none" shape-rendering="crispEdges">
    <path d="M0 0h1v1H0z" fill="#f00"/><path d="M1 0h1v1H1z" fill="#0f0"/>
    <path d="M0 1h1v1H0z" fill="#00f"/><path d="M1 1h1v1H1z" fill="#ff0"/></svg>`;
  return sharp(Buffer.from(svg));
}

export function createTransparentImage(size = 200) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="0 0 2 2"><circle cx="1" cy="1" r="1" fill="#f0f"/></svg>`;
  return sharp(Buffer.from(svg));
}

/** Returns the colour names at the quadrant centres, in reading order. */
export async function readQuadrantColors(image: Uint8Array) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const namesByChannels = { '100': 'red', '010': 'green', '001': 'blue', '110': 'yellow' };
  return [
    [1, 1],
    [3, 1],
    [1, 3],
    [3, 3],
  ].map(([column, row]) => {
    const offset =
      3 *
      (Math.floor((info.height * row) / 4) * info.width + Math.floor((info.width * column) / 4));
    return namesByChannels[
      [...data.subarray(offset, offset + 3)].map((value) => value >> 7).join('')
    ];
  });
}
