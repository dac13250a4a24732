import { expect, test } from '../support/app';
import { BAKERY_LEDGER } from '../support/ledger';

test('a named missing kind is offered by Record and then filled', async ({ app }) => {
  await app.pressButtons('New series');
  await app.fillFields({ 'Series name': 'Mini Bakery', 'Total kinds': '3' });
  await app.saveForm();
  await expect(app.getButton(/^Missing/)).toHaveCount(3);

  await app
    .getButton(/^Missing/)
    .first()
    .click();
  await app.fillFields({ 'Item name': 'Bagel' });
  await app.saveForm();
  await expect(app.getButton('Bagel Wanted')).toBeVisible();
  await expect(app.getText('0/3 (0%)')).toBeVisible();

  await app.openRecord();
  await app.pressButtons('Bagel', 'Save');
  await expect(app.getText('1/3 (33%)')).toBeVisible();
  await expect(app.getText('Wanted')).toBeHidden();
  await expect(app.getButton(/^Missing/)).toHaveCount(2);
});

test('Series Detail gives the odds and the cost of duplicates', async ({ app }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.pressButtons(/Mini Bakery/);
  await expect(app.getText('3 pulls, ¥900 (¥300 on duplicates)')).toBeVisible();
  await expect(app.getText('50% chance that the next pull is new')).toBeVisible();
  await expect(
    app.getText(
      'Expect 6.0 more pulls (¥1,800) to finish, or 11 pulls for a 90% chance. This assumes equal odds for every kind.',
    ),
  ).toBeVisible();
});
