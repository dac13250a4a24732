import { expect, test } from '../support/app';
import { createGroupPhoto } from '../support/group-photo';

/** Types into the form, waits for the autosave, and restarts the app. */
async function typeAndRestart(app, photoCount: number) {
  await expect
    .poll(() => app.queryRows('select count(*) from draft_photos'))
    .toEqual([[photoCount]]);
  await app.fillFields({ Series: 'Mini Bakery' });
  await app.getField('Item name').last().fill('Toast');
  await expect
    .poll(async () => String(await app.queryRows('select * from drafts')))
    .toContain('Toast');
  await app.openApp();
}

for (const { menuItem, pickedCount, photoCount, pullCount } of [
  { menuItem: 'Camera', pickedCount: 1, photoCount: 1, pullCount: 1 },
  { menuItem: 'Photos', pickedCount: 2, photoCount: 2, pullCount: 2 },
  { menuItem: 'Cut out from photo', pickedCount: 1, photoCount: 3, pullCount: 2 },
]) {
  test(`a form opened by ${menuItem} survives a restart`, async ({ app }) => {
    await app.pressButtons('Add pull');
    await app.chooseImages(menuItem, Array(pickedCount).fill(await createGroupPhoto(2)));
    await typeAndRestart(app, photoCount);
    await app.pressButtons('Continue');
    await expect(app.getField('Item name').last()).toHaveValue('Toast');
    await app.saveForm();

    await expect(app.getButton('Continue')).toBeHidden();
    expect(await app.queryRows('select name, pull_count from series')).toEqual([
      ['Mini Bakery', pullCount],
    ]);
    expect(await app.listFiles()).toHaveLength(photoCount * 2);
  });
}

test('discarding a draft leaves nothing', async ({ app }) => {
  await app.openRecord();
  await typeAndRestart(app, 1);
  await app.pressButtons('Discard');
  await app.pressDialogButton('Discard');
  await expect.poll(() => app.listFiles()).toEqual([]);
  expect(await app.queryRows('select * from drafts')).toEqual([]);
});
