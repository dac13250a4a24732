import ledger from '../fixtures/ledger/collection.json';
import expected from '../fixtures/ledger/expected.json';
import { expect, test } from '../support/app';
import { BAKERY_LEDGER } from '../support/ledger';

test("Stats steps and switches through the ledger's periods", async ({ app, page }) => {
  await page.clock.setSystemTime('2026-03-31T12:00:00+09:00');
  await app.loadLedger(ledger);
  for (const [buttonName, periodKey] of [
    ['Stats', '2026-03'],
    ['Previous period', '2026-02'],
    ['Year', '2026'],
    ['Previous period', '2025'],
    ['Next period', '2026'],
    ['All', 'all'],
  ]) {
    const { spend, pulls, newItems, duplicates, topSeries } = expected.periods[periodKey];
    await app.pressButtons(buttonName);
    await app.expectStats({
      spend: `¥${spend.toLocaleString('en-US')}`,
      pulls: `${pulls}`,
      new: `${newItems}`,
      duplicates: `${duplicates}`,
    });
    await expect(page.getByTestId('top-series-name')).toHaveText(topSeries);
  }
});

test('a tapped bar shows its value', async ({ app, page }) => {
  await app.loadLedger(BAKERY_LEDGER);
  await app.pressButtons('Stats', 'All');
  const chart = page.getByRole('img', { name: 'Spend per month' });
  await expect(chart.locator('canvas')).toBeVisible();
  await chart.click();
  await expect(app.getText('June 2026: ¥900')).toBeVisible();
  await expect(app.getText('June 2026: 2 new, 1 duplicate')).toBeVisible();
});
