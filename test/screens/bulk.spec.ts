import { expect, test } from '../support/app';
import { createQuadrantImage } from '../support/images';
import { BAKERY_LEDGER } from '../support/ledger';

const PULL_COUNTS =
  'select name, (select count(*) from pulls where item_id = items.id) from items order by rowid';

async function createPhotos(photoCount: number) {
  return Array(photoCount).fill(await createQuadrantImage(64, 48).jpeg().toBuffer());
}

async function openBulkRegister(app, photos: Buffer[]) {
  await app.pressButtons('Add pull');
  await app.chooseImages('Photos', photos);
  await app.fillFields({ Series: 'Mini Bakery' });
}

test('acceptance 5: five photos become five pulls', async ({ app }) => {
  await openBulkRegister(app, await createPhotos(5));
  await app.fillFields({ 'Amount each': '200' });
  await app.saveForm();
  await app.pressButtons('Stats');
  await app.expectStats({ spend: '¥1,000', pulls: '5' });
});

test('of 31 photos the first 30 are kept', async ({ app }) => {
  await app.pressButtons('Add pull');
  await app.chooseImages('Photos', await createPhotos(31));
  await expect(app.getText('Kept the first 30 photos. 1 was left out.')).toBeVisible();
  await expect(app.getField('Item name')).toHaveCount(30);
});

test('a write failure at photo 17 stores nothing and keeps the form', async ({ app, page }) => {
  await page.evaluate(() => window.dev.failWrites(true, 32));
  await openBulkRegister(app, await createPhotos(18));
  await app.getField('Item name').last().fill('Toast');
  await app.pressButtons('Save');
  await expect(app.getText(/Couldn't save the photo/)).toBeVisible();
  await expect(app.getField('Item name').last()).toHaveValue('Toast');
  expect(await app.queryRows('select * from series')).toEqual([]);
  await app.pressButtons('Close', 'Discard');
  await expect.poll(() => app.listFiles()).toEqual([]);
});

test('an unreadable photo is named and the others are saved', async ({ app }) => {
  const [photo] = await createPhotos(1);
  await openBulkRegister(app, [photo, Buffer.from('not an image'), photo]);
  await expect(app.getText("Photo 2 can't be read, so it will be left out.")).toBeVisible();
  await app.saveForm();
  expect(await app.queryRows('select count(*) from pulls')).toEqual([[2]]);
});

test('a row can be removed and another given a rarity', async ({ app }) => {
  await openBulkRegister(app, await createPhotos(2));
  await app.getField('Item name').last().fill('Toast');
  await app.pressButtons('Remove photo 1', 'Rare');
  await app.saveForm();
  expect(await app.queryRows('select name, rarity_id from items')).toEqual([['Toast', 'rare']]);
});

test('unnamed rows that would pass the total are matched by photo', async ({ app, page }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await openBulkRegister(app, await createPhotos(3));
  await expect(app.getText('Are any of these the same toy?')).toBeVisible();
  await app.selectOption('Photo 2');
  await page.getByRole('dialog').getByRole('radio', { name: 'Photo 1' }).click();
  await app.pressButtons('Is photo 3 a duplicate?');
  await app.selectOption('Toast');
  await expect(app.getText('Are any of these the same toy?')).toBeHidden();
  await app.saveForm();
  expect(await app.queryRows(PULL_COUNTS)).toEqual([
    ['Melon Pan', 2],
    ['Toast', 2],
    ['', 2],
  ]);
});
