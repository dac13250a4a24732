import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { detectSubjects } from '../../dev/cutout/detect-subjects';

const WIDTH = 480;
const HEIGHT = 360;
const RED_DISC = '<circle cx="240" cy="180" r="60" fill="rgb(200, 30, 40)"/>';
const RED_DISC_AREA = Math.PI * 60 ** 2;
const SHADOW = '<ellipse cx="270" cy="215" rx="85" ry="50" opacity="0.45" filter="url(#blur)"/>';
const VIGNETTE = '<rect width="100%" height="100%" fill="url(#vignette)"/>';
const TEXTURE = '<rect width="100%" height="100%" opacity="0.4" filter="url(#texture)"/>';

async function detectShapes(shapes, surfaceColor = '#e8e2d6') {
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">
    <filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="8"/></filter>
    <filter id="texture">
      <feTurbulence baseFrequency="0.02 0.5"/><feColorMatrix type="saturate" values="0"/>
    </filter>
    <radialGradient id="vignette" cx="0.3" r="0.9">
      <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.6"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="${surfaceColor}"/>${shapes}</svg>`;
  const data = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
  return detectSubjects({ data, width: WIDTH, height: HEIGHT });
}

function drawDiscs(count) {
  return Array.from({ length: count }, (_, index) => {
    const x = 60 + (index % 5) * 90;
    const y = 40 + Math.floor(index / 5) * 70;
    return `<circle cx="${x}" cy="${y}" r="${12 + index / 2}" fill="hsl(${index * 47}, 70%, 50%)"/>`;
  }).join('');
}

function listPixels({ pixels }) {
  return Array.from({ length: pixels.length / 4 }, (_, index) => {
    const [red, green, blue, alpha] = pixels.subarray(index * 4, index * 4 + 4);
    return { red, green, blue, alpha };
  });
}

function getOpaqueArea(cutout) {
  return listPixels(cutout).reduce((sum, { alpha }) => sum + alpha / 255, 0);
}

function getAlphaAt({ bounds, pixels }, photoX, photoY) {
  return pixels[((photoY - bounds.y) * bounds.width + photoX - bounds.x) * 4 + 3];
}

describe('finding subjects', { timeout: 30_000 }, () => {
  test.each([0, 3, 25])('finds %i discs on a plain surface', async (count) => {
    expect(await detectShapes(drawDiscs(count))).toHaveLength(count);
  });

  test.each([
    ['a shadow', SHADOW],
    ['uneven light', VIGNETTE],
    ['texture', TEXTURE],
    ['a speck', '<circle cx="240" cy="180" r="2"/>'],
    ['the floor beyond the table', '<path d="M0 300 L480 260 V360 H0Z" fill="#345"/>'],
  ])('ignores %s', async (_, distraction) => {
    expect(await detectShapes(distraction + drawDiscs(3))).toHaveLength(3);
  });

  test.each([
    ['a grey object on a grey surface', '<circle cx="240" cy="180" r="50" fill="#999"/>', '#ccc'],
    ['a white object on a light surface', '<circle cx="240" cy="180" r="50" fill="#fff"/>', '#ddd'],
    ['an object on a black surface', RED_DISC, '#000'],
    ['an object cut by the frame', '<circle cx="20" cy="180" r="60" fill="teal"/>', '#ccc'],
    [
      'an object that fills most of the frame',
      '<ellipse cx="240" cy="180" rx="220" ry="165" fill="teal"/>',
      '#ccc',
    ],
  ])('finds %s', async (_, shape, surfaceColor) => {
    expect(await detectShapes(shape, surfaceColor)).toHaveLength(1);
  });

  test('separates two objects that a shadow joins', async () => {
    const blueDisc = '<circle cx="370" cy="220" r="45" fill="royalblue"/>';
    expect(await detectShapes(SHADOW + RED_DISC + blueDisc)).toHaveLength(2);
  });

  test.each([
    [1, 1],
    [2000, 1],
    [3, 700],
  ])('finds nothing in a blank %i × %i photo', async (width, height) => {
    const data = new Uint8Array(width * height * 4).fill(255);
    expect(await detectSubjects({ data, width, height })).toEqual([]);
  });
});

describe('a cut-out', { timeout: 30_000 }, () => {
  test('lines up with the photo at its bounds', async () => {
    const [cutout] = await detectShapes(RED_DISC);
    expect([178, 183, 296, 301].map((x) => getAlphaAt(cutout, x, 180))).toEqual([0, 255, 255, 0]);
    expect([118, 123, 236, 241].map((y) => getAlphaAt(cutout, 240, y))).toEqual([0, 255, 255, 0]);
  });

  test('excludes the shadow', async () => {
    const [cutout] = await detectShapes(SHADOW + RED_DISC);
    expect(getOpaqueArea(cutout) / RED_DISC_AREA).toBeCloseTo(1, 1);
  });

  test('has an antialiased edge', async () => {
    const [cutout] = await detectShapes(RED_DISC);
    const translucentPixels = listPixels(cutout).filter(({ alpha }) => alpha > 0 && alpha < 255);
    expect(translucentPixels.length).toBeGreaterThan(2 * Math.PI * 60);
  });

  test("has no fringe of the surface's colour", async () => {
    const [cutout] = await detectShapes(RED_DISC, 'rgb(30, 220, 40)');
    expect(listPixels(cutout).filter(({ green, alpha }) => alpha > 0 && green > 60)).toEqual([]);
  });

  test('keeps a white detail on a light surface', async () => {
    const eye = '<circle cx="240" cy="180" r="12" fill="#fff"/>';
    const [cutout] = await detectShapes(RED_DISC + eye, '#eee');
    expect(getAlphaAt(cutout, 240, 180)).toBe(255);
  });

  test('keeps a thin part of another colour', async () => {
    const antenna = '<rect x="238" y="50" width="4" height="80" fill="#222"/>';
    const [cutout] = await detectShapes(antenna + RED_DISC);
    expect(getAlphaAt(cutout, 240, 60)).toBeGreaterThan(200);
  });

  test('is transparent inside a ring', async () => {
    const ring = '<circle cx="240" cy="180" r="60" fill="none" stroke="teal" stroke-width="30"/>';
    const [cutout] = await detectShapes(ring);
    expect(getAlphaAt(cutout, 240, 180)).toBe(0);
  });
});
