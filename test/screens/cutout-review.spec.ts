import sharp from 'sharp';
import { expect, test } from '../support/app';
import { createGroupPhoto } from '../support/group-photo';

const NO_SUBJECTS_MESSAGE = 'No separate items found. Lay toys apart on a plain surface and retry.';

async function openCutoutReview(app, toyCount: number) {
  await app.pressButtons('Add pull');
  await app.chooseImages('Cut out from photo', [await createGroupPhoto(toyCount)]);
}

test('acceptance 6: three toys become three named, transparent items', async ({ app, page }) => {
  const names = ['Red', 'Green', 'Teal'];
  await openCutoutReview(app, 3);
  await expect(page.getByTestId('subject-outline')).toHaveCount(3);
  await app.fillFields({ Series: 'Discs' });
  for (const [index, name] of names.entries())
    await app.getField('Item name').nth(index).fill(name);
  await app.saveForm();

  expect(
    (await app.queryRows('select name from items where is_cutout order by rowid')).flat(),
  ).toEqual(names);
  for (const photo of await app.readItemPhotos()) {
    expect((await sharp(photo).stats()).channels[3]).toMatchObject({ min: 0, max: 255 });
  }
});

test('of 25 subjects the 20 largest are kept', async ({ app }) => {
  await openCutoutReview(app, 25);
  await expect(app.getText('Kept the 20 largest toys. 5 were left out.')).toBeVisible();
  await expect(app.getField('Item name')).toHaveCount(20);
});

test('with no subjects the whole photo can be kept', async ({ app }) => {
  await openCutoutReview(app, 0);
  await expect(app.getText(NO_SUBJECTS_MESSAGE)).toBeVisible();
  await app.pressButtons('Keep the whole photo');
  await app.fillFields({ Series: 'Discs' });
  await app.saveForm();
  expect(await app.queryRows('select is_cutout from items')).toEqual([[0]]);
});

test('a retry detects anew, and an excluded subject is not saved', async ({ app, page }) => {
  await openCutoutReview(app, 0);
  await expect(app.getText(NO_SUBJECTS_MESSAGE)).toBeVisible();
  await app.chooseImages('Retry', [await createGroupPhoto(3)]);
  await page.getByRole('checkbox', { name: 'Include photo 2' }).click();
  await app.fillFields({ Series: 'Discs' });
  await app.saveForm();
  expect(await app.queryRows('select count(*) from pulls')).toEqual([[2]]);
});

test('an unsupported device hides the menu item', async ({ app }) => {
  await app.openApp('/?no-cutout');
  await app.pressButtons('Add pull');
  await expect(app.getButton('Photos')).toBeVisible();
  await expect(app.getButton('Cut out from photo')).toBeHidden();
});
