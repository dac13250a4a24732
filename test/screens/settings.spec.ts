import { expect, test } from '../support/app';
import { BAKERY_LEDGER } from '../support/ledger';

test('the currency symbol changes the display only', async ({ app }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.pressButtons('Settings', /Currency symbol/);
  await app.fillFields({ 'Currency symbol': 'NT$' });
  await app.saveForm();
  await app.pressButtons('Stats', 'All');
  await app.expectStats({ spend: 'NT$900' });
});

test('the default price is offered for a new series', async ({ app }) => {
  await app.pressButtons('Settings', /Default price/);
  await app.fillFields({ 'Default price': '500' });
  await app.saveForm();
  await app.pressButtons('Catalogue');
  await app.openRecord();
  await expect(app.getField('Amount')).toHaveValue('500');
});

test('a rarity is added, renamed and reordered', async ({ app }) => {
  await app.pressButtons('Settings', 'Add rarity');
  await app.fillFields({ Label: 'Glow' });
  await app.saveForm();
  await app.pressButtons('Move Glow up', 'Edit Rare');
  await app.fillFields({ Label: 'Scarce' });
  await app.saveForm();
  const rows = await app.queryRows('select label from rarities order by sort_order');
  expect(rows.flat()).toEqual(['Common', 'Scarce', 'Glow', 'Secret']);
});

test('deleting a rarity in use takes the badge off its items', async ({ app, page }) => {
  await app.loadLedger({
    ...BAKERY_LEDGER,
    items: BAKERY_LEDGER.items.map((item) => ({ ...item, rarity: 'Rare' })),
  });
  await app.pressButtons('Settings', 'Delete Rare');
  await expect(page.getByRole('dialog')).toContainText('2 items');
  await app.pressDialogButton('Delete');
  await expect.poll(() => app.queryRows('select rarity_id from items')).toEqual([[null], [null]]);
});

test('Delete all data needs the typed word', async ({ app }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.pressButtons('Settings', 'Delete all data');
  await expect(app.getButton('Delete')).toBeDisabled();
  await app.fillFields({ 'Type DELETE to confirm': 'delete' });
  await app.pressDialogButton('Delete');
  await expect(app.getText('All data deleted.')).toBeVisible();
  expect(await app.queryRows('select * from series')).toEqual([]);
  expect(await app.listFiles()).toEqual([]);
});
