import sharp from 'sharp';
import { type AppDriver, expect } from './app';
import { BAKERY_LEDGER } from './ledger';

export const MELON_PAN_POSE = { x: 0.3, y: 0.4, scale: 1, rotation: 0 };
const TOAST_POSE = { x: 0.7, y: 0.7, scale: 1, rotation: 0 };

/** The shelf "Favourites", with Melon Pan behind Toast. */
export function createShelfLedger(melonPanOverrides = {}) {
  const shelfId = 'shelf';
  return {
    ...BAKERY_LEDGER,
    shelves: [
      {
        id: shelfId,
        name: 'Favourites',
        backgroundKind: 'preset',
        backgroundRef: 'wood',
        updatedAt: '2026-01-01T00:00:00.000Z',
      },
    ],
    placements: [
      { id: 'melon-pan', shelfId, itemId: 'i1', z: 0, ...MELON_PAN_POSE, ...melonPanOverrides },
      { id: 'toast', shelfId, itemId: 'i2', z: 1, ...TOAST_POSE },
    ],
  };
}

/** Opens "Favourites" from Home and waits until its toys are drawn. */
export async function openShelf(app: AppDriver) {
  await app.pressButtons('Shelves', /Favourites/);
  await expect(app.page.getByTestId('placements')).toHaveAttribute('aria-busy', 'false');
}

export async function loadShelf(app: AppDriver, melonPanOverrides = {}) {
  await app.loadLedger(createShelfLedger(melonPanOverrides));
  await openShelf(app);
}

export function getPlacement(app: AppDriver, name: string) {
  return app.page.getByTestId('placement').and(app.page.getByLabel(name));
}

export function getCanvas(app: AppDriver) {
  return app.page.getByTestId('shelf-canvas').filter({ visible: true });
}

export async function measureCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the placement's centre and width on screen, as fractions of the canvas. */
export async function measurePlacement(app: AppDriver, name: string) {
  const { x, y, width, height } = await getPlacement(app, name).boundingBox();
  const canvas = await getCanvas(app).boundingBox();
  return {
    x: (x + width / 2 - canvas.x) / canvas.width,
    y: (y + height / 2 - canvas.y) / canvas.height,
    width: width / canvas.width,
  };
}

/** Like `measurePlacement`, for the magenta pixels of `image`. No preset uses that colour. */
export async function measureMagentaArea(image: Buffer) {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < info.width * info.height; index += 1) {
    if (data[3 * index] < 220 || data[3 * index + 1] > 70 || data[3 * index + 2] < 220) continue;
    const x = index % info.width;
    const y = Math.floor(index / info.width);
    [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
  }
  return {
    x: (left + right) / 2 / info.width,
    y: (top + bottom) / 2 / info.height,
    width: (right - left) / info.width,
  };
}

/** Matches an object whose numbers are within `tolerance` of those in `expected`. */
export function matchApproximately(expected: Record<string, number>, tolerance = 0.01) {
  const precision = -Math.log10(2 * tolerance);
  const entries = Object.entries(expected).map(([key, value]) => [
    key,
    expect.closeTo(value, precision),
  ]);
  return expect.objectContaining(Object.fromEntries(entries));
}
