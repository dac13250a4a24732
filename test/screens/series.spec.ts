import { expect, test } from '../support/app';
import { BAKERY_LEDGER } from '../support/ledger';

test.beforeEach(async ({ app }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.pressButtons(/Mini Bakery/, 'Edit series');
});

test('Edit series changes the name, price, total and cover', async ({ app }) => {
  await app.fillFields({ 'Series name': 'Bakery 2', Price: '400', 'Total kinds': '8' });
  await app.selectOption('Melon Pan');
  await app.saveForm();
  expect(
    await app.queryRows('select name, default_price, total_kinds, cover_item_id from series'),
  ).toEqual([['Bakery 2', 400, 8, 'i1']]);
});

test('more kinds than the total offers to raise the total', async ({ app }) => {
  await app.fillFields({ 'Total kinds': '1' });
  await app.saveForm();
  await expect(app.getText('2/1 (100%)')).toBeVisible();
  await app.pressButtons('Raise total to 2');
  await expect(app.getText('2/2 (100%)')).toBeVisible();
});

test('deleting a series states its totals and removes its rows and files', async ({
  app,
  page,
}) => {
  await app.pressButtons('Delete series');
  await expect(page.getByRole('dialog')).toContainText('2 items, 3 pulls, ¥900');
  await app.pressDialogButton('Delete');
  await expect(app.getText(/No pulls yet/)).toBeVisible();
  expect(await app.queryRows('select * from pulls')).toEqual([]);
  expect(await app.listFiles()).toEqual([]);
});
