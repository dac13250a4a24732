import { expect, test } from '../support/app';
import { BAKERY_LEDGER } from '../support/ledger';

test('a newer database gets a screen that says so', async ({ app, page }) => {
  await app.queryRows('pragma user_version = 999');
  await page.reload();
  await expect(app.getText(/saved by a newer version/)).toBeVisible();
});

test('a damaged database gets a screen that says so at every start', async ({ app, page }) => {
  await app.queryRows('pragma writable_schema = on');
  await app.queryRows("update sqlite_schema set sql = 'create garbage' where name = 'pulls'");
  await page.reload();
  await expect(app.getText(/database is damaged/)).toBeVisible();
  await page.reload();
  await expect(app.getText(/database is damaged/)).toBeVisible();
});

test('after an unexpected error, Try again reopens the collection', async ({ app }) => {
  await app.loadLedger(BAKERY_LEDGER);
  // A temporary table hides the real one until the connection closes.
  await app.queryRows('create temporary table monthly_totals (unknown_column)');
  await app.pressButtons('Stats', 'All');
  await expect(app.getText(/Nothing has been deleted or reset/)).toBeVisible();
  await app.pressButtons('Try again', 'Stats', 'All');
  await app.expectStats({ spend: '¥900' });
});
