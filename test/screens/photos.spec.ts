import sharp from 'sharp';
import { expect, test } from '../support/app';
import {
  createQuadrantImage,
  createTransparentImage,
  QUADRANT_COLORS,
  readQuadrantColors,
} from '../support/images';

test('all eight EXIF orientations are stored upright', async ({ app }) => {
  const expectedColors = [];
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const image = await createQuadrantImage().withMetadata({ orientation }).jpeg().toBuffer();
    expectedColors.push(await readQuadrantColors(await sharp(image).autoOrient().toBuffer()));
    await app.recordPull({ Series: 'Mini Bakery' }, image);
  }
  expect(await Promise.all((await app.readItemPhotos()).map(readQuadrantColors))).toEqual(
    expectedColors,
  );
});

test('a large photo is stored at 1600 px without its location', async ({ app }) => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' } };
  await app.recordPull(
    { Series: 'Mini Bakery' },
    await createQuadrantImage(1500, 2000).withExif(exif).jpeg().toBuffer(),
  );
  const metadata = await sharp((await app.readItemPhotos())[0]).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(metadata.exif).toBeUndefined();
});

test('an opaque PNG becomes a JPEG of the same size', async ({ app }) => {
  await app.recordPull({ Series: 'Mini Bakery' }, await createQuadrantImage().png().toBuffer());
  const [photo] = await app.readItemPhotos();
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 320, height: 240 });
  expect(await readQuadrantColors(photo)).toEqual(QUADRANT_COLORS);
});

test('a transparent image stays PNG and counts as a cut-out', async ({ app }) => {
  await app.recordPull({ Series: 'Mini Bakery' }, await createTransparentImage().png().toBuffer());
  expect((await sharp((await app.readItemPhotos())[0]).stats()).isOpaque).toBe(false);
  expect(await app.queryRows('select is_cutout from items')).toEqual([[1]]);
});

test('an unreadable photo is reported at once and can be replaced', async ({ app }) => {
  await app.openRecord(Buffer.from('not an image'));
  await expect(app.getText("This photo can't be read. Choose another one.")).toBeVisible();
  await app.fillFields({ Series: 'Mini Bakery' });
  await app.chooseImages('Replace', [await createQuadrantImage().jpeg().toBuffer()]);
  await app.saveForm();
  expect(await app.listFiles()).toHaveLength(2);
});

test('a missing thumbnail is regenerated', async ({ app, page }) => {
  await app.recordPull({ Series: 'Mini Bakery' });
  const files = await app.listFiles();
  await page.evaluate((path) => window.dev.deleteFile(path), files[1]);
  await app.openApp();
  await expect.poll(() => app.listFiles()).toEqual(files);
});

test('a missing photo shows a placeholder and can be replaced', async ({ app, page }) => {
  await app.recordPull({ Series: 'Mini Bakery' });
  await page.evaluate(async () =>
    Promise.all((await window.dev.listFiles()).map(window.dev.deleteFile)),
  );
  await app.openApp();
  await expect(page.getByRole('img', { name: 'Photo missing' })).toBeVisible();
  await app.pressButtons(/Mini Bakery/, /Unnamed #1/, 'Edit item');
  await app.chooseImages('Replace', [await createQuadrantImage().jpeg().toBuffer()]);
  await app.saveForm();
  expect(await readQuadrantColors((await app.readItemPhotos())[0])).toEqual(QUADRANT_COLORS);
});
