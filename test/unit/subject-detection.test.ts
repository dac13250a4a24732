import sharp from 'sharp';
import { expect, test } from 'vitest';
import { detectSubjects } from '../../dev/cutout/detect-subjects';

const WIDTH = 800;
const HEIGHT = 600;

async function renderPhoto(shapes, surfaceColor = '#e8e2d6') {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${surfaceColor}"/>${shapes}</svg>`;
  const data = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
  return { data, width: WIDTH, height: HEIGHT };
}

function drawDiscs(count) {
  return Array.from({ length: count }, (_, index) => {
    const x = 100 + (index % 5) * 150;
    const y = 70 + Math.floor(index / 5) * 115;
    return `<circle cx="${x}" cy="${y}" r="${20 + index}" fill="hsl(${index * 47}, 70%, 50%)"/>`;
  }).join('');
}

test.each([0, 3, 25])('finds %i discs on a plain surface', async (count) => {
  expect(detectSubjects(await renderPhoto(drawDiscs(count)))).toHaveLength(count);
});
