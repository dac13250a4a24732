import sharp from 'sharp';
import { expect, test } from '../support/app';
import {
  createQuadrantImage,
  createTransparentImage,
  QUADRANT_COLORS,
  readQuadrantColors,
} from '../support/images';
import { createLedger } from '../support/ledger';
import { captureSharedFile } from '../support/sharing';
import {
  createShelfLedger,
  getCanvas,
  getPlacement,
  matchApproximately,
  measureCenter,
  measureMagentaArea,
  measurePlacement,
  openShelf,
} from '../support/shelf';
import { setItemPhoto } from '../support/stored-photo';
import { SMALL_VIEWPORT } from '../support/viewport';

test.use({ viewport: SMALL_VIEWPORT });

const BALL_AREA = { x: 0.7, y: 0.25, width: 0.375 };
const WATERMARK_TEXT_AREA = { left: 1140, top: 1905, width: 390, height: 46 };

/** Opens the shelf with a magenta cut-out, Ball, at `BALL_AREA`. */
async function loadShelfWithBall(app) {
  const ledger = createShelfLedger({ x: BALL_AREA.x, y: BALL_AREA.y, scale: 1.5 });
  const items = ledger.items.map((item) => (item.id === 'i1' ? { ...item, name: 'Ball' } : item));
  await app.loadLedger({ ...ledger, items });
  const image = await createTransparentImage().png().toBuffer();
  await setItemPhoto(app, 'Ball', 'photos/ball.png', image);
  await openShelf(app);
}

function expectBallPixels(locator, expectedArea) {
  return expect
    .poll(async () => measureMagentaArea(await locator.screenshot()))
    .toEqual(matchApproximately(expectedArea, 0.02));
}

async function createShelf(app, name) {
  await app.pressButtons('Shelves', 'New shelf');
  await app.fillFields({ 'Shelf name': name });
  await app.pressButtons('Create');
}

async function previewQuadrantPhoto(app) {
  await app.pressButtons('Background');
  await app.chooseImages('Use my photo', [await createQuadrantImage().jpeg().toBuffer()]);
  await expect(app.page.getByRole('radio', { name: 'My photo' })).toBeChecked();
}

async function selectShelfOption(app, name) {
  await app.pressButtons('Shelf options');
  await app.page.getByRole('menuitem', { name }).click();
}

test('a shelf is renamed and deleted from the list', async ({ app }) => {
  await app.loadLedger(createShelfLedger());
  await app.pressButtons('Shelves');
  await selectShelfOption(app, 'Rename');
  await app.fillFields({ 'Shelf name': 'Breakfast' });
  await app.saveForm();
  await expect(app.getText('Breakfast')).toBeVisible();
  await selectShelfOption(app, 'Delete shelf');
  await expect(app.getText(/arrangement of 2 items/)).toBeVisible();
  await app.pressDialogButton('Delete');
  await expect(app.getText(/No shelves yet/)).toBeVisible();
});

test('the item picker keeps a selected item and a whole series across searches', async ({
  app,
  page,
}) => {
  await app.loadLedger(
    createLedger([
      { name: 'Mini Bakery', pullCounts: { Bagel: 1, Toast: 1 } },
      { name: 'Cats', pullCounts: { Tabby: 1, Calico: 1 } },
    ]),
  );
  await createShelf(app, 'Desk');
  await app.pressButtons('Add items');
  await page.getByRole('checkbox', { name: 'Tabby' }).click();
  await app.fillFields({ Search: 'toa' });
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await app.pressButtons('Whole series: Mini Bakery', 'Add');
  await expect(page.getByTestId('placement')).toHaveCount(3);
  for (const name of ['Tabby', 'Bagel', 'Toast'])
    await expect(getPlacement(app, name)).toBeVisible();
});

test('the item picker refuses more items than the shelf has room for', async ({ app, page }) => {
  const ledger = createShelfLedger({ scale: 0.2 });
  const placements = Array.from({ length: 199 }, (_, z) => ({
    ...ledger.placements[0],
    id: `p${z}`,
    z,
  }));
  await app.loadLedger({ ...ledger, placements });
  await app.pressButtons('Shelves', /Favourites/, 'Add items', /Whole series/);
  await expect(page.getByRole('alert')).toHaveText(/up to 200 items.*room for 1 more/);
  await expect(app.getButton('Add')).toBeDisabled();
});

test("the list's thumbnail follows an edit", async ({ app, page }) => {
  await loadShelfWithBall(app);
  await app.pressButtons('Tidy up');
  await expect(app.getButton('Undo')).toBeEnabled();
  const expectedArea = await measurePlacement(app, 'Ball');
  await app.pressButtons('Back');
  await expectBallPixels(page.getByTestId('shelf-thumbnail'), expectedArea);
});

test('a toy is drawn under the pointer during a drag', async ({ app, page }) => {
  await loadShelfWithBall(app);
  await getPlacement(app, 'Ball').hover();
  await page.mouse.down();
  const canvasCenter = await measureCenter(getCanvas(app));
  await page.mouse.move(canvasCenter.x, canvasCenter.y);
  await expectBallPixels(getCanvas(app), { ...BALL_AREA, x: 0.5, y: 0.5 });
});

test('a shelf looks the same at 320 and 430 points wide', async ({ app, page }) => {
  await loadShelfWithBall(app);
  for (const width of [320, 430]) {
    await page.setViewportSize({ width, height: 1.9 * width });
    const canvasSize = { width: width - 16, height: (width - 16) * 1.25 };
    await expect
      .poll(() => getCanvas(app).boundingBox())
      .toEqual(matchApproximately(canvasSize, 1));
    await expectBallPixels(getCanvas(app), BALL_AREA);
  }
});

test('acceptance 9: previews show the items, and Cancel keeps the background', async ({ app }) => {
  await loadShelfWithBall(app);
  await app.pressButtons('Background');
  await expectBallPixels(getCanvas(app), BALL_AREA);
  await app.selectOption('Night sky');
  await expect(async () => {
    const [red, , blue] = (await sharp(await getCanvas(app).screenshot()).stats()).channels;
    expect(blue.mean).toBeGreaterThan(red.mean);
  }).toPass();
  await expectBallPixels(getCanvas(app), BALL_AREA);
  await app.pressButtons('Cancel');
  expect(await app.queryRows('select background_ref from shelves')).toEqual([['wood']]);
});

test('a confirmed photo becomes the background', async ({ app }) => {
  await createShelf(app, 'Desk');
  await previewQuadrantPhoto(app);
  await app.pressButtons('Confirm');
  await expect(app.getButton('Share')).toBeVisible();
  await expect
    .poll(async () => readQuadrantColors(await getCanvas(app).screenshot()))
    .toEqual(QUADRANT_COLORS);
  expect(await app.listFiles()).toHaveLength(2);
});

test('a cancelled photo background leaves no file', async ({ app }) => {
  await createShelf(app, 'Desk');
  await previewQuadrantPhoto(app);
  await app.pressButtons('Cancel');
  await expect.poll(() => app.listFiles()).toEqual([]);
});

test("acceptance 10: the shared image has the editor's layout and the watermark", async ({
  app,
}) => {
  await loadShelfWithBall(app);
  const { bytes: image } = await captureSharedFile(app, 'Share');
  expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 1600, height: 2000 });
  expect(await measureMagentaArea(image)).toEqual(
    matchApproximately(await measurePlacement(app, 'Ball'), 0.005),
  );

  // The wood behind the watermark is mid-toned, so only the light pill and dark text count here.
  const luminances = await sharp(image).extract(WATERMARK_TEXT_AREA).greyscale().raw().toBuffer();
  const getFraction = (predicate) => luminances.filter(predicate).length / luminances.length;
  expect(getFraction((value) => value > 230)).toBeGreaterThan(0.6);
  expect(getFraction((value) => value < 60)).toBeGreaterThan(0.08);
});

test('missing photos break neither the editor nor Share', async ({ app, page }) => {
  await app.loadLedger(createShelfLedger());
  await app.queryRows(
    "update shelves set background_kind = 'photo', background_ref = 'photos/missing.jpg'",
  );
  for (const path of await app.listFiles())
    await page.evaluate((filePath) => window.dev.deleteFile(filePath), path);
  await openShelf(app);
  await expect(page.getByTestId('placement')).toHaveCount(2);
  const { bytes } = await captureSharedFile(app, 'Share');
  expect((await sharp(bytes).stats()).isOpaque).toBe(true);
});
