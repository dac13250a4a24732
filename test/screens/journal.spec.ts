import { expect, test } from '../support/app';
import { createLedger } from '../support/ledger';
import { captureSharedFile } from '../support/sharing';

const ledger = createLedger([{ name: 'ミニパン', pullCounts: { '=1+1': 1, Toast: 3 } }]);
Object.assign(ledger.pulls[0], { date: '2026-06-01', note: '@秋葉原, "2F"' });
Object.assign(ledger.pulls[1], { date: '2026-05-31' });

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime('2026-06-20T12:00:00+09:00');
  await app.loadLedger(ledger);
  await app.pressButtons('Stats');
});

test("the journal lists the period's pulls by day, with notes and totals", async ({
  app,
  page,
}) => {
  await app.pressButtons('Journal');
  await expect(page.getByTestId('grouped-list').getByRole('heading')).toHaveText([
    'Mon, Jun 15, 2026',
    'Mon, Jun 1, 2026',
  ]);
  await expect(app.getText('2 pulls, ¥600')).toBeVisible();
  await expect(app.getText('@秋葉原, "2F"')).toBeVisible();
});

test('a journal row opens its item', async ({ app }) => {
  await app.pressButtons('Journal', /=1\+1/, 'Edit item');
  await expect(app.getField('Item name')).toHaveValue('=1+1');
});

test('a selected bar opens the journal of its day', async ({ app, page }) => {
  const chart = page.getByRole('img', { name: 'Spend per day' });
  await expect(chart.locator('canvas')).toBeVisible();
  await chart.click();
  await app.getButton('See pulls').first().click();
  await expect(page.getByTestId('grouped-list').getByRole('heading')).toHaveText([
    'Mon, Jun 15, 2026',
  ]);
});

test("the CSV holds the period's pulls, and formulas stay text", async ({ app }) => {
  await app.pressButtons('Journal');
  const { fileName, bytes } = await captureSharedFile(app, 'Share as CSV');
  expect(fileName).toBe('gacha-journal-2026-06.csv');
  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeff"Date","Series","Item","Amount","Note"',
    `"2026-06-01","ミニパン","'=1+1",300,"'@秋葉原, ""2F"""`,
    '"2026-06-15","ミニパン","Toast",300,""',
    '"2026-06-15","ミニパン","Toast",300,""',
    '',
  ]);
});
