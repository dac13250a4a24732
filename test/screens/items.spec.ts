import { expect, test } from '../support/app';
import { readQuadrantColors } from '../support/images';
import { BAKERY_LEDGER } from '../support/ledger';

test.beforeEach(async ({ app }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.pressButtons(/Mini Bakery/);
});

test('another pull takes one tap and can be undone', async ({ app }) => {
  await app.pressButtons(/Melon Pan/);
  await app.pressButtons('Add another pull');
  await expect(app.getText('¥900')).toBeVisible();
  await app.pressButtons('Undo');
  await expect(app.getText('¥600')).toBeVisible();
});

test("Edit item changes the item's name, rarity and series", async ({ app }) => {
  await app.pressButtons(/Toast/, 'Edit item', 'Secret');
  await app.fillFields({ 'Item name': 'Rusk', Series: 'Snacks' });
  await app.saveForm();
  for (const text of ['Rusk', 'Secret', 'Snacks']) await expect(app.getText(text)).toBeVisible();
});

test("a duplicate's photo can be selected and rotated", async ({ app }) => {
  await app.recordPull({ 'Item name': 'Melon Pan' });
  await app.pressButtons(/Melon Pan/, 'Edit item');
  await app.selectOption('Picture 2');
  await app.pressButtons('Rotate');
  await app.saveForm();
  expect(await readQuadrantColors((await app.readItemPhotos())[0])).toEqual([
    'blue',
    'red',
    'yellow',
    'green',
  ]);
});

test("renaming onto another item's name offers a merge", async ({ app }) => {
  await app.pressButtons(/Toast/, 'Edit item');
  await app.fillFields({ 'Item name': 'melon pan' });
  await app.pressButtons('Save', 'Merge');
  await expect(app.getText('×3')).toBeVisible();
});

test('an item is merged by selecting the other one', async ({ app }) => {
  await app.pressButtons(/Toast/, 'Edit item');
  await app.selectOption('Melon Pan');
  await app.pressButtons('Merge');
  await expect(app.getText('¥900')).toBeVisible();
});

test('deleting an item states its totals and returns to the series', async ({ app, page }) => {
  await app.pressButtons(/Melon Pan/, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('2 pulls, ¥600');
  await app.pressDialogButton('Delete');
  await expect(app.getText('1/4 (25%)')).toBeVisible();
});

test("editing a pull changes the item's total", async ({ app }) => {
  await app.pressButtons(/Melon Pan/, /Jun 15, 2026 New/);
  await app.fillFields({ Amount: '５００円' });
  await app.saveForm();
  await expect(app.getText('¥800')).toBeVisible();
});

test('a pull moves to a new item', async ({ app }) => {
  await app.pressButtons(/Melon Pan/, /Jun 15, 2026 New/, 'Move to another item');
  await app.fillFields({ 'Item name': 'Bagel' });
  await app.pressButtons('Move', 'Back');
  await expect(app.getText('3/4 (75%)')).toBeVisible();
});

test("deleting an item's last pull says that the item goes too", async ({ app, page }) => {
  await app.pressButtons(/Toast/, /Jun 15, 2026/, 'Delete pull');
  await expect(page.getByRole('dialog')).toContainText('the item is deleted too');
  await app.pressDialogButton('Delete');
  await expect(app.getText('1/4 (25%)')).toBeVisible();
});
