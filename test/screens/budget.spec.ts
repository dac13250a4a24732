import { expect, test } from '../support/app';
import { BAKERY_LEDGER } from '../support/ledger';

async function enterBudget(app, text: string) {
  await app.pressButtons('Settings', /Monthly budget/);
  await app.fillFields({ 'Monthly budget': text });
}

async function saveBudgetAndOpenStats(app, text: string) {
  await enterBudget(app, text);
  await app.saveForm();
  await app.pressButtons('Stats');
}

test('Stats shows what is left of the budget, or the excess', async ({ app, page }) => {
  await page.clock.setSystemTime('2026-06-20T12:00:00+09:00');
  await app.loadLedger(BAKERY_LEDGER);
  for (const [budget, expected] of [
    ['200,000', '¥199,100 left'],
    ['900', '¥0 left'],
    ['0', '¥900 over budget'],
  ]) {
    await saveBudgetAndOpenStats(app, budget);
    await expect(app.getText(expected)).toBeVisible();
  }
});

test('an empty field removes the budget', async ({ app }) => {
  await saveBudgetAndOpenStats(app, '3000');
  await expect(app.getText('¥3,000 left')).toBeVisible();
  await saveBudgetAndOpenStats(app, '');
  await app.expectStats({ spend: '¥0' });
  await expect(app.getText('Monthly budget')).toBeHidden();
});

test('a budget above the limit is refused at the field', async ({ app, page }) => {
  await enterBudget(app, '10000001');
  await app.pressButtons('Save');
  await expect(page.getByRole('dialog')).toContainText('10,000,000');
});

test('Record warns about passing the budget and still saves', async ({ app }) => {
  await saveBudgetAndOpenStats(app, '500');
  await app.pressButtons('Catalogue');
  await app.openRecord();
  await app.fillFields({ Series: 'Cat Hats', Amount: '600' });
  await expect(app.getText(/This puts you ¥100 over budget/)).toBeVisible();
  await app.saveForm();
  await expect(app.getButton(/Cat Hats/)).toBeVisible();
});
