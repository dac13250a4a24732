import sharp from 'sharp';

/** A JPEG of `toyCount` coloured discs laid apart on a plain table. */
export function createGroupPhoto(toyCount: number) {
  const columnCount = Math.ceil(Math.sqrt(toyCount));
  const cellSize = 640 / (columnCount + 1);
  const discs = Array.from({ length: toyCount }, (_, index) => {
    const x = cellSize * ((index % columnCount) + 1);
    const y = cellSize * (Math.floor(index / columnCount) + 1);
    return `<circle cx="${x}" cy="${y}" r="${cellSize * 0.28}" fill="hsl(${index * 77}, 75%, 42%)"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="640">
    <rect width="640" height="640" fill="#E8E4DC"/>${discs.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
