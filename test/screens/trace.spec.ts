import sharp from 'sharp';
import { createTouchDispatcher } from '../../scripts/touch';
import { expect, test } from '../support/app';
import { createGroupPhoto } from '../support/group-photo';
import { createLedger } from '../support/ledger';
import { setItemPhoto } from '../support/stored-photo';
import { SMALL_VIEWPORT } from '../support/viewport';

test.use({ viewport: SMALL_VIEWPORT });

const PHOTO_PATH = 'photos/disc.jpg';
const PHOTO_SIZE = 640;
const CANVAS_PADDING = 16;
// Where createGroupPhoto draws its discs.
const SINGLE_DISC = { x: 320, y: 320, radius: 90 };
const DISC_PAIR = [
  { x: 213, y: 213, radius: 60 },
  { x: 427, y: 213, radius: 60 },
];

/** Converts photo pixels to page coordinates, for a photo that is not zoomed. */
async function toPagePoints(page, photoPoints) {
  const canvas = page.getByRole('img', { name: 'Photo to trace' });
  await canvas.hover();
  const box = await canvas.boundingBox();
  const scale = (Math.min(box.width, box.height) - 2 * CANVAS_PADDING) / PHOTO_SIZE;
  return photoPoints.map(([x, y]) => ({
    x: box.x + box.width / 2 + (x - PHOTO_SIZE / 2) * scale,
    y: box.y + box.height / 2 + (y - PHOTO_SIZE / 2) * scale,
  }));
}

async function dragThrough(page, ...photoPoints) {
  const [start, ...rest] = await toPagePoints(page, photoPoints);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y);
  await page.mouse.up();
}

function drawLoop(page, { x, y, radius }) {
  const angles = Array.from({ length: 6 }, (_, index) => (index * Math.PI) / 3);
  const points = angles.map((angle) => [
    x + 1.45 * radius * Math.cos(angle),
    y + 1.45 * radius * Math.sin(angle),
  ]);
  return dragThrough(page, ...points);
}

async function openItem(app) {
  await app.loadLedger(createLedger([{ name: 'Discs', pullCounts: { Red: 1 } }]));
  await setItemPhoto(app, 'Red', PHOTO_PATH, await createGroupPhoto(1));
  await app.pressButtons(/Discs/, /Red/);
}

async function traceItem(app) {
  await openItem(app);
  await app.pressButtons('Trace a toy');
  await drawLoop(app.page, SINGLE_DISC);
  await expect(app.getText(/^Traced!/)).toBeVisible();
}

async function saveCutout(app) {
  await app.saveForm();
  const [photo] = await app.readItemPhotos();
  const { data, info } = await sharp(photo)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const getAlpha = (x, y) =>
    data[(Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 4 + 3];
  const pixels = Array.from({ length: data.length / 4 }, (_, index) =>
    data.subarray(index * 4, index * 4 + 4),
  );
  return { width: info.width, height: info.height, pixels, getAlpha };
}

test('a loop adds a tightly cropped cut-out with a clean edge to the photos', async ({ app }) => {
  await traceItem(app);
  const { width, height, pixels, getAlpha } = await saveCutout(app);

  expect(await app.listFiles()).toContain(PHOTO_PATH);
  expect([getAlpha(0, 0), getAlpha(0.5, 0.5)]).toEqual([0, 255]);
  for (const length of [width, height]) expect(length).toBeCloseTo(2 * SINGLE_DISC.radius, -1);
  const edgePixels = pixels.filter(([, , , alpha]) => alpha > 32 && alpha < 255);
  expect(edgePixels.length).toBeGreaterThan(300);
  // The green channel is 27 on the disc and 228 on the table.
  expect(Math.max(...edgePixels.map(([, green]) => green))).toBeLessThan(50);
});

test('brushes change the cut-out, and Undo reverts the last stroke', async ({ app, page }) => {
  await traceItem(app);
  await app.pressButtons('Keep');
  await dragThrough(page, [380, 320], [440, 320], [500, 320]);
  await app.pressButtons('Erase');
  await dragThrough(page, [290, 320]);
  await dragThrough(page, [375, 320]);
  await app.pressButtons('Undo');

  const { getAlpha } = await saveCutout(app);
  expect({
    erased: getAlpha(0.2, 0.5),
    restored: getAlpha(0.5, 0.5),
    kept: getAlpha(0.9, 0.5),
    besideKept: getAlpha(0.9, 0.3),
  }).toEqual({ erased: 0, restored: 255, kept: 255, besideKept: 0 });
});

test('a brush lands under the pointer after zooming and moving', async ({ app, page }) => {
  await traceItem(app);
  await app.pressButtons('Zoom in');
  await app.pressButtons('Move');
  await dragThrough(page, [320, 320], [322, 320], [420, 320]);
  await app.pressButtons('Erase');
  await dragThrough(page, [320, 320]);

  const { getAlpha } = await saveCutout(app);
  expect([getAlpha(0.22, 0.5), getAlpha(0.5, 0.5)]).toEqual([0, 255]);
});

test('a pinch zooms and draws nothing', async ({ app, page }) => {
  await openItem(app);
  await app.pressButtons('Trace a toy');
  await app.pressButtons('Keep');
  const [{ x, y }] = await toPagePoints(page, [[320, 320]]);
  const dispatchTouch = await createTouchDispatcher(page);
  const getFingers = (distance) => [
    { x: x - distance, y },
    { x: x + distance, y },
  ];
  await dispatchTouch('touchStart', ...getFingers(20));
  for (const distance of [60, 100]) await dispatchTouch('touchMove', ...getFingers(distance));
  await dispatchTouch('touchEnd');

  await expect(app.getButton('Zoom out')).toBeEnabled();
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('closing after a loop asks before discarding', async ({ app }) => {
  await traceItem(app);
  await app.pressButtons('Close');
  await app.pressDialogButton('Discard');
  await expect(app.getButton('Edit item')).toBeVisible();
  expect(await app.queryRows('select is_cutout from items')).toEqual([[0]]);
});

test('a missing photo is reported', async ({ app, page }) => {
  await openItem(app);
  await page.evaluate((path) => window.dev.deleteFile(path), PHOTO_PATH);
  await app.pressButtons('Trace a toy');
  await expect(app.getText(/^This photo is missing/)).toBeVisible();
});

test('tracing two toys in Record leads to Bulk register and saves two cut-outs', async ({
  app,
  page,
}) => {
  await app.openRecord(await createGroupPhoto(2));
  await app.pressButtons('Trace a toy');
  for (const disc of DISC_PAIR) await drawLoop(page, disc);
  await app.pressButtons('Done');
  await expect(app.getText('Bulk register')).toBeVisible();
  await app.fillFields({ Series: 'Discs' });
  await app.saveForm();

  const stats = await Promise.all(
    (await app.readItemPhotos()).map((photo) => sharp(photo).stats()),
  );
  expect(stats.map(({ isOpaque }) => isOpaque)).toEqual([false, false]);
});

test('tracing in Cut-out review adds a row', async ({ app, page }) => {
  await app.pressButtons('Add pull');
  await app.chooseImages('Cut out from photo', [await createGroupPhoto(2)]);
  await expect(app.getField('Item name')).toHaveCount(2);
  await app.pressButtons('Trace a toy');
  await drawLoop(page, DISC_PAIR[0]);
  await app.pressButtons('Done');
  await expect(app.getField('Item name')).toHaveCount(3);
});
